import {
  findNearestCharacter,
  getDisplayToPdfMatrix,
  getPageGeometry,
  getWordRange,
  transformPoint,
} from '@paperdesk/geometry';
import { useFocusEffect } from '@react-navigation/native';
import { Rect } from '@shopify/react-native-skia';
import { useCallback, useState } from 'react';

import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useScreenToast } from '../../ui/overlays/useScreenToast';
import { useTask } from '../../ui/overlays/useTask';
import { pageColors, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { documentTools } from '../tools/documentTools';
import type { PageLayer } from '../viewer/pageLayers';
import type { PagePoint } from '../viewer/pageLayout';
import type { DocumentSource } from '../viewer/useDocumentSource';
import type { PageViewController } from '../viewer/usePageView';
import { getSelectionRects, type SelectionEdge, type TextSelection } from './selectionGeometry';
import { SelectionHandle } from './SelectionHandle';
import type { LoadPage } from './usePageLoader';

const SELECTION_OPACITY = 0.3;
const TRAILING_PUNCTUATION = '.,;:!?)';
const EDGES: SelectionEdge[] = ['start', 'end'];

export interface TextSelector {
  selection: TextSelection | null;
  layer: PageLayer;
  selectWord: (pagePoint: PagePoint) => void;
  selectPage: (pageIndex: number) => void;
  clearSelection: () => void;
}

function createSelectionLayer(
  controller: PageViewController,
  selection: TextSelection,
  onChange: (selection: TextSelection | null) => void,
): PageLayer {
  return {
    onTap() {
      onChange(null);
      return true;
    },
    renderMultiplyOverlay: (pageIndex) =>
      pageIndex === selection.pageIndex &&
      getSelectionRects(selection).map((rect, index) => (
        <Rect key={index} rect={rect} color={pageColors.accent} opacity={SELECTION_OPACITY} />
      )),
    renderPageViews: (pageIndex) =>
      pageIndex === selection.pageIndex &&
      EDGES.map((edge) => (
        <SelectionHandle key={edge} {...{ controller, selection, edge, onChange }} />
      )),
  };
}

/** The Viewer's text selection. It is cleared when the screen loses the focus. */
export function useTextSelection(
  { document, info: { pages } }: DocumentSource,
  controller: PageViewController,
  loadPage: LoadPage,
): TextSelector {
  const { platform } = useServices();
  const showScreenToast = useScreenToast();
  const navigation = useStackNavigation();
  const runTask = useTask();
  const [selection, setSelection] = useState<TextSelection | null>(null);
  const clearSelection = useCallback(() => setSelection(null), []);
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));

  /** Returns null, and tells the user, if the page has no text. */
  async function loadPageSelection(pageIndex: number): Promise<TextSelection | null> {
    const content = await loadPage(pageIndex);
    if (content.text === '') {
      showScreenToast('This page has no text', {
        label: documentTools.makeSearchable.label,
        onPress: () => navigation.navigate('MakeSearchable', { documentId: document.id }),
      });
      return null;
    }
    const page = getPageGeometry(pages, pageIndex);
    return { pageIndex, page, content, startOffset: 0, endOffset: content.text.length };
  }

  async function selectWord({ pageIndex, point, scale }: PagePoint): Promise<void> {
    const pageSelection = await loadPageSelection(pageIndex);
    if (pageSelection === null) return;
    const { page, content } = pageSelection;
    const pdfPoint = transformPoint(point, getDisplayToPdfMatrix(page));
    const hit = findNearestCharacter(content.lines, pdfPoint);
    if (hit === null || hit.distance * scale > TOUCH_TARGET_SIZE / 2) return;
    // Punctuation is too small to aim at, so a press on it means the word before it.
    const isPunctuation = TRAILING_PUNCTUATION.includes(content.text.charAt(hit.offset));
    const offset = Math.max(hit.line.startOffset, isPunctuation ? hit.offset - 1 : hit.offset);
    platform.haptics.playFeedback('dragStart');
    setSelection({ ...pageSelection, ...getWordRange(content, offset, offset) });
  }

  return {
    selection,
    layer: selection ? createSelectionLayer(controller, selection, setSelection) : {},
    selectWord: (pagePoint) => runTask(() => selectWord(pagePoint)),
    selectPage: (pageIndex) => runTask(() => loadPageSelection(pageIndex).then(setSelection)),
    clearSelection,
  };
}
