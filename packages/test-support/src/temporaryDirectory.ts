import { copyFileSync, mkdtempSync, readdirSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getFixturePath } from './fixtures';

/** Creates a directory with copies of fixtures. Its name needs escaping in a URL. */
export function createTemporaryDirectory(...fixtureNames: string[]): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'paperdesk #é-'));
  for (const name of fixtureNames) copyFileSync(getFixturePath(name), path.join(directory, name));
  return directory;
}

/** Returns the sorted relative paths of the files under `directory`, at any depth. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => statSync(path.join(directory, relativePath)).isFile())
    .sort();
}
