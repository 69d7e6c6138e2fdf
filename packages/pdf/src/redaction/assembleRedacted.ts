import type { PDFDict } from '@cantoo/pdf-lib';

import type { Bytes } from '../images/imageBytes';
import { assembleDocument } from '../pages/assembleDocument';
import type { AssemblyInput } from '../pages/assemblyInput';
import type { RedactionServices } from './redactionServices';
import { moveAnnotations } from './removeAnnotations';
import type { ReplacementPage } from './replacementPage';
import { scrubDocument } from './scrubDocument';
import type { TermMatcher } from './termMatcher';

interface RedactionPlan {
  /** By page index. */
  replacements: ReadonlyMap<number, ReplacementPage>;
  removedAnnotations: ReadonlySet<PDFDict>;
  matcher: TermMatcher;
}

async function joinChunks(
  output: AsyncIterable<Uint8Array>,
  onChunkCopied: (chunk: Uint8Array) => void,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of output) chunks.push(chunk);
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
    onChunkCopied(chunk);
  }
  return bytes;
}

/**
 * Appends the replacements to `input` and assembles a file without their originals. Assembly omits
 * all that belongs only to an omitted page: resources, tags, annotations and their fields.
 */
export async function assembleRedacted(
  input: AssemblyInput,
  { replacements, removedAnnotations, matcher }: RedactionPlan,
  { freeBytes }: RedactionServices,
): Promise<Uint8Array> {
  const { document } = input;
  const originals = [...document.getPages()];
  const omittedPage = document.addPage();
  const pages = originals.map((original, pageIndex) => {
    moveAnnotations(original, omittedPage, (annotation) => removedAnnotations.has(annotation));
    const reference = { inputIndex: 0, pageIndex, rotationDegrees: 0 };
    const replacement = replacements.get(pageIndex)?.page;
    if (replacement === undefined) return reference;
    moveAnnotations(original, replacement, () => true);
    document.addPage(replacement);
    return { ...reference, pageIndex: document.getPageCount() - 1, replacedPageIndex: pageIndex };
  });

  const output = await assembleDocument([input], {
    pages,
    editOutput: (assembled) => scrubDocument(assembled, matcher),
  });
  // The images are most of the file, so freeing each of them halves the peak memory.
  const imageChunks = new Set<Uint8Array>(
    [...replacements.values()].flatMap(({ image }) => image.chunks),
  );
  return joinChunks(output, (chunk) => {
    if (imageChunks.has(chunk)) freeBytes(chunk as Bytes);
  });
}
