const MAX_BACKOFF_MS = 60_000;

/** 2, 4, 8, 16 and 32 seconds, then 60, for `failureCount` 1 and up. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(1000 * 2 ** failureCount, MAX_BACKOFF_MS);
}
