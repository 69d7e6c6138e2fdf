import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { fireEvent, screen } from '@testing-library/react-native';

import { findDrawnRect, waitForViewer } from '../annotate/annotateActions';
import { pressButton } from '../support/actions';
import { enterPassword, shareDocument } from '../support/documentActions';
import { renderApp } from '../support/renderApp';
import { typeText } from '../support/typeText';
import { PASSWORD } from '../tools/toolActions';
import { pressDocument } from '../viewer/viewerActions';
import {
  expectDrawnCells,
  findText,
  openReport,
  protectedReportPath,
  reportPath,
  selectWord,
} from './reportFixture';

const WORD_RECT = { x: expect.closeTo(120, -1), width: expect.closeTo(84, -1) };

async function openProtectedReport() {
  const app = await renderApp({
    documents: [{ sourcePath: protectedReportPath, name: 'Report', password: PASSWORD }],
  });
  await pressDocument('Report');
  await enterPassword(PASSWORD);
  await waitForViewer();
  return app;
}

async function highlightWord() {
  await selectWord(6, 0);
  await pressButton('Highlight');
}

async function highlightMatch() {
  await findText('before');
  await pressButton('Highlight');
  await screen.findByText('Highlighted');
}

function findSharedRect(sharedPath, options?) {
  return findChangedRect(renderWithPoppler(reportPath), renderWithPoppler(sharedPath, options));
}

test('a highlight of selected text is in the shared copy', async () => {
  const app = await openReport();

  await highlightWord();

  expect(findSharedRect(await shareDocument(app))).toMatchObject(WORD_RECT);
});

test('a highlight of a match stays after Find is closed', async () => {
  await openReport();
  await highlightMatch();

  await pressButton('Close Find');

  await expectDrawnCells(0, [19, 0], [24, 0]);
});

test.each(['Undo', 'Erase highlight'])('%s removes the highlight', async (buttonName) => {
  await openReport();
  await highlightMatch();

  await pressButton(buttonName);

  await screen.findByRole('button', { name: 'Highlight' });
  await pressButton('Close Find');
  expect(await findDrawnRect(0)).toBeNull();
});

test.each(['Annotate', 'Pages'])("opening %s hides a highlight's Undo", async (buttonName) => {
  await openReport();
  await highlightWord();
  await screen.findByText('Highlighted');

  await pressButton(buttonName);

  expect(screen.queryByText('Highlighted')).not.toBeOnTheScreen();
});

test('a note that is started while Undo is running highlights its text', async () => {
  await openReport();
  await highlightMatch();
  for (const name of ['Undo', 'Add note']) fireEvent.press(screen.getByRole('button', { name }));
  await screen.findByLabelText('Highlight', { includeHiddenElements: true });
  await typeText('Your note', 'Ask the agent');

  await pressButton('Save note');

  await screen.findByText('Note added');
  expect(await screen.findByRole('button', { name: /highlight/i })).toHaveAccessibleName(
    'Erase highlight',
  );
});

test('a protected document takes a highlight after a confirmation', async () => {
  const app = await openProtectedReport();
  await highlightWord();

  await pressButton('Save');

  await screen.findByText('Highlighted');
  expect(findSharedRect(await shareDocument(app), { password: PASSWORD })).toMatchObject(WORD_RECT);
});

test('a note that is closed without text changes nothing', async () => {
  await openReport();
  await selectWord(6, 0);
  await pressButton('Add note');

  await pressButton('Close');

  await pressButton('Clear selection');
  expect(await findDrawnRect(0)).toBeNull();
});

describe('a note whose save has failed', () => {
  let writeFile;

  beforeEach(async () => {
    const { platform } = await openProtectedReport();
    await selectWord(6, 0);
    await pressButton('Add note');
    await pressButton('Save');
    await typeText('Your note', 'Ask the agent');
    writeFile = jest.spyOn(platform.fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Save note');
    await screen.findByText('Not enough storage');
  });

  test('keeps its text', () => {
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Ask the agent');
  });

  test('is saved by Close once there is space', async () => {
    writeFile.mockRestore();

    await pressButton('Close');

    expect(await screen.findByText('Note added')).toBeOnTheScreen();
  });

  test('is closed by Discard', async () => {
    await pressButton('Discard');

    expect(screen.queryByLabelText('Your note')).not.toBeOnTheScreen();
  });
});
