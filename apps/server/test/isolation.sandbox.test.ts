import { once } from 'node:events';
import { copyFileSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { runCommand } from '@paperdesk/test-support/command';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { dumpObjects } from '@paperdesk/test-support/qpdf';
import { expect, onTestFinished, test } from 'vitest';

import { WORKER_SUBDIRECTORIES } from '../src/office/launcher';
import { createSandboxLauncher } from '../src/office/sandboxLauncher';
import {
  convertToText,
  createTestDirectory,
  postDocument,
  savePdf,
  setUpServer,
} from './support/client';
import { createMacroDocument } from './support/macroDocument';
import { createDocx } from './support/officeFiles';

const sandboxedServer = setUpServer({ isSandboxed: true });
const unsandboxedServer = setUpServer();

/** Returns documents that link to the resource at `url`. */
function createLinkingDocuments(url: string) {
  const pictureXml =
    '<w:p><w:r><w:pict><v:shape style="width:50pt;height:50pt"><v:imagedata r:href="rId1" r:id="rId1"/></v:shape></w:pict></w:r></w:p>';
  return [
    new File(
      [`{\\rtf1 Text {\\field{\\*\\fldinst INCLUDEPICTURE "${url}" \\\\d}{\\fldrslt }}\\par}`],
      'rtf-picture.doc',
    ),
    new File([`<html><body><p>Text</p><img src="${url}"></body></html>`], 'html-image.doc'),
    new File(
      [
        `<html><head><link rel="stylesheet" type="text/css" href="${url}"></head><body>Text</body></html>`,
      ],
      'html-stylesheet.doc',
    ),
    new File([createDocx(pictureXml, [['image', url]])], 'picture.docx'),
  ];
}

/** Returns the names of the documents whose PDF contains an image from outside the upload. */
async function findFileReads(server) {
  const imagePath = path.join(createTestDirectory(), 'private.jpg');
  copyFileSync(getFixturePath('orientation-zero.jpg'), imagePath);
  const names = [];
  for (const file of createLinkingDocuments(pathToFileURL(imagePath).href)) {
    const pdfPath = await savePdf(await postDocument(server, file));
    if (dumpObjects(pdfPath).includes('/Subtype /Image')) names.push(file.name);
  }
  return names;
}

async function countNetworkRequests(server) {
  let requestCount = 0;
  const listener = createServer((_request, response) => {
    requestCount += 1;
    response.writeHead(404, { Connection: 'close' }).end();
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  for (const file of createLinkingDocuments(`http://127.0.0.1:${listener.address().port}/a.jpg`)) {
    await savePdf(await postDocument(server, file));
  }
  return requestCount;
}

test('a document cannot read a file of the server', async () => {
  expect(await findFileReads(sandboxedServer)).toEqual([]);
});

test('the same documents read that file without the sandbox', async () => {
  expect(await findFileReads(unsandboxedServer)).not.toEqual([]);
});

test('a document cannot reach the network', async () => {
  expect(await countNetworkRequests(sandboxedServer)).toBe(0);
});

test('the same documents reach the network without the sandbox', async () => {
  expect(await countNetworkRequests(unsandboxedServer)).toBeGreaterThan(0);
});

test('a macro does not run, even without the sandbox', async () => {
  const directory = path.join(createTestDirectory(), 'created-by-macro');

  await postDocument(unsandboxedServer, new File([createMacroDocument(directory)], 'macro.docx'));

  expect(existsSync(directory)).toBe(false);
});

test('a file name field shows no path of the server', async () => {
  const docx = createDocx(
    '<w:p><w:fldSimple w:instr="FILENAME \\p"><w:r><w:t>x</w:t></w:r></w:fldSimple></w:p>',
  );

  const text = await convertToText(sandboxedServer, new File([docx], 'Lease.docx'));

  expect(text.trim()).toBe('/documents/Lease.docx');
});

/** Runs a shell script as the program of a worker that holds `own.doc`, and returns its output. */
async function runInSandbox(script: string) {
  const workerDirectory = createTestDirectory();
  const socketPath = path.join(workerDirectory, 'socket');
  for (const name of Object.values(WORKER_SUBDIRECTORIES)) {
    mkdirSync(path.join(workerDirectory, name));
  }
  writeFileSync(path.join(workerDirectory, 'documents/own.doc'), '');
  writeFileSync(socketPath, '');
  const programPath = path.join(createTestDirectory(), 'program/soffice');
  mkdirSync(path.dirname(programPath));
  writeFileSync(programPath, `#!/bin/sh\n${script}\nexit 0\n`, { mode: 0o755 });
  const launcher = await createSandboxLauncher(programPath);
  const { executablePath, args } = await launcher(workerDirectory, socketPath);
  return runCommand(executablePath, args).stdout.toString();
}

test("a sandboxed program sees its own document and not another worker's", async () => {
  const otherPath = path.join(createTestDirectory(), 'other.doc');
  writeFileSync(otherPath, '');

  expect(await runInSandbox(`ls -d /documents/own.doc ${otherPath}`)).toBe('/documents/own.doc\n');
});

test.each([/data size +2000000000 /, /Max file size +300000000 /, /core file size +0 +0 /])(
  'a sandboxed program has the limit %s',
  async (expected) => {
    expect(await runInSandbox('cat /proc/self/limits')).toMatch(expected);
  },
);
