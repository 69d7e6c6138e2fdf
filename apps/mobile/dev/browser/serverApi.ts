import { AppError } from '@paperdesk/contracts';

import type { UploadOptions } from '../../src/platform/network';
import type { CallEvent, PreviewConfig } from '../protocol';

export function getFileUrl(path: string): string {
  return `${location.origin}/files/${path.split('/').map(encodeURIComponent).join('/')}`;
}

export async function fetchOrThrow(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} responded with status ${response.status}`);
  return response;
}

/** Closes the database connections of earlier pages, as the end of a process would. */
export async function startSession(): Promise<PreviewConfig> {
  const response = await fetchOrThrow('/api/sessions', { method: 'POST' });
  return response.json();
}

/** Stores `file` as a picker's temporary copy and returns its URI. */
export async function storePickedFile(file: Blob): Promise<string> {
  const response = await fetchOrThrow('/api/picked-files', {
    method: 'POST',
    headers: { 'Content-Type': 'application/octet-stream' },
    body: file,
  });
  return response.text();
}

async function* readEvents(response: Response): AsyncGenerator<CallEvent> {
  const reader = response.body?.pipeThrough(new TextDecoderStream()).getReader();
  let partialLine = '';
  while (reader) {
    const { done, value } = await reader.read();
    if (done) return;
    const lines = (partialLine + value).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) yield JSON.parse(line);
  }
}

/** Calls a method of a Node adapter in the preview server. */
export async function callAdapter<Result>(
  methodName: string,
  args: readonly unknown[],
  options?: Partial<UploadOptions>,
): Promise<Result> {
  const response = await fetchOrThrow(`/api/calls/${methodName}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(args),
    signal: options?.signal,
  });
  for await (const { progress, result, error } of readEvents(response)) {
    if (error)
      throw error.code ? new AppError(error.code, error.message) : new Error(error.message);
    if (!progress) return result as Result;
    options?.onProgress?.(...progress);
  }
  throw new Error(`The response to ${methodName} ended without a result`);
}
