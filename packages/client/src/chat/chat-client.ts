import {
  chatPersonSchema,
  createMessageQuote,
  type ChatPerson,
  type ConversationSettingsInput,
  type CreateConversationInput,
  type Message,
  type MessageQuote,
  type ReactionEmoji
} from "@chancery/shared";
import type { StoreApi } from "zustand/vanilla";
import type { EventEmitter } from "../event-emitter";
import { sendSocketRequest } from "../realtime/socket-request";
import { RecordStore, type RecordsById } from "../storage/record-store";
import { mergeState, type ChatConversation } from "./chat-conversation";
import { createChatEvents, type ChatEvents } from "./chat-events";
import {
  ChatOutbox,
  type ChatMessage,
  type MessageReference
} from "./chat-outbox";
import {
  createChatServices,
  type ChatOptions,
  type ChatServices
} from "./chat-services";
import type { ChatSyncState } from "./chat-sync";
import { ChatTimeline } from "./chat-timeline";
import {
  createConversationListStore,
  type ConversationList
} from "./conversation-list";
import { HistoryBackfill } from "./history-backfill";
import { subscribeToLiveEvents } from "./live-events";
import type { OutgoingContent } from "./outgoing-content";
import { ReadMarks } from "./read-marks";

/** A stored format. */
export interface ChatDraft {
  text: string;
  mentionIds?: string[];
  replyTo?: MessageReference;
}

/** Everything that chat screens read and do. The asynchronous methods need a connection and reject with an `ApiError`. */
export class ChatClient {
  readonly listStore: StoreApi<ConversationList>;
  readonly syncStore: StoreApi<ChatSyncState>;
  readonly conversationStore: StoreApi<RecordsById<ChatConversation>>;
  readonly peopleStore: StoreApi<RecordsById<ChatPerson>>;
  /** By conversation id. */
  readonly draftStore: StoreApi<RecordsById<ChatDraft>>;
  /** Queued and failed messages by conversation id. Resend or discard one through the send queue, by its id. */
  readonly unsentStore: StoreApi<RecordsById<ChatMessage[]>>;
  readonly events: EventEmitter<ChatEvents>;
  private readonly services: ChatServices;
  private readonly outbox: ChatOutbox;
  private readonly readMarks: ReadMarks;
  private readonly drafts: RecordStore<ChatDraft>;

  constructor(options: ChatOptions) {
    this.services = createChatServices(options);
    this.outbox = new ChatOutbox(this.services);
    this.readMarks = new ReadMarks(this.services);
    this.drafts = new RecordStore(options.stores.unsent, "chat/draft/");
    this.events = createChatEvents(this.services);
    this.syncStore = this.services.sync.store;
    this.conversationStore = this.services.replica.conversations.store;
    this.peopleStore = this.services.people.records.store;
    this.draftStore = this.drafts.store;
    this.unsentStore = this.outbox.store;
    this.listStore = createConversationListStore(this.conversationStore, [
      this.draftStore,
      this.unsentStore
    ]);
  }

  /** Chat's timers end when the session's socket stops. */
  start(): void {
    subscribeToLiveEvents(this.services);
    new HistoryBackfill(this.services).start();
    this.services.sync.start();
  }

  refreshConversations(): Promise<void> {
    return this.services.sync.refreshConversations();
  }

  createTimeline(conversationId: string): ChatTimeline {
    return new ChatTimeline(this.services, this.unsentStore, conversationId);
  }

  /** Queues a message and returns its id. If it throws, the caller must keep the user's input. */
  sendMessage(
    conversationId: string,
    content: OutgoingContent,
    replyTo?: MessageReference
  ): string {
    return this.outbox.sendMessage(conversationId, content, replyTo);
  }

  /** Queues a copy of a sent message and returns the copy's id. */
  forwardMessage(conversationId: string, source: Message): string {
    return this.outbox.forwardMessage(conversationId, source);
  }

  /** Pass the messages that are on screen while the app is in the foreground. It also works offline. */
  markMessagesRead(conversationId: string, messages: Message[]): void {
    this.readMarks.markMessagesRead(conversationId, messages);
  }

  /** A draft without text or reply is deleted. */
  saveDraft(
    conversationId: string,
    { text, mentionIds, replyTo }: ChatDraft
  ): void {
    if (text === "" && !replyTo) {
      this.drafts.deleteRecord(conversationId);
    } else {
      this.drafts.saveRecords({
        [conversationId]: {
          text,
          mentionIds,
          replyTo: replyTo && { id: replyTo.id, seq: replyTo.seq }
        }
      });
    }
  }

  /** The quote for a draft's `replyTo`, if that message is cached. */
  findQuote(
    conversationId: string,
    { seq }: MessageReference
  ): MessageQuote | undefined {
    const source = this.services.replica.readMessage(conversationId, seq);
    return source && createMessageQuote(source);
  }

  /** Adds a person from the directory to `peopleStore`. */
  cachePerson(person: ChatPerson): void {
    this.services.people.savePeople([chatPersonSchema.parse(person)]);
  }

  async recallMessage(id: string): Promise<void> {
    await sendSocketRequest(
      this.services.realtime,
      { type: "message.recall", data: { id } },
      "message.recall"
    );
  }

  async toggleReaction(
    { id, conversationId, reactions = [] }: Message,
    emoji: ReactionEmoji
  ): Promise<void> {
    const { api, replica, userId } = this.services;
    const isActive = !reactions.some(
      reaction => reaction.emoji === emoji && reaction.userIds.includes(userId)
    );
    const message = await api.call("setMessageReaction", {
      params: { id },
      body: { emoji, isActive }
    });
    replica.updateMessages(conversationId, [message]);
  }

  /** Returns the conversation's id. An existing chat is also found offline. */
  async openDirectChat(userId: string): Promise<string> {
    const existing = Object.values(this.conversationStore.getState()).find(
      ({ type, previewMemberIds }) =>
        type === "direct" && previewMemberIds[0] === userId
    );
    return (
      existing?.id ??
      this.createConversation({ type: "direct", memberIds: [userId] })
    );
  }

  /** Returns the group's id. Pass the same `id` on a retry. */
  createGroup(group: Omit<CreateConversationInput, "type">): Promise<string> {
    return this.createConversation({ ...group, type: "group" });
  }

  async renameGroup(id: string, name: string): Promise<void> {
    await this.services.api.call("renameGroup", {
      params: { id },
      body: { name }
    });
    await this.services.sync.catchUpConversation(id);
  }

  async addGroupMembers(id: string, memberIds: string[]): Promise<void> {
    await this.services.api.call("addGroupMembers", {
      params: { id },
      body: { memberIds }
    });
    await this.services.sync.catchUpConversation(id);
  }

  /** With the user's own id, it leaves the group. */
  async removeGroupMember(id: string, userId: string): Promise<void> {
    await this.services.api.call("removeGroupMember", {
      params: { id, userId }
    });
    await this.services.sync.catchUpConversation(id);
  }

  /** `badgeClearedSeq: conversation.lastSeq` clears the badge without sending read receipts. */
  async updateSettings(
    id: string,
    settings: ConversationSettingsInput
  ): Promise<void> {
    const state = await this.services.api.call("updateConversationSettings", {
      params: { id },
      body: settings
    });
    this.services.replica.updateConversation(id, current =>
      mergeState(current, state)
    );
  }

  private async createConversation(
    body: CreateConversationInput
  ): Promise<string> {
    const { id } = await this.services.api.call("createConversation", { body });
    await this.services.sync.catchUpConversation(id);
    return id;
  }
}
