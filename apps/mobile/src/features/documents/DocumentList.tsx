import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DocumentRow } from '../../library/schema';
import { getColumnCount } from '../../ui/theme';
import { DocumentListItem, type DocumentCallbacks } from './DocumentListItem';

export interface DocumentListProps extends DocumentCallbacks {
  documents: readonly DocumentRow[];
  /** If defined, the rows are check boxes. */
  selectedIds?: ReadonlySet<string>;
  /** The width limit of the container, if it is narrower than the window. */
  maxWidth?: number;
  ref?: Ref<FlashListRef<DocumentRow>>;
}

export function DocumentList({
  documents,
  selectedIds,
  maxWidth = Infinity,
  ref,
  ...callbacks
}: DocumentListProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listWidth = Math.min(width - insets.left - insets.right, maxWidth);
  const columnCount = getColumnCount(listWidth / Math.max(fontScale, 1), 1);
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
