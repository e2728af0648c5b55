import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useIsAppLocked } from "./use-app-lock";

/** Calls `callback`, which must be memoized, when the screen loses focus or unmounts, or the app locks. */
export function useOnBlurOrLock(callback: () => void): void {
  const isAppLocked = useIsAppLocked();
  useFocusEffect(useCallback(() => callback, [callback]));
  useEffect(() => {
    if (isAppLocked) callback();
  }, [isAppLocked, callback]);
}
