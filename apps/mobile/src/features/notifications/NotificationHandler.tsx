import { useEffect, type ReactNode } from "react";
import { usePlatform } from "../../platform";
import { useUnreadMessageCount } from "../chat";
import {
  useInitialPermissionRequest,
  useNotificationPermission
} from "./use-notification-permission";
import { useNotificationTaps } from "./use-notification-taps";
import { usePushService } from "./use-push-service";

function useAppBadge(isPermitted: boolean | undefined): void {
  const { notifications, crashReporter } = usePlatform();
  const unreadCount = useUnreadMessageCount();
  useEffect(() => {
    // iOS ignores a badge that is set before the permission is granted.
    if (!isPermitted) return;
    notifications
      .setBadgeCount(unreadCount)
      .catch(error => crashReporter.reportError(error));
  }, [notifications, crashReporter, isPermitted, unreadCount]);
}

/** Does a signed-in session's notification work. It renders nothing. */
export function NotificationHandler(): ReactNode {
  const permission = useNotificationPermission();
  useInitialPermissionRequest(permission);
  useAppBadge(permission.isPermitted);
  usePushService();
  useNotificationTaps();
  return null;
}
