export const planHandlers = [];
