export const pageMethods = {};
