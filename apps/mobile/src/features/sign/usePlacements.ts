import type { PageGeometry, SignaturePlacement } from '@paperdesk/contracts';
import {
  getDisplayToPdfMatrix,
  getPageGeometry,
  getRectCenter,
  transformRect,
} from '@paperdesk/geometry';
import { useCallback, useRef, useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { SignatureRow } from '../../library/schema';
import type { PageRect } from '../viewer/pageLayout';
import type { PageViewController } from '../viewer/usePageView';
import { centerPlacement, createInitialRect, getStrokeWidth } from './placementGeometry';
import { parseSignatureShape, type SignatureShape } from './signatureShape';

/** A signature that is on a page and not yet written into the PDF. */
export interface Placement {
  id: number;
  signature: SignatureRow;
  shape: SignatureShape;
  initialBox: PageRect;
}

/** The boxes of moved or resized placements, by id. Gestures update them without a React render. */
export type EditedBoxes = SharedValue<Record<number, PageRect>>;

interface Placements {
  placements: readonly Placement[];
  editedBoxes: EditedBoxes;
  selectedId: number | undefined;
  selectPlacement: (id: number) => void;
  /** Puts `signature` on the visible part of the current page. */
  addPlacement: (signature: SignatureRow) => void;
  removePlacement: (id: number) => void;
  /** Returns the placements as displayed, in the engine's coordinates. */
  getSignaturePlacements: () => SignaturePlacement[];
}

/** Moves `box` down past each of `otherBoxes` that it would mostly hide. */
function separateBox(box: PageRect, otherBoxes: PageRect[], page: PageGeometry): PageRect {
  return otherBoxes.reduce(({ pageIndex, rect }, other) => {
    const [x, y] = getRectCenter(rect);
    const [otherX, otherY] = getRectCenter(other.rect);
    const distance = Math.hypot(x - otherX, y - otherY);
    if (other.pageIndex !== pageIndex || distance > rect.height / 2) return { pageIndex, rect };
    return { pageIndex, rect: centerPlacement(rect, [x, otherY + rect.height], page) };
  }, box);
}

export function usePlacements(
  pages: readonly PageGeometry[],
  { getVisiblePageRect, keepRectVisible }: PageViewController,
): Placements {
  const [placements, setPlacements] = useState<readonly Placement[]>([]);
  const [touchedId, setTouchedId] = useState<number>();
  const editedBoxes = useSharedValue<Record<number, PageRect>>({});
  const nextId = useRef(0);

  const addPlacement = useCallback(
    (signature: SignatureRow) => {
      const id = nextId.current++;
      const shape = parseSignatureShape(signature.svgPath);
      const { pageIndex, rect: visibleRect } = getVisiblePageRect();
      const page = getPageGeometry(pages, pageIndex);
      const box = { pageIndex, rect: createInitialRect(shape.bounds, visibleRect, page) };
      const boxes = editedBoxes.get();
      setPlacements((others) => {
        const otherBoxes = others.map((other) => boxes[other.id] ?? other.initialBox);
        return [
          ...others,
          { id, signature, shape, initialBox: separateBox(box, otherBoxes, page) },
        ];
      });
      setTouchedId(id);
      keepRectVisible(box);
    },
    [pages, getVisiblePageRect, keepRectVisible, editedBoxes],
  );

  function getSignaturePlacements(): SignaturePlacement[] {
    return placements.map(({ id, signature, initialBox }) => {
      const { pageIndex, rect } = editedBoxes.get()[id] ?? initialBox;
      return {
        pageIndex,
        rect: transformRect(rect, getDisplayToPdfMatrix(getPageGeometry(pages, pageIndex))),
        svgPath: signature.svgPath,
        color: signature.color,
        strokeWidth: getStrokeWidth(rect),
      };
    });
  }

  return {
    placements,
    editedBoxes,
    selectedId: (placements.find(({ id }) => id === touchedId) ?? placements.at(-1))?.id,
    selectPlacement: setTouchedId,
    addPlacement,
    removePlacement: (id) => setPlacements((all) => all.filter((other) => other.id !== id)),
    getSignaturePlacements,
  };
}

export function usePlacementBox(
  { id, initialBox }: Placement,
  editedBoxes: EditedBoxes,
): DerivedValue<PageRect> {
  return useDerivedValue(() => editedBoxes.get()[id] ?? initialBox);
}
