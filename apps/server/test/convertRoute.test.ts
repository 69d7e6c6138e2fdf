import { MAX_UPLOAD_BYTES } from '@paperdesk/contracts';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { expect, onTestFinished, test, vi } from 'vitest';

import {
  convertToText,
  listJobFiles,
  postDocument,
  postForm,
  readFailure,
  readMetric,
  readOfficeFixture,
  readSharedFixture,
  savePdf,
  setUpServer,
} from './support/client';
import { createDocx, formatParagraph, zipTextFiles } from './support/officeFiles';

const server = setUpServer();
const letter = readSharedFixture('letter.docx');

function truncateFile(file: File) {
  return new File([file.slice(0, Math.floor(file.size / 2))], file.name);
}

function postBody(contentType: string, body: string | ReadableStream, signal?: AbortSignal) {
  const headers = { 'X-Install-Id': 'install', 'Content-Type': contentType };
  return fetch(`${server.url}/convert`, { method: 'POST', headers, body, signal, duplex: 'half' });
}

const FORM_TYPE = 'multipart/form-data; boundary=b';
const UNFINISHED_FORM =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a.doc"\r\n\r\ncontent';

test.each([
  ['before', { kind: 'word', file: letter }],
  ['after', { file: letter, kind: 'word' }],
])('returns a well-formed PDF with kind %s the file', async (_order, parts) => {
  const response = await postForm(`${server.url}/convert`, parts);

  expect(getQpdfWarnings(await savePdf(response))).toEqual([]);
});

test.each(['doc', 'docx', 'xls', 'xlsx'])(
  'a protected .%s gives encrypted_input',
  async (extension) => {
    const response = await postDocument(server, readOfficeFixture(`protected.${extension}`));

    expect(await readFailure(response)).toEqual({ status: 422, code: 'encrypted_input' });
  },
);

test.each([
  ['random bytes named .docx', readSharedFixture('random-bytes.docx')],
  ['random bytes named .doc', new File([readSharedFixture('random-bytes.docx')], 'a.doc')],
  ['an empty workbook', readSharedFixture('empty-workbook.xlsx')],
  ['an empty file', new File([], 'a.xls')],
  ['text named .docx', new File(['Please sign in'], 'a.docx')],
  ['a PDF named .doc', new File([readSharedFixture('geometry-matrix.pdf')], 'a.doc')],
  ['a photo named .xls', new File([readSharedFixture('orientation-zero.jpg')], 'a.xls')],
  ['a .docx with malformed XML', new File([createDocx('<w:p><w:r>')], 'a.docx')],
  ['another ZIP archive', new File([zipTextFiles({ 'notes.txt': 'text' })], 'a.doc')],
  ['a MIME message without HTML', new File(['MIME-Version: 1.0\n\ntext'], 'a.doc')],
  ['a truncated .docx', truncateFile(letter)],
  ['a truncated .doc', truncateFile(readOfficeFixture('letter.doc'))],
  ['a truncated .xls', truncateFile(readOfficeFixture('hidden-sheets.xls'))],
])('%s gives unsupported', async (_description, file) => {
  const response = await postDocument(server, file);

  expect(await readFailure(response)).toEqual({ status: 415, code: 'unsupported' });
});

test.each([
  ['no file', { kind: 'word' }],
  ['no kind', { file: letter }],
  ['an unknown kind', { kind: 'slides', file: letter }],
  ['a file under another name', { kind: 'word', document: letter }],
])('a form with %s gives unsupported', async (_description, parts) => {
  const response = await postForm(`${server.url}/convert`, parts);

  expect(await readFailure(response)).toEqual({ status: 415, code: 'unsupported' });
});

test.each([
  ['JSON', 'application/json', '{'],
  ['a malformed content type', 'form', 'text'],
  ['a form without a boundary', 'multipart/form-data', 'text'],
  ['an unfinished form', FORM_TYPE, UNFINISHED_FORM],
])('a body of %s gives status 400', async (_description, contentType, body) => {
  expect(await readFailure(await postBody(contentType, body))).toEqual({
    status: 400,
    code: 'failed',
  });
});

