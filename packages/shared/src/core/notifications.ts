import type { en } from "../locales/en";

export const NOTIFICATION_CATEGORIES = [
  "chat",
  "approval",
  "mail",
  "announcement",
  "calendar",
  "workLog"
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** The record that a tap opens. A newer notification replaces an older one with the same target. */
export interface NotificationTarget {
  category: NotificationCategory;
  recordId: string;
}

/** The app translates `notifications.<template>.title` and `.body` with `params`. */
export interface ServerNotification {
  target: NotificationTarget;
  template: keyof typeof en.notifications;
  params: Record<string, string | number>;
}
