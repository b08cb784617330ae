export const manage = {};

export const manageRefusals = {};

export const manageProblems = {};
