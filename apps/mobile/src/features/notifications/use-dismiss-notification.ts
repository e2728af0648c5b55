import type { NotificationTarget } from "@chancery/shared";
import { useEffect } from "react";
import { useIsScreenVisible } from "../../hooks";
import { usePlatform } from "../../platform";
import { getNotificationId } from "./notification-id";

/** Removes this phone's notification of a record that has no read state, while its screen shows it. */
export function useDismissNotification(
  target: NotificationTarget,
  { dataUpdatedAt }: { dataUpdatedAt: number }
): void {
  const { notifications, crashReporter } = usePlatform();
  const isVisible = useIsScreenVisible();
  const id = getNotificationId(target);

  useEffect(() => {
    // `dataUpdatedAt` is 0 until a fetch succeeds.
    if (!isVisible || dataUpdatedAt === 0) return;
    notifications
      .cancelNotification(id)
      .catch(error => crashReporter.reportError(error));
  }, [notifications, crashReporter, id, isVisible, dataUpdatedAt]);
}
