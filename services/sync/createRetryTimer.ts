import { millisecondsInMinute } from 'date-fns/constants';
import { random } from 'es-toolkit';

const FIRST_BACKOFF_MS = 10_000;
const MAX_BACKOFF_MS = 30 * millisecondsInMinute;

interface RetryTimer {
  /** Doubles the backoff with each call. `retryAfterMs` is the delay that the cloud asked for. */
  scheduleRetry: (retryAfterMs?: number) => void;
  cancelRetry: () => void;
  resetBackoff: () => void;
  /** Returns whether the last `retryAfterMs` is still running. */
  isThrottled: () => boolean;
}

export function createRetryTimer(retrySync: () => void): RetryTimer {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = FIRST_BACKOFF_MS;
  let throttledUntil = 0;

  return {
    scheduleRetry: (retryAfterMs = 0) => {
      // Jitter keeps devices that failed together from retrying together.
      const delayMs = retryAfterMs + random(backoffMs / 2, backoffMs);
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
      throttledUntil = retryAfterMs > 0 ? Date.now() + retryAfterMs : 0;
      clearTimeout(timeout);
      timeout = setTimeout(() => {
        throttledUntil = 0;
        retrySync();
      }, delayMs);
    },
    cancelRetry: () => {
      clearTimeout(timeout);
      throttledUntil = 0;
    },
    resetBackoff: () => {
      backoffMs = FIRST_BACKOFF_MS;
    },
    isThrottled: () => Date.now() < throttledUntil,
  };
}
