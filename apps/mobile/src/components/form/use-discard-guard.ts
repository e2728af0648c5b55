import {
  useNavigation,
  usePreventRemove,
  type NavigationAction
} from "@react-navigation/native";
import { useRef, type RefObject } from "react";
import { useConfirmDiscard } from "../ui";

/** A save in progress, which resolves with whether it succeeded, or null. */
export type PendingSaveRef = RefObject<Promise<boolean> | null>;

/** Asks before the screen is left with unsaved changes. During a save, it leaves only once the save has succeeded. */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  pendingSaveRef: PendingSaveRef
): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const latestActionRef = useRef<NavigationAction>(null);

  async function confirmNavigation(action: NavigationAction): Promise<void> {
    latestActionRef.current = action;
    const canLeave = await (pendingSaveRef.current ?? confirmDiscard());
    // The user and the save may both go back, which must close only this screen.
    if (canLeave && latestActionRef.current === action) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(
    hasUnsavedChanges,
    ({ data }) => void confirmNavigation(data.action)
  );
}
