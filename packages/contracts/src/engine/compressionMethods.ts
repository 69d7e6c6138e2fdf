export const compressionMethods = {};
