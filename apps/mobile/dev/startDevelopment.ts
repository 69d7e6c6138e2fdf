// Starts the conversion server and the browser preview, then runs Expo CLI with this script's
// arguments. Everything stops when Expo CLI exits.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { startDevServer } from '@paperdesk/server/dev';
import getPort, { portNumbers } from 'get-port';

import { startPreviewServer } from './server/previewServer';

const APP_DIRECTORY = path.join(import.meta.dirname, '..');

/** Returns the port in the variable `variableName`, or else the first free one from `defaultPort`. */
async function choosePort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName];
  if (!value) return getPort({ port: portNumbers(defaultPort, defaultPort + 100) });
  const port = Number(value);
  if (Number.isInteger(port) && port > 0 && port < 2 ** 16) return port;
  throw new RangeError(`${variableName} must be a port from 1 to 65535, got "${value}"`);
}

const metroPort = await choosePort('METRO_PORT', 8081);
const metroUrl = `http://127.0.0.1:${metroPort}`;
const previewPort = await choosePort('PREVIEW_PORT', 8300);

const server = await startDevServer();
const preview = await startPreviewServer({
  port: previewPort,
  storageDirectory: path.resolve(APP_DIRECTORY, process.env.PREVIEW_DIRECTORY ?? '.preview'),
  metroUrl,
  serverUrl: server.localUrl,
});

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const expoArguments = [...process.argv.slice(2), '--port', String(metroPort)];
const expo = spawn(process.execPath, [expoCliPath, ...expoArguments], {
  cwd: APP_DIRECTORY,
  stdio: 'inherit',
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_PUBLIC_SERVER_URL: server.phoneUrl,
    ...process.env,
  },
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

async function printPreviewUrl(): Promise<void> {
  while (!(await fetch(`${metroUrl}/status`).catch(() => null))) await setTimeout(250);
  console.log(`\nBrowser preview: ${preview.url}\n`);
}
void printPreviewUrl();

const [exitCode] = await once(expo, 'exit');
await Promise.all([preview.stop(), server.stop()]);
process.exit(exitCode ?? 0);
