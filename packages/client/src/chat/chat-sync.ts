import {
  listMessageUserIds,
  MAX_CONVERSATIONS_PER_CATCH_UP,
  splitIntoBatches
} from "@chancery/shared";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ChatServices } from "./chat-services";
import { RetryTimer } from "./retry-timer";

const HAS_LOADED_KEY = "chat/hasLoaded";

export interface ChatSyncState {
  /** Whether this phone has had a complete conversation list since sign-in. */
  hasLoaded: boolean;
  /** The error of the latest refresh, or null. */
  error: Error | null;
}

/** Decides when to catch up, and retries with backoff while the socket is ready. */
export class ChatSync {
  readonly store: StoreApi<ChatSyncState>;
  private readonly retryTimer = new RetryTimer(() => this.scheduleRefresh());

  constructor(private readonly services: Omit<ChatServices, "sync">) {
    this.store = createStore<ChatSyncState>(() => ({
      hasLoaded: services.stores.cache.readValue(HAS_LOADED_KEY) ?? false,
      error: null
    }));
  }

  start(): void {
    const { realtime } = this.services;
    realtime.events.subscribe("session.ready", () => this.scheduleRefresh());
    realtime.events.subscribe("session.resync", () => this.scheduleRefresh());
    realtime.store.subscribe(() => this.retryTimer.reset());
    if (!this.store.getState().hasLoaded) this.scheduleRefresh();
  }

  /** Brings every conversation up to date. If none has changed, this is one request. */
  async refreshConversations(): Promise<void> {
    const { fetcher, replica, people, stores } = this.services;
    try {
      await fetcher.fetchConversationList();
      const changedIds = replica.conversations
        .listRecords()
        .map(({ id }) => id)
        .filter(id => replica.needsCatchUp(id));
      // One batch at a time, so that a request for the open chat waits for at most one of these.
      for (const ids of splitIntoBatches(
        changedIds,
        MAX_CONVERSATIONS_PER_CATCH_UP
      )) {
        await this.catchUpBatch(ids);
      }
    } catch (error) {
      this.store.setState({ error: error as Error });
      throw error;
    }
    stores.cache.writeValue(HAS_LOADED_KEY, true);
    this.store.setState({ hasLoaded: true, error: null });
    const lastMessages = replica.conversations
      .listRecords()
      .flatMap(({ lastMessage }) => lastMessage ?? []);
    await people.loadMissingPeople(lastMessages.flatMap(listMessageUserIds));
  }

  /** Adds, updates or removes one conversation. */
  catchUpConversation(id: string): Promise<void> {
    return this.catchUpBatch([id]);
  }

  scheduleCatchUp(id: string): void {
    this.catchUpConversation(id).catch(() => this.scheduleRetry());
  }

  private async catchUpBatch(ids: string[]): Promise<void> {
    const { fetcher, replica } = this.services;
    let pendingIds = ids;
    while (pendingIds.length > 0) {
      await fetcher.fetchConversationChanges(pendingIds);
      pendingIds = pendingIds.filter(id => replica.needsCatchUp(id));
    }
  }

  private scheduleRefresh(): void {
    this.refreshConversations().then(
      () => this.retryTimer.recordSuccess(),
      () => this.scheduleRetry()
    );
  }

  /** Without a socket, the next `session.ready` starts the refresh. */
  private scheduleRetry(): void {
    if (this.services.realtime.isReady) this.retryTimer.scheduleRetry();
  }
}
