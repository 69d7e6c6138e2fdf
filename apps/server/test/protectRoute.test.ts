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

function postProtect(password: string, file = readAsFile(inputPath)) {
  return postForm(`${server.url}/protect`, { file, password });
}

test.each(['abcd1234', 'pässwort mit Leerzeichen', 'пароль密码'])(
  'the result opens with the password %j',
  async (password) => {
    const pdfPath = await savePdf(await postProtect(password));

    expect(readQpdfJson(pdfPath, 'encrypt', { password })).toMatchObject({ parameters: { R: 6 } });
    expect(extractText(pdfPath, { password })).toBe(extractText(inputPath));
  },
);

test('the result does not open without the password', async () => {
  const pdfPath = await savePdf(await postProtect('abcd1234'));

  expect(() => getPageCount(pdfPath)).toThrow('invalid password');
});

test.each(['abc', 'a'.repeat(65)])('the password %j gives status 400', async (password) => {
  expect(await readFailure(await postProtect(password))).toEqual({ status: 400, code: 'failed' });
});

test('a file that is not a PDF gives unsupported', async () => {
  const response = await postProtect('abcd1234', readSharedFixture('letter.docx'));

  expect(await readFailure(response)).toEqual({ status: 415, code: 'unsupported' });
});

test('a protected PDF gives encrypted_input', async () => {
  const protectedPath = path.join(createTestDirectory(), 'protected.pdf');
  encryptWithQpdf(inputPath, protectedPath, 'earlier');

  const response = await postProtect('abcd1234', readAsFile(protectedPath));

  expect(await readFailure(response)).toEqual({ status: 422, code: 'encrypted_input' });
});

test('neither the password nor a file remains on the server', async () => {
  await savePdf(await postProtect('Confidential'));

  expect(server.getLog()).not.toContain('Confidential');
  expect(listJobFiles(server)).toEqual([]);
});
