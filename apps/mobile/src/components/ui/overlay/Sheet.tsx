import type { ReactNode } from "react";
import { Overlay } from "./Overlay";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";
import { useConfirmDiscard } from "./use-confirm";

interface SheetProps extends Omit<SheetPanelProps, "canDragToClose"> {
  /** Defaults to true, for a sheet that is mounted only while open. */
  isOpen?: boolean;
  onClose: () => void;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
}

export function Sheet({
  isOpen = true,
  onClose,
  hasUnsavedChanges,
  ...panelProps
}: SheetProps): ReactNode {
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  if (!isOpen) return null;
  return (
    <Overlay onDismiss={() => void requestClose()}>
      <SheetPanel canDragToClose={!hasUnsavedChanges} {...panelProps} />
    </Overlay>
  );
}
