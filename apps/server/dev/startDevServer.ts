import { execFileSync, fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { isIPv6 } from 'node:net';
import { fileURLToPath } from 'node:url';

import getPort from 'get-port';

import { parseConfig } from '../src/config';

// Expo CLI finds its own address with this package, which has only a `require` export.
const require = createRequire(import.meta.url);
const { lanNetwork }: { lanNetwork(): Promise<{ address: string }> } = require('lan-network');

const LOOPBACK_ADDRESS = '127.0.0.1';
const WILDCARD_ADDRESSES = ['0.0.0.0', '::'];

interface DevServer {
  /** The address for a phone on the same network. */
  phoneUrl: string;
  /** The address for this computer. */
  localUrl: string;
  stop(): Promise<void>;
}

function formatUrl(host: string, port: string): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** Builds and starts the development server. If it cannot start, it prints why and still resolves. */
export async function startDevServer(): Promise<DevServer> {
  const buildScriptPath = fileURLToPath(new URL('../build.js', import.meta.url));
  execFileSync(process.execPath, [buildScriptPath], { stdio: 'inherit' });

  const port = process.env.PORT || String(await getPort({ port: parseConfig({}).PORT }));
  const child = fork(new URL('../dist/devServer.mjs', import.meta.url), {
    env: { LOG_LEVEL: 'warn', ...process.env, PORT: port },
    execArgv: [],
  });
  const exit = once(child, 'exit');
  const host = await Promise.race([
    once(child, 'message').then(([message]) => String(message)),
    exit.then(() => null),
  ]);

  const isWildcard = host !== null && WILDCARD_ADDRESSES.includes(host);
  const localUrl = formatUrl(host === null || isWildcard ? LOOPBACK_ADDRESS : host, port);
  const phoneUrl = isWildcard ? formatUrl((await lanNetwork()).address, port) : localUrl;
  if (host !== null) console.log(`Conversion server: ${phoneUrl}`);
  if (host === LOOPBACK_ADDRESS) {
    console.log('To convert from a phone on a network that you trust: HOST=0.0.0.0 npm run dev');
  }

  return {
    phoneUrl,
    localUrl,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
