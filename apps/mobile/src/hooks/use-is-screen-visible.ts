import { useIsFocused } from "@react-navigation/native";
import { useIsAppLocked } from "./use-app-lock";
import { useIsAppActive } from "./use-app-state";

/** Whether the enclosing screen is focused, while the app is in the foreground and unlocked. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isAppLocked = useIsAppLocked();
  return isFocused && isAppActive && !isAppLocked;
}
