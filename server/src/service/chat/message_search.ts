import {
  createNotFoundError,
  getConversationTitle,
  getMessageText,
  idSchema,
  instantSchema,
  type Message,
  type MessageSearchQuery,
  type MessageSearchResult,
  type Page
} from "@chancery/shared";
import { z } from "zod";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import { createPage, decodeCursor } from "../../db/pagination";
import {
  selectConversationStates,
  selectConversationSummaries
} from "../../repository/chat/conversation_states";
import {
  selectMatchingMessageIds,
  selectMessagesByIds
} from "../../repository/chat/messages";
import { buildSnippet } from "../search/snippets";
import {
  buildSearchQuery,
  parseQueryTerms,
  type QueryTerm
} from "../search/tokenizer";
import { loadPeopleById } from "./people";

const cursorSchema = z.tuple([instantSchema, z.int(), idSchema]);

async function resolveConversationIds(
  database: Queryable,
  actor: Actor,
  { conversationId }: MessageSearchQuery
): Promise<string[]> {
  const ids = (await selectConversationStates(database, actor.id)).map(
    ({ id }) => id
  );
  if (!conversationId) return ids;
  if (!ids.includes(conversationId)) {
    throw createNotFoundError("Conversation", conversationId);
  }
  return [conversationId];
}

async function buildResults(
  database: Queryable,
  actor: Actor,
  messages: Message[],
  terms: QueryTerm[]
): Promise<MessageSearchResult[]> {
  const conversations = await selectConversationSummaries(database, actor.id, {
    ids: messages.map(message => message.conversationId)
  });
  const peopleById = await loadPeopleById(database, [
    ...messages.map(message => message.senderId),
    ...conversations.flatMap(({ previewMemberIds }) => previewMemberIds)
  ]);
  return messages.flatMap(message => {
    const conversation = conversations.find(
      ({ id }) => id === message.conversationId
    );
    const sender = peopleById[message.senderId];
    if (!conversation || !sender) return [];
    return {
      ...message,
      snippet: buildSnippet(getMessageText(message), terms),
      sender,
      conversationType: conversation.type,
      conversationTitle: getConversationTitle(conversation, peopleById)
    };
  });
}

export async function searchMessages(
  { database }: ServerContext,
  actor: Actor,
  query: MessageSearchQuery
): Promise<Page<MessageSearchResult>> {
  const terms = parseQueryTerms(query.q);
  const ids = await selectMatchingMessageIds(database, actor.id, {
    searchQuery: buildSearchQuery(terms),
    conversationIds: await resolveConversationIds(database, actor, query),
    after: decodeCursor(query.cursor, cursorSchema),
    limit: query.limit + 1
  });
  if (ids.length === 0) return { items: [], nextCursor: null };

  const messages = await selectMessagesByIds(database, actor.id, ids);
  const page = createPage(messages, query.limit, ({ sentAt, seq, id }) => [
    sentAt,
    seq,
    id
  ]);
  return {
    ...page,
    items: await buildResults(database, actor, page.items, terms)
  };
}
