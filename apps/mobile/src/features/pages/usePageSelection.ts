import { useCallback, useMemo, useState } from 'react';

import type { PageKeys, PagePlan } from '../../library/pages/pagePlan';
import { toggleMember } from '../../ui/toggleMember';

export interface PageSelection {
  /** In page order. */
  selectedPages: PagePlan;
  selectedKeys: PageKeys;
  /** Replaces the selection. */
  selectPages: (pages: PagePlan) => void;
  togglePage: (key: string) => void;
}

function getKeys(pages: PagePlan): PageKeys {
  return new Set(pages.map(({ key }) => key));
}

/** A selection among `pages`. A page that leaves `pages` no longer counts as selected. */
export function usePageSelection(pages: PagePlan, initialPages: PagePlan = []): PageSelection {
  const [keys, setKeys] = useState(() => getKeys(initialPages));
  const togglePage = useCallback((key: string) => {
    setKeys((previousKeys) => toggleMember(previousKeys, key));
  }, []);
  return useMemo(() => {
    const selectedPages = pages.filter(({ key }) => keys.has(key));
    return {
      selectedPages,
      selectedKeys: getKeys(selectedPages),
      selectPages: (newPages) => setKeys(getKeys(newPages)),
      togglePage,
    };
  }, [pages, keys, togglePage]);
}
