import { renderHook, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { useBackButton } from '../../src/ui/overlays/useBackButton';
import { pressBackButton, pressButton } from '../support/actions';
import { CONFIRMATION, renderOverlays, runUntilCancelled } from './renderOverlays';

test('the back button closes a confirmation without confirming', async () => {
  const { results } = renderOverlays((_task, dialogs) => dialogs.confirmAction(CONFIRMATION));
  await pressButton('Start');

  pressBackButton();

  await waitFor(() => expect(results).toEqual([false]));
  expect(screen.queryByText(CONFIRMATION.title)).toBeNull();
});

test('the back button cancels a cancellable task', async () => {
  renderOverlays(runUntilCancelled);
  await pressButton('Start');

  pressBackButton();

  expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
});

test('the back button does not leave the app during a task that cannot be cancelled', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  renderOverlays((task) => new Promise(() => task.showProgress('Saving')));
  await pressButton('Start');

  pressBackButton();

  expect(await screen.findByText('Saving')).toBeVisible();
  expect(exitApp).not.toHaveBeenCalled();
});

test('the back button closes the top layer after a lower one has rendered again', () => {
  const closedLayers = [];
  const bar = renderHook(() => useBackButton(() => closedLayers.push('bar')));
  renderHook(() => useBackButton(() => closedLayers.push('sheet')));
  bar.rerender({});

  pressBackButton();

  expect(closedLayers).toEqual(['sheet']);
});
