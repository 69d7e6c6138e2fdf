import type { PageGeometry, Point, Rect } from '@paperdesk/contracts';
import { moveInsidePage } from '@paperdesk/geometry';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { convertToPdfRect, getDisplayRect } from '../../library/annotations/annotationContent';
import type { AnnotationRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { createMoveActions } from '../../ui/moveActions';
import { spacing, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { PageAnchor } from '../viewer/PageAnchor';
import { SelectionFrame } from '../viewer/SelectionFrame';
import { getPageMatrix } from '../viewer/sharedViewport';
import type { PageViewController } from '../viewer/usePageView';
import { describeBox, BOX_TOUCH_OUTSET } from './boxTargets';
import { getCurrentRect, type DraggedBox } from './draggedBox';

/** In dp: more than the jitter of a tap. */
const DRAG_ACTIVATION_DISTANCE = 4;

const MOVE_ACTIONS = createMoveActions(spacing.lg);
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Edit' },
  ...MOVE_ACTIONS.map(({ name, label }) => ({ name, label })),
];

interface BoxHandleProps {
  annotation: AnnotationRow;
  page: PageGeometry;
  controller: PageViewController;
  draggedBox: DraggedBox;
  isOpen: boolean;
  onPress: () => void;
  /** `rect` is in PDF user space. */
  onMove: (rect: Rect) => void;
}

/** The frame around a text box or note. A tap opens it, and a drag moves it on the UI thread. */
export function BoxHandle({
  annotation,
  page,
  controller,
  draggedBox,
  isOpen,
  onPress,
  onMove,
}: BoxHandleProps): ReactElement {
  const { haptics } = useServices().platform;
  const { sharedViewport } = controller;
  const { id, pageIndex } = annotation;
  const storedRect = getDisplayRect(annotation, page);
  const target = useDerivedValue(() => ({
    pageIndex,
    rect: getCurrentRect(draggedBox, id, storedRect),
  }));

  function getMovedRect(translation: Point): Rect {
    'worklet';
    const [scale] = getPageMatrix(sharedViewport, pageIndex);
    const x = storedRect.x + translation[0] / scale;
    const y = storedRect.y + translation[1] / scale;
    return moveInsidePage({ ...storedRect, x, y }, page);
  }

  function startDrag(): void {
    haptics.playFeedback('dragStart');
  }

  function dropBox(displayRect: Rect): void {
    haptics.playFeedback('drop');
    onMove(convertToPdfRect(displayRect, page));
  }

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) dropBox(getMovedRect(action.translation));
    else onPress();
  }

  const pan = Gesture.Pan()
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .maxPointers(1)
    .blocksExternalGesture(controller.scrollGestureRef)
    .onStart(() => scheduleOnRN(startDrag))
    .onUpdate(({ translationX, translationY }) => {
      draggedBox.set({ id, rect: getMovedRect([translationX, translationY]) });
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (isCompleted) scheduleOnRN(dropBox, getMovedRect([translationX, translationY]));
      else draggedBox.set(null);
    });
  const tap = Gesture.Tap().onStart(() => scheduleOnRN(onPress));

  const outset = isOpen ? TOUCH_TARGET_SIZE / 2 : BOX_TOUCH_OUTSET;
  return (
    <PageAnchor controller={controller} target={target} outset={outset}>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View
          accessible
          role="button"
          accessibilityLabel={describeBox(annotation)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={runAction}
          collapsable={false}
          style={[styles.body, { padding: outset - spacing.xs }]}
        >
          <SelectionFrame isSelected={isOpen} />
        </View>
      </GestureDetector>
    </PageAnchor>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
