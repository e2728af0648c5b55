import type { Clock } from "@chancery/server/clock";

/** Follows the system clock until `setTime` or `advanceTime` freezes it. */
export class AdjustableClock implements Clock {
  private frozenTimeMs: number | null = null;

  now(): Date {
    return new Date(this.frozenTimeMs ?? Date.now());
  }

  setTime(time: Date | string): void {
    this.frozenTimeMs = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.frozenTimeMs = this.now().getTime() + durationMs;
  }

  followSystemClock(): void {
    this.frozenTimeMs = null;
  }
}
