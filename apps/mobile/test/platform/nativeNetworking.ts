import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { File } from 'expo-file-system';

function postText(url: string, headers, body: string, signal?: AbortSignal) {
  return new Promise((resolve, reject) => {
    const outgoing = request(url, { method: 'POST', headers, agent: false }, resolve);
    signal?.addEventListener('abort', () => outgoing.destroy());
    outgoing.on('error', reject).end(body);
  });
}

class NativeFormData {
  parts = [];
  append(_name, value) {
    this.parts.push(value.uri ? new File(value.uri).textSync() : value);
  }
}

class NativeRequest {
  upload = {};
  headers = {};
  controller = new AbortController();
  open = (_method, url) => void (this.url = url);
  setRequestHeader = (name, value) => void (this.headers[name] = value);
  abort = () => this.controller.abort();

  async send({ parts }) {
    try {
      const response = await postText(
        this.url,
        this.headers,
        parts.join('\n'),
        this.controller.signal,
      );
      this.status = response.statusCode;
      this.getResponseHeader = (name) => response.headers[name.toLowerCase()] ?? null;
      this.response = await text(response);
      this.onload();
    } catch {
      this[this.controller.signal.aborted ? 'onabort' : 'onerror']();
    }
  }
}

class NativeFileReader {
  readAsDataURL(content) {
    this.result = `data:application/octet-stream;base64,${btoa(content)}`;
    this.onload();
  }
}

/** Replaces the globals that React Native implements natively. Requests go through node:http. */
export function installNativeNetworking() {
  Object.assign(globalThis, {
    FormData: NativeFormData,
    XMLHttpRequest: NativeRequest,
    FileReader: NativeFileReader,
    async fetch(url, { headers, body }) {
      const response = await postText(url, headers, body);
      return { status: response.resume().statusCode };
    },
  });
}
