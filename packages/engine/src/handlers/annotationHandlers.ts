export const annotationHandlers = {};
