export const ocrMethods = {};
