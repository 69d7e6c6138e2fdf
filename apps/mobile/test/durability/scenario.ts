import { deepStrictEqual } from 'node:assert';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { failInterruptedJobs } from '../../src/library/conversion/conversionJobs';
import { saveDraft } from '../../src/library/drafts';
import { saveLastPageIndex } from '../../src/library/readingPositions';
import { MAX_VERSION_COUNT } from '../../src/library/versions';
import type { Fault } from './faultInjector';
import {
  addDraftPhoto,
  addSignature,
  importDocument,
  PASSWORD,
  saveNote,
  signFirstPage,
} from './libraryActions';
import { withProcess, type SimulatedProcess } from './simulatedProcess';
import { assertFilesMatchRows, readState } from './storageState';

type Action = (app: SimulatedProcess) => unknown;

/** One operation on the library that `populateLibrary` builds. */
export interface Scenario {
  name: string;
  /** Must reject unless the operation was applied. */
  run: Action;
  /** Runs in an earlier process, without faults. */
  prepare?: Action;
  /** What the app does at its next start to complete an operation that did not finish. */
  resume?: Action;
  /** True if the operation, like an export, leaves the library as it is. */
  isReadOnly?: boolean;
  /** True if `run` opens the library. A restart then repeats it without faults. */
  isStartup?: boolean;
}

async function populateLibrary(app: SimulatedProcess) {
  const { library } = app;
  const { id } = await importDocument(app, 'Lease', { pages: ['l1', 'l2', 'l3'] });
  await importDocument(app, 'Invoice', { pages: ['i1'] });
  await importDocument(app, 'Payslip', { pages: ['p1', 'p2'], password: PASSWORD });
  await saveNote(library, id, 'rent');
  for (let count = 0; count < MAX_VERSION_COUNT; count++) await signFirstPage(library, id);
  await saveDraft(library, { kind: 'annotations', documentId: id }, [{ pageIndex: 2 }]);
  await saveLastPageIndex(library, id, 2);
  await addSignature(library);
  await addDraftPhoto(app);
}

/** Runs `action` on a temporary copy of `templateDirectory`, or on an empty directory. */
export async function withStorage<Result>(
  templateDirectory: string | null,
  action: (directory: string) => Promise<Result>,
) {
  const directory = mkdtempSync(path.join(tmpdir(), 'paperdesk-durability-'));
  try {
    if (templateDirectory) cpSync(templateDirectory, directory, { recursive: true });
    return await action(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns the steps, how the operation ended and, unless it exited, the state in memory. */
export function runScenario(scenario: Scenario, directory: string, fault?: Fault, exitProcess?) {
  return withProcess(directory, async (app) => {
    if (!scenario.isStartup) await app.openLibrary();
    const { status, error } = await new Promise((resolve) => {
      app.injector.startRecording(fault, exitProcess ?? (() => resolve({ status: 'exited' })));
      scenario.run(app).then(
        () => resolve({ status: 'resolved' }),
        (error) => resolve({ status: 'rejected', error }),
      );
    });
    const { steps, outcome } = app.injector;
    const memoryState = status === 'exited' || scenario.isStartup ? null : readState(app);
    return { status, error, steps, isFaultInjected: outcome !== undefined, memoryState };
  });
}

/** Starts the app, checks that files and rows match, and returns the state. */
export function readStateAfterRestart(scenario: Scenario, directory: string) {
  return withProcess(directory, async (app) => {
    await (scenario.isStartup ? scenario.run(app) : app.openLibrary());
    await scenario.resume?.(app);
    await failInterruptedJobs(app.library);
    const jobs = app.library.store.getRows('conversionJobs');
    deepStrictEqual(
      jobs.filter(({ state }) => state !== 'failed'),
      [],
    );
    assertFilesMatchRows(app);
    return readState(app);
  });
}

/** Fills `templateDirectory`, and returns the steps and states of a run without faults. */
export async function prepareScenario(scenario: Scenario, templateDirectory: string) {
  await withProcess(templateDirectory, async (app) => {
    await app.openLibrary();
    await populateLibrary(app);
    await scenario.prepare?.(app);
  });
  const stateBefore = await withStorage(templateDirectory, (directory) =>
    readStateAfterRestart(scenario, directory),
  );
  return withStorage(templateDirectory, async (directory) => {
    const { steps, error, memoryState: memoryStateAfter } = await runScenario(scenario, directory);
    if (error) throw error;
    return {
      steps,
      stateBefore,
      memoryStateAfter,
      stateAfter: await readStateAfterRestart(scenario, directory),
    };
  });
}
