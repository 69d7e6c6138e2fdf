import type { Quad } from '@paperdesk/contracts';
import { getImageQuad, mapQuad, transformPoint, type Matrix } from '@paperdesk/geometry';
import { Canvas, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { pageColors, SCRIM_COLOR } from '../../ui/theme';
import { CORNER_INDEXES, CropHandle, type CornerIndex } from './CropHandle';
import { Magnifier } from './Magnifier';
import { Photo } from './Photo';
import type { RenderedPhoto } from './ScanCanvas';

function formatSvgPath(quad: Quad, matrix: Matrix): string {
  'worklet';
  const points = mapQuad(quad, (corner) => transformPoint(corner, matrix));
  return `M${points.map((point) => `${point[0].toFixed(2)} ${point[1].toFixed(2)}`).join('L')}Z`;
}

interface CropEditorProps {
  photo: RenderedPhoto;
  /** Null is the whole image. */
  corners: Quad | null;
  onChange: (corners: Quad) => void;
}

export function CropEditor({ photo, corners, onChange }: CropEditorProps): ReactElement {
  const { width, height } = photo.imageSize;
  const { matrix } = photo.layout;
  const [topLeft, topRight, bottomRight, bottomLeft] = getImageQuad(photo.imageSize);
  const quad = useSharedValue(corners ?? getImageQuad(photo.imageSize));
  const draggedIndex = useSharedValue<CornerIndex | null>(null);
  useEffect(
    () => quad.set(corners ?? getImageQuad({ width, height })),
    [quad, corners, width, height],
  );

  // Counterclockwise, so that the outline is a hole in it.
  const photoPath = formatSvgPath([topLeft, bottomLeft, bottomRight, topRight], matrix);
  const outlinePath = useDerivedValue(() => formatSvgPath(quad.get(), matrix));
  const scrimPath = useDerivedValue(() => photoPath + outlinePath.get());

  return (
    <>
      <Photo uri={photo.uri} layout={photo.layout} />
      <Canvas style={StyleSheet.absoluteFill}>
        <Path path={scrimPath} color={SCRIM_COLOR} />
        <Path
          path={outlinePath}
          style="stroke"
          strokeJoin="round"
          strokeWidth={4}
          color={pageColors.paper}
        />
        <Path
          path={outlinePath}
          style="stroke"
          strokeJoin="round"
          strokeWidth={2}
          color={pageColors.accent}
        />
      </Canvas>
      {CORNER_INDEXES.map((cornerIndex) => (
        <CropHandle
          key={cornerIndex}
          photo={photo}
          cornerIndex={cornerIndex}
          quad={quad}
          draggedIndex={draggedIndex}
          onChange={onChange}
        />
      ))}
      <Magnifier photo={photo} quad={quad} draggedIndex={draggedIndex} />
    </>
  );
}
