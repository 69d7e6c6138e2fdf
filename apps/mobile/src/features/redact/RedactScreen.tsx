import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getLastPageIndex } from '../../library/readingPositions';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { UndoRedoButtons } from '../../ui/UndoRedoButtons';
import { BarSections } from '../annotate/BarSections';
import { DocumentLoader } from '../viewer/DocumentLoader';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { usePageView } from '../viewer/usePageView';
import { FindTextSheet } from './FindTextSheet';
import { getMarkDisplayRect, MarkCanvas } from './MarkCanvas';
import { MarkListSheet } from './MarkListSheet';
import { useApplyRedaction } from './useApplyRedaction';
import { useMarks, type Mark } from './useMarks';

const TITLE = 'Redact';

const DISCARD_QUESTION = {
  title: 'Discard your marks?',
  message: 'Nothing is redacted until you tap Save redacted copy.',
};

function getHint(markCount: number, isDrawing: boolean): string {
  if (markCount > 0) return `${formatCount(markCount, 'area')} marked. Tap a mark to select it.`;
  return isDrawing ? 'Drag to mark. Two fingers scroll and zoom.' : 'Tap Mark to draw a box.';
}

function RedactEditor({ source }: { source: DocumentSource }): ReactElement {
  const { library } = useServices();
  const navigation = useStackNavigation();
  const { showSheet } = useOverlays();
  const runTask = useTask();
  const pageView = usePageView(source, getLastPageIndex(library, source.document.id));
  const { marks, canUndo, canRedo, actions } = useMarks();
  const [isDrawing, setIsDrawing] = useState(true);
  const [tappedMark, setTappedMark] = useState<Mark>();
  const selectedMark = marks.find((mark) => mark === tappedMark);

  const allowLeaving = useDiscardConfirmation(marks.length > 0, DISCARD_QUESTION);
  const applyRedaction = useApplyRedaction(source.document, (documentId) => {
    allowLeaving();
    navigation.popTo('Viewer', { documentId });
  });

  function showMark(mark: Mark): void {
    pageView.scrollToRect({ pageIndex: mark.pageIndex, rect: getMarkDisplayRect(source, mark) });
  }

  async function findText(): Promise<void> {
    const foundMarks = await showSheet<Mark[]>((close) => (
      <FindTextSheet source={source} onClose={close} />
    ));
    if (foundMarks?.[0] === undefined) return;
    actions.addMarks(foundMarks);
    showMark(foundMarks[0]);
    setIsDrawing(false);
  }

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
      headerActions={
        <UndoRedoButtons
          onUndo={canUndo ? actions.undo : undefined}
          onRedo={canRedo ? actions.redo : undefined}
        />
      }
      footer={
        <>
          <Text
            variant="caption"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.hint}
          >
            {getHint(marks.length, isDrawing)}
          </Text>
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
              <ToolbarButton label="Find" icon="magnify" onPress={() => runTask(findText)} />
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
                label="Save redacted copy"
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
      {(source) => <RedactEditor source={source} />}
    </DocumentLoader>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
