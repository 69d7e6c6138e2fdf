import type { Point } from '@paperdesk/contracts';
import { useMemo } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

/** Worklets that follow one finger. Each `onStart` is followed by one `onEnd` or `onCancel`. */
export interface DragHandlers<Position> {
  /** Called at touch down, so a tap is a drag without `onMove`. */
  onStart: (position: Position) => void;
  onMove: (position: Position) => void;
  onEnd: () => void;
  /** Called when a second finger touches down or the system takes the touch. */
  onCancel: () => void;
}

/** Returns a gesture that calls `handlers` with view coordinates. Without them it is disabled. */
export function useDragGesture(handlers: DragHandlers<Point> | undefined): PanGesture {
  const isDragging = useSharedValue(false);

  return useMemo(() => {
    function cancelDrag(): void {
      'worklet';
      if (isDragging.get()) handlers?.onCancel();
      isDragging.set(false);
    }

    // maxPointers(1) is not sufficient: iOS ignores a second finger instead of cancelling the pan.
    return Gesture.Pan()
      .enabled(handlers !== undefined)
      .minDistance(0)
      .onTouchesDown((event) => {
        if (event.numberOfTouches > 1) cancelDrag();
      })
      .onBegin((event) => {
        if (event.numberOfPointers > 1) return;
        isDragging.set(true);
        handlers?.onStart([event.x, event.y]);
      })
      .onUpdate((event) => {
        if (event.numberOfPointers > 1) cancelDrag();
        if (isDragging.get()) handlers?.onMove([event.x, event.y]);
      })
      .onFinalize((event) => {
        if (event.state === State.CANCELLED) cancelDrag();
        if (isDragging.get()) handlers?.onEnd();
        isDragging.set(false);
      });
  }, [handlers, isDragging]);
}
