import { useEffect, useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import { lockAllDocuments } from '../../library/locking';
import { useServices } from '../../services/services';

/** Long enough to copy a value from another app, or to finish a share. */
const LOCK_TIMEOUT_MS = 60_000;

interface BackgroundLock {
  /** True while the screens must not be visible. */
  isCovered: boolean;
  /** An open, protected document whose password has to be entered again. */
  expiredDocumentId: string | undefined;
  renewDocument: (documentId: string) => void;
}

/** Hides unlocked documents in the app switcher, and expires them after time in the background. */
export function useBackgroundLock(): BackgroundLock {
  const { library, platform } = useServices();
  const [isInBackground, setIsInBackground] = useState(false);
  const [expiredIds, setExpiredIds] = useState<readonly string[]>([]);
  const hasUnlockedDocument = useSyncExternalStore(
    library.passwords.addListener,
    () => library.passwords.listDocumentIds().length > 0,
  );

  useEffect(
    () => (hasUnlockedDocument ? platform.hideInAppSwitcher() : undefined),
    [platform, hasUnlockedDocument],
  );

  useEffect(
    () =>
      library.passwords.addListener(() => {
        const unlockedIds = library.passwords.listDocumentIds();
        setExpiredIds((ids) => ids.filter((id) => unlockedIds.includes(id)));
      }),
    [library],
  );

  // Android can destroy the activity, and with it this state, while the process keeps the passwords.
  useEffect(() => () => lockAllDocuments(library), [library]);

  // Timers do not run in the background, so the time is compared on return.
  useEffect(() => {
    let backgroundStartMs: number | null = null;
    return platform.lifecycle.addStateListener((state) => {
      setIsInBackground(state === 'background');
      if (state === 'background') backgroundStartMs ??= Date.now();
      if (state === 'background' || backgroundStartMs === null) return;

      const elapsedMs = Date.now() - backgroundStartMs;
      backgroundStartMs = null;
      // A negative time means that the clock was set back.
      if (elapsedMs >= 0 && elapsedMs < LOCK_TIMEOUT_MS) return;
      const unlockedIds = library.passwords.listDocumentIds();
      if (unlockedIds.length > 0) Keyboard.dismiss();
      setExpiredIds(unlockedIds);
    });
  }, [library, platform]);

  return {
    isCovered: expiredIds.length > 0 || (isInBackground && hasUnlockedDocument),
    expiredDocumentId: expiredIds[0],
    renewDocument: (documentId) => setExpiredIds((ids) => ids.filter((id) => id !== documentId)),
  };
}
