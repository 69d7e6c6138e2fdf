import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { build } from 'esbuild';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { listFaults } from './faultInjector';
import { prepareScenario, readStateAfterRestart, withStorage } from './scenario';
import { scenarios } from './scenarios/allScenarios';

const bundleDirectory = createTemporaryDirectory();
const bundlePath = path.join(bundleDirectory, 'killedProcess.cjs');
const modulePaths = createRequire(import.meta.url).resolve.paths('libsql');
let killCount = 0;

// One bundle starts several times faster than a TypeScript loader.
beforeAll(async () => {
  const entryPoints = [path.join(import.meta.dirname, 'killedProcess.ts')];
  await build({
    entryPoints,
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    external: ['libsql'],
  });
});

afterAll(() => {
  rmSync(bundleDirectory, { recursive: true, force: true });
  console.info(`Processes killed with SIGKILL: ${killCount}`);
});

/** Only within a transaction does SIGKILL differ from a simulated exit: it leaves a journal. */
function listExitsAroundCommits(steps) {
  const isCommit = (stepIndex) => steps[stepIndex]?.name === 'COMMIT';
  return listFaults(steps).filter(
    ({ kind, stepIndex }) => kind === 'exit' && (isCommit(stepIndex) || isCommit(stepIndex - 1)),
  );
}

/** Returns the signal that ended the process. */
async function runChildProcess(request) {
  const child = spawn(process.execPath, [bundlePath, JSON.stringify(request)], {
    env: { ...process.env, NODE_PATH: modulePaths.join(path.delimiter) },
    stdio: 'inherit',
  });
  const [, signal] = await once(child, 'exit');
  return signal;
}

const committingScenarios = scenarios.filter(
  ({ isReadOnly, name }) => !isReadOnly && name !== 'start after an interrupted edit',
);

test.each(committingScenarios)(
  '$name: SIGKILL around a commit leaves the state before or after',
  (scenario) =>
    withStorage(null, async (templateDirectory) => {
      expect.hasAssertions();
      const { steps, stateBefore, stateAfter } = await prepareScenario(scenario, templateDirectory);

      for (const fault of listExitsAroundCommits(steps)) {
        await withStorage(templateDirectory, async (directory) => {
          const signal = await runChildProcess({ scenarioName: scenario.name, directory, fault });

          expect(signal).toBe('SIGKILL');
          expect([stateBefore, stateAfter]).toContainEqual(
            await readStateAfterRestart(scenario, directory),
          );
        });
        killCount++;
      }
    }),
);
