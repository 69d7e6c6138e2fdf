import type { AnnotationContent } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import type { Library } from '../library';
import type { PageSource, SourcePage } from './pagePlan';

interface AssemblyOutput {
  outputPath: string;
  pages: readonly SourcePage[];
}

/** Writes one PDF for each of `outputs`. `revisedSource` is the source that they replace, if any. */
export async function writePages(
  { engine }: Library,
  outputs: readonly AssemblyOutput[],
  { signal, revisedSource }: CallOptions & { revisedSource?: PageSource },
): Promise<void> {
  const usedSources = outputs.flatMap(({ pages }) => pages.map(({ source }) => source));
  const sources = [...new Set(revisedSource ? [revisedSource, ...usedSources] : usedSources)];
  const params = {
    inputFiles: sources.map(({ inputFile }) => inputFile),
    outputs: outputs.map(({ outputPath, pages }) => ({
      path: outputPath,
      isRevision: revisedSource !== undefined,
      pages: pages.map(({ source, pageIndex, rotationDegrees }) => ({
        inputIndex: sources.indexOf(source),
        pageIndex,
        rotationDegrees,
      })),
    })),
  };
  await engine.call('assemblePages', params, { signal });
}

/** Returns the index in `pages` of each page of `source` that it contains. */
export function getNewPageIndexes(
  pages: readonly SourcePage[],
  source: PageSource,
): Map<number, number> {
  const newPageIndexes = new Map<number, number>();
  pages.forEach((page, index) => {
    if (page.source === source) newPageIndexes.set(page.pageIndex, index);
  });
  return newPageIndexes;
}

/** Moves `annotations` to their pages' new indexes, and omits those of absent pages. */
export function remapAnnotations<Annotation extends AnnotationContent>(
  annotations: readonly Annotation[],
  newPageIndexes: ReadonlyMap<number, number>,
): Annotation[] {
  return annotations.flatMap((annotation) => {
    const pageIndex = newPageIndexes.get(annotation.pageIndex);
    return pageIndex === undefined ? [] : { ...annotation, pageIndex };
  });
}

/** Returns the annotations that the sources of `pages`, other than `excludedSource`, have on them. */
export function collectAnnotations(
  pages: readonly SourcePage[],
  excludedSource?: PageSource,
): AnnotationContent[] {
  return [...new Set(pages.map(({ source }) => source))]
    .filter((source) => source !== excludedSource)
    .flatMap((source) =>
      remapAnnotations(source.annotations ?? [], getNewPageIndexes(pages, source)),
    );
}
