const ABORT_MESSAGE = 'signal was aborted';

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error(ABORT_MESSAGE);
  }
}

/** Runs `task` unless `signal` is aborted, and rejects at an abort without waiting for `task` to settle. */
export function runUntilAborted<Result>(
  signal: AbortSignal,
  task: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const handleAbort = (): void => reject(new Error(ABORT_MESSAGE));
    signal.addEventListener('abort', handleAbort);
    task()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
