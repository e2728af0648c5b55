import { getBackoffDelayMs } from "../backoff";

/** Calls `retry` after a delay that grows with each consecutive failure. */
export class RetryTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly retry: () => void) {}

  scheduleRetry(): void {
    if (this.timer !== undefined) return;
    this.failureCount += 1;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.retry();
    }, getBackoffDelayMs(this.failureCount));
  }

  recordSuccess(): void {
    this.failureCount = 0;
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.failureCount = 0;
  }
}
