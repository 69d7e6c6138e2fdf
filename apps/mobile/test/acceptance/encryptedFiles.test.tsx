import { rmSync } from 'node:fs';
import path from 'node:path';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { screen } from '@testing-library/react-native';

import { drawSignature } from '../sign/signActions';
import { pressButton } from '../support/actions';
import { enterPassword } from '../support/documentActions';
import { renderApp } from '../support/renderApp';
import { openDocument } from '../viewer/viewerActions';

const sourcePath = getFixturePath('linked-form-a.pdf');

describe('an encrypted PDF', () => {
  const password = 'abcd1234';
  const directory = createTemporaryDirectory();
  const protectedPath = path.join(directory, 'Payslip.pdf');
  beforeAll(() => encryptWithQpdf(sourcePath, protectedPath, password));
  afterAll(() => rmSync(directory, { recursive: true }));

  test('is imported and opened with one password prompt', async () => {
    const { device } = await renderApp();
    device.queueFiles(protectedPath);
    await pressButton('Import file');

    await enterPassword(password);

    expect(await screen.findByRole('button', { name: 'Sign' })).toBeVisible();
  });

  test('opens on a retry after "Incorrect password"', async () => {
    const { device } = await renderApp({ documents: [{ sourcePath: protectedPath, password }] });
    await pressButton(/^Payslip, .*, protected$/);
    await enterPassword('wrong');
    expect(await screen.findByRole('alert')).toHaveTextContent('Incorrect password');

    await enterPassword(password);

    expect(await screen.findByRole('button', { name: 'Sign' })).toBeVisible();
    expect(device.hapticEvents).toEqual(['error']);
  });

  test.each([
    ['--modify=none', 'The author restricted changes'],
    ['--modify=form', 'Apply signature permanently?'],
  ])('with only an owner password and %s asks "%s" first', async (restriction, expectedTitle) => {
    const restrictedPath = path.join(directory, 'Form.pdf');
    encryptWithQpdf(sourcePath, restrictedPath, '', [restriction]);
    await renderApp({ documents: [{ sourcePath: restrictedPath }] });
    await openDocument('Form');
    await pressButton('Sign');
    await drawSignature();
    await pressButton('Save');

    await pressButton('Apply');

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });
});
