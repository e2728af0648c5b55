import {
  createNotFoundError,
  DEFAULT_PAGE_SIZE,
  listMessageUserIds,
  type Message
} from "@chancery/shared";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Unsubscribe } from "../adapters";
import type { RecordsById } from "../storage/record-store";
import type { HistoryQuery } from "./chat-fetcher";
import type { ChatMessage } from "./chat-outbox";
import type { ChatServices } from "./chat-services";

type LoadKind = "older" | "newer" | "jump";

interface TimelineState {
  /** Oldest first and without gaps. Unless `hasNewer`, the unsent messages follow. */
  messages: ChatMessage[];
  hasOlder: boolean;
  /** True after a jump, until paging reaches the newest message. */
  hasNewer: boolean;
  activeLoad: LoadKind | null;
  /** The failure of the latest load. Calling its method again retries. */
  failedLoad: { kind: LoadKind; error: Error } | null;
}

/** Joins two runs of consecutive messages, or returns null if a gap separates them. */
function joinMessages(current: Message[], page: Message[]): Message[] | null {
  const messagesBySeq = new Map(
    [...page, ...current].map(message => [message.seq, message])
  );
  const messages = [...messagesBySeq.values()].sort(
    (first, second) => first.seq - second.seq
  );
  const firstSeq = messages[0]?.seq ?? 0;
  return messages.every(({ seq }, index) => seq === firstSeq + index)
    ? messages
    : null;
}

/** The messages that one chat screen shows. It pages from the cache first, then from the server. No method rejects. */
export class ChatTimeline {
  readonly store = createStore<TimelineState>(() => ({
    messages: [],
    hasOlder: false,
    hasNewer: false,
    activeLoad: null,
    failedLoad: null
  }));
  private sentMessages: Message[] = [];
  /** Increases with each jump, so that the result of an earlier load is ignored. */
  private generation = 0;

  /** Reads the newest cached page, so that the first render has messages. It has no side effects. */
  constructor(
    private readonly services: ChatServices,
    private readonly unsentStore: StoreApi<RecordsById<ChatMessage[]>>,
    private readonly conversationId: string
  ) {
    this.jumpToLatestMessage();
  }

  /** Follows changes until the returned function is called, and completes the first page. */
  start(): Unsubscribe {
    const { replica, sync, people } = this.services;
    const id = this.conversationId;
    const unsubscribeCallbacks = [
      replica.events.subscribe(
        "messagesAppended",
        ({ conversationId, messages }) => {
          if (conversationId === id && !this.store.getState().hasNewer) {
            this.showMessages(
              joinMessages(this.sentMessages, messages) ?? messages
            );
          }
        }
      ),
      replica.events.subscribe(
        "messagesPatched",
        ({ conversationId, patch }) => {
          if (conversationId === id) {
            this.publishMessages(this.sentMessages.map(patch));
          }
        }
      ),
      replica.events.subscribe("conversationRemoved", ({ conversationId }) => {
        if (conversationId === id) this.jumpToLatestMessage();
      }),
      this.unsentStore.subscribe(() => this.publishMessages(this.sentMessages))
    ];

    this.jumpToLatestMessage();
    if (replica.needsCatchUp(id)) sync.scheduleCatchUp(id);
    if (this.sentMessages.length < DEFAULT_PAGE_SIZE) void this.loadOlderPage();
    void people.refreshPeople([
      ...(replica.getConversation(id)?.previewMemberIds ?? []),
      ...this.sentMessages.flatMap(listMessageUserIds)
    ]);
    return () => unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
  }

  async loadOlderPage(): Promise<void> {
    const { hasOlder, activeLoad } = this.store.getState();
    if (!hasOlder || activeLoad) return;
    const oldest = this.sentMessages[0];
    if (!oldest) return this.trackLoad("older", () => this.loadFirstPage());
    const cachedPage = this.readCachedPage(oldest.seq - 1);
    if (cachedPage.at(-1)?.seq === oldest.seq - 1) this.addPage(cachedPage);
    else await this.trackLoad("older", () => this.fetchOlderPage(oldest));
  }

  async loadNewerPage(): Promise<void> {
    const { hasNewer, activeLoad } = this.store.getState();
    const newest = this.sentMessages.at(-1);
    if (!hasNewer || activeLoad || !newest) return;
    const cachedPage = this.readCachedPage(newest.seq + DEFAULT_PAGE_SIZE);
    if (cachedPage[0]?.seq === newest.seq + 1) {
      this.addPage(cachedPage);
    } else {
      await this.trackLoad("newer", () =>
        this.fetchPage({ after: newest.id }, page =>
          this.addPage(page.filter(({ seq }) => seq > newest.seq))
        )
      );
    }
  }

