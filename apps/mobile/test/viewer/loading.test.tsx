import { rmSync } from 'node:fs';
import path from 'node:path';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { enterPassword } from '../support/documentActions';
import { renderApp } from '../support/renderApp';
import { getAnchorRect, resizePageView } from './pageViewDriver';
import { pressDocument } from './viewerActions';

const FORM_PATH = getFixturePath('linked-form-a.pdf');
const PASSWORD = 'abcd1234';
const inputDirectory = createTemporaryDirectory();

afterAll(() => rmSync(inputDirectory, { recursive: true }));

/** Makes the engine fail `method`, by pointing its requests at a file that does not exist. */
function injectEngineFailure({ platform: { engineTransport } }, method) {
  const sendMessage = engineTransport.sendMessage.bind(engineTransport);
  return jest
    .spyOn(engineTransport, 'sendMessage')
    .mockImplementation((message) =>
      sendMessage(message.includes(method) ? message.replace('.pdf', '.missing') : message),
    );
}

describe('a protected document', () => {
  async function showPasswordPrompt() {
    const sourcePath = path.join(inputDirectory, 'protected.pdf');
    encryptWithQpdf(FORM_PATH, sourcePath, PASSWORD);
    const app = await renderApp({ documents: [{ sourcePath, name: 'Lease', password: PASSWORD }] });
    await pressDocument('Lease');
    return app;
  }

  async function unlockFirstPage() {
    await enterPassword(PASSWORD);
    return screen.findByTestId('page-image-0');
  }

  test('stays locked after Cancel, and opens from the locked state', async () => {
    await showPasswordPrompt();

    await pressButton('Cancel');
    await screen.findByText('This document is locked');
    await pressButton('Enter password');

    expect(await unlockFirstPage()).toBeOnTheScreen();
  });

  test('is shown without writing a page image to disk', async () => {
    const app = await showPasswordPrompt();
    const filesBefore = app.listStoredFiles();

    const pageImage = await unlockFirstPage();

    expect(pageImage).toHaveProp('cachePolicy', 'none');
    expect(app.listStoredFiles()).toEqual(filesBefore);
  });

  test('locks again when the Viewer is closed', async () => {
    await showPasswordPrompt();
    await unlockFirstPage();

    await pressButton('Back');
    await pressDocument('Lease');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });
});

test.each([
  { method: 'inspectDocument', message: "This file couldn't be found" },
  { method: 'renderPage', message: "Page 1 couldn't be shown" },
])('after a failure of $method, Try again shows the page', async ({ method, message }) => {
  const app = await renderApp({ documents: [{ sourcePath: FORM_PATH, name: 'Lease' }] });
  const failure = injectEngineFailure(app, method);
  await pressDocument('Lease');
  await screen.findByText(message);
  failure.mockRestore();

  fireEvent.press(screen.getAllByRole('button', { name: 'Try again' })[0]);

  expect(await screen.findByTestId('page-image-0')).toBeOnTheScreen();
});

test("a page's error is inside a landscape view", async () => {
  const app = await renderApp({ documents: [{ sourcePath: FORM_PATH, name: 'Lease' }] });
  const failure = injectEngineFailure(app, 'renderPage');
  await pressDocument('Lease');
  const message = await screen.findByText("Page 1 couldn't be shown");
  failure.mockRestore();

  await resizePageView({ width: 844, height: 280 });

  const { y, height } = getAnchorRect(message);
  expect(y + height).toBeCloseTo(280);
});
