import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

const LIBRARY_DIRECTORY = path.join(import.meta.dirname, '../../src/library');
const WRITING_CALL =
  /\b(commitChanges|withNewFiles|withFlattenedCopy|replaceDocumentFile|createDocuments?|insertDocuments|generateFilePath|fileSystem\.(write|copy|move|import)File)\(/;

/** These run only as part of an operation in another module. */
const INTERNAL_MODULES = [
  'backup/extractBackup',
  'cleanUpStorage',
  'commitChanges',
  'createDocuments',
  'documents',
  'files',
  'flattenedCopy',
  'images/prepareImages',
  'recovery/retainedDatabases',
  'replaceDocumentFile',
  'verifyFiles',
];

function readModules(directory: string) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => ({
      name: fileName.replace(/\.ts$/, '').replaceAll(path.sep, '/'),
      source: readFileSync(path.join(directory, fileName), 'utf8'),
    }));
}

test('every library module that writes rows or files is imported by a fault scenario', () => {
  const scenarioSource = readModules(import.meta.dirname)
    .filter(({ name }) => name.startsWith('scenarios/') || name === 'libraryActions')
    .map(({ source }) => source)
    .join('\n');

  const uncoveredNames = readModules(LIBRARY_DIRECTORY)
    .filter(({ source }) => WRITING_CALL.test(source))
    .map(({ name }) => name)
    .filter((name) => !scenarioSource.includes(`/src/library/${name}'`));

  expect(uncoveredNames.sort()).toEqual(INTERNAL_MODULES);
});
