export const managePlan = {};

export const managePlanRefusals = {};

export const managePlanProblems = {};
