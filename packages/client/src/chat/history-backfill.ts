import { MAX_CACHED_MESSAGES, MAX_PAGE_SIZE } from "@chancery/shared";
import type { ChatConversation } from "./chat-conversation";
import type { ChatServices } from "./chat-services";

export const BACKFILL_INTERVAL_MS = 2000;

function countCachedMessages({ cursor }: ChatConversation): number {
  return cursor.lastSeq - cursor.firstSeq + 1;
}

function needsBackfill(conversation: ChatConversation): boolean {
  const messageCount = countCachedMessages(conversation);
  return (
    messageCount > 0 &&
    messageCount < MAX_CACHED_MESSAGES &&
    conversation.cursor.firstSeq > conversation.joinedSeq
  );
}

/** Every chat gets one page before any gets a second, and recent chats go first. */
function comparePriority(
  first: ChatConversation,
  second: ChatConversation
): number {
  const countPages = (conversation: ChatConversation): number =>
    Math.floor(countCachedMessages(conversation) / MAX_PAGE_SIZE);
  return (
    countPages(first) - countPages(second) ||
    Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt)
  );
}

/** Fills each chat's cache in the background, so that a chat that was never opened on this phone can be read offline. */
export class HistoryBackfill {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly services: ChatServices) {}

  /** Each refresh of the conversation list starts it, and a failed request stops it. */
  start(): void {
    const { realtime, sync } = this.services;
    sync.store.subscribe(() => this.scheduleNextPage());
    realtime.store.subscribe(() => clearTimeout(this.timer));
  }

  private scheduleNextPage(): void {
    clearTimeout(this.timer);
    if (!this.services.realtime.isReady) return;
    this.timer = setTimeout(
      () => void this.fetchNextPage().catch(() => undefined),
      BACKFILL_INTERVAL_MS
    );
  }

  private async fetchNextPage(): Promise<void> {
    const { replica, fetcher } = this.services;
    const [conversation] = replica.conversations
      .listRecords()
      .filter(needsBackfill)
      .sort(comparePriority);
    if (!conversation) return;
    const { id, cursor } = conversation;
    const oldestMessage = replica.readMessage(id, cursor.firstSeq);
    if (!oldestMessage) return;

    await fetcher.fetchHistoryPage(
      id,
      { before: oldestMessage.id, limit: MAX_PAGE_SIZE },
      page => {
        replica.prependMessages(id, page);
        if (page.length > 0) this.scheduleNextPage();
      }
    );
  }
}
