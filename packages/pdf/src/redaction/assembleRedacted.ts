import { type PDFDict, type PDFPage } from '@cantoo/pdf-lib';

import { collectBytes } from '../document/collectBytes';
import { assembleDocument } from '../pages/assembleDocument';
import type { AssemblyInput } from '../pages/assemblyInput';
import { moveAnnotations } from './removeAnnotations';
import { scrubDocument } from './scrubDocument';
import type { TermMatcher } from './termMatcher';

interface RedactionPlan {
  /** By page index. */
  replacements: ReadonlyMap<number, PDFPage>;
  removedAnnotations: ReadonlySet<PDFDict>;
  matcher: TermMatcher;
}

/**
 * Appends the replacements to `input` and assembles a file without their originals. Assembly omits
 * all that belongs only to an omitted page: resources, tags, annotations and their fields.
 */
export async function assembleRedacted(
  input: AssemblyInput,
  { replacements, removedAnnotations, matcher }: RedactionPlan,
): Promise<Uint8Array> {
  const { document } = input;
  const originals = [...document.getPages()];
  const omittedPage = document.addPage();
  const pages = originals.map((original, pageIndex) => {
    moveAnnotations(original, omittedPage, (annotation) => removedAnnotations.has(annotation));
    const reference = { inputIndex: 0, pageIndex, rotationDegrees: 0 };
    const replacement = replacements.get(pageIndex);
    if (replacement === undefined) return reference;
    moveAnnotations(original, replacement, () => true);
    document.addPage(replacement);
    return { ...reference, pageIndex: document.getPageCount() - 1, replacedPageIndex: pageIndex };
  });

  const output = await assembleDocument([input], {
    pages,
    editOutput: (assembled) => scrubDocument(assembled, matcher),
  });
  return collectBytes(output);
}
