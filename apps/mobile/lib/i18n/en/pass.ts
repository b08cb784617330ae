export const pass = {};

export const passRefusals = {};
