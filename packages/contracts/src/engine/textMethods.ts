import { z } from 'zod';

import { pageIndexSchema, rectSchema } from '../coordinates';
import { inputFileSchema } from '../files';

/** In UTF-16 code units. */
export const MAX_QUERY_LENGTH = 1_000;

const textMatchSchema = z.object({
  pageIndex: pageIndexSchema,
  /** One for each line that the match occupies. */
  rects: z.array(rectSchema),
});
export type TextMatch = z.infer<typeof textMatchSchema>;

/** Adjacent characters on one baseline, in PDF user space. */
const pageLineSchema = z.object({
  /** The offset of the first character in the page's `text`. */
  startOffset: z.int().nonnegative(),
  rect: rectSchema,
  /** True if the line's axis is y rather than x. */
  isVertical: z.boolean(),
  /** For each UTF-16 code unit, its least and greatest coordinate on the line's axis. */
  extents: z.array(z.tuple([z.number(), z.number()])),
});
export type PageLine = z.infer<typeof pageLineSchema>;

const pageTextSchema = z.object({
  text: z.string(),
  lines: z.array(pageLineSchema),
  /** The ascending offsets in `text` at which a word, or what separates two words, starts. */
  wordBoundaries: z.array(z.int()),
});
export type PageText = z.infer<typeof pageTextSchema>;

const linkTargetSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('page'),
    pageIndex: pageIndexSchema,
    /** In points from the top of the displayed (cropped and rotated) page. */
    offsetY: z.number().nonnegative(),
  }),
  /** `uri` is as the file states it, with any scheme. */
  z.object({ type: z.literal('uri'), uri: z.string() }),
]);
export type LinkTarget = z.infer<typeof linkTargetSchema>;

const pageLinkSchema = z.object({ rects: z.array(rectSchema), target: linkTargetSchema });
export type PageLink = z.infer<typeof pageLinkSchema>;

const outlineItemSchema = z.object({
  title: z.string(),
  /** 0 for a top-level item. */
  depth: z.int().nonnegative(),
  target: linkTargetSchema.nullable(),
});
export type OutlineItem = z.infer<typeof outlineItemSchema>;

export const textMethods = {
  searchText: {
    params: z.object({
      inputFile: inputFileSchema,
      query: z.string().max(MAX_QUERY_LENGTH),
      startPageIndex: pageIndexSchema.default(0),
      /** Exclusive. Defaults to the page count. */
      endPageIndex: pageIndexSchema.optional(),
      /** Ends the search after the first page that exceeds this duration. */
      maxDurationMs: z.number().nonnegative().optional(),
    }),
    result: z.object({
      matches: z.array(textMatchSchema),
      /** The first page that was not searched. */
      nextPageIndex: pageIndexSchema,
      /** The number of searched pages that are neither blank nor an unrecognized scan. */
      textPageCount: z.int().nonnegative(),
    }),
  },
  readPage: {
    params: z.object({ inputFile: inputFileSchema, pageIndex: pageIndexSchema }),
    result: pageTextSchema.extend({ links: z.array(pageLinkSchema) }),
  },
  readOutline: {
    params: z.object({ inputFile: inputFileSchema }),
    /** In depth-first order. */
    result: z.object({ items: z.array(outlineItemSchema) }),
  },
};
