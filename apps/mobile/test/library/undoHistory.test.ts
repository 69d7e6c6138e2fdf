import { expect, test } from 'vitest';

import { createHistory, pushState, redoStep, undoStep } from '../../src/library/undoHistory';

function repeatStep(step, stepCount, history) {
  return Array.from({ length: stepCount }).reduce((current) => step(current), history);
}

function createCounterHistory(lastState) {
  return repeatStep(
    (history) => pushState(history, history.present + 1),
    lastState,
    createHistory(0),
  );
}

test('undo keeps the last 50 steps', () => {
  expect(repeatStep(undoStep, 100, createCounterHistory(60)).present).toBe(10);
});

test('redo restores every undone step', () => {
  const undone = repeatStep(undoStep, 100, createCounterHistory(60));

  expect(repeatStep(redoStep, 100, undone)).toEqual(createCounterHistory(60));
});

test('a new step discards the undone ones', () => {
  expect(redoStep(pushState(undoStep(createCounterHistory(2)), 9)).present).toBe(9);
});
