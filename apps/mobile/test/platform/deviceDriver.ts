import { randomUUID } from 'node:crypto';

import { Paths } from 'expo-file-system';
import { AppState, Linking, NativeModules, Platform } from 'react-native';

import { createDevicePlatform } from '../../src/platform/device/devicePlatform';
import { nativeArchiver } from './nativeArchiver';
import { imagePicker, phone, resetPhone, writeNativeFile } from './nativeModules';
import { installNativeNetworking } from './nativeNetworking';

jest.mock(
  '../../src/platform/device/fileFlush',
  () => jest.requireActual('./nativeModules').flushing,
);
jest.mock('@react-native-documents/picker', () => jest.requireActual('./nativeModules').saveDialog);
jest.mock('expo-clipboard', () => jest.requireActual('./nativeModules').clipboard);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => jest.requireActual('./nativeModules').documentPicker);
jest.mock('expo-haptics', () => jest.requireActual('./nativeModules').haptics);
jest.mock('expo-image-manipulator', () => jest.requireActual('./nativeModules').imageManipulator);
jest.mock('expo-image-picker', () => jest.requireActual('./nativeModules').imagePicker);
jest.mock('expo-media-library', () => jest.requireActual('./nativeModules').mediaLibrary);
jest.mock('expo-network', () => jest.requireActual('./nativeModules').network);
jest.mock('expo-print', () => jest.requireActual('./nativeModules').printing);
jest.mock('expo-screen-capture', () => jest.requireActual('./nativeModules').screenCapture);
jest.mock('expo-sharing', () => jest.requireActual('./nativeModules').sharing);
jest.mock('expo-sqlite', () => jest.requireActual('./nativeModules').sqlite);
jest.mock('react-native-share', () => jest.requireActual('./nativeModules').multipleSharing);

/** Gives one of the preset's mock emitters working subscriptions. Returns its `emit` function. */
function connectEmitter(emitter) {
  const subscriptions = new Set();
  emitter.addEventListener = (eventName, listener) => {
    const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  };
  return (name, event) =>
    subscriptions.forEach(({ eventName, listener }) => eventName === name && listener(event));
}

/** Does what the system does before it tells the app about a file. Returns the URL of that event. */
function storeIncomingFile({ name, content }) {
  if (Platform.OS === 'ios') {
    return writeNativeFile(`${Paths.document.uri}Inbox/${encodeURIComponent(name)}`, content);
  }
  phone.shareIntent = [{ name, uri: writeNativeFile(`content://mail/${randomUUID()}`, content) }];
  return 'app.paperdesk.mobile://expo-sharing';
}

/** The device adapters over their mocked native modules. */
export function createDeviceDriver() {
  resetPhone();
  installNativeNetworking();
  NativeModules.RNZipArchive = nativeArchiver;
  const openedUrls = [];
  const emitAppState = connectEmitter(AppState);
  const emitLinking = connectEmitter(Linking);
  Linking.getInitialURL = async () => null;
  Linking.openURL = async (url) => openedUrls.push(url);

  return {
    platform: createDevicePlatform({}),
    state: phone,
    openedUrls,
    selectFiles: (files) => void (phone.selection = files),
    async setPendingPhoto(photo) {
      phone.selection = [photo];
      phone.pendingResult = await imagePicker.launchCameraAsync({});
    },
    deliverFile: async (file) => emitLinking('url', { url: storeIncomingFile(file) }),
    openAppUrl: (url) => emitLinking('url', { url }),
    getReceivedFiles: () => phone.receivedFiles.map(({ name, content }) => ({ name, content })),
    setLifecycleState(state) {
      AppState.currentState = state;
      emitAppState('change', state);
    },
    emitMemoryWarning: () => emitAppState('memoryWarning'),
  };
}
