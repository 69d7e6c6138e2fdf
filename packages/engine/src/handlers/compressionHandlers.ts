export const compressionHandlers = {};
