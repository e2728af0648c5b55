import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Motion } from "../Motion";
import { Screen, type ScreenProps } from "../Screen";
import { useOverlayEntry } from "./overlay-store";

/** A `Screen` shown as an overlay, for a picker that resolves a promise. */
export function FullScreenPanel(
  props: Omit<ScreenProps, "variant" | "onBack">
): ReactNode {
  const { isClosing, onDismiss } = useOverlayEntry();
  return (
    <Motion
      animation={isClosing ? "fadeOut" : "slideIn"}
      role="dialog"
      aria-modal
      aria-label={props.title}
      style={StyleSheet.absoluteFill}
    >
      <Screen variant="modal" onBack={onDismiss} {...props} />
    </Motion>
  );
}
