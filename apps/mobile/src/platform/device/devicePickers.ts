import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { FilePicker, ImagePicker, PickedFile, PickResult } from '../pickers';
import { convertImportError, hasNativeErrorCode } from './nativeErrors';
import { deleteAbandonedCopies } from './temporaryCopies';

function convertAsset({ uri, fileName }: ImagePickerAsset): PickedFile {
  return { uri, name: fileName ?? Paths.basename(uri) };
}

function convertResult({ canceled, assets }: ImagePickerResult): PickResult {
  return canceled ? { status: 'cancelled' } : { status: 'picked', files: assets.map(convertAsset) };
}

/** The system's photo picker runs in its own process and needs no permission. */
async function pickPhotos(maxCount: number): Promise<PickResult> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
    // At 1, both platforms copy the original bytes.
    quality: 1,
  }).catch((error) => {
    throw convertImportError(error);
  });
  return convertResult(result);
}

async function takePhoto(jpgQuality: number): Promise<PickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'permission_denied' };
  try {
    const result = await launchCameraAsync({ mediaTypes: 'images', quality: jpgQuality / 100 });
    return convertResult(result);
  } catch (error) {
    // Before Android 10, the launch also asks for the storage permission.
    if (!hasNativeErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) throw error;
    return { status: 'permission_denied' };
  }
}

export function createDeviceImagePicker(): ImagePicker {
  let isFirstCall = true;

  // Only the pending result tells which of the previous process's copies are still needed.
  async function getPendingPhotos(): Promise<PickedFile[]> {
    const result = await getPendingResultAsync();
    const photos = result && 'assets' in result ? (result.assets ?? []).map(convertAsset) : [];
    if (isFirstCall) deleteAbandonedCopies(photos.map(({ uri }) => uri));
    isFirstCall = false;
    return photos;
  }

  return { pickPhotos, takePhoto, getPendingPhotos };
}

export const deviceFilePicker: FilePicker = {
  async pickFiles({ mimeTypes, allowMultiple }) {
    const { assets } = await getDocumentAsync({
      type: [...mimeTypes],
      multiple: allowMultiple,
      // iOS already returns a copy. Android would download and copy the file on the UI thread.
      copyToCacheDirectory: false,
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
