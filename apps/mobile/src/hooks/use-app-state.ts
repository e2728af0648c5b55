import { useSyncExternalStore } from "react";
import { AppState, type AppStateStatus } from "react-native";

export function subscribeToAppState(
  listener: (state: AppStateStatus) => void
): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === "active"
  );
}

/** Changes when the app resumes on a later day, which makes labels such as "Today" stale. */
export function useDayKey(): string {
  return useSyncExternalStore(subscribeToAppState, () =>
    new Date().toDateString()
  );
}
