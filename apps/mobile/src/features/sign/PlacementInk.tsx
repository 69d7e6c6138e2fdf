import { multiplyMatrices, type Matrix } from '@paperdesk/geometry';
import { Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { InkPath } from '../viewer/InkPath';
import { getPageMatrix, type SharedViewport } from '../viewer/sharedViewport';
import { convertToSkiaTransform } from '../viewer/skiaTransforms';
import { getMarkStrokeWidth } from './marks';
import { usePlacementBox, type EditedBoxes, type Placement } from './usePlacements';

interface PlacementInkProps {
  placement: Placement;
  editedBoxes: EditedBoxes;
  sharedViewport: SharedViewport;
}

/** The Skia nodes of a placed signature or stamp, in viewport space. */
export function PlacementInk({
  placement,
  editedBoxes,
  sharedViewport,
}: PlacementInkProps): ReactElement {
  const { kind, svgPath, bounds, color, text } = placement.mark;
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
    return (getMarkStrokeWidth({ kind, bounds }, rect) * bounds.width) / rect.width;
  });
  return (
    <Group transform={transform}>
      {text === undefined ? (
        <InkPath path={svgPath} color={color} strokeWidth={strokeWidth} />
      ) : (
        <Path path={svgPath} color={color} />
      )}
    </Group>
  );
}
