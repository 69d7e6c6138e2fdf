import path from 'node:path';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';

import {
  createSample,
  describeNewDocuments,
  directory,
  listNewPaths,
  lockedSample,
  openPages,
  startApp,
  threePages,
  toggleCheckBoxes,
  twoPages,
} from '../pages/pageScreens';
import { writeReportPdf } from '../reading/reportPdf';
import { pressButton } from '../support/actions';
import { typeText } from '../support/typeText';
import { goToPage, openDocument, pressDocument } from '../viewer/viewerActions';

async function savePages(pageCount) {
  await pressButton('Save');
  await screen.findByRole('button', { name: new RegExp(`^Page \\d+ of ${pageCount}`) });
}

test.each([
  ['a deletion', ['Delete'], 'B1 B3'],
  ['a move', ['Move', 'Move earlier'], 'B2 B1 B3'],
])('saves %s', async (_editName, buttonNames, expectedPages) => {
  await openPages(threePages);
  await toggleCheckBoxes('Page 2');
  for (const name of buttonNames) await pressButton(name);

  await savePages(expectedPages.split(' ').length);

  expect(describeNewDocuments()).toEqual([expectedPages]);
});

test('a thumbnail without its margins is not stretched over the page', async () => {
  await openPages(twoPages);

  const [thumbnail] = await screen.findAllByTestId('page-thumbnail');

  const [, imageBase64] = [thumbnail.props.source].flat()[0].uri.split(',');
  const { height } = await sharp(Buffer.from(imageBase64, 'base64')).metadata();
  const pageHeightPixels = 400;
  expect(thumbnail).toHaveStyle({ height: `${(100 * height) / pageHeightPixels}%` });
});

test('saves a rotation', async () => {
  await openPages(threePages);
  await toggleCheckBoxes('Page 1');
  await pressButton('Rotate');

  await savePages(3);

  expect(renderWithPoppler(listNewPaths()[0])).toMatchObject({ width: 792, height: 612 });
});

test('adds the pages of an imported file at the end', async () => {
  const { device } = await openPages(twoPages);
  device.queueFiles(threePages.sourcePath);

  for (const name of ['Add', 'Import a file']) await pressButton(name);
  await savePages(5);

  expect(describeNewDocuments()).toContain('A1 A2 B1 B2 B3');
});

test('does not delete every page', async () => {
  await openPages(twoPages);
  await pressButton('Select all');

  await pressButton('Delete');

  expect(await screen.findByText("You can't delete every page")).toBeOnTheScreen();
});

test('Undo restores a deleted page', async () => {
  await openPages(twoPages);
  await toggleCheckBoxes('Page 1');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Save', disabled: true })).toBeOnTheScreen();
});

test('a page that Undo restored is not deleted with the next one', async () => {
  await openPages(threePages);
  await toggleCheckBoxes('Page 1');
  for (const name of ['Delete', 'Undo']) await pressButton(name);
  await toggleCheckBoxes('Page 2');

  await pressButton('Delete');

  expect(screen.getByText('2 pages')).toBeVisible();
});

test('asks before leaving with changes', async () => {
  await openPages(twoPages);
  await pressButton('Select all');
  await pressButton('Rotate');

  await pressButton('Back');

  expect(await screen.findByText('Discard page changes?')).toBeOnTheScreen();
});

test('extracts the chapter that the Viewer showed', async () => {
  const sourcePath = path.join(directory, 'report.pdf');
  writeReportPdf(sourcePath);
  await startApp({ name: 'Report', sourcePath });
  await openDocument('Report');
  await goToPage(3);
  await pressButton('Pages');
  await pressButton('Select range');
  await pressButton('Section 3');

  await pressButton('Extract');

  await screen.findByText('Saved as a new PDF');
  expect(extractText(listNewPaths()[0]).trim()).toBe('Clause 3: DEPOSIT');
});

test('extracts a typed range', async () => {
  await openPages(threePages);
  await pressButton('Select range');
  await typeText('Pages to select', '2-');
  await pressButton('Select');

  await pressButton('Extract');

  await screen.findByText('Saved as a new PDF');
  expect(describeNewDocuments()).toEqual(['B2 B3']);
});

test('Extract does not offer Remove password, which would discard unsaved changes', async () => {
  await startApp(lockedSample);
  await pressDocument('Locked');
  await typeText('Password', lockedSample.password);
  for (const name of ['Open', 'Pages', 'Select all', 'Rotate']) await pressButton(name);

  await pressButton('Extract');

  await screen.findByText(/Save your changes, then remove its password/);
  expect(screen.queryByRole('button', { name: 'Remove password' })).toBeNull();
});

describe('with a photo added after page 1', () => {
  let app;

  beforeEach(async () => {
    app = await openPages(twoPages, threePages);
    await toggleCheckBoxes('Page 1');
    app.device.queueCameraPhoto(getFixturePath('orientation-zero.jpg'));
    for (const name of ['Add', 'From camera']) await pressButton(name);
    await screen.findByText('1 of 3 selected');
  });

  test('an added file follows the photo', async () => {
    for (const name of ['Add', 'From your files']) await pressButton(name);
    await toggleCheckBoxes(/^Three,/);
    await pressButton('Add 1 file');
    await screen.findByText('3 of 6 selected');

    await savePages(6);

    expect(describeNewDocuments()).toEqual(['A1 ? B1 B2 B3 A2']);
  });

  test('saving leaves no temporary file', async () => {
    await savePages(3);

    await waitFor(() =>
      expect(app.listStoredFiles()).not.toContainEqual(expect.stringMatching(/^tmp/)),
    );
  });
});

test('mounts only the visible cells of 1,000 pages', async () => {
  await openPages(createSample('Long', 'a', `1${',3'.repeat(999)}`));

  await screen.findAllByTestId('page-thumbnail');

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);
});
