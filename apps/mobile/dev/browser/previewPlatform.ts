import { AppError } from '@paperdesk/contracts';

import type { ArchiveOptions, Archiver } from '../../src/platform/archiver';
import type { CrashReporter } from '../../src/platform/crashReporter';
import type { OpenDatabase } from '../../src/platform/database';
import type { FileSystem } from '../../src/platform/fileSystem';
import type { Lifecycle } from '../../src/platform/lifecycle';
import type { Platform } from '../../src/platform/platform';
import { downloadExporter } from './downloadExporter';
import { createDropInbox } from './dropInbox';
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

function createArchiveMethod(methodName: string): Archiver['createArchive'] {
  return (inputPath, outputPath, { signal, onProgress }: ArchiveOptions = {}) =>
    callAdapter<undefined>(methodName, [inputPath, outputPath], { signal, onProgress }).catch(
      (error) => {
        throw signal?.aborted ? new AppError('cancelled', `${methodName} was cancelled`) : error;
      },
    );
}

const archiver: Archiver = {
  createArchive: createArchiveMethod('createArchive'),
  getExtractedSize: createRemoteMethod('getExtractedSize'),
  extractArchive: createArchiveMethod('extractArchive'),
};

const crashReporter: CrashReporter = {
  sendReport: (report) => console.info('Crash report', report),
  setUncaughtErrorHandler() {},
  saveReport() {},
  takeSavedReport: () => null,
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
    archiver,
    crashReporter,
    engineTransport: createIframeTransport('/engine/index.html'),
    fileExporter: downloadExporter,
    filePicker: inputFilePicker,
    fileSystem,
    haptics: { playFeedback() {} },
    imageConverter: { convertToJpeg: createRemoteMethod('convertToJpeg') },
    imagePicker: inputImagePicker,
    inbox: createDropInbox(),
    lifecycle,
    network: {
      // The conversion server is on loopback, which is reachable without a network.
      isConnected: async () => true,
      uploadFile: (request, options) => callAdapter('uploadFile', [request], options),
    },
    openDatabase,
    copyToClipboard: (text) => navigator.clipboard.writeText(text),
    generateUuid: () => crypto.randomUUID(),
    getLocale() {
      const { locale } = new Intl.DateTimeFormat().resolvedOptions();
      return { languageTag: locale, regionCode: new Intl.Locale(locale).region ?? null };
    },
    hideInAppSwitcher: () => () => {},
    openSystemSettings: async () => alert('On a phone, this opens the system settings.'),
    async openUrl(url) {
      window.open(url, '_blank', 'noopener,noreferrer');
      return 'opened';
    },
  };
}
