import { getPixel } from '@paperdesk/test-support/bitmap';
import { extractText, renderWithPoppler } from '@paperdesk/test-support/poppler';
import { SAMPLE_TEXT } from '@paperdesk/test-support/scanFixture';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { enterPassword, shareDocument } from '../support/documentActions';
import { typeText } from '../support/typeText';
import { waitForFrames } from '../support/waitForFrames';
import { openToolOffline, protectedPath, scanPath, textPath } from '../tools/scanFixture';
import { PASSWORD } from '../tools/toolActions';
import { dragTool, getViewportPoint, tapViewport } from '../viewer/pageViewDriver';

const PAGE_WIDTH_POINTS = 360;
/** In display points. */
const SURNAME_CENTER = [205, 38];

async function markSurname() {
  await screen.findByTestId('page-0');
  await waitForFrames();
  const corners = [
    [178, 28],
    [234, 50],
  ];
  await dragTool(corners.map((point) => getViewportPoint(0, point, PAGE_WIDTH_POINTS)));
  await screen.findByText(/^1 area marked/);
}

async function markMatches(query) {
  await pressButton('Find');
  await typeText('Name, number or phrase', query);
  await pressButton('Mark all matches');
}

async function saveRedactedCopy() {
  await pressButton('Save redacted copy');
  await screen.findByText(/The original, “Okafor lease”, still has everything you marked/);
  await pressButton('OK');
  await screen.findByRole('heading', { name: 'lease (redacted)' });
}

test('a drawn box is black and has no text in the shared copy', async () => {
  const app = await openToolOffline('Redact', textPath);
  await markSurname();

  await saveRedactedCopy();

  const sharedPath = await shareDocument(app);
  expect(extractText(sharedPath, { pageIndex: 0 })).toContain(SAMPLE_TEXT.replace(' Okafor', ''));
  expect(getPixel(renderWithPoppler(sharedPath), ...SURNAME_CENTER)).toEqual([0, 0, 0]);
});

test('all matches of a search are redacted, and the copy keeps the password', async () => {
  const app = await openToolOffline('Redact', protectedPath, PASSWORD);
  await enterPassword(PASSWORD);
  await markMatches('okafor');
  await screen.findByText('Marked 2 areas on 2 pages');

  await saveRedactedCopy();

  const sharedPath = await shareDocument(app);
  expect(() => extractText(sharedPath)).toThrow('Incorrect password');
  const text = extractText(sharedPath, { password: PASSWORD });
  expect(text.match(/Okafor|Margaret|House|Signed/g)).toEqual(['Margaret', 'House', 'Signed']);
});

test.each([
  ['Undo', () => pressButton('Undo')],
  [
    'a tap and Unmark',
    async () => {
      await tapViewport(getViewportPoint(0, SURNAME_CENTER, PAGE_WIDTH_POINTS));
      await pressButton('Unmark');
    },
  ],
  [
    'the list of marks',
    async () => {
      await pressButton('Review');
      await pressButton('Unmark Box 1');
    },
  ],
])('a mark is removed by %s', async (_description, removeMark) => {
  await openToolOffline('Redact', textPath);
  await markSurname();

  await removeMark();

  expect(
    await screen.findByRole('button', { name: 'Save redacted copy', disabled: true }),
  ).toBeVisible();
});

test('a search in a scan says that its pages have no text', async () => {
  await openToolOffline('Redact', scanPath);

  await markMatches('okafor');

  expect(await screen.findByText(/^No matches\. 1 page had no text to search/)).toBeVisible();
});

test('a query without a match stays in its field', async () => {
  await openToolOffline('Redact', textPath);

  await markMatches('okafir');

  await screen.findByText('No matches');
  expect(screen.getByLabelText('Name, number or phrase')).toHaveDisplayValue('okafir');
});

test('a slow search shows its progress with Cancel', async () => {
  const { engineTransport } = (await openToolOffline('Redact', textPath)).platform;
  const sendMessage = engineTransport.sendMessage.bind(engineTransport);
  const spy = jest.spyOn(engineTransport, 'sendMessage').mockImplementation((message) => {
    if (!message.includes('searchText')) sendMessage(message);
  });

  await markMatches('okafor');

  await screen.findByText('Searching…').finally(() => spy.mockRestore());
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});
