import { execFile } from 'node:child_process';
import { realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { BYTES_PER_MEGABYTE } from '@paperdesk/contracts';
import which from 'which';

import { WORKER_SUBDIRECTORIES, type Launcher } from './launcher';

/** Not all of /usr, because /usr/src and /usr/local often hold the application and its secrets. */
const READ_ONLY_PATHS = [
  ...['/bin', '/lib', '/lib64', '/usr/bin', '/usr/lib', '/usr/lib64', '/usr/share'],
  ...['/etc/ld.so.cache', '/etc/libreoffice', '/var/lib/libreoffice'],
  ...['/etc/fonts', '/usr/local/share/fonts', '/var/cache/fontconfig'],
];

const ISOLATION_ARGS = [
  ...['--unshare-all', '--die-with-parent', '--new-session', '--cap-drop', 'ALL'],
  ...['--proc', '/proc', '--dev', '/dev', '--tmpfs', '/tmp'],
  ...READ_ONLY_PATHS.flatMap((hostPath) => ['--ro-bind-try', hostPath, hostPath]),
];

const MAX_MEMORY_BYTES = 2_000 * BYTES_PER_MEGABYTE;
const MAX_FILE_BYTES = 300 * BYTES_PER_MEGABYTE;

/** Runs inside the sandbox. A core dump would contain the document. */
const LIMIT_COMMAND = [
  '/usr/bin/prlimit',
  `--data=${MAX_MEMORY_BYTES}`,
  `--fsize=${MAX_FILE_BYTES}`,
  '--core=0',
  '--',
];

/** Returns a launcher that runs `sofficePath` in bubblewrap. Throws if bubblewrap cannot run. */
export async function createSandboxLauncher(sofficePath: string): Promise<Launcher> {
  let executablePath: string;
  try {
    executablePath = await which('bwrap');
    await promisify(execFile)(executablePath, [...ISOLATION_ARGS, ...LIMIT_COMMAND, '/bin/true']);
  } catch (cause) {
    throw new Error(`The sandbox needs bubblewrap, which cannot run: ${String(cause)}`, { cause });
  }

  const programPath = await realpath(sofficePath);
  const installationDirectory = path.resolve(programPath, '../..');
  return async (workerDirectory, socketPath) => {
    // LibreOffice needs an entry for its user, and must not see the server's accounts.
    const passwdPath = path.join(workerDirectory, 'passwd');
    await writeFile(passwdPath, `paperdesk:x:${process.getuid?.()}:${process.getgid?.()}::/tmp:\n`);
    return {
      executablePath,
      args: [
        ...ISOLATION_ARGS,
        ...['--ro-bind', installationDirectory, installationDirectory],
        ...['--ro-bind', passwdPath, '/etc/passwd'],
        ...['--bind', socketPath, socketPath],
        ...Object.values(WORKER_SUBDIRECTORIES).flatMap((name) => [
          '--bind',
          path.join(workerDirectory, name),
          `/${name}`,
        ]),
        ...LIMIT_COMMAND,
        programPath,
      ],
      mountDirectory: '/',
    };
  };
}
