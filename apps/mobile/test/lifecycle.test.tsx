import { rmSync } from 'node:fs';
import path from 'node:path';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { getColorName } from '@paperdesk/test-support/testImages';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { LibraryStore } from '../src/library/store';
import { addBox, startAnnotating, waitForViewer } from './annotate/annotateActions';
import { writeSamplePhotos } from './images/samplePhotos';
import { pressButton, pressTab } from './support/actions';
import { enterPassword, shareDocument } from './support/documentActions';
import { renderApp } from './support/renderApp';
import { listDocumentPaths } from './support/storedDocuments';
import { waitForFrames } from './support/waitForFrames';
import { openDocument, pressDocument } from './viewer/viewerActions';

const PASSWORD = 'correct horse';
const SOURCE_PATH = getFixturePath('one-page.pdf');
let photos;
let app;

beforeAll(async () => void (photos = await writeSamplePhotos()));
afterAll(() => rmSync(photos.directory, { recursive: true }));

/** Delays the next call of the method. Resolves, once it is made, with the function that resumes it. */
function suspendNextCall(adapter, methodName) {
  const method = adapter[methodName];
  return new Promise((onSuspended) => {
    jest.spyOn(adapter, methodName).mockImplementationOnce(async (...args) => {
      await new Promise(onSuspended);
      return method(...args);
    });
  });
}

function enterBackground() {
  act(() => app.device.setLifecycleState('background'));
}

function enterForeground(elapsedMs) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + elapsedMs);
  act(() => {
    app.device.setLifecycleState('active');
    clock.mockRestore();
  });
}

describe('creating a PDF', () => {
  beforeEach(async () => {
    app = await renderApp();
    app.device.queuePhotos(photos.red, photos.green);
    await pressTab('Create');
    await pressButton('From photos');
    await screen.findByRole('button', { name: 'Create PDF' });
  });

  async function expectOnePdf(expectedColors) {
    await screen.findByTestId('page-image-0');
    const [pdfPath, ...otherPaths] = listDocumentPaths(app);
    const colors = expectedColors.map((_, pageIndex) =>
      getColorName(renderWithPoppler(pdfPath, { pageIndex })),
    );
    expect(colors).toEqual(expectedColors);
    expect([...getQpdfWarnings(pdfPath), ...otherPaths]).toEqual([]);
  }

  async function startSuspendedWrite() {
    const suspension = suspendNextCall(app.platform.fileSystem, 'writeFile');
    await pressButton('Create PDF');
    return suspension;
  }

  test('continues after an hour in the background', async () => {
    const resumeWrite = await startSuspendedWrite();

    enterBackground();
    enterForeground(3_600_000);
    resumeWrite();

    await expectOnePdf(['red', 'green']);
  });

  test("is repeated if the WebView's process ends in the middle of the write", async () => {
    const resumeWrite = await startSuspendedWrite();

    await app.terminateEnginePage();
    resumeWrite();

    await expectOnePdf(['red', 'green']);
  });

  test('continues after a memory warning', async () => {
    const resumeWrite = await startSuspendedWrite();

    act(() => app.device.emitMemoryWarning());
    resumeWrite();

    await expectOnePdf(['red', 'green']);
  });

  test('keeps every photo if the process ends while the camera is open', async () => {
    app.device.pendingPhotos = [photos.blue];

    await app.restart();

    await screen.findByRole('button', { name: 'Rotate page 3' });
    await pressButton('Create PDF');
    await expectOnePdf(['red', 'green', 'blue']);
  });

  test('happens once after repeated taps', async () => {
    const button = screen.getByRole('button', { name: 'Create PDF' });

    for (let tapIndex = 0; tapIndex < 3; tapIndex++) fireEvent.press(button);

    await expectOnePdf(['red', 'green']);
  });
});

test('rotation keeps an unsaved annotation', async () => {
  app = await renderApp({ documents: [{ sourcePath: SOURCE_PATH, name: 'Lease' }] });
  await openDocument('Lease');
  await startAnnotating();
  await addBox('Text', [100, 200], 'Agreed');
  const portrait = Dimensions.get('window');

  for (const window of [
    { ...portrait, width: portrait.height, height: portrait.width },
    portrait,
  ]) {
    act(() => Dimensions.set({ window, screen: window }));
    await waitForFrames();
  }

  await pressButton('Done');
  await waitForViewer();
  expect(extractText(await shareDocument(app))).toContain('Agreed');
});

describe('an open protected document', () => {
  const LOCKED_TITLE = 'This document is locked';

  async function unlockAfterTimeout(password = PASSWORD) {
    enterBackground();
    enterForeground(60_000);
    await pressButton('Enter password');
    await enterPassword(password);
  }

  beforeEach(async () => {
    const sourcePath = path.join(photos.directory, 'protected.pdf');
    encryptWithQpdf(SOURCE_PATH, sourcePath, PASSWORD);
    app = await renderApp({ documents: [{ sourcePath, name: 'Lease', password: PASSWORD }] });
    await pressDocument('Lease');
    await enterPassword(PASSWORD);
    await screen.findByTestId('page-image-0');
  });

  test('is hidden in the app switcher until it is closed', async () => {
    expect(app.device.isHiddenInAppSwitcher).toBe(true);

    await pressButton('Back');

    await waitFor(() => expect(app.device.isHiddenInAppSwitcher).toBe(false));
  });

  test('is covered in the background, and shown again within a minute', () => {
    enterBackground();
    expect(screen.queryByTestId('page-image-0')).toBeNull();

    enterForeground(30_000);

    expect(screen.getByTestId('page-image-0')).toBeOnTheScreen();
  });

  test('locks if the clock was set back', () => {
    enterBackground();

    enterForeground(-60_000);

    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
  });

  test('stays locked after a wrong password', async () => {
    await unlockAfterTimeout('wrong horse');

    await waitFor(() => expect(app.device.hapticEvents).toContain('error'));
    await pressButton('Cancel');
    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
    expect(screen.queryByTestId('page-image-0')).toBeNull();
  });

  test('keeps its unsaved edits while it is locked', async () => {
    await startAnnotating();
    await addBox('Text', [100, 200], 'Confidential');

    await unlockAfterTimeout();

    await pressButton('Done');
    await pressButton('Save');
    await waitForViewer();
    expect(extractText(await shareDocument(app), { password: PASSWORD })).toContain('Confidential');
  });

  test('can be locked and unlocked during a share, which completes', async () => {
    const suspension = suspendNextCall(app.platform.fileExporter, 'shareFiles');
    await pressButton('Share');
    const resumeShare = await suspension;

    await unlockAfterTimeout();
    await screen.findByTestId('page-image-0');
    resumeShare();

    await waitFor(() => expect(app.device.sharedFiles).toHaveLength(1));
  });

  test('needs its password again after Close document', async () => {
    enterBackground();
    enterForeground(60_000);

    await pressButton('Close document');
    await pressButton('Close it');

    await pressDocument('Lease');
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('needs its password again after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(LibraryStore.prototype, 'addListener').mockImplementationOnce(() => {
      throw new TypeError('mounting the screen failed');
    });
    await pressButton('Annotate');

    await pressButton('Try again');

    await pressDocument('Lease');
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('does not block a PDF that another app opens', async () => {
    enterBackground();
    enterForeground(60_000);

    await app.device.deliverFiles({ path: SOURCE_PATH, name: 'Bill.pdf' });

    await waitFor(() => expect(screen.getByRole('heading', { name: 'Bill' })).toBeVisible());
  });
});
