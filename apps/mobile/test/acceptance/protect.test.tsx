import { inspect } from 'node:util';

import { AppError } from '@paperdesk/contracts';
import { extractText } from '@paperdesk/test-support/poppler';
import { getQpdfWarnings, readQpdfJson } from '@paperdesk/test-support/qpdf';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DocumentThumbnail } from '../../src/features/documents/DocumentThumbnail';
import { FilesScreen } from '../../src/features/files/FilesScreen';
import { protectDocument } from '../../src/library/protection/documentProtection';
import { Icon } from '../../src/ui/Icon';
import { addTestAnnotation } from '../library/addTestAnnotation';
import { pressButton, pressTab } from '../support/actions';
import { enterPassword, shareDocument } from '../support/documentActions';
import { findFilesContaining } from '../support/findFilesContaining';
import { getDocumentPath } from '../support/storedDocuments';
import { typeText } from '../support/typeText';
import {
  openToolWithLease,
  PASSWORD,
  renderWithLease,
  renderWithProtectedLease,
  sourcePath,
} from '../tools/toolActions';
import { openDocument, pressDocument } from '../viewer/viewerActions';

async function submitNewPassword(buttonLabel = 'Protect', confirmation = PASSWORD) {
  await typeText('Confirm password', confirmation);
  await typeText('Password', PASSWORD);
  await pressButton(buttonLabel);
}

function findProtectedRow() {
  return screen.findByLabelText(/^Lease, .*, protected$/);
}

test('acceptance check 9: a protected file has a lock and opens only with its password', async () => {
  const app = await renderWithLease();
  await pressButton('More actions for Lease');
  await pressButton('Protect');
  await screen.findByText("A forgotten password can't be recovered");
  await submitNewPassword();
  await findProtectedRow();
  const thumbnailIcon = screen.UNSAFE_getByType(DocumentThumbnail).findByType(Icon);
  expect(thumbnailIcon.props.name).toBe('lock-outline');

  await pressDocument('Lease');
  await enterPassword('wrong password');
  await screen.findByText('Incorrect password');
  await enterPassword(PASSWORD);

  await screen.findByTestId('page-image-0');
  const pdfPath = getDocumentPath(app);
  const options = { password: PASSWORD };
  expect(readQpdfJson(pdfPath, 'encrypt', options)).toMatchObject({ parameters: { R: 6 } });
  expect(getQpdfWarnings(pdfPath, options)).toEqual([]);
  expect(extractText(pdfPath, options)).toBe(extractText(sourcePath));
  expect(() => extractText(pdfPath)).toThrow(/Incorrect password/);
});

describe('Protect', () => {
  test('a confirmation that differs is refused', async () => {
    await renderWithLease();
    await openToolWithLease('Protect');

    await submitNewPassword('Protect', 'abcd1235');

    expect(await screen.findByText("The passwords don't match")).toBeOnTheScreen();
  });

  test('annotations are flattened after a confirmation', async () => {
    const fields = { type: 'text', text: 'Approved' } as const;
    const app = await renderWithLease((library, id) => addTestAnnotation(library, id, fields));
    await openDocument('Lease');
    await pressButton('Protect');
    await submitNewPassword();
    await screen.findByText(/^1 annotation will become part of the PDF/);

    await pressButton('Continue');

    await findProtectedRow();
    expect(extractText(getDocumentPath(app), { password: PASSWORD })).toContain('Approved');
  });

  test('the password field has the focus', async () => {
    await renderWithLease();

    await openToolWithLease('Protect');

    expect(await screen.findByLabelText('Password')).toHaveProp('autoFocus', true);
  });

  test('the message of success shares the protected document', async () => {
    const app = await renderWithLease();
    await openToolWithLease('Protect');
    await submitNewPassword();

    const sharedPath = await shareDocument(app);

    expect(() => extractText(sharedPath)).toThrow(/Incorrect password/);
  });

  test('a protected copy is shared while the original stays readable', async () => {
    const app = await renderWithLease();
    await openToolWithLease('Protect');

    await submitNewPassword('Share a protected copy');

    await waitFor(() => expect(app.device.sharedFiles).toHaveLength(1));
    expect(() => extractText(app.device.sharedFiles[0].absolutePath)).toThrow(/Incorrect password/);
    expect(extractText(getDocumentPath(app))).toContain('Document A');
  });

  test('the password is in no file, navigation state, log or crash report', async () => {
    const app = await renderWithLease();
    const logSpies = ['log', 'info', 'warn'].map((name) =>
      jest.spyOn(console, name).mockImplementation(),
    );
    const onStateChange = jest.fn();
    const { navigation } = screen.UNSAFE_getByType(FilesScreen).props;
    navigation.getParent().addListener('state', onStateChange);
    const error = new AppError('storage_full', 'ENOSPC');
    jest.spyOn(app.platform.fileSystem, 'writeFile').mockRejectedValueOnce(error);

    await openToolWithLease('Protect');
    await submitNewPassword();
    await pressButton('OK');
    await pressButton('Protect');
    fireEvent.press(await findProtectedRow());
    await enterPassword(PASSWORD);
    await screen.findByTestId('page-image-0');

    const calls = [onStateChange, ...logSpies].map(({ mock }) => mock.calls);
    const recordedText = inspect([calls, app.device.crashReports], { depth: null });
    expect(recordedText).toMatch(/name: 'Protect'.*storage_full/s);
    expect(recordedText).not.toContain(PASSWORD);
    expect(findFilesContaining(app.documentDirectory, PASSWORD)).toEqual([]);
  });

  test('Change password encrypts the file with the new password', async () => {
    const app = await renderWithLease((library, id) => protectDocument(library, id, 'previous'));
    await pressButton('More actions for Lease');
    await pressButton('Remove password');
    await pressButton('Change password');
    await enterPassword('previous');

    await submitNewPassword('Change password');

    await findProtectedRow();
    expect(extractText(getDocumentPath(app), { password: PASSWORD })).toContain('Document A');
  });

  test('Remove password asks for the password and gives an unencrypted file', async () => {
    const app = await renderWithProtectedLease();
    await openToolWithLease('Remove password');

    await pressButton('Remove password');
    await enterPassword(PASSWORD);

    await screen.findByText('Password removed');
    await pressTab('Files');
    await pressButton('More actions for Lease');
    const sharedPath = await shareDocument(app);

    expect(extractText(sharedPath)).toBe(extractText(sourcePath));
  });
});
