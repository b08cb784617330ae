export const teamHandlers = [];
