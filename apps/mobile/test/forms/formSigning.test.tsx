import { getCoveredFraction, getRectCenter } from '@paperdesk/geometry';
import { FIELD_RECTS, FORM_PAGE_SIZE } from '@paperdesk/test-support/formFixture';
import { extractText } from '@paperdesk/test-support/poppler';
import { readQpdfJson } from '@paperdesk/test-support/qpdf';
import { extractWordBoxes } from '@paperdesk/test-support/wordBoxes';
import { screen, waitFor } from '@testing-library/react-native';

import { applySignatures, drawSignature } from '../sign/signActions';
import { pressButton, pressControl } from '../support/actions';
import { shareDocument } from '../support/documentActions';
import { getTodayPattern } from '../support/getTodayPattern';
import { typeText } from '../support/typeText';
import { dragBy } from '../viewer/pageViewDriver';
import { goToPage, openDocument } from '../viewer/viewerActions';
import { tapRect } from './formActions';
import { findInkRect, openForm, tapField, typeName } from './formFixture';

const BLANK_RECT = { x: 480, y: 180, width: 40, height: 40 };

async function applyStamps() {
  await pressButton('Apply');
  await screen.findByText('Apply permanently?');
  await pressButton('Apply');
}

test.each([
  { signatureCount: 0, chooseSignature: () => drawSignature().then(() => pressButton('Save')) },
  { signatureCount: 1, chooseSignature: () => {} },
  {
    signatureCount: 2,
    chooseSignature: () =>
      screen.findByText(/^Choose the signature/).then(() => pressButton('Place signature 2')),
  },
])(
  'with $signatureCount saved, a tap puts the signature in its field',
  async ({ signatureCount, chooseSignature }) => {
    const app = await openForm({ signatureCount });

    await tapField('signature');
    await chooseSignature();
    await applySignatures();

    expect(getCoveredFraction(findInkRect(await shareDocument(app)), FIELD_RECTS.signature)).toBe(
      1,
    );
  },
);

describe('the text stamp sheet', () => {
  async function typeStampText(text) {
    await openForm();
    await pressButton('Sign');
    await pressButton('Add text');
    await typeText('Your text', text);
  }

  test('places the typed text when it is dismissed', async () => {
    await typeStampText('Read and approved');
    await screen.findByRole('button', { name: 'Place text', disabled: false });

    await pressButton('Close');

    expect(await screen.findByText(/^Tap where the text goes/)).toBeOnTheScreen();
  });

  test('stays open with text that cannot be written', async () => {
    await typeStampText('Approved 😀');
    await screen.findByText(/😀 can't be written/);

    await pressButton('Close');

    expect(screen.getByLabelText('Your text')).toHaveDisplayValue('Approved 😀');
  });

  test('places nothing after Discard', async () => {
    await typeStampText('Approved');

    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Apply' })).toBeDisabled();
  });
});

test('values, a signature and a stamp on another page become one read-only version', async () => {
  const app = await openForm();
  await typeName();
  await tapField('signature');
  await screen.findByLabelText('Placed signature');
  await goToPage(2);
  await pressButton('Add text');
  await typeText('Your text', 'Read and approved');
  await pressButton('Place text');
  await screen.findByLabelText('Placed text');

  await pressButton('Apply');
  await pressControl('checkbox', 'Make the fields read-only');
  await pressButton('Apply');

  const sharedPath = await shareDocument(app);
  expect(extractText(sharedPath)).toMatch(/Lovelace.*\fRead and approved/s);
  expect(
    readQpdfJson(sharedPath, 'acroform').fields.filter(({ fieldflags }) => fieldflags % 2 === 0),
  ).toEqual([]);
  expect(app.listStoredFiles().filter((file) => file.startsWith('versions/'))).toHaveLength(1);
});

test('a date goes where the page is tapped and scales with its handle', async () => {
  const app = await openForm();
  await pressButton('Sign');
  await pressButton('Add date');
  await screen.findByLabelText('Placed date');

  await tapRect(0, BLANK_RECT, FORM_PAGE_SIZE);
  await dragBy(screen.getByTestId('resize-handle'), [36, 10]);
  await applyStamps();

  const { rect } = extractWordBoxes(await shareDocument(app)).find(({ text }) =>
    getTodayPattern().test(text),
  );
  expect(rect).toMatchObject({
    x: expect.closeTo(471, -1),
    y: expect.closeTo(192, -1),
    width: expect.closeTo(118, -1),
  });
});

test.each(['check mark', 'cross'])('each tap on the page adds a %s', async (noun) => {
  const app = await openForm();
  await pressButton('Sign');
  await pressButton(`Add ${noun}`);

  await tapRect(0, BLANK_RECT, FORM_PAGE_SIZE);
  await tapRect(0, { ...BLANK_RECT, y: 280 }, FORM_PAGE_SIZE);
  await applyStamps();

  const inkRect = findInkRect(await shareDocument(app));
  expect(getRectCenter(inkRect)).toEqual([500, 250]);
  expect(inkRect.height).toBe(110);
});

test('placed marks survive process termination', async () => {
  const app = await openForm();
  await tapField('signature');
  await screen.findByLabelText('Placed signature');
  await pressButton('Add cross');
  await app.waitUntilIdle();

  await app.restart();

  await openDocument('Form');
  await pressButton('Continue');
  await waitFor(() => expect(screen.getAllByLabelText(/^Placed /)).toHaveLength(2));
});
