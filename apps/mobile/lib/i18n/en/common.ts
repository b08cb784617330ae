export const common = {
  common: {
    back: "Back",
    close: "Close",
    clear: "Clear",
    continue: "Continue",
    save: "Save",
    done: "Done",
    notNow: "Not now",
    tryAgain: "Try again",
    loading: "Loading",
    reveal: "Show what is typed",
    conceal: "Hide what is typed",
    more: "{{label}}: one more",
    fewer: "{{label}}: one fewer",
    offline: "You’re offline",
  },
  tabs: { events: "Events", bookings: "Bookings", menu: "Menu", profile: "Profile" },
  load: {
    offline: {
      title: "Not on this device yet",
      text: "It will load as soon as you have a connection.",
    },
    failed: { title: "This didn’t load", text: "Something went wrong on our side." },
  },
  discard: {
    title: "Discard your changes?",
    text: "What you entered here hasn’t been saved.",
    action: "Discard",
    keep: "Keep editing",
  },
  length: {
    atLeast: "Use at least {{count}} characters.",
    atMost: "Use at most {{count}} characters.",
  },
  shell: {
    backToStart: "Back to the start",
    notFound: { title: "Nothing here", text: "This link is mistyped, or what it led to is gone." },
    crash: {
      title: "This screen stopped working",
      text: "Nothing that you had confirmed is lost.",
    },
    unconfigured: {
      title: "Banquette isn’t connected yet",
      text: "Set these in apps/mobile/.env, then build again:\n\n{{names}}",
    },
  },
};

export const commonRefusals = {
  invalid_input: "Something here isn’t valid. Check it and try again.",
  not_allowed: "This account isn’t allowed to do that.",
  not_found: "This no longer exists.",
  edited_elsewhere:
    "Someone else has just changed this too. Nothing was saved: open it again to see their version.",
  not_saved: "Not done: this phone couldn’t save it. Free some storage and try again.",
  unreachable: "No answer from the server. Trying again is safe: it won’t count twice.",
  unauthenticated: "We couldn’t confirm your sign-in. Try again, or sign in once more.",
  server_failure: "Something went wrong on our side. Trying again is safe.",
};

export const fieldProblems = {
  empty: "Fill this in.",
  other: "This doesn’t look right.",
  email: "Enter an email address, like name@example.com.",
  phone: "Enter a phone number with its country code, like +33 6 12 34 56 78.",
  code: "Enter the 6 digits from the email.",
  not_an_amount: "Enter an amount in euros, like 12.50.",
  ambiguous: "This could be thousands or cents. Type it like 1000 or 1.00.",
  zero: "Enter more than zero.",
  too_large: "An amount can be €1,000,000 at most.",
};
