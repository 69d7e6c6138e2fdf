import type { Point, Quad } from '@paperdesk/contracts';
import { invertMatrix, moveQuadCorner, transformPoint } from '@paperdesk/geometry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createMoveActions } from '../../ui/moveActions';
import { pageColors, spacing, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { translatePoint } from './photoLayout';
import type { RenderedPhoto } from './ScanCanvas';

export const CORNER_INDEXES = [0, 1, 2, 3] as const;
export type CornerIndex = (typeof CORNER_INDEXES)[number];

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
const RING_SIZE = 28;

const MOVE_ACTIONS = createMoveActions(spacing.sm);

interface CropHandleProps {
  photo: RenderedPhoto;
  cornerIndex: CornerIndex;
  quad: SharedValue<Quad>;
  draggedIndex: SharedValue<CornerIndex | null>;
  onChange: (quad: Quad) => void;
}

export function CropHandle({
  photo,
  cornerIndex,
  quad,
  draggedIndex,
  onChange,
}: CropHandleProps): ReactElement {
  const { imageSize } = photo;
  const { matrix, rotationDegrees } = photo.layout;
  const dragOrigin = useSharedValue<Point>([0, 0]);

  function getMovedQuad(viewPoint: Point): Quad {
    'worklet';
    const imagePoint = transformPoint(viewPoint, invertMatrix(matrix));
    return moveQuadCorner(quad.get(), cornerIndex, imagePoint, imageSize);
  }

  function performAction(actionName: string): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === actionName);
    const position = transformPoint(quad.get()[cornerIndex], matrix);
    if (action) onChange(getMovedQuad(translatePoint(position, action.translation)));
  }

  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => {
      dragOrigin.set(transformPoint(quad.get()[cornerIndex], matrix));
      draggedIndex.set(cornerIndex);
    })
    .onUpdate(({ translationX, translationY }) => {
      quad.set(getMovedQuad(translatePoint(dragOrigin.get(), [translationX, translationY])));
    })
    .onEnd(() => scheduleOnRN(onChange, quad.get()))
    .onFinalize(() => draggedIndex.set(null));

  const positionStyle = useAnimatedStyle(() => {
    const position = transformPoint(quad.get()[cornerIndex], matrix);
    return { transform: [{ translateX: position[0] }, { translateY: position[1] }] };
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        accessibilityLabel={`${CORNER_NAMES[(cornerIndex + rotationDegrees / 90) % 4]} corner`}
        accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
        style={[styles.handle, positionStyle]}
      >
        <View style={styles.ring}>
          <View style={styles.innerRing} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: -TOUCH_TARGET_SIZE / 2,
    top: -TOUCH_TARGET_SIZE / 2,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: (TOUCH_TARGET_SIZE - RING_SIZE) / 2,
  },
  ring: { flex: 1, borderRadius: RING_SIZE, borderWidth: 2, borderColor: pageColors.paper },
  innerRing: { flex: 1, borderRadius: RING_SIZE, borderWidth: 4, borderColor: pageColors.accent },
});
