export const manageEvents = {
  programme: {
    upcoming: "Upcoming",
    past: "Past",
    add: "New event",
    earlier: "Show earlier nights",
    status: { draft: "Draft", published: "Published", cancelled: "Cancelled", ended: "Ended" },
    none: {
      upcoming: {
        title: "Nothing planned",
        text: "Add a night, and publish it for guests to book.",
      },
      past: {
        title: "No past events",
        text: "Each night appears here with its report once it ends.",
      },
    },
    event: "Event",
    draftNote: "Only managers see a draft. Publish it to take bookings.",
    booked: "Bookings",
    expected: "People",
    held: "Held back",
    edit: "Edit details",
    report: "Night report",
    publish: "Publish",
    published: "Published.",
    deleteDraft: {
      action: "Delete draft",
      title: "Delete this draft?",
      text: "Guests never saw it. This can’t be undone.",
    },
    cancel: {
      action: "Cancel event",
      title: "Cancel {{title}}?",
      keep: "Keep the event",
      nobody: "Nobody has booked, so no guest needs telling.",
      told_one: "{{count}} guest will be told, and their booking cancelled.",
      told_other: "{{count}} guests will be told, and their bookings cancelled.",
      untold_one: "{{count}} booking made by staff is cancelled with no notice: call that guest.",
      untold_other:
        "{{count}} bookings made by staff are cancelled with no notice: call those guests.",
      deposits: "{{amount}} in deposits will be owed back: refund it from the night report.",
      final: "This can’t be undone.",
    },
  },
  eventForm: {
    title: "Title",
    date: "Date",
    opens: "Opens",
    closes: "Closes",
    span: "{{firstDay}} at {{opens}}, until {{lastDay}} at {{closes}}, {{city}} time",
    moved: "Guests who have booked will be told of the new start.",
    description: "Description (optional)",
    address: "Address (optional)",
    addressHint: "Only for a night away from the venue.",
    cover: "Cover",
    coverHint: "An upright or square photo works best.",
    saveDraft: "Save as draft",
  },
  eventCopies: {
    title: "Copy to later weeks",
    text: "Each copy has the same hours, cover, held tables and minimum spends, and no bookings.",
    weeks: "Weeks",
    planned: "{{day}}: already planned",
    publish: "Publish straight away",
    publishHint: "Otherwise they are saved as drafts.",
    action_zero: "Nothing to copy",
    action_one: "Make {{count}} copy",
    action_other: "Make {{count}} copies",
    done_one: "{{count}} copy made.",
    done_other: "{{count}} copies made.",
  },
  eventTables: {
    title: "Tables for this night",
    hint: "Hold tables back, or change minimum spends",
    held: "Held back",
    hold: "Hold back",
    holdHint: "Guests see it as booked.",
    noMinimum: "No minimum",
    usually: "usually {{amount}}",
    minSpend: "Minimum spend this night (€)",
    minSpendHint: "Leave it empty for the usual {{amount}}.",
    wholeCategory: "Same change for all {{count}} {{category}} tables",
    bookedNote: "This table is booked. Its guest keeps it, at the minimum that they agreed to.",
    none: { title: "No tables yet", text: "Place them on the floor plan first." },
  },
};

export const manageEventsRefusals = {
  time_skipped: "The clocks go forward that night and skip this time. Choose another.",
  time_passed: "These hours have already passed. Choose a later date.",
  event_locked: "This event has ended or was cancelled, so it can’t be changed.",
  event_under_way:
    "This event has started, so it can’t be moved to another day or put off until later.",
  already_created:
    "Your earlier try went through, and this event was published. Open it from Events to change it.",
  already_published: "This event has just been published. Cancel it instead.",
  already_planned: "These weeks already have this event.",
};

export const manageEventsProblems = {
  date: "Choose a date in this century.",
  time: "Choose a time, like 23:00.",
};
