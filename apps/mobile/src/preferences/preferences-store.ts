import { JsonStore, type KeyValueStorage } from "@chancery/client";
import type { Language } from "@chancery/shared";
import type { StoreApi } from "zustand";
import type { Theme } from "../styles";
import { createPersistentStore } from "./persistent-store";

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
  return createPersistentStore(deviceStore, STORAGE_KEY, DEFAULT_PREFERENCES);
}
