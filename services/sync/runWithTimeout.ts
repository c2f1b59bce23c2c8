import { SyncError } from './syncStore';

export const REQUEST_TIMEOUT_MS = 30_000;
/** For requests that carry about a megabyte, several at a time, over a weak connection. */
export const TRANSFER_TIMEOUT_MS = 180_000;

/** After `timeoutMs`, rejects as `unreachable` and aborts the signal that `run` received. */
export function runWithTimeout<Result>(
  timeoutMs: number,
  run: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => {
      reject(new SyncError('unreachable', `The request timed out after ${timeoutMs} ms`));
      abortController.abort();
    }, timeoutMs);
    run(abortController.signal)
      .finally(() => clearTimeout(timeout))
      .then(resolve, reject);
  });
}
