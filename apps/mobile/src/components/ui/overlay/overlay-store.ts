import {
  NavigationContext,
  NavigationRouteContext
} from "@react-navigation/native";
import {
  createContext,
  useContext,
  useMemo,
  type ContextType,
  type ReactNode
} from "react";
import { createStore } from "zustand";
import { useRequiredContext } from "../../../hooks";

/** The navigation contexts of the screen that opened an overlay. */
interface OverlayOwner {
  navigation: ContextType<typeof NavigationContext>;
  route: ContextType<typeof NavigationRouteContext>;
}

export interface OverlayEntry {
  id: string;
  owner: OverlayOwner;
  content: ReactNode;
  /** Asks the opener to close the overlay. */
  onDismiss: () => void;
  /** True during the exit animation. */
  isClosing?: boolean;
}

/** The open sheets and dialogs, from bottom to top. */
export class OverlayStore {
  readonly store = createStore<OverlayEntry[]>(() => []);

  /** Adds `entry`, or replaces the entry with its id. */
  showOverlay(entry: OverlayEntry): void {
    this.store.setState(
      entries =>
        entries.some(({ id }) => id === entry.id)
          ? entries.map(other => (other.id === entry.id ? entry : other))
          : [...entries, entry],
      true
    );
  }

  closeOverlay(id: string): void {
    this.store.setState(
      entries =>
        entries.map(entry =>
          entry.id === id ? { ...entry, isClosing: true } : entry
        ),
      true
    );
  }

  removeOverlay(id: string): void {
    this.store.setState(
      entries => entries.filter(entry => entry.id !== id),
      true
    );
  }
}

export const OverlayStoreContext = createContext<OverlayStore | null>(null);
export const OverlayEntryContext = createContext<OverlayEntry | null>(null);

/** Whether an overlay, even a closing one, is above this screen or overlay. */
export const IsCoveredContext = createContext(false);

export function useOverlayStore(): OverlayStore {
  return useRequiredContext(OverlayStoreContext, "OverlayProvider");
}

export function useOverlayEntry(): OverlayEntry {
  return useRequiredContext(OverlayEntryContext, "an overlay");
}

export function useOverlayOwner(): OverlayOwner {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  return useMemo(() => ({ navigation, route }), [navigation, route]);
}
