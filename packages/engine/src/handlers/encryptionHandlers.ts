export const encryptionHandlers = {};
