/** Types of `dist/metro/index.js`, which the build generates. */

/** Changes whenever any file of the engine's page changes. */
export const contentHash: string;

/** Metro asset modules by the file name that the page expects. */
export const assetModules: Record<string, number>;
