import { useEffect, type ReactElement } from 'react';

import { discardImageDraft } from '../../library/images/imageDraft';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { EmptyState } from '../../ui/EmptyState';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { StackScreen } from '../../ui/StackScreen';
import { AddPhotoButtons } from './AddPhotoButtons';
import { DraftEditor } from './DraftEditor';
import { useImageDraft } from './useImageDraft';

const TITLE = 'Arrange photos';

/** A draft without images keeps its name and options until the screen is left. */
function EmptyDraft(): ReactElement {
  const { library } = useServices();
  const navigation = useStackNavigation();
  const { reportError } = useOverlays();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        discardImageDraft(library).catch(reportError);
      }),
    [library, navigation, reportError],
  );
  return (
    <EmptyState
      icon="image-multiple-outline"
      title="No photos left"
      message="Add a photo to make your PDF."
    >
      <AddPhotoButtons />
    </EmptyState>
  );
}

export function ImageArrangeScreen(): ReactElement {
  const draft = useImageDraft();
  if (draft && draft.images.length > 0) return <DraftEditor title={TITLE} draft={draft} />;
  // There is no draft while the screen is closing.
  return <StackScreen title={TITLE}>{draft && <EmptyDraft />}</StackScreen>;
}
