export const signIn = {
  signIn: {
    action: "Sign in",
    sendCode: "Send the code",
    name: "Full name",
    phone: "Phone",
    phoneHint: "The venue uses it to find your booking at the door.",
    email: "Email",
    password: {
      title: "Welcome",
      text: "Sign in or create an account to book a table and keep your passes.",
      passwordLabel: "Password",
      offer: "Sign in with a password",
    },
    code: {
      title: "Sign in with a code",
      text: "We’ll email you 6 digits. No password needed.",
      offer: "Email me a code",
    },
    create: {
      title: "Create your account",
      text: "We’ll email you a code to check your address.",
      passwordLabel: "Password (optional)",
      offer: "Create an account",
    },
    reset: {
      title: "Set a new password",
      text: "Choose one, then confirm it with the code that we email you.",
      passwordLabel: "New password",
      offer: "Forgot password?",
    },
    check: {
      title: "Check your email",
      text: "We sent a code to {{email}}. It works for 10 minutes.",
      label: "6-digit code",
      resend: "Send a new code",
      resent: "A new code is on its way.",
      changeAddress: "Change address",
    },
    contact: {
      title: "Who’s coming?",
      text: "The venue needs a name and a phone number to hold your table.",
    },
  },
  staffSignIn: {
    title: "Staff sign-in",
    text: "Use the identifier that your manager gave you.",
    identifier: "Identifier",
    forgotten: "Forgotten it? Your manager can set a new one.",
    deactivated: "This account was deactivated. Please see your manager.",
    password_reset:
      "Your password was changed. Sign in again, and anything still waiting will be sent.",
  },
  profile: {
    welcome: "Welcome",
    invitation: "Sign in to book tables and keep your passes.",
    app: "App",
    switchVenue: "Switch venue",
    signOut: "Sign out",
    signOutTitle: "Sign out?",
    signOutText: "Your passes leave this device. You’ll need a connection to get them back.",
  },
};

export const signInRefusals = {
  wrong_credentials: "Those details don’t match an account. Check them and try again.",
  wrong_code: "That isn’t the code in our latest email.",
  code_expired: "This code no longer works. Ask for a new one.",
  too_many_attempts: "Too many attempts. Wait a little, then try again.",
  mail_failed: "We couldn’t send the email. Check the address, or try again in a moment.",
};
