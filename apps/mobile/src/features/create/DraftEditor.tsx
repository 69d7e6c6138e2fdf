import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { createDocumentFromDraft } from '../../library/images/createFromDraft';
import { discardImageDraft, type ImageDraft } from '../../library/images/imageDraft';
import { normalizeName } from '../../library/names';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { MAX_FORM_WIDTH, spacing } from '../../ui/theme';
import { AddPhotoButtons } from './AddPhotoButtons';
import { DraftOptions } from './DraftOptions';
import { ImageGrid } from './ImageGrid';

export function DraftEditor({ title, draft }: { title: string; draft: ImageDraft }): ReactElement {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const runTask = useTask();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const nameFieldRef = useRef<TextInput>(null);
  const pageCount = draft.images.length;
  const discardQuestion = {
    title: `Discard ${formatCount(pageCount, 'page')}?`,
    message:
      "The PDF hasn't been created yet. Photos taken in Paperdesk will be lost. Your photo library isn't changed.",
  };
  const allowLeaving = useDiscardConfirmation(true, discardQuestion, () =>
    discardImageDraft(library),
  );

  function scrollToOptions(): void {
    scrollViewRef.current?.scrollToEnd();
  }

  /** The keyboard shrinks the view and an error extends the content. iOS scrolls for neither. */
  function revealFocusedName(): void {
    if (nameFieldRef.current?.isFocused()) scrollToOptions();
  }

  function createPdf(): void {
    if (normalizeName(draft.name) === '') {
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
      headerActions={
        <IconButton
          icon="tune-variant"
          accessibilityLabel="Name and page options"
          onPress={scrollToOptions}
        />
      }
      footer={
        <Footer>
          <Button label="Create PDF" onPress={createPdf} />
        </Footer>
      }
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={revealFocusedName}
        onContentSizeChange={revealFocusedName}
      >
        <Text variant="caption" color="textMuted">
          {formatCount(pageCount, 'page')}
          {pageCount > 1 && ' · To move one, tap it or hold and drag'}
        </Text>
        <ImageGrid draft={draft} scrollableRef={scrollViewRef} />
        <View style={styles.form}>
          <AddPhotoButtons />
          <DraftOptions draft={draft} nameFieldRef={nameFieldRef} />
        </View>
      </Animated.ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  form: { gap: spacing.lg, width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
});
