import { AppError } from '@paperdesk/contracts';

/** Throws `cancelled` if `signal` is aborted. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled', 'signal is aborted');
}
