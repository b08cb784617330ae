export const cancellationHandlers = [];
