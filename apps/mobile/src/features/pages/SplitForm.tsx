import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitDocument } from '../../library/pages/derivedDocuments';
import { listPages } from '../../library/pages/pagePlan';
import {
  divideIntoRanges,
  formatPageRanges,
  listSinglePageRanges,
  parsePageRanges,
  type PageRange,
} from '../../library/pages/pageRanges';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { toggleMember } from '../../ui/toggleMember';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { PageGrid } from './PageGrid';
import { PageRangeField } from './PageRangeField';
import { SplitSummary } from './SplitSummary';
import { useConfirmCopy } from './useConfirmCopy';

const MODE_OPTIONS = [
  { value: 'ranges', label: 'Ranges' },
  { value: 'everyPage', label: 'Every page' },
] as const;
/** A split into more files than this asks first. */
const MAX_UNCONFIRMED_FILE_COUNT = 50;

const DISCARD_QUESTION = {
  title: 'Discard these ranges?',
  message: "The document hasn't been split yet.",
};

function getStartIndexes(ranges: readonly PageRange[]): Set<number> {
  return new Set(ranges.map(({ startIndex }) => startIndex));
}

export function SplitForm({
  title,
  source,
}: {
  title: string;
  source: DocumentSource;
}): ReactElement {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const { showToast } = useOverlays();
  const { confirmAction } = useDialogs();
  const confirmCopy = useConfirmCopy();
  const runTask = useTask();
  const [mode, setMode] = useState<'ranges' | 'everyPage'>('ranges');
  const [text, setText] = useState('');
  const allowLeaving = useDiscardConfirmation(text.trim() !== '', DISCARD_QUESTION);
  const { document, inputFile, info } = source;
  const { pageCount } = info;
  const pages = useMemo(() => listPages({ inputFile, geometries: info.pages }), [inputFile, info]);
  const parsedRanges = parsePageRanges(text, { pageCount });
  const hasValidRanges = parsedRanges.ranges.length > 0 && parsedRanges.errors.length === 0;
  const ranges = mode === 'ranges' ? parsedRanges.ranges : listSinglePageRanges(pageCount);
  const startIndexes = getStartIndexes(ranges);
  const selectedKeys = new Set(
    pages.flatMap(({ key }, index) => (startIndexes.has(index) ? key : [])),
  );

  function togglePage(key: string): void {
    const pageIndex = pages.findIndex((page) => page.key === key);
    const typedIndexes = getStartIndexes(parsedRanges.ranges);
    setMode('ranges');
    setText(formatPageRanges(divideIntoRanges(toggleMember(typedIndexes, pageIndex), pageCount)));
  }

  async function createFiles(task: Task): Promise<void> {
    const fileCountText = formatCount(ranges.length, 'file');
    const isConfirmed =
      ranges.length <= MAX_UNCONFIRMED_FILE_COUNT ||
      (await confirmAction({
        title: `Create ${fileCountText}?`,
        message: 'They will all be listed in Files.',
        confirmLabel: 'Create files',
      }));
    if (!isConfirmed) return;
    task.showProgress('Splitting…', { isCancellable: true });
    if (!(await confirmCopy([document.id]))) return;
    await splitDocument(library, document.id, ranges, task);
    platform.haptics.playFeedback('success');
    showToast(`${fileCountText} created`);
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Files' });
  }

  const form = (
    <View style={styles.form}>
      <Text color="textMuted" numberOfLines={3}>
        <Text variant="bodyStrong">{document.name}</Text> · {formatCount(pageCount, 'page')}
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
      <Text variant="bodyStrong">Or tap the first page of each file</Text>
    </View>
  );

  return (
    <StackScreen
      title={title}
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
      <PageGrid pages={pages} selection={{ selectedKeys, togglePage }} header={form} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
