import { runCommand } from '@paperdesk/test-support/command';
import type { RunningServer } from '@paperdesk/test-support/conversionServer';

/** Sends `signal` to the process group of each worker of an unsandboxed server. */
export function signalWorkers(server: RunningServer, signal: NodeJS.Signals) {
  const { stdout } = runCommand('ps', ['-A', '-o', 'ppid=,pid=']);
  for (const line of stdout.toString().split('\n')) {
    const [parentId, processId] = line.trim().split(/\s+/).map(Number);
    if (parentId === server.processId) process.kill(-processId, signal);
  }
}
