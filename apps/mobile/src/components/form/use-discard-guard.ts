import {
  useNavigation,
  usePreventRemove,
  type NavigationAction
} from "@react-navigation/native";
import type { RefObject } from "react";
import { useConfirmDiscard } from "../ui";

/** Asks before the screen is left with unsaved changes, except while `isSavingRef.current` is true. */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  isSavingRef?: RefObject<boolean>
): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  async function confirmNavigation(action: NavigationAction): Promise<void> {
    if (isSavingRef?.current || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(
    hasUnsavedChanges,
    ({ data }) => void confirmNavigation(data.action)
  );
}
