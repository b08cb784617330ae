export const eventHandlers = [];
