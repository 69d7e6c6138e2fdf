import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { pageColors, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { PageAnchor } from '../viewer/PageAnchor';
import { getPageFrame } from '../viewer/pageLayout';
import type { PageViewController } from '../viewer/usePageView';
import { HANDLE_DRAG_DISTANCE } from '../viewer/viewportGestures';
import {
  getHandlePosition,
  moveSelectionEdge,
  type SelectionEdge,
  type TextSelection,
} from './selectionGeometry';

const KNOB_SIZE = 20;

interface SelectionHandleProps {
  controller: PageViewController;
  selection: TextSelection;
  edge: SelectionEdge;
  onChange: (selection: TextSelection) => void;
}

/** Drags one edge of the selection. It lies beside the text, so the finger does not cover that. */
export function SelectionHandle({
  controller,
  selection,
  edge,
  onChange,
}: SelectionHandleProps): ReactElement {
  const { pageIndex } = selection;
  const { corner, side } = getHandlePosition(selection, edge);
  const dragStart = useRef({ selection, scale: 1 });

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(HANDLE_DRAG_DISTANCE)
    .blocksExternalGesture(controller.scrollGestureRef)
    .onStart(() => {
      const { scale } = getPageFrame(controller.layout, pageIndex);
      dragStart.current = { selection, scale: scale * controller.sharedViewport.zoom.get() };
    })
    .onUpdate(({ translationX, translationY }) => {
      const { selection: initialSelection, scale } = dragStart.current;
      const [startX, startY] = getHandlePosition(initialSelection, edge).characterCenter;
      const [x, y] = [startX + translationX / scale, startY + translationY / scale];
      onChange(moveSelectionEdge(initialSelection, edge, [x, y]));
    });

  const rect = { x: corner[0], y: corner[1], width: 0, height: 0 };
  return (
    <PageAnchor controller={controller} target={{ pageIndex, rect }} outset={TOUCH_TARGET_SIZE}>
      <GestureDetector gesture={gesture}>
        <View
          testID={`selection-${edge}`}
          collapsable={false}
          style={[styles.target, { left: side === 'left' ? 0 : TOUCH_TARGET_SIZE }]}
        >
          <View style={[styles.knob, side === 'left' ? styles.leftKnob : styles.rightKnob]} />
        </View>
      </GestureDetector>
    </PageAnchor>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', bottom: 0, width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    backgroundColor: pageColors.accent,
  },
  leftKnob: { right: 0, borderTopRightRadius: 0 },
  rightKnob: { left: 0, borderTopLeftRadius: 0 },
});
