import { existsSync } from 'node:fs';
import path from 'node:path';

import { AppError } from '@paperdesk/contracts';
import type * as Playwright from 'playwright-core';
import type * as Puppeteer from 'puppeteer-core';

import { nodeRequire } from './nodeRequire';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const WINDOWS_DIRECTORY_VARIABLES = ['LOCALAPPDATA', 'PROGRAMFILES', 'PROGRAMFILES(X86)'];
const WINDOWS_PATHS = [
  'Chromium/Application/chrome.exe',
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
];

/**
 * Preloading the address bar's popups doubles the CPU time of a launch. This list replaces
 * Playwright's, so it also names the features that make background requests.
 */
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'DialMediaRouteProvider',
  'MediaRouter',
  'OptimizationHints',
  'Translate',
];

const ENGINE_ARGUMENTS = [
  '--allow-file-access-from-files',
  '--disable-component-update',
  '--disable-field-trial-config',
  '--no-startup-window',
  // The sandbox cannot start in an unprivileged container. Playwright omits it too.
  '--no-sandbox',
];

function joinAll(directories: string[], relativePaths: string[]): string[] {
  return relativePaths.flatMap((relativePath) =>
    directories.map((directory) => path.join(directory, relativePath)),
  );
}

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const windowsDirectories = WINDOWS_DIRECTORY_VARIABLES.flatMap((name) => process.env[name] ?? []);
  const candidatePaths = [
    ...joinAll(PATH.split(path.delimiter), EXECUTABLE_NAMES),
    ...MACOS_PATHS,
    ...joinAll(windowsDirectories, WINDOWS_PATHS),
  ];
  const executablePath = CHROMIUM_PATH || candidatePaths.find((candidate) => existsSync(candidate));
  if (executablePath === undefined) throw new Error('no executable found; set CHROMIUM_PATH');
  return executablePath;
}

async function launchWithDriver<Browser>(
  args: string[],
  launch: (options: { executablePath: string; args: string[] }) => Promise<Browser>,
): Promise<Browser> {
  try {
    return await launch({
      executablePath: findChromium(),
      args: [`--disable-features=${DISABLED_FEATURES.join(',')}`, ...args],
    });
  } catch (cause) {
    throw new AppError('internal_error', `Chromium failed to launch: ${String(cause)}`, { cause });
  }
}

/** Launches the installed Chromium without a window, to operate the app's preview. */
export function launchChromium(args: string[] = []): Promise<Playwright.Browser> {
  const { chromium } = nodeRequire('playwright-core') as typeof Playwright;
  return launchWithDriver(args, (options) => chromium.launch(options));
}

/**
 * Launches it for the engine. Playwright always inspects network traffic, which keeps a copy of
 * every file that the page reads and doubles the duration of the read.
 */
export function launchEngineBrowser(): Promise<Puppeteer.Browser> {
  const { launch } = nodeRequire('puppeteer-core') as typeof Puppeteer;
  return launchWithDriver(ENGINE_ARGUMENTS, (options) =>
    launch({
      ...options,
      pipe: true,
      networkEnabled: false,
      waitForInitialPage: false,
      // The engine's supervisor has its own timeout.
      timeout: 0,
    }),
  );
}
