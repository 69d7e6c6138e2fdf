/** Every step finds its element by role or label and activates it. None uses a gesture. */
import { rmSync } from 'node:fs';
import path from 'node:path';

import { getPixel } from '@paperdesk/test-support/bitmap';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { writeFormFixture } from '@paperdesk/test-support/formFixture';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getPageCount } from '@paperdesk/test-support/qpdf';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { createSolidImage, getColorName } from '@paperdesk/test-support/testImages';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { startStandInServer } from '../conversion/standInServer';
import { getCellCenter, writeReportPdf } from '../reading/reportPdf';
import { pressButton, pressControl, pressTab } from '../support/actions';
import { shareDocument } from '../support/documentActions';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/typeText';
import { pressMenuItem } from '../viewer/viewerActions';

const PASSWORD = 'abcd1234';
const ACCOUNT_NUMBER = '4417 2290 8851';
const RECEIPT_COLORS = ['red', 'green', 'blue'] as const;

const directory = createTemporaryDirectory();
let server;
beforeAll(async () => {
  server = await startStandInServer();
});
beforeEach(() => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
});
afterAll(() => {
  server.stop();
  rmSync(directory, { recursive: true });
});

/** `fireEvent` skips an element with `pointerEvents: 'none'`, which a screen reader does not. */
async function activatePageElement(name: string) {
  const element = await screen.findByRole('button', { name });
  element.props.onAccessibilityAction({ nativeEvent: { actionName: 'activate' } });
}

async function fillField(label: string, text: string) {
  await activatePageElement(`${label}: empty`);
  await typeText(label, text);
  await pressButton('Done');
  await screen.findByRole('button', { name: `${label}: ${text}` });
}

async function redactText(text: string) {
  await pressMenuItem('Redact');
  await screen.findByRole('button', { name: 'Save redacted copy' });
  await pressButton('Find');
  await typeText('Name, number or phrase', text);
  await pressButton('Mark all matches');
  // Dismisses the warning that the blank second page had no text to search.
  await pressButton('OK');
  await pressButton('Save redacted copy');
  await screen.findByRole('heading', { name: 'Redacted copy saved' });
  await pressButton('OK');
}

async function leaveViewer() {
  await screen.findByRole('button', { name: 'Annotate' });
  await pressButton('Back');
}

async function convertOfficeFiles({ device }) {
  await pressTab('Create');
  device.queueFiles({ path: getFixturePath('letter.docx'), name: 'Invoice.docx' });
  await pressButton('From Word');
  await pressButton('Convert');
  await leaveViewer();
  device.queueFiles({ path: getFixturePath('wide-sheet.xlsx'), name: 'Timesheet.xlsx' });
  await pressButton('From Excel');
}

async function writeReceipt(color: (typeof RECEIPT_COLORS)[number]) {
  const outputPath = path.join(directory, `${color}.jpg`);
  await createSolidImage(color).jpeg().toFile(outputPath);
  return outputPath;
}

test('a screen reader fills, redacts, protects and shares a received form', async () => {
  const formPath = path.join(directory, 'Tax form.pdf');
  await writeFormFixture(formPath);
  const { device } = await renderApp();
  await device.deliverFiles(formPath);

  await fillField('Full name', 'Ada Lovelace');
  await fillField('Notes', ACCOUNT_NUMBER);
  await redactText(ACCOUNT_NUMBER);
  await pressButton('Protect');
  await typeText('Password', PASSWORD);
  await typeText('Confirm password', PASSWORD);
  await pressButton('Share a protected copy');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  const sharedPath = device.sharedFiles[0].absolutePath;
  const text = extractText(sharedPath, { password: PASSWORD });
  expect(text).toContain('Ada Lovelace');
  expect(text).not.toMatch(/\d{4}/);
  expect(() => extractText(sharedPath)).toThrow(/password/i);
});

test('a screen reader converts two files, merges them with receipts and deletes a page', async () => {
  const app = await renderApp({ serverUrl: server.url });
  app.device.queuePhotos(...(await Promise.all(RECEIPT_COLORS.map(writeReceipt))));

  await convertOfficeFiles(app);
  await pressMenuItem('Merge');
  await pressControl('checkbox', /^Invoice/);
  await pressButton('Add 1 file');
  await pressButton('Merge');
  await pressButton('Pages');
  await pressControl('checkbox', 'Page 2');
  await pressButton('Delete');
  await pressButton('Add');
  await pressButton('From photos');
  await screen.findByRole('checkbox', { name: 'Page 4' });
  await pressButton('Save');
  const sharedPath = await shareDocument(app);

  expect(getPageCount(sharedPath)).toBe(4);
  expect(
    [1, 2, 3].map((pageIndex) => getColorName(renderWithPoppler(sharedPath, { pageIndex }))),
  ).toEqual(RECEIPT_COLORS);
});

async function openReport() {
  const reportPath = path.join(directory, 'Report.pdf');
  writeReportPdf(reportPath);
  const app = await renderApp();
  await app.device.deliverFiles(reportPath);
  return app;
}

test('a screen reader finds a clause, highlights it with a note and extracts its chapter', async () => {
  const app = await openReport();

  await pressButton('Find');
  await typeText('Find in document', 'Clause 3');
  await pressButton('Add note');
  await typeText('Your note', 'Ask the agent');
  await pressButton('Save note');
  await pressMenuItem('Contents');
  await pressButton('Extract chapter');
  await pressButton('Open');

  await screen.findByRole('heading', { name: 'Report (page 3)' });
  expect(await screen.findByRole('button', { name: 'Note: Ask the agent' })).toBeOnTheScreen();
  const [red, , blue] = getPixel(
    renderWithPoppler(await shareDocument(app)),
    ...getCellCenter(6, 0),
  );
  expect(red - blue).toBeGreaterThan(50);
});

test("a screen reader reads a page's text and continues on the next page", async () => {
  await openReport();
  await screen.findByLabelText(/^The deposit is due before/);

  await activatePageElement('Go to page 2');

  expect(await screen.findByLabelText('Clause 2: DEPOSIT')).toBeOnTheScreen();
});
