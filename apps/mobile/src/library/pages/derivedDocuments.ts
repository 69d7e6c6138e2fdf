/** Merge, split and extract. They leave their inputs unchanged and refuse protected ones. */
import {
  AppError,
  MAX_MERGE_FILE_COUNT,
  MAX_PAGE_COUNT,
  MAX_PDF_BYTES,
  MIN_MERGE_FILE_COUNT,
} from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { createDocument, createDocuments, type NewDocument } from '../createDocuments';
import { getDocument } from '../documents';
import type { Library } from '../library';
import { appendWithinLimit } from '../names';
import type { DocumentRow } from '../schema';
import { sumFileSizes } from '../storageUsage';
import { collectAnnotations, writePages } from './assembly';
import type { PageKeys, PagePlan, SourcePage } from './pagePlan';
import { countRangePages, formatPageRanges, groupIntoRanges, type PageRange } from './pageRanges';
import { getUnprotectedDocument, getUnprotectedSource } from './pageSources';

/** With more ranges than this, a name gives only the page count. */
const MAX_NAMED_RANGE_COUNT = 3;

function getPartName(name: string, ranges: readonly PageRange[]): string {
  const pageCount = countRangePages(ranges);
  const description =
    ranges.length > MAX_NAMED_RANGE_COUNT
      ? `${pageCount} pages`
      : `${pageCount === 1 ? 'page' : 'pages'} ${formatPageRanges(ranges)}`;
  return appendWithinLimit(name, ` (${description})`);
}

export function getDefaultMergeName(firstDocument: DocumentRow): string {
  return appendWithinLimit(firstDocument.name, ' (merged)');
}

function listDocumentPages(library: Library, documentId: string): SourcePage[] {
  const source = getUnprotectedSource(library, documentId);
  const length = getDocument(library, documentId).pageCount;
  return Array.from({ length }, (_, pageIndex) => ({ source, pageIndex, rotationDegrees: 0 }));
}

function createFromPages(
  library: Library,
  newDocument: NewDocument,
  pages: readonly SourcePage[],
  options: CallOptions,
): Promise<DocumentRow> {
  return createDocument(
    library,
    { ...newDocument, annotations: collectAnnotations(pages) },
    (outputPath) => writePages(library, [{ outputPath, pages }], options),
    options,
  );
}

/** Throws `limit_exceeded`, without reading a file, if the merged document would be too large. */
export function checkMergeLimits(documents: readonly DocumentRow[]): void {
  const pageCount = documents.reduce((sum, document) => sum + document.pageCount, 0);
  const sizeBytes = sumFileSizes(documents);
  if (pageCount > MAX_PAGE_COUNT || sizeBytes > MAX_PDF_BYTES) {
    const message = `pageCount ${pageCount} or sizeBytes ${sizeBytes} exceeds its limit`;
    throw new AppError('limit_exceeded', message);
  }
}

export function mergeDocuments(
  library: Library,
  documentIds: readonly string[],
  name: string,
  options: CallOptions = {},
): Promise<DocumentRow> {
  return library.queue.runExclusive(documentIds, () => {
    const fileCount = documentIds.length;
    if (fileCount < MIN_MERGE_FILE_COUNT || fileCount > MAX_MERGE_FILE_COUNT) {
      throw new AppError('invalid_request', `fileCount ${fileCount} is out of range for a merge`);
    }
    checkMergeLimits(documentIds.map((documentId) => getDocument(library, documentId)));
    const pages = documentIds.flatMap((documentId) => listDocumentPages(library, documentId));
    return createFromPages(library, { name, source: 'merge' }, pages, options);
  });
}

/** Adds one document for each of `ranges`, or none. */
export function splitDocument(
  library: Library,
  documentId: string,
  ranges: readonly PageRange[],
  options: CallOptions = {},
): Promise<DocumentRow[]> {
  return library.queue.runExclusive([documentId], () => {
    const allPages = listDocumentPages(library, documentId);
    const parts = ranges.map((range) => {
      const pages = allPages.slice(range.startIndex, range.endIndex);
      const name = getPartName(getDocument(library, documentId).name, [range]);
      return { name, source: 'split' as const, annotations: collectAnnotations(pages), pages };
    });
    return createDocuments(
      library,
      parts,
      (outputs) => writePages(library, outputs, options),
      options,
    );
  });
}

/** Adds a document with the pages of `plan` that have `keys`, in their planned order and rotation. */
export function extractPages(
  library: Library,
  documentId: string,
  { plan, keys }: { plan: PagePlan; keys: PageKeys },
  options: CallOptions = {},
): Promise<DocumentRow> {
  return library.queue.runExclusive([documentId], () => {
    const ranges = groupIntoRanges(plan.flatMap(({ key }, index) => (keys.has(key) ? index : [])));
    const name = getPartName(getUnprotectedDocument(library, documentId).name, ranges);
    const pages = plan.filter(({ key }) => keys.has(key));
    return createFromPages(library, { name, source: 'split' }, pages, options);
  });
}
