import { getErrorCode } from '@paperdesk/contracts';

import type { CrashReport } from '../platform/crashReporter';
import { getJobKind } from './jobKind';

const ERROR_NAMES = [
  'AppError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'ZodError',
];

/** Hermes writes `at name (address at bundle:line:column)` for bytecode. A name can be `?anon_0_`. */
const STACK_FRAME = /^ +at ([\w$.?]+) \((?!.*InternalBytecode).*:(\d+):(\d+)\)$/gm;

function parseStackFrames({ stack = '', message }: Error): CrashReport['stackFrames'] {
  // The stack starts with the message, which can contain a file name or a document's text.
  const messageIndex = stack.indexOf(message);
  if (messageIndex === -1) return [];
  return [...stack.slice(messageIndex + message.length).matchAll(STACK_FRAME)].map(
    ([, functionName = '', line, column]) => ({
      functionName,
      line: Number(line),
      column: Number(column),
    }),
  );
}

/** Describes `error` without its message, its cause or any other text that it carries. */
export function createCrashReport(error: unknown, severity: CrashReport['severity']): CrashReport {
  const isError = error instanceof Error;
  return {
    severity,
    errorCode: getErrorCode(error),
    errorName: isError && ERROR_NAMES.includes(error.name) ? error.name : 'Error',
    jobKind: getJobKind(error),
    stackFrames: isError ? parseStackFrames(error) : [],
  };
}
