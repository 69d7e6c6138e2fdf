import path from 'node:path';

import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { getPageCount, readQpdfJson } from '@paperdesk/test-support/qpdf';
import { expect, test } from 'vitest';

import {
  createTestDirectory,
  listJobFiles,
  postForm,
  readAsFile,
  readFailure,
  readSharedFixture,
  savePdf,
  setUpServer,
} from './support/client';

const server = setUpServer();
const inputPath = getFixturePath('linked-form-a.pdf');

function postProtectForm(password: string, file = readAsFile(inputPath)) {
  return postForm(`${server.url}/protect`, { file, password });
}

test.each(['abcd1234', 'pässwort mit Leerzeichen', 'пароль密码'])(
  'the result opens with the password %j',
  async (password) => {
    const pdfPath = await savePdf(await postProtectForm(password));

    expect(readQpdfJson(pdfPath, 'encrypt', { password })).toMatchObject({ parameters: { R: 6 } });
    expect(extractText(pdfPath, { password })).toBe(extractText(inputPath));
  },
);

test('the result does not open without the password', async () => {
  const pdfPath = await savePdf(await postProtectForm('abcd1234'));

  expect(() => getPageCount(pdfPath)).toThrow('invalid password');
});

test.each(['abc', 'a'.repeat(65)])('the password %j gives status 400', async (password) => {
  expect(await readFailure(await postProtectForm(password))).toEqual({
    status: 400,
    code: 'failed',
  });
});

test('a file that is not a PDF gives unsupported', async () => {
  const response = await postProtectForm('abcd1234', readSharedFixture('letter.docx'));

  expect(await readFailure(response)).toEqual({ status: 415, code: 'unsupported' });
});

test('a protected PDF gives encrypted_input', async () => {
  const protectedPath = path.join(createTestDirectory(), 'protected.pdf');
  encryptWithQpdf(inputPath, protectedPath, 'earlier');

  const response = await postProtectForm('abcd1234', readAsFile(protectedPath));

  expect(await readFailure(response)).toEqual({ status: 422, code: 'encrypted_input' });
});

test('the log does not contain the password', async () => {
  await savePdf(await postProtectForm('Confidential'));

  expect(server.getLog()).not.toContain('Confidential');
});

test('no file remains after the response', async () => {
  await savePdf(await postProtectForm('abcd1234'));

  expect(listJobFiles(server)).toEqual([]);
});
