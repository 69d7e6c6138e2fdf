import type { Point } from '@paperdesk/contracts';
import { clampValue, convertStrokesToSvgPath, type Size } from '@paperdesk/geometry';
import { Canvas } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { Text } from '../../ui/Text';
import { CORNER_RADIUS, EDGE_WIDTH, pageColors, spacing } from '../../ui/theme';
import { InkPath } from '../viewer/InkPath';
import { useDragGesture, type DragHandlers } from '../viewer/useDragGesture';
import { useLiveStroke } from '../viewer/useLiveStroke';
import type { Strokes } from './signatureInk';

const STROKE_WIDTH = 3;
const MAX_HEIGHT = 340;
/** The hint has one line below the baseline. */
const MAX_HINT_FONT_SCALE = 1.5;

interface SignatureCanvasProps {
  strokes: Strokes;
  color: string;
  onStrokeEnd: (points: Point[]) => void;
  onResize: (size: Size) => void;
}

export function SignatureCanvas({
  strokes,
  color,
  onStrokeEnd,
  onResize,
}: SignatureCanvasProps): ReactElement {
  const { path, startStroke, addPoint, endStroke, cancelStroke } = useLiveStroke(onStrokeEnd);
  const size = useSharedValue<Size>({ width: 0, height: 0 });
  const svgPath = useMemo(() => convertStrokesToSvgPath(strokes), [strokes]);

  const handlers = useMemo(
    (): DragHandlers<Point> => ({
      onStart: startStroke,
      // Ink beyond the edge would be saved without ever having been visible.
      onMove: ([x, y]) => {
        'worklet';
        const { width, height } = size.get();
        addPoint([clampValue(x, 0, width), clampValue(y, 0, height)]);
      },
      onEnd: endStroke,
      onCancel: cancelStroke,
    }),
    [startStroke, addPoint, endStroke, cancelStroke, size],
  );
  const gesture = useDragGesture(handlers);

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    size.set({ width, height });
    onResize({ width, height });
  }

  return (
    <View style={styles.paper}>
      <View style={styles.baseline}>
        <Text variant="caption" maxFontSizeMultiplier={MAX_HINT_FONT_SCALE} style={styles.hint}>
          Sign above the line
        </Text>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityLabel="Signature pad"
          accessibilityHint="Double-tap and hold, then draw your signature"
          collapsable={false}
          onLayout={updateSize}
          style={styles.fill}
        >
          <Canvas style={styles.fill}>
            {strokes.length > 0 && (
              <InkPath path={svgPath} color={color} strokeWidth={STROKE_WIDTH} />
            )}
            <InkPath path={path} color={color} strokeWidth={STROKE_WIDTH} />
          </Canvas>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  paper: {
    flex: 1,
    maxHeight: MAX_HEIGHT,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderBottomWidth: EDGE_WIDTH,
    borderColor: pageColors.outline,
    backgroundColor: pageColors.paper,
  },
  baseline: {
    position: 'absolute',
    top: '72%',
    left: spacing.xl,
    right: spacing.xl,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: pageColors.outline,
  },
  hint: { color: pageColors.textMuted, userSelect: 'none' },
});
