import { useEffect } from 'react';

import {
  getAnnotationDraftKey,
  readAnnotationDraft,
} from '../../library/annotations/annotationDraft';
import { deleteDraft } from '../../library/drafts';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { Sheet } from '../../ui/overlays/Sheet';
import { useTask } from '../../ui/overlays/useTask';
import { Text } from '../../ui/Text';

/** Offers the annotations that were unsaved when the process ended. Dismissing keeps the draft. */
export function useDraftOffer(documentId: string): void {
  const { library } = useServices();
  const { showSheet } = useOverlays();
  const navigation = useStackNavigation();
  const runTask = useTask();

  useEffect(() => {
    if (readAnnotationDraft(library, documentId) === undefined) return;
    runTask(async () => {
      const choice = await showSheet<'restore' | 'discard'>((close) => (
        <Sheet title="Restore unsaved annotations?" onDismiss={() => close(null)}>
          <Text>Paperdesk closed before your last changes to this document were saved.</Text>
          <ButtonRow>
            <Button label="Discard" variant="secondary" onPress={() => close('discard')} />
            <Button label="Restore" onPress={() => close('restore')} />
          </ButtonRow>
        </Sheet>
      ));
      if (choice === 'discard') await deleteDraft(library, getAnnotationDraftKey(documentId));
      if (choice === 'restore') navigation.navigate('Annotate', { documentId, pageIndex: 0 });
    });
  }, [documentId, library, navigation, runTask, showSheet]);
}
