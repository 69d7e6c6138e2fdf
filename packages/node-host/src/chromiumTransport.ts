import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { EngineListener, EngineTransport } from '@paperdesk/mobile/platform/engineTransport';
import type { Browser, CDPSession, Page } from 'puppeteer-core';

import { launchEngineBrowser } from './chromiumLauncher';
import { findRendererPid } from './chromiumProcess';
import { BINDING_NAME, CHUNK_LENGTH, getRestrictionScript } from './chromiumRestrictions';
import { getEnginePageDirectory } from './enginePage';

export interface ChromiumOptions {
  /** A directory with an `index.html` to load instead of the built engine. */
  bundleDirectory?: string;
}

export interface ChromiumControls {
  /** Returns the ID of the process that runs the loaded page. */
  getRendererPid(): Promise<number>;
  /** Kills that process, as a phone does under memory pressure. */
  terminatePage(): Promise<void>;
  close(): Promise<void>;
}

interface OpenPage {
  page: Page;
  session: CDPSession;
}

function getDirectoryUrl(directory: string): string {
  return pathToFileURL(path.resolve(directory) + path.sep).href;
}

/** Runs the page in headless Chromium, which is launched by the first `loadPage`. */
export function createChromiumTransport(
  rootDirectory: string,
  options: ChromiumOptions = {},
): EngineTransport & ChromiumControls {
  let launchedBrowser: Promise<Browser> | undefined;
  let currentPage: Promise<OpenPage | undefined> = Promise.resolve(undefined);
  let currentListener: EngineListener | undefined;
  let isClosed = false;
  let messageCount = 0;

  async function getBrowser(): Promise<Browser> {
    const browser = await launchedBrowser?.catch(() => undefined);
    if (browser?.connected) return browser;
    launchedBrowser = launchEngineBrowser();
    return launchedBrowser;
  }

  function reportTermination(listener: EngineListener, cause?: unknown): undefined {
    if (listener === currentListener) listener.onTerminated(cause);
  }

  async function openPage(listener: EngineListener): Promise<OpenPage> {
    const bundleUrl = getDirectoryUrl(options.bundleDirectory ?? getEnginePageDirectory());
    const browser = await getBrowser();
    const page = await browser.newPage();
    const onTerminated = (): void => reportTermination(listener);
    page.on('error', onTerminated).on('close', onTerminated);
    browser.on('disconnected', onTerminated);
    // The driver's own bindings serialize large strings several times as slowly.
    const session = await page.createCDPSession();
    const chunks: string[] = [];
    session.on('Runtime.bindingCalled', ({ payload }) => {
      if (listener !== currentListener) return;
      chunks.push(payload);
      if (payload.length < CHUNK_LENGTH) listener.onMessage(chunks.splice(0).join(''));
    });
    await session.send('Runtime.enable');
    await session.send('Runtime.addBinding', { name: BINDING_NAME });
    await page.evaluateOnNewDocument(
      getRestrictionScript([getDirectoryUrl(rootDirectory), bundleUrl]),
    );
    await session.send('Page.navigate', { url: `${bundleUrl}index.html` });
    return { page, session };
  }

  async function getRendererPid(): Promise<number> {
    const openedPage = await currentPage;
    if (openedPage === undefined) throw new Error('no page is loaded; make a call first');
    return findRendererPid(openedPage.page);
  }

  return {
    loadPage(listener) {
      if (isClosed) return listener.onTerminated(new Error('the transport is closed'));
      currentListener = listener;
      currentPage = currentPage
        // Closing fails if the browser has exited.
        .then((previous) => previous?.page.close().catch(() => undefined))
        .then(() => openPage(listener))
        .catch((error: unknown) => reportTermination(listener, error));
    },

    sendMessage(message) {
      // Messages arrive on `window` on iOS and on `document` on Android.
      const target = messageCount++ % 2 === 0 ? 'window' : 'document';
      const event = `new MessageEvent('message', { data: ${JSON.stringify(message)} })`;
      const expression = `${target}.dispatchEvent(${event})`;
      const parameters = { expression, allowUnsafeEvalBlockedByCSP: false };
      currentPage
        .then((openedPage) => openedPage?.session.send('Runtime.evaluate', parameters))
        // Sending fails only if the page has ended, which its own event reports.
        .catch(() => undefined);
    },

    getRendererPid,

    async terminatePage() {
      process.kill(await getRendererPid(), 'SIGKILL');
    },

    async close() {
      isClosed = true;
      const listener = currentListener;
      currentListener = undefined;
      listener?.onTerminated();
      await currentPage;
      const browser = await launchedBrowser?.catch(() => undefined);
      await browser?.close();
    },
  };
}
