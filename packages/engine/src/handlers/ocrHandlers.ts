export const ocrHandlers = {};
