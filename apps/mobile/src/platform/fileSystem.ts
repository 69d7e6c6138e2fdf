/**
 * A file that is copied or moved into this directory is flushed before the call resolves. No other
 * directory is in the phone's system backup.
 */
export const DURABLE_DIRECTORY = 'library';

export interface FileRange {
  path: string;
  offset: number;
  length: number;
}

/**
 * The app's private storage. Paths are relative to the document directory, which moves when iOS
 * updates the app. Methods that write create missing parent directories.
 */
export interface FileSystem {
  /** Returns the URI at which an image view loads the file. Never store it. */
  getUri(path: string): string;
  /** Returns null if there is no file at `path`. */
  getFileSize(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** Returns the entry names, or an empty array if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns up to `length` bytes from the start of the file, to detect its type. */
  readHeader(path: string, length: number): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Creates or replaces the file. Base64 is decoded natively. */
  writeFile(path: string, content: string, encoding: 'utf8' | 'base64'): Promise<void>;
  /** Appends byte ranges of other files, in order. Creates the file if it does not exist. */
  appendRanges(path: string, ranges: readonly FileRange[]): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /**
   * Brings a picked file into private storage. A temporary copy in the app's container is moved;
   * a file that belongs to another app is copied.
   */
  importFile(sourceUri: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. Does nothing if `path` does not exist. */
  deletePath(path: string): Promise<void>;
}
