export const pageHandlers = {};
