import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasChanges } from '../../library/annotations/annotationChanges';
import { createAnnotationSession } from '../../library/annotations/annotationSession';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { StackScreen } from '../../ui/StackScreen';
import { spacing } from '../../ui/theme';
import { UndoRedoButtons } from '../../ui/UndoRedoButtons';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { DocumentLoader } from '../viewer/DocumentLoader';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { AnnotateToolbar } from './AnnotateToolbar';
import { AnnotationCanvas } from './AnnotationCanvas';
import { TextEntryBar } from './TextEntryBar';
import { INITIAL_TOOL_SETTINGS } from './toolSettings';
import { useSaveActions } from './useSaveActions';
import { useTextEntry } from './useTextEntry';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: "Annotations aren't saved until you tap Done.",
};

interface AnnotateEditorProps extends ScreenProps<'Annotate'> {
  source: DocumentSource;
}

function AnnotateEditor({ source, route, navigation }: AnnotateEditorProps): ReactElement {
  const { library } = useServices();
  const { reportError } = useOverlays();
  const isLargeText = useIsLargeText();
  const [session] = useState(() =>
    createAnnotationSession(library, source.document.id, reportError),
  );
  const state = useSyncExternalStore(session.addListener, session.getState);
  const [settings, setSettings] = useState(INITIAL_TOOL_SETTINGS);
  const entry = useTextEntry(source.info.pages, session);
  const isTyping = entry.annotation !== null;

  // The session receives typed text only after the engine has accepted it.
  const preview = state.annotations.find(({ id }) => id === entry.annotation?.id);
  const hasUnsavedWork =
    hasChanges(state.unsavedChanges) || entry.annotation?.text !== preview?.text;
  const allowLeaving = useDiscardConfirmation(hasUnsavedWork, DISCARD_QUESTION, session.discard);
  const { saveChanges, flattenAndSave } = useSaveActions(session, source.document, () => {
    allowLeaving();
    navigation.goBack();
  });

  const flattenButton = (
    <Button
      label={isLargeText ? 'Flatten' : 'Flatten & save'}
      variant="secondary"
      disabled={state.annotations.length === 0}
      onPress={flattenAndSave}
    />
  );
  const doneButton = <Button label="Done" onPress={saveChanges} />;
  // In a short window, a row of buttons below the tools would leave little of the page.
  const isShortWindow = useIsShortWindow();

  return (
    <StackScreen
      title="Annotate"
      hasPageIndicator
      headerActions={
        <View style={styles.headerActions}>
          <UndoRedoButtons
            onUndo={state.canUndo && !isTyping ? session.undo : undefined}
            onRedo={state.canRedo && !isTyping ? session.redo : undefined}
          />
          {isShortWindow && !isTyping && (
            <>
              {flattenButton}
              {doneButton}
            </>
          )}
        </View>
      }
      footer={
        entry.annotation ? (
          <TextEntryBar annotation={entry.annotation} entry={entry} />
        ) : (
          <>
            <AnnotateToolbar
              settings={settings}
              onChange={(changes) => setSettings({ ...settings, ...changes })}
            />
            {!isShortWindow && (
              <Footer>
                {flattenButton}
                {doneButton}
              </Footer>
            )}
          </>
        )
      }
    >
      <AnnotationCanvas
        source={source}
        initialPageIndex={route.params.pageIndex}
        session={session}
        settings={settings}
        entry={entry}
      />
    </StackScreen>
  );
}

export function AnnotateScreen(props: ScreenProps<'Annotate'>): ReactElement {
  return (
    <DocumentLoader documentId={props.route.params.documentId} title="Annotate">
      {(source) => <AnnotateEditor source={source} {...props} />}
    </DocumentLoader>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
