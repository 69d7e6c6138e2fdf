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
import { Platform } from 'react-native';

import type { FilePicker, ImagePicker, PickedFile, PickResult } from '../pickers';
import { hasNativeErrorCode } from './nativeErrors';

function convertAsset({ uri, fileName }: ImagePickerAsset): PickedFile {
  return { uri, name: fileName ?? Paths.basename(uri) };
}

function convertResult({ canceled, assets }: ImagePickerResult): PickResult {
  return canceled ? { status: 'cancelled' } : { status: 'picked', files: assets.map(convertAsset) };
}

export const deviceImagePicker: ImagePicker = {
  // The system's photo picker runs in its own process and needs no permission.
  async pickPhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      // At 1, both platforms copy the original bytes.
      quality: 1,
    });
    return convertResult(result);
  },

  async takePhoto(jpgQuality) {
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
  },

  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []).map(convertAsset) : [];
  },
};

export const deviceFilePicker: FilePicker = {
  async pickFiles({ mimeTypes, allowMultiple }) {
    const { assets } = await getDocumentAsync({
      type: [...mimeTypes],
      multiple: allowMultiple,
      // iOS already returns a copy. Copying it again would leave the first copy on disk.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
