import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  saveReducedCopy,
  shareReducedCopy,
  type ReducedCopy,
} from '../../library/compression/reducedCopy';
import type { DocumentRow } from '../../library/schema';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Heading } from '../../ui/Heading';
import { IconButton } from '../../ui/IconButton';
import { useTask } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { PageView } from '../viewer/PageView';
import { usePageView } from '../viewer/usePageView';
import { describeReduction } from './describeReduction';

interface ReductionPreviewProps {
  title: string;
  document: DocumentRow;
  copy: ReducedCopy;
  onChangeSize: () => void;
}

export function ReductionPreview({
  title,
  document,
  copy,
  onChangeSize,
}: ReductionPreviewProps): ReactElement {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const runTask = useTask();
  const pageView = usePageView({ document, inputFile: copy.inputFile, info: copy.info }, 0);
  const summary = describeReduction(copy);

  function shareCopy(): void {
    runTask(() => shareReducedCopy(library, document.id, copy));
  }

  function saveCopy(): void {
    runTask(async (task) => {
      task.showProgress('Saving…');
      const { id } = await saveReducedCopy(library, document.id, copy);
      platform.haptics.playFeedback('success');
      navigation.replace('Viewer', { documentId: id });
    });
  }

  return (
    <StackScreen
      title={title}
      hasPageIndicator
      headerActions={
        <IconButton icon="tune-variant" accessibilityLabel="Size options" onPress={onChangeSize} />
      }
      footer={
        summary.missesTarget ? (
          <Footer>
            <Button label="Change size" variant="secondary" onPress={onChangeSize} />
            <Button label="Save anyway" onPress={saveCopy} />
          </Footer>
        ) : (
          <Footer>
            <Button label="Save copy" variant="secondary" onPress={saveCopy} />
            <Button label="Share" onPress={shareCopy} />
          </Footer>
        )
      }
    >
      <ScrollView style={styles.summary} contentContainerStyle={styles.summaryContent}>
        <Heading color={summary.missesTarget ? 'danger' : 'text'}>{summary.title}</Heading>
        <Text variant="caption" color="textMuted">
          {summary.message}
        </Text>
      </ScrollView>
      <PageView controller={pageView} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, maxHeight: '40%' },
  summaryContent: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
