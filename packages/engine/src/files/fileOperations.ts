import { AppError, type AppMessage, type FileOperation } from '@paperdesk/contracts';

import { sendMessage } from '../bridge';

type FileResponse = Extract<AppMessage, { operationId: number }>;

const responseCallbacks = new Map<number, (response: FileResponse) => void>();
let nextOperationId = 1;

/** Asks the app to perform `operation` and returns its result. */
export async function runFileOperation(
  requestId: number,
  operation: FileOperation,
): Promise<unknown> {
  const operationId = nextOperationId++;
  const response = await new Promise<FileResponse>((resolve) => {
    responseCallbacks.set(operationId, resolve);
    sendMessage({ type: 'fileOperation', requestId, operationId, operation });
  });
  if (response.type === 'fileError') {
    throw new AppError(response.error.code, response.error.message);
  }
  return response.result;
}

export function completeFileOperation(response: FileResponse): void {
  responseCallbacks.get(response.operationId)?.(response);
  responseCallbacks.delete(response.operationId);
}
