import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads `message` aloud when it appears or changes. On a phone, `role="alert"` does not. */
export function useScreenReaderAlert(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
