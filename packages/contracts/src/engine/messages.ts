/** The messages on the WebView bridge. Each crosses it as one JSON string. */
import { z } from 'zod';

import { errorCodeSchema } from '../errors';
import { relativePathSchema } from '../files';

const progressSchema = z.object({ completedCount: z.int(), totalCount: z.int() });
export type Progress = z.infer<typeof progressSchema>;

const serializedErrorSchema = z.object({ code: errorCodeSchema, message: z.string() });

/** Recognizes an AppError by its shape, because Node can load its class as both ESM and CommonJS. */
export function serializeError(error: unknown): z.infer<typeof serializedErrorSchema> {
  const message = error instanceof Error ? error.message : String(error);
  return serializedErrorSchema.safeParse(error).data ?? { code: 'internal_error', message };
}

/** Consecutive bytes of an output file: the concatenation of `ranges`. */
const outputBatchSchema = z.object({
  inlineBase64: z.string(),
  /** A range without a `path` refers to the decoded `inlineBase64`. */
  ranges: z.array(
    z.object({
      path: relativePathSchema.optional(),
      offset: z.int().nonnegative(),
      length: z.int().positive(),
    }),
  ),
});
export type OutputBatch = z.infer<typeof outputBatchSchema>;

const singleFileOperationSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('locateFile'), path: relativePathSchema }),
  z.object({ name: z.literal('prepareCopy'), path: relativePathSchema }),
  z.object({ name: z.literal('appendOutput'), path: relativePathSchema, batch: outputBatchSchema }),
]);
export type SingleFileOperation = z.infer<typeof singleFileOperationSchema>;

/** What the engine asks of the app's file system. The result of a group is an array. */
const fileOperationSchema = z.discriminatedUnion('name', [
  ...singleFileOperationSchema.options,
  z.object({ name: z.literal('runGroup'), operations: z.array(singleFileOperationSchema) }),
]);
export type FileOperation = z.infer<typeof fileOperationSchema>;

/** The result of `locateFile`. */
export const fileLocationSchema = z.object({ uri: z.string(), sizeBytes: z.int().nonnegative() });
export type FileLocation = z.infer<typeof fileLocationSchema>;

export const appMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('request'),
    requestId: z.int(),
    method: z.string(),
    params: z.unknown().optional(),
  }),
  z.object({ type: z.literal('cancel'), requestId: z.int() }),
  z.object({ type: z.literal('fileResult'), operationId: z.int(), result: z.unknown().optional() }),
  z.object({ type: z.literal('fileError'), operationId: z.int(), error: serializedErrorSchema }),
  /** Closes the cached documents at `paths`, or all of them. */
  z.object({ type: z.literal('evictDocuments'), paths: z.array(z.string()).optional() }),
]);
export type AppMessage = z.infer<typeof appMessageSchema>;

export const engineMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  /** The page cannot serve any further request. */
  z.object({ type: z.literal('fatalError'), error: serializedErrorSchema }),
  z.object({ type: z.literal('progress'), requestId: z.int(), progress: progressSchema }),
  z.object({ type: z.literal('result'), requestId: z.int(), result: z.unknown() }),
  z.object({ type: z.literal('error'), requestId: z.int(), error: serializedErrorSchema }),
  z.object({
    type: z.literal('fileOperation'),
    requestId: z.int(),
    operationId: z.int(),
    operation: fileOperationSchema,
  }),
]);
export type EngineMessage = z.infer<typeof engineMessageSchema>;
