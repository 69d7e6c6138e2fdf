import type { AnnotationContent, RedactionRegion } from '@paperdesk/contracts';
import { getCoveredFraction } from '@paperdesk/geometry';

import type { CallOptions } from '../../engine/engineClient';
import { createDocument } from '../createDocuments';
import { getDocument, getInputFile } from '../documents';
import { awaitWrite, withNewFiles } from '../files';
import { getFlattenedFile } from '../flattenedFile';
import type { Library } from '../library';
import { appendWithinLimit, getNameFromFileName } from '../names';
import { getDefaultOcrLanguage } from '../ocr/ocrLanguage';
import type { DocumentRow } from '../schema';

interface RedactedCopy {
  document: DocumentRow;
  /** Fields and comments outside the regions that were removed for showing covered text. */
  removedDuplicateCount: number;
}

function isCovered(annotation: AnnotationContent, regions: readonly RedactionRegion[]): boolean {
  return regions.some(
    ({ pageIndex, rect }) =>
      pageIndex === annotation.pageIndex && getCoveredFraction(annotation.rect, rect) > 0,
  );
}

/** The engine puts asterisks in place of covered text, and a name cannot contain them. */
function getCopyName(redactedName: string): string {
  const name = getNameFromFileName(redactedName.replace(/[\s*_-]*\*[\s*_-]*/g, ' '));
  return appendWithinLimit(name, ' (redacted)');
}

/**
 * Adds a copy of the document without the content under `regions`. Its name and annotations lose
 * the covered text too, and an annotation under a region becomes part of the redacted page.
 */
export function createRedactedCopy(
  library: Library,
  documentId: string,
  regions: readonly RedactionRegion[],
  options?: CallOptions,
): Promise<RedactedCopy> {
  return library.queue.runExclusive([documentId], () =>
    withNewFiles(library, async (allocatePath) => {
      const original = getDocument(library, documentId);
      const inputFile = getInputFile(library, documentId);
      const rows = library.store.getDocumentRows('annotations', documentId);
      const retainedRows = rows.filter((row) => !isCovered(row, regions));
      const coveredFile = { inputFile, annotations: rows.filter((row) => isCovered(row, regions)) };
      const params = {
        inputFile: await getFlattenedFile(library, coveredFile, allocatePath, options),
        regions: [...regions],
        relatedTexts: [original.name, ...retainedRows.map(({ text }) => text ?? '')],
        language: getDefaultOcrLanguage(library.platform),
        outputPath: allocatePath('temporary', 'pdf'),
      };
      const result = await library.engine.call('redactRegions', params, options);

      const [name = '', ...texts] = result.relatedTexts;
      const document = await createDocument(
        library,
        {
          name: getCopyName(name),
          source: original.source,
          annotations: retainedRows.map((row, index) => ({ ...row, text: texts[index] || null })),
          password: inputFile.password,
        },
        (outputPath) =>
          awaitWrite(library.platform.fileSystem.moveFile(params.outputPath, outputPath)),
        options,
      );
      return { document, removedDuplicateCount: result.removedDuplicateCount };
    }),
  );
}
