import { AppError } from '@paperdesk/contracts';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { CONFIRMATION, renderOverlays, runUntilCancelled } from './renderOverlays';

describe('useTask', () => {
  test('ignores a second tap while the task runs', async () => {
    let startCount = 0;
    renderOverlays(() => new Promise(() => startCount++));

    await pressButton('Start');
    await pressButton('Start');

    expect(startCount).toBe(1);
  });

  test('runs again after a failure', async () => {
    const action = jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('done');
    const { results } = renderOverlays(action);
    await pressButton('Start');
    await pressButton('OK');

    await pressButton('Start');

    await waitFor(() => expect(results).toEqual(['done']));
  });

  test('blocks the screen before the progress becomes visible', async () => {
    renderOverlays(runUntilCancelled);

    await pressButton('Start');

    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
    expect(screen.queryByText('Merging')).toBeNull();
  });

  test('shows the label and the count', async () => {
    renderOverlays((task) => {
      task.showProgress('Merging');
      task.onProgress({ completedCount: 3, totalCount: 12 });
      return new Promise(() => {});
    });

    await pressButton('Start');

    expect(await screen.findByText('3 of 12')).toBeVisible();
    expect(screen.getByRole('progressbar', { name: 'Merging' })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  test('returns to the screen without an error after Cancel', async () => {
    const { loggedErrors } = renderOverlays(runUntilCancelled);
    await pressButton('Start');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
    expect(loggedErrors).toEqual([]);
  });

  test.each([
    ['Not enough storage', new AppError('storage_full', 'ENOSPC')],
    ['Something went wrong', new TypeError('undefined is not a function')],
  ])('shows "%s" and logs the error', async (expectedTitle, error) => {
    const { loggedErrors } = renderOverlays(() => Promise.reject(error));

    await pressButton('Start');

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
    expect(loggedErrors).toEqual([error]);
  });
});

describe('useDialogs', () => {
  test.each([
    ['Delete', true],
    ['Cancel', false],
    ['Close', false],
  ])('%s resolves a confirmation with %s', async (buttonName, expectedResult) => {
    const { results } = renderOverlays((_task, dialogs) => dialogs.confirmAction(CONFIRMATION));
    await pressButton('Start');

    await pressButton(buttonName);

    await waitFor(() => expect(results).toEqual([expectedResult]));
  });

  test('shows a second sheet after the first has closed', async () => {
    renderOverlays((_task, dialogs) =>
      Promise.all(['First', 'Second'].map((title) => dialogs.showMessage({ title, message: '' }))),
    );
    await pressButton('Start');
    expect(screen.getByRole('heading')).toHaveTextContent('First');

    await pressButton('OK');

    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });
});
