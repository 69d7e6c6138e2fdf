import { useCallback } from 'react';

import { getSettings } from '../../library/settings';
import type { PickedFile } from '../../platform/pickers';
import { useServices } from '../../services/services';
import { useExplainPermission } from '../documents/useExplainPermission';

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
  const explainPermission = useExplainPermission();
  return useCallback(
    async (source, maxCount) => {
      const result = await (source === 'photos'
        ? platform.imagePicker.pickPhotos(maxCount)
        : platform.imagePicker.takePhoto(getSettings(library).jpgQuality));
      if (result.status === 'picked') return result.files;
      if (result.status === 'permission_denied') {
        await explainPermission(PERMISSION_EXPLANATIONS[source]);
      }
      return [];
    },
    [library, platform, explainPermission],
  );
}
