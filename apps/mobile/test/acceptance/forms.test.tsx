import { rmSync } from 'node:fs';
import path from 'node:path';

import { getCoveredFraction, getRectCenter } from '@paperdesk/geometry';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { readValuesWithQpdf } from '@paperdesk/test-support/fieldValues';
import { FIELD_RECTS, FORM_PAGE_SIZE, writeFormFixture } from '@paperdesk/test-support/formFixture';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { readQpdfJson } from '@paperdesk/test-support/qpdf';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { extractWordBoxes } from '@paperdesk/test-support/wordBoxes';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { tapRect } from '../forms/formActions';
import { applySignatures, drawSignature, saveTestSignature } from '../sign/signActions';
import { pressButton } from '../support/actions';
import { enterPassword, shareDocument } from '../support/documentActions';
import { renderApp } from '../support/renderApp';
import { getDocumentPath } from '../support/storedDocuments';
import { typeText } from '../support/typeText';
import { dragBy, getPageView, getViewportPoint, waitForFrames } from '../viewer/pageViewDriver';
import { goToPage, openDocument, pressDocument } from '../viewer/viewerActions';

const PASSWORD = 'abcd1234';
const BLANK_RECT = { x: 480, y: 180, width: 40, height: 40 };
const directory = createTemporaryDirectory();
const formPath = path.join(directory, 'form.pdf');
beforeAll(() => writeFormFixture(formPath));
afterAll(() => rmSync(directory, { recursive: true }));

async function openForm({ signatureCount = 1 } = {}) {
  const app = await renderApp({
    documents: [{ sourcePath: formPath, name: 'Form' }],
    seed: ({ library }) =>
      Promise.all(Array.from({ length: signatureCount }, () => saveTestSignature(library))),
  });
  await openDocument('Form');
  await screen.findByText('This form has 9 fields');
  return app;
}

async function unlockForm() {
  await pressDocument('Form');
  await enterPassword(PASSWORD);
}

function tapField(key) {
  return tapRect(0, FIELD_RECTS[key], FORM_PAGE_SIZE);
}

async function typeName(text = 'Lovelace') {
  await pressButton('Fill in');
  await typeText('Full name', text);
}

async function moveToField(buttonName, fieldNumber) {
  await pressButton(buttonName);
  await screen.findByText(`Field ${fieldNumber} of 9`);
}

async function pressOption(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function applyStamps() {
  await pressButton('Apply');
  await screen.findByText('Apply permanently?');
  await pressButton('Apply');
}

function findInkRect(pdfPath, pageIndex = 0) {
  return findChangedRect(
    ...[formPath, pdfPath].map((file) => renderWithPoppler(file, { pageIndex })),
  );
}

describe('filling', () => {
  test('Next passes every field type, and Share includes the unsaved values', async () => {
    const app = await openForm();

    await tapField('name');
    await typeText('Full name', 'Иван Петров');
    await moveToField('Next field', 2);
    await typeText('Code', 'AB12');
    await moveToField('Next field', 3);
    await typeText('Notes', 'one\ntwo');
    await moveToField('Next field', 4);
    await pressOption('checkbox', 'Check this box');
    await moveToField('Next field', 5);
    await pressOption('radio', 'Yearly');
    await moveToField('Next field', 6);
    await pressOption('radio', 'Germany');
    await moveToField('Next field', 7);
    await pressOption('checkbox', 'Garden');
    await pressOption('checkbox', 'Parking');
    await moveToField('Next field', 8);
    await pressButton('Today');
    await pressButton('Done');

    expect(readValuesWithQpdf(await shareDocument(app))).toMatchObject({
      'applicant.name': 'Иван Петров',
      Code: 'AB12',
      Notes: 'one\ntwo',
      Consent: '/Yes',
      Plan: '/1',
      Country: 'DE',
      Extras: ['u:Parking', 'u:Garden'],
      Date: new Date().toLocaleDateString('en-GB'),
    });
  });

  test('one tap on the page checks a box or selects a radio button', async () => {
    const app = await openForm();

    await tapField('consent');
    await screen.findByRole('checkbox', { checked: true });
    await tapField('yearly');
    await pressButton('Done');
    await pressButton('Save');

    await screen.findByText('Form saved');
    expect(readValuesWithQpdf(getDocumentPath(app))).toMatchObject({ Consent: '/Yes', Plan: '/1' });
  });

  test('Previous returns to the typed text', async () => {
    await openForm();
    await typeName();
    await moveToField('Next field', 2);

    await moveToField('Previous field', 1);

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Lovelace');
  });

  test.each([
    { text: '12345', expected: /takes up to 4 characters/ },
    { text: '1😀', expected: /😀 can't be written/ },
  ])('$text is reported while typing and keeps the focus', async ({ text, expected }) => {
    await openForm();
    await tapField('code');

    await typeText('Code', text);

    await screen.findByText(expected);
    await pressButton('Next field');
    await waitForFrames();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue(text);
  });

  test('the focused field stays visible when the keyboard shrinks the view', async () => {
    await openForm();
    await tapField('date');
    await screen.findByText('Field 8 of 9');

    fireEvent(getPageView(), 'layout', { nativeEvent: { layout: { width: 390, height: 180 } } });

    await waitFor(() => {
      const [, y] = getViewportPoint(0, getRectCenter(FIELD_RECTS.date), FORM_PAGE_SIZE);
      expect(Math.abs(y - 90)).toBeLessThan(75);
    });
  });

  test('Done restores the zoom', async () => {
    await openForm();
    await typeName();

    await pressButton('Done');

    await waitFor(() => {
      const [x] = getViewportPoint(0, [FORM_PAGE_SIZE, 0], FORM_PAGE_SIZE);
      expect(x).toBeLessThanOrEqual(390);
    });
  });

  test('a screen reader activates a field and hears its new value', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
    await openForm().finally(() =>
      jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false),
    );

    (await screen.findByLabelText('Consent: not checked')).props.onAccessibilityTap();

    expect(await screen.findByLabelText('Consent: checked')).toBeOnTheScreen();
  });
});

