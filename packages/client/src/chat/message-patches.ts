import {
  createRecalledMessage,
  type Message,
  type MessageChange,
  type MessageReadEvent,
  type ServerEvents
} from "@chancery/shared";

/**
 * One change, applicable to any message. It returns its argument if that is not affected.
 * Patches are idempotent and commute, so repeated and reordered events are harmless.
 */
export type MessagePatch = (message: Message) => Message;

function addReaders(message: Message, readerIds: string[] = []): Message {
  if (!message.readBy) return message;
  const readBy = [...new Set([...message.readBy, ...readerIds])].sort();
  return readBy.length === message.readBy.length
    ? message
    : { ...message, readBy };
}

/** Combines two copies of one message. */
export function mergeMessageCopies(current: Message, other: Message): Message {
  const [newer, older] =
    other.revision > current.revision ? [other, current] : [current, other];
  return eraseQuoteIfRecalled(
    addReaders(newer, older.readBy),
    () => older.quote?.status === "recalled"
  );
}

export function eraseQuoteIfRecalled(
  message: Message,
  isRecalled: (source: { id: string; seq: number }) => boolean
): Message {
  return message.quote?.status === "visible" && isRecalled(message.quote)
    ? { ...message, quote: { status: "recalled" } }
    : message;
}

export function createRecallPatch({
  id,
  revision
}: MessageChange): MessagePatch {
  return message =>
    message.id === id && message.state !== "recalled"
      ? createRecalledMessage(message, revision)
      : eraseQuoteIfRecalled(message, source => source.id === id);
}

export function createReactionPatch({
  id,
  revision,
  reactions
}: ServerEvents["message.reaction"]): MessagePatch {
  return message =>
    message.id === id && message.revision < revision
      ? { ...message, revision, reactions }
      : message;
}

export function createReceiptPatch({
  userId,
  messageIds
}: MessageReadEvent): MessagePatch {
  return message =>
    messageIds.includes(message.id) ? addReaders(message, [userId]) : message;
}

export function createUpdatePatch(fetchedMessages: Message[]): MessagePatch {
  const copiesById = new Map(fetchedMessages.map(copy => [copy.id, copy]));
  return message => {
    const copy = copiesById.get(message.id);
    return eraseQuoteIfRecalled(
      copy ? mergeMessageCopies(message, copy) : message,
      source => copiesById.get(source.id)?.state === "recalled"
    );
  };
}
