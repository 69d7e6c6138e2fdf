export const textHandlers = {};