test('a form with two files gives status 400', async () => {
  const response = await postForm(`${server.url}/convert`, {
    file: letter,
    other: letter,
    kind: 'word',
  });

  expect(await readFailure(response)).toEqual({ status: 400, code: 'failed' });
});

test('a request without an install id gives status 400', async () => {
  const response = await postDocument(server, letter, { headers: { 'X-Install-Id': '' } });

  expect(await readFailure(response)).toEqual({ status: 400, code: 'failed' });
});

test.each([
  [MAX_UPLOAD_BYTES, { status: 415, code: 'unsupported' }],
  [MAX_UPLOAD_BYTES + 1, { status: 413, code: 'too_large' }],
  [MAX_UPLOAD_BYTES * 2, { status: 413, code: 'too_large' }],
])('a file of %i zero bytes gives %j', async (sizeBytes, expected) => {
  const response = await postDocument(server, new File([Buffer.alloc(sizeBytes)], 'a.docx'));

  expect(await readFailure(response)).toEqual(expected);
});

test.each(['../../x.docx', 'a\tb #1?%zz&;$(id).docx', `${'文'.repeat(200)}.docx`, 'letter'])(
  'converts a file named %j',
  async (fileName) => {
    expect(await convertToText(server, new File([letter], fileName))).toContain('Dear Sir');
  },
);

test('concurrent clients each receive their own document', async () => {
  const texts = ['first', 'second', 'third', 'fourth'];

  const results = await Promise.all(
    texts.map((text) =>
      convertToText(server, new File([createDocx(formatParagraph(text))], 'a.docx')),
    ),
  );

  expect(results.map((result) => result.trim())).toEqual(texts);
});

test.each([letter, readSharedFixture('random-bytes.docx'), readOfficeFixture('protected.xlsx')])(
  'no file remains after the response to $name',
  async (file) => {
    await postDocument(server, file);

    expect(listJobFiles(server)).toEqual([]);
  },
);

function startStalledUpload(signal: AbortSignal) {
  const body = new ReadableStream({
    start: (stream) => stream.enqueue(Buffer.from(UNFINISHED_FORM)),
  });
  return postBody(FORM_TYPE, body, signal);
}

test('the 20th stalled upload from one address gives status 503', async () => {
  const controller = new AbortController();
  onTestFinished(async () => {
    controller.abort();
    await vi.waitFor(() => expect(listJobFiles(server)).toEqual([]), { timeout: 30_000 });
  });

  const requests = Array.from({ length: 20 }, () => startStalledUpload(controller.signal));

  expect(await readFailure(await Promise.any(requests))).toEqual({ status: 503, code: 'failed' });
});

test('no file remains after a client disconnects during its upload', async () => {
  const controller = new AbortController();
  const request = startStalledUpload(controller.signal);
  await expect.poll(() => listJobFiles(server), { timeout: 30_000 }).toHaveLength(1);

  controller.abort();

  await expect(request).rejects.toThrow();
  await expect.poll(() => listJobFiles(server), { timeout: 30_000 }).toEqual([]);
});

test('the log has no file name or content', async () => {
  const url = `${server.url}/convert?name=Confidential`;

  await postForm(url, { kind: 'word', file: new File(['Confidential'], 'Confidential.docx') });
  await postForm(url, { kind: 'word', file: new File(['Confidential'], 'Confidential.doc') });

  expect(server.getLog()).toContain('request completed');
  expect(server.getLog()).not.toContain('Confidential');
});

test.each(['/health', '/ready'])('%s reports a running server', async (routePath) => {
  expect((await fetch(server.url + routePath)).status).toBe(200);
});

test('the metrics count requests by route and status', async () => {
  await convertToText(server, letter);

  const metricName = 'paperdesk_request_duration_seconds_count{route="/convert",status="200"}';
  expect(await readMetric(server, metricName)).toBeGreaterThan(0);
});
