import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { createDocumentFromDraft } from '../../library/images/createFromDraft';
import type { ImageDraft } from '../../library/images/imageDraft';
import { normalizeName } from '../../library/names';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { useTask } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { MAX_FORM_WIDTH, spacing } from '../../ui/theme';
import { AddPhotoButtons } from './AddPhotoButtons';
import { DraftOptions } from './DraftOptions';
import { ImageGrid } from './ImageGrid';
import { useDiscardOnLeave } from './useDiscardOnLeave';
import { useImageDraft } from './useImageDraft';

const TITLE = 'Arrange photos';

function DraftEditor({ draft }: { draft: ImageDraft }): ReactElement {
  const { library, platform } = useServices();
  const navigation = useStackNavigation();
  const runTask = useTask();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const nameFieldRef = useRef<TextInput>(null);
  const pageCount = draft.images.length;

  function scrollToOptions(): void {
    scrollViewRef.current?.scrollToEnd();
  }

  function createPdf(): void {
    if (normalizeName(draft.name) === '') {
      scrollToOptions();
      nameFieldRef.current?.focus();
      return;
    }
    runTask(async (task) => {
      task.showProgress('Creating PDF', { isCancellable: true });
      const document = await createDocumentFromDraft(library, task);
      platform.haptics.playFeedback('success');
      navigation.replace('Viewer', { documentId: document.id });
    });
  }

  return (
    <StackScreen
      title={TITLE}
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
        onLayout={() => {
          // The keyboard shrinks this view, and iOS does not scroll the focused field into it.
          if (nameFieldRef.current?.isFocused()) scrollToOptions();
        }}
      >
        <Text variant="caption" color="textMuted">
          {formatCount(pageCount, 'page')}
          {pageCount > 1 && ' · Hold and drag, or tap, to move one'}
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

export function ImageArrangeScreen(): ReactElement {
  const draft = useImageDraft();
  useDiscardOnLeave();
  if (draft && draft.images.length > 0) return <DraftEditor draft={draft} />;
  // There is no draft while the screen is closing.
  return (
    <StackScreen title={TITLE}>
      {draft && (
        <EmptyState
          icon="image-multiple-outline"
          title="No photos left"
          message="Add a photo to make your PDF."
        >
          <AddPhotoButtons />
        </EmptyState>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  form: { gap: spacing.lg, width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
});
