export const imageHandlers = {};
