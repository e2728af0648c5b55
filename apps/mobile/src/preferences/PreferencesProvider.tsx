import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactNode
} from "react";
import { useStore, type StoreApi } from "zustand";
import { useRequiredContext } from "../hooks/use-required-context";
import { usePlatform } from "../platform";
import { createPreferencesStore, type Preferences } from "./preferences-store";

const PreferencesContext = createContext<StoreApi<Preferences> | null>(null);

export function PreferencesProvider({
  children
}: PropsWithChildren): ReactNode {
  const { storage } = usePlatform();
  const [store] = useState(() => createPreferencesStore(storage));
  return <PreferencesContext value={store}>{children}</PreferencesContext>;
}

/** Like `useState`, for one persisted preference. */
export function usePreference<Key extends keyof Preferences>(
  key: Key
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const store = useRequiredContext(PreferencesContext, "PreferencesProvider");
  return [
    useStore(store, preferences => preferences[key]),
    value => store.setState({ [key]: value })
  ];
}
