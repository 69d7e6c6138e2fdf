import type { ReactElement } from 'react';

import type { DocumentRow } from '../../library/schema';
import { IconButton } from '../../ui/IconButton';
import type { Selection } from './useSelection';

interface SelectionButtonsProps {
  selection: Selection;
  /** The documents that match the search. */
  listedDocuments: readonly DocumentRow[];
}

/** The header buttons that start, extend and end a selection. */
export function SelectionButtons({
  selection: { selectedIds, selectDocuments, endSelection },
  listedDocuments,
}: SelectionButtonsProps): ReactElement {
  if (selectedIds === undefined) {
    return (
      <IconButton
        icon="checkbox-multiple-marked-outline"
        accessibilityLabel="Select documents"
        onPress={() => selectDocuments([])}
      />
    );
  }
  const listedIds = listedDocuments.map(({ id }) => id);
  const areAllSelected = listedIds.every((id) => selectedIds.has(id));
  return (
    <>
      <IconButton
        icon={areAllSelected ? 'checkbox-multiple-blank-outline' : 'check-all'}
        accessibilityLabel={areAllSelected ? 'Deselect all' : 'Select all'}
        onPress={() => selectDocuments(areAllSelected ? [] : [...selectedIds, ...listedIds])}
      />
      <IconButton icon="close" accessibilityLabel="Cancel selection" onPress={endSelection} />
    </>
  );
}
