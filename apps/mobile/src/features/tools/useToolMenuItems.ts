import { useCallback } from 'react';

import type { DocumentRow } from '../../library/schema';
import { useStackNavigation, type DocumentToolId } from '../../navigation/routes';
import { formatFileSize } from '../../ui/format';
import type { MenuItem } from '../../ui/overlays/useDialogs';
import { documentTools, isToolApplicable } from './documentTools';

type GetToolMenuItems = (document: DocumentRow, toolIds: readonly DocumentToolId[]) => MenuItem[];

/** Returns a function that lists the menu items of those `toolIds` that apply to `document`. */
export function useToolMenuItems(): GetToolMenuItems {
  const navigation = useStackNavigation();
  return useCallback(
    (document, toolIds) =>
      toolIds
        .filter((toolId) => isToolApplicable(toolId, document))
        .map((toolId) => {
          const { label, icon, routeName } = documentTools[toolId];
          const params = { documentId: document.id };
          const description =
            toolId === 'reduceSize' ? `Now ${formatFileSize(document.sizeBytes)}` : undefined;
          return {
            label,
            icon,
            description,
            onPress: () => navigation.navigate(routeName, params),
          };
        }),
    [navigation],
  );
}
