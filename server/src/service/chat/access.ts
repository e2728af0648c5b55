import {
  createNotFoundError,
  type Conversation,
  type Message
} from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable, Transaction } from "../../db/database";
import { lockConversation } from "../../repository/chat/conversations";
import {
  selectMessagePosition,
  selectMessagesByIds
} from "../../repository/chat/messages";

export async function requireLockedConversation(
  transaction: Transaction,
  userId: string,
  id: string
): Promise<Conversation> {
  const conversation = await lockConversation(transaction, id, userId);
  if (!conversation) throw createNotFoundError("Conversation", id);
  return conversation;
}

export async function requireVisibleMessage(
  database: Queryable,
  userId: string,
  id: string
): Promise<Message> {
  const [message] = await selectMessagesByIds(database, userId, [id]);
  if (!message) throw createNotFoundError("Message", id);
  return message;
}

/** Reads the message after locking its conversation, so that it cannot change before the commit. */
export async function requireLockedMessage(
  transaction: Transaction,
  userId: string,
  id: string
): Promise<Message> {
  const position = await selectMessagePosition(transaction, userId, id);
  if (!position) throw createNotFoundError("Message", id);
  await requireLockedConversation(transaction, userId, position.conversationId);
  return requireVisibleMessage(transaction, userId, id);
}

export async function canReadMessage(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<boolean> {
  return (await selectMessagePosition(database, actor.id, id)) !== null;
}
