export interface ArchiveOptions {
  /** Aborting rejects the call with the code `cancelled`, once nothing is being written. */
  signal?: AbortSignal;
  /** `fraction` is 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * Reads and writes ZIP files outside JavaScript memory. Paths are relative to the document
 * directory. Run one call at a time. After a failure, the caller deletes the partial output.
 */
export interface Archiver {
  /**
   * Entry names are relative to `sourceDirectory`. Rejects with `storage_full` if it cannot write.
   * Android reports progress and cancels only between the top-level entries.
   */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    options?: ArchiveOptions,
  ): Promise<void>;
  /** Returns the sum of the declared entry sizes. Rejects with `corrupt_file`. */
  getExtractedSize(archivePath: string): Promise<number>;
  /**
   * Never writes outside `outputDirectory`. Rejects with `corrupt_file` if the archive is damaged
   * or the path of an entry leaves its root.
   */
  extractArchive(
    archivePath: string,
    outputDirectory: string,
    options?: ArchiveOptions,
  ): Promise<void>;
}
