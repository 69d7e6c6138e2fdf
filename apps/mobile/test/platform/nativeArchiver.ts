// The native module of react-native-zip-archive, with JSON in place of the ZIP format.
import { pathToFileURL } from 'node:url';

import { Directory, File } from 'expo-file-system';
import { DeviceEventEmitter } from 'react-native';

import { writeNativeFile } from './nativeModules';

let isCancelled = false;

const getUri = (nativePath: string) => pathToFileURL(nativePath).href;
const readEntries = (archivePath) => JSON.parse(new File(getUri(archivePath)).textSync());

function finishEntry(progress: number) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
  if (isCancelled) throw Object.assign(new Error('Operation cancelled'), { code: 'ERR_CANCELLED' });
}

export const nativeArchiver = {
  addListener() {},
  removeListeners() {},
  cancel: async () => void (isCancelled = true),
  async zipFolder(sourcePath, archivePath) {
    isCancelled = false;
    const entries = new Directory(getUri(sourcePath)).list().map((file, index, { length }) => {
      finishEntry((index + 1) / length);
      return [file.name, file.textSync()];
    });
    new File(getUri(archivePath)).write(JSON.stringify(entries));
  },
  getUncompressedSize: async (archivePath) =>
    readEntries(archivePath).reduce((sum, [, content]) => sum + content.length, 0),
  async unzip(archivePath, outputPath) {
    isCancelled = false;
    readEntries(archivePath).forEach(([name, content], index, { length }) => {
      writeNativeFile(getUri(`${outputPath}/${name}`), content);
      finishEntry((index + 1) / length);
    });
  },
};
