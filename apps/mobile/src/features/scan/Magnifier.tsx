import type { Quad } from '@paperdesk/contracts';
import { transformPoint } from '@paperdesk/geometry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { EDGE_WIDTH, pageColors, spacing } from '../../ui/theme';
import type { CornerIndex } from './CropHandle';
import { Photo } from './Photo';
import type { RenderedPhoto } from './ScanCanvas';

const DIAMETER = 120;
const ZOOM = 3;
const CROSSHAIR_WIDTH = 2;

interface MagnifierProps {
  photo: RenderedPhoto;
  quad: SharedValue<Quad>;
  draggedIndex: SharedValue<CornerIndex | null>;
}

/** Shows the dragged corner at the top of the view, on the side that the finger is not on. */
export function Magnifier({ photo, quad, draggedIndex }: MagnifierProps): ReactElement {
  const { matrix } = photo.layout;
  const viewWidth = photo.viewSize.width;
  const corner = useDerivedValue(() => transformPoint(quad.get()[draggedIndex.get() ?? 0], matrix));
  const viewportStyle = useAnimatedStyle(() => ({
    opacity: draggedIndex.get() === null ? 0 : 1,
    transform: [
      {
        translateX:
          corner.get()[0] > viewWidth / 2 ? spacing.sm : viewWidth - DIAMETER - spacing.sm,
      },
    ],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: DIAMETER / 2 - ZOOM * corner.get()[0] },
      { translateY: DIAMETER / 2 - ZOOM * corner.get()[1] },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.viewport, viewportStyle]}>
      <Animated.View style={contentStyle}>
        <Photo uri={photo.uri} layout={photo.layout} zoom={ZOOM} />
      </Animated.View>
      <View style={[StyleSheet.absoluteFill, styles.border]}>
        <View style={[styles.crosshair, { width: spacing.xxl, height: CROSSHAIR_WIDTH }]} />
        <View style={[styles.crosshair, { width: CROSSHAIR_WIDTH, height: spacing.xxl }]} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    position: 'absolute',
    pointerEvents: 'none',
    top: spacing.sm,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    overflow: 'hidden',
    backgroundColor: pageColors.canvas,
  },
  border: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
    borderWidth: EDGE_WIDTH,
    borderColor: pageColors.accent,
  },
  crosshair: {
    position: 'absolute',
    backgroundColor: pageColors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: pageColors.paper,
  },
});
