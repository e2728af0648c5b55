import {
  MAX_PAGE_SIZE,
  type CatchUpCursor,
  type CatchUpInput,
  type CatchUpResult,
  type ConversationChanges
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import {
  selectSummariesByIds,
  type ConversationSummaryRow
} from "../../repository/chat/conversation_states";
import {
  selectLastMessages,
  selectMessagesWithNewReaders,
  selectMessageWindow,
  selectRevisedMessages
} from "../../repository/chat/messages";
import { loadReferencedPeople } from "./people";

/**
 * The counters are read before the messages, so the messages are at least as new as the counters.
 * A phone may therefore receive a change twice, but never skips one.
 */
async function loadChanges(
  database: Queryable,
  userId: string,
  row: ConversationSummaryRow,
  cursor: CatchUpCursor
): Promise<ConversationChanges> {
  const viewer = { userId, conversationId: row.id };
  const newMessages =
    row.lastSeq > cursor.lastSeq
      ? await selectMessageWindow(database, viewer, {
          firstSeq: cursor.lastSeq + 1,
          lastSeq: Math.min(cursor.lastSeq + MAX_PAGE_SIZE, row.lastSeq)
        })
      : [];
  const revisedMessages =
    row.revision > cursor.revision
      ? await selectRevisedMessages(database, viewer, cursor, MAX_PAGE_SIZE)
      : [];
  const readMessages =
    cursor.readCounts.length > 0
      ? await selectMessagesWithNewReaders(database, viewer, cursor)
      : [];
  const lastMessage =
    newMessages.find(({ seq }) => seq === row.lastSeq) ??
    (await selectLastMessages(database, userId, [row]))[0];

  return {
    conversation: { ...row, lastMessage: lastMessage ?? null },
    newMessages,
    changedMessages: [...revisedMessages, ...readMessages],
    revision: Math.min(
      revisedMessages[MAX_PAGE_SIZE - 1]?.revision ?? Infinity,
      row.revision
    )
  };
}

export async function catchUpConversations(
  { database }: ServerContext,
  actor: Actor,
  { cursors }: CatchUpInput
): Promise<CatchUpResult> {
  const rows = await selectSummariesByIds(
    database,
    actor.id,
    cursors.map(({ id }) => id)
  );
  const items: ConversationChanges[] = [];
  for (const cursor of cursors) {
    const row = rows.find(({ id }) => id === cursor.id);
    if (row) items.push(await loadChanges(database, actor.id, row, cursor));
  }
  const people = await loadReferencedPeople(
    database,
    items.flatMap(item => item.newMessages),
    items.map(item => item.conversation)
  );
  return { items, people };
}
