import {
  NavigationContext,
  NavigationRouteContext
} from "@react-navigation/native";
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode
} from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";
import { useAndroidBack } from "../../../hooks";
import { durationsMs } from "../../../styles";
import {
  IsCoveredContext,
  OverlayEntryContext,
  OverlayStore,
  OverlayStoreContext,
  useOverlayStore,
  type OverlayEntry
} from "./overlay-store";

/**
 * Draws sheets and dialogs over `children`. They are plain views, not native modals, because iOS
 * cannot present a system picker while a modal is being dismissed.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [overlayStore] = useState(() => new OverlayStore());
  const entries = useStore(overlayStore.store);
  const topEntry = entries.filter(entry => !entry.isClosing).at(-1);
  return (
    <OverlayStoreContext value={overlayStore}>
      <View
        collapsable={false}
        aria-hidden={topEntry !== undefined}
        style={styles.content}
      >
        <IsCoveredContext value={entries.length > 0}>
          {children}
        </IsCoveredContext>
      </View>
      {entries.map(entry => (
        <IsCoveredContext key={entry.id} value={entry !== entries.at(-1)}>
          <OverlayLayer entry={entry} isTop={entry === topEntry} />
        </IsCoveredContext>
      ))}
    </OverlayStoreContext>
  );
}

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTop: boolean;
}

function OverlayLayer({ entry, isTop }: OverlayLayerProps): ReactNode {
  const { id, owner, content, onDismiss, isClosing } = entry;
  const overlayStore = useOverlayStore();
  const isMotionReduced = useReducedMotion();

  useEffect(
    () => owner.navigation?.addListener("blur", onDismiss),
    [owner.navigation, onDismiss]
  );
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(
      () => overlayStore.removeOverlay(id),
      durationsMs.overlay
    );
    return () => clearTimeout(timer);
  }, [overlayStore, id, isClosing]);

  if (isClosing && isMotionReduced) return null;
  return (
    <View
      // A flattened view gets no escape gesture, and re-attaches its children when aria-hidden changes.
      collapsable={false}
      aria-hidden={!isTop}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      {!isClosing && <BackButtonListener onBack={onDismiss} />}
      <NavigationContext value={owner.navigation}>
        <NavigationRouteContext value={owner.route}>
          <OverlayEntryContext value={entry}>{content}</OverlayEntryContext>
        </NavigationRouteContext>
      </NavigationContext>
    </View>
  );
}

/** Precedes the content, because the listener that is added last gets the back button first. */
function BackButtonListener({ onBack }: { onBack: () => void }): ReactNode {
  useAndroidBack(true, onBack);
  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: "none" }
});
