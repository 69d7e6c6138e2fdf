export const redactionHandlers = {};
