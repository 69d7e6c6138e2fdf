import { getErrorCode, type ErrorCode } from '@paperdesk/contracts';

import type { CallOptions, EngineClient } from '../../engine/engineClient';
import type { Platform } from '../../platform/platform';
import { throwIfAborted } from '../cancellation';
import { commitChanges } from '../commitChanges';
import { insertDocuments, type DocumentInsertion } from '../documents';
import { getReferencedNames } from '../fileReferences';
import { awaitWrite, requireFileSize, withNewFiles, type AllocatePath } from '../files';
import type { Library } from '../library';
import { initializeDatabase, loadLibrary } from '../openLibrary';
import { changeDirectory, DATABASE_PATH, DIRECTORIES } from '../paths';
import { prepareFile, type FileFields } from '../prepareFile';
import { updateSettings } from '../settings';
import { retainDatabase } from './retainedDatabases';
import { salvageRows } from './salvageRows';

const RECOVERED_NAMES = [
  { directory: DIRECTORIES.documents, prefix: 'Recovered document' },
  { directory: DIRECTORIES.versions, prefix: 'Recovered earlier version' },
];

/** Failures that one file causes. It is listed nevertheless, so that the user can still export it. */
const FILE_ERROR_CODES: ErrorCode[] = [
  'password_required',
  'corrupt_file',
  'limit_exceeded',
  'engine_timeout',
  'engine_terminated',
];

export interface RebuildResult {
  documentCount: number;
  /** The number of documents whose row, and so whose name, could not be read. */
  unnamedCount: number;
}

async function listUnreferencedPdfs(library: Library): Promise<{ path: string; name: string }[]> {
  const referencedNames = getReferencedNames(library);
  const listings = RECOVERED_NAMES.map(async ({ directory, prefix }) =>
    (await library.platform.fileSystem.listDirectory(directory))
      .filter((fileName) => fileName.endsWith('.pdf') && !referencedNames.has(fileName))
      .sort()
      .map((fileName, index) => ({
        path: `${directory}/${fileName}`,
        name: `${prefix} ${index + 1}`,
      })),
  );
  return (await Promise.all(listings)).flat();
}

async function readFileFields(
  library: Library,
  path: string,
  allocatePath: AllocatePath,
  signal?: AbortSignal,
): Promise<FileFields> {
  try {
    return await prepareFile(
      library,
      { inputFile: { path }, annotations: [] },
      allocatePath,
      signal,
    );
  } catch (error) {
    if (!FILE_ERROR_CODES.includes(getErrorCode(error))) throw error;
    return {
      filePath: path,
      pageCount: 1,
      isPageCountUnknown: true,
      sizeBytes: await requireFileSize(library, path),
      isProtected: getErrorCode(error) === 'password_required',
      thumbnailPath: null,
    };
  }
}

/** Adds a document for each nonempty PDF that has no row, and returns their number. */
function addUnreferencedPdfs(
  library: Library,
  { signal, onProgress }: CallOptions,
): Promise<number> {
  return withNewFiles(library, async (allocatePath) => {
    const files = await listUnreferencedPdfs(library);
    const insertions: DocumentInsertion[] = [];
    for (const [index, { path, name }] of files.entries()) {
      const fileFields = await readFileFields(library, path, allocatePath, signal);
      onProgress?.({ completedCount: index + 1, totalCount: files.length });
      if (fileFields.sizeBytes === 0) continue;
      // The next start moves a file that is in the versions directory.
      const filePath = changeDirectory(path, 'documents');
      const id = library.platform.generateUuid();
      insertions.push({ ...fileFields, id, name, filePath, source: 'import', annotations: [] });
    }
    throwIfAborted(signal);
    await insertDocuments(library, insertions);
    return insertions.length;
  });
}

async function writeDatabase(
  platform: Platform,
  engine: EngineClient,
  databasePath: string,
  options: CallOptions,
): Promise<RebuildResult> {
  const salvagedRows = await salvageRows(platform);
  const database = await awaitWrite(platform.openDatabase(databasePath));
  try {
    await initializeDatabase(platform, database);
    const library = await loadLibrary(platform, engine, database);
    // If the settings row is lost, the user may have opted out.
    await updateSettings(library, { crashReports: false });
    await commitChanges(library, () => salvagedRows);
    const unnamedCount = await addUnreferencedPdfs(library, options);
    return { documentCount: library.store.getRows('documents').length, unnamedCount };
  } finally {
    await database.close();
  }
}

/**
 * Replaces a database that `openLibrary` rejects with one that lists every stored PDF and keeps the
 * rows that are still readable. It retains the old database and changes no PDF, so it can be
 * repeated after any failure.
 */
export async function rebuildLibrary(
  platform: Platform,
  engine: EngineClient,
  options: CallOptions = {},
): Promise<RebuildResult> {
  const { fileSystem } = platform;
  const databasePath = `${DIRECTORIES.temporary}/${platform.generateUuid()}.db`;
  const result = await writeDatabase(platform, engine, databasePath, options);
  await awaitWrite(retainDatabase(fileSystem));
  await awaitWrite(fileSystem.moveFile(databasePath, DATABASE_PATH));
  return result;
}
