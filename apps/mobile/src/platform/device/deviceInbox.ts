import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { Inbox, IncomingFile } from '../inbox';
import { createListenerSet } from '../listenerSet';
import { createParentDirectory } from './deviceFileSystem';
import { convertImportError } from './nativeErrors';
import { listEntries, transferFile } from './temporaryCopies';

interface FileSource {
  hasFiles(): boolean;
  takeFiles(): Promise<IncomingFile[]>;
}

const copyDirectory = new Directory(Paths.cache, 'incoming');

async function claimFile(source: File): Promise<string> {
  const copy = createParentDirectory(new File(copyDirectory, randomUUID()));
  await transferFile(source, copy);
  return copy.uri;
}

/**
 * iOS copies a document into `Documents/Inbox` and then opens its URL. The listing also finds the
 * documents whose URL arrived before JavaScript was listening.
 */
function createIosSource(openedUrls: string[]): FileSource {
  function listFiles(urls: readonly string[]): File[] {
    const openedFiles = urls.map((url) => new File(url));
    return [...openedFiles, ...listEntries(new Directory(Paths.document, 'Inbox'))]
      .filter((entry) => entry instanceof File)
      .filter((file) => file.exists);
  }

  return {
    hasFiles: () => listFiles(openedUrls).length > 0,
    async takeFiles() {
      const files: IncomingFile[] = [];
      for (const file of listFiles(openedUrls.splice(0))) {
        // A file that is listed twice has been moved by now.
        if (file.exists)
          files.push({ name: file.name, mimeType: null, uri: await claimFile(file) });
      }
      return files;
    },
  };
}

function getSharedUris(): string[] {
  return getSharedPayloads().map(({ value }) => value);
}

/** plugins/withIncomingIntents.cjs turns Open with into a share, which has the display names. */
const androidSource: FileSource = {
  // Resolving shared text would fetch it if it is a URL, and a file URI could name private storage.
  hasFiles() {
    const uris = getSharedUris();
    return uris.length > 0 && uris.every((uri) => uri.startsWith('content://'));
  },

  async takeFiles() {
    if (!androidSource.hasFiles()) return [];
    const takenUris = getSharedUris().join();
    try {
      const files: IncomingFile[] = [];
      for (const { contentUri, originalName, mimeType } of await getResolvedSharedPayloadsAsync()) {
        if (!contentUri) continue;
        const uri = await claimFile(new File(contentUri));
        files.push({ uri, name: originalName ?? '', mimeType: mimeType ?? null });
      }
      return files;
    } finally {
      // Another share may have arrived during the copy.
      if (getSharedUris().join() === takenUris) clearSharedPayloads();
    }
  },
};

/** Call it once per process. */
export function createDeviceInbox(): Inbox {
  const openedUrls: string[] = [];
  const { addListener, notifyListeners } = createListenerSet();
  const source = Platform.OS === 'ios' ? createIosSource(openedUrls) : androidSource;

  function receiveUrl(url: string | null): void {
    if (url?.startsWith('file:')) openedUrls.push(url);
    if (source.hasFiles()) notifyListeners();
  }

  if (copyDirectory.exists) copyDirectory.delete();
  Linking.addEventListener('url', ({ url }) => receiveUrl(url));
  Linking.getInitialURL().then(receiveUrl).catch(console.warn);

  return {
    addArrivalListener(listener) {
      if (source.hasFiles()) listener();
      return addListener(listener);
    },
    takeFiles: () =>
      source.takeFiles().catch((error) => {
        throw convertImportError(error);
      }),
  };
}
