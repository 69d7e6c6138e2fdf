import { useEffect, type ReactElement } from 'react';

import { discardImageDraft } from '../../library/images/imageDraft';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { EmptyState } from '../../ui/EmptyState';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { StackScreen } from '../../ui/StackScreen';
import { Toolbar } from '../../ui/Toolbar';
import { DraftEditor } from './DraftEditor';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { useImageDraft } from './useImageDraft';
import { usePhotoToPdf } from './usePhotoToPdf';

const TITLE = 'Arrange photos';

/** A draft without images keeps its name and options until the screen is left. */
function EmptyDraft(): ReactElement {
  const { library } = useServices();
  const navigation = useStackNavigation();
  const { reportError } = useOverlays();
  const addPhotos = usePhotoToPdf();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        discardImageDraft(library).catch(reportError);
      }),
    [library, navigation, reportError],
  );
  return (
    <StackScreen
      title={TITLE}
      footer={
        <Toolbar>
          <PhotoSourceButtons onPress={addPhotos} />
        </Toolbar>
      }
    >
      <EmptyState
        icon="image-multiple-outline"
        title="No photos left"
        message="Add a photo to make your PDF."
      />
    </StackScreen>
  );
}

export function ImageArrangeScreen(): ReactElement {
  const draft = useImageDraft();
  // There is no draft while the screen is closing.
  if (draft === undefined) return <StackScreen title={TITLE}>{null}</StackScreen>;
  return draft.images.length > 0 ? <DraftEditor title={TITLE} draft={draft} /> : <EmptyDraft />;
}
