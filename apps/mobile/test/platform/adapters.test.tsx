import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceDriver } from './deviceDriver';
import { phone, printing, saveDialog, sharing, writeNativeFile } from './nativeModules';
import { createStandInDriver } from './standInDriver';
import { describeStorageContract } from './storageContract';
import { describeSystemContract } from './systemContract';

describe.each([
  ['stand-ins', createStandInDriver],
  ['device adapters', createDeviceDriver],
])('the contract of the %s', (_name, createDriver) => {
  describe('storage', () => describeStorageContract(createDriver));
  describe('system', () => describeSystemContract(createDriver));
});

describe('device adapters', () => {
  const LEASE = { path: 'library/lease', fileName: 'Lease.pdf', mimeType: 'application/pdf' };
  const PHOTO = { name: 'IMG_1.jpg', content: 'photo' };

  /** The characters that both java.net.URI and Android's MimeTypeMap accept in a path. */
  const STRICT_FILE_URI = /^file:\/\/([\w.()/-]|%[\dA-F]{2})+$/;

  let driver, fileSystem, fileExporter, inbox;
  const hasExportedCopy = () => new File(phone.receivedFiles[0].uri).exists;

  beforeEach(async () => {
    driver = createDeviceDriver();
    ({ fileSystem, fileExporter, inbox } = driver.platform);
    await fileSystem.writeFile(LEASE.path, '0123456789', 'utf8');
  });

  test.each([
    ["deletes a picker's copy", `${Paths.cache.uri}1`, false],
    ['deletes a copy under the alias of the container', 'file:///private/mock/tmp/1', false],
    ["keeps a content provider's original", 'content://media/images/1', true],
    ["keeps another app's file", 'file:///mock-other/1', true],
  ])('importFile %s', async (_behavior, sourceUri, expectedToExist) => {
    await fileSystem.importFile(writeNativeFile(sourceUri, 'photo'), 'drafts/photo');

    expect(await fileSystem.readText('drafts/photo')).toBe('photo');
    expect(new File(sourceUri).exists).toBe(expectedToExist);
  });

  test.each([
    ['moveFile', 'library/documents/1.pdf', ['0123456789']],
    ['copyFile', 'library/documents/1.pdf', ['0123456789']],
    ['moveFile', 'tmp/1.pdf', []],
    ['copyFile', 'tmp/1.pdf', []],
  ])('%s to %s flushes %j', async (methodName, destinationPath, expectedContents) => {
    await fileSystem[methodName](LEASE.path, destinationPath);

    expect(phone.flushedContents).toEqual(expectedContents);
  });

  test('importFile reads all of a file that a content provider serves through a pipe', async () => {
    jest
      .spyOn(File.prototype, 'copy')
      .mockImplementationOnce(async (emptyCopy) => emptyCopy.create());

    await fileSystem.importFile(writeNativeFile('content://share/1', 'lease'), 'tmp/a');

    expect(await fileSystem.readText('tmp/a')).toBe('lease');
  });

  test('importFile gives unavailable_file for a file that is not downloaded', async () => {
    await expect(fileSystem.importFile('content://drive/offline', 'tmp/a')).rejects.toMatchObject({
      code: 'unavailable_file',
    });
  });

  test('the first start after a termination deletes the copies that pickers left', async () => {
    const { imagePicker, filePicker } = driver.platform;
    driver.selectFiles([PHOTO]);
    const [photo] = (await imagePicker.pickPhotos(1)).files;
    const [file] = await filePicker.pickFiles({ mimeTypes: [], allowMultiple: false });

    await imagePicker.getPendingPhotos();

    expect(new File(photo.uri).exists).toBe(false);
    // Android's file picker returns the original.
    expect(new File(file.uri).exists).toBe(Platform.OS === 'android');
  });

  test.each(['Café [50%] #2.pdf', 'a%20b^{c}`.pdf', '契約書 🖋.pdf', "Ann's lease!~.pdf"])(
    'shareFiles shares %s at a valid URI',
    async (fileName) => {
      await fileExporter.shareFiles([{ ...LEASE, fileName }]);

      expect(phone.receivedFiles).toMatchObject([
        { name: fileName, uri: expect.stringMatching(STRICT_FILE_URI) },
      ]);
    },
  );

  test('a shared copy exists until deleteShareCopies', async () => {
    await fileExporter.shareFiles([LEASE]);
    expect(hasExportedCopy()).toBe(true);

    await fileExporter.deleteShareCopies();

    expect(hasExportedCopy()).toBe(false);
  });

  test('saveToDevice leaves no copy', async () => {
    await fileExporter.saveToDevice(LEASE);

    expect(hasExportedCopy()).toBe(false);
  });

  test('a cancelled saveToDevice says so and leaves no copy', async () => {
    saveDialog.saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await fileExporter.saveToDevice(LEASE)).toBe('cancelled');
    expect(new File(saveDialog.saveDocuments.mock.lastCall[0].sourceUris[0]).exists).toBe(false);
  });

  test('saveToDevice rejects if the dialog reports a failed write', async () => {
    saveDialog.saveDocuments.mockResolvedValueOnce([{ uri: 'content://a/1', error: 'No data' }]);

    await expect(fileExporter.saveToDevice(LEASE)).rejects.toThrow('No data');
  });

  test('a failed printFile rejects and leaves no copy', async () => {
    printing.printAsync.mockRejectedValueOnce(new Error('No print service'));

    await expect(fileExporter.printFile(LEASE)).rejects.toThrow('No print service');
    expect(new File(printing.printAsync.mock.lastCall[0].uri).exists).toBe(false);
  });

  if (Platform.OS === 'ios') {
    test('a cancelled printFile resolves and leaves no copy', async () => {
      printing.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

      await fileExporter.printFile(LEASE);

      expect(new File(printing.printAsync.mock.lastCall[0].uri).exists).toBe(false);
    });

    test("opening a URL outside the container keeps the sender's file", async () => {
      const originalUri = writeNativeFile('file:///shared/Lease%202.pdf', 'lease');
      driver.openAppUrl(originalUri);

      expect(await inbox.takeFiles()).toMatchObject([{ name: 'Lease 2.pdf' }]);
      expect(new File(originalUri).exists).toBe(true);
    });
  }

  if (Platform.OS === 'android') {
    test('a printed copy exists until the print dialog has closed', async () => {
      await fileExporter.printFile(LEASE);
      driver.setLifecycleState('background');
      expect(hasExportedCopy()).toBe(true);

      driver.setLifecycleState('active');

      expect(hasExportedCopy()).toBe(false);
    });

    test("takeFiles keeps the sender's file", async () => {
      await driver.deliverFile(PHOTO);
      const [{ uri }] = phone.shareIntent;

      await inbox.takeFiles();

      expect(new File(uri).exists).toBe(true);
    });

    test('a share that arrives during takeFiles is kept for the next call', async () => {
      await driver.deliverFile(PHOTO);

      await Promise.all([inbox.takeFiles(), driver.deliverFile({ ...PHOTO, name: 'IMG_2.jpg' })]);

      expect(await inbox.takeFiles()).toMatchObject([{ name: 'IMG_2.jpg' }]);
    });

    test('an unreadable share is rejected once', async () => {
      phone.shareIntent = [{ uri: 'content://drive/offline', name: 'Lease.pdf' }];

      await expect(inbox.takeFiles()).rejects.toMatchObject({ code: 'unavailable_file' });
      expect(await inbox.takeFiles()).toEqual([]);
    });

    test.each(['shared text', `${Paths.document.uri}${LEASE.path}`])(
      'a share of %s is not resolved',
      async (uri) => {
        sharing.getResolvedSharedPayloadsAsync.mockClear();
        phone.shareIntent = [{ uri, name: 'Lease.pdf' }];

        expect(await inbox.takeFiles()).toEqual([]);
        expect(sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
      },
    );
  }
});
