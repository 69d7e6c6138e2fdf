import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { DocumentRow } from '../../library/schema';
import { toggleMember } from '../../ui/toggleMember';

export interface Selection {
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Enters selection mode with exactly `documentIds` selected. */
  selectDocuments: (documentIds: readonly string[]) => void;
  toggleDocument: (document: DocumentRow) => void;
  endSelection: () => void;
}

/** The selection mode of the Files screen. It ends when the screen loses focus. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const endSelection = useCallback(() => setSelectedIds(undefined), []);
  const toggleDocument = useCallback(({ id }: DocumentRow) => {
    setSelectedIds((previousIds = new Set()) => toggleMember(previousIds, id));
  }, []);
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  return {
    selectedIds,
    selectDocuments: (documentIds) => setSelectedIds(new Set(documentIds)),
    toggleDocument,
    endSelection,
  };
}
