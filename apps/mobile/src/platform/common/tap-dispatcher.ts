import type { Unsubscribe } from "@chancery/client";
import type { NotificationTarget } from "@chancery/shared";

type TapListener = (target: NotificationTarget) => void;

/** Delivers notification taps, and holds the latest one while nobody listens. */
export class TapDispatcher {
  private readonly listeners = new Set<TapListener>();
  private pendingTarget: NotificationTarget | null = null;

  dispatchTap(target: NotificationTarget): void {
    this.pendingTarget = this.listeners.size === 0 ? target : null;
    for (const listener of [...this.listeners]) listener(target);
  }

  subscribe(listener: TapListener): Unsubscribe {
    this.listeners.add(listener);
    if (this.pendingTarget) this.dispatchTap(this.pendingTarget);
    return () => void this.listeners.delete(listener);
  }
}
