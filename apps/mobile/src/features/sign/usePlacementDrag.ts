import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../services/services';
import type { PageRect } from '../viewer/pageLayout';
import type { PageViewController } from '../viewer/usePageView';
import { HANDLE_DRAG_DISTANCE } from '../viewer/viewportGestures';
import { getMinWidth } from './marks';
import type { PlacementEdit } from './placementEdits';
import type { EditedBoxes, Placement } from './usePlacements';

interface PlacementDragOptions {
  placement: Placement;
  editedBoxes: EditedBoxes;
  controller: PageViewController;
  onSelect: (id: number) => void;
  onCommit: (id: number, box: PageRect) => void;
}

/** Returns a gesture that selects the placement and applies `edit` to it on the UI thread. */
export function usePlacementDrag(
  edit: PlacementEdit,
  { placement, editedBoxes, controller, onSelect, onCommit }: PlacementDragOptions,
): PanGesture {
  const { haptics } = useServices().platform;
  const { id, pageIndex, rect } = placement;
  const minWidth = getMinWidth(placement.mark);
  const startBox = useSharedValue({ pageIndex, rect });

  return useMemo(() => {
    const { sharedViewport, scrollGestureRef, keepRectVisible } = controller;
    const initialBox = { pageIndex, rect };
    function handleDragStart(): void {
      haptics.playFeedback('dragStart');
    }
    function handleDrop(box: PageRect): void {
      haptics.playFeedback('drop');
      keepRectVisible(box);
      onCommit(id, box);
    }
    return Gesture.Pan()
      .minDistance(HANDLE_DRAG_DISTANCE)
      .blocksExternalGesture(scrollGestureRef)
      .onBegin(() => scheduleOnRN(onSelect, id))
      .onStart(() => {
        startBox.set(editedBoxes.get()[id] ?? initialBox);
        scheduleOnRN(handleDragStart);
      })
      .onUpdate(({ translationX, translationY }) => {
        const box = edit(sharedViewport, startBox.get(), [translationX, translationY], minWidth);
        editedBoxes.set({ ...editedBoxes.get(), [id]: box });
      })
      .onEnd(() => scheduleOnRN(handleDrop, editedBoxes.get()[id] ?? initialBox));
  }, [
    edit,
    id,
    pageIndex,
    rect,
    minWidth,
    editedBoxes,
    controller,
    startBox,
    haptics,
    onSelect,
    onCommit,
  ]);
}
