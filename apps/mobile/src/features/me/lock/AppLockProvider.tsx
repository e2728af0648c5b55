import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { LaunchScreen } from "../../../app/LaunchScreen";
import {
  OverlayProvider,
  ToastProvider,
  TouchDisabledContext
} from "../../../components/ui";
import {
  AppLockedContext,
  useConnection,
  useIsAppActive,
  useUserSetting
} from "../../../hooks";
import { LockScreen } from "./LockScreen";
import { useBackgroundLock } from "./use-background-lock";

/** Covers `children` at launch and after backgrounding. They stay mounted, so screens and typed text are kept. */
export function AppLockProvider({ children }: PropsWithChildren): ReactNode {
  const { sessionManager } = useConnection();
  const [isLockEnabled] = useUserSetting("isLockEnabled");
  const isAppActive = useIsAppActive();
  const [isLocked, setIsLocked] = useState(() => {
    const state = sessionManager.store.getState();
    // A session that was not restored has just been opened with the password.
    return isLockEnabled && state.status === "signedIn" && state.isRestored;
  });

  useBackgroundLock(isLockEnabled, () => {
    Keyboard.dismiss();
    setIsLocked(true);
  });

  return (
    <AppLockedContext value={isLocked}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.inert]}
      >
        {/* A hardware keyboard can press a button that ignores touches. */}
        <TouchDisabledContext value={isLocked}>
          {/* The root provider would draw these screens' toasts above the lock. */}
          <ToastProvider>{children}</ToastProvider>
        </TouchDisabledContext>
      </View>
      {isLockEnabled && !isLocked && !isAppActive && (
        // Keeps the content out of iOS's app switcher.
        <View style={StyleSheet.absoluteFill}>
          <LaunchScreen />
        </View>
      )}
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayProvider>
            <LockScreen onUnlock={() => setIsLocked(false)} />
          </OverlayProvider>
        </View>
      )}
    </AppLockedContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  inert: { opacity: 0, pointerEvents: "none" }
});
