import { deepStrictEqual } from 'node:assert';
import { existsSync, readFileSync } from 'node:fs';

import { listFiles } from '@paperdesk/test-support/temporaryDirectory';

import { listReferencedPaths } from '../../src/library/fileReferences';
import {
  changeDirectory,
  DATABASE_PATH,
  RETAINED_DATABASE_DIRECTORY,
} from '../../src/library/paths';
import { TABLE_NAMES } from '../../src/library/schema';
import type { SimulatedProcess } from './simulatedProcess';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
/** An ISO timestamp, or the date and minute in a scan's default name. */
const TIMESTAMP = /\d{4}-\d\d-\d\d(T[\d:.]+Z| \d{4})/g;
/** A job records the progress of a conversion, so it has intermediate states by design. */
const COMPARED_TABLE_NAMES = TABLE_NAMES.filter((name) => name !== 'conversionJobs');

const isRetainedDatabase = (filePath: string) => filePath.startsWith(RETAINED_DATABASE_DIRECTORY);

function listStoredFiles(app: SimulatedProcess) {
  return listFiles(app.resolvePath('')).filter((filePath) => !filePath.startsWith(DATABASE_PATH));
}

/** Until the next start, a version whose move failed is in the documents directory. */
function readStoredFile(app: SimulatedProcess, filePath: string) {
  const candidates = [filePath, changeDirectory(filePath, 'documents')];
  return readFileSync(candidates.map((path) => app.resolvePath(path)).find(existsSync), 'latin1');
}

/** Throws unless every row has its files and every file has exactly one row. */
export function assertFilesMatchRows(app: SimulatedProcess) {
  const storedPaths = listStoredFiles(app).filter((filePath) => !isRetainedDatabase(filePath));
  deepStrictEqual(storedPaths, listReferencedPaths(app.library.store).sort());
}

/** Returns the rows and the bytes of their files, with ids numbered and timestamps removed. */
export function readState(app: SimulatedProcess) {
  const filePaths = [
    ...listReferencedPaths(app.library.store),
    ...listStoredFiles(app).filter(isRetainedDatabase),
  ];
  const state = {
    tables: COMPARED_TABLE_NAMES.map((name) => app.library.store.getRows(name)),
    files: filePaths.map((filePath) => readStoredFile(app, filePath)),
  };
  const idNumbers = new Map<string, number>();
  const json = JSON.stringify(state).replace(UUID, (id) => {
    if (!idNumbers.has(id)) idNumbers.set(id, idNumbers.size);
    return `id${idNumbers.get(id)}`;
  });
  return JSON.parse(json.replace(TIMESTAMP, ''));
}
