import { AppError, type ErrorCode } from '@paperdesk/contracts';
import { File } from 'expo-file-system';
import {
  cancel,
  getUncompressedSize,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type { ArchiveOptions, Archiver } from '../archiver';
import { createParentDirectory, deviceFileSystem } from './deviceFileSystem';

/** The library removes the scheme from a URI, but does not decode it. */
function getNativePath(path: string): string {
  return decodeURIComponent(deviceFileSystem.getUri(path));
}

/** The library's own `signal` option rejects while native code is still writing. */
async function runOperation(
  operation: () => Promise<unknown>,
  failureCode: ErrorCode,
  { signal, onProgress }: ArchiveOptions = {},
): Promise<void> {
  if (signal?.aborted) throw new AppError('cancelled', 'signal is aborted');
  const cancelOperation = (): void => void cancel();
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  signal?.addEventListener('abort', cancelOperation);
  try {
    await operation();
  } catch (cause) {
    throw new AppError(signal?.aborted ? 'cancelled' : failureCode, String(cause), { cause });
  } finally {
    signal?.removeEventListener('abort', cancelOperation);
    subscription.remove();
  }
}

export const deviceArchiver: Archiver = {
  createArchive(sourceDirectory, archivePath, options) {
    function writeArchive(): Promise<string> {
      createParentDirectory(new File(deviceFileSystem.getUri(archivePath)));
      // PDFs and images are already compressed.
      return zip(getNativePath(sourceDirectory), getNativePath(archivePath), NO_COMPRESSION);
    }
    return runOperation(writeArchive, 'storage_full', options);
  },

  getExtractedSize: (archivePath) =>
    getUncompressedSize(getNativePath(archivePath)).catch((cause) => {
      throw new AppError('corrupt_file', String(cause), { cause });
    }),

  extractArchive: (archivePath, outputDirectory, options) =>
    runOperation(
      () => unzip(getNativePath(archivePath), getNativePath(outputDirectory)),
      'corrupt_file',
      options,
    ),
};
