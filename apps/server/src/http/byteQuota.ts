import { BYTES_PER_MEGABYTE, RetryLaterError } from '@paperdesk/contracts';

import { BUSY_RETRY_AFTER_SECONDS } from '../jobQueue';
import { getAddressKey } from './rateLimiter';

const MAX_BYTES_PER_ADDRESS = 500 * BYTES_PER_MEGABYTE;

/** Bounds the disk and memory that the unfinished uploads and downloads of one address hold. */
export class ByteQuota {
  private readonly reservedBytes = new Map<string, number>();

  /** Reserves `byteCount` until `releaseSignal` aborts. Throws `server_busy` past the quota. */
  reserveBytes(ipAddress: string, byteCount: number, releaseSignal: AbortSignal): void {
    releaseSignal.throwIfAborted();
    const key = getAddressKey(ipAddress);
    const totalBytes = (this.reservedBytes.get(key) ?? 0) + byteCount;
    if (totalBytes > MAX_BYTES_PER_ADDRESS) {
      throw new RetryLaterError('server_busy', BUSY_RETRY_AFTER_SECONDS);
    }
    this.reservedBytes.set(key, totalBytes);
    releaseSignal.addEventListener('abort', () => {
      const remainingBytes = (this.reservedBytes.get(key) ?? 0) - byteCount;
      if (remainingBytes > 0) this.reservedBytes.set(key, remainingBytes);
      else this.reservedBytes.delete(key);
    });
  }
}
