const MAX_UNDO_STEP_COUNT = 50;

export interface History<State> {
  /** Oldest first. */
  past: readonly State[];
  present: State;
  /** Nearest first. */
  future: readonly State[];
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

export function pushState<State>({ past, present }: History<State>, state: State): History<State> {
  return { past: [...past, present].slice(-MAX_UNDO_STEP_COUNT), present: state, future: [] };
}

export function undoStep<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoStep<State>(history: History<State>): History<State> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
}
