import type { JsonStore } from "@chancery/client";
import { createStore, type StoreApi } from "zustand";

/** A store that is saved under `key` after each change. `defaults` supplies the fields that were never saved. */
export function createPersistentStore<State extends object>(
  jsonStore: JsonStore,
  key: string,
  defaults: State
): StoreApi<State> {
  const store = createStore<State>(() => ({
    ...defaults,
    ...jsonStore.readValue<Partial<State>>(key)
  }));
  store.subscribe(state => jsonStore.writeValue(key, state));
  return store;
}
