import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';

const EXECUTABLES = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const executable = EXECUTABLES[`${process.platform}-${process.arch}`];

/** React Native ships no compiler for Linux on Arm. */
export const hasHermesCompiler = executable !== undefined;

/** Returns the errors of the Hermes compiler that React Native ships. */
export function findHermesSyntaxErrors(code: string) {
  const compilerPath = createRequire(import.meta.url).resolve(
    `hermes-compiler/hermesc/${executable}`,
  );
  // hermesc renames a temporary file to its output path, which would replace the null device.
  const outputDirectory = createTemporaryDirectory();
  const args = ['-emit-binary', '-O0', '-w', '-out', path.join(outputDirectory, 'output.hbc'), '-'];
  const { status, stderr } = spawnSync(compilerPath, args, {
    input: code,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  rmSync(outputDirectory, { recursive: true });
  return status === 0
    ? []
    : (stderr?.match(/error: .*/g) ?? [`hermesc exited with status ${status}`]);
}
