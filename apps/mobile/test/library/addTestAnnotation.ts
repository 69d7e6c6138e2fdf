import type { AnnotationContent } from '@paperdesk/contracts';

import { commitChanges } from '../../src/library/commitChanges';
import type { Library } from '../../src/library/library';
import { putRow } from '../../src/library/rowChanges';
import type { AnnotationRow } from '../../src/library/schema';

/** Commits a highlight of 200 by 100 points on the first page, unless `fields` say otherwise. */
export async function addTestAnnotation(
  library: Library,
  documentId: string,
  fields: Partial<AnnotationContent> = {},
) {
  const annotation: AnnotationRow = {
    id: library.platform.generateUuid(),
    documentId,
    pageIndex: 0,
    type: 'highlight',
    rect: { x: 100, y: 100, width: 200, height: 100 },
    color: '#FFEB3B',
    strokeWidth: null,
    points: null,
    text: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  await commitChanges(library, () => [putRow('annotations', annotation)]);
  return annotation;
}
