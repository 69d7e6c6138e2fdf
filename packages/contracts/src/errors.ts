import { z } from 'zod';

/** The closed set of expected failures. The app maps each code to one message for the user. */
export const errorCodeSchema = z.enum([
  // Input files
  'corrupt_file',
  'file_not_found',
  'unavailable_file',
  'limit_exceeded',
  'unreadable_image',
  'unsupported_character',
  // Passwords
  'password_required',
  'incorrect_password',
  'invalid_password',
  'protected_input',
  // Library
  'invalid_name',
  'signature_limit',
  'storage_full',
  'database_unreadable',
  'database_too_new',
  'backup_damaged',
  'backup_too_new',
  // Engine
  'invalid_request',
  'engine_timeout',
  'engine_terminated',
  'webassembly_unavailable',
  'webview_outdated',
  'redaction_failed',
  // Office conversion
  'offline',
  'too_large',
  'encrypted_input',
  'unsupported',
  'conversion_failed',
  'conversion_timeout',
  'server_unreachable',
  'server_busy',
  'rate_limited',
  'invalid_response',
  'interrupted',
  // Any operation
  'cancelled',
  'internal_error',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** An expected failure. `message` is for the log and is never shown to the user. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Returns the code of an AppError, and `internal_error` for any other thrown value. */
export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal_error';
}
