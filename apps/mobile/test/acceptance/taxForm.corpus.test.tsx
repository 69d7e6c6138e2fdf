import { getCoveredFraction } from '@paperdesk/geometry';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { getCorpusPath } from '@paperdesk/test-support/corpus';
import { readValuesWithQpdf } from '@paperdesk/test-support/fieldValues';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { screen } from '@testing-library/react-native';

import { tapRect } from '../forms/formActions';
import { applySignatures, drawSignature, fitPlacement } from '../sign/signActions';
import { pressButton } from '../support/actions';
import { shareDocument } from '../support/documentActions';
import { getTodayPattern } from '../support/getTodayPattern';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/typeText';
import { openTool } from '../tools/toolActions';
import { goToPage, pressDocument } from '../viewer/viewerActions';

/** IRS Form 1040 for 2019, a hybrid XFA form. Rectangles are in display points. */
const TAX_FORM_PATH = getCorpusPath('pdf/pdflib-with_xfa_fields.pdf');
const PAGE_WIDTH = 612;
const SINGLE_BOX = { x: 96, y: 68, width: 8, height: 8 };
const FIRST_NAME_FIELD = { x: 36, y: 112, width: 200, height: 14 };
const SIGNATURE_RECT = { x: 110, y: 375, width: 60, height: 20 };
const DATE_RECT = { x: 280, y: 379, width: 48, height: 14 };
const SIGNATURE_ROW = { x: 100, y: 370, width: 240, height: 30 };

test('a tax form from another app goes back filled, dated and signed', async () => {
  const app = await renderApp();
  await app.device.deliverFiles(TAX_FORM_PATH);
  await screen.findByText('This form has 116 fields');

  await tapRect(0, SINGLE_BOX, PAGE_WIDTH);
  await screen.findByRole('checkbox', { checked: true });
  await tapRect(0, FIRST_NAME_FIELD, PAGE_WIDTH);
  await typeText(/^Your first name/, 'Zoë');
  await pressButton('Next field');
  await typeText(/^Last name/, 'Lovelace');
  await pressButton('Next field');
  await typeText(/^Your social security number/, '123456789');
  await pressButton('Done');
  await goToPage(2);
  await pressButton('Sign');
  await drawSignature();
  await pressButton('Save');
  await screen.findByLabelText('Placed signature');
  await fitPlacement(1, SIGNATURE_RECT, PAGE_WIDTH);
  await pressButton('Add date');
  await screen.findByLabelText('Placed date');
  await tapRect(1, DATE_RECT, PAGE_WIDTH);
  await applySignatures();
  const sharedPath = await shareDocument(app);

  expect(getQpdfWarnings(sharedPath)).toEqual([]);
  const values = Object.values(readValuesWithQpdf(sharedPath));
  expect(values.filter((value) => value && value !== '/Off')).toEqual([
    '/1',
    'Zoë',
    'Lovelace',
    '123456789',
  ]);
  const firstPageText = extractText(sharedPath, { pageIndex: 0 }).replace(/\s/g, '');
  for (const text of ['Zoë', 'Lovelace', '123456789']) expect(firstPageText).toContain(text);
  const secondPageWords = extractText(sharedPath, { pageIndex: 1 }).split(/\s/);
  expect(secondPageWords).toContainEqual(expect.stringMatching(getTodayPattern()));
  const inkRect = findChangedRect(
    ...[TAX_FORM_PATH, sharedPath].map((pdfPath) => renderWithPoppler(pdfPath, { pageIndex: 1 })),
  );
  expect(inkRect.x).toBeCloseTo(SIGNATURE_RECT.x, -1);
  expect(getCoveredFraction(inkRect, SIGNATURE_ROW)).toBe(1);
});

test('a dynamic XFA form says that it cannot be filled', async () => {
  const app = await renderApp();

  await app.device.deliverFiles(getCorpusPath('pdf/pdfjs-xfa_issue14315.pdf'));

  expect(await screen.findByText(/^This form can't be filled in here/)).toBeOnTheScreen();
});

test('Sign refuses a dynamic XFA form before anything is placed', async () => {
  const sourcePath = getCorpusPath('pdf/pdfjs-xfa_issue14315.pdf');
  await renderApp({ documents: [{ sourcePath, name: 'Application' }] });
  await openTool('Sign');

  await pressDocument('Application');

  expect(await screen.findByText("This form can't be signed here")).toBeOnTheScreen();
});
