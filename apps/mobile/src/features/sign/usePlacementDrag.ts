import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../services/services';
import type { PageRect } from '../viewer/pageLayout';
import type { PageViewController } from '../viewer/usePageView';
import { HANDLE_DRAG_DISTANCE } from '../viewer/viewportGestures';
import type { PlacementEdit } from './placementEdits';
import type { EditedBoxes, Placement } from './usePlacements';

interface PlacementDragOptions {
  placement: Placement;
  editedBoxes: EditedBoxes;
  controller: PageViewController;
  onSelect: (id: number) => void;
}

/** Returns a gesture that selects the placement and applies `edit` to it on the UI thread. */
export function usePlacementDrag(
  edit: PlacementEdit,
  { placement, editedBoxes, controller, onSelect }: PlacementDragOptions,
): PanGesture {
  const { haptics } = useServices().platform;
  const { id, initialBox } = placement;
  const startBox = useSharedValue(initialBox);

  return useMemo(() => {
    const { sharedViewport, scrollGestureRef, keepRectVisible } = controller;
    function handleDragStart(): void {
      haptics.playFeedback('dragStart');
    }
    function handleDrop(box: PageRect): void {
      haptics.playFeedback('drop');
      keepRectVisible(box);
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
        const box = edit(sharedViewport, startBox.get(), [translationX, translationY]);
        editedBoxes.set({ ...editedBoxes.get(), [id]: box });
      })
      .onEnd(() => scheduleOnRN(handleDrop, editedBoxes.get()[id] ?? initialBox));
  }, [edit, id, initialBox, editedBoxes, controller, startBox, haptics, onSelect]);
}
