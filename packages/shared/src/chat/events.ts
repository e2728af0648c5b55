import { z } from "zod";
import { idSchema } from "../core";
import type { Conversation, ConversationState } from "./conversation-schemas";
import {
  readMessagesInputSchema,
  sendMessageInputSchema,
  type Message,
  type MessageReaction
} from "./message-schemas";

export const chatClientEventSchemas = {
  "message.send": sendMessageInputSchema,
  "message.read": readMessagesInputSchema,
  "message.recall": z.object({ id: idSchema })
};

export type MessageAck = Pick<
  Message,
  "id" | "conversationId" | "seq" | "sentAt" | "recipientCount"
>;

export type MessageChange = Pick<
  Message,
  "id" | "conversationId" | "seq" | "revision"
>;

export interface MessageReadEvent {
  conversationId: string;
  /** The reader. */
  userId: string;
  messageIds: string[];
  /** The `seq` of each of `messageIds`. */
  seqs: number[];
  /** The sender's `receiptRevision` after these reads. Absent for the reader's own devices. */
  receiptRevision?: number;
}

export interface ChatServerEvents {
  "message.send": Message;
  "message.ack": MessageAck;
  "message.read": MessageReadEvent;
  "read.ack": { id: string };
  "message.recall": MessageChange;
  "message.reaction": MessageChange & { reactions: MessageReaction[] };
  /** Also sent to a member who has just left or been removed. */
  "conversation.update": Conversation;
  /** Sent to a member's own devices when their settings change. */
  "conversation.state": ConversationState;
}
