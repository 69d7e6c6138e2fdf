import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import { DURABLE_DIRECTORY, type FileRange, type FileSystem } from '../fileSystem';
import { fileFlush } from './fileFlush';
import { copyRange, withHandle } from './fileHandles';
import { convertImportError } from './nativeErrors';
import { listEntries, transferFile } from './temporaryCopies';

/** Android's MimeTypeMap finds no extension in a name that has one of these marks unescaped. */
function encodeSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'*~]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/**
 * Returns the URI of `path` under `directory`. expo-file-system's own join leaves `[`, `]` and `^`
 * unescaped, and Android's URI parser rejects them.
 */
export function joinUri(directory: Directory, path: string): string {
  const encodedPath = path.split('/').map(encodeSegment).join('/');
  return `${directory.uri.replace(/\/$/, '')}/${encodedPath}`;
}

export function createParentDirectory(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function getUri(path: string): string {
  return joinUri(Paths.document, path);
}

function getFile(path: string): File {
  return new File(getUri(path));
}

function isDurablePath(path: string): boolean {
  return path.startsWith(`${DURABLE_DIRECTORY}/`);
}

function writeRanges(output: FileHandle, ranges: readonly FileRange[]): void {
  const inputs = new Map<string, FileHandle>();
  try {
    for (const range of ranges) {
      const input = inputs.get(range.path) ?? getFile(range.path).open(FileMode.ReadOnly);
      inputs.set(range.path, input);
      copyRange(input, output, range);
    }
  } finally {
    inputs.forEach((input) => input.close());
  }
}

export const deviceFileSystem: FileSystem = {
  getUri,

  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  getFreeBytes: async () => Paths.availableDiskSpace,

  listDirectory: async (path) => listEntries(new Directory(getUri(path))).map(({ name }) => name),

  readHeader: (path, length) =>
    withHandle(getFile(path), FileMode.ReadOnly, (input) => input.readBytes(length)),

  readText: async (path) => getFile(path).text(),

  async writeFile(path, content, encoding) {
    createParentDirectory(getFile(path)).write(content, { encoding });
  },

  // Uses a handle because `write` with `append` raises an uncatchable exception on a full iOS disk.
  async appendRanges(path, ranges) {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    await withHandle(file, FileMode.Append, (output) => writeRanges(output, ranges));
  },

  async copyFile(sourcePath, destinationPath) {
    await getFile(sourcePath).copy(createParentDirectory(getFile(destinationPath)));
    if (isDurablePath(destinationPath)) await fileFlush.flushFile(getUri(destinationPath));
  },

  async moveFile(sourcePath, destinationPath) {
    if (isDurablePath(destinationPath)) await fileFlush.flushFile(getUri(sourcePath));
    await getFile(sourcePath).move(createParentDirectory(getFile(destinationPath)));
  },

  async importFile(sourceUri, destinationPath) {
    const destination = createParentDirectory(getFile(destinationPath));
    await transferFile(new File(sourceUri), destination).catch((error) => {
      throw convertImportError(error);
    });
  },

  async deletePath(path) {
    const entries = [getFile(path), new Directory(getUri(path))];
    entries.find((entry) => entry.exists)?.delete();
  },
};
