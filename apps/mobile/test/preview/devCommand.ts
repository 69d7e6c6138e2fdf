import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { repositoryDirectory } from '@paperdesk/test-support/fixtures';
import getPort from 'get-port';

/** Runs `npm run dev` without a terminal, on free ports, until it prints the preview's URL. */
export async function startDevCommand(storageDirectory: string) {
  const ports = {
    PORT: await getPort(),
    METRO_PORT: await getPort(),
    PREVIEW_PORT: await getPort(),
  };
  const command = spawn('npm', ['run', 'dev'], {
    cwd: repositoryDirectory,
    env: { ...process.env, ...ports, NODE_ENV: undefined, PREVIEW_DIRECTORY: storageDirectory },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  // `close` waits for every descendant process that has inherited the output pipes.
  const closed = once(command, 'close');

  let output = '';
  const previewUrl = await new Promise<string>((resolve, reject) => {
    command.stderr.on('data', (chunk) => (output += chunk));
    command.stdout.on('data', (chunk) => {
      output += chunk;
      const match = /Browser preview: (\S+)\n/.exec(output);
      if (match) resolve(match[1]);
    });
    closed.then(() => reject(new Error(`npm run dev exited:\n${output}`)), reject);
  });

  return {
    previewUrl,
    /** Signals the process group, as Ctrl-C does. */
    async interrupt() {
      process.kill(-command.pid, 'SIGINT');
      await closed;
    },
  };
}
