import {
  DEFAULT_PAGE_SIZE,
  getUnreadRanges,
  MAX_CACHED_MESSAGES,
  type ConversationSummary,
  type Message,
  type SeqWindow
} from "@chancery/shared";
import { EventEmitter } from "../event-emitter";
import type { JsonStore } from "../storage/json-store";
import { RecordStore } from "../storage/record-store";
import {
  computeBadge,
  isBehind,
  mergeSummary,
  type CacheCursor,
  type CachedConversation,
  type ChatConversation
} from "./chat-conversation";
import { MessageCache } from "./message-cache";
import { createUpdatePatch, type MessagePatch } from "./message-patches";

interface ReplicaEvents {
  messagesAppended: { conversationId: string; messages: Message[] };
  messagesPatched: { conversationId: string; patch: MessagePatch };
  /** The message as it was before the recall. */
  messageErased: Message;
  conversationRemoved: { conversationId: string };
}

/** This phone's copy of the user's conversations and their newest messages. It makes no requests. */
export class ChatReplica {
  readonly events = new EventEmitter<ReplicaEvents>();
  readonly conversations: RecordStore<ChatConversation>;
  private readonly messageCache: MessageCache;

  constructor(cacheStore: JsonStore) {
    this.conversations = new RecordStore(cacheStore, "chat/conversation/");
    this.messageCache = new MessageCache(cacheStore);
  }

  getConversation(id: string): ChatConversation | undefined {
    return this.conversations.getRecord(id);
  }

  needsCatchUp(id: string): boolean {
    const conversation = this.getConversation(id);
    return (
      conversation !== undefined && isBehind(conversation.cursor, conversation)
    );
  }

  /** Does nothing for an unknown conversation. */
  updateConversation(
    id: string,
    update: (conversation: CachedConversation) => CachedConversation
  ): void {
    const previous = this.getConversation(id);
    if (!previous) return;
    const conversation = computeBadge(update(previous));
    this.conversations.saveRecords({ [id]: conversation });
  }

  updateCursor(id: string, changes: Partial<CacheCursor>): void {
    this.updateConversation(id, conversation => ({
      ...conversation,
      cursor: { ...conversation.cursor, ...changes }
    }));
  }

  /** A new conversation with unread messages starts one page behind, so that catch-up fetches that page. */
  saveSummary(summary: ConversationSummary): void {
    const { id, joinedSeq, lastSeq, revision, receiptRevision, lastMessage } =
      summary;
    if (this.getConversation(id)) {
      this.updateConversation(id, conversation =>
        mergeSummary(conversation, summary)
      );
      return;
    }
    const messageCount =
      getUnreadRanges(summary).length > 0 ? DEFAULT_PAGE_SIZE : 1;
    const firstSeq = Math.max(joinedSeq, lastSeq - messageCount + 1);
    const cursor = {
      firstSeq,
      lastSeq: firstSeq - 1,
      revision,
      receiptRevision
    };
    this.conversations.saveRecords({
      [id]: computeBadge({ ...summary, cursor })
    });
    if (lastMessage?.seq === firstSeq) this.appendMessages(id, [lastMessage]);
  }

  removeConversation(conversationId: string): void {
    const conversation = this.getConversation(conversationId);
    if (!conversation) return;
    this.messageCache.deleteMessages(conversationId, conversation.cursor);
    this.conversations.deleteRecord(conversationId);
    this.events.emit("conversationRemoved", { conversationId });
  }

  /** The cached part of `window`. */
  readMessages(id: string, { firstSeq, lastSeq }: SeqWindow): Message[] {
    const cursor = this.getConversation(id)?.cursor;
    if (!cursor) return [];
    return this.messageCache.readMessages(id, {
      firstSeq: Math.max(firstSeq, cursor.firstSeq),
      lastSeq: Math.min(lastSeq, cursor.lastSeq)
    });
  }

  readMessage(id: string, seq: number): Message | undefined {
    return this.readMessages(id, { firstSeq: seq, lastSeq: seq })[0];
  }

  /** `messages` are consecutive and newer than the cached ones. After a gap, they replace the cached ones. */
  appendMessages(conversationId: string, messages: Message[]): void {
    const cursor = this.getConversation(conversationId)?.cursor;
    if (!cursor || !messages[0]) return;
    const lastSeq = messages[0].seq + messages.length - 1;
    const hasGap = messages[0].seq > cursor.lastSeq + 1;
    const firstSeq = hasGap
      ? messages[0].seq
      : Math.max(cursor.firstSeq, lastSeq - MAX_CACHED_MESSAGES + 1);

    // In this order, the cursor never covers a missing message, wherever the app is killed.
    this.messageCache.writeMessages(conversationId, messages);
    this.updateCursor(conversationId, { firstSeq, lastSeq });
    this.messageCache.deleteMessages(conversationId, {
      firstSeq: cursor.firstSeq,
      lastSeq: Math.min(cursor.lastSeq, firstSeq - 1)
    });
    this.events.emit("messagesAppended", { conversationId, messages });
  }

  /** Caches the part of a history page that directly precedes the cached messages, within the limit. */
  prependMessages(id: string, page: Message[]): void {
    const cursor = this.getConversation(id)?.cursor;
    if (!cursor) return;
    const messages = page.filter(
      ({ seq }) =>
        seq < cursor.firstSeq && seq > cursor.lastSeq - MAX_CACHED_MESSAGES
    );
    if (messages.at(-1)?.seq !== cursor.firstSeq - 1) return;
    this.messageCache.writeMessages(id, messages);
    this.updateCursor(id, { firstSeq: cursor.firstSeq - messages.length });
  }

  /** Applies `patch` to every copy of the messages from `firstSeq` on: the cache, the list preview and open timelines. */
  patchMessages(
    conversationId: string,
    firstSeq: number,
    patch: MessagePatch
  ): void {
    const cursor = this.getConversation(conversationId)?.cursor;
    const erasedMessages = new Map<string, Message>();
    const applyTrackedPatch: MessagePatch = message => {
      const patchedMessage = patch(message);
      if (patchedMessage.state !== message.state) {
        erasedMessages.set(message.id, message);
      }
      return patchedMessage;
    };

    if (cursor) {
      this.messageCache.patchMessages(
        conversationId,
        { ...cursor, firstSeq: Math.max(firstSeq, cursor.firstSeq) },
        applyTrackedPatch
      );
    }
    this.updateConversation(conversationId, conversation => ({
      ...conversation,
      lastMessage:
        conversation.lastMessage && applyTrackedPatch(conversation.lastMessage)
    }));
    this.events.emit("messagesPatched", {
      conversationId,
      patch: applyTrackedPatch
    });
    erasedMessages.forEach(message =>
      this.events.emit("messageErased", message)
    );
  }

  /** Merges fetched copies of messages into those that this phone holds. */
  updateMessages(id: string, messages: Message[]): void {
    if (messages.length === 0) return;
    this.patchMessages(
      id,
      Math.min(...messages.map(({ seq }) => seq)),
      createUpdatePatch(messages)
    );
  }
}
