export const service = {};

export const serviceRefusals = {};
