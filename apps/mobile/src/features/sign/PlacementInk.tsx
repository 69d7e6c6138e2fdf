import { multiplyMatrices, type Matrix } from '@paperdesk/geometry';
import { Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { InkPath } from '../viewer/InkPath';
import { convertToSkiaTransform } from '../viewer/PageCanvas';
import { getPageMatrix, type SharedViewport } from '../viewer/sharedViewport';
import { getStrokeWidth } from './placementGeometry';
import { usePlacementBox, type EditedBoxes, type Placement } from './usePlacements';

interface PlacementInkProps {
  placement: Placement;
  editedBoxes: EditedBoxes;
  sharedViewport: SharedViewport;
}

/** The Skia nodes of a placed signature, in viewport space. */
export function PlacementInk({
  placement,
  editedBoxes,
  sharedViewport,
}: PlacementInkProps): ReactElement {
  const { path, bounds } = placement.shape;
  const box = usePlacementBox(placement, editedBoxes);
  const transform = useDerivedValue(() => {
    const { pageIndex, rect } = box.get();
    const scale = rect.width / bounds.width;
    const [x, y] = [rect.x - bounds.x * scale, rect.y - bounds.y * scale];
    const inkMatrix: Matrix = [scale, 0, 0, scale, x, y];
    const pageMatrix = getPageMatrix(sharedViewport, pageIndex);
    return convertToSkiaTransform(multiplyMatrices(inkMatrix, pageMatrix));
  });
  const strokeWidth = useDerivedValue(() => {
    const { rect } = box.get();
    return (getStrokeWidth(rect) * bounds.width) / rect.width;
  });
  return (
    <Group transform={transform}>
      <InkPath path={path} color={placement.signature.color} strokeWidth={strokeWidth} />
    </Group>
  );
}
