import { MAX_MERGE_FILE_COUNT, MIN_MERGE_FILE_COUNT } from '@paperdesk/contracts';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  checkMergeLimits,
  getDefaultMergeName,
  mergeDocuments,
} from '../../library/pages/derivedDocuments';
import type { DocumentRow } from '../../library/schema';
import type { ScreenProps } from '../../navigation/routes';
import { useRows } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { BarSections } from '../../ui/BarSections';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { formatCount } from '../../ui/format';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible';
import { PhotoSourceButtons } from '../create/PhotoSourceButtons';
import { NameField } from '../documents/NameField';
import { findNameProblem } from '../documents/nameMessages';
import { MergeList } from './MergeList';
import { useChooseDocuments, type DocumentOrigin } from './useChooseDocuments';
import { useConfirmCopy } from './useConfirmCopy';

const DISCARD_QUESTION = {
  title: 'Discard this merge?',
  message: "The merged PDF hasn't been created yet. Your files are unchanged.",
};

function describeFiles(documents: readonly DocumentRow[]): string {
  const excessCount = documents.length - MAX_MERGE_FILE_COUNT;
  if (excessCount > 0) {
    return `You can merge up to ${MAX_MERGE_FILE_COUNT} files. Remove ${excessCount} from the list.`;
  }
  if (documents.length < MIN_MERGE_FILE_COUNT) return 'Add at least one more file.';
  const pageCount = documents.reduce((sum, document) => sum + document.pageCount, 0);
  const totals = `${formatCount(documents.length, 'file')}, ${formatCount(pageCount, 'page')}`;
  return `${totals}. Tap one to move or remove it.`;
}

export function MergeScreen({ route, navigation }: ScreenProps<'Merge'>): ReactElement {
  const { library, platform } = useServices();
  const chooseDocuments = useChooseDocuments();
  const confirmCopy = useConfirmCopy();
  const runTask = useTask();
  const isTyping = useIsKeyboardVisible();
  const allDocuments = useRows('documents');
  const [selectedIds, setSelectedIds] = useState(route.params.documentIds);
  const [typedName, setTypedName] = useState<string>();
  const hasEditedList =
    selectedIds !== route.params.documentIds && selectedIds.length >= MIN_MERGE_FILE_COUNT;
  const allowLeaving = useDiscardConfirmation(
    hasEditedList || typedName !== undefined,
    DISCARD_QUESTION,
  );

  const documents = useMemo(
    () => selectedIds.flatMap((id) => allDocuments.find((document) => document.id === id) ?? []),
    [selectedIds, allDocuments],
  );
  const documentIds = documents.map(({ id }) => id);
  const hasOtherDocuments = allDocuments.length > documents.length;
  const remainingCount = MAX_MERGE_FILE_COUNT - documents.length;
  const name = typedName ?? (documents[0] ? getDefaultMergeName(documents[0]) : '');
  const hasValidName = findNameProblem(name) === undefined;
  const canMerge = hasValidName && documents.length >= MIN_MERGE_FILE_COUNT && remainingCount >= 0;

  function addFiles(origin: DocumentOrigin): void {
    runTask(async (task) => {
      const addedIds = await chooseDocuments(origin, task, {
        maxCount: remainingCount,
        excludedIds: documentIds,
      });
      if (addedIds.length > 0) setSelectedIds([...documentIds, ...addedIds]);
    });
  }
  const addInitialFiles = useEffectEvent(() => {
    if (documents.length < MIN_MERGE_FILE_COUNT && hasOtherDocuments) addFiles('library');
  });
  useEffect(() => addInitialFiles(), []);

  async function createFile(task: Task): Promise<void> {
    checkMergeLimits(documents);
    task.showProgress('Merging…', { isCancellable: true });
    if (!(await confirmCopy(documentIds))) return;
    const { id } = await mergeDocuments(library, documentIds, name, task);
    platform.haptics.playFeedback('success');
    allowLeaving();
    navigation.replace('Viewer', { documentId: id });
  }

  const isFull = remainingCount <= 0;
  const footer = (
    <BarSections>
      {!isTyping && (
        <Toolbar>
          <ToolbarButton
            label="Your files"
            icon="folder-plus-outline"
            disabled={isFull || !hasOtherDocuments}
            onPress={() => addFiles('library')}
          />
          <ToolbarButton
            label="Import"
            accessibilityLabel="Import files"
            icon="file-import-outline"
            disabled={isFull}
            onPress={() => addFiles('device')}
          />
          <PhotoSourceButtons disabled={isFull} onPress={addFiles} />
        </Toolbar>
      )}
      <Footer>
        <Button label="Merge" disabled={!canMerge} onPress={() => runTask(createFile)} />
      </Footer>
    </BarSections>
  );

  if (documents.length === 0) {
    return (
      <StackScreen title="Merge" footer={footer}>
        <EmptyState
          icon="file-multiple-outline"
          title="Combine files into one PDF"
          message="Add PDFs, photos, and Word or Excel files below. The originals are kept."
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Merge" footer={footer}>
      <MergeList
        documents={documents}
        onChange={(newDocuments) => setSelectedIds(newDocuments.map(({ id }) => id))}
        header={
          <View style={styles.header}>
            <NameField value={name} onChangeText={setTypedName} />
            <Text variant="caption" color={remainingCount < 0 ? 'danger' : 'textMuted'}>
              {describeFiles(documents)}
            </Text>
          </View>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xs },
});
