import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '@paperdesk/test-support/command';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { lightColors } from '../../src/ui/theme';
import { writeReportPdf } from '../reading/reportPdf';
import { pressButton, pressTab } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { listDocumentPaths } from '../support/storedDocuments';
import { typeText } from '../support/typeText';
import { findPageIndicator, goToPage, openDocument, pressDocument } from '../viewer/viewerActions';

const directory = createTemporaryDirectory();
afterAll(() => rmSync(directory, { recursive: true }));

/** `pageNumbers` selects pages of a fixture whose pages say "Document A page 1" and so on. */
function createSample(name, fixtureLetter, pageNumbers) {
  const sourcePath = path.join(directory, `${name}.pdf`);
  const fixturePath = getFixturePath(`linked-form-${fixtureLetter}.pdf`);
  runCommand('qpdf', ['--empty', '--pages', fixturePath, pageNumbers, '--', sourcePath]);
  return { name, sourcePath };
}

const twoPages = createSample('Two', 'a', '1-2');
const threePages = createSample('Three', 'b', '1-3');
const fourPages = createSample('Four', 'a', '1-3,1');
const longSample = createSample('Long', 'a', `1${',3'.repeat(999)}`);
const lockedSample = {
  name: 'Locked',
  sourcePath: path.join(directory, 'locked.pdf'),
  password: 'abcd',
};
encryptWithQpdf(twoPages.sourcePath, lockedSample.sourcePath, lockedSample.password);

let app;
let initialPaths;

function listNewPaths() {
  return listDocumentPaths(app).filter((pdfPath) => !initialPaths.includes(pdfPath));
}

/** Returns, for example, "A1 B2 ?" for each new document, where "?" is a page without text. */
function describeNewDocuments() {
  const describePage = (text) => /Document (\w) page (\d)/.exec(text)?.slice(1).join('') ?? '?';
  return listNewPaths()
    .map((pdfPath) => extractText(pdfPath).split('\f').slice(0, -1).map(describePage).join(' '))
    .sort();
}

async function startApp(...documents) {
  app = await renderApp({ documents });
  initialPaths = listDocumentPaths(app);
}

async function openTool(name, ...documents) {
  await startApp(...documents);
  await pressTab('Tools');
  await pressButton(name);
}

async function openPages(...documents) {
  await startApp(...documents);
  await openDocument(documents[0].name);
  await pressButton('Pages');
}

async function toggleCheckBoxes(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole('checkbox', { name }));
}

async function savePages(pageCount) {
  await pressButton('Save');
  await screen.findByRole('button', { name: new RegExp(`^Page \\d+ of ${pageCount}`) });
}

describe('Merge', () => {
  async function chooseFiles(...documents) {
    await openTool('Merge', ...documents);
    await toggleCheckBoxes(...documents.map(({ name }) => new RegExp(`^${name},`)));
    await pressButton(/^Add \d file/);
  }

  test('acceptance check 7: files of 2 and 3 pages give a 5-page document and stay unchanged', async () => {
    await chooseFiles(twoPages, threePages);
    const readOriginals = () => initialPaths.map((pdfPath) => readFileSync(pdfPath, 'latin1'));
    const originals = readOriginals();

    await pressButton('Merge');
    await findPageIndicator(1);
    await pressButton('Back');
    await pressTab('Files');

    for (const label of [/^Two \(merged\), 5 pages/, /^Two, 2 pages/, /^Three, 3 pages/]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
    expect(describeNewDocuments()).toEqual(['A1 A2 B1 B2 B3']);
    expect(readOriginals()).toEqual(originals);
  });

  test('uses the order of the list and the typed name', async () => {
    await chooseFiles(twoPages, threePages);
    await pressButton('Move or remove Three');
    await pressButton('Move earlier');
    await typeText('Name', 'Application');

    await pressButton('Merge');

    await screen.findByRole('heading', { name: 'Application' });
    expect(describeNewDocuments()).toEqual(['B1 B2 B3 A1 A2']);
  });

  test('adds the readable files from outside the library to the selected ones', async () => {
    await openTool('Merge', twoPages);
    await toggleCheckBoxes(/^Two,/);
    const unreadablePath = getFixturePath('orientation-zero.jpg');
    app.device.queueFiles(threePages.sourcePath, unreadablePath, fourPages.sourcePath);

    await pressButton('Import PDFs');
    await pressButton('OK');

    expect(await screen.findByText(/^3 files, 9 pages/)).toBeOnTheScreen();
  });

  test('needs at least 2 files', async () => {
    await chooseFiles(twoPages);

    await screen.findByText('Add at least one more file.');
    expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
  });

  test('refuses a protected file and offers Remove password', async () => {
    await chooseFiles(twoPages, lockedSample);

    await pressButton('Merge');

    expect(await screen.findByText('Unlock the file first')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove password' })).toBeEnabled();
  });
});

describe('Split', () => {
  test('acceptance check 8: an overlap is flagged and the Split button is disabled', async () => {
    await openPages(fourPages);
    await pressButton('Split');

    await typeText('Page ranges', '1-2, 2-4');

    expect(await screen.findByText('“2-4” overlaps an earlier range')).toBeOnTheScreen();
    expect(screen.getByLabelText('Invalid range 2-4')).toHaveStyle({
      backgroundColor: lightColors.danger,
    });
    expect(screen.getByRole('button', { name: 'Split' })).toBeDisabled();
  });

  test.each([
    ['range', () => typeText('Page ranges', '1; 2–'), ['B1', 'B2 B3']],
    [
      'page',
      async () => fireEvent.press(await screen.findByLabelText('Every page')),
      ['B1', 'B2', 'B3'],
    ],
  ])('creates one file for each %s', async (_name, chooseRanges, expected) => {
    await openTool('Split', threePages);
    await pressDocument('Three');
    await chooseRanges();

    await pressButton('Split');

    await screen.findByLabelText(/^Three \(page 1\), 1 page/);
    expect(describeNewDocuments()).toEqual(expected);
  });
});

describe('Pages', () => {
  test('saves a deletion, a rotation and a move', async () => {
    await openPages(threePages);
    await toggleCheckBoxes('Page 2');
    await pressButton('Delete');
    await toggleCheckBoxes('Page 2');
    for (const name of ['Rotate', 'Move', 'Move earlier']) await pressButton(name);

    await savePages(2);

    expect(describeNewDocuments()).toEqual(['B3 B1']);
    expect(renderWithPoppler(listNewPaths()[0])).toMatchObject({ width: 792, height: 612 });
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

  test('adds a photo and a file after the selection, and leaves no temporary file', async () => {
    await openPages(twoPages, threePages);
    await toggleCheckBoxes('Page 1');
    app.device.queueCameraPhoto(getFixturePath('orientation-zero.jpg'));
    for (const name of ['Add', 'From camera']) await pressButton(name);
    await screen.findByText('1 of 3 selected');
    for (const name of ['Add', 'From your files']) await pressButton(name);
    await toggleCheckBoxes(/^Three,/);
    await pressButton('Add 1 file');
    await screen.findByText('3 of 6 selected');

    await savePages(6);

    expect(describeNewDocuments()).toEqual(['A1 ? B1 B2 B3 A2']);
    await waitFor(() =>
      expect(app.listStoredFiles()).not.toContainEqual(expect.stringMatching(/^tmp/)),
    );
  });

  test('mounts only the visible cells of 1,000 pages', async () => {
    await openPages(longSample);

    await screen.findAllByTestId('page-thumbnail');

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);
  });
});
