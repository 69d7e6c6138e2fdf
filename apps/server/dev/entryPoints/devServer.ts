import { homedir } from 'node:os';

import which from 'which';

import { parseConfig } from '../../src/config';
import type { Launcher } from '../../src/office/launcher';
import { createSandboxLauncher } from '../../src/office/sandboxLauncher';
import { runServer } from '../../src/runServer';

const MACOS_SOFFICE_PATH = '/Applications/LibreOffice.app/Contents/MacOS/soffice';

function createUnsandboxedLauncher(executablePath: string): Launcher {
  return async (workerDirectory) => ({ executablePath, args: [], mountDirectory: workerDirectory });
}

// A forked server ends with its parent.
process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
process.channel?.unref();

const config = parseConfig({ WORKER_COUNT: '1', ...process.env });
const sofficePath = [config.SOFFICE_PATH, MACOS_SOFFICE_PATH, homedir() + MACOS_SOFFICE_PATH]
  .map((candidate) => which.sync(candidate, { nothrow: true }))
  .find((candidate) => candidate !== null);

if (sofficePath === undefined) {
  console.warn(
    'LibreOffice is missing, so From Word and From Excel will not work. Everything else does.\n' +
      'Install LibreOffice, or set SOFFICE_PATH to its soffice executable, and start again.',
  );
} else {
  const sandboxLauncher = process.argv.includes('--no-sandbox')
    ? null
    : await createSandboxLauncher(sofficePath).catch(() => null);
  if (sandboxLauncher === null) {
    console.warn('LibreOffice runs without the bubblewrap sandbox. Convert only files you trust.');
    if (!process.env.HOST) config.HOST = '127.0.0.1';
  }
  await runServer(config, sandboxLauncher ?? createUnsandboxedLauncher(sofficePath));
  process.send?.(config.HOST);
}
