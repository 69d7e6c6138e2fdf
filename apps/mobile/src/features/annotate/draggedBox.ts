import type { Rect } from '@paperdesk/contracts';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Annotations } from '../../library/annotations/annotationChanges';

type Drag = { id: string; rect: Rect } | null;

/** The text box or note under the finger, on the UI thread. `rect` is in display points. */
export type DraggedBox = SharedValue<Drag>;

/** Returns where the annotation `id` is displayed: at `storedRect` unless it is being dragged. */
export function getCurrentRect(
  draggedBox: DraggedBox | undefined,
  id: string,
  storedRect: Rect,
): Rect {
  'worklet';
  const dragged = draggedBox?.get();
  return dragged?.id === id ? dragged.rect : storedRect;
}

/** A dropped box keeps its dragged position until `annotations` has the move and is drawn. */
export function useDraggedBox(annotations: Annotations): DraggedBox {
  const draggedBox = useSharedValue<Drag>(null);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => draggedBox.set(null));
    return () => cancelAnimationFrame(frameId);
  }, [annotations, draggedBox]);
  return draggedBox;
}
