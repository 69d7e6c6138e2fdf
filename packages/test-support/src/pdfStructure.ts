import { z } from 'zod';

import { runCommand } from './command';

const outlineItemSchema = z.object({
  title: z.string(),
  destpageposfrom1: z.int().nullable(),
  get kids() {
    return z.array(outlineItemSchema);
  },
});

const structureSchema = z.object({
  pages: z.array(z.unknown()),
  outlines: z.array(outlineItemSchema),
  acroform: z
    .object({
      fields: z.array(
        z.object({ fullname: z.string(), value: z.unknown(), pageposfrom1: z.int() }),
      ),
    })
    .optional(),
});

interface PdfStructure {
  pageCount: number;
  /** One for each widget, in page order. */
  fields: { name: string; value: unknown; pageNumber: number }[];
  /** All levels, depth first. */
  outline: { title: string; pageNumber: number | null; depth: number }[];
}

function flattenOutline(
  items: z.infer<typeof outlineItemSchema>[],
  depth = 0,
): PdfStructure['outline'] {
  return items.flatMap(({ title, destpageposfrom1: pageNumber, kids }) => [
    { title, pageNumber, depth },
    ...flattenOutline(kids, depth + 1),
  ]);
}

/** Reads with qpdf, which fails on a file that has widgets but no form unless `hasForm` is false. */
export function readPdfStructure(
  pdfPath: string,
  { password = '', hasForm = true }: { password?: string; hasForm?: boolean } = {},
): PdfStructure {
  const keys = ['pages', 'outlines', ...(hasForm ? ['acroform'] : [])];
  const { stdout } = runCommand('qpdf', [
    ...[`--password=${password}`, '--warning-exit-0', '--json'],
    ...keys.map((key) => `--json-key=${key}`),
    pdfPath,
  ]);
  const { pages, outlines, acroform } = structureSchema.parse(JSON.parse(stdout.toString()));
  return {
    pageCount: pages.length,
    fields: (acroform?.fields ?? []).map(({ fullname, value, pageposfrom1 }) => ({
      name: fullname,
      value: typeof value === 'string' ? value.replace(/^u:/, '') : value,
      pageNumber: pageposfrom1,
    })),
    outline: flattenOutline(outlines),
  };
}
