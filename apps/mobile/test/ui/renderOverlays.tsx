import { AppError } from '@paperdesk/contracts';
import { render } from '@testing-library/react-native';

import { Button } from '../../src/ui/Button';
import { OverlayProvider } from '../../src/ui/overlays/OverlayProvider';
import { useDialogs, type Dialogs } from '../../src/ui/overlays/useDialogs';
import { useTask, type Task } from '../../src/ui/overlays/useTask';

type Action = (task: Task, dialogs: Dialogs) => Promise<unknown>;

export const CONFIRMATION = { title: 'Delete Lease?', message: 'Sure?', confirmLabel: 'Delete' };

function StartButton({ action }: { action: Action }) {
  const runTask = useTask();
  const dialogs = useDialogs();
  return <Button label="Start" onPress={() => runTask((task) => action(task, dialogs))} />;
}

/** Renders a Start button that runs `action` as a task. Returns what the tasks return and log. */
export function renderOverlays(action: Action) {
  const results = [];
  const loggedErrors = [];
  render(
    <OverlayProvider onError={(error) => loggedErrors.push(error)}>
      <StartButton action={async (...args) => results.push(await action(...args))} />
    </OverlayProvider>,
  );
  return { results, loggedErrors };
}

/** Shows cancellable progress, and rejects with `cancelled` when the task is aborted. */
export function runUntilCancelled(task: Task) {
  task.showProgress('Merging', { isCancellable: true });
  return new Promise((_resolve, reject) => {
    task.signal.addEventListener('abort', () => reject(new AppError('cancelled', 'aborted')));
  });
}
