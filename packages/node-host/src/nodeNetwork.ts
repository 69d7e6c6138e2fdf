import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import http, { type ClientRequest, type IncomingMessage } from 'node:http';
import https from 'node:https';
import path from 'node:path';

import { AppError, FILE_FIELD_NAME, relativePathSchema } from '@paperdesk/contracts';
import type { Network, UploadOptions, UploadRequest } from '@paperdesk/mobile/platform/network';

const CHUNK_BYTES = 256 * 1024;

/** Encodes the form as React Native does, with a percent-encoded file name. */
function encodeForm({ fields, file }: UploadRequest, content: Buffer, boundary: string): Buffer {
  const partStart = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const fileName = encodeURIComponent(file.fileName);
  const parts = [
    ...Object.entries(fields).map(([name, value]) => `${partStart}"${name}"\r\n\r\n${value}\r\n`),
    `${partStart}"${FILE_FIELD_NAME}"; filename="${fileName}"\r\n`,
    'Content-Type: application/octet-stream\r\n\r\n',
  ];
  return Buffer.concat([
    Buffer.from(parts.join('')),
    content,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
}

async function writeBody(
  request: ClientRequest,
  body: Buffer,
  onProgress: UploadOptions['onProgress'],
): Promise<void> {
  for (let offset = 0; offset < body.length; offset += CHUNK_BYTES) {
    const chunk = body.subarray(offset, offset + CHUNK_BYTES);
    const error = await new Promise((resolve) => request.write(chunk, resolve));
    if (error) return;
    onProgress(offset + chunk.length, body.length);
  }
  request.end();
}

function postForm(
  upload: UploadRequest,
  content: Buffer,
  { signal, onProgress }: UploadOptions,
): Promise<IncomingMessage> {
  const boundary = randomUUID();
  const body = encodeForm(upload, content, boundary);
  const headers = {
    ...upload.headers,
    'Content-Type': `multipart/form-data; boundary=${boundary}`,
    'Content-Length': body.length,
  };
  const transport = upload.url.startsWith('https:') ? https : http;
  return new Promise((resolve, reject) => {
    const request = transport.request(upload.url, { method: 'POST', headers, signal }, resolve);
    request.on('error', reject);
    writeBody(request, body, onProgress).catch(reject);
  });
}

export function createNodeNetwork(
  rootDirectory: string,
  isConnected: () => boolean = () => true,
): Network {
  function resolvePath(relativePath: string): string {
    return path.join(rootDirectory, relativePathSchema.parse(relativePath));
  }

  return {
    isConnected: async () => isConnected(),

    async uploadFile(upload, options) {
      const responsePath = resolvePath(upload.responsePath);
      const content = await readFile(resolvePath(upload.file.path));
      const response = await postForm(upload, content, options);
      const body = Buffer.concat(await response.toArray());
      try {
        await mkdir(path.dirname(responsePath), { recursive: true });
        await writeFile(responsePath, body);
      } catch (cause) {
        throw new AppError('storage_full', 'failed to write responsePath', { cause });
      }
      return {
        status: response.statusCode ?? 0,
        retryAfter: response.headers['retry-after'] ?? null,
      };
    },
  };
}
