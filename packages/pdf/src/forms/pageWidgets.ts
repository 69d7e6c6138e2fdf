import { AnnotationFlags, PDFName, type PDFDict, type PDFPage } from '@cantoo/pdf-lib';
import type { FormWidget } from '@paperdesk/contracts';
import { getCoveredFraction, getPdfToDisplayMatrix, transformRect } from '@paperdesk/geometry';

import { lookupDicts, lookupValue } from '../document/lookup';
import { lookupRect } from '../document/lookupGeometry';
import { decodeText } from '../document/objectText';
import { readPageGeometry } from '../document/pages';
import { findNumber, getQualifiedName, listAncestry, type Ancestry } from './fieldEntries';
import { readWidgetStyle } from './widgetStyle';

/** Widgets whose leading edges are this close, in points, are in one row or column. */
const ALIGNMENT_TOLERANCE = 5;
const HIDDEN_FLAGS = AnnotationFlags.Hidden | AnnotationFlags.NoView;

/** A widget and the dictionaries that store it. */
export interface StoredWidget {
  widget: FormWidget;
  dict: PDFDict;
  /** The terminal field, which is `dict` itself if the two are merged. */
  fieldDict: PDFDict;
  /** `fieldDict` and its parents, then `dict`, in which some producers put field entries. */
  fieldAncestry: Ancestry;
  isVisible: boolean;
}

function sortByPosition(
  widgets: readonly StoredWidget[],
  page: PDFPage,
  isColumnOrder: boolean,
): StoredWidget[] {
  const matrix = getPdfToDisplayMatrix(readPageGeometry(page));
  const positions = widgets.map((stored) => {
    const { x, y } = transformRect(stored.widget.rect, matrix);
    return isColumnOrder ? { stored, major: x, minor: y } : { stored, major: y, minor: x };
  });
  let groupStart = -Infinity;
  for (const position of positions.sort((first, second) => first.major - second.major)) {
    if (position.major - groupStart > ALIGNMENT_TOLERANCE) groupStart = position.major;
    position.major = groupStart;
  }
  return positions
    .sort((first, second) => first.major - second.major || first.minor - second.minor)
    .map(({ stored }) => stored);
}

/**
 * Applies /Tabs (ISO 32000-2, 12.5.1). Without it, /Annots is in a deliberate order on a tagged
 * page, and usually in order of creation on any other.
 */
function sortByTabOrder(widgets: StoredWidget[], page: PDFPage): StoredWidget[] {
  const isTagged = widgets.every(({ dict }) => dict.has(PDFName.of('StructParent')));
  const order = decodeText(lookupValue(page.node, 'Tabs')) || (isTagged ? 'S' : 'R');
  return order === 'R' || order === 'C' ? sortByPosition(widgets, page, order === 'C') : widgets;
}

/** Returns the widgets of the page's named fields, in tab order. */
export function listPageWidgets(
  page: PDFPage,
  pageIndex: number,
  formDict: PDFDict | undefined,
): StoredWidget[] {
  const { cropBox } = readPageGeometry(page);
  const widgets = lookupDicts(page.node, 'Annots').flatMap((dict, annotationIndex) => {
    if (lookupValue(dict, 'Subtype') !== PDFName.of('Widget')) return [];
    const ancestry = listAncestry(dict);
    const fieldDict = ancestry.find((node) => decodeText(lookupValue(node, 'T')) !== '');
    if (fieldDict === undefined) return [];

    const widget = {
      id: `${pageIndex}:${annotationIndex}`,
      fieldName: getQualifiedName(ancestry),
      pageIndex,
      rect: lookupRect(dict, 'Rect'),
      ...readWidgetStyle(dict, [...ancestry, formDict]),
    };
    const isHidden = ((findNumber([dict], 'F') ?? 0) & HIDDEN_FLAGS) !== 0;
    const isVisible = !isHidden && getCoveredFraction(widget.rect, cropBox) > 0;
    const fieldAncestry = [...new Set([...listAncestry(fieldDict), dict])];
    return { widget, dict, fieldDict, fieldAncestry, isVisible };
  });
  return sortByTabOrder(widgets, page);
}
