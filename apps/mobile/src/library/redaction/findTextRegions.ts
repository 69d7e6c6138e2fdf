import type { RedactionRegion, TextMatch } from '@paperdesk/contracts';
import { inflateRect } from '@paperdesk/geometry';

import type { CallOptions } from '../../engine/engineClient';
import { getInputFile } from '../documents';
import { withFlattenedCopy } from '../flattenedCopy';
import type { Library } from '../library';

/** Covers the ink of letters that overhang their advance. */
const MATCH_MARGIN_POINTS = 0.5;

interface TextRegions {
  regions: RedactionRegion[];
  /** The pages that have text of their own. An annotation does not make a scan searchable. */
  textPageCount: number;
}

export function getCoveringRegions({ pageIndex, rects }: TextMatch): RedactionRegion[] {
  return rects.map((rect) => ({ pageIndex, rect: inflateRect(rect, MATCH_MARGIN_POINTS) }));
}

/** Returns the regions that cover `query` in the document's pages and annotations. */
export function findTextRegions(
  library: Library,
  documentId: string,
  query: string,
  options?: CallOptions,
): Promise<TextRegions> {
  return withFlattenedCopy(
    library,
    documentId,
    async (flattenedFile) => {
      const inputFile = getInputFile(library, documentId);
      const storedResult = await library.engine.call('searchText', { inputFile, query }, options);
      const { matches } =
        flattenedFile.path === inputFile.path
          ? storedResult
          : await library.engine.call('searchText', { inputFile: flattenedFile, query }, options);
      const regions = matches.flatMap(getCoveringRegions);
      return { regions, textPageCount: storedResult.textPageCount };
    },
    options,
  );
}
