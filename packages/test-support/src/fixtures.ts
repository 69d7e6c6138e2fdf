import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved from the working directory, because Jest has no `import.meta`.
const packageDirectory = path.dirname(
  createRequire(path.resolve('package.json')).resolve('@paperdesk/test-support/package.json'),
);

export const repositoryDirectory = path.resolve(packageDirectory, '../..');

/** Returns the absolute path of a file in this package's `fixtures` directory. */
export function getFixturePath(fileName: string): string {
  return path.join(packageDirectory, 'fixtures', fileName);
}