describe('unsaved values', () => {
  test.each(['Back', 'Pages'])('are written into the file on %s', async (name) => {
    const app = await openForm();
    await typeName();
    await pressButton('Done');

    await pressButton(name);

    await screen.findByText('Form saved');
    expect(extractText(getDocumentPath(app))).toContain('Lovelace');
  });

  test('survive process termination', async () => {
    const app = await openForm();
    await typeName();
    await waitForFrames();

    await app.restart();

    await screen.findByText('Form saved');
    expect(extractText(getDocumentPath(app))).toContain('Lovelace');
  });

  test('omit the prefix of an overlong text that is discarded on Back', async () => {
    const app = await openForm();
    await typeName();
    await moveToField('Next field', 2);
    await typeText('Code', '1234');
    await typeText('Code', '12345');
    await screen.findByText(/takes up to 4 characters/);

    await pressButton('Back');
    await pressButton('Discard');

    await screen.findByText('Form saved');
    expect(extractText(getDocumentPath(app))).toMatch(/^Lovelace\D*$/);
  });

  test('can be discarded', async () => {
    const app = await openForm();
    await typeName();
    await pressButton('Done');

    await pressButton('Discard');
    await pressButton('Discard changes');

    expect(findInkRect(await shareDocument(app))).toBeNull();
  });

  test('of a protected document are written before Back locks it', async () => {
    const sourcePath = path.join(directory, 'protected.pdf');
    encryptWithQpdf(formPath, sourcePath, PASSWORD);
    const app = await renderApp({ documents: [{ sourcePath, name: 'Form', password: PASSWORD }] });
    await unlockForm();
    await typeName();

    await pressButton('Back');

    await screen.findByText('Form saved');
    await unlockForm();
    expect(extractText(await shareDocument(app), { password: PASSWORD })).toContain('Lovelace');
  });
});

describe('signing', () => {
  test.each([
    { signatureCount: 0, choose: () => drawSignature().then(() => pressButton('Save')) },
    { signatureCount: 1, choose: () => {} },
    {
      signatureCount: 2,
      choose: () =>
        screen.findByText(/^Choose the signature/).then(() => pressButton('Place signature 2')),
    },
  ])(
    'with $signatureCount saved, a tap puts the signature in its field',
    async ({ signatureCount, choose }) => {
      const app = await openForm({ signatureCount });

      await tapField('signature');
      await choose();
      await applySignatures();

      expect(getCoveredFraction(findInkRect(await shareDocument(app)), FIELD_RECTS.signature)).toBe(
        1,
      );
    },
  );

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
    await pressOption('checkbox', 'Make the fields read-only');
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

    const expectedText = new Date().toLocaleDateString('en-GB');
    const { rect } = extractWordBoxes(await shareDocument(app)).find(
      ({ text }) => text === expectedText,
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
    await waitForFrames();

    await app.restart();

    await openDocument('Form');
    await pressButton('Continue');
    await waitFor(() => expect(screen.getAllByLabelText(/^Placed /)).toHaveLength(2));
  });
});
