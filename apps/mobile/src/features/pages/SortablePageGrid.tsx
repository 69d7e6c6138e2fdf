import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { type SortableGridRenderItem } from 'react-native-sortables';

import type { PlannedPage } from '../../library/pages/pagePlan';
import { spacing } from '../../ui/theme';
import { DRAG_DELAY_MS, DragGrid } from '../create/DragGrid';
import { PageCell } from './PageCell';
import { usePageColumnCount, type PageGridProps } from './PageGrid';
import { useThumbnailRetention } from './usePageThumbnail';

/** react-native-sortables mounts every cell, so longer documents use PageGrid. */
export const MAX_SORTABLE_PAGE_COUNT = 60;

interface SortablePageGridProps extends PageGridProps {
  onMove: (key: string, targetIndex: number) => void;
}

/** Returns the number of times that the screen has regained the focus. */
function useFocusCount(): number {
  const isFocused = useIsFocused();
  const [state, setState] = useState({ isFocused, count: 0 });
  if (state.isFocused !== isFocused)
    setState({ isFocused, count: state.count + Number(isFocused) });
  return state.count;
}

/** A PageGrid in which a long press also drags a page. */
export function SortablePageGrid({
  pages,
  selection: { selectedKeys, togglePage },
  header,
  initialIndex,
  onMove,
  ref,
}: SortablePageGridProps): ReactElement {
  const focusCount = useFocusCount();
  const data = useMemo(() => [...pages], [pages]);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const columnCount = usePageColumnCount();
  const contentHeight = useRef(0);
  /** Applied again when the content grows, which the grid animates, until the user scrolls. */
  const targetIndex = useRef(initialIndex);
  useThumbnailRetention(pages);

  function scrollToTarget(): void {
    if (targetIndex.current === undefined) return;
    const rowHeight = contentHeight.current / Math.ceil(pages.length / columnCount);
    const rowIndex = Math.floor(targetIndex.current / columnCount);
    scrollViewRef.current?.scrollTo({ y: Math.max(0, rowIndex - 0.5) * rowHeight });
  }
  useImperativeHandle(ref, () => ({
    scrollToIndex(index) {
      targetIndex.current = index;
      scrollToTarget();
    },
  }));

  const renderItem = useCallback<SortableGridRenderItem<PlannedPage>>(
    ({ item, index }) => (
      <PageCell
        page={item}
        pageNumber={index + 1}
        isSelected={selectedKeys.has(item.key)}
        onToggle={togglePage}
        dragDelayMs={DRAG_DELAY_MS}
      />
    ),
    [selectedKeys, togglePage],
  );
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      onTouchStart={() => (targetIndex.current = undefined)}
      onContentSizeChange={(_width, height) => {
        contentHeight.current = height;
        scrollToTarget();
      }}
    >
      {header}
      <DragGrid
        // On iOS a drag can stick after the screen is attached again, so the grid is remounted.
        key={focusCount}
        data={data}
        renderItem={renderItem}
        columnCount={columnCount}
        gap={spacing.sm}
        scrollableRef={scrollViewRef}
        onMove={onMove}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, padding: spacing.lg } });
