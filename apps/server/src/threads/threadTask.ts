import { AppError, type ErrorCode } from '@paperdesk/contracts';

/** An AppError loses its class and code between threads, so it is sent as data. */
export type TaskOutcome<Result> = { result: Result } | { errorCode: ErrorCode; message: string };

/** Returns the default export of a thread's entry point. */
export function defineThreadTask<Request, Result>(
  task: (request: Request) => Promise<Result>,
): (request: Request) => Promise<TaskOutcome<Result>> {
  return async (request) => {
    try {
      return { result: await task(request) };
    } catch (error) {
      if (error instanceof AppError) return { errorCode: error.code, message: error.message };
      throw error;
    }
  };
}
