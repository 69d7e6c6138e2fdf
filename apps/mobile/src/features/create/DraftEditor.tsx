import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createDocumentFromDraft } from '../../library/images/createFromDraft';
import { discardImageDraft, type ImageDraft } from '../../library/images/imageDraft';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { BarSections } from '../../ui/BarSections';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { formatCount } from '../../ui/format';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible';
import { findNameProblem } from '../documents/nameMessages';
import { DraftOptions } from './DraftOptions';
import { ImageGrid } from './ImageGrid';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { useDraftScroll } from './useDraftScroll';
import { usePhotoToPdf } from './usePhotoToPdf';

export function DraftEditor({ title, draft }: { title: string; draft: ImageDraft }): ReactElement {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const runTask = useTask();
  const isTyping = useIsKeyboardVisible();
  const addPhotos = usePhotoToPdf();
  const pageCount = draft.images.length;
  const { scrollViewRef, scrollViewProps, nameFieldRef, handleGridLayout, scrollToOptions } =
    useDraftScroll(pageCount);
  const discardQuestion = {
    title: `Discard ${formatCount(pageCount, 'page')}?`,
    message:
      "The PDF hasn't been created yet. Photos taken in Paperdesk will be lost. Your photo library isn't changed.",
  };
  const allowLeaving = useDiscardConfirmation(true, discardQuestion, () =>
    discardImageDraft(library),
  );

  function createPdf(): void {
    if (findNameProblem(draft.name) !== undefined) {
      scrollToOptions();
      nameFieldRef.current?.focus();
      return;
    }
    runTask(async (task) => {
      task.showProgress('Creating PDF…', { isCancellable: true });
      const document = await createDocumentFromDraft(library, task);
      platform.haptics.playFeedback('success');
      allowLeaving();
      navigation.replace('Viewer', { documentId: document.id });
    });
  }

  return (
    <StackScreen
      title={title}
      footer={
        <BarSections>
          {!isTyping && (
            <Toolbar>
              <PhotoSourceButtons onPress={addPhotos} />
              <ToolbarButton
                label="Options"
                accessibilityLabel="Name and page options"
                icon="tune-variant"
                onPress={scrollToOptions}
              />
            </Toolbar>
          )}
          <Footer>
            <Button label="Create PDF" onPress={createPdf} />
          </Footer>
        </BarSections>
      }
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollViewProps}
      >
        <Text variant="caption" color="textMuted">
          {formatCount(pageCount, 'page')}
          {pageCount > 1 && ' · To move one, tap it or hold and drag'}
        </Text>
        <View onLayout={handleGridLayout}>
          <ImageGrid draft={draft} scrollableRef={scrollViewRef} />
        </View>
        <DraftOptions draft={draft} nameFieldRef={nameFieldRef} />
      </Animated.ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
