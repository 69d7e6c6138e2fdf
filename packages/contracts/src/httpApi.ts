import { z } from 'zod';

import { AppError, type ErrorCode } from './errors';
import { BYTES_PER_MEGABYTE } from './limits';

export const CONVERT_PATH = '/convert';
export const PROTECT_PATH = '/protect';

export const INSTALL_ID_HEADER = 'X-Install-Id';
export const installIdSchema = z.string().min(1).max(128);

/** The name of the multipart part that holds the document. */
export const FILE_FIELD_NAME = 'file';
export const MAX_UPLOAD_BYTES = 25 * BYTES_PER_MEGABYTE;

/** The client aborts a request after this time. The server's job timeout is lower. */
export const CLIENT_TIMEOUT_SECONDS = 90;

const officeKindSchema = z.enum(['word', 'excel']);
export type OfficeKind = z.infer<typeof officeKindSchema>;

export const convertFieldsSchema = z.object({ kind: officeKindSchema });
export type ConvertFields = z.infer<typeof convertFieldsSchema>;

export const protectFieldsSchema = z.object({ password: z.string() });

/** The body of every response with a 4xx or 5xx status. */
export const errorResponseSchema = z.object({
  code: z.enum(['too_large', 'encrypted_input', 'unsupported', 'failed']),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** The response for each failure. The status distinguishes the failures that share `failed`. */
export const HTTP_FAILURES = [
  { errorCode: 'invalid_request', status: 400, code: 'failed' },
  { errorCode: 'too_large', status: 413, code: 'too_large' },
  { errorCode: 'unsupported', status: 415, code: 'unsupported' },
  { errorCode: 'encrypted_input', status: 422, code: 'encrypted_input' },
  { errorCode: 'rate_limited', status: 429, code: 'failed' },
  { errorCode: 'conversion_failed', status: 500, code: 'failed' },
  { errorCode: 'server_busy', status: 503, code: 'failed' },
  { errorCode: 'conversion_timeout', status: 504, code: 'failed' },
] satisfies (ErrorResponse & { errorCode: ErrorCode; status: number })[];

/** A refusal that carries a `Retry-After` header. */
export class RetryLaterError extends AppError {
  readonly retryAfterSeconds: number;

  constructor(code: ErrorCode, retryAfterSeconds: number) {
    super(code, `request refused with retryAfterSeconds ${retryAfterSeconds}`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
