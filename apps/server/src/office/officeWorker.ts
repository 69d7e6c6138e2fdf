import { spawn, type ChildProcess } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createTemporaryDirectory, deletePath, scheduleRenewal } from '../temporaryFiles';
import { WORKER_SUBDIRECTORIES, type Launcher } from './launcher';
import { listenForMacro, WorkerExitError, type RunCommand } from './macroChannel';
import { MACRO_URL, writeProfile } from './profile/writeProfile';

const START_TIMEOUT_MS = 60_000;

/** One running LibreOffice process. */
export interface OfficeWorker {
  /** The directory through which the server and the process exchange files. */
  documentDirectory: string;
  /** Returns the URL at which the process sees `fileName` in `documentDirectory`. */
  getDocumentUrl(fileName: string): string;
  runCommand: RunCommand;
  /** False once the process has exited or `terminateProcess` has been called. */
  isRunning(): boolean;
  /** Resolves when the process has exited and its directory is deleted. */
  exit: Promise<void>;
  terminateProcess(): void;
}

function killProcessGroup({ pid }: ChildProcess): void {
  try {
    if (pid !== undefined) process.kill(-pid, 'SIGKILL');
  } catch {
    // Every process of the group has already exited.
  }
}

async function createWorkerDirectory(locale: string): Promise<string> {
  const directory = await createTemporaryDirectory('worker');
  for (const name of Object.values(WORKER_SUBDIRECTORIES)) await mkdir(path.join(directory, name));
  await writeProfile(path.join(directory, WORKER_SUBDIRECTORIES.profile), locale);
  return directory;
}

/** Resolves when the process accepts commands. LibreOffice reads `locale` only at startup. */
export async function startOfficeWorker(launcher: Launcher, locale: string): Promise<OfficeWorker> {
  const { profile, temporary, documents } = WORKER_SUBDIRECTORIES;
  const directory = await createWorkerDirectory(locale);
  const listener = await listenForMacro();
  const { executablePath, args, mountDirectory } = await launcher(directory, listener.socketPath);
  const profileDirectory = path.join(mountDirectory, profile);
  const profileArgument = `-env:UserInstallation=${pathToFileURL(profileDirectory).href}`;
  const child = spawn(
    executablePath,
    [...args, profileArgument, '--headless', '--norestore', MACRO_URL],
    {
      // `soffice` starts further processes, which are killed as one group.
      detached: true,
      // LibreOffice's output can contain file names.
      stdio: 'ignore',
      env: {
        PATH: '/usr/bin:/bin',
        LANG: 'C.UTF-8',
        HOME: profileDirectory,
        // Otherwise the first encrypted document creates a certificate database in TMPDIR.
        MOZILLA_CERTIFICATE_FOLDER: profileDirectory,
        TMPDIR: path.join(mountDirectory, temporary),
        // The default is a thread for each core, whose stack counts toward the memory limit.
        MAX_CONCURRENCY: '8',
        PIPE_NAME: listener.pipeName,
      },
    },
  );

  let isRunning = true;
  function terminateProcess(): void {
    if (isRunning) killProcessGroup(child);
    isRunning = false;
  }

  const stopRenewal = scheduleRenewal(directory, terminateProcess);
  const exit = new Promise((resolve) => child.once('exit', resolve).once('error', resolve)).then(
    async () => {
      terminateProcess();
      stopRenewal();
      // If this fails, the scheduled cleanup tries again and logs the error.
      await deletePath(directory).catch(() => undefined);
    },
  );

  const startTimer = setTimeout(terminateProcess, START_TIMEOUT_MS);
  const runCommand = await Promise.race([listener.connection, exit]);
  clearTimeout(startTimer);
  listener.close();
  if (!runCommand) throw new WorkerExitError(`startup with ${child.exitCode ?? child.signalCode}`);

  return {
    documentDirectory: path.join(directory, documents),
    getDocumentUrl: (name) => pathToFileURL(path.join(mountDirectory, documents, name)).href,
    runCommand,
    isRunning: () => isRunning,
    exit,
    terminateProcess,
  };
}
