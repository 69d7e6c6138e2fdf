import { AppError, getErrorCode } from '@paperdesk/contracts';

import { getDocument, insertDocuments } from './documents';
import { awaitWrite, closePdf, discardFiles, withNewFiles } from './files';
import type { Library } from './library';
import { getNameFromFileName } from './names';
import { prepareFile } from './prepareFile';
import type { DocumentRow } from './schema';
import { checkPdfSize } from './verifyFiles';

/** A picked file that has been moved to a temporary `path` in private storage. */
export interface StagedFile {
  path: string;
  name: string;
  /** Set if the picked file could not be read. There is then no file at `path`. */
  stagingError?: unknown;
}

/** Rejects with `incorrect_password` unless `password` opens the file. */
export type VerifyPassword = (password: string) => Promise<unknown>;

interface ImportOptions {
  /** Resolves with a password that `verifyPassword` accepted, or with null to cancel. */
  requestPassword: (verifyPassword: VerifyPassword) => Promise<string | null>;
  /** Keeps the password of a protected file in memory, until `lockDocument`. */
  staysUnlocked?: boolean;
  signal?: AbortSignal;
}

/** Returns the password that opens the file at `path`, or undefined if it needs none. */
async function resolvePassword(
  library: Library,
  path: string,
  { requestPassword, signal }: ImportOptions,
): Promise<string | undefined> {
  const openFile = (password?: string): Promise<unknown> =>
    library.engine.call('inspectDocument', { inputFile: { path, password } }, { signal });
  try {
    await openFile();
    return undefined;
  } catch (error) {
    if (getErrorCode(error) !== 'password_required') throw error;
  }
  const password = await requestPassword(openFile);
  if (password === null) throw new AppError('cancelled', 'requestPassword returned null');
  return password;
}

/**
 * Moves `stagedFile` into the library with its bytes unchanged. A failure leaves nothing behind,
 * not even `stagedFile`.
 */
export async function importPdf(
  library: Library,
  stagedFile: StagedFile,
  options: ImportOptions,
): Promise<DocumentRow> {
  if (stagedFile.stagingError !== undefined) throw stagedFile.stagingError;
  const id = library.platform.generateUuid();
  const name = getNameFromFileName(stagedFile.name);
  await withNewFiles(library, async (allocatePath) => {
    const path = allocatePath('documents', 'pdf');
    try {
      await awaitWrite(library.platform.fileSystem.moveFile(stagedFile.path, path));
    } catch (error) {
      await discardFiles(library, [stagedFile.path]);
      throw error;
    }
    await checkPdfSize(library, path);
    const password = await resolvePassword(library, path, options);
    const file = { inputFile: { path, password }, annotations: [] };
    const fileFields = await prepareFile(library, file, allocatePath, options.signal);
    await insertDocuments(library, [
      { id, name, source: 'import', annotations: [], ...fileFields },
    ]);
    if (password === undefined) return;
    if (options.staysUnlocked) library.passwords.setPassword(id, password);
    else closePdf(library, path);
  });
  return getDocument(library, id);
}
