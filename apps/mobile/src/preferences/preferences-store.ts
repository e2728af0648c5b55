import { JsonStore, type KeyValueStorage } from "@chancery/client";
import type { Language } from "@chancery/shared";
import { createStore, type StoreApi } from "zustand";
import type { Theme } from "../styles";

/** Settings of this phone. They survive sign-out, so they hold nothing about a user. */
export interface Preferences {
  serverUrl: string | null;
  theme: Theme["scheme"] | "system";
  language: Language | "system";
}

const STORAGE_KEY = "preferences";

const DEFAULT_PREFERENCES: Preferences = {
  serverUrl: null,
  theme: "system",
  language: "system"
};

export function createPreferencesStore(
  storage: KeyValueStorage
): StoreApi<Preferences> {
  const deviceStore = new JsonStore(storage, "v1/device/");
  const store = createStore<Preferences>(() => ({
    ...DEFAULT_PREFERENCES,
    ...deviceStore.readValue<Partial<Preferences>>(STORAGE_KEY)
  }));
  store.subscribe(preferences =>
    deviceStore.writeValue(STORAGE_KEY, preferences)
  );
  return store;
}
