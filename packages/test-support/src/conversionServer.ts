import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { repositoryDirectory } from './fixtures';

const bundleDirectory = path.join(repositoryDirectory, 'apps/server/dist');

interface ServerOptions {
  /** Runs the production bundle, which needs bubblewrap. */
  isSandboxed?: boolean;
  environment?: Record<string, string>;
}

export interface RunningServer {
  url: string;
  processId: number;
  temporaryDirectory: string;
  /** Returns everything that the server has written to stdout and stderr. */
  getLog(): string;
  /** Sends SIGTERM, waits for the exit and deletes `temporaryDirectory`. */
  stop(): Promise<void>;
}

/** Starts the built server on a free loopback port. Rejects with its log if it exits instead. */
export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const { isSandboxed = false, environment } = options;
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'paperdesk-test-server-'));
  const defaults = { HOST: '127.0.0.1', PORT: '0', WORKER_COUNT: '1', REDIS_URL: '' };
  const bundlePath = path.join(bundleDirectory, isSandboxed ? 'server.mjs' : 'devServer.mjs');
  const child = fork(bundlePath, isSandboxed ? [] : ['--no-sandbox'], {
    cwd: temporaryDirectory,
    // The address is read from the log.
    env: {
      ...process.env,
      ...defaults,
      TMPDIR: temporaryDirectory,
      ...environment,
      LOG_LEVEL: 'info',
    },
    execArgv: [],
    silent: true,
  });
  const exit = once(child, 'close').then(() => rm(temporaryDirectory, { recursive: true }));

  let log = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk: Buffer) => (log += chunk.toString()));
  }
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout?.on('data', function findUrl() {
      const address = /Server listening at ([^"]+)"/.exec(log)?.[1];
      if (address === undefined) return;
      child.stdout?.off('data', findUrl);
      resolve(address);
    });
    exit.then(() => reject(new Error(`server exited with ${child.exitCode}: ${log}`)), reject);
  });

  return {
    url,
    processId: Number(child.pid),
    temporaryDirectory,
    getLog: () => log,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
