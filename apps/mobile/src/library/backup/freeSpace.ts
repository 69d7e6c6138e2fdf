import { AppError, BYTES_PER_MEGABYTE } from '@paperdesk/contracts';

import type { FileSystem } from '../../platform/fileSystem';

/** For the manifest, the archive's directory and the database's journal. */
const RESERVED_BYTES = 20 * BYTES_PER_MEGABYTE;

export class InsufficientSpaceError extends AppError {
  constructor(readonly missingBytes: number) {
    super('storage_full', `${missingBytes} more bytes are required`);
  }
}

export async function checkFreeSpace(fileSystem: FileSystem, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes + RESERVED_BYTES - (await fileSystem.getFreeBytes());
  if (missingBytes > 0) throw new InsufficientSpaceError(missingBytes);
}
