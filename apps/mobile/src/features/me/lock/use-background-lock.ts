import { useEffect, useEffectEvent } from "react";
import { subscribeToAppState } from "../../../hooks";
import { usePlatform } from "../../../platform";

export const SYSTEM_ACTIVITY_TIMEOUT_MS = 60_000;

/** The elapsed time is negative if the clock was set back. */
function hasTimedOut(startTime: number): boolean {
  const elapsedMs = Date.now() - startTime;
  return elapsedMs < 0 || elapsedMs > SYSTEM_ACTIVITY_TIMEOUT_MS;
}

/** Calls `onLock` when the app goes to the background, except for a short visit to a picker, the camera or a permission dialog. */
export function useBackgroundLock(
  isEnabled: boolean,
  onLock: () => void
): void {
  const { hasOpenSystemActivity } = usePlatform();
  const lockApp = useEffectEvent(onLock);

  useEffect(() => {
    if (!isEnabled) return;
    let activityStartTime: number | null = null;
    // Locking on "inactive" would loop, because iOS's biometric prompt causes that state.
    return subscribeToAppState(appState => {
      if (appState === "background") {
        if (hasOpenSystemActivity?.()) activityStartTime = Date.now();
        else lockApp();
      } else if (appState === "active" && activityStartTime !== null) {
        if (hasTimedOut(activityStartTime)) lockApp();
        activityStartTime = null;
      }
    });
  }, [isEnabled, hasOpenSystemActivity]);
}
