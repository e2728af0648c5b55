import { useId, useLayoutEffect, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useOverlayOwner, useOverlayStore } from "./overlay-store";

interface OverlayProps {
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * While mounted, renders `children` in the `OverlayProvider`. They see the app's, the session's
 * and the navigation contexts, but no context that a screen provides.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactNode {
  const id = useId();
  const overlayStore = useOverlayStore();
  const owner = useOverlayOwner();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => overlayStore.closeOverlay(id);
  }, [overlayStore, id]);
  useLayoutEffect(() => {
    overlayStore.showOverlay({ id, owner, content: children, onDismiss });
  }, [overlayStore, id, owner, children, onDismiss]);

  return null;
}
