export const managePlan = {
  planEditor: {
    title: "Floor plan",
    tables_one: "{{count}} table",
    tables_other: "{{count}} tables",
    hint: "Drag to move, tap to edit.",
    saving: "Saving…",
    saved: "All changes saved",
    offline: "Changes need a connection",
    none: {
      title: "An empty room",
      text: "Add a table and duplicate it, then mark the bar and the dance floor.",
    },
    area: "Area {{label}}",
    size: "{{width, number}} × {{height, number}} m",
    position: "{{x, number}} m across, {{y, number}} m down",
    overlaps: "Overlaps table {{label}}",
    move: { left: "Move left", up: "Move up", down: "Move down", right: "Move right" },
    notMoved: "{{label}} is back where it was. {{reason}}",
    movedElsewhere: "Someone else has just moved {{label}}. It is now where they put it.",
    addTable: "Add table",
    addArea: "Add area",
    short: { addTable: "Table", addArea: "Area" },
    newTable: "New table",
    newArea: "New area",
    edit: "Edit",
    duplicate: "Duplicate",
    label: "Label",
    minSpend: "Minimum spend (€)",
    minSpendHint: "0 for none. Bookings already made keep theirs.",
    kindLabel: "Kind",
    kind: {
      dj: "DJ",
      dance_floor: "Dance floor",
      bar: "Bar",
      entrance: "Entrance",
      other: "Other",
    },
    width: "Width (m)",
    depth: "Depth (m)",
    removeTable: {
      action: "Remove table",
      title: "Remove table {{label}}?",
      text: "Guests can no longer book it. Past nights keep their bills and reports.",
    },
    removeArea: {
      action: "Remove area",
      title: "Remove {{label}}?",
      text: "It disappears from the plan. The tables stay where they are.",
    },
    bookedOn: "This table is booked for {{day}}. Move or cancel that booking first.",
    partyOn: "A party of {{partySize}} has this table on {{day}}, so it needs that many seats.",
  },
};

export const managePlanRefusals = {
  label_taken: "Another table already has this label.",
  table_booked: "This table has a booking. Move or cancel that booking first.",
  seats_booked: "A larger party has booked this table.",
  too_many_tables: "A venue can have 500 tables at most.",
  too_many_areas: "A plan can have 100 areas at most.",
};

export const managePlanProblems = {
  area_side: "Enter from 1 to 100 metres.",
};
