import { useEffect, useEffectEvent, useRef } from "react";
import { AppState } from "react-native";
import { subscribeToAppState } from "../../../hooks";
import { useVerifyUser } from "./use-biometrics";

/** Prompts once each time that the locked app comes to the foreground. Returns a function that prompts again. */
export function useBiometricUnlock(onUnlock: () => void): () => Promise<void> {
  const verifyUser = useVerifyUser();
  const isPromptOpenRef = useRef(false);

  async function unlockWithBiometrics(): Promise<void> {
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    try {
      await verifyUser();
      onUnlock();
    } finally {
      isPromptOpenRef.current = false;
    }
  }

  // An automatic prompt fails silently, since the screen offers the password.
  const promptAutomatically = useEffectEvent(() =>
    unlockWithBiometrics().catch(() => undefined)
  );

  useEffect(() => {
    let isPromptDue = true;

    function handleAppState(): void {
      // Some Android phones report "background" for the prompt itself. Counting that would reopen a cancelled prompt.
      if (isPromptOpenRef.current) return;
      if (AppState.currentState === "background") isPromptDue = true;
      if (AppState.currentState === "active" && isPromptDue) {
        isPromptDue = false;
        void promptAutomatically();
      }
    }

    handleAppState();
    return subscribeToAppState(handleAppState);
  }, []);

  return unlockWithBiometrics;
}
