import { readdirSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from '@babel/core';

export const APP_DIRECTORY = path.join(import.meta.dirname, '../..');
export const PACKAGES_DIRECTORY = path.join(APP_DIRECTORY, '../../packages');

const METRO_CALLER = {
  name: 'metro',
  bundler: 'metro',
  platform: 'ios',
  engine: 'hermes',
  isDev: false,
  supportsStaticESM: true,
};

/** Returns the paths of the project's own modules that run in Hermes. */
export function listAppModules() {
  return [APP_DIRECTORY, `${PACKAGES_DIRECTORY}/contracts`, `${PACKAGES_DIRECTORY}/geometry`]
    .map((directory) => path.join(directory, 'src'))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => /(?<!\.d)\.tsx?$/.test(filePath));
}

/** Returns Babel's output for a release build, with ES module syntax. */
export function compileForPhone(source: string, filePath: string) {
  const options = { filename: filePath, cwd: APP_DIRECTORY, envName: 'production', compact: true };
  return transformSync(source, { ...options, caller: METRO_CALLER }).code;
}
