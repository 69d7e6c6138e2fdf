import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { HapticEvent } from '../../platform/haptics';
import { useServices } from '../../services/services';
import type { SharedViewport } from '../viewer/sharedViewport';
import type { PlacementEdit } from './placementEdits';
import type { EditedBoxes, Placement } from './usePlacements';

/** Less than the distance at which scrolling starts, so this gesture activates first. */
const ACTIVATION_DISTANCE = 0;

interface PlacementDragOptions {
  placement: Placement;
  editedBoxes: EditedBoxes;
  sharedViewport: SharedViewport;
  onSelect: (id: number) => void;
}

/** Returns a gesture that selects the placement and applies `edit` to it on the UI thread. */
export function usePlacementDrag(
  edit: PlacementEdit,
  { placement, editedBoxes, sharedViewport, onSelect }: PlacementDragOptions,
): PanGesture {
  const { haptics } = useServices().platform;
  const { id, initialBox } = placement;
  const startBox = useSharedValue(initialBox);

  return useMemo(() => {
    function playFeedback(event: HapticEvent): void {
      haptics.playFeedback(event);
    }
    return Gesture.Pan()
      .minDistance(ACTIVATION_DISTANCE)
      .onBegin(() => scheduleOnRN(onSelect, id))
      .onStart(() => {
        startBox.set(editedBoxes.get()[id] ?? initialBox);
        scheduleOnRN(playFeedback, 'dragStart');
      })
      .onUpdate(({ translationX, translationY }) => {
        const box = edit(sharedViewport, startBox.get(), [translationX, translationY]);
        editedBoxes.set({ ...editedBoxes.get(), [id]: box });
      })
      .onEnd(() => scheduleOnRN(playFeedback, 'drop'));
  }, [edit, id, initialBox, editedBoxes, sharedViewport, startBox, haptics, onSelect]);
}
