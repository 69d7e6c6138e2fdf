import { extractText } from '@paperdesk/test-support/poppler';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { shareDocument } from '../support/documentActions';
import { tapElement } from '../support/gestures';
import { dragBy, getViewportPoint, resizePageView } from '../viewer/pageViewDriver';
import {
  addBox,
  finishTyping,
  selectTool,
  startAnnotating,
  tapFirstPage,
  typeInBox,
  waitForViewer,
} from './annotateActions';
import { expectWithinOnePoint, findFlattenedRect, openAnnotateMode } from './leaseFixture';

test('a saved text box can be reopened and edited', async () => {
  const app = await openAnnotateMode();
  await addBox('Text', [100, 500], 'Paid in part');
  await pressButton('Done');
  await startAnnotating();
  await selectTool('Text');

  await tapElement(screen.getByLabelText('Text box: Paid in part'), { x: 0, y: 0 });
  await typeInBox('Payé en totalité');
  await finishTyping();
  await pressButton('Done');

  expect(extractText(await shareDocument(app)).match(/Pa[iy].*/g)).toEqual(['Payé en totalité']);
});

test('a dragged note stops at the edge of the page', async () => {
  const app = await openAnnotateMode();
  await addBox('Note', [100, 500], 'Check');

  await dragBy(screen.getByLabelText('Note: Check'), [1000, 0]);
  await pressButton('Done');

  expectWithinOnePoint(findFlattenedRect(await shareDocument(app)), {
    x: 590,
    y: 476,
    width: 20,
    height: 24,
  });
});

test('an emoji in a text box is reported while typing and cannot be stored', async () => {
  await openAnnotateMode();
  await selectTool('Text');
  await tapFirstPage([100, 500]);

  await typeInBox('Thanks 😀');

  expect(await screen.findByRole('alert')).toHaveTextContent(/😀 can't be used/);
  expect(screen.getByRole('button', { name: 'Finish text' })).toBeDisabled();
});

test.each([
  { cause: 'an emoji', text: '😀', hasSizeButtons: false },
  { cause: 'too many lines', text: 'line\n'.repeat(60), hasSizeButtons: true },
])(
  'the error for $cause leaves the size buttons: $hasSizeButtons',
  async ({ text, hasSizeButtons }) => {
    await openAnnotateMode();
    await selectTool('Text');
    await tapFirstPage([100, 500]);

    await typeInBox(text);

    await screen.findByRole('alert');
    expect(screen.queryByRole('button', { name: 'Smaller text' }) !== null).toBe(hasSizeButtons);
  },
);

test('Back asks about text that the engine has not laid out yet', async () => {
  await openAnnotateMode();
  await selectTool('Text');
  await tapFirstPage([100, 500]);

  // Without an await between the two events, the engine cannot answer first.
  fireEvent.changeText(await screen.findByLabelText('Your text'), 'Paid');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the open text box stays visible when the keyboard shrinks the view', async () => {
  await openAnnotateMode();
  await selectTool('Text');
  await tapFirstPage([100, 700]);

  await resizePageView({ width: 390, height: 200 });

  const [, viewportY] = getViewportPoint(0, [100, 700], 612);
  expect(viewportY).toBeGreaterThan(0);
  expect(viewportY).toBeLessThan(200);
});

describe('a note in the Viewer', () => {
  async function openNote() {
    await openAnnotateMode();
    await addBox('Note', [100, 500], 'Ask about pets 🐕');
    await pressButton('Done');
    await waitForViewer();
    await pressButton(/^Note: /);
  }

  test('shows its text', async () => {
    await openNote();

    expect(await screen.findByDisplayValue('Ask about pets 🐕')).toBeOnTheScreen();
  });

  test.each(['Save note', 'Close'])('keeps an edit after %s', async (buttonName) => {
    await openNote();
    await typeInBox('Pets are allowed');

    await pressButton(buttonName);

    expect(await screen.findByRole('button', { name: 'Note: Pets are allowed' })).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await openNote();

    await pressButton('Delete note');

    await screen.findByText('Note deleted');
    expect(screen.queryByRole('button', { name: /^Note: / })).toBeNull();
  });

  test('is restored by Undo after its deletion', async () => {
    await openNote();
    await pressButton('Delete note');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /^Note: Ask/ })).toBeOnTheScreen();
  });
});
