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
    const timer = setTimeout(() => {
      const entries = Array.from({ length: lastIndex - firstIndex + 1 }, async (_, offset) => {
        return [firstIndex + offset, await loadPage(firstIndex + offset)] as const;
      });
      Promise.all(entries).then(
        (loadedEntries) => isCurrent && setContents(Object.fromEntries(loadedEntries)),
        (error: unknown) => isCurrent && reportError(error),
      );
    }, DEBOUNCE_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [firstIndex, lastIndex, loadPage, reportError]);

  return contents;
}
