import { ApiError } from "@chancery/shared";
import { MemoryStore, type Options } from "express-rate-limit";

/** A per-key counter over a one-minute window, local to this process. */
export class RateLimiter {
  private readonly store = new MemoryStore();

  constructor(private readonly limitPerMinute: number) {
    this.store.init({ windowMs: 60_000 } as Options);
  }

  /** Counts one hit, and throws 429 if it exceeds the limit. */
  async consumeQuota(key: string): Promise<void> {
    const { totalHits } = await this.store.increment(key);
    if (totalHits > this.limitPerMinute) throw this.createError();
  }

  async recordHit(key: string): Promise<void> {
    await this.store.increment(key);
  }

  /** Throws 429 if the limit is reached, without counting a hit. */
  async assertBelowLimit(key: string): Promise<void> {
    const counter = await this.store.get(key);
    const isWindowOpen = (counter?.resetTime?.getTime() ?? 0) > Date.now();
    if (counter && isWindowOpen && counter.totalHits >= this.limitPerMinute) {
      throw this.createError();
    }
  }

  close(): void {
    this.store.shutdown();
  }

  private createError(): ApiError {
    return new ApiError(
      429,
      "rate_limited",
      `Rate limit of ${this.limitPerMinute} per minute exceeded`
    );
  }
}
