import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DocumentRow } from '../../library/schema';
import { getColumnCount } from '../../ui/theme';
import { DocumentListItem, type DocumentCallbacks } from './DocumentListItem';

interface DocumentListProps extends DocumentCallbacks {
  documents: readonly DocumentRow[];
  /** If defined, the rows are check boxes. */
  selectedIds?: ReadonlySet<string>;
  ref?: Ref<FlashListRef<DocumentRow>>;
}

export function DocumentList({
  documents,
  selectedIds,
  ref,
  ...callbacks
}: DocumentListProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = getColumnCount(width / Math.max(fontScale, 1), 1);
  return (
    <FlashList
      // FlashList would keep the row heights of the previous layout as minimums.
      key={`${columnCount}/${fontScale}`}
      ref={ref}
      data={documents}
      keyExtractor={({ id }) => id}
      numColumns={columnCount}
      // The default keeps the former first row in view, which hides a new document above it.
      maintainVisibleContentPosition={{ disabled: true }}
      // On Android, the scroll view of an enclosing sheet would otherwise intercept every drag.
      nestedScrollEnabled
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <DocumentListItem document={item} isSelected={selectedIds?.has(item.id)} {...callbacks} />
      )}
    />
  );
}
