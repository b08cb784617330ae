export const account = {
  notices: {
    title: "Notices",
    bell: "Notices, {{count}} unread",
    unread: "New",
    markAll: "Mark all as read",
    notMarked: "This couldn’t be marked as read. Try again.",
    when: "{{day}} at {{time}}",
    none: {
      title: "Nothing to report",
      text: "If a night that you booked is moved or cancelled, we tell you here and by email.",
    },
    kinds: {
      booking_confirmed: {
        title: "Table booked",
        text: "For {{start}}, you booked table {{table}}.",
      },
      event_moved: {
        title: "New start time",
        text: "The night was moved to {{start}}, along with your booking of table {{table}}.",
      },
      event_cancelled: {
        title: "Event cancelled",
        text: "The night of {{start}} is off. Your booking of table {{table}} is cancelled with it.",
      },
      cancelled_by_venue: {
        title: "Booking cancelled",
        text: "The venue cancelled your booking for {{start}}, at table {{table}}.",
      },
      no_show: {
        title: "Table released",
        text: "Your party hadn’t arrived for {{start}}, so the venue released table {{table}}.",
      },
    },
  },
  myAccount: {
    title: "Account",
    contact: {
      title: "Name and phone",
      text: "Your upcoming bookings change too, so the door finds you under these.",
      saved: "Details saved",
    },
    export: {
      action: "Export my data",
      detail: "A copy of what your account holds",
      text: "You get one JSON file with your details and your history. It is personal, so take care where you send it.",
      confirm: "Export",
    },
    delete: {
      action: "Delete my account",
      detail: "At every venue, for good",
      title: "Delete your account?",
      text: "Your upcoming bookings are cancelled. Your name, phone, email, requests, order notes, notices and usage are erased. Venues keep the amounts of past bills, with no link to you. This can’t be undone.",
      keep: "Keep my account",
      done: "Your account was deleted",
      staff: "A staff account belongs to its venue. Ask your manager to close it.",
    },
  },
  privacy: {
    title: "Privacy",
    summary: "What we collect, and your choices",
    intro:
      "Once you sign in, Banquette keeps the data below, linked to your account. None of it is sold, used for ads or used to follow you across other apps.",
    collected: "What we collect",
    kinds: {
      contact: {
        title: "Contact info",
        text: "Your name, phone and email. Venues that you book see your name and phone, never your email.",
      },
      nights: {
        title: "Bookings and bills",
        text: "Your tables, requests, arrivals, waiter calls, orders and payments, which that venue sees. No card numbers. Notices go {{days.notices}} days after their night.",
      },
      work: {
        title: "Your work",
        text: "Your name, shifts and nicknames, and the entries, orders and payments that you record. Your venue sees them. A logo or cover that you upload is public.",
      },
      identifiers: {
        title: "Identifiers",
        text: "Your account’s ID, and this device’s notification token if it has one.",
      },
      usage: {
        title: "Usage",
        text: "The names of the screens that you open and the actions that you take, never what you type. Kept for {{days.usage}} days.",
      },
    },
    choices: "Your choices",
    shareUsage: "Share usage",
    shareUsageDetail: "From this device, while you’re signed in",
    signedOut: "Sign in to export your data or delete your account.",
  },
};

export const accountRefusals = {
  bill_unsettled:
    "You still have an open table, an unpaid bill or a deposit. Ask the venue to settle and close it, then delete your account.",
};
