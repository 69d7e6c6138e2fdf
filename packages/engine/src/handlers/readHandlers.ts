export const readHandlers = {};
