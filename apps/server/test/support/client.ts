import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startServer, type RunningServer } from '@paperdesk/test-support/conversionServer';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { extractText } from '@paperdesk/test-support/poppler';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

type ServerOptions = Parameters<typeof startServer>[0];

interface RequestOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Runs one server for all tests of the calling file or suite. */
export function setUpServer(options?: ServerOptions) {
  const server = {} as RunningServer;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.stop());
  return server;
}

/** Starts a server that stops when the calling test ends. */
export async function startTestServer(options?: ServerOptions) {
  const server = await startServer(options);
  onTestFinished(server.stop);
  return server;
}

export function readAsFile(filePath: string) {
  return new File([readFileSync(filePath)], path.basename(filePath));
}

export function readSharedFixture(fileName: string) {
  return readAsFile(getFixturePath(fileName));
}

export function readOfficeFixture(fileName: string) {
  return readAsFile(path.join(import.meta.dirname, '../fixtures', fileName));
}

/** Sends `parts` in the order of their keys, with a new install id. */
export function postForm(
  url: string,
  parts: Record<string, string | File>,
  options: RequestOptions = {},
) {
  const body = new FormData();
  for (const [name, value] of Object.entries(parts)) body.append(name, value);
  const headers = { 'X-Install-Id': randomUUID(), ...options.headers };
  return fetch(url, { method: 'POST', body, headers, signal: options.signal });
}

export function postDocument(server: RunningServer, file: File, options?: RequestOptions) {
  const kind = file.name.includes('.xls') ? 'excel' : 'word';
  return postForm(`${server.url}/convert`, { kind, file }, options);
}

export async function readFailure(response: Response) {
  return { status: response.status, ...(await response.json()) };
}

export function createTestDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'paperdesk-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Returns the path of a file with the response's PDF. Throws for any other response. */
export async function savePdf(response: Response) {
  if (response.headers.get('Content-Type') !== 'application/pdf') {
    throw new Error(`expected a PDF, received ${response.status} ${await response.text()}`);
  }
  const pdfPath = path.join(createTestDirectory(), 'output.pdf');
  writeFileSync(pdfPath, Buffer.from(await response.arrayBuffer()));
  return pdfPath;
}

/** Returns the text of the converted document. A form feed ends each page. */
export async function convertToText(server: RunningServer, file: File, options?: RequestOptions) {
  return extractText(await savePdf(await postDocument(server, file, options)));
}

export async function readMetric(server: RunningServer, name: string) {
  const lines = (await (await fetch(`${server.url}/metrics`)).text()).split('\n');
  return Number(lines.find((line) => line.startsWith(`${name} `))?.slice(name.length));
}

/** A directory that the server or LibreOffice deletes during the listing counts as empty. */
function listCurrentFiles(directory: string): string[] {
  try {
    return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      if (entry.isDirectory()) return listCurrentFiles(entryPath);
      return entry.isFile() ? [entryPath] : [];
    });
  } catch (error) {
    if (error.code === 'ENOENT') return [];
    throw error;
  }
}

/** Returns the files in the server's TMPDIR, other than the workers' configuration. */
export function listJobFiles(server: RunningServer) {
  return listCurrentFiles(server.temporaryDirectory).filter(
    (filePath) => !/\/(profile\/|passwd$)/.test(filePath),
  );
}
