export const manageMenu = {};

export const manageMenuRefusals = {};

export const manageMenuProblems = {};
