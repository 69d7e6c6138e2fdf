import { randomUUID } from 'node:crypto';

import type { EngineTransport } from '@paperdesk/mobile/platform/engineTransport';
import type { Platform } from '@paperdesk/mobile/platform/platform';

import type { FakeDevice } from './fakeDevice';
import { createNodeArchiver } from './nodeArchiver';
import { openNodeDatabase } from './nodeDatabase';
import { createNodeFileSystem } from './nodeFileSystem';
import { createNodeImageConverter } from './nodeImageConverter';
import { createNodeNetwork } from './nodeNetwork';

/** Combines the Node adapters for `documentDirectory` with the stand-ins of `device`. */
export function createTestPlatform(
  documentDirectory: string,
  device: FakeDevice,
  engineTransport: EngineTransport,
): Platform {
  return {
    archiver: createNodeArchiver(documentDirectory),
    crashReporter: device.crashReporter,
    // A new object, so that a test's spy does not outlive the test on a shared transport.
    engineTransport: {
      loadPage: (listener) => engineTransport.loadPage(listener),
      sendMessage: (message) => engineTransport.sendMessage(message),
    },
    fileExporter: device.createFileExporter(documentDirectory),
    filePicker: device.filePicker,
    fileSystem: createNodeFileSystem(documentDirectory),
    haptics: device.haptics,
    imageConverter: createNodeImageConverter(documentDirectory),
    imagePicker: device.imagePicker,
    inbox: device.inbox,
    lifecycle: device.lifecycle,
    network: createNodeNetwork(documentDirectory, () => device.isConnected),
    openDatabase: (databasePath) => openNodeDatabase(documentDirectory, databasePath),
    copyToClipboard: async (text) => void (device.clipboardText = text),
    generateUuid: randomUUID,
    getLocale: () => ({ languageTag: 'en-GB', regionCode: 'GB' }),
    hideInAppSwitcher() {
      device.isHiddenInAppSwitcher = true;
      return () => void (device.isHiddenInAppSwitcher = false);
    },
    openSystemSettings: async () => void device.settingsOpenCount++,
    async openUrl(url) {
      device.openedUrls.push(url);
      return 'opened';
    },
  };
}
