import type { TextMatch, textMethods } from '@paperdesk/contracts';
import { hasPageDictionary } from '@paperdesk/pdf/pdfium/pageGeometry';
import { createQueryPattern } from '@paperdesk/pdf/reading/matchText';
import { readOutline } from '@paperdesk/pdf/reading/readOutline';
import { readPage } from '@paperdesk/pdf/reading/readPage';
import { searchPage } from '@paperdesk/pdf/reading/searchPage';

import type { Handlers } from '../requestContext';

export const textHandlers: Handlers<keyof typeof textMethods> = {
  async searchText(params, context) {
    const { inputFile, query, startPageIndex, maxDurationMs = Infinity } = params;
    const document = await context.openDocument(inputFile);
    const endPageIndex = Math.min(params.endPageIndex ?? Infinity, document.pageCount);
    const pattern = createQueryPattern(query);

    const deadline = performance.now() + maxDurationMs;
    const matchesByPage: TextMatch[][] = [];
    let textPageCount = 0;
    let nextPageIndex = startPageIndex;
    while (nextPageIndex < endPageIndex) {
      const pageIndex = nextPageIndex++;
      // The page tree's /Count can be too high.
      if (!hasPageDictionary(document, pageIndex)) continue;
      const { matches, hasText } = searchPage(document, pageIndex, pattern);
      matchesByPage.push(matches);
      if (hasText) textPageCount++;
      if (performance.now() >= deadline) break;
      await context.reportProgress(nextPageIndex - startPageIndex, endPageIndex - startPageIndex);
    }
    return { matches: matchesByPage.flat(), nextPageIndex, textPageCount };
  },

  async readPage({ inputFile, pageIndex }, context) {
    return readPage(await context.openDocument(inputFile), pageIndex);
  },

  async readOutline({ inputFile }, context) {
    return { items: readOutline(await context.openDocument(inputFile)) };
  },
};
