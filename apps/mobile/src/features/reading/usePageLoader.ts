import type { EngineResult, InputFile } from '@paperdesk/contracts';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../services/services';

const MAX_CACHED_PAGE_COUNT = 12;

/** A page's text and links. */
export type PageContent = EngineResult<'readPage'>;
export type LoadPage = (pageIndex: number) => Promise<PageContent>;

interface PageRequest {
  content: Promise<PageContent>;
  controller: AbortController;
}

/** `inputFile` must not change while the component is mounted; DocumentLoader ensures that. */
export function usePageLoader(inputFile: InputFile): LoadPage {
  const { engine } = useServices();
  const [requests] = useState(() => new Map<number, PageRequest>());
  // A request that started after the document was locked would open it in the engine again.
  useEffect(() => () => requests.forEach(({ controller }) => controller.abort()), [requests]);

  return useCallback(
    (pageIndex) => {
      const cachedRequest = requests.get(pageIndex);
      if (cachedRequest) return cachedRequest.content;

      const controller = new AbortController();
      const { signal } = controller;
      const content = engine.call('readPage', { inputFile, pageIndex }, { signal });
      content.catch(() => requests.delete(pageIndex));
      requests.set(pageIndex, { content, controller });
      for (const oldIndex of [...requests.keys()].slice(0, -MAX_CACHED_PAGE_COUNT)) {
        requests.delete(oldIndex);
      }
      return content;
    },
    [engine, inputFile, requests],
  );
}
