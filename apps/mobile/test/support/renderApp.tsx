import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createChromiumTransport } from '@paperdesk/node-host/chromiumTransport';
import { FakeDevice, type SourceFile } from '@paperdesk/node-host/fakeDevice';
import { createTestPlatform } from '@paperdesk/node-host/testPlatform';
import { cleanupAsync, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import type { Services } from '../../src/services/services';
import { openServices } from '../../src/startup/openServices';
import { importTestPdf } from '../library/importTestPdf';
import { startAppProcess } from './appProcess';
import { ReusableEnginePage } from './reusableEnginePage';
import { waitForFrames } from './waitForFrames';

interface RenderAppOptions {
  /** PDFs that are in the library when the app starts. */
  documents?: { sourcePath: string; name?: string; password?: string }[];
  /** Runs after the import of `documents`, as part of an earlier process. */
  seed?: (services: Services) => Promise<unknown>;
  /** Files with which another app starts this one. */
  incomingFiles?: SourceFile[];
  serverUrl?: string;
}

// The tests of a file use the same directory in turn, so that they can share one browser.
const testDirectory = mkdtempSync(path.join(tmpdir(), 'paperdesk-screens-'));
const documentDirectory = path.join(testDirectory, 'documents');
mkdirSync(documentDirectory);
const chromiumTransport = createChromiumTransport(documentDirectory);
const enginePage = new ReusableEnginePage(chromiumTransport);
let appProcess: ReturnType<typeof startAppProcess> | undefined;

async function terminateApp() {
  // A killed process runs no unmount effects, so they must not reach storage.
  await Promise.all([appProcess?.terminate(), cleanupAsync()]);
  appProcess = undefined;
  enginePage.releasePage();
}

afterEach(async () => {
  await terminateApp();
  for (const entryName of readdirSync(documentDirectory)) {
    if (entryName === 'engine') continue;
    rmSync(path.join(documentDirectory, entryName), { recursive: true, force: true });
  }
});

afterAll(async () => {
  await chromiumTransport.close();
  rmSync(testDirectory, { recursive: true, force: true });
});

/** Returns the sorted, relative paths of the app's files, without the engine's own. */
function listStoredFiles() {
  return readdirSync(documentDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(documentDirectory, path.join(entry.parentPath, entry.name)))
    .filter((relativePath) => !relativePath.startsWith('engine/'))
    .sort();
}

/**
 * Waits until storage and the engine have answered every call, and React has rendered the results.
 * It does not wait for the app's timers.
 */
async function waitUntilIdle() {
  await waitForFrames();
  while (appProcess.hasPendingCalls() || enginePage.isBusy()) await waitForFrames();
}

/** Installs and starts the app. Resolves when it shows Files or a start-up error. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { documents = [], seed, incomingFiles = [], serverUrl = '' } = options;
  const device = new FakeDevice(path.join(testDirectory, 'cache'));
  const platform = createTestPlatform(documentDirectory, device, enginePage);

  async function startProcess() {
    await terminateApp();
    device.removeAllListeners();
    appProcess = startAppProcess(platform);
    return appProcess.platform;
  }

  async function launchApp() {
    render(<App platform={await startProcess()} serverUrl={serverUrl} />);
    await screen.findAllByRole('heading');
  }

  if (documents.length > 0 || seed) {
    const services = await openServices(await startProcess(), serverUrl);
    for (const document of documents) {
      await importTestPdf(services.library, documentDirectory, document);
    }
    await seed?.(services);
  }
  await device.deliverFiles(...incomingFiles);
  await launchApp();

  return {
    device,
    platform,
    documentDirectory,
    listStoredFiles,
    waitUntilIdle,
    restart: launchApp,
    terminateEnginePage: () => chromiumTransport.terminatePage(),
  };
}
