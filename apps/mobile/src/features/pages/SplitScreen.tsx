import { useState, type ReactElement } from 'react';

import { splitDocument } from '../../library/pages/derivedDocuments';
import { listSinglePageRanges, parsePageRanges } from '../../library/pages/pageRanges';
import type { DocumentRow } from '../../library/schema';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { useRow } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { errorMessages } from '../../ui/errorMessages';
import { ErrorState } from '../../ui/ErrorState';
import { Footer } from '../../ui/Footer';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { ScrollContent } from '../../ui/ScrollContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { PageRangeField } from './PageRangeField';
import { SplitSummary } from './SplitSummary';
import { useConfirmCopy } from './useConfirmCopy';

const TITLE = 'Split';
const MODE_OPTIONS = [
  { value: 'ranges', label: 'Ranges' },
  { value: 'everyPage', label: 'Every page' },
] as const;
/** A split into more files than this asks first. */
const MAX_UNCONFIRMED_FILE_COUNT = 50;

function SplitForm({ document }: { document: DocumentRow }): ReactElement {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const { confirmAction } = useDialogs();
  const confirmCopy = useConfirmCopy();
  const runTask = useTask();
  const [mode, setMode] = useState<'ranges' | 'everyPage'>('ranges');
  const [text, setText] = useState('');
  const { id, name, pageCount } = document;
  const parsedRanges = parsePageRanges(text, { pageCount });
  const hasValidRanges = parsedRanges.ranges.length > 0 && parsedRanges.errors.length === 0;

  async function createFiles(task: Task): Promise<void> {
    const ranges = mode === 'ranges' ? parsedRanges.ranges : listSinglePageRanges(pageCount);
    const fileCountText = formatCount(ranges.length, 'file');
    const isConfirmed =
      ranges.length <= MAX_UNCONFIRMED_FILE_COUNT ||
      (await confirmAction({
        title: `Create ${fileCountText}?`,
        message: 'They will all be listed in Files.',
        confirmLabel: 'Create files',
      }));
    if (!isConfirmed || !(await confirmCopy([id]))) return;
    task.showProgress('Splitting…', { isCancellable: true });
    await splitDocument(library, id, ranges, task);
    platform.haptics.playFeedback('success');
    showToast(`${fileCountText} created`);
    navigation.popTo('Tabs', { screen: 'Files' });
  }

  return (
    <StackScreen
      title={TITLE}
      footer={
        <Footer>
          <Button
            label="Split"
            disabled={mode === 'ranges' && !hasValidRanges}
            onPress={() => runTask(createFiles)}
          />
        </Footer>
      }
    >
      <ScrollContent>
        <Text color="textMuted" numberOfLines={3}>
          <Text variant="bodyStrong">{name}</Text> · {formatCount(pageCount, 'page')}
        </Text>
        <SegmentedControl label="Split by" options={MODE_OPTIONS} value={mode} onChange={setMode} />
        {mode === 'ranges' ? (
          <>
            <PageRangeField
              label="Page ranges"
              value={text}
              parsedRanges={parsedRanges}
              pageCount={pageCount}
              onChangeText={setText}
            />
            <SplitSummary parsedRanges={parsedRanges} pageCount={pageCount} />
          </>
        ) : (
          <Text color="textMuted">
            Creates {formatCount(pageCount, 'new file')}, one for each page. The original is kept.
          </Text>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function SplitScreen({ route, navigation }: ScreenProps<'Split'>): ReactElement {
  const { documentId } = route.params;
  const document = useRow('documents', documentId);
  const hasOnePage = document?.pageCount === 1 && !document.isPageCountUnknown;
  if (document && !document.isProtected && !hasOnePage) return <SplitForm document={document} />;
  return (
    <StackScreen title={TITLE}>
      {document === undefined && <ErrorState errorCode="file_not_found" />}
      {hasOnePage && (
        <EmptyState
          icon="file-outline"
          title="There is only one page"
          message="Go back and choose a file with two or more pages."
        />
      )}
      {document?.isProtected && !hasOnePage && (
        <EmptyState icon="lock-outline" {...errorMessages.protected_input}>
          <Button
            label="Remove password"
            onPress={() => navigation.push('Protect', { documentId })}
          />
        </EmptyState>
      )}
    </StackScreen>
  );
}
