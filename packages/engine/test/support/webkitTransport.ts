/** Runs the built engine in WebKitGTK, through the WebDriver protocol. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { getEnginePageDirectory } from '@paperdesk/node-host/enginePage';
import { vi } from 'vitest';

const BRIDGE_SCRIPT = `
  window.outbox = [];
  window.ReactNativeWebView = { postMessage: (message) => outbox.push(message) };`;
const EXCHANGE_SCRIPT = `
  for (const data of arguments) window.dispatchEvent(new MessageEvent('message', { data }));
  return outbox.splice(0);`;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** WebDriver cannot inject a script before a page loads, so the bridge is added to a copy. */
function installPage(rootDirectory) {
  const pageDirectory = path.join(rootDirectory, 'page');
  const bootstrapPath = path.join(pageDirectory, 'bootstrap.js');
  cpSync(getEnginePageDirectory(), pageDirectory, { recursive: true });
  writeFileSync(bootstrapPath, BRIDGE_SCRIPT + readFileSync(bootstrapPath, 'utf8'));
  return pathToFileURL(path.join(pageDirectory, 'index.html')).href;
}

export async function startWebKitTransport(rootDirectory) {
  const url = installPage(rootDirectory);
  const port = await findFreePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });
  await once(driver, 'spawn');

  async function sendCommand(method, route, parameters?) {
    const body = JSON.stringify(parameters);
    const response = await fetch(`http://127.0.0.1:${port}${route}`, { method, body });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${method} ${route} failed: ${JSON.stringify(value)}`);
    return value;
  }

  let sessionRoute;
  try {
    await vi.waitFor(() => sendCommand('GET', '/status'), { timeout: 30_000 });
    const args = ['--automation', '--allow-file-access-from-file-urls=true'];
    const capabilities = { alwaysMatch: { 'webkitgtk:browserOptions': { args } } };
    sessionRoute = `/session/${(await sendCommand('POST', '/session', { capabilities })).sessionId}`;
  } catch (error) {
    driver.kill();
    throw error;
  }

  const pendingMessages = [];
  let isClosed = false;
  let exchange;

  async function exchangeMessages(listener) {
    await sendCommand('POST', `${sessionRoute}/url`, { url });
    while (!isClosed) {
      const parameters = { script: EXCHANGE_SCRIPT, args: pendingMessages.splice(0) };
      const messages = await sendCommand('POST', `${sessionRoute}/execute/sync`, parameters);
      for (const message of messages) listener.onMessage(message);
    }
  }

  return {
    loadPage(listener) {
      exchange = exchangeMessages(listener).catch(listener.onTerminated);
    },
    sendMessage: (message) => pendingMessages.push(message),
    async close() {
      isClosed = true;
      await exchange;
      await sendCommand('DELETE', sessionRoute).finally(() => driver.kill());
    },
  };
}
