export interface ExportedFile {
  /** Location in private storage. */
  path: string;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  mimeType: string;
}

/** Hands copies of private files to other apps. The caller may delete `path` once a call settles. */
export interface FileExporter {
  /** Opens one share sheet with all `files`. */
  shareFiles(files: readonly ExportedFile[]): Promise<void>;
  /** Deletes the copies that `shareFiles` left for receiving apps to read. */
  deleteShareCopies(): Promise<void>;
  /** Opens the system's save dialog, which replaces a file only if the user confirms that. */
  saveToDevice(file: ExportedFile): Promise<'saved' | 'cancelled'>;
  /** Opens the system's print dialog for an unencrypted PDF. Resolves if the user cancels, too. */
  printFile(file: ExportedFile): Promise<void>;
  /** Asks for add-only permission first. */
  saveToPhotos(files: readonly ExportedFile[]): Promise<'saved' | 'permission_denied'>;
}
