import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { getLastPageIndex } from '../../library/readingPositions';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { BarSections } from '../../ui/BarSections';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { UndoRedoButtons } from '../../ui/UndoRedoButtons';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { BarHint, type Hint } from '../viewer/BarHint';
import { convertToPageRect } from '../viewer/convertToPageRect';
import { DocumentLoader } from '../viewer/DocumentLoader';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { usePageView } from '../viewer/usePageView';
import { MarkCanvas } from './MarkCanvas';
import { MarkListSheet } from './MarkListSheet';
import { useApplyRedaction } from './useApplyRedaction';
import { useFindMarks } from './useFindMarks';
import { useMarks, type Mark } from './useMarks';

const TITLE = 'Redact';

const DISCARD_QUESTION = {
  title: 'Discard your marks?',
  message: 'Nothing is redacted until you tap Save redacted copy.',
};

function getHint(markCount: number, isDrawing: boolean): Hint {
  if (markCount > 0) {
    const shortText = `${formatCount(markCount, 'area')} marked`;
    return { text: `${shortText}. Tap a mark to select it.`, shortText };
  }
  return isDrawing
    ? { text: 'Drag to mark. Two fingers scroll and zoom.', shortText: 'Drag to mark' }
    : { text: 'Tap Mark to draw a box.', shortText: 'Tap Mark to draw' };
}

interface RedactEditorProps {
  source: DocumentSource;
  /** The text that was selected in the Viewer. */
  initialMarks: readonly Mark[];
}

function RedactEditor({ source, initialMarks }: RedactEditorProps): ReactElement {
  const { library } = useServices();
  const navigation = useStackNavigation();
  const { showSheet } = useOverlays();
  const isLargeText = useIsLargeText();
  const runTask = useTask();
  const pageView = usePageView(source, getLastPageIndex(library, source.document.id));
  const { marks, canUndo, canRedo, actions } = useMarks(initialMarks);
  const [isDrawing, setIsDrawing] = useState(initialMarks.length === 0);
  const [tappedMark, setTappedMark] = useState<Mark>();
  const selectedMark = marks.find((mark) => mark === tappedMark);

  const allowLeaving = useDiscardConfirmation(marks.length > 0, DISCARD_QUESTION);
  const applyRedaction = useApplyRedaction(source.document, (documentId) => {
    allowLeaving();
    navigation.popTo('Viewer', { documentId });
  });

  function showMark(mark: Mark | undefined): void {
    if (mark) pageView.scrollToRect(convertToPageRect(mark, source.info.pages));
  }

  const showInitialMark = useEffectEvent(() => showMark(initialMarks[0]));
  useEffect(() => showInitialMark(), []);

  const findMarks = useFindMarks(source.document, (foundMarks) => {
    actions.addMarks(foundMarks);
    showMark(foundMarks[0]);
    setIsDrawing(false);
  });

  async function reviewMarks(): Promise<void> {
    const mark = await showSheet<Mark>((close) => (
      <MarkListSheet marks={marks} onRemove={actions.removeMarks} onClose={close} />
    ));
    if (mark === null) return;
    setTappedMark(mark);
    showMark(mark);
  }

  return (
    <StackScreen
      title={TITLE}
      hasPageIndicator
      headerActions={
        <UndoRedoButtons
          onUndo={canUndo ? actions.undo : undefined}
          onRedo={canRedo ? actions.redo : undefined}
        />
      }
      footer={
        <>
          <BarHint {...getHint(marks.length, isDrawing)} />
          <BarSections>
            <Toolbar>
              <ToolbarButton
                label="Scroll"
                icon="hand-back-right-outline"
                isSelected={!isDrawing}
                onPress={() => setIsDrawing(false)}
              />
              <ToolbarButton
                label="Mark"
                icon="selection-drag"
                isSelected={isDrawing}
                onPress={() => setIsDrawing(true)}
              />
              <ToolbarButton label="Find" icon="magnify" onPress={findMarks} />
              <ToolbarButton
                label="Review"
                icon="format-list-bulleted"
                disabled={marks.length === 0}
                onPress={() => runTask(reviewMarks)}
              />
              <ToolbarButton
                label="Unmark"
                icon="selection-remove"
                disabled={selectedMark === undefined}
                onPress={() => selectedMark && actions.removeMarks([selectedMark])}
              />
            </Toolbar>
            <Footer>
              <Button
                label={isLargeText ? 'Save copy' : 'Save redacted copy'}
                disabled={marks.length === 0}
                onPress={() => applyRedaction(marks)}
              />
            </Footer>
          </BarSections>
        </>
      }
    >
      <MarkCanvas
        source={source}
        controller={pageView}
        marks={marks}
        selectedMark={selectedMark}
        isDrawing={isDrawing}
        onAdd={actions.addMarks}
        onSelect={setTappedMark}
      />
    </StackScreen>
  );
}

export function RedactScreen({ route }: ScreenProps<'Redact'>): ReactElement {
  return (
    <DocumentLoader documentId={route.params.documentId} title={TITLE}>
      {(source) => <RedactEditor source={source} initialMarks={route.params.regions ?? []} />}
    </DocumentLoader>
  );
}
