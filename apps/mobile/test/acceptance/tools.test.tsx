import { getMeanDifference } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { screen, waitFor } from '@testing-library/react-native';

import { applySignatures, drawSignature } from '../sign/signActions';
import { pressButton, pressControl } from '../support/actions';
import { enterPassword, shareDocument } from '../support/documentActions';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/typeText';
import {
  openTool,
  openToolWithLease,
  PASSWORD,
  renderWithLease,
  renderWithProtectedLease,
  sourcePath,
} from '../tools/toolActions';
import { openDocument, pressDocument } from '../viewer/viewerActions';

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

test('Sign from Tools ends in the Viewer, where the result can be shared', async () => {
  await renderWithLease();
  await openToolWithLease('Sign');
  await pressButton('New signature');
  await drawSignature();
  await pressButton('Save');

  await applySignatures();

  expect(await screen.findByRole('button', { name: 'Share' })).toBeEnabled();
});

test('Pages from Tools ends in the Viewer, with a protected document still unlocked', async () => {
  await renderWithProtectedLease();
  await openToolWithLease('Pages');
  await enterPassword(PASSWORD);
  await pressControl('checkbox', 'Page 2');
  await pressButton('Delete');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Page 1 of 2' })).toBeEnabled();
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

    await pressButton('Import file');

    expect(await screen.findByText('3 images of 1224 × 1584 pixels.')).toBeOnTheScreen();
  });

  test('an imported photo opens in the tool as a PDF', async () => {
    const app = await renderApp();
    app.device.queueFiles(getFixturePath('orientation-zero.jpg'));
    await openTool('Reduce size');

    await pressButton('Import file');

    expect(await screen.findByRole('button', { name: 'Reduce' })).toBeEnabled();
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
