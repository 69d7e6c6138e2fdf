import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { saveReducedCopy, type ReducedCopy } from '../../library/compression/reducedCopy';
import type { DocumentRow } from '../../library/schema';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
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
      footer={
        <Footer>
          <Button label="Change size" variant="secondary" onPress={onChangeSize} />
          <Button label={summary.missesTarget ? 'Save anyway' : 'Save copy'} onPress={saveCopy} />
        </Footer>
      }
    >
      <ScrollView style={styles.summary} contentContainerStyle={styles.summaryContent}>
        <Text role="heading" variant="title" color={summary.missesTarget ? 'danger' : 'text'}>
          {summary.title}
        </Text>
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
