import { statSync } from 'node:fs';
import path from 'node:path';
import { inspect } from 'node:util';

import { AppError } from '@paperdesk/contracts';
import { getMeanDifference } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings, readQpdfJson } from '@paperdesk/test-support/qpdf';
import Slider from '@react-native-community/slider';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DocumentThumbnail } from '../../src/features/documents/DocumentThumbnail';
import { FilesScreen } from '../../src/features/files/FilesScreen';
import { protectDocument } from '../../src/library/protection/documentProtection';
import { formatFileSize } from '../../src/ui/format';
import { Icon } from '../../src/ui/Icon';
import { addTestAnnotation } from '../library/addTestAnnotation';
import { pressButton, pressTab } from '../support/actions';
import { enterPassword, shareDocument } from '../support/documentActions';
import { findFilesContaining } from '../support/findFilesContaining';
import { renderApp } from '../support/renderApp';
import { getDocumentPath } from '../support/storedDocuments';
import { typeText } from '../support/typeText';
import { openDocument, pressDocument } from '../viewer/viewerActions';

const sourcePath = getFixturePath('linked-form-a.pdf');
const PASSWORD = 'abcd1234';

function renderWithLease(prepareDocument?) {
  return renderApp({
    documents: [{ sourcePath, name: 'Lease' }],
    seed: async ({ library }) =>
      prepareDocument?.(library, library.store.getRows('documents')[0].id),
  });
}

function renderWithProtectedLease() {
  return renderWithLease((library, documentId) => protectDocument(library, documentId, PASSWORD));
}

