import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { PageFrame } from './pageLayout';
import { getViewport, type SharedViewport } from './sharedViewport';
import { convertToSkiaTransform } from './skiaTransforms';
import { getFrameMatrix } from './viewport';

interface PageGroupProps {
  frame: PageFrame;
  sharedViewport: SharedViewport;
  children: ReactNode;
}

function PageGroup({ frame, sharedViewport, children }: PageGroupProps): ReactElement {
  const transform = useDerivedValue(() =>
    convertToSkiaTransform(getFrameMatrix(frame, getViewport(sharedViewport))),
  );
  return (
    <Group transform={transform} clip={{ x: 0, y: 0, ...frame.pageSize }}>
      {children}
    </Group>
  );
}

interface PageCanvasProps {
  frames: readonly PageFrame[];
  sharedViewport: SharedViewport;
  renderPage: ((pageIndex: number) => ReactNode) | undefined;
  mixBlendMode?: ViewStyle['mixBlendMode'];
  /** Skia nodes in viewport space. */
  children?: ReactNode;
}

/** One viewport-sized canvas for all pages: a canvas inside a scaled view would blur. */
export function PageCanvas({
  frames,
  sharedViewport,
  renderPage,
  mixBlendMode,
  children,
}: PageCanvasProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { mixBlendMode }]}>
      <Canvas style={styles.canvas}>
        {frames.map((frame) => (
          <PageGroup key={frame.pageIndex} frame={frame} sharedViewport={sharedViewport}>
            {renderPage?.(frame.pageIndex)}
          </PageGroup>
        ))}
        {children}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  canvas: { flex: 1 },
});
