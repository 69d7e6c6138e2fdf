export const signatureHandlers = {};
