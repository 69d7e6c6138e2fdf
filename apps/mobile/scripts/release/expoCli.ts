import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const APP_DIRECTORY = path.join(import.meta.dirname, '../..');
export const SERVER_URL = 'https://paperdesk.invalid';

/** Runs one of the `expo` package's executables offline and returns its standard output. */
export function runExpoTool(
  executableName: 'cli' | 'autolinking',
  args: readonly string[],
  { projectDirectory = APP_DIRECTORY, serverUrl = SERVER_URL } = {},
): string {
  const executablePath = createRequire(import.meta.url).resolve(`expo/bin/${executableName}`);
  return execFileSync(process.execPath, [executablePath, ...args], {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
  });
}
