// Each mock follows the library's Swift and Kotlin source. Files are in expo-file-system's own
// in-memory mock.
import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';
import Sqlite from 'libsql';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

function createPhoneState() {
  return {
    /** The user's choice in the next picker. Null cancels it. */
    selection: null,
    pendingResult: null,
    shareIntent: [],
    isPermissionGranted: true,
    isConnected: true,
    isHiddenInAppSwitcher: false,
    clipboardText: '',
    receivedFiles: [],
    flushedContents: [],
    hapticEvents: [],
  };
}

export const phone = createPhoneState();

export function resetPhone() {
  Object.assign(phone, createPhoneState());
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

export function writeNativeFile(uri: string, content: string | Uint8Array) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return uri;
}

function receiveFile(uri: string) {
  const file = new File(uri);
  phone.receivedFiles.push({ name: file.name, content: file.textSync(), uri });
}

async function launchImagePicker({ selectionLimit = 1 }) {
  if (phone.selection === null) return { canceled: true, assets: null };
  const assets = phone.selection.slice(0, selectionLimit).map(({ name, content }) => ({
    uri: writeNativeFile(`${Paths.cache.uri}ImagePicker/${randomUUID()}.jpg`, content),
    fileName: name,
  }));
  return { canceled: false, assets };
}

const requestPermission = async () => ({ granted: phone.isPermissionGranted });

export const imagePicker = {
  launchImageLibraryAsync: launchImagePicker,
  launchCameraAsync: launchImagePicker,
  requestCameraPermissionsAsync: requestPermission,
  async getPendingResultAsync() {
    const result = phone.pendingResult;
    phone.pendingResult = null;
    return result;
  },
};

export const documentPicker = {
  async getDocumentAsync() {
    if (phone.selection === null) return { canceled: true, assets: null };
    const directoryUri = isIos
      ? 'file:///mock/tmp/app.paperdesk-Inbox'
      : 'content://drive/document';
    const assets = phone.selection.map(({ name, content }) => ({
      uri: writeNativeFile(`${directoryUri}/${randomUUID()}`, content),
      name,
    }));
    return { canceled: false, assets };
  },
};

export const saveDialog = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(async ({ sourceUris }) => {
    sourceUris.forEach(receiveFile);
    return [{ uri: 'content://downloads/document/1', error: null }];
  }),
};

export const sharing = {
  shareAsync: async (uri) => receiveFile(uri),
  getSharedPayloads() {
    if (isIos) throw new Error('Failed to resolve the app group id');
    return phone.shareIntent.map(({ uri }) => ({ value: uri, shareType: 'file' }));
  },
  // A failed copy is only logged, and its payload names a file that does not exist.
  getResolvedSharedPayloadsAsync: jest.fn(async () =>
    phone.shareIntent.map(({ uri, name }) => {
      const contentUri = `${Paths.cache.uri}expo-sharing/${randomUUID()}/${encodeURIComponent(name)}`;
      if (new File(uri).exists) writeNativeFile(contentUri, new File(uri).textSync());
      return {
        value: uri,
        contentUri: contentUri.replace('file:///', 'file:/'),
        originalName: name,
      };
    }),
  ),
  clearSharedPayloads() {
    phone.shareIntent = [];
    const directory = new Directory(Paths.cache, 'expo-sharing');
    if (directory.exists) directory.delete();
  },
};

export const multipleSharing = { open: async ({ urls }) => urls.forEach(receiveFile) };

export const mediaLibrary = {
  requestPermissionsAsync: requestPermission,
  Asset: { create: async (uri) => receiveFile(uri) },
};

export const printing = { printAsync: jest.fn(async ({ uri }) => receiveFile(uri)) };

export const clipboard = { setStringAsync: async (text) => Boolean((phone.clipboardText = text)) };

export const network = {
  NetworkStateType: { NONE: 'NONE' },
  getNetworkStateAsync: async () => ({ type: phone.isConnected ? 'WIFI' : 'NONE' }),
};

const setHidden = (isHidden) => async () => void (phone.isHiddenInAppSwitcher = isHidden);

export const screenCapture = isIos
  ? {
      enableAppSwitcherProtectionAsync: setHidden(true),
      disableAppSwitcherProtectionAsync: setHidden(false),
    }
  : { preventScreenCaptureAsync: setHidden(true), allowScreenCaptureAsync: setHidden(false) };

export const flushing = {
  fileFlush: { flushFile: async (uri) => phone.flushedContents.push(new File(uri).textSync()) },
};

export const haptics = {
  ...jest.requireActual('expo-haptics'),
  impactAsync: async (style) => phone.hapticEvents.push(style),
  notificationAsync: async (type) => phone.hapticEvents.push(type),
};

/** Decodes nothing: it checks the input's brand, and writes only the signature of a JPEG. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (inputUri) => ({
      release() {},
      async renderAsync() {
        if (!new File(inputUri).textSync().includes('ftyp')) throw new Error('Corrupted image');
        return { release() {}, saveAsync: saveJpeg };
      },
    }),
  },
};

async function saveJpeg() {
  const uri = `${Paths.cache.uri}ImageManipulator/${randomUUID()}.jpg`;
  return { uri: writeNativeFile(uri, Uint8Array.of(0xff, 0xd8, 0xff)) };
}

export const sqlite = {
  async openDatabaseAsync() {
    const connection = new Sqlite(':memory:');
    return {
      getAllAsync: async (sql, parameters) => connection.prepare(sql).all(parameters),
      closeAsync: async () => void connection.close(),
    };
  },
};
