import { createId } from "@chancery/client";
import { useCallback, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { useOverlayOwner, useOverlayStore } from "./overlay-store";

type OpenOverlay = <Result>(
  renderContent: (close: (result: Result | null) => void) => ReactNode
) => Promise<Result | null>;

/**
 * Returns a function that shows a `SheetPanel`, `DialogPanel` or `FullScreenPanel`. It resolves
 * with the value passed to `close`, or with null if the user dismisses the overlay.
 */
export function useOverlay(): OpenOverlay {
  const overlayStore = useOverlayStore();
  const owner = useOverlayOwner();
  return useCallback<OpenOverlay>(
    renderContent =>
      new Promise(resolve => {
        const id = createId();
        const close: typeof resolve = result => {
          overlayStore.closeOverlay(id);
          resolve(result);
        };
        Keyboard.dismiss();
        overlayStore.showOverlay({
          id,
          owner,
          content: renderContent(close),
          onDismiss: () => close(null)
        });
      }),
    [overlayStore, owner]
  );
}

/** Whether a sheet, a dialog or a picker covers the screen. */
export function useHasOpenOverlay(): boolean {
  return useStore(useOverlayStore().store, entries =>
    entries.some(({ isClosing }) => !isClosing)
  );
}
