import { AppError, type FileLocation } from '@paperdesk/contracts';

import type { FileSystem } from '../platform/fileSystem';

/** Throws `file_not_found` if there is no file at `path`. */
export async function locateFile(fileSystem: FileSystem, path: string): Promise<FileLocation> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes === null) throw new AppError('file_not_found', `no file at path ${path}`);
  return { uri: fileSystem.getUri(path), sizeBytes };
}
