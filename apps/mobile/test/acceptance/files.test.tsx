import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { getPageCount } from '@paperdesk/test-support/qpdf';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { commitChanges } from '../../src/library/commitChanges';
import { DATABASE_PATH } from '../../src/library/paths';
import { putRow } from '../../src/library/rowChanges';
import { formatDate } from '../../src/ui/format';
import { addTestAnnotation } from '../library/addTestAnnotation';
import { drawSignature } from '../sign/signActions';
import { pressButton } from '../support/actions';
import { enterPassword } from '../support/documentActions';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/typeText';
import { openDocument } from '../viewer/viewerActions';

const sourcePath = getFixturePath('linked-form-a.pdf');
const ROW_LABEL = /, 3 pages, /;

function renderWithDocuments(...names: string[]) {
  return renderApp({ documents: names.map((name) => ({ sourcePath, name })) });
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

function getListedNames() {
  return screen
    .queryAllByLabelText(ROW_LABEL)
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map(({ props }) => props.accessibilityLabel.split(ROW_LABEL)[0]);
}

function expectListedNames(expectedNames: string[]) {
  return waitFor(() => expect(getListedNames()).toEqual(expectedNames));
}

function findRow(name: string) {
  return screen.findByLabelText(new RegExp(`^${name}${ROW_LABEL.source}`));
}

async function chooseFromMenu(name: string, actionLabel: string) {
  fireEvent(await findRow(name), 'longPress');
  await pressButton(actionLabel);
}

async function renameDocument(name: string, typedName: string) {
  await chooseFromMenu(name, 'Rename');
  await typeText('Name', typedName);
  await pressButton('Save');
}

async function selectDocuments(...names: string[]) {
  await pressButton('Select documents');
  for (const name of names) fireEvent.press(await findRow(name));
}

test('acceptance check 1: a fresh install shows the empty state', async () => {
  await renderApp();

  expect(await screen.findByText('No documents yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Photo to PDF' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Import file' })).toBeEnabled();
});

test('acceptance check 11: a deletion removes the row, the file and the annotations', async () => {
  const app = await renderApp({
    documents: [{ sourcePath, name: 'Lease' }],
    seed: ({ library }) => {
      const [{ id }] = library.store.getRows('documents');
      return addTestAnnotation(library, id, { type: 'note', text: 'CONFIDENTIAL' });
    },
  });
  const readDatabase = () => readFileSync(path.join(app.documentDirectory, DATABASE_PATH));
  expect(readDatabase().includes('CONFIDENTIAL')).toBe(true);

  await chooseFromMenu('Lease', 'Delete');
  await screen.findByText(/“Lease” will be removed/);
  await pressButton('Delete');

  expect(await screen.findByText('No documents yet')).toBeVisible();
  await waitFor(() => expect(app.listStoredFiles()).toEqual([DATABASE_PATH]));
  expect(readDatabase().includes('CONFIDENTIAL')).toBe(false);
});

describe('the list', () => {
  test('shows the newest document first', async () => {
    await renderWithDocuments('Bill', 'Lease', 'Contract');

    await expectListedNames(['Contract', 'Lease', 'Bill']);
  });

  test('sorts by name, also after a restart', async () => {
    const app = await renderWithDocuments('Bill', 'Lease', 'Contract');

    await pressButton('Sorted by date');

    await expectListedNames(['Bill', 'Contract', 'Lease']);
    await app.restart();
    await expectListedNames(['Bill', 'Contract', 'Lease']);
  });

  test('offers all documents when nothing matches', async () => {
    await renderWithDocuments('Lease');
    await typeText('Search documents', 'invoice');
    await screen.findByText('No matching documents');

    await pressButton('Show all documents');

    await expectListedNames(['Lease']);
  });

  test('renders only the changed row again', async () => {
    const app = await renderWithDocuments('Bill', 'Contract', 'Lease');
    await expectListedNames(['Lease', 'Contract', 'Bill']);
    const getUri = jest.spyOn(app.platform.fileSystem, 'getUri');

    await renameDocument('Lease', 'Tenancy');

    await expectListedNames(['Tenancy', 'Contract', 'Bill']);
    // Each render of a row resolves the URI of its thumbnail.
    expect(getUri).toHaveBeenCalledTimes(1);
  });

  test('mounts only the first of 5,000 rows, with page count and date', async () => {
    const updatedAt = '2020-03-04T12:00:00.000Z';
    await renderApp({
      documents: [{ sourcePath, name: 'Lease' }],
      seed: ({ library }) => {
        const [document] = library.store.getRows('documents');
        const createRow = (_, index) =>
          putRow('documents', { ...document, id: `${index}`, name: `Scan ${index}`, updatedAt });
        return commitChanges(library, () => Array.from({ length: 4999 }, createRow));
      },
    });

    await screen.findByLabelText(`Scan 0, 3 pages, ${formatDate(updatedAt)}`);

    expect(getListedNames().length).toBeLessThan(30);
  });
});

describe('the document menu', () => {
  test('keeps an invalid name in the field, with its error', async () => {
    await renderWithDocuments('Lease');

    await renameDocument('Lease', '???');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('???');
  });

  test('opens from the more button and duplicates', async () => {
    await renderWithDocuments('Lease');

    await pressButton('More actions for Lease');
    await pressButton('Duplicate');

    await expectListedNames(['Lease (2)', 'Lease']);
  });

  test('reports a failed write and keeps the original', async () => {
    const app = await renderWithDocuments('Lease');
    const expectedFiles = app.listStoredFiles();
    jest.spyOn(app.platform.fileSystem, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

    await chooseFromMenu('Lease', 'Duplicate');

    expect(await screen.findByText('Not enough storage')).toBeVisible();
    expect(app.listStoredFiles()).toEqual(expectedFiles);
  });

  test.each([
    ['Share', 'sharedFiles'],
    ['Save to device', 'savedFiles'],
  ])("exports under the document's name with %s", async (actionLabel, destination) => {
    const { device } = await renderWithDocuments('Café lease');

    await chooseFromMenu('Café lease', actionLabel);

    await waitFor(() =>
      expect(device[destination]).toMatchObject([{ fileName: 'Café lease.pdf' }]),
    );
    expect(getPageCount(device[destination][0].absolutePath)).toBe(3);
  });

  test('keeps the document if its deletion is cancelled', async () => {
    const app = await renderWithDocuments('Lease');
    await chooseFromMenu('Lease', 'Delete');

    await pressButton('Cancel');

    await expectListedNames(['Lease']);
    await app.restart();
    await expectListedNames(['Lease']);
  });
});

describe('a selection', () => {
  test('is shared in one sheet, in the order of selection', async () => {
    const { device } = await renderWithDocuments('Bill', 'Contract', 'Lease');
    await selectDocuments('Bill', 'Lease');

    await pressButton('Share');

    await waitFor(() =>
      expect(device.sharedFiles.map(({ fileName }) => fileName)).toEqual(['Bill.pdf', 'Lease.pdf']),
    );
  });

  test('of all search results is deleted after a confirmation', async () => {
    await renderWithDocuments('Bill 1', 'Lease', 'Bill 2');
    await typeText('Search documents', 'bill');
    await selectDocuments();
    await pressButton('Select all');

    await pressButton('Delete');
    await screen.findByText('Delete 2 documents?');
    await pressButton('Delete');

    await screen.findByRole('button', { name: 'Select documents' });
    await pressButton('Clear search');
    await expectListedNames(['Lease']);
  });
});

describe('an encrypted PDF', () => {
  const password = 'abcd1234';
  const directory = createTemporaryDirectory();
  const protectedPath = path.join(directory, 'Payslip.pdf');
  beforeAll(() => encryptWithQpdf(sourcePath, protectedPath, password));
  afterAll(() => rmSync(directory, { recursive: true }));

  test('is imported and opened with one password prompt', async () => {
    const { device } = await renderApp();
    device.queueFiles(protectedPath);
    await pressButton('Import file');

    await enterPassword(password);

    expect(await screen.findByRole('button', { name: 'Sign' })).toBeVisible();
  });

  test('opens on a retry after "Incorrect password"', async () => {
    const { device } = await renderApp({ documents: [{ sourcePath: protectedPath, password }] });
    await pressButton(/^Payslip, .*, protected$/);
    await enterPassword('wrong');
    expect(await screen.findByRole('alert')).toHaveTextContent('Incorrect password');

    await enterPassword(password);

    expect(await screen.findByRole('button', { name: 'Sign' })).toBeVisible();
    expect(device.hapticEvents).toEqual(['error']);
  });

  test.each([
    ['--modify=none', 'The author restricted changes'],
    ['--modify=form', 'Apply signature permanently?'],
  ])('with only an owner password and %s asks "%s" first', async (restriction, expectedTitle) => {
    const restrictedPath = path.join(directory, 'Form.pdf');
    encryptWithQpdf(sourcePath, restrictedPath, '', [restriction]);
    await renderApp({ documents: [{ sourcePath: restrictedPath }] });
    await openDocument('Form');
    await pressButton('Sign');
    await drawSignature();
    await pressButton('Save');

    await pressButton('Apply');

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });
});
