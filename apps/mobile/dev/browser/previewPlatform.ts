import type { OpenDatabase } from '../../src/platform/database';
import type { FileSystem } from '../../src/platform/fileSystem';
import type { Lifecycle } from '../../src/platform/lifecycle';
import type { Platform } from '../../src/platform/platform';
import { downloadExporter } from './downloadExporter';
import { inputFilePicker, inputImagePicker } from './filePickers';
import { createIframeTransport } from './iframeTransport';
import { callAdapter, getFileUrl } from './serverApi';

function createRemoteMethod<Result>(methodName: string): (...args: unknown[]) => Promise<Result> {
  return (...args) => callAdapter(methodName, args);
}

const fileSystem: FileSystem = {
  getUri: getFileUrl,
  getFileSize: createRemoteMethod('getFileSize'),
  getFreeBytes: createRemoteMethod('getFreeBytes'),
  listDirectory: createRemoteMethod('listDirectory'),
  readHeader: async (...args) => new Uint8Array(await callAdapter<number[]>('readHeader', args)),
  readText: createRemoteMethod('readText'),
  writeFile: createRemoteMethod('writeFile'),
  appendRanges: createRemoteMethod('appendRanges'),
  copyFile: createRemoteMethod('copyFile'),
  moveFile: createRemoteMethod('moveFile'),
  importFile: createRemoteMethod('importFile'),
  deletePath: createRemoteMethod('deletePath'),
};

const openDatabase: OpenDatabase = async (path) => {
  const connectionId = await callAdapter<string>('openDatabase', [path]);
  return {
    executeSql: (sql, parameters = []) =>
      callAdapter('executeSql', [connectionId, sql, parameters]),
    close: () => callAdapter('closeDatabase', [connectionId]),
  };
};

const lifecycle: Lifecycle = {
  getState: () => (document.hidden ? 'background' : 'active'),
  addStateListener(listener) {
    const notifyListener = (): void => listener(lifecycle.getState());
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
  addMemoryWarningListener: () => () => {},
};

export function createPreviewPlatform(): Platform {
  return {
    engineTransport: createIframeTransport('/engine/index.html'),
    fileExporter: downloadExporter,
    filePicker: inputFilePicker,
    fileSystem,
    haptics: { playFeedback() {} },
    imageConverter: { convertToJpeg: createRemoteMethod('convertToJpeg') },
    imagePicker: inputImagePicker,
    lifecycle,
    network: {
      // The conversion server is on loopback, which is reachable without a network.
      isConnected: async () => true,
      uploadFile: (request, options) => callAdapter('uploadFile', [request], options),
    },
    openDatabase,
    generateUuid: () => crypto.randomUUID(),
    getLocale() {
      const { locale } = new Intl.DateTimeFormat().resolvedOptions();
      return { languageTag: locale, regionCode: new Intl.Locale(locale).region ?? null };
    },
    openSystemSettings: async () => alert('On a phone, this opens the system settings.'),
  };
}
