import { AppError, FILE_FIELD_NAME } from '@paperdesk/contracts';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { FileSystem } from '../fileSystem';
import type { Network, UploadOptions, UploadRequest } from '../network';

function createForm({ fields, file }: UploadRequest, fileUri: string): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  // Native code reads a `uri` part. Android rejects one that has no `type`.
  form.append(FILE_FIELD_NAME, {
    uri: fileUri,
    name: file.fileName,
    type: 'application/octet-stream',
  });
  return form;
}

/** Uses XMLHttpRequest because `fetch` has no upload progress and `File.upload` returns text. */
function postForm(
  { url, headers }: UploadRequest,
  form: FormData,
  { signal, onProgress }: UploadOptions,
): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new Error('request aborted');
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    // A blob stays in native memory, whereas `arraybuffer` decodes base64 in JavaScript.
    request.responseType = 'blob';
    request.upload.onprogress = (event) => onProgress(event.loaded, event.total);
    request.onload = () => resolve(request);
    request.onerror = () => reject(new Error('request failed'));
    request.ontimeout = () => reject(new Error('request timed out'));
    request.onabort = () => reject(new Error('request aborted'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

/** `readAsDataURL` encodes in native code on both platforms. */
function readAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => {
      const dataUrl = String(reader.result);
      resolve(dataUrl.slice(dataUrl.indexOf(',') + 1));
    };
    reader.onerror = () => reject(new Error('response is unreadable', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

export function createDeviceNetwork(fileSystem: FileSystem): Network {
  return {
    async isConnected() {
      // On Android, `isConnected` is false for a working transport that expo-network cannot name.
      const { type } = await getNetworkStateAsync();
      return type !== NetworkStateType.NONE;
    },

    async uploadFile(request, options) {
      const form = createForm(request, fileSystem.getUri(request.file.path));
      const completedRequest = await postForm(request, form, options);
      const bodyBase64 = await readAsBase64(completedRequest.response);
      await fileSystem.writeFile(request.responsePath, bodyBase64, 'base64').catch((cause) => {
        throw new AppError('storage_full', 'failed to write responsePath', { cause });
      });
      return {
        status: completedRequest.status,
        retryAfter: completedRequest.getResponseHeader('Retry-After'),
      };
    },
  };
}
