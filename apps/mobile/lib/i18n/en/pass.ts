export const pass = {
  pass: {
    enlarge: "Show the code full screen",
    enlargeHint: "Swipe up for full screen",
    fullScreen: "Entry code",
    tonight: "Tonight’s pass",
    arrived: "{{arrived}} of {{partySize}} arrived",
    share: {
      action: "Share pass",
      title: "Share this pass",
      picture: "Picture of the pass",
      advice: "Friends who come separately can show this picture. Each scan uses one place.",
      send: "Share the picture",
    },
    party: { action: "Edit party", title: "Your party", saved: "Booking updated" },
    wallet: {
      action: "Add to Apple Wallet",
      added: "Added to Apple Wallet",
      held: "This pass is already in Apple Wallet.",
    },
  },
  reminders: {
    channel: "Booking reminders",
    title: "{{event}} at {{venue}}",
    body: "Doors open at {{time}}. Tap for your pass to table {{table}}.",
    hint: "Notifications are off, so you won’t get a reminder. Your booking is not affected.",
    openSettings: "Turn on notifications",
  },
};

export const passRefusals = {
  not_shared: "The file couldn’t be shared. Free some storage and try again.",
  wallet_unavailable:
    "Wallet passes can’t be made at the moment. The QR code in the app still gets you in.",
};
