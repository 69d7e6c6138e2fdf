import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { findChapters, type Chapter } from '../../library/pages/chapters';
import { movePages } from '../../library/pages/pagePlan';
import { savePages } from '../../library/pages/savePages';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { UndoRedoButtons } from '../../ui/UndoRedoButtons';
import { useConfirmEdit } from '../documents/useConfirmEdit';
import { DocumentLoader } from '../viewer/DocumentLoader';
import { usePageViewSession } from '../viewer/PageViewProvider';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { PageGrid, type PageGridHandle } from './PageGrid';
import { PageSelectionBar } from './PageSelectionBar';
import { PagesToolbar } from './PagesToolbar';
import { MAX_SORTABLE_PAGE_COUNT, SortablePageGrid } from './SortablePageGrid';
import { usePageEditor, type PageEditor } from './usePageEditor';

const TITLE = 'Pages';
const DISCARD_QUESTION = {
  title: 'Discard page changes?',
  message: 'The document will stay as it was.',
};
const SAVE_BEFORE_SPLIT_QUESTION = {
  title: 'Save your changes first?',
  message: 'Split works on the saved document.',
  confirmLabel: 'Save and continue',
};

function EditorGrid({
  editor,
  initialIndex,
}: {
  editor: PageEditor;
  initialIndex: number;
}): ReactElement {
  const { plan, selection, scrollTarget, setPlan } = editor;
  const gridRef = useRef<PageGridHandle>(null);
  useEffect(() => {
    if (scrollTarget) gridRef.current?.scrollToIndex(scrollTarget.index);
  }, [scrollTarget]);

  const isSortable = plan.length <= MAX_SORTABLE_PAGE_COUNT;
  const header = (
    <Text variant="caption" color="textMuted">
      Tap to select. {isSortable ? 'Hold and drag to reorder.' : 'Use Move to reorder.'}
    </Text>
  );
  const gridProps = { pages: plan, selection, header, initialIndex };
  if (!isSortable) return <PageGrid ref={gridRef} {...gridProps} />;
  return (
    <SortablePageGrid
      ref={gridRef}
      {...gridProps}
      onMove={(key, targetIndex) => setPlan(movePages(plan, new Set([key]), targetIndex))}
    />
  );
}

function PagesEditor({
  source,
  pageIndex,
}: {
  source: DocumentSource;
  pageIndex: number;
}): ReactElement {
  const { library, platform } = useServices();
  const { positions } = usePageViewSession();
  const navigation = useStackNavigation();
  const { confirmAction } = useDialogs();
  const confirmEdit = useConfirmEdit();
  const runTask = useTask();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const editor = usePageEditor(source);
  const { documentId, plan, hasChanges, undoEdit, redoEdit } = editor;
  const allowLeaving = useDiscardConfirmation(hasChanges, DISCARD_QUESTION);

  async function loadChapters(): Promise<Chapter[]> {
    const { items } = await library.engine.call(
      'readOutline',
      { inputFile: source.inputFile },
      { priority: 'high' },
    );
    return findChapters(items, source.info.pages, pageIndex);
  }

  /** Resolves false if the user declines. */
  async function saveChanges(task: Task): Promise<boolean> {
    if (!(await confirmEdit(documentId, 'pages'))) return false;
    task.showProgress('Saving pages…', { isCancellable: true });
    await savePages(library, documentId, editor, task);
    // The Viewer then starts from the stored reading position, which has followed its page.
    positions.delete(documentId);
    platform.haptics.playFeedback('success');
    allowLeaving();
    return true;
  }

  async function saveAndClose(task: Task): Promise<void> {
    if (await saveChanges(task)) navigation.popTo('Viewer', { documentId });
  }

  async function openSplit(task: Task): Promise<void> {
    if (!hasChanges) {
      navigation.push('Split', { documentId });
    } else if ((await confirmAction(SAVE_BEFORE_SPLIT_QUESTION)) && (await saveChanges(task))) {
      navigation.replace('Split', { documentId });
    }
  }

  return (
    <StackScreen
      title={TITLE}
      headerActions={<UndoRedoButtons onUndo={undoEdit} onRedo={redoEdit} />}
      footer={
        <View style={isLandscape && styles.row}>
          <View style={isLandscape && styles.half}>
            <PagesToolbar editor={editor} />
          </View>
          <View style={isLandscape && styles.half}>
            <Footer>
              <Button
                label="Split"
                icon="content-cut"
                variant="secondary"
                disabled={plan.length === 1}
                onPress={() => runTask(openSplit)}
              />
              <Button label="Save" disabled={!hasChanges} onPress={() => runTask(saveAndClose)} />
            </Footer>
          </View>
        </View>
      }
    >
      <PageSelectionBar
        pages={plan}
        selection={editor.selection}
        // The outline's page indexes refer to the saved file.
        loadChapters={hasChanges ? undefined : loadChapters}
        onRangeSelected={({ startIndex }) => editor.scrollToPage(startIndex)}
      />
      <EditorGrid editor={editor} initialIndex={Math.min(pageIndex, plan.length - 1)} />
    </StackScreen>
  );
}

export function PagesScreen({ route }: ScreenProps<'Pages'>): ReactElement {
  return (
    <DocumentLoader documentId={route.params.documentId} title={TITLE}>
      {(source) => <PagesEditor source={source} pageIndex={route.params.pageIndex} />}
    </DocumentLoader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
});
