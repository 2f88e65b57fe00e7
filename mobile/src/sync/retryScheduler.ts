import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '@halflight/core/time';

const INITIAL_BACKOFF_MS = 2 * MS_PER_SECOND;
const MAX_BACKOFF_MS = 5 * MS_PER_MINUTE;
/** Keeps the delay within the 32-bit range of setTimeout, beyond which a timer fires at once. */
const MAX_RETRY_AFTER_MS = MS_PER_DAY;

interface RetryScheduler {
  /** Calls `retry` after each later failure, until the returned function is called. */
  start: (retry: () => void) => () => void;
  recordFailure: (retryAfterMs: number | null) => void;
  /** True until the server's `Retry-After` has elapsed. */
  isThrottled: () => boolean;
  reset: () => void;
}

/** Exponential backoff. The jitter spreads out the retries of devices that failed together. */
export function createRetryScheduler(): RetryScheduler {
  let onRetry: (() => void) | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let throttledUntil = 0;

  function handleTimeout(): void {
    throttledUntil = 0;
    onRetry?.();
  }

  return {
    start(retry) {
      onRetry = retry;
      return () => {
        onRetry = null;
        clearTimeout(timer);
      };
    },
    recordFailure(retryAfterMs) {
      const throttleMs = Math.min(retryAfterMs ?? 0, MAX_RETRY_AFTER_MS);
      const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
      const jitterFactor = 0.5 + Math.random() / 2;
      failureCount += 1;
      throttledUntil = Date.now() + throttleMs;
      clearTimeout(timer);
      if (onRetry) timer = setTimeout(handleTimeout, throttleMs + backoffMs * jitterFactor);
    },
    isThrottled: () => Date.now() < throttledUntil,
    reset() {
      clearTimeout(timer);
      failureCount = 0;
      throttledUntil = 0;
    },
  };
}
