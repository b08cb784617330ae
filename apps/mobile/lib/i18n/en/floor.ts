export const floor = {};

export const floorRefusals = {};
