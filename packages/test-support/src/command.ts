import { spawnSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 2 ** 30;

export interface CommandResult {
  exitCode: number;
  stdout: Buffer;
  stderr: string;
}

/** Runs `command` without a shell. Throws unless it exits with one of `allowedExitCodes`. */
export function runCommand(
  command: string,
  args: readonly string[],
  allowedExitCodes: readonly number[] = [0],
): CommandResult {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) throw error;
  if (status === null || !allowedExitCodes.includes(status)) {
    throw new Error(`${command} ${args.join(' ')} exited with ${status}: ${stderr.toString()}`);
  }
  return { exitCode: status, stdout, stderr: stderr.toString() };
}
