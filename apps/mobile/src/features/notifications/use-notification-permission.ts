import { useQuery } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import { useIsAppActive, useUserSetting } from "../../hooks";
import { usePlatform } from "../../platform";

interface NotificationPermission {
  /** Undefined until the system has responded. */
  isPermitted: boolean | undefined;
  /** Rejects with a `DeviceError` unless the permission is granted. */
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = usePlatform();
  const { data: isPermitted, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifications.hasPermission(),
    // Becoming enabled refetches, which notices a change made in the system settings.
    enabled: useIsAppActive()
  });
  const requestPermission = useCallback(async () => {
    await notifications.requestPermission();
    await refetch();
  }, [notifications, refetch]);
  return { isPermitted, requestPermission };
}

/** Asks once per sign-in. */
export function useInitialPermissionRequest({
  isPermitted,
  requestPermission
}: NotificationPermission): void {
  const [hasRequested, setHasRequested] = useUserSetting(
    "hasRequestedNotificationPermission"
  );
  useEffect(() => {
    if (isPermitted !== false || hasRequested) return;
    setHasRequested(true);
    // A refusal needs no message here: the settings screen shows it.
    requestPermission().catch(() => undefined);
  }, [isPermitted, hasRequested, setHasRequested, requestPermission]);
}
