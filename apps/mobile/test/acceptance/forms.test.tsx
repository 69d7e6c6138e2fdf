import { getRectCenter } from '@paperdesk/geometry';
import { readValuesWithQpdf } from '@paperdesk/test-support/fieldValues';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { FIELD_RECTS, FORM_PAGE_SIZE } from '@paperdesk/test-support/formFixture';
import { extractText } from '@paperdesk/test-support/poppler';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { findInkRect, openForm, protectedFormPath, tapField, typeName } from '../forms/formFixture';
import { pressButton, pressControl } from '../support/actions';
import { enterPassword, shareDocument } from '../support/documentActions';
import { getTodayPattern } from '../support/getTodayPattern';
import { renderApp } from '../support/renderApp';
import { getDocumentPath } from '../support/storedDocuments';
import { typeText } from '../support/typeText';
import { PASSWORD } from '../tools/toolActions';
import { getViewportPoint, resizePageView } from '../viewer/pageViewDriver';
import { pressDocument } from '../viewer/viewerActions';

async function unlockForm() {
  await pressDocument('Form');
  await enterPassword(PASSWORD);
}

async function moveToField(buttonName, fieldNumber) {
  await pressButton(buttonName);
  await screen.findByText(`Field ${fieldNumber} of 9`);
}

async function typeNameAndOverlongCode() {
  await typeName();
  await moveToField('Next field', 2);
  await typeText('Code', '1234');
  await typeText('Code', '12345');
  await screen.findByText(/takes up to 4 characters/);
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
    await pressControl('checkbox', 'Check this box');
    await moveToField('Next field', 5);
    await pressControl('radio', 'Yearly');
    await moveToField('Next field', 6);
    await pressControl('radio', 'Germany');
    await moveToField('Next field', 7);
    await pressControl('checkbox', 'Garden');
    await pressControl('checkbox', 'Parking');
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
      Date: expect.stringMatching(getTodayPattern()),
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
    const app = await openForm();
    await tapField('code');

    await typeText('Code', text);

    await screen.findByText(expected);
    await pressButton('Next field');
    await app.waitUntilIdle();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue(text);
  });

  test('a number that fits without its spaces is filled in without them, visibly', async () => {
    const app = await openForm();
    await tapField('code');

    await typeText('Code', '1 234');

    await screen.findByText('Filled in as 1234');
    await pressButton('Done');
    expect(readValuesWithQpdf(await shareDocument(app))).toMatchObject({ Code: '1234' });
  });

  test('an incoming file does not replace invalid text without a question', async () => {
    const app = await openForm();
    await typeNameAndOverlongCode();

    await app.device.deliverFiles(getFixturePath('one-page.pdf'));

    await pressButton('Keep editing');
    expect(await screen.findByLabelText('Code')).toHaveDisplayValue('12345');
  });

  test('invalid text disables the menu, whose actions would omit it', async () => {
    await openForm();

    await typeNameAndOverlongCode();

    expect(screen.getByRole('button', { name: 'More actions' })).toBeDisabled();
  });

  test('the focused field stays visible when the keyboard shrinks the view', async () => {
    await openForm();
    await tapField('date');
    await screen.findByText('Field 8 of 9');

    await resizePageView({ width: 390, height: 180 });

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

  test('include text that the engine is still checking on Back', async () => {
    const app = await openForm();
    await typeName('Jos');

    // Without an await between the two events, the engine cannot answer first.
    fireEvent.changeText(screen.getByLabelText('Full name'), 'José');
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    await screen.findByText('Form saved');
    expect(extractText(getDocumentPath(app))).toContain('José');
  });

  test('survive process termination', async () => {
    const app = await openForm();
    await typeName();
    await app.waitUntilIdle();

    await app.restart();

    await screen.findByText('Form saved');
    expect(extractText(getDocumentPath(app))).toContain('Lovelace');
  });

  test('omit the prefix of an overlong text that is discarded on Back', async () => {
    const app = await openForm();
    await typeNameAndOverlongCode();

    await pressButton('Back');
    await pressButton('Discard');

    await screen.findByText('Form saved');
    expect(extractText(getDocumentPath(app))).toMatch(/^Lovelace\D*$/);
  });

  test('keep an earlier answer when an invalid edit of it is discarded', async () => {
    const app = await openForm();
    await typeName();
    await moveToField('Next field', 2);
    await moveToField('Previous field', 1);
    await typeText('Full name', 'Lovelace 😀');
    await screen.findByText(/😀 can't be written/);

    await pressButton('Back');
    await pressButton('Discard');

    await screen.findByText('Form saved');
    expect(extractText(getDocumentPath(app))).toContain('Lovelace');
  });

  test('omit the prefix of an overlong text after a restart', async () => {
    const app = await openForm();
    await typeNameAndOverlongCode();
    await app.waitUntilIdle();

    await app.restart();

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
    const app = await renderApp({
      documents: [{ sourcePath: protectedFormPath, name: 'Form', password: PASSWORD }],
    });
    await unlockForm();
    await typeName();

    await pressButton('Back');

    await screen.findByText('Form saved');
    await unlockForm();
    expect(extractText(await shareDocument(app), { password: PASSWORD })).toContain('Lovelace');
  });
});
