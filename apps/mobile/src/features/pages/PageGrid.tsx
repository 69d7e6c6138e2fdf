import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PagePlan, PlannedPage } from '../../library/pages/pagePlan';
import { getColumnCount, spacing } from '../../ui/theme';
import { PageCell } from './PageCell';
import type { PageSelection } from './usePageSelection';
import { useThumbnailRetention } from './usePageThumbnail';

export interface PageGridHandle {
  scrollToIndex(index: number): void;
}

export interface PageGridProps {
  pages: PagePlan;
  selection: Pick<PageSelection, 'selectedKeys' | 'togglePage'>;
  /** Scrolls with the pages. */
  header?: ReactElement;
  /** The page that is visible first. */
  initialIndex?: number;
  ref?: Ref<PageGridHandle>;
}

export function usePageColumnCount(): number {
  const { width, height } = useWindowDimensions();
  // In landscape, smaller cells keep a whole row visible between the bars.
  return getColumnCount(width, width > height ? 5 : 3);
}

/** A virtualized grid of pages in which a tap toggles the selection. */
export function PageGrid({
  pages,
  selection,
  header,
  initialIndex = 0,
  ref,
}: PageGridProps): ReactElement {
  const listRef = useRef<FlashListRef<PlannedPage>>(null);
  const columnCount = usePageColumnCount();
  useThumbnailRetention(pages);
  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) => void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 }),
  }));
  return (
    <FlashList
      ref={listRef}
      data={pages}
      keyExtractor={({ key }) => key}
      numColumns={columnCount}
      // Scrolling to the first row would hide the header.
      initialScrollIndex={initialIndex < columnCount ? undefined : initialIndex}
      // The default would follow the first visible page to wherever it is moved.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <PageCell
            page={item}
            pageNumber={index + 1}
            isSelected={selection.selectedKeys.has(item.key)}
            onToggle={selection.togglePage}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  cell: { padding: spacing.xs },
});