async function pressControl(role: string, name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function openTool(label: string) {
  await pressTab('Tools');
  await pressButton(label);
}

async function openToolWithLease(label: string) {
  await openTool(label);
  await pressDocument('Lease');
}

async function submitNewPassword(buttonLabel = 'Protect', confirmation = PASSWORD) {
  await typeText('Confirm password', confirmation);
  await typeText('Password', PASSWORD);
  await pressButton(buttonLabel);
}

function findProtectedRow() {
  return screen.findByLabelText(/^Lease, .*, protected$/);
}

test('acceptance check 9: a protected file has a lock and opens only with its password', async () => {
  const app = await renderWithLease();
  await pressButton('More actions for Lease');
  await pressButton('Protect');
  await screen.findByText("A forgotten password can't be recovered");
  await submitNewPassword();
  await findProtectedRow();
  const thumbnailIcon = screen.UNSAFE_getByType(DocumentThumbnail).findByType(Icon);
  expect(thumbnailIcon.props.name).toBe('lock-outline');

  await pressDocument('Lease');
  await enterPassword('wrong password');
  await screen.findByText('Incorrect password');
  await enterPassword(PASSWORD);

  await screen.findByTestId('page-image-0');
  const pdfPath = getDocumentPath(app);
  const options = { password: PASSWORD };
  expect(readQpdfJson(pdfPath, 'encrypt', options)).toMatchObject({ parameters: { R: 6 } });
  expect(getQpdfWarnings(pdfPath, options)).toEqual([]);
  expect(extractText(pdfPath, options)).toBe(extractText(sourcePath));
  expect(() => extractText(pdfPath)).toThrow(/Incorrect password/);
});

test('acceptance check 10: pages 1-3 as PNG at 2x are shared at twice the page size', async () => {
  const app = await renderWithLease();
  await openDocument('Lease');
  await pressButton('Export images');
  await pressButton('Select range');
  await typeText('Pages to select', '1–3');
  await pressButton('Select');
  await pressControl('radio', 'PNG');
  await pressControl('radio', '2x');

  await pressButton('Share');

  await waitFor(() => expect(app.device.sharedFiles).toHaveLength(3));
  for (const [pageIndex, { fileName, absolutePath }] of app.device.sharedFiles.entries()) {
    const image = await decodeImage(absolutePath);
    const expectedImage = renderWithPoppler(sourcePath, { pageIndex, scale: 2 });
    expect(fileName).toBe(`Lease page ${pageIndex + 1}.png`);
    expect([image.width, image.height]).toEqual([2 * 612, 2 * 792]);
    expect(getMeanDifference(image, expectedImage)).toBeLessThan(1);
  }
});

describe('PDF to images', () => {
  test('the selected pages are saved to Photos in the selected format', async () => {
    const app = await renderWithLease();
    await openToolWithLease('PDF to images');
    await pressControl('checkbox', 'Page 2');
    await pressControl('radio', 'JPG');

    await pressButton('Save to Photos');

    await screen.findByText('2 images saved to Photos');
    const fileNames = app.device.savedPhotos.map(({ fileName }) => fileName);
    expect(fileNames).toEqual(['Lease page 1.jpg', 'Lease page 3.jpg']);
  });

  test('a refused permission is explained with a way to the system settings', async () => {
    const app = await renderWithLease();
    app.device.isPermissionGranted = false;
    await openToolWithLease('PDF to images');

    await pressButton('Save to Photos');
    await pressButton('Open Settings');

    await waitFor(() => expect(app.device.settingsOpenCount).toBe(1));
  });

  test('the share copies of a protected document are deleted when the screen closes', async () => {
    const app = await renderWithProtectedLease();
    await openToolWithLease('PDF to images');
    await enterPassword(PASSWORD);
    await pressButton('Share');
    await waitFor(() => expect(app.device.sharedFiles).toHaveLength(3));

    await pressButton('Back');

    await waitFor(() => expect(app.device.hasShareCopies).toBe(false));
  });
});

describe('Protect', () => {
  test('a confirmation that differs is refused', async () => {
    await renderWithLease();
    await openToolWithLease('Protect');

    await submitNewPassword('Protect', 'abcd1235');

    expect(await screen.findByText("The passwords don't match")).toBeOnTheScreen();
  });

  test('annotations are flattened after a confirmation', async () => {
    const fields = { type: 'text', text: 'Approved' } as const;
    const app = await renderWithLease((library, id) => addTestAnnotation(library, id, fields));
    await openDocument('Lease');
    await pressButton('Protect');
    await submitNewPassword();
    await screen.findByText(/^1 annotation will become part of the PDF/);

    await pressButton('Continue');

    await findProtectedRow();
    expect(extractText(getDocumentPath(app), { password: PASSWORD })).toContain('Approved');
  });

  test('a protected copy is shared while the original stays readable', async () => {
    const app = await renderWithLease();
    await openToolWithLease('Protect');

    await submitNewPassword('Share a protected copy');

    await waitFor(() => expect(app.device.sharedFiles).toHaveLength(1));
    expect(() => extractText(app.device.sharedFiles[0].absolutePath)).toThrow(/Incorrect password/);
    expect(extractText(getDocumentPath(app))).toContain('Document A');
  });

  test('the password is in no file, navigation state, log or crash report', async () => {
    const app = await renderWithLease();
    const logSpies = ['log', 'info', 'warn'].map((name) =>
      jest.spyOn(console, name).mockImplementation(),
    );
    const onStateChange = jest.fn();
    const { navigation } = screen.UNSAFE_getByType(FilesScreen).props;
    navigation.getParent().addListener('state', onStateChange);
    const error = new AppError('storage_full', 'ENOSPC');
    jest.spyOn(app.platform.fileSystem, 'writeFile').mockRejectedValueOnce(error);

    await openToolWithLease('Protect');
    await submitNewPassword();
    await pressButton('OK');
    await pressButton('Protect');
    fireEvent.press(await findProtectedRow());
    await enterPassword(PASSWORD);
    await screen.findByTestId('page-image-0');

    const calls = [onStateChange, ...logSpies].map(({ mock }) => mock.calls);
    const recordedText = inspect([calls, app.device.crashReports], { depth: null });
    expect(recordedText).toMatch(/name: 'Protect'.*storage_full/s);
    expect(recordedText).not.toContain(PASSWORD);
    expect(findFilesContaining(app.documentDirectory, PASSWORD)).toEqual([]);
  });

  test('Change password encrypts the file with the new password', async () => {
    const app = await renderWithLease((library, id) => protectDocument(library, id, 'previous'));
    await pressButton('More actions for Lease');
    await pressButton('Remove password');
    await pressButton('Change password');
    await enterPassword('previous');

    await submitNewPassword('Change password');

    await findProtectedRow();
    expect(extractText(getDocumentPath(app), { password: PASSWORD })).toContain('Document A');
  });

  test('Remove password asks for the password and gives an unencrypted file', async () => {
    const app = await renderWithProtectedLease();
    await openToolWithLease('Remove password');

    await pressButton('Remove password');
    await enterPassword(PASSWORD);

    await screen.findByText('Password removed');
    await pressTab('Files');
    await pressButton('More actions for Lease');
    const sharedPath = await shareDocument(app);

    expect(extractText(sharedPath)).toBe(extractText(sourcePath));
  });
});

test('a selection in Files is merged in the order of selection', async () => {
  const app = await renderApp({
    documents: [
      { sourcePath, name: 'Lease' },
      { sourcePath: getFixturePath('linked-form-b.pdf'), name: 'Annex' },
    ],
  });
  await pressButton('Select documents');
  await pressDocument('Lease');
  await pressDocument('Annex');

  await pressButton('Merge');
  await screen.findByText(/^2 files, 6 pages/);
  await pressButton('Merge');

  const sharedPath = await shareDocument(app);

  expect(extractText(sharedPath)).toMatch(/^Document A.*Document B/s);
});

describe('file chooser', () => {
  test('an imported PDF opens in the tool', async () => {
    const app = await renderApp();
    app.device.queueFiles(sourcePath);
    await openTool('PDF to images');

    await pressButton('Import PDF');

    expect(await screen.findByText('3 images of 1224 × 1584 pixels.')).toBeOnTheScreen();
  });

  test('Remove password does not list an unprotected document', async () => {
    await renderWithLease();

    await openTool('Remove password');

    expect(await screen.findByText('No protected documents')).toBeOnTheScreen();
  });

  test('a document that was unlocked for a tool locks when the tool closes', async () => {
    await renderWithProtectedLease();
    await openToolWithLease('PDF to images');
    await enterPassword(PASSWORD);
    await screen.findByText('3 of 3 selected');

    await pressButton('Back');

    await openToolWithLease('PDF to images');
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('changed settings are kept after a restart', async () => {
    const app = await renderApp();
    await pressButton('Settings');
    await pressControl('radio', 'Fit image');
    await pressControl('switch', 'Send crash reports');
    fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 67);
    await waitFor(() => {
      expect(findFilesContaining(app.documentDirectory, '"jpgQuality":67')).toHaveLength(1);
      expect(app.listStoredFiles()).toHaveLength(1);
    });

    await app.restart();

    await pressButton('Settings');
    expect(await screen.findByRole('radio', { name: 'Fit image' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Send crash reports' })).not.toBeChecked();
    expect(screen.getByLabelText('JPG quality')).toHaveAccessibilityValue({ text: '67' });
  });

  test('a screen reader cannot raise the JPG quality past 100', async () => {
    await renderApp();
    await pressButton('Settings');
    const event = { nativeEvent: { actionName: 'increment' } };

    for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
      fireEvent(await screen.findByLabelText('JPG quality'), 'accessibilityAction', event);
    }

    expect(screen.getByLabelText('JPG quality')).toHaveAccessibilityValue({ text: '100' });
  });

  test('storage used is the size of the stored files', async () => {
    const app = await renderWithLease();
    const expectedBytes = app
      .listStoredFiles()
      .reduce((sum, name) => sum + statSync(path.join(app.documentDirectory, name)).size, 0);

    await pressButton('Settings');

    expect(await screen.findByText(formatFileSize(expectedBytes))).toBeOnTheScreen();
  });

  test('a third-party component shows its license text', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Third-party licenses');

    await pressButton('@cantoo/pdf-lib');

    expect(await screen.findByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
