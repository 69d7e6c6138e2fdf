import type { ReactElement } from 'react';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { useServices } from '../../services/services';

export const DRAG_DELAY_MS = 250;

interface DragGridProps<Item> extends Pick<
  SortableGridProps<Item>,
  'data' | 'keyExtractor' | 'renderItem' | 'scrollableRef'
> {
  columnCount: number;
  gap: number;
  onMove: (key: string, targetIndex: number) => void;
}

/** A grid in which a long press drags an item, with haptics at the start and the drop. */
export function DragGrid<Item>({
  columnCount,
  gap,
  onMove,
  ...props
}: DragGridProps<Item>): ReactElement {
  const { haptics } = useServices().platform;
  return (
    <Sortable.Grid
      {...props}
      columns={columnCount}
      columnGap={gap}
      rowGap={gap}
      dragActivationDelay={DRAG_DELAY_MS}
      activeItemShadowOpacity={0}
      onDragStart={() => haptics.playFeedback('dragStart')}
      onDragEnd={({ key, toIndex }) => {
        haptics.playFeedback('drop');
        onMove(key, toIndex);
      }}
    />
  );
}
