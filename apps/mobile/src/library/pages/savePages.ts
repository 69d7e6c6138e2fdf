import { AppError } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { createAnnotationRow } from '../documents';
import type { Library } from '../library';
import { getLastPageIndex } from '../readingPositions';
import { replaceDocumentFile, type DocumentEdit } from '../replaceDocumentFile';
import { putRow, type RowChange } from '../rowChanges';
import type { DocumentRow } from '../schema';
import { collectAnnotations, getNewPageIndexes, remapAnnotations, writePages } from './assembly';
import type { PagePlan } from './pagePlan';

type NewPageIndexes = ReadonlyMap<number, number>;

/**
 * Updates every object with a numeric `pageIndex` in the JSON `value`, and omits it if its page was
 * deleted. This covers each kind of draft without depending on its schema.
 */
function remapDraftContent(value: unknown, newPageIndexes: NewPageIndexes): unknown {
  if (typeof value !== 'object' || value === null) return value;
  const remapChild = (child: unknown): unknown => remapDraftContent(child, newPageIndexes);
  if (Array.isArray(value)) return value.map(remapChild).filter((child) => child !== undefined);
  if ('pageIndex' in value && typeof value.pageIndex === 'number') {
    const pageIndex = newPageIndexes.get(value.pageIndex);
    return pageIndex === undefined ? undefined : { ...value, pageIndex };
  }
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, remapChild(child)]));
}

/** Follows the page, or if it was deleted, the nearest earlier page that remains. */
function remapReadingPosition(pageIndex: number, newPageIndexes: NewPageIndexes): number {
  let remainingIndex = pageIndex;
  while (remainingIndex > 0 && !newPageIndexes.has(remainingIndex)) remainingIndex--;
  return newPageIndexes.get(remainingIndex) ?? 0;
}

function getDependentChanges(
  library: Library,
  documentId: string,
  newPageIndexes: NewPageIndexes,
): RowChange[] {
  const pageIndex = remapReadingPosition(getLastPageIndex(library, documentId), newPageIndexes);
  return [
    putRow('readingPositions', { id: documentId, pageIndex }),
    ...library.store.getDocumentRows('drafts', documentId).map((draft) => {
      const content = remapDraftContent(draft.content, newPageIndexes) ?? null;
      return putRow('drafts', { ...draft, content });
    }),
  ];
}

/**
 * Replaces the document's pages, listed in `originalPlan`, with `plan`. Annotations, drafts and the
 * reading position follow their pages in the same transaction.
 */
export async function savePages(
  library: Library,
  documentId: string,
  { originalPlan, plan }: { originalPlan: PagePlan; plan: PagePlan },
  options: CallOptions = {},
): Promise<DocumentRow> {
  const revisedSource = originalPlan[0]?.source;
  if (revisedSource === undefined) throw new RangeError('originalPlan is empty');
  const newPageIndexes = getNewPageIndexes(plan, revisedSource);

  const edit: DocumentEdit = {
    operation: 'pages',
    writeFile({ inputFile, outputPath }) {
      if (inputFile.path !== revisedSource.inputFile.path) {
        throw new AppError('invalid_request', `originalPlan of documentId ${documentId} is stale`);
      }
      const { signal } = options;
      return writePages(library, [{ outputPath, pages: plan }], { signal, revisedSource });
    },
    mapAnnotations: (annotations) => [
      ...remapAnnotations(annotations, newPageIndexes),
      ...collectAnnotations(plan, revisedSource).map((annotation) =>
        createAnnotationRow(library, documentId, annotation),
      ),
    ],
    getChanges: () => getDependentChanges(library, documentId, newPageIndexes),
  };
  return replaceDocumentFile(library, documentId, edit, options);
}
