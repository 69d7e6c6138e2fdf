import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { App } from './src/App';
import { openDeviceDatabase } from './src/platform/device/deviceDatabase';
import { deviceFileExporter } from './src/platform/device/deviceFileExporter';
import { deviceFileSystem } from './src/platform/device/deviceFileSystem';
import { deviceHaptics } from './src/platform/device/deviceHaptics';
import { deviceImageConverter } from './src/platform/device/deviceImageConverter';
import { deviceLifecycle } from './src/platform/device/deviceLifecycle';
import { createDeviceNetwork } from './src/platform/device/deviceNetwork';
import { deviceFilePicker, deviceImagePicker } from './src/platform/device/devicePickers';
import { EngineWebView } from './src/platform/device/engine/EngineWebView';
import { createWebViewTransport } from './src/platform/device/engine/webViewTransport';
import type { Platform } from './src/platform/platform';

/** Expo inlines the value. app.config.ts refuses to build a release without it. */
const SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

const engineTransport = createWebViewTransport();

const platform: Platform = {
  engineTransport,
  fileExporter: deviceFileExporter,
  filePicker: deviceFilePicker,
  fileSystem: deviceFileSystem,
  haptics: deviceHaptics,
  imageConverter: deviceImageConverter,
  imagePicker: deviceImagePicker,
  lifecycle: deviceLifecycle,
  network: createDeviceNetwork(deviceFileSystem),
  openDatabase: openDeviceDatabase,
  generateUuid: randomUUID,
  getLocale: () => getLocales()[0],
  openSystemSettings: () => Linking.openSettings(),
};

function Root(): ReactElement {
  return (
    <>
      <EngineWebView transport={engineTransport} />
      <App platform={platform} serverUrl={SERVER_URL} onReady={SplashScreen.hide} />
    </>
  );
}

void SplashScreen.preventAutoHideAsync();
registerRootComponent(Root);
