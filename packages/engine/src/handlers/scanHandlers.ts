export const scanHandlers = {};
