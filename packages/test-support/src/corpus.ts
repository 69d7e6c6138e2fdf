import { readFileSync } from 'node:fs';
import path from 'node:path';

import { pointSchema } from '@paperdesk/contracts';
import { z } from 'zod';

import { repositoryDirectory } from './fixtures';

const corpusDirectory = path.resolve(
  repositoryDirectory,
  process.env.CORPUS_DIRECTORY ?? '../shared/corpus',
);

const manifestEntrySchema = z.object({
  /** Relative to the corpus directory. */
  path: z.string(),
  traits: z.array(z.string()),
  password: z
    .string()
    .nullish()
    .transform((password) => password ?? undefined),
  isEncrypted: z.boolean().default(false),
  needsPassword: z.boolean().default(false),
  pageCount: z.int().default(0),
  formFieldCount: z.int().default(0),
  outlineCount: z.int().default(0),
  signatureCount: z.int().default(0),
  kind: z.enum(['word', 'excel', 'other']).optional(),
  referencePageCount: z.int().nullish(),
  width: z.int().optional(),
  height: z.int().optional(),
  exifOrientation: z.int().nullish(),
  groundTruthPath: z.string().optional(),
  documentCorners: z.array(pointSchema).optional(),
});

export type CorpusFile = z.infer<typeof manifestEntrySchema> & { absolutePath: string };

export function getCorpusPath(relativePath: string): string {
  return path.join(corpusDirectory, relativePath);
}

/** Returns the manifest entries of one category. Throws if the corpus directory is missing. */
export function listCorpusFiles(category: 'pdf' | 'office' | 'images'): CorpusFile[] {
  const manifest: unknown = JSON.parse(readFileSync(getCorpusPath('manifest.json'), 'utf8'));
  return z
    .array(manifestEntrySchema)
    .parse(manifest)
    .filter((entry) => entry.path.startsWith(`${category}/`))
    .map((entry) => ({ ...entry, absolutePath: getCorpusPath(entry.path) }));
}
