import type { QueueItem } from "@chancery/client";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import {
  useApiPages,
  useDraftStore,
  useSession,
  type ApiPages
} from "../../../hooks";
import type { LocalDraft } from "./local-draft";
import { DRAFT_KEY_PREFIX, LocalDraftStore } from "./local-draft-store";

export function useLocalDraftStore(): LocalDraftStore {
  const draftStore = useDraftStore();
  const session = useSession();
  return useMemo(
    () => new LocalDraftStore(draftStore, session),
    [draftStore, session]
  );
}

/** The most recently edited first. Typing in a draft that `predicate` excludes causes no render. */
export function useLocalDrafts(
  predicate: (draft: LocalDraft) => boolean = () => true
): LocalDraft[] {
  return useStore(
    useDraftStore().store,
    useShallow(valuesByKey =>
      Object.entries(valuesByKey)
        .filter(([key]) => key.startsWith(DRAFT_KEY_PREFIX))
        .map(([, value]) => value as LocalDraft)
        .filter(predicate)
        .sort(
          (first, second) =>
            Date.parse(second.editedAt) - Date.parse(first.editedAt)
        )
    )
  );
}

export function useServerDrafts(): ApiPages<"listMail"> {
  return useApiPages("listMail", { query: { folder: "drafts" } });
}

export function useQueueItem(draft: LocalDraft): QueueItem | undefined {
  return useStore(useSession().sendQueue.store, ({ items }) =>
    items.find(item => item.id === draft.id)
  );
}
