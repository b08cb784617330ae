export const manageEvents = {};

export const manageEventsRefusals = {};

export const manageEventsProblems = {};
