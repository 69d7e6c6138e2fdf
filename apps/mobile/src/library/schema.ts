import {
  annotationContentSchema,
  errorCodeSchema,
  hexColorSchema,
  pageIndexSchema,
  pageSizeSchema,
  relativePathSchema,
} from '@paperdesk/contracts';
import { z } from 'zod';

/** Stored as SQLite's `user_version`. A new field with a default needs no new version. */
export const SCHEMA_VERSION = 1;

export const SETTINGS_ROW_ID = 'settings';
export const MIN_JPG_QUALITY = 60;
export const MAX_JPG_QUALITY = 100;

const idSchema = z.string().min(1);
/** UTC with milliseconds, so that string order is chronological order. */
const timestampSchema = z.iso.datetime({ precision: 3 });

const pdfFileShape = {
  filePath: relativePathSchema,
  pageCount: z.int().positive(),
  sizeBytes: z.int().nonnegative(),
};

export const documentSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  ...pdfFileShape,
  source: z.enum(['images', 'word', 'excel', 'import', 'merge', 'split']),
  isProtected: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Null if the document is protected or its first page cannot be rendered. */
  thumbnailPath: relativePathSchema.nullable(),
  /** Set, with `pageCount` 1, if a rebuild could not open the file. Unlocking clears it. */
  isPageCountUnknown: z.literal(true).optional(),
  /** The encrypted file that the last edit replaced, until a start has checked the new one. */
  fallbackFile: z.object(pdfFileShape).optional(),
  /** Set from the fallback to an earlier version until the user has been told of it. */
  hasLostEdit: z.literal(true).optional(),
  /** The id in its backup of the file at `filePath`. It does not apply to any later file. */
  restoredFile: z.object({ filePath: relativePathSchema, fileId: idSchema }).optional(),
});

const annotationSchema = annotationContentSchema.extend({
  id: idSchema,
  documentId: idSchema,
  createdAt: timestampSchema,
});

export const signatureSchema = z.object({
  id: idSchema,
  /** SVG path data, not a file path. */
  svgPath: z.string().min(1),
  pngPath: relativePathSchema,
  color: hexColorSchema,
  createdAt: timestampSchema,
});

const conversionJobSchema = z.object({
  id: idSchema,
  inputName: z.string(),
  kind: z.enum(['word', 'excel', 'protect']),
  state: z.enum(['queued', 'uploading', 'processing', 'done', 'failed']),
  /** A code that this version does not know must not make the database unreadable. */
  errorCode: errorCodeSchema.nullable().catch('internal_error'),
  resultDocumentId: idSchema.nullable(),
  startedAt: timestampSchema,
});

export const settingsSchema = z.object({
  id: z.literal(SETTINGS_ROW_ID),
  defaultPageSize: pageSizeSchema,
  jpgQuality: z.int().min(MIN_JPG_QUALITY).max(MAX_JPG_QUALITY),
  crashReports: z.boolean(),
  installId: idSchema,
  hasAcceptedUploadNotice: z.boolean(),
  sortOrder: z.enum(['date', 'name']),
});

/** A document's file and annotations as they were until `operation` ran at `replacedAt`. */
const versionSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  ...pdfFileShape,
  annotations: z.array(annotationContentSchema),
  operation: z.enum(['sign', 'flatten', 'pages', 'fill', 'recognize', 'protect', 'unprotect']),
  replacedAt: timestampSchema,
});

/** Unsaved work. The feature that owns `kind` validates `content`. */
const draftSchema = z.object({
  id: idSchema,
  kind: z.enum(['images', 'annotations', 'formValues', 'stamps']),
  documentId: idSchema.nullable(),
  content: z.unknown(),
  filePaths: z.array(relativePathSchema),
  updatedAt: timestampSchema,
});

/** The last page read. `id` is the document's. */
const readingPositionSchema = z.object({ id: idSchema, pageIndex: pageIndexSchema });

const schemas = {
  documents: documentSchema,
  annotations: annotationSchema,
  signatures: signatureSchema,
  conversionJobs: conversionJobSchema,
  settings: settingsSchema,
  versions: versionSchema,
  drafts: draftSchema,
  readingPositions: readingPositionSchema,
};

export type TableName = keyof typeof schemas;
type RowTypes = { [T in TableName]: z.infer<(typeof schemas)[T]> };
export type Row<T extends TableName> = RowTypes[T];

export const rowSchemas: { [T in TableName]: z.ZodType<Row<T>> } = schemas;
export const TABLE_NAMES = Object.keys(schemas) as TableName[];

/** The tables whose rows hold content of the document that `documentId` names. */
export const CONTENT_TABLE_NAMES = ['annotations', 'versions', 'drafts'] as const;
export type ContentTableName = (typeof CONTENT_TABLE_NAMES)[number];

export type DocumentRow = Row<'documents'>;
export type AnnotationRow = Row<'annotations'>;
export type SignatureRow = Row<'signatures'>;
export type ConversionJobRow = Row<'conversionJobs'>;
export type Settings = Row<'settings'>;
export type VersionRow = Row<'versions'>;
export type DraftRow = Row<'drafts'>;
