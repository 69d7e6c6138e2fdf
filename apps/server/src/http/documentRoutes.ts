import multipart from '@fastify/multipart';
import {
  AppError,
  CONVERT_PATH,
  convertFieldsSchema,
  INSTALL_ID_HEADER,
  installIdSchema,
  PROTECT_PATH,
  protectFieldsSchema,
} from '@paperdesk/contracts';
import type { FastifyInstance, RouteHandlerMethod } from 'fastify';
import type { z } from 'zod';

import type { ProtectRequest } from '../entryPoints/protectThread';
import type { JobQueue } from '../jobQueue';
import type { Converter } from '../office/converter';
import { createTemporaryDirectory, deletePath } from '../temporaryFiles';
import type { ThreadPool } from '../threads/threadPool';
import { ByteQuota } from './byteQuota';
import type { RateLimiter } from './rateLimiter';
import { assertContentLength, getContentLength, receiveUpload, type Upload } from './upload';

interface DocumentRouteOptions {
  converter: Converter;
  jobQueue: JobQueue;
  protectThreads: ThreadPool<ProtectRequest, Uint8Array>;
  rateLimiter: RateLimiter;
}

/** Returns a handler that receives a form, queues `createPdf` and deletes the upload. */
function createUploadHandler<Fields>(
  jobQueue: JobQueue,
  quota: ByteQuota,
  fieldsSchema: z.ZodType<Fields>,
  createPdf: (upload: Upload<Fields>, signal: AbortSignal) => Promise<Uint8Array>,
): RouteHandlerMethod {
  return async (request, reply) => {
    const disconnection = new AbortController();
    reply.raw.once('close', () => {
      disconnection.abort(new AppError('cancelled', 'client disconnected'));
    });
    const directory = await createTemporaryDirectory('upload');
    try {
      quota.reserveBytes(request.ip, getContentLength(request), disconnection.signal);
      const upload = await receiveUpload(request, directory, fieldsSchema);
      const pdf = await jobQueue.runJob(
        (signal) => createPdf(upload, signal),
        disconnection.signal,
      );
      quota.reserveBytes(request.ip, pdf.length, disconnection.signal);
      reply.type('application/pdf').header('Cache-Control', 'no-store');
      return pdf;
    } finally {
      await deletePath(directory);
    }
  };
}

export async function registerDocumentRoutes(
  app: FastifyInstance,
  { converter, jobQueue, protectThreads, rateLimiter }: DocumentRouteOptions,
): Promise<void> {
  // Every other content type reaches `receiveUpload` unread, and is refused there.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', async () => undefined);
  await app.register(multipart);

  app.addHook('onRequest', async (request) => {
    const installId = installIdSchema.safeParse(request.headers[INSTALL_ID_HEADER.toLowerCase()]);
    if (!installId.success) {
      throw new AppError('invalid_request', `${INSTALL_ID_HEADER} is missing or invalid`);
    }
    assertContentLength(request);
    jobQueue.assertCapacity();
    await rateLimiter.countRequest(installId.data, request.ip);
  });

  const quota = new ByteQuota();
  app.post(
    CONVERT_PATH,
    createUploadHandler(jobQueue, quota, convertFieldsSchema, converter.convertDocument),
  );
  app.post(
    PROTECT_PATH,
    createUploadHandler(jobQueue, quota, protectFieldsSchema, ({ filePath, fields }, signal) =>
      protectThreads.runTask({ filePath, password: fields.password }, signal),
    ),
  );
}
