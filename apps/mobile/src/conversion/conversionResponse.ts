import {
  AppError,
  errorResponseSchema,
  HTTP_FAILURES,
  RetryLaterError,
  type ErrorCode,
  type ErrorResponse,
} from '@paperdesk/contracts';

import type { FileSystem } from '../platform/fileSystem';
import type { UploadResponse } from '../platform/network';

const PDF_SIGNATURE = '%PDF-';
const MAX_ERROR_BODY_BYTES = 1_024;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

function parseErrorResponse(body: string): ErrorResponse | null {
  try {
    return errorResponseSchema.parse(JSON.parse(body));
  } catch {
    return null;
  }
}

function classifyFailure(status: number, body: string): ErrorCode {
  const errorResponse = parseErrorResponse(body);
  if (errorResponse !== null && errorResponse.code !== 'failed') return errorResponse.code;

  const failure = HTTP_FAILURES.find((candidate) => candidate.status === status);
  if (errorResponse !== null) {
    return failure?.code === 'failed' ? failure.errorCode : 'conversion_failed';
  }
  // A captive portal or a proxy sent the response.
  if (status < 400 || status === NETWORK_AUTHENTICATION_REQUIRED) return 'invalid_response';
  return failure?.errorCode ?? 'server_unreachable';
}

/** Throws the failure that the response describes, unless its body at `bodyPath` is a PDF. */
export async function assertPdfResponse(
  fileSystem: FileSystem,
  { status, retryAfter }: UploadResponse,
  bodyPath: string,
): Promise<void> {
  const body = String.fromCharCode(
    ...(await fileSystem.readHeader(bodyPath, MAX_ERROR_BODY_BYTES)),
  );
  if (status === 200 && body.startsWith(PDF_SIGNATURE)) return;

  const errorCode = classifyFailure(status, body);
  const retryAfterSeconds = Number(retryAfter);
  if (retryAfterSeconds > 0) throw new RetryLaterError(errorCode, retryAfterSeconds);
  throw new AppError(errorCode, `response with status ${status} is not a PDF`);
}
