import { createWriteStream } from 'node:fs';
import path from 'node:path';
import querystring from 'node:querystring';
import { pipeline } from 'node:stream/promises';

import { AppError, FILE_FIELD_NAME, MAX_UPLOAD_BYTES } from '@paperdesk/contracts';
import type { FastifyRequest } from 'fastify';
import sanitizeFilename from 'sanitize-filename';
import type { z } from 'zod';

const MULTIPART_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 8, fieldSize: 1_024 };
const MAX_BODY_BYTES = MAX_UPLOAD_BYTES + 64 * 1_024;
/** At 4 bytes for each code point, the name and its extensions fit in 255 bytes. */
const MAX_STEM_LENGTH = 60;

export interface Upload<Fields> {
  filePath: string;
  /** Safe to use as a path segment. */
  fileName: string;
  fields: Fields;
  acceptLanguage: string | undefined;
}

/** React Native percent-encodes `clientFileName`. */
export function getSafeFileName(clientFileName: string): string {
  const fileName = querystring.unescape(clientFileName).trim();
  const extension = /\.\w{1,5}$/.exec(fileName)?.[0] ?? '';
  const stem = sanitizeFilename(fileName.slice(0, fileName.length - extension.length));
  return ([...stem].slice(0, MAX_STEM_LENGTH).join('') || 'document') + extension;
}

/** A chunked body declares no length, and counts as the largest valid form. */
export function getContentLength(request: FastifyRequest): number {
  return Number(request.headers['content-length'] ?? MAX_BODY_BYTES);
}

/** Throws `too_large` for a request that declares a larger body than any valid form has. */
export function assertContentLength(request: FastifyRequest): void {
  const contentLength = getContentLength(request);
  if (contentLength > MAX_BODY_BYTES) {
    throw new AppError('too_large', `Content-Length is ${contentLength}`);
  }
}

async function readParts(
  request: FastifyRequest,
  filePath: string,
): Promise<{ fileName?: string; fields: Record<string, unknown> }> {
  const fields: Record<string, unknown> = {};
  let fileName: string | undefined;
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
    } else if (part.fieldname === FILE_FIELD_NAME) {
      fileName = getSafeFileName(part.filename ?? '');
      await pipeline(part.file, createWriteStream(filePath));
    } else {
      part.file.resume();
    }
  }
  return { fileName, fields };
}

/** Streams the form's file into `directory` and validates its text fields. */
export async function receiveUpload<Fields>(
  request: FastifyRequest,
  directory: string,
  fieldsSchema: z.ZodType<Fields>,
): Promise<Upload<Fields>> {
  const filePath = path.join(directory, 'input');
  const { fileName, fields } = await readParts(request, filePath).catch((cause: unknown) => {
    if (cause instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new AppError('too_large', `file exceeds ${MAX_UPLOAD_BYTES} bytes`);
    }
    const isSystemError = cause instanceof Error && 'syscall' in cause;
    throw isSystemError ? cause : new AppError('invalid_request', 'malformed form', { cause });
  });

  const parsedFields = fieldsSchema.safeParse(fields);
  if (fileName === undefined || !parsedFields.success) {
    throw new AppError('unsupported', 'the file or a text field is missing or invalid');
  }
  const acceptLanguage = request.headers['accept-language'];
  return { filePath, fileName, fields: parsedFields.data, acceptLanguage };
}
