import { readFileSync } from 'node:fs';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { waitFor } from '@testing-library/react-native';

import { NO_REPLY, startStandInServer } from '../conversion/standInServer';

const FILES = [
  { name: 'Café [50%] #2.pdf', content: 'first' },
  { name: '契約書 🖋.pdf', content: 'second' },
];
const EXPORTS = FILES.map(({ name }, index) => ({
  path: `library/${index}`,
  fileName: name,
  mimeType: 'application/pdf',
}));

/** Declares the tests of the capabilities that involve the user or another app. */
export function describeSystemContract(createDriver) {
  let driver, platform;
  beforeEach(async () => {
    driver = createDriver();
    platform = driver.platform;
    for (const [index, { path }] of EXPORTS.entries()) {
      await platform.fileSystem.writeFile(path, FILES[index].content, 'utf8');
    }
  });

  function importFiles(pickedFiles) {
    return Promise.all(
      pickedFiles.map(async ({ uri, name }, index) => {
        await platform.fileSystem.importFile(uri, `tmp/${index}`);
        return { name, content: await platform.fileSystem.readText(`tmp/${index}`) };
      }),
    );
  }

  describe('pickers', () => {
    const PICK_OPTIONS = { mimeTypes: ['application/pdf'], allowMultiple: true };

    test('pickFiles returns the selection in order, ready to import', async () => {
      driver.selectFiles(FILES);

      expect(await importFiles(await platform.filePicker.pickFiles(PICK_OPTIONS))).toEqual(FILES);
    });

    test('a cancelled pickFiles returns no files', async () => {
      expect(await platform.filePicker.pickFiles(PICK_OPTIONS)).toEqual([]);
    });

    test.each(['pickPhotos', 'takePhoto'])(
      '%s(1) returns one photo, ready to import',
      async (methodName) => {
        driver.selectFiles(FILES);

        const { files } = await platform.imagePicker[methodName](1);

        expect(await importFiles(files)).toEqual([FILES[0]]);
      },
    );

    test.each(['pickPhotos', 'takePhoto'])('%s reports a cancellation', async (methodName) => {
      expect(await platform.imagePicker[methodName](1)).toEqual({ status: 'cancelled' });
    });

    test('takePhoto reports a refused permission', async () => {
      driver.state.isPermissionGranted = false;

      expect(await platform.imagePicker.takePhoto(85)).toEqual({ status: 'permission_denied' });
    });

    test('getPendingPhotos returns a photo once', async () => {
      await driver.setPendingPhoto(FILES[0]);

      const photos = await platform.imagePicker.getPendingPhotos();

      expect(await platform.imagePicker.getPendingPhotos()).toEqual([]);
      expect(await importFiles(photos)).toEqual([FILES[0]]);
    });
  });

  describe('FileExporter', () => {
    test.each([
      ['shareFiles', [EXPORTS[0]], undefined],
      ['shareFiles', EXPORTS, undefined],
      ['saveToDevice', EXPORTS[0], 'saved'],
      ['saveToPhotos', EXPORTS, 'saved'],
      ['saveToPhotos', [], 'saved'],
      ['printFile', EXPORTS[0], undefined],
    ])('%s delivers each name and content (%#)', async (methodName, argument, expectedResult) => {
      expect(await platform.fileExporter[methodName](argument)).toBe(expectedResult);
      expect(driver.getReceivedFiles()).toEqual(FILES.slice(0, [argument].flat().length));
    });

    test('saveToPhotos reports a refused permission', async () => {
      driver.state.isPermissionGranted = false;

      expect(await platform.fileExporter.saveToPhotos(EXPORTS)).toBe('permission_denied');
    });
  });

  describe('Inbox', () => {
    test('a listener is called when a file arrives, and not before', async () => {
      const listener = jest.fn();
      platform.inbox.addArrivalListener(listener);
      expect(listener).not.toHaveBeenCalled();

      await driver.deliverFile(FILES[0]);

      expect(listener).toHaveBeenCalled();
    });

    test('a new listener is called for a file that is already waiting', async () => {
      const listener = jest.fn();
      await driver.deliverFile(FILES[0]);

      platform.inbox.addArrivalListener(listener);

      expect(listener).toHaveBeenCalled();
    });

    test.each(FILES)('takeFiles returns $name once, ready to import', async (file) => {
      await driver.deliverFile(file);

      const files = await platform.inbox.takeFiles();

      expect(await platform.inbox.takeFiles()).toEqual([]);
      expect(await importFiles(files)).toEqual([file]);
    });
  });

  describe('Network', () => {
    let server;
    beforeEach(async () => void (server = await startStandInServer()));
    afterEach(() => server.stop());

    const uploadFile = (signal) =>
      platform.network.uploadFile(
        {
          url: server.url,
          headers: { 'X-Test': 'a' },
          fields: {},
          file: EXPORTS[0],
          responsePath: 'tmp/body',
        },
        { signal, onProgress() {} },
      );

    test.each([true, false])('isConnected reports %s', async (isConnected) => {
      driver.state.isConnected = isConnected;

      expect(await platform.network.isConnected()).toBe(isConnected);
    });

    test('uploadFile sends the file and stores the response, whatever its status', async () => {
      server.queueReply({ status: 429, headers: { 'Retry-After': '7' }, body: 'busy' });

      const response = await uploadFile(new AbortController().signal);

      expect(server.requests[0].headers['x-test']).toBe('a');
      expect(String(server.requests[0].body)).toContain('first');
      expect(response).toEqual({ status: 429, retryAfter: '7' });
      expect(await platform.fileSystem.readText('tmp/body')).toBe('busy');
    });

    test('uploadFile rejects when its signal is aborted', async () => {
      const controller = new AbortController();
      server.queueReply(NO_REPLY);
      const upload = uploadFile(controller.signal);
      await waitFor(() => expect(server.requests).toHaveLength(1));

      controller.abort();

      await expect(upload).rejects.toBeDefined();
    });
  });

  describe('image converter', () => {
    test('convertToJpeg writes a JPEG into a new directory', async () => {
      const heicBase64 = readFileSync(getFixturePath('red-square.heic'), 'base64');
      await platform.fileSystem.writeFile('tmp/photo', heicBase64, 'base64');

      await platform.imageConverter.convertToJpeg('tmp/photo', 'drafts/photo', 85);

      const header = await platform.fileSystem.readHeader('drafts/photo', 3);
      expect([...header]).toEqual([0xff, 0xd8, 0xff]);
    });

    test('convertToJpeg rejects a file that is not an image, and writes nothing', async () => {
      const conversion = platform.imageConverter.convertToJpeg(EXPORTS[0].path, 'drafts/photo', 85);

      await expect(conversion).rejects.toBeDefined();
      expect(await platform.fileSystem.listDirectory('drafts')).toEqual([]);
    });
  });

  test('each haptic event plays a different feedback', () => {
    const events = ['dragStart', 'drop', 'success', 'error'];

    for (const event of events) platform.haptics.playFeedback(event);

    expect(new Set(driver.state.hapticEvents).size).toBe(events.length);
  });

  test('a lifecycle listener receives each state until it is removed', () => {
    const states = [];
    const removeListener = platform.lifecycle.addStateListener((state) => states.push(state));

    driver.setLifecycleState('inactive');
    removeListener();
    driver.setLifecycleState('background');

    expect(states).toEqual(['inactive']);
    expect(platform.lifecycle.getState()).toBe('background');
  });

  test('a memory warning reaches its listener', () => {
    const listener = jest.fn();
    platform.lifecycle.addMemoryWarningListener(listener);

    driver.emitMemoryWarning();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('the app is hidden in the app switcher until it is shown again', () => {
    const showApp = platform.hideInAppSwitcher();
    expect(driver.state.isHiddenInAppSwitcher).toBe(true);

    showApp();

    expect(driver.state.isHiddenInAppSwitcher).toBe(false);
  });

  test('copyToClipboard sets the text', async () => {
    await platform.copyToClipboard('Café');

    expect(driver.state.clipboardText).toBe('Café');
  });

  test('openUrl passes the URL to the system', async () => {
    expect(await platform.openUrl('tel:123')).toBe('opened');
    expect(driver.openedUrls).toEqual(['tel:123']);
  });
}
