import { useCallback } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { DraftStore } from "../session/draft-store";
import { useSessionContext } from "../session/SessionProvider";

export interface Draft<Value> {
  /** Undefined if nothing is saved. */
  draft: Value | undefined;
  saveDraft: (value: Value) => void;
  deleteDraft: () => void;
}

export function useDraftStore(): DraftStore {
  return useSessionContext().draftStore;
}

/** A JSON value that survives restarts and an expired session. Start `key` with the feature's name, as in `chat/<id>`. */
export function useDraft<Value>(key: string): Draft<Value> {
  const draftStore = useDraftStore();
  return {
    draft: useStore(draftStore.store, () => draftStore.readDraft<Value>(key)),
    saveDraft: useCallback(
      value => draftStore.saveDraft(key, value),
      [draftStore, key]
    ),
    deleteDraft: useCallback(
      () => draftStore.deleteDraft(key),
      [draftStore, key]
    )
  };
}

/** Every draft whose key starts with `keyPrefix`, by key. */
export function useDrafts<Value>(keyPrefix: string): Record<string, Value> {
  return useStore(
    useDraftStore().store,
    useShallow(drafts =>
      Object.fromEntries(
        Object.entries(drafts).filter(([key]) => key.startsWith(keyPrefix))
      )
    )
  ) as Record<string, Value>;
}
