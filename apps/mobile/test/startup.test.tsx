import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { render, screen } from '@testing-library/react-native';

import { DATABASE_PATH } from '../src/library/paths';
import { ErrorBoundary } from '../src/startup/ErrorBoundary';
import { Text } from '../src/ui/Text';
import { pressButton } from './support/actions';
import { renderApp } from './support/renderApp';

const LEASE = { sourcePath: getFixturePath('geometry-matrix.pdf'), name: 'Lease' };

test('a restart lists the documents while the engine is not responding', async () => {
  const app = await renderApp({ documents: [LEASE] });
  jest.spyOn(app.platform.engineTransport, 'loadPage').mockImplementation(() => {});

  await app.restart();

  expect(await screen.findByText('Lease')).toBeVisible();
});

test('the engine is loaded before the first document is opened', async () => {
  const app = await renderApp();
  const loadPage = jest.spyOn(app.platform.engineTransport, 'loadPage');

  await app.restart();

  expect(loadPage).toHaveBeenCalledTimes(1);
});

test('an unreadable database is explained and left unchanged', async () => {
  const app = await renderApp();
  const databasePath = path.join(app.documentDirectory, DATABASE_PATH);
  const damagedContent = 'not a database'.repeat(1_000);
  writeFileSync(databasePath, damagedContent);

  await app.restart();

  expect(screen.getByRole('heading')).toHaveTextContent("Your file list couldn't be read");
  expect(readFileSync(databasePath, 'utf8')).toBe(damagedContent);
});

test('Try again opens the library after a transient failure', async () => {
  const app = await renderApp();
  jest.spyOn(app.platform, 'openDatabase').mockRejectedValueOnce(new Error('EIO'));
  await app.restart();

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Files' })).toBeVisible();
});

test('Try again says so if the library still does not open', async () => {
  const app = await renderApp();
  jest.spyOn(app.platform, 'openDatabase').mockRejectedValue(new Error('EIO'));
  await app.restart();

  await pressButton('Try again');

  expect(await screen.findByText(/still can't be read/)).toBeVisible();
});

test('a start-up error is not reported, because the setting is unknown', async () => {
  const app = await renderApp();
  jest.spyOn(app.platform, 'openDatabase').mockRejectedValueOnce(new Error('EIO'));

  await app.restart();
  app.device.emitUncaughtError(new Error(), false);

  expect(app.device.crashReports).toEqual([]);
});

test('a render error is reported', async () => {
  const app = await renderApp({ documents: [LEASE] });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(app.platform.fileSystem, 'getUri').mockImplementation(() => {
    throw new TypeError('cannot show the thumbnail');
  });

  await app.restart();

  await screen.findByRole('button', { name: 'Try again' });
  expect(app.device.crashReports).toMatchObject([{ severity: 'render', errorName: 'TypeError' }]);
});

test('Try again renders the screens after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Screen = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary onError={() => {}}>
      <Screen />
    </ErrorBoundary>,
  );
  Screen.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeVisible();
});
