import { AppError, type OutputBatch } from '@paperdesk/contracts';

import type { FileRange, FileSystem } from '../platform/fileSystem';
import { locateFile } from './locateFile';

/** The files that one attempt of a request writes. They reach their paths together or not at all. */
export class OutputTransaction {
  /** Temporary paths by output path. */
  private readonly partialPaths = new Map<string, string>();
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
    if (this.partialPaths.size > 0) {
      await Promise.allSettled([this.fileSystem.deletePath(this.directory)]);
    }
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
    if (isFirstBatch && batch.ranges.every(({ path }) => path === undefined)) {
      return fileSystem.writeFile(partialPath, batch.inlineBase64, 'base64');
    }

    const inlinePath = `${directory}/inline`;
    await fileSystem.writeFile(inlinePath, batch.inlineBase64, 'base64');
    const ranges = batch.ranges.map(({ path = inlinePath, ...range }) => ({ path, ...range }));
    if (isFirstBatch && ranges[0] && (await isWholeFile(fileSystem, ranges[0]))) {
      // APFS clones a whole file without copying its blocks.
      await fileSystem.copyFile(ranges[0].path, partialPath);
      ranges.shift();
    }
    await fileSystem.appendRanges(partialPath, ranges);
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

async function isWholeFile(fileSystem: FileSystem, range: FileRange): Promise<boolean> {
  return range.offset === 0 && range.length === (await fileSystem.getFileSize(range.path));
}
