import type { Unsubscribe } from "@chancery/client";
import type { NotificationTarget } from "@chancery/shared";

/** Android's limit; iOS allows 64. */
export const MAX_SCHEDULED_NOTIFICATIONS = 50;

export interface LocalNotification {
  /** A notification replaces any other with the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** The translated name of `target.category`, which Android lists in its settings. */
  categoryName: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. Rejects as "denied" unless permission is granted. */
  requestPermission(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Shows it at once if `showAt` has passed. */
  scheduleNotification(
    notification: LocalNotification,
    showAt: Date
  ): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes a shown or scheduled notification. Succeeds if `id` is unknown. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** A tap that arrives with no listener, as on a cold start, goes to the next subscriber. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
  /** Sets the app icon's badge on iOS. Android derives its badge from the shown notifications. */
  setBadgeCount(count: number): Promise<void>;
}
