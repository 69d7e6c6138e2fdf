import { AppError } from '@paperdesk/contracts';

/** Returns true if a native module rejected with `code`. */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/**
 * Classifies a failed import. Another app's file is unreadable if, for example, it is not downloaded.
 * Android names a full disk only in the message, and iOS has made the copy before the app sees it.
 */
export function convertImportError(cause: unknown): AppError {
  const code = String(cause).includes('ENOSPC') ? 'storage_full' : 'unavailable_file';
  return new AppError(code, 'importing sourceUri failed', { cause });
}
