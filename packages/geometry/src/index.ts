export * from './annotationShapes';
export * from './imagePageLayout';
export * from './matrix';
export * from './pageTransform';
export * from './rect';
export * from './rectOverlap';
export * from './stroke';
export * from './textGeometry';
