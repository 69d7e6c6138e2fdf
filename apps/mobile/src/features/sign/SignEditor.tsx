import { useEffect, type ReactElement } from 'react';

import { canSaveSignature } from '../../library/signatures/savedSignatures';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { IconButton } from '../../ui/IconButton';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { useSavedAnnotationLayer } from '../annotate/useSavedAnnotationLayer';
import { PageView } from '../viewer/PageView';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { usePageView } from '../viewer/usePageView';
import { PlacementControls } from './PlacementControls';
import { PlacementInk } from './PlacementInk';
import { SignaturesSheet } from './SignaturesSheet';
import { SignatureTray } from './SignatureTray';
import { useApplySignatures } from './useApplySignatures';
import { usePlacements } from './usePlacements';

interface SignEditorProps extends ScreenProps<'Sign'> {
  source: DocumentSource;
}

export function SignEditor({ source, route, navigation }: SignEditorProps): ReactElement {
  const { documentId, pageIndex, newSignatureId } = route.params;
  const { library } = useServices();
  const { showSheet } = useOverlays();
  const runTask = useTask();
  const pageView = usePageView(source, pageIndex);
  const annotationLayer = useSavedAnnotationLayer(source, pageView);
  const editor = usePlacements(source.info.pages, pageView);
  const { placements, editedBoxes, addPlacement } = editor;

  const allowLeaving = useDiscardConfirmation(placements.length > 0, {
    title: 'Leave without signing?',
    message: "The document isn't signed until you tap Apply.",
  });
  const applySignatures = useApplySignatures(documentId, () => {
    allowLeaving();
    navigation.goBack();
  });

  useEffect(() => {
    if (newSignatureId === undefined || !pageView.isReady) return;
    navigation.setParams({ newSignatureId: undefined });
    const signature = library.store.getRow('signatures', newSignatureId);
    if (signature) addPlacement(signature);
  }, [newSignatureId, pageView.isReady, navigation, library, addPlacement]);

  function openPad(): void {
    navigation.navigate('SignaturePad', { documentId, pageIndex });
  }

  function showSignatures(): void {
    runTask(async () => {
      const opensPad = await showSheet<boolean>((close) => <SignaturesSheet onClose={close} />);
      if (opensPad) openPad();
    });
  }

  return (
    <StackScreen
      title="Sign"
      headerActions={
        <IconButton
          icon="playlist-edit"
          accessibilityLabel="Manage signatures"
          onPress={showSignatures}
        />
      }
      footer={
        <SignatureTray
          placementCount={placements.length}
          onPick={addPlacement}
          onNewSignature={() => (canSaveSignature(library) ? openPad() : showSignatures())}
          onApply={() => applySignatures(editor.getSignaturePlacements())}
        />
      }
    >
      <PageView
        controller={pageView}
        {...annotationLayer}
        viewportOverlay={placements.map((placement) => (
          <PlacementInk
            key={placement.id}
            placement={placement}
            editedBoxes={editedBoxes}
            sharedViewport={pageView.sharedViewport}
          />
        ))}
      >
        {placements.map((placement) => (
          <PlacementControls
            key={placement.id}
            placement={placement}
            editedBoxes={editedBoxes}
            controller={pageView}
            isSelected={placement.id === editor.selectedId}
            onSelect={editor.selectPlacement}
            onRemove={editor.removePlacement}
          />
        ))}
      </PageView>
    </StackScreen>
  );
}
