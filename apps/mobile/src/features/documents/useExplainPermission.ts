import { useCallback } from 'react';

import { useServices } from '../../services/services';
import type { Message } from '../../ui/errorMessages';
import { useDialogs } from '../../ui/overlays/useDialogs';

type ExplainPermission = (explanation: Message) => Promise<void>;

/** Returns a function that explains a refused permission and offers to open the system settings. */
export function useExplainPermission(): ExplainPermission {
  const { platform } = useServices();
  const { confirmAction } = useDialogs();
  return useCallback(
    async (explanation) => {
      const shouldOpenSettings = await confirmAction({
        ...explanation,
        confirmLabel: 'Open Settings',
        cancelLabel: 'Not now',
      });
      if (shouldOpenSettings) await platform.openSystemSettings();
    },
    [platform, confirmAction],
  );
}
