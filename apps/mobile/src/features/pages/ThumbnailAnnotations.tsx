import type { PageGeometry } from '@paperdesk/contracts';
import { Canvas, Group } from '@shopify/react-native-skia';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Annotations } from '../../library/annotations/annotationChanges';
import { remapAnnotations } from '../../library/pages/assembly';
import type { PlannedPage } from '../../library/pages/pagePlan';
import { useAnnotationLayer } from '../annotate/useAnnotationLayer';

interface ThumbnailCanvasProps {
  /** All have `pageIndex` 0, as in a document of this one page. */
  annotations: Annotations;
  geometry: PageGeometry;
}

function ThumbnailCanvas({ annotations, geometry }: ThumbnailCanvasProps): ReactElement {
  const [width, setWidth] = useState(0);
  const pages = useMemo(() => [geometry], [geometry]);
  const layer = useAnnotationLayer(annotations, pages);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Canvas style={styles.canvas}>
        <Group transform={[{ scale: width / geometry.width }]}>
          {layer.renderHighlights(0)}
          {layer.renderMarks(0)}
        </Group>
      </Canvas>
    </View>
  );
}

/** Draws the page's unflattened annotations over its thumbnail. Mounts no canvas if it has none. */
export function ThumbnailAnnotations({ page }: { page: PlannedPage }): ReactElement | null {
  const { source, pageIndex, geometry } = page;
  const annotations = useMemo(
    () => remapAnnotations(source.annotations ?? [], new Map([[pageIndex, 0]])),
    [source, pageIndex],
  );
  if (annotations.length === 0) return null;
  return <ThumbnailCanvas annotations={annotations} geometry={geometry} />;
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
