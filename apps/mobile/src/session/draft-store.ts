import type { JsonStore } from "@chancery/client";
import { createStore, type StoreApi } from "zustand";

const KEY_PREFIX = "drafts/";

/** Unsent input by key. Each change reaches storage before it reaches the screen. */
export class DraftStore {
  readonly store: StoreApi<Record<string, unknown>>;

  constructor(private readonly unsentStore: JsonStore) {
    this.store = createStore(() =>
      Object.fromEntries(
        unsentStore
          .listKeys(KEY_PREFIX)
          .map(key => [
            key.slice(KEY_PREFIX.length),
            unsentStore.readValue(key)
          ])
      )
    );
  }

  readDraft<Value>(key: string): Value | undefined {
    return this.store.getState()[key] as Value | undefined;
  }

  saveDraft(key: string, value: unknown): void {
    this.unsentStore.writeValue(KEY_PREFIX + key, value);
    this.store.setState({ [key]: value });
  }

  deleteDraft(key: string): void {
    this.unsentStore.deleteValue(KEY_PREFIX + key);
    const { [key]: _deleted, ...otherDrafts } = this.store.getState();
    this.store.setState(otherDrafts, true);
  }
}
