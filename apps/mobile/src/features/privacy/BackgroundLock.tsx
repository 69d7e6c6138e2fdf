import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { lockAllDocuments } from '../../library/locking';
import { useServices } from '../../services/services';
import { OverlayProvider } from '../../ui/overlays/OverlayProvider';
import { useColors } from '../../ui/theme';
import { LockScreen } from './LockScreen';
import { useBackgroundLock } from './useBackgroundLock';

interface BackgroundLockProps {
  onError: (error: unknown) => void;
  /** The screens and their overlays. */
  children: ReactNode;
}

/**
 * Covers `children` until the password of each expired document is entered again. They stay
 * mounted, because the unsaved edits of a protected document exist only in their memory.
 */
export function BackgroundLock({ onError, children }: BackgroundLockProps): ReactElement {
  const { library } = useServices();
  const colors = useColors();
  const { isCovered, expiredDocumentId, renewDocument } = useBackgroundLock();
  const [screensKey, setScreensKey] = useState(0);

  // Going back would show the document behind an editor's own confirmation.
  function closeScreens(): void {
    setScreensKey(screensKey + 1);
    lockAllDocuments(library);
  }

  return (
    <>
      <View key={screensKey} collapsable={false} aria-hidden={isCovered} style={styles.screens}>
        {children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
          {expiredDocumentId !== undefined && (
            <OverlayProvider key={expiredDocumentId} onError={onError}>
              <LockScreen
                documentId={expiredDocumentId}
                onUnlock={() => renewDocument(expiredDocumentId)}
                onClose={closeScreens}
              />
            </OverlayProvider>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
