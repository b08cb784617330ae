export const venueHandlers = [];
