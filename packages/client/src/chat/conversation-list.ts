import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { RecordsById } from "../storage/record-store";
import type { ChatConversation } from "./chat-conversation";

export interface ConversationList {
  /** Pinned conversations first, then by latest message. The array changes only when the order does. */
  conversationIds: string[];
  /** Excludes muted conversations. */
  totalUnreadCount: number;
}

type ReadableStore<State> = Pick<StoreApi<State>, "getState" | "subscribe">;

function compareConversations(
  first: ChatConversation,
  second: ChatConversation
): number {
  return (
    Number(second.isPinned) - Number(first.isPinned) ||
    Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt)
  );
}

/** A direct chat without messages is listed only while one of `unsentStores` has a record for it. */
export function createConversationListStore(
  conversationStore: ReadableStore<RecordsById<ChatConversation>>,
  unsentStores: ReadableStore<RecordsById<unknown>>[]
): StoreApi<ConversationList> {
  const store = createStore<ConversationList>(() => ({
    conversationIds: [],
    totalUnreadCount: 0
  }));

  function updateList(): void {
    const conversations = Object.values(conversationStore.getState())
      .filter(
        ({ id, lastSeq }) =>
          lastSeq > 0 || unsentStores.some(unsent => id in unsent.getState())
      )
      .sort(compareConversations);
    const ids = conversations.map(({ id }) => id);
    store.setState(({ conversationIds }) => ({
      conversationIds: shallow(conversationIds, ids) ? conversationIds : ids,
      totalUnreadCount: conversations.reduce(
        (total, { isMuted, unreadCount }) =>
          total + (isMuted ? 0 : unreadCount),
        0
      )
    }));
  }

  for (const source of [conversationStore, ...unsentStores]) {
    source.subscribe(updateList);
  }
  updateList();
  return store;
}
