import type { NotificationTarget } from "@chancery/shared";

export function getNotificationId({
  category,
  recordId
}: NotificationTarget): string {
  return `${category}:${recordId}`;
}
