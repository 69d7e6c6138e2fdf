export * from './matrix';
export * from './pageTransform';
export * from './stroke';
