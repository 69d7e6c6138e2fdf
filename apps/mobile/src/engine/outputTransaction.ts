import { AppError, MAX_PDF_BYTES, type OutputBatch } from '@paperdesk/contracts';

import type { FileSystem } from '../platform/fileSystem';
import { locateFile } from './locateFile';

/** The files that one attempt of a request writes. They reach their paths together or not at all. */
export class OutputTransaction {
  /** Temporary paths by output path. */
  private readonly partialPaths = new Map<string, string>();
  private preparedCopy?: { sourcePath: string; path: string };
  private hasWritten = false;
  private isDiscarded = false;

  /** `lastStep` precedes every write to `directory`. */
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
    private lastStep: Promise<unknown>,
  ) {}

  get outputPaths(): string[] {
    return [...this.partialPaths.keys()];
  }

  /** Copies the file ahead of the batch that needs it. The next output uses or deletes the copy. */
  prepareCopy(sourcePath: string): Promise<void> {
    return this.enqueueWrite(async () => {
      const { sizeBytes } = await locateFile(this.fileSystem, sourcePath);
      if (sizeBytes > MAX_PDF_BYTES) return;
      const path = `${this.directory}/copy`;
      this.hasWritten = true;
      await this.fileSystem.copyFile(sourcePath, path);
      this.preparedCopy = { sourcePath, path };
    });
  }

  appendBatch(outputPath: string, batch: OutputBatch): Promise<void> {
    return this.enqueueWrite(async () => {
      try {
        await this.writeBatch(outputPath, batch);
      } catch (error) {
        // A copy also fails if its source was deleted, which is not a lack of storage.
        for (const sourcePath of new Set(batch.ranges.map(({ path }) => path))) {
          if (sourcePath !== undefined) await locateFile(this.fileSystem, sourcePath);
        }
        throw error;
      }
    });
  }

  /** Moves the files to their paths. After a failure, every path has its earlier content. */
  commitFiles(): Promise<void> {
    return this.enqueueWrite(async () => {
      const moves: FileMove[] = [];
      const backupPaths: string[] = [];
      for (const [outputPath, partialPath] of this.partialPaths) {
        if ((await this.fileSystem.getFileSize(outputPath)) !== null) {
          // Not in `directory`, which is deleted if the app exits between the two moves.
          const backupPath = `${outputPath}.${Date.now()}.backup`;
          backupPaths.push(backupPath);
          moves.push([outputPath, backupPath]);
        }
        moves.push([partialPath, outputPath]);
      }
      await moveAllOrNone(this.fileSystem, moves);
      await Promise.allSettled(backupPaths.map((path) => this.fileSystem.deletePath(path)));
    });
  }

  /** Refuses further writes and deletes the temporary files. Never rejects. */
  async discardTemporaryFiles(): Promise<void> {
    this.isDiscarded = true;
    await this.lastStep;
    if (this.hasWritten) await Promise.allSettled([this.fileSystem.deletePath(this.directory)]);
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    const step = this.lastStep.then(async () => {
      if (this.isDiscarded) throw new AppError('cancelled', `${this.directory} was discarded`);
      try {
        await write();
      } catch (cause) {
        if (cause instanceof AppError) throw cause;
        throw new AppError('storage_full', `writing output failed: ${String(cause)}`, { cause });
      }
    });
    this.lastStep = Promise.allSettled([step]);
    return step;
  }

  private async writeBatch(outputPath: string, batch: OutputBatch): Promise<void> {
    const { fileSystem, directory, partialPaths } = this;
    const isFirstBatch = !partialPaths.has(outputPath);
    const partialPath = partialPaths.get(outputPath) ?? `${directory}/${partialPaths.size}`;
    partialPaths.set(outputPath, partialPath);
    this.hasWritten = true;

    const copiedPath = isFirstBatch ? await findLeadingFile(fileSystem, batch) : undefined;
    await this.startOutput(partialPath, copiedPath);
    if (isFirstBatch && batch.ranges.every(({ path }) => path === undefined)) {
      return fileSystem.writeFile(partialPath, batch.inlineBase64, 'base64');
    }

    const inlinePath = `${directory}/inline`;
    await fileSystem.writeFile(inlinePath, batch.inlineBase64, 'base64');
    const ranges = batch.ranges.map(({ path = inlinePath, ...range }) => ({ path, ...range }));
    await fileSystem.appendRanges(partialPath, copiedPath ? ranges.slice(1) : ranges);
  }

  /** Puts a copy of `sourcePath`, if given, at `partialPath`. It leaves no prepared copy. */
  private async startOutput(partialPath: string, sourcePath: string | undefined): Promise<void> {
    const { fileSystem, preparedCopy } = this;
    this.preparedCopy = undefined;
    if (preparedCopy && preparedCopy.sourcePath === sourcePath) {
      return fileSystem.moveFile(preparedCopy.path, partialPath);
    }
    if (preparedCopy) await fileSystem.deletePath(preparedCopy.path);
    // APFS clones a whole file without copying its blocks.
    if (sourcePath) await fileSystem.copyFile(sourcePath, partialPath);
  }
}

type FileMove = [sourcePath: string, destinationPath: string];

async function moveAllOrNone(fileSystem: FileSystem, moves: readonly FileMove[]): Promise<void> {
  const reverseMoves: FileMove[] = [];
  try {
    for (const [sourcePath, destinationPath] of moves) {
      await fileSystem.moveFile(sourcePath, destinationPath);
      reverseMoves.unshift([destinationPath, sourcePath]);
    }
  } catch (error) {
    for (const move of reverseMoves) await fileSystem.moveFile(...move);
    throw error;
  }
}

/** Returns the path of the file with all of which `batch` starts, if there is one. */
async function findLeadingFile(
  fileSystem: FileSystem,
  { ranges: [range] }: OutputBatch,
): Promise<string | undefined> {
  if (range?.path === undefined || range.offset > 0) return undefined;
  return range.length === (await fileSystem.getFileSize(range.path)) ? range.path : undefined;
}
