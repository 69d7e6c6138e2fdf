import { AppError } from '@paperdesk/contracts';
import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import Share from 'react-native-share';

import type { ExportedFile, FileExporter } from '../fileExporter';
import { createParentDirectory, deviceFileSystem, joinUri } from './deviceFileSystem';
import { copyRange, withHandle } from './fileHandles';
import { hasNativeErrorCode } from './nativeErrors';

/** react-native-share's Android file provider covers only the cache directory. */
const copyDirectory = new Directory(Paths.cache, 'exports');

/** Receiving apps take the name from the file itself, so each copy gets its own directory. */
async function createNamedCopy({ path, fileName }: ExportedFile): Promise<File> {
  const copy = new File(joinUri(copyDirectory, `${randomUUID()}/${fileName}`));
  try {
    await new File(deviceFileSystem.getUri(path)).copy(createParentDirectory(copy));
  } catch (cause) {
    throw new AppError('storage_full', `Cannot copy ${path} for export`, { cause });
  }
  return copy;
}

function deleteNamedCopy({ parentDirectory }: File): void {
  if (parentDirectory.exists) parentDirectory.delete();
}

async function withNamedCopy(
  file: ExportedFile,
  action: (copy: File) => Promise<unknown>,
): Promise<void> {
  const copy = await createNamedCopy(file);
  try {
    await action(copy);
  } finally {
    deleteNamedCopy(copy);
  }
}

async function saveWithDialog(source: File, mimeType: string): Promise<void> {
  const [{ uri, error }] = await saveDocuments({
    sourceUris: [source.uri],
    fileName: source.name,
    mimeType,
    copy: true,
  });
  if (error) throw new Error(`saveDocuments failed: ${error}`);
  if (Platform.OS !== 'android') return;

  // saveDocuments writes in mode "w", which does not truncate since Android 10. A longer file that
  // the user chose to replace would keep its tail.
  const destination = new File(uri);
  if (destination.size <= source.size) return;
  await withHandle(source, FileMode.ReadOnly, (input) =>
    withHandle(destination, FileMode.Truncate, (output) =>
      copyRange(input, output, { offset: 0, length: source.size }),
    ),
  );
}

/**
 * `printAsync` resolves as Android's dialog opens. The dialog reads the file again after each change
 * of options, and crashes the app if it is missing, so the copy stays until the app is active again.
 */
async function printOnAndroid(file: ExportedFile): Promise<void> {
  const copy = await createNamedCopy(file);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') finishJob();
  });
  function finishJob(): void {
    subscription.remove();
    deleteNamedCopy(copy);
  }
  try {
    await printAsync({ uri: copy.uri });
  } catch (error) {
    finishJob();
    throw error;
  }
}

async function printOnIos(file: ExportedFile): Promise<void> {
  try {
    await withNamedCopy(file, ({ uri }) => printAsync({ uri }));
  } catch (error) {
    if (!hasNativeErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}

export const deviceFileExporter: FileExporter = {
  // The copies stay on disk: on Android the receiving app reads them after the sheet has closed.
  async shareFiles(files) {
    const [firstFile] = files;
    if (firstFile && files.length === 1) {
      const { uri } = await createNamedCopy(firstFile);
      return shareAsync(uri, { mimeType: firstFile.mimeType });
    }
    const copies = await Promise.all(files.map(createNamedCopy));
    await Share.open({ urls: copies.map(({ uri }) => uri), failOnCancel: false });
  },

  async deleteShareCopies() {
    if (copyDirectory.exists) copyDirectory.delete();
  },

  async saveToDevice(file) {
    try {
      await withNamedCopy(file, (copy) => saveWithDialog(copy, file.mimeType));
      return 'saved';
    } catch (error) {
      if (hasNativeErrorCode(error, errorCodes.OPERATION_CANCELED)) return 'cancelled';
      throw error;
    }
  },

  printFile: Platform.OS === 'android' ? printOnAndroid : printOnIos,

  async saveToPhotos(files) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) return 'permission_denied';
    for (const file of files) await withNamedCopy(file, ({ uri }) => Asset.create(uri));
    return 'saved';
  },
};
