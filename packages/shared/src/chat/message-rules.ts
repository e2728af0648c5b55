import { ApiError, createForbiddenError } from "../core";
import type { MessageAck, MessageChange } from "./events";
import { RECALL_WINDOW_MS } from "./limits";
import type {
  Message,
  MessageHistoryQuery,
  MessageQuote,
  MessageReaction,
  ReactionInput,
  SendMessageInput
} from "./message-schemas";

const MAX_QUOTE_LENGTH = 120;

/** The part of a message that a forward copies. */
export type MessageContent = Pick<
  Message,
  "kind" | "body" | "attachmentUrl" | "media" | "cardUserId"
>;

export type QuoteSource = Pick<
  Message,
  "id" | "seq" | "senderId" | "state" | "kind" | "body" | "media"
>;

/** Inclusive bounds. */
export interface SeqWindow {
  firstSeq: number;
  lastSeq: number;
}

/** Whether the message refers to no other record, so that the server can batch it and stores it as sent. */
export function isPlainMessage(input: SendMessageInput): boolean {
  return (
    input.kind === "text" &&
    !input.replyToId &&
    !input.forwardedFromId &&
    !input.mentionIds?.length
  );
}

/** `now` must follow the server's clock. */
export function isMessageRecallable(
  message: Message,
  userId: string,
  now: Date
): boolean {
  return (
    message.senderId === userId &&
    message.state === "sent" &&
    message.kind !== "system" &&
    now.getTime() - Date.parse(message.sentAt) <= RECALL_WINDOW_MS
  );
}

/** A message that its sender has already recalled passes, so that a retry succeeds. */
export function assertRecallAllowed(
  message: Message,
  userId: string,
  now: Date
): void {
  if (message.senderId !== userId || message.system) {
    throw createForbiddenError(
      `Message ${message.id} was not written by the caller`
    );
  }
  if (
    message.state !== "recalled" &&
    !isMessageRecallable(message, userId, now)
  ) {
    throw new ApiError(
      409,
      "recall_window_passed",
      `Message ${message.id} is older than ${RECALL_WINDOW_MS} ms`
    );
  }
}

/** Refuses a system line or a recalled message as the target of a reaction or a forward. */
export function assertMessageHasContent(message: Message): void {
  if (message.state === "recalled") {
    throw new ApiError(
      409,
      "message_recalled",
      `Message ${message.id} was recalled`
    );
  }
  if (message.kind === "system") {
    throw createForbiddenError(`Message ${message.id} is a system line`);
  }
}

export function createRecalledMessage(
  { id, conversationId, senderId, seq, sentAt, recipientCount }: Message,
  revision: number
): Message {
  return {
    id,
    conversationId,
    senderId,
    seq,
    kind: "system",
    body: "",
    sentAt,
    state: "recalled",
    recipientCount,
    revision
  };
}

export function getMessageContent({
  kind,
  body,
  attachmentUrl,
  media,
  cardUserId
}: Message): MessageContent {
  return { kind, body, attachmentUrl, media, cardUserId };
}

export function createMessageAck({
  id,
  conversationId,
  seq,
  sentAt,
  recipientCount
}: MessageAck): MessageAck {
  return { id, conversationId, seq, sentAt, recipientCount };
}

export function createMessageChange({
  id,
  conversationId,
  seq,
  revision
}: Message): MessageChange {
  return { id, conversationId, seq, revision };
}

/** The text that search indexes and a quote shows. */
export function getMessageText({ kind, body, media }: MessageContent): string {
  return kind === "file" && media ? `${media.name} ${body}`.trim() : body;
}

export function createMessageQuote(
  source: QuoteSource,
  viewerJoinedSeq = 1
): MessageQuote {
  if (source.seq < viewerJoinedSeq) return { status: "hidden" };
  if (source.state === "recalled") return { status: "recalled" };
  const { id, seq, senderId, kind } = source;
  // Spreading splits by code point, so the cut leaves no unpaired surrogate.
  const text = [...getMessageText(source)].slice(0, MAX_QUOTE_LENGTH).join("");
  return { status: "visible", id, seq, senderId, kind, text };
}

/** Returns `reactions` itself if nothing changes. Emojis keep the order of their first use. */
export function applyReaction(
  reactions: MessageReaction[],
  userId: string,
  { emoji, isActive }: ReactionInput
): MessageReaction[] {
  const currentUserIds =
    reactions.find(reaction => reaction.emoji === emoji)?.userIds ?? [];
  if (currentUserIds.includes(userId) === isActive) return reactions;
  if (currentUserIds.length === 0) {
    return [...reactions, { emoji, userIds: [userId] }];
  }
  const userIds = isActive
    ? [...currentUserIds, userId]
    : currentUserIds.filter(id => id !== userId);
  return reactions
    .map(reaction => (reaction.emoji === emoji ? { emoji, userIds } : reaction))
    .filter(reaction => reaction.userIds.length > 0);
}

/** The people whose names are needed to show `message`. */
export function listMessageUserIds({
  senderId,
  cardUserId,
  quote,
  system,
  mentionIds = []
}: Message): string[] {
  const userIds = [senderId, ...mentionIds];
  if (cardUserId) userIds.push(cardUserId);
  if (quote?.status === "visible") userIds.push(quote.senderId);
  if (system?.type === "members_added") userIds.push(...system.userIds);
  if (system?.type === "member_removed") userIds.push(system.userId);
  return userIds;
}

/** `anchorSeq` belongs to the message that `query` names, or else to the conversation's last message. */
export function getHistoryWindow(
  { before, after, around, aroundSeq, limit }: MessageHistoryQuery,
  anchorSeq: number
): SeqWindow {
  let lastSeq = anchorSeq;
  if (before) lastSeq -= 1;
  else if (after) lastSeq += limit;
  else if (around || aroundSeq) lastSeq += Math.floor(limit / 2);
  return { firstSeq: lastSeq - limit + 1, lastSeq };
}
