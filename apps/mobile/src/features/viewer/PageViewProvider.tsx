import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Lifecycle } from '../../platform/lifecycle';
import { createPageImageCache, type PageImageCache } from './pageImageCache';
import type { ViewPosition } from './viewPosition';

/** The in-memory state that the page views of all screens share. */
interface PageViewSession {
  imageCache: PageImageCache;
  /** By document id. */
  positions: Map<string, ViewPosition>;
}

const PageViewContext = createContext<PageViewSession | null>(null);

interface PageViewProviderProps {
  lifecycle: Lifecycle;
  children: ReactNode;
}

export function PageViewProvider({ lifecycle, children }: PageViewProviderProps): ReactElement {
  const [session] = useState<PageViewSession>(() => ({
    imageCache: createPageImageCache(),
    positions: new Map(),
  }));
  useEffect(
    () => lifecycle.addMemoryWarningListener(() => session.imageCache.clearImages()),
    [lifecycle, session],
  );
  return <PageViewContext value={session}>{children}</PageViewContext>;
}

export function usePageViewSession(): PageViewSession {
  const session = useContext(PageViewContext);
  if (session === null) throw new Error('usePageViewSession was called outside PageViewProvider');
  return session;
}
