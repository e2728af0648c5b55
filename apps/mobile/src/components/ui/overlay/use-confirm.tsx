import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { DialogPanel } from "./DialogPanel";
import { useOverlay } from "./use-overlay";

interface ConfirmOptions {
  title: string;
  message?: string;
  /** The verb of the action, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks a question and resolves with whether the user confirmed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel, isDestructive }) => {
      const isConfirmed = await openOverlay<boolean>(close => (
        <DialogPanel title={title} message={message}>
          <ButtonRow>
            <Button
              isCompact
              variant="secondary"
              label={cancelLabel ?? t("common.cancel")}
              onPress={() => close(false)}
            />
            <Button
              isCompact
              variant={isDestructive ? "danger" : "primary"}
              label={confirmLabel}
              onPress={() => close(true)}
            />
          </ButtonRow>
        </DialogPanel>
      ));
      return isConfirmed ?? false;
    },
    [openOverlay, t]
  );
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("common.discardChanges.title"),
      message: t("common.discardChanges.message"),
      cancelLabel: t("common.discardChanges.keepEditing"),
      confirmLabel: t("common.discard"),
      isDestructive: true
    });
}
