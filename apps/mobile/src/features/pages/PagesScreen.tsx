import { type ReactElement } from 'react';

import { findChapters, type Chapter } from '../../library/pages/chapters';
import { savePages } from '../../library/pages/savePages';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { BarSections } from '../../ui/BarSections';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { UndoRedoButtons } from '../../ui/UndoRedoButtons';
import { useConfirmEdit } from '../documents/useConfirmEdit';
import { DocumentLoader } from '../viewer/DocumentLoader';
import { usePageViewSession } from '../viewer/PageViewProvider';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { EditorGrid } from './EditorGrid';
import { PageSelectionBar } from './PageSelectionBar';
import { PagesToolbar } from './PagesToolbar';
import { usePageEditor } from './usePageEditor';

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
    task.showProgress('Saving pages…', { isCancellable: true });
    if (!(await confirmEdit(documentId, 'pages'))) return false;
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
        <BarSections>
          <PagesToolbar editor={editor} />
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
        </BarSections>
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
  const { documentId, pageIndex = 0 } = route.params;
  return (
    <DocumentLoader documentId={documentId} title={TITLE}>
      {(source) => <PagesEditor source={source} pageIndex={pageIndex} />}
    </DocumentLoader>
  );
}
