import { useCallback } from 'react';

import { getSettings } from '../../library/settings';
import type { PickedFile } from '../../platform/pickers';
import { useServices } from '../../services/services';
import { useDialogs } from '../../ui/overlays/useDialogs';

export type PhotoSource = 'photos' | 'camera';

const PERMISSION_EXPLANATIONS = {
  photos: {
    title: 'Allow access to your photos',
    message:
      'Paperdesk needs it to turn the photos you choose into a PDF. They stay on this device. Turn on Photos in Settings, then try again.',
  },
  camera: {
    title: 'Allow access to the camera',
    message:
      'Paperdesk needs it to photograph your pages. The photos stay on this device. Turn on Camera in Settings, then try again.',
  },
};

/**
 * Returns a function that opens the photo picker or the camera. It resolves with no files if the
 * user cancels, or after it has explained a refused permission.
 */
export function usePickPhotos(): (source: PhotoSource, maxCount: number) => Promise<PickedFile[]> {
  const { library, platform } = useServices();
  const dialogs = useDialogs();
  return useCallback(
    async (source, maxCount) => {
      const result = await (source === 'photos'
        ? platform.imagePicker.pickPhotos(maxCount)
        : platform.imagePicker.takePhoto(getSettings(library).jpgQuality));
      if (result.status === 'picked') return result.files;
      if (result.status === 'permission_denied') {
        const shouldOpenSettings = await dialogs.confirmAction({
          ...PERMISSION_EXPLANATIONS[source],
          confirmLabel: 'Open Settings',
          cancelLabel: 'Not now',
        });
        if (shouldOpenSettings) await platform.openSystemSettings();
      }
      return [];
    },
    [library, platform, dialogs],
  );
}
