import { readFileSync } from 'node:fs';

import { runCommand } from '@paperdesk/test-support/command';
import { extractText } from '@paperdesk/test-support/poppler';
import { dumpObjects, getQpdfWarnings, readQpdfJson } from '@paperdesk/test-support/qpdf';
import { expect, test } from 'vitest';

import { decryptDocument, encryptDocument } from '../src/encryption/encryptDocument';
import { readSource, transformWithQpdf, writePdf } from './support/pdfFiles';
import { buildPdf, formatStream, formatText, writeRawPdf } from './support/rawPdf';

const password = 'abcd1234';
const plainPath = await writeRawPdf();

async function protectPdf(inputPath, newPassword = password) {
  return writePdf(await encryptDocument(readSource(inputPath), newPassword));
}

async function unprotectPdf(inputPath, currentPassword) {
  return writePdf(await decryptDocument(readSource(inputPath, currentPassword)));
}

test('encryptDocument writes a well-formed AES-256 revision 6 file without restrictions', async () => {
  const outputPath = await protectPdf(plainPath);

  expect(getQpdfWarnings(outputPath, { password })).toEqual([]);
  expect(readQpdfJson(outputPath, 'encrypt', { password })).toMatchObject({
    parameters: { R: 6, P: -4, bits: 256, streammethod: 'AESv3', stringmethod: 'AESv3' },
  });
});

test.each([
  ['accents', 'contraseña-été'],
  ['spaces', ' two  words '],
  ['PDF delimiters', '(a\\b)<c>/%'],
  ['Cyrillic', 'пароль'],
  ['Chinese', '我的密码'],
  ['Arabic followed by digits', 'كلمة1234'],
  ['emoji', '🔑🔒🏠📄'],
])('a password with %s opens in qpdf, Poppler and PDFium', async (_name, newPassword) => {
  const outputPath = await protectPdf(plainPath, newPassword);

  expect(getQpdfWarnings(outputPath, { password: newPassword })).toEqual([]);
  expect(extractText(outputPath, { password: newPassword })).toContain('original');
  expect(extractText(await unprotectPdf(outputPath, newPassword))).toContain('original');
});

test.each([
  ['decomposed accents', 'cafe\u0301s', 'caf\u00e9s'],
  ['a no-break space', 'two\u00a0words', 'two words'],
  ['a soft hyphen', 'pass\u00adword', 'password'],
  ['full-width digits', '１２３４', '1234'],
])('a password with %s opens both as typed and normalized', async (_name, typed, normalized) => {
  const outputPath = await protectPdf(plainPath, typed);

  for (const candidate of [typed, normalized]) {
    const popplerArgs = ['-upw', candidate, '-opw', candidate, outputPath, '-'];
    expect(runCommand('pdftotext', popplerArgs).stdout.toString()).toContain('original');
    expect(getQpdfWarnings(outputPath, { password: candidate })).toEqual([]);
    expect(extractText(await unprotectPdf(outputPath, candidate))).toContain('original');
  }
});

// Poppler's command-line tools truncate a password argument to 32 bytes.
test.each([
  ['64 characters', 'x'.repeat(64)],
  ['127 bytes', `${'я'.repeat(63)}x`],
])('a password of %s opens in qpdf and PDFium', async (_name, newPassword) => {
  const outputPath = await protectPdf(plainPath, newPassword);

  expect(getQpdfWarnings(outputPath, { password: newPassword })).toEqual([]);
  expect(extractText(await unprotectPdf(outputPath, newPassword))).toContain('original');
});

test('encryptDocument reports invalid_password above 127 bytes', async () => {
  await expect(protectPdf(plainPath, 'я'.repeat(64))).rejects.toMatchObject({
    code: 'invalid_password',
  });
});

test('each encryption uses a new file key', async () => {
  const outputPaths = [await protectPdf(plainPath), await protectPdf(plainPath)];

  const keys = outputPaths.map((outputPath) => {
    const args = [
      `--password=${password}`,
      '--show-encryption',
      '--show-encryption-key',
      outputPath,
    ];
    return /key = (\w{64})/.exec(runCommand('qpdf', args).stdout.toString())?.[1];
  });

  expect(keys[0]).not.toBe(keys[1]);
});

function formatCatalog(entries) {
  return `<</Type/Catalog/Pages 2 0 R${entries}>>`;
}

const metadataObjects = {
  1: formatCatalog('/Metadata 7 0 R'),
  7: formatStream('SECRET', '/Type/Metadata/Subtype/XML/Length 6'),
};

test.each([
  ['page content', { 4: formatStream(formatText('SECRET')) }],
  ['the title', { 6: '<</Title(SECRET)>>' }],
  ['XMP metadata', metadataObjects],
  ['a nested string of the catalog', { 1: formatCatalog('/PageLabels<</Nums[0<</P(SECRET)>>]>>') }],
  ['a string with escapes', { 1: formatCatalog('/Lang(S\\105C\\\r\nRET)') }],
  ['a stream dictionary', { 4: formatStream('', '/Length 0/Note(SECRET)') }],
  ['a stream with a /Crypt filter', { 4: formatStream('%SECRET', '/Length 7/Filter/Crypt') }],
])('encryptDocument encrypts %s', async (_name, objects) => {
  const outputPath = await protectPdf(await writeRawPdf(buildPdf(objects)));

  expect(readFileSync(outputPath, 'latin1')).not.toContain('SECRET');
  expect(dumpObjects(outputPath, { password })).toContain('SECRET');
});

test('a stream of several encryption slices decrypts to its original bytes', async () => {
  const contents = '0123456789'.repeat(900_000);
  const text = buildPdf({ 1: formatCatalog('/Data 7 0 R'), 7: formatStream(contents) });

  const outputPath = await protectPdf(await writeRawPdf(text));

  expect(dumpObjects(outputPath, { password }).includes(contents)).toBe(true);
});

test('encryptDocument keeps the restrictions of an owner-password-only file', async () => {
  const inputPath = transformWithQpdf(plainPath, [
    '--encrypt',
    '',
    'owner',
    '256',
    '--extract=n',
    '--',
  ]);

  expect(readQpdfJson(await protectPdf(inputPath), 'encrypt', { password })).toMatchObject({
    capabilities: { extract: false, printhigh: true },
    ownerpasswordmatched: false,
  });
});

test('decryptDocument writes a well-formed unencrypted file', async () => {
  const outputPath = await unprotectPdf(await protectPdf(plainPath), password);

  expect(readQpdfJson(outputPath, 'encrypt')).toMatchObject({ encrypted: false });
  expect(getQpdfWarnings(outputPath)).toEqual([]);
});

test('decryptDocument keeps metadata that was stored unencrypted', async () => {
  const args = ['--encrypt', password, 'owner', '256', '--cleartext-metadata', '--'];
  const inputPath = transformWithQpdf(await writeRawPdf(buildPdf(metadataObjects)), args);

  expect(dumpObjects(await unprotectPdf(inputPath, password))).toContain('SECRET');
});

test.each([
  ['password_required', undefined],
  ['incorrect_password', 'abcd12345'],
])('decryptDocument reports %s', async (code, givenPassword) => {
  const inputPath = await protectPdf(plainPath);

  await expect(unprotectPdf(inputPath, givenPassword)).rejects.toMatchObject({ code });
});
