import type { FileOperation, SingleFileOperation } from '@paperdesk/contracts';
import { z } from 'zod';

const MAX_GROUP_OPERATION_COUNT = 8;
/** For a longer batch, the fixed cost of a message does not matter. */
const MAX_DELAYED_BASE64_LENGTH = 2 ** 15;

const groupResultSchema = z.array(z.unknown());

interface WaitingOperation {
  operation: SingleFileOperation;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

function isLarge(operation: SingleFileOperation): boolean {
  return 'batch' in operation && operation.batch.inlineBase64.length > MAX_DELAYED_BASE64_LENGTH;
}

/**
 * Returns a function that runs operations in order. A message costs more than a small operation,
 * so while one is unanswered, the next ones are sent as a group, and they fail together.
 */
export function createOperationQueue(
  runOperation: (operation: FileOperation) => Promise<unknown>,
): (operation: SingleFileOperation) => Promise<unknown> {
  const waitingOperations: WaitingOperation[] = [];
  let unansweredCount = 0;

  async function sendGroup(): Promise<void> {
    const group = waitingOperations.splice(0);
    const operations = group.map(({ operation }) => operation);
    unansweredCount++;
    try {
      const results = groupResultSchema.parse(await runOperation({ name: 'runGroup', operations }));
      group.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
    }
    unansweredCount--;
    if (unansweredCount === 0 && waitingOperations.length > 0) void sendGroup();
  }

  return (operation) =>
    new Promise((resolve, reject) => {
      waitingOperations.push({ operation, resolve, reject });
      const isGroupFull = waitingOperations.length === MAX_GROUP_OPERATION_COUNT;
      if (unansweredCount === 0 || isGroupFull || isLarge(operation)) void sendGroup();
    });
}
