import type { PageGeometry } from '@paperdesk/contracts';
import { getDistanceToRect, getPageGeometry, getRectCenter } from '@paperdesk/geometry';
import { useCallback, useEffect, useRef, useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import {
  readPlacedMarks,
  savePlacedMarks,
  type Mark,
  type PlacedMark,
} from '../../library/signatures/placedMarks';
import { useServices } from '../../services/services';
import { useOverlays } from '../../ui/overlays/overlayContext';
import type { PagePoint, PageRect } from '../viewer/pageLayout';
import type { DocumentSource } from '../viewer/useDocumentSource';
import type { PageViewController } from '../viewer/usePageView';
import { getMinWidth, isSymbol } from './marks';
import {
  centerPlacement,
  createInitialRect,
  fitInField,
  resizePlacement,
} from './placementGeometry';

/** A signature or stamp that is on a page and not yet written into the PDF. */
export interface Placement extends PlacedMark {
  id: number;
}

/** The boxes of dragged placements, by id. Gestures update them without a React render. */
export type EditedBoxes = SharedValue<Record<number, PageRect>>;

export interface Placements {
  placements: readonly Placement[];
  editedBoxes: EditedBoxes;
  selected: Placement | undefined;
  /** True while the selected placement is still where it first appeared. */
  isPositioning: boolean;
  selectPlacement: (id: number) => void;
  /** Puts `mark` into `field`, or else on the visible part of the current page. */
  addPlacement: (mark: Mark, field?: PageRect) => void;
  /** Moves the selected placement if `isPositioning`, and otherwise copies a check mark or cross. */
  placeSelectedAt: (target: PagePoint, field?: PageRect) => void;
  /** Keeps the position and the scale. */
  replaceMark: (placement: Placement, mark: Mark) => void;
  commitBox: (id: number, box: PageRect) => void;
  removePlacement: (id: number) => void;
}

/** Moves `box` down past each of `otherBoxes` that it would mostly hide. */
function separateBox(box: PageRect, otherBoxes: readonly PageRect[], page: PageGeometry): PageRect {
  return otherBoxes.reduce(({ pageIndex, rect }, other) => {
    const [x, y] = getRectCenter(rect);
    const [otherX, otherY] = getRectCenter(other.rect);
    const distance = Math.hypot(x - otherX, y - otherY);
    if (other.pageIndex !== pageIndex || distance > rect.height / 2) return { pageIndex, rect };
    return { pageIndex, rect: centerPlacement(rect, [x, otherY + rect.height], page) };
  }, box);
}

function findSignatureIn(field: PageRect, placements: readonly Placement[]): Placement | undefined {
  return placements.find(
    ({ mark, pageIndex, rect }) =>
      mark.kind === 'signature' &&
      pageIndex === field.pageIndex &&
      getDistanceToRect(getRectCenter(rect), field.rect) === 0,
  );
}

/** Starts from the document's draft, and keeps that draft current. */
export function usePlacements(
  { document, info: { pages } }: DocumentSource,
  controller: PageViewController,
): Placements {
  const { library } = useServices();
  const { reportError } = useOverlays();
  const [placements, setPlacements] = useState<readonly Placement[]>(() =>
    readPlacedMarks(library, document.id).map(({ mark, pageIndex, rect }, id) => {
      // The page may have been rotated since.
      const page = getPageGeometry(pages, pageIndex);
      return { id, mark, pageIndex, rect: centerPlacement(rect, getRectCenter(rect), page) };
    }),
  );
  const [touchedId, setTouchedId] = useState<number>();
  const [unpositionedId, setUnpositionedId] = useState<number>();
  const editedBoxes = useSharedValue<Record<number, PageRect>>({});
  const nextId = useRef(placements.length);
  const selected = placements.find(({ id }) => id === touchedId) ?? placements.at(-1);
  const isPositioning = selected !== undefined && selected.id === unpositionedId;

  useEffect(() => {
    savePlacedMarks(library, document.id, placements).catch(reportError);
  }, [library, document.id, placements, reportError]);

  /** A replacement gets a new id, which has no entry in `editedBoxes`. */
  function insertPlacement(placedMark: PlacedMark, replaced?: Placement): number {
    const id = nextId.current++;
    setPlacements((all) => [
      ...all.filter((other) => other.id !== replaced?.id),
      { ...placedMark, id },
    ]);
    setTouchedId(id);
    controller.keepRectVisible(placedMark);
    return id;
  }

  function putInField(mark: Mark, field: PageRect, replaced?: Placement): void {
    const { pageIndex } = field;
    const rect = fitInField(mark.bounds, field.rect, getPageGeometry(pages, pageIndex));
    controller.scrollToRect({ pageIndex, rect });
    insertPlacement({ mark, pageIndex, rect }, replaced);
  }

  function addPlacement(mark: Mark, field?: PageRect): void {
    if (field) return putInField(mark, field, findSignatureIn(field, placements));
    const { pageIndex, rect: visibleRect } = controller.getVisiblePageRect();
    const page = getPageGeometry(pages, pageIndex);
    const rect =
      mark.kind === 'signature'
        ? createInitialRect(mark.bounds, visibleRect, page)
        : centerPlacement(mark.bounds, getRectCenter(visibleRect), page);
    setUnpositionedId(
      insertPlacement({ mark, ...separateBox({ pageIndex, rect }, placements, page) }),
    );
  }

  function placeSelectedAt({ pageIndex, point }: PagePoint, field?: PageRect): void {
    if (selected === undefined || !(isPositioning || isSymbol(selected.mark))) return;
    const { mark } = selected;
    if (field && mark.kind === 'signature') return putInField(mark, field, selected);
    const rect = centerPlacement(selected.rect, point, getPageGeometry(pages, pageIndex));
    insertPlacement({ mark, pageIndex, rect }, isPositioning ? selected : undefined);
  }

  function replaceMark(placement: Placement, mark: Mark): void {
    const { pageIndex, rect } = placement;
    const width = (mark.bounds.width * rect.width) / placement.mark.bounds.width;
    const unscaledRect = { ...mark.bounds, x: rect.x, y: rect.y };
    const page = getPageGeometry(pages, pageIndex);
    const newRect = resizePlacement(unscaledRect, width, page, getMinWidth(mark));
    insertPlacement({ mark, pageIndex, rect: newRect }, placement);
  }

  const commitBox = useCallback((id: number, box: PageRect) => {
    setPlacements((all) => all.map((other) => (other.id === id ? { ...other, ...box } : other)));
    setUnpositionedId(undefined);
  }, []);

  return {
    placements,
    editedBoxes,
    selected,
    isPositioning,
    selectPlacement: setTouchedId,
    addPlacement,
    placeSelectedAt,
    replaceMark,
    commitBox,
    removePlacement: (id) => setPlacements((all) => all.filter((other) => other.id !== id)),
  };
}

export function usePlacementBox(
  { id, pageIndex, rect }: Placement,
  editedBoxes: EditedBoxes,
): DerivedValue<PageRect> {
  return useDerivedValue(() => editedBoxes.get()[id] ?? { pageIndex, rect });
}
