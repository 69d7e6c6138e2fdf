import fc from 'fast-check';
import { expect, test } from 'vitest';

import { importDocument } from './libraryActions';
import { commands, readModel } from './libraryModel';
import { withStorage } from './scenario';
import { withProcess } from './simulatedProcess';
import { assertFilesMatchRows } from './storageState';

const TEST_TIMEOUT_MS = 600_000;
const FREQUENT_COMMAND_NAMES = ['sign', 'sign', 'sign', 'sign', 'annotate', 'annotate', 'unlock'];

/** Commands that are started together on one document. They must take effect in that order. */
const batchArbitrary = fc.record({
  documentIndex: fc.nat(2),
  commandNames: fc.array(fc.constantFrom(...Object.keys(commands), ...FREQUENT_COMMAND_NAMES), {
    minLength: 1,
    maxLength: 6,
  }),
});

/** The batches of each process. The app restarts between processes. */
const processesArbitrary = fc.array(fc.array(batchArbitrary, { minLength: 1, maxLength: 6 }), {
  minLength: 2,
  maxLength: 3,
});

let commandCount = 0;

function applyCommand(command, document, context) {
  const isDeleted = !context.model.includes(document);
  if (isDeleted && !command.ignoresDeletion) return 'rejected';
  if (command.isAllowed?.(document, context) === false) return 'rejected';
  command.apply?.(document, context);
  return 'fulfilled';
}

async function checkBatch(app, { documentIndex, commandNames }) {
  const { library } = app;
  while (library.store.getRows('documents').length <= documentIndex) {
    await importDocument(app, 'Imported', { pages: [`a${commandCount++}`, 'b'] });
  }
  const model = readModel(app);
  const document = model[documentIndex];
  const { id } = library.store.getRows('documents')[documentIndex];
  const calls = commandNames.map((name) => ({
    command: commands[name],
    context: { id, model, token: `t${commandCount++}`, oldestVersion: document.versions[0] },
  }));
  const expectedStatuses = calls.map(({ command, context }) =>
    applyCommand(command, document, context),
  );

  const results = await Promise.allSettled(
    calls.map(({ command, context }) => command.run(library, context)),
  );

  expect(results.map(({ status }) => status)).toEqual(expectedStatuses);
  expect(readModel(app)).toEqual(model);
  assertFilesMatchRows(app);
  return model;
}

async function checkProcesses(directory, processes) {
  let model = [];
  for (const batches of [...processes, []]) {
    await withProcess(directory, async (app) => {
      await app.openLibrary();
      expect(readModel(app)).toEqual(model.map((document) => ({ ...document, isUnlocked: false })));
      for (const batch of batches) model = await checkBatch(app, batch);
    });
  }
}

test(
  'random concurrent operations and restarts agree with a sequential model',
  async () => {
    const property = fc.asyncProperty(processesArbitrary, (processes) =>
      withStorage(null, (directory) => checkProcesses(directory, processes)),
    );

    await fc.assert(property, { seed: 6, numRuns: 60 });
  },
  TEST_TIMEOUT_MS,
);
