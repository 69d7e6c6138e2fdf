import { useCallback } from 'react';

import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import type { MenuItem } from '../../ui/overlays/useDialogs';

/** Returns a function that gives a document's "Earlier versions" menu item, if it has any. */
export function useVersionMenuItems(): (documentId: string) => MenuItem[] {
  const { store } = useServices().library;
  const navigation = useStackNavigation();
  return useCallback(
    (documentId) => {
      if (store.getDocumentRows('versions', documentId).length === 0) return [];
      const onPress = (): void => navigation.navigate('Versions', { documentId });
      return [{ label: 'Earlier versions', icon: 'history', onPress }];
    },
    [store, navigation],
  );
}
