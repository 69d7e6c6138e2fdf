/** Returns the function that aborts `call`, after which neither callback runs. */
export function startCancellableCall<Result>(
  call: (signal: AbortSignal) => Promise<Result>,
  onResult: (result: Result) => void,
  onError: (error: unknown) => void,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  call(signal).then(
    (result) => {
      if (!signal.aborted) onResult(result);
    },
    (error: unknown) => {
      if (!signal.aborted) onError(error);
    },
  );
  return () => controller.abort();
}
