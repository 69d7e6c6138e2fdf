import { readFileSync } from 'node:fs';

import { runCommand } from '@paperdesk/test-support/command';
import type { RunningServer } from '@paperdesk/test-support/conversionServer';

/** A minimal Linux installation has no `pgrep`, and macOS has no /proc. */
function listChildProcessIds(parentId: number) {
  const output =
    process.platform === 'linux'
      ? readFileSync(`/proc/${parentId}/task/${parentId}/children`)
      : runCommand('pgrep', ['-P', String(parentId)], [0, 1]).stdout;
  return (output.toString().match(/\d+/g) ?? []).map(Number);
}

/** Sends `signal` to the process group of each worker of an unsandboxed server. */
export function signalWorkers(server: RunningServer, signal: NodeJS.Signals) {
  for (const processId of listChildProcessIds(server.processId)) process.kill(-processId, signal);
}
