import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { Platform } from '../platform';
import { hideInAppSwitcher } from './deviceAppSwitcher';
import { deviceArchiver } from './deviceArchiver';
import { openDeviceDatabase } from './deviceDatabase';
import { deviceFileExporter } from './deviceFileExporter';
import { deviceFileSystem } from './deviceFileSystem';
import { deviceHaptics } from './deviceHaptics';
import { deviceImageConverter } from './deviceImageConverter';
import { createDeviceInbox } from './deviceInbox';
import { deviceLifecycle } from './deviceLifecycle';
import { createDeviceNetwork } from './deviceNetwork';
import { createDeviceImagePicker, deviceFilePicker } from './devicePickers';

/** Adds the adapters that need no configuration. Call it once per process. */
export function createDevicePlatform(
  configuredAdapters: Pick<Platform, 'crashReporter' | 'engineTransport'>,
): Platform {
  return {
    ...configuredAdapters,
    archiver: deviceArchiver,
    fileExporter: deviceFileExporter,
    filePicker: deviceFilePicker,
    fileSystem: deviceFileSystem,
    haptics: deviceHaptics,
    imageConverter: deviceImageConverter,
    imagePicker: createDeviceImagePicker(),
    inbox: createDeviceInbox(),
    lifecycle: deviceLifecycle,
    network: createDeviceNetwork(deviceFileSystem),
    openDatabase: openDeviceDatabase,
    copyToClipboard: async (text) => void (await setStringAsync(text)),
    generateUuid: randomUUID,
    getLocale: () => getLocales()[0],
    hideInAppSwitcher,
    openSystemSettings: () => Linking.openSettings(),
    // `canOpenURL` is false for every scheme that the app does not declare in advance.
    openUrl: (url) =>
      Linking.openURL(url).then(
        () => 'opened',
        () => 'unsupported',
      ),
  };
}
