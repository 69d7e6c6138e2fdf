import { useEffect, useState, useSyncExternalStore } from 'react';

import { useOverlays } from '../../ui/overlays/overlayContext';
import type { PageViewController } from '../viewer/usePageView';
import type { LoadPage, PageContent } from './usePageLoader';

/** Pages that only scroll past are not read. */
const DEBOUNCE_DELAY_MS = 80;

/** By page index. */
export type PageContents = Readonly<Record<number, PageContent>>;

/** Returns the content of the visible pages once it has loaded. Loads only while `isEnabled`. */
export function useVisibleContents(
  { scheduler }: PageViewController,
  loadPage: LoadPage,
  isEnabled: boolean,
): PageContents {
  const { reportError } = useOverlays();
  const [contents, setContents] = useState<PageContents>({});
  function getVisibleIndex(position: number): number | undefined {
    const pages = isEnabled ? scheduler.getMountedPages() : [];
    return pages.filter(({ isVisible }) => isVisible).at(position)?.pageIndex;
  }
  const firstIndex = useSyncExternalStore(scheduler.addListener, () => getVisibleIndex(0));
  const lastIndex = useSyncExternalStore(scheduler.addListener, () => getVisibleIndex(-1));

  useEffect(() => {
    if (firstIndex === undefined || lastIndex === undefined) return;
    let isCurrent = true;
    const isVisible = (pageIndex: number): boolean =>
      pageIndex >= firstIndex && pageIndex <= lastIndex;
    async function addContent(pageIndex: number): Promise<void> {
      const content = await loadPage(pageIndex);
      if (!isCurrent) return;
      setContents((previous) => ({
        ...Object.fromEntries(Object.entries(previous).filter(([key]) => isVisible(Number(key)))),
        [pageIndex]: content,
      }));
    }
    const timer = setTimeout(() => {
      for (let pageIndex = firstIndex; pageIndex <= lastIndex; pageIndex++) {
        addContent(pageIndex).catch((error: unknown) => isCurrent && reportError(error));
      }
    }, DEBOUNCE_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [firstIndex, lastIndex, loadPage, reportError]);

  return contents;
}
