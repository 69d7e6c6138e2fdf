import { Directory, Paths, type File } from 'expo-file-system';
import { Platform } from 'react-native';

/** The cache subdirectories of expo-image-picker and expo-image-manipulator. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

/** The iOS document picker copies into `tmp/<bundle identifier>-Inbox`. Android's makes no copy. */
function listDocumentPickerDirectories(): Directory[] {
  if (Platform.OS !== 'ios') return [];
  return listEntries(new Directory(Paths.document.parentDirectory, 'tmp'))
    .filter((entry) => entry instanceof Directory)
    .filter(({ name }) => name.endsWith('-Inbox'));
}

/** Deletes the copies that a picker made for a process that ended before it imported them. */
export function deleteAbandonedCopies(retainedUris: readonly string[]): void {
  const retainedNames = retainedUris.map((uri) => Paths.basename(uri));
  const directories = [
    ...CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)),
    ...listDocumentPickerDirectories(),
  ];
  for (const entry of directories.flatMap(listEntries)) {
    if (!retainedNames.includes(entry.name)) entry.delete();
  }
}

/** iOS spells its container both `/private/var/…` and `/var/…`. */
function isInAppContainer({ uri }: File): boolean {
  const removeAlias = (text: string): string => text.replace('file:///private/', 'file:///');
  const containerUri = Paths.document.parentDirectory.uri.replace(/\/?$/, '/');
  return removeAlias(uri).startsWith(removeAlias(containerUri));
}

/** Moves a temporary copy. Any other file is the user's original, which a move would delete. */
export async function transferFile(source: File, destination: File): Promise<void> {
  if (isInAppContainer(source)) return source.move(destination);
  await source.copy(destination);
  // On Android, `copy` transfers as many bytes as the descriptor's size, which is 0 if the content
  // provider serves a pipe. `bytes` reads to the end of the stream.
  if (destination.size === 0) destination.write(await source.bytes());
}
