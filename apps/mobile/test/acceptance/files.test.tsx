import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { getPageCount } from '@paperdesk/test-support/qpdf';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { commitChanges } from '../../src/library/commitChanges';
import { DATABASE_PATH } from '../../src/library/paths';
import { putRow } from '../../src/library/rowChanges';
import { formatDate } from '../../src/ui/format';
import { addTestAnnotation } from '../library/addTestAnnotation';
import { pressButton, pressTab } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/typeText';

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

function waitForThumbnails(count: number) {
  return waitFor(() => expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(count));
}

/** Each render of a row resolves the URI of its thumbnail. */
function spyOnRowRenders({ platform }) {
  return jest.spyOn(platform.fileSystem, 'getUri');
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

  test('clears a search that would hide a new document', async () => {
    const app = await renderWithDocuments('Lease');
    await typeText('Search documents', 'lease');
    app.device.queueFiles(sourcePath);
    await pressTab('Create');

    await pressButton('Import PDF');

    await screen.findByRole('button', { name: 'Share' });
    await pressButton('Back');
    await pressTab('Files');
    await expectListedNames(['linked-form-a', 'Lease']);
  });

  test.each([
    ['renamed', () => renameDocument('Lease', 'Tenancy'), ['Tenancy', 'Contract', 'Bill']],
    ['added', () => chooseFromMenu('Bill', 'Duplicate'), ['Bill (2)', 'Lease', 'Contract', 'Bill']],
  ])('renders only the %s row', async (_changeName, changeList, expectedNames) => {
    const app = await renderWithDocuments('Bill', 'Contract', 'Lease');
    await waitForThumbnails(3);
    const rowRenders = spyOnRowRenders(app);

    await changeList();

    await expectListedNames(expectedNames);
    await waitForThumbnails(expectedNames.length);
    expect(rowRenders).toHaveBeenCalledTimes(1);
  });

  test('renders only the selected row', async () => {
    const app = await renderWithDocuments('Bill', 'Contract', 'Lease');
    await selectDocuments();
    await waitForThumbnails(3);
    const rowRenders = spyOnRowRenders(app);

    fireEvent.press(await findRow('Lease'));

    expect(rowRenders).toHaveBeenCalledTimes(1);
  });

  test('adds the thumbnail of a row that was stored without one', async () => {
    await renderApp({
      documents: [{ sourcePath, name: 'Lease' }],
      seed: ({ library }) => {
        const [document] = library.store.getRows('documents');
        return commitChanges(library, () => [
          putRow('documents', { ...document, thumbnailPath: null }),
        ]);
      },
    });

    await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/\.jpg$/));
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
  test.each([
    { kind: 'a blank', text: ' ', expected: 'Enter a name' },
    { kind: 'an invalid', text: '???', expected: /^Use 1 to 120 characters/ },
    { kind: 'an overlong', text: 'a'.repeat(121), expected: /^Shorten the name/ },
  ])('keeps $kind name in the field, with its error', async ({ text, expected }) => {
    await renderWithDocuments('Lease');
    await chooseFromMenu('Lease', 'Rename');

    await typeText('Name', text);

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByLabelText('Name').props.value).toBe(text);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('opens from the more button and duplicates', async () => {
    await renderWithDocuments('Lease');

    await pressButton('More actions for Lease');
    await pressButton('Duplicate');

    await expectListedNames(['Lease (2)', 'Lease']);
  });

  test('opens Reduce size', async () => {
    await renderWithDocuments('Lease');

    await chooseFromMenu('Lease', 'Reduce size');

    expect(await screen.findByLabelText('Size limit')).toBeVisible();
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
  test('replaces the tab bar until it ends', async () => {
    await renderWithDocuments('Lease');
    await selectDocuments('Lease');
    expect(screen.queryAllByRole('tab')).toEqual([]);

    await pressButton('Cancel selection');

    expect(await screen.findAllByRole('tab')).toHaveLength(3);
  });

  test('is shared in one sheet, in the order of selection', async () => {
    const { device } = await renderWithDocuments('Bill', 'Contract', 'Lease');
    await selectDocuments('Bill', 'Lease');

    await pressButton('Share');

    await waitFor(() =>
      expect(device.sharedFiles.map(({ fileName }) => fileName)).toEqual(['Bill.pdf', 'Lease.pdf']),
    );
  });

  test('keeps its documents when all results of a search are added', async () => {
    await renderWithDocuments('Lease', 'Bill');
    await selectDocuments('Lease');
    await typeText('Search documents', 'bill');

    await pressButton('Select all');

    expect(screen.getByRole('heading')).toHaveTextContent('2 selected');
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
