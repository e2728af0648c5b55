import {
  createFieldError,
  createMessageQuote,
  getMessageContent,
  isPlainMessage,
  MAX_ATTACHMENT_BYTES,
  parseInput,
  sendMessageInputSchema,
  type Message,
  type MessageContent,
  type SendMessageInput
} from "@chancery/shared";
import { v4 as createId } from "uuid";
import { createStore } from "zustand/vanilla";
import type { LocalFile } from "../adapters";
import { sendSocketRequest } from "../realtime/socket-request";
import type { QueueItem, SendFailure } from "../send-queue/queue-item";
import type { RecordsById } from "../storage/record-store";
import type { ChatServices } from "./chat-services";
import { receiveLiveMessage } from "./live-events";
import {
  convertToMessageContent,
  listOutgoingFiles,
  type OutgoingContent
} from "./outgoing-content";

/** A reply keeps only this reference, so a recall leaves no quoted text in the queue or in a draft. */
export type MessageReference = Pick<Message, "id" | "seq">;

/** A queued or failed message has `seq` 0. */
export interface ChatMessage extends Message {
  /** Set while `state` is `failed`. */
  failure?: SendFailure;
}

/** A stored format: the payload of a queue item of kind `message`. */
interface QueuedMessage {
  input: SendMessageInput;
  /** What the bubble shows until the server has the message. */
  content: MessageContent;
  replyToSeq?: number;
}

export function isQueuedMessage(
  item: QueueItem
): item is QueueItem<QueuedMessage> {
  return item.kind === "message";
}

/** Sends messages through the send queue, and presents the unsent ones as messages. */
export class ChatOutbox {
  /** Unsent messages by conversation id, oldest first. */
  readonly store = createStore<RecordsById<ChatMessage[]>>(() => ({}));

  constructor(private readonly services: ChatServices) {
    const { sendQueue, replica } = services;
    sendQueue.registerSender<QueuedMessage>("message", payload =>
      this.transmitMessage(payload)
    );
    sendQueue.store.subscribe((state, previousState) => {
      if (state.items !== previousState.items) this.publishMessages();
    });
    replica.events.subscribe("messagesAppended", ({ messages }) =>
      this.removeDeliveredItems(messages)
    );
    replica.events.subscribe("messageErased", message =>
      this.eraseCopies(message)
    );
    this.publishMessages();
  }

  sendMessage(
    conversationId: string,
    outgoing: OutgoingContent,
    replyTo?: MessageReference
  ): string {
    const content = convertToMessageContent(outgoing);
    const files = listOutgoingFiles(outgoing);
    if (files.some(({ size }) => size > MAX_ATTACHMENT_BYTES)) {
      throw createFieldError("attachmentUrl", "attachment_too_large", 413);
    }
    const input = parseInput(sendMessageInputSchema, {
      ...content,
      id: createId(),
      conversationId,
      replyToId: replyTo?.id
    });
    return this.enqueueMessage(
      { input, content, replyToSeq: replyTo?.seq },
      files
    );
  }

  forwardMessage(conversationId: string, source: Message): string {
    const content = getMessageContent(source);
    const input = parseInput(sendMessageInputSchema, {
      ...content,
      id: createId(),
      conversationId,
      forwardedFromId: source.id
    });
    return this.enqueueMessage({ input, content }, []);
  }

  private enqueueMessage(payload: QueuedMessage, files: LocalFile[]): string {
    const { id, conversationId, kind } = payload.input;
    // A document or a video can take minutes to upload, and must not block the text typed meanwhile.
    const isLongUpload = kind === "file" && files.length > 0;
    const orderingKey = isLongUpload
      ? `${conversationId}/files`
      : conversationId;
    this.services.sendQueue.enqueueItem({
      id,
      kind: "message",
      orderingKey,
      payload,
      files
    });
    return id;
  }

  /** Resolves only once the history holds the message, so its bubble never disappears in between. */
  private async transmitMessage({ input }: QueuedMessage): Promise<void> {
    const { realtime, replica, sync, userId } = this.services;
    const ack = await sendSocketRequest(
      realtime,
      { type: "message.send", data: input },
      "message.ack"
    );
    if (isPlainMessage(input)) {
      receiveLiveMessage(this.services, {
        ...ack,
        senderId: userId,
        kind: "text",
        body: input.body,
        state: "sent",
        revision: 0,
        readBy: []
      });
    }
    const cachedSeq =
      replica.getConversation(ack.conversationId)?.cursor.lastSeq ?? 0;
    if (cachedSeq < ack.seq) await sync.catchUpConversation(ack.conversationId);
  }

  private listItems(): QueueItem<QueuedMessage>[] {
    return this.services.sendQueue.store
      .getState()
      .items.filter(isQueuedMessage);
  }

  /** Catch-up can bring a message whose ack was lost. */
  private removeDeliveredItems(messages: Message[]): void {
    for (const { id } of this.listItems()) {
      if (messages.some(message => message.id === id)) {
        this.services.sendQueue.removeItem(id);
      }
    }
  }

  private eraseCopies(recalledMessage: Message): void {
    for (const { id, payload } of this.listItems()) {
      if (payload.input.forwardedFromId === recalledMessage.id) {
        this.services.sendQueue.discardItem(id);
      }
    }
    this.publishMessages();
  }

  private convertToMessage({
    payload,
    queuedAt,
    failure
  }: QueueItem<QueuedMessage>): ChatMessage {
    const { id, conversationId, mentionIds, forwardedFromId } = payload.input;
    const quoteSource = payload.replyToSeq
      ? this.services.replica.readMessage(conversationId, payload.replyToSeq)
      : undefined;
    return {
      ...payload.content,
      id,
      conversationId,
      senderId: this.services.userId,
      seq: 0,
      sentAt: new Date(queuedAt).toISOString(),
      state: failure ? "failed" : "queued",
      recipientCount: 0,
      revision: 0,
      mentionIds,
      isForwarded: forwardedFromId !== undefined,
      quote: quoteSource && createMessageQuote(quoteSource),
      failure: failure ?? undefined
    };
  }

  private publishMessages(): void {
    const messagesByConversationId: RecordsById<ChatMessage[]> = {};
    for (const item of this.listItems()) {
      (messagesByConversationId[item.payload.input.conversationId] ??= []).push(
        this.convertToMessage(item)
      );
    }
    this.store.setState(messagesByConversationId, true);
  }
}
