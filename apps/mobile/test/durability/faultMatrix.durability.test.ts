import { isDeepStrictEqual } from 'node:util';

import { afterAll, expect, test } from 'vitest';

import { listFaults } from './faultInjector';
import { prepareScenario, readStateAfterRestart, runScenario, withStorage } from './scenario';
import { scenarios } from './scenarios/allScenarios';

const SCENARIO_TIMEOUT_MS = 600_000;
const faultCounts = { total: 0 };

afterAll(() => console.info(`Faults injected into ${scenarios.length} operations:`, faultCounts));

async function checkFault(
  scenario,
  directory,
  fault,
  { stateBefore, stateAfter, memoryStateAfter },
) {
  const { status, memoryState, isFaultInjected } = await runScenario(scenario, directory, fault);
  const state = await readStateAfterRestart(scenario, directory);

  expect(isFaultInjected).toBe(true);
  const reportedState = status === 'resolved' ? stateAfter : stateBefore;
  if (memoryState)
    expect(memoryState).toEqual(status === 'resolved' ? memoryStateAfter : stateBefore);
  // After a permanent failure, the app cannot read back whether its commit took effect.
  const isOutcomeUnknown = status === 'exited' || fault.kind === 'permanentFailureAfterEffect';
  const isAppliedUnreported =
    (isOutcomeUnknown || scenario.resume) && isDeepStrictEqual(state, stateAfter);
  if (!isAppliedUnreported) expect(state).toEqual(reportedState);
}

test.each(scenarios)(
  '$name: a fault at any step leaves the state before or after',
  (scenario) =>
    withStorage(null, async (templateDirectory) => {
      const { steps, ...states } = await prepareScenario(scenario, templateDirectory);
      const changesState = !isDeepStrictEqual(states.stateBefore, states.stateAfter);
      expect(changesState).toBe(!scenario.isReadOnly && !scenario.isStartup);

      for (const fault of listFaults(steps)) {
        try {
          await withStorage(templateDirectory, (directory) =>
            checkFault(scenario, directory, fault, states),
          );
        } catch (cause) {
          const { kind, stepIndex } = fault;
          throw new Error(`${kind} at step ${stepIndex}: ${steps[stepIndex].name}`, { cause });
        }
        faultCounts.total++;
        faultCounts[fault.kind] = (faultCounts[fault.kind] ?? 0) + 1;
      }
    }),
  SCENARIO_TIMEOUT_MS,
);
