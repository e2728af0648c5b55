import {
  createNotFoundError,
  idSchema,
  instantSchema,
  type ConversationListQuery,
  type ConversationPage,
  type ConversationState,
  type List
} from "@chancery/shared";
import { z } from "zod";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import { createPage, decodeCursor } from "../../db/pagination";
import {
  selectConversationStates,
  selectConversationSummaries,
  selectSummariesByIds,
  type ConversationSummaryRow
} from "../../repository/chat/conversation_states";
import {
  selectLastMessages,
  type Viewer
} from "../../repository/chat/messages";
import { loadReferencedPeople } from "./people";

const cursorSchema = z.tuple([instantSchema, idSchema]);

export async function listConversationStates(
  { database }: ServerContext,
  actor: Actor
): Promise<List<ConversationState>> {
  return { items: await selectConversationStates(database, actor.id) };
}

export async function listConversations(
  { database }: ServerContext,
  actor: Actor,
  query: ConversationListQuery
): Promise<ConversationPage> {
  const rows = await selectConversationSummaries(database, actor.id, {
    ids: query.ids,
    after: decodeCursor(query.cursor, cursorSchema),
    limit: query.limit + 1
  });
  const page = createPage(rows, query.limit, row => [
    row.lastMessageAt,
    row.id
  ]);
  const lastMessages = await selectLastMessages(database, actor.id, page.items);
  const lastMessagesByConversationId = new Map(
    lastMessages.map(message => [message.conversationId, message])
  );
  const items = page.items.map(row => ({
    ...row,
    lastMessage: lastMessagesByConversationId.get(row.id) ?? null
  }));
  return {
    items,
    nextCursor: page.nextCursor,
    people: await loadReferencedPeople(database, [], items)
  };
}

export async function requireSummaryRow(
  database: Queryable,
  { userId, conversationId }: Viewer
): Promise<ConversationSummaryRow> {
  const [row] = await selectSummariesByIds(database, userId, [conversationId]);
  if (!row) throw createNotFoundError("Conversation", conversationId);
  return row;
}
