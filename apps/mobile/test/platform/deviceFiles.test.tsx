// The adapters run over expo-file-system's own in-memory mock of its native module.
import { saveDocuments } from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileExporter } from '../../src/platform/device/deviceFileExporter';
import { deviceFileSystem as fileSystem } from '../../src/platform/device/deviceFileSystem';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({}));

const LEASE = { path: 'library/lease', fileName: 'Lease.pdf', mimeType: 'application/pdf' };

/** The characters that java.net.URI accepts in a path (RFC 2396, section 3.3). */
const STRICT_FILE_URI = /^file:\/\/([\w.!~*'():@&=+$,;/-]|%[\dA-F]{2})+$/;

beforeEach(async () => {
  await fileSystem.deletePath('library');
  await fileSystem.writeFile(LEASE.path, '0123456789', 'utf8');
});

test('appendRanges appends the ranges in order', async () => {
  await fileSystem.writeFile('library/output', btoa('>'), 'base64');

  await fileSystem.appendRanges('library/output', [
    { path: LEASE.path, offset: 7, length: 3 },
    { path: LEASE.path, offset: 1, length: 2 },
  ]);

  expect(await fileSystem.readText('library/output')).toBe('>78912');
});

test('appendRanges rejects a range that ends after its file', async () => {
  const ranges = [{ path: LEASE.path, offset: 7, length: 4 }];

  await expect(fileSystem.appendRanges('library/a/b', ranges)).rejects.toThrow('offset 11');
});

test('deletePath deletes a directory with its files', async () => {
  await fileSystem.deletePath('library');

  expect(await fileSystem.getFileSize(LEASE.path)).toBeNull();
  expect(await fileSystem.listDirectory('library')).toEqual([]);
});

test.each([
  ["deletes a picker's copy", Paths.cache.uri, false],
  ["keeps a content provider's original", 'content://media/images/', true],
])('importFile %s', async (_behavior, directoryUri, expectedToExist) => {
  new Directory(directoryUri).create({ intermediates: true, idempotent: true });
  const sourceUri = `${directoryUri}1`;
  new File(sourceUri).write('photo');

  await fileSystem.importFile(sourceUri, 'library/drafts/photo');

  expect(await fileSystem.readText('library/drafts/photo')).toBe('photo');
  expect(new File(sourceUri).exists).toBe(expectedToExist);
});

test.each(['Lease.pdf', 'Café [50%] #2.pdf', 'a%20b^{c}`.pdf', '契約書 🖋.pdf'])(
  'shareFiles shares a copy named %s at a valid URI',
  async (fileName) => {
    await deviceFileExporter.shareFiles([{ ...LEASE, fileName }]);

    const [uri] = shareAsync.mock.lastCall;
    expect(uri).toMatch(STRICT_FILE_URI);
    expect(new File(uri).name).toBe(fileName);
    expect(await new File(uri).text()).toBe('0123456789');
  },
);

test('deleteShareCopies deletes the shared copy', async () => {
  await deviceFileExporter.shareFiles([LEASE]);

  await deviceFileExporter.deleteShareCopies();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

test.each([
  ['saved', async () => [{ uri: 'content://downloads/document/1', error: null }]],
  ['cancelled', () => Promise.reject({ code: 'OPERATION_CANCELED' })],
])('saveToDevice leaves no copy when its result is %s', async (expectedResult, showDialog) => {
  saveDocuments.mockImplementation(showDialog);

  expect(await deviceFileExporter.saveToDevice(LEASE)).toBe(expectedResult);
  expect(new File(saveDocuments.mock.lastCall[0].sourceUris[0]).exists).toBe(false);
});

test('saveToDevice rejects if the dialog reports a failed write', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://downloads/document/1', error: 'No data' }]);

  await expect(deviceFileExporter.saveToDevice(LEASE)).rejects.toThrow('No data');
});
