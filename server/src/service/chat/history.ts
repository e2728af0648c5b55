import {
  createNotFoundError,
  getHistoryWindow,
  type MessageHistory,
  type MessageHistoryQuery
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import {
  selectMessagePosition,
  selectMessagesRecalledSince,
  selectMessageWindow,
  type Viewer
} from "../../repository/chat/messages";
import { requireSummaryRow } from "./conversation_list";
import { loadReferencedPeople } from "./people";

async function resolveAnchorSeq(
  database: Queryable,
  viewer: Viewer,
  query: MessageHistoryQuery
): Promise<number> {
  const anchorId = query.before ?? query.after ?? query.around;
  if (!anchorId) {
    const { lastSeq } = await requireSummaryRow(database, viewer);
    return Math.min(query.aroundSeq ?? lastSeq, lastSeq);
  }
  const anchor = await selectMessagePosition(database, viewer.userId, anchorId);
  if (anchor?.conversationId !== viewer.conversationId) {
    throw createNotFoundError("Message", anchorId);
  }
  return anchor.seq;
}

/** With `after`, earlier messages that were recalled since precede the page and do not count towards `limit`. */
export async function listMessages(
  { database }: ServerContext,
  actor: Actor,
  conversationId: string,
  query: MessageHistoryQuery
): Promise<MessageHistory> {
  const viewer = { userId: actor.id, conversationId };
  const anchorSeq = await resolveAnchorSeq(database, viewer, query);
  const page = await selectMessageWindow(
    database,
    viewer,
    getHistoryWindow(query, anchorSeq)
  );
  const recalledMessages = query.after
    ? await selectMessagesRecalledSince(database, viewer, anchorSeq)
    : [];
  const items = [...recalledMessages, ...page];
  return { items, people: await loadReferencedPeople(database, items) };
}
