import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { savePlacedMarks } from '../../library/signatures/placedMarks';
import { canSaveSignature } from '../../library/signatures/savedSignatures';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { useSavedAnnotationLayer } from '../annotate/useSavedAnnotationLayer';
import { createFieldLayer } from '../forms/fieldLayer';
import { DYNAMIC_FORM_MESSAGE } from '../forms/fieldText';
import { useFieldOutlines } from '../forms/useFieldOutlines';
import { useForm } from '../forms/useForm';
import { DocumentLoader } from '../viewer/DocumentLoader';
import { combineLayers } from '../viewer/pageLayers';
import { PageView } from '../viewer/PageView';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { usePageView } from '../viewer/usePageView';
import { PlacementControls } from './PlacementControls';
import { PlacementInk } from './PlacementInk';
import { SignaturesSheet } from './SignaturesSheet';
import { SignatureTray } from './SignatureTray';
import { useApplyMarks } from './useApplyMarks';
import { useMarkActions } from './useMarkActions';
import { usePlacements } from './usePlacements';

interface SignEditorProps extends ScreenProps<'Sign'> {
  source: DocumentSource;
}

function SignEditor({ source, route, navigation }: SignEditorProps): ReactElement {
  const { documentId, pageIndex = 0, newSignatureId, widgetId } = route.params;
  const { library } = useServices();
  const { showSheet } = useOverlays();
  const runTask = useTask();
  const pageView = usePageView(source, pageIndex);
  const annotationLayer = useSavedAnnotationLayer(source, pageView);
  const form = useForm(source);
  const fieldLayer = createFieldLayer(form, useFieldOutlines(form), source.info.pages);
  const editor = usePlacements(source, pageView);
  const actions = useMarkActions(editor, form.fields);
  const { placements, editedBoxes, selected } = editor;

  const allowLeaving = useDiscardConfirmation(
    placements.length > 0,
    {
      title: 'Leave without applying?',
      message: "What you placed isn't part of the document until you tap Apply.",
    },
    () => savePlacedMarks(library, documentId, []),
  );
  const applyMarks = useApplyMarks(source, form, () => {
    allowLeaving();
    navigation.popTo('Viewer', { documentId });
  });

  const placeRequestedSignature = useEffectEvent(() => {
    navigation.setParams({ newSignatureId: undefined, widgetId: undefined });
    const field = form.fields.find(({ widget }) => widget.id === widgetId);
    const signature = newSignatureId && library.store.getRow('signatures', newSignatureId);
    if (signature) actions.addSignature(signature, field);
    else if (field) actions.signField(field);
  });
  const canPlace = pageView.isReady && (widgetId === undefined || !form.isLoading);
  useEffect(() => {
    if (canPlace && (newSignatureId ?? widgetId) !== undefined) placeRequestedSignature();
  }, [canPlace, newSignatureId, widgetId]);

  function openPad(): void {
    const targetId = actions.targetField?.widget.id;
    navigation.navigate('SignaturePad', { documentId, pageIndex, widgetId: targetId });
  }

  function showSignatures(): void {
    runTask(async () => {
      const opensPad = await showSheet<boolean>((close) => <SignaturesSheet onClose={close} />);
      if (opensPad) openPad();
    });
  }

  if (form.xfaKind === 'dynamic') {
    return (
      <StackScreen title="Sign">
        <EmptyState
          icon="file-alert-outline"
          title="This form can't be signed here"
          message={DYNAMIC_FORM_MESSAGE.message}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title="Sign"
      hasPageIndicator
      headerActions={
        <>
          {selected?.mark.text !== undefined && (
            <IconButton
              icon="pencil-outline"
              accessibilityLabel="Edit text"
              onPress={actions.editSelectedText}
            />
          )}
          <IconButton
            icon="playlist-edit"
            accessibilityLabel="Manage signatures"
            onPress={showSignatures}
          />
        </>
      }
      footer={
        <SignatureTray
          editor={editor}
          actions={actions}
          onNewSignature={() => (canSaveSignature(library) ? openPad() : showSignatures())}
          onApply={() => applyMarks(placements)}
        />
      }
    >
      <PageView
        controller={pageView}
        {...combineLayers([{ ...fieldLayer, onTap: actions.handlePageTap }, annotationLayer])}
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
            isSelected={placement === selected}
            onSelect={editor.selectPlacement}
            onCommit={editor.commitBox}
            onRemove={editor.removePlacement}
          />
        ))}
      </PageView>
    </StackScreen>
  );
}

export function SignScreen(props: ScreenProps<'Sign'>): ReactElement {
  return (
    <DocumentLoader documentId={props.route.params.documentId} title="Sign">
      {(source) => <SignEditor source={source} {...props} />}
    </DocumentLoader>
  );
}