  /** Makes `messages` include the target, and returns it. Returns undefined if the load failed. */
  async jumpToMessage(
    target: { seq: number } | { id: string }
  ): Promise<Message | undefined> {
    const isTarget = (message: Message): boolean =>
      "seq" in target ? message.seq === target.seq : message.id === target.id;
    if (!this.sentMessages.some(isTarget)) {
      this.cancelLoad();
      const cachedPage =
        "seq" in target
          ? this.readCachedPage(target.seq + DEFAULT_PAGE_SIZE / 2)
          : [];
      const query =
        "seq" in target ? { aroundSeq: target.seq } : { around: target.id };
      if (cachedPage.some(isTarget)) {
        this.showMessages(cachedPage);
      } else {
        await this.trackLoad("jump", () =>
          this.fetchPage(query, page => this.showMessages(page))
        );
      }
    }
    return this.sentMessages.find(isTarget);
  }

  jumpToLatestMessage(): void {
    const conversation = this.services.replica.getConversation(
      this.conversationId
    );
    this.cancelLoad();
    this.showMessages(this.readCachedPage(conversation?.cursor.lastSeq ?? 0));
  }

  private readCachedPage(lastSeq: number): Message[] {
    return this.services.replica.readMessages(this.conversationId, {
      firstSeq: lastSeq - DEFAULT_PAGE_SIZE + 1,
      lastSeq
    });
  }

  private async loadFirstPage(): Promise<void> {
    const { sync, replica } = this.services;
    await sync.catchUpConversation(this.conversationId);
    if (!replica.getConversation(this.conversationId)) {
      throw createNotFoundError("Conversation", this.conversationId);
    }
    this.showMessages(this.sentMessages);
    const oldest = this.sentMessages[0];
    if (
      oldest &&
      this.store.getState().hasOlder &&
      this.sentMessages.length < DEFAULT_PAGE_SIZE
    ) {
      await this.fetchOlderPage(oldest);
    }
  }

  private fetchOlderPage(oldest: Message): Promise<void> {
    return this.fetchPage({ before: oldest.id }, page => {
      this.services.replica.prependMessages(this.conversationId, page);
      this.addPage(page);
    });
  }

  private fetchPage(
    query: HistoryQuery,
    onPage: (page: Message[]) => void
  ): Promise<void> {
    const { generation } = this;
    return this.services.fetcher.fetchHistoryPage(
      this.conversationId,
      query,
      page => {
        if (generation === this.generation) onPage(page);
      }
    );
  }

  private async trackLoad(
    kind: LoadKind,
    load: () => Promise<void>
  ): Promise<void> {
    const { generation } = this;
    this.store.setState({ activeLoad: kind, failedLoad: null });
    const failedLoad = await load().then(
      () => null,
      (error: Error) => ({ kind, error })
    );
    if (generation === this.generation) {
      this.store.setState({ activeLoad: null, failedLoad });
    }
  }

  private cancelLoad(): void {
    this.generation += 1;
    this.store.setState({ activeLoad: null, failedLoad: null });
  }

  private addPage(page: Message[]): void {
    this.showMessages(
      joinMessages(this.sentMessages, page) ?? this.sentMessages
    );
    void this.services.people.loadMissingPeople(
      page.flatMap(listMessageUserIds)
    );
  }

  /** Moves the window to `sentMessages`. */
  private showMessages(sentMessages: Message[]): void {
    const conversation = this.services.replica.getConversation(
      this.conversationId
    );
    const hasOlder =
      !conversation ||
      (sentMessages[0]?.seq ?? conversation.lastSeq + 1) >
        conversation.joinedSeq;
    const hasNewer =
      (sentMessages.at(-1)?.seq ?? Infinity) <
      (conversation?.cursor.lastSeq ?? 0);
    this.publishMessages(sentMessages, { hasOlder, hasNewer });
  }

  private publishMessages(
    sentMessages: Message[],
    {
      hasOlder,
      hasNewer
    }: Pick<TimelineState, "hasOlder" | "hasNewer"> = this.store.getState()
  ): void {
    this.sentMessages = sentMessages;
    const unsentMessages = hasNewer
      ? []
      : (this.unsentStore.getState()[this.conversationId] ?? []);
    const messages = [
      ...sentMessages,
      ...unsentMessages.filter(
        unsent => !sentMessages.some(({ id }) => id === unsent.id)
      )
    ];
    this.store.setState(state => ({
      messages: shallow(state.messages, messages) ? state.messages : messages,
      hasOlder,
      hasNewer
    }));
  }
}
