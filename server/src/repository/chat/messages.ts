import {
  createMessageQuote,
  type CatchUpCursor,
  type Message,
  type QuoteSource,
  type SeqWindow
} from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { prepareStatement } from "../../db/prepared_statements";
import type { MessageDetails } from "./message_writes";

/** A user and one of their conversations. */
export interface Viewer {
  userId: string;
  conversationId: string;
}

interface MessageRow extends Omit<
  Message,
  keyof MessageDetails | "readBy" | "quote"
> {
  details: MessageDetails | null;
  readBy: string[] | null;
  quoteSource: QuoteSource | null;
  joinedSeq: number;
}

/** The access rule of every query in this file: a current member sees the messages sent since they joined. */
const VISIBLE_MESSAGES = `messages JOIN current_members viewer
  ON viewer.conversation_id = messages.conversation_id AND viewer.user_id = $(userId) AND messages.seq >= viewer.joined_seq`;

const READERS = `conversation_members reader WHERE reader.conversation_id = messages.conversation_id
  AND reader.user_id <> messages.sender_id AND reader.seen_seqs @> messages.seq`;
const HAS_RECEIPTS = "sender_id = $(userId) AND kind <> 'system'";
const STATE =
  "CASE WHEN recalled_at_seq IS NULL THEN 'sent' ELSE 'recalled' END";
const SELECT_VISIBLE_MESSAGES = `
  SELECT id, messages.conversation_id, sender_id, seq, kind, body, sent_at, ${STATE} AS state,
    recipient_count, revision, details, joined_seq,
    CASE WHEN ${HAS_RECEIPTS} THEN to_json(ARRAY(SELECT reader.user_id FROM ${READERS} ORDER BY 1)) END AS read_by,
    (SELECT json_build_object('id', id, 'seq', seq, 'senderId', sender_id, 'state', ${STATE},
       'kind', kind, 'body', body, 'media', details->'media')
     FROM messages source WHERE source.id = messages.reply_to_id) AS quote_source
  FROM ${VISIBLE_MESSAGES}`;

function convertToMessage({
  details,
  readBy,
  quoteSource,
  joinedSeq,
  ...fields
}: MessageRow): Message {
  return {
    ...fields,
    ...details,
    readBy: readBy ?? undefined,
    quote: quoteSource ? createMessageQuote(quoteSource, joinedSeq) : undefined
  };
}

function selectVisibleMessages(
  database: Queryable,
  clausesSql: string,
  values: { userId: string } & Record<string, unknown>
): Promise<Message[]> {
  return database.map(
    `${SELECT_VISIBLE_MESSAGES} ${clausesSql}`,
    values,
    convertToMessage
  );
}

export function selectMessagesByIds(
  database: Queryable,
  userId: string,
  ids: string[]
): Promise<Message[]> {
  return selectVisibleMessages(
    database,
    "WHERE id = ANY($(ids)::uuid[]) ORDER BY sent_at DESC, seq DESC, id DESC",
    { userId, ids }
  );
}

const bindMessageWindow = prepareStatement<Viewer & SeqWindow>(
  "select_message_window",
  `${SELECT_VISIBLE_MESSAGES}
   WHERE messages.conversation_id = $(conversationId) AND seq BETWEEN $(firstSeq) AND $(lastSeq) ORDER BY seq`
);

export function selectMessageWindow(
  database: Queryable,
  viewer: Viewer,
  window: SeqWindow
): Promise<Message[]> {
  return database.map(
    bindMessageWindow({ ...viewer, ...window }),
    undefined,
    convertToMessage
  );
}

export function selectLastMessages(
  database: Queryable,
  userId: string,
  conversations: { id: string; lastSeq: number }[]
): Promise<Message[]> {
  return selectVisibleMessages(
    database,
    `WHERE id = ANY(ARRAY(
       SELECT (SELECT id FROM messages WHERE conversation_id = input.id AND seq = input.last_seq)
       FROM unnest($(ids)::uuid[], $(lastSeqs)::bigint[]) AS input (id, last_seq)))`,
    {
      userId,
      ids: conversations.map(({ id }) => id),
      lastSeqs: conversations.map(({ lastSeq }) => lastSeq)
    }
  );
}

/** Messages up to `seq` that were recalled after message `seq` was sent. */
export function selectMessagesRecalledSince(
  database: Queryable,
  viewer: Viewer,
  seq: number
): Promise<Message[]> {
  return selectVisibleMessages(
    database,
    "WHERE messages.conversation_id = $(conversationId) AND recalled_at_seq >= $(seq) AND seq <= $(seq) ORDER BY seq",
    { ...viewer, seq }
  );
}

export function selectRevisedMessages(
  database: Queryable,
  viewer: Viewer,
  { lastSeq, revision }: CatchUpCursor,
  limit: number
): Promise<Message[]> {
  return selectVisibleMessages(
    database,
    `WHERE messages.conversation_id = $(conversationId) AND revision > $(revision) AND seq <= $(lastSeq)
     ORDER BY revision LIMIT $(limit)`,
    { ...viewer, lastSeq, revision, limit }
  );
}

/** The viewer's own messages whose number of readers differs from `readCounts`. */
export function selectMessagesWithNewReaders(
  database: Queryable,
  viewer: Viewer,
  { readCounts }: CatchUpCursor
): Promise<Message[]> {
  return selectVisibleMessages(
    database,
    `WHERE messages.conversation_id = $(conversationId) AND seq = ANY($(seqs)::bigint[]) AND ${HAS_RECEIPTS}
       AND (SELECT count(*) FROM ${READERS}) <> ($(countsBySeq:json)::jsonb ->> seq::text)::bigint`,
    {
      ...viewer,
      seqs: readCounts.map(({ seq }) => seq),
      countsBySeq: Object.fromEntries(
        readCounts.map(({ seq, count }) => [seq, count])
      )
    }
  );
}

/** Returns null unless `userId` may see the message. */
export function selectMessagePosition(
  database: Queryable,
  userId: string,
  id: string
): Promise<Pick<Message, "conversationId" | "seq"> | null> {
  return database.oneOrNone(
    `SELECT messages.conversation_id, seq FROM ${VISIBLE_MESSAGES} WHERE id = $(id)`,
    { userId, id }
  );
}

interface MessageSearchFilter {
  searchQuery: string;
  conversationIds: string[];
  /** The sort key of the previous page's last row. */
  after: [sentAt: string, seq: number, id: string] | null;
  limit: number;
}

/** Literal `conversationIds` let the planner intersect the search index with the conversation index. */
export function selectMatchingMessageIds(
  database: Queryable,
  userId: string,
  { after, ...filter }: MessageSearchFilter
): Promise<string[]> {
  const [afterTime, afterSeq, afterId] = after ?? [];
  return database.map(
    `WITH matches AS MATERIALIZED (
       SELECT id, conversation_id, seq, sent_at FROM messages
       WHERE conversation_id = ANY($(conversationIds)::uuid[]) AND search_vector @@ $(searchQuery)::tsquery
     )
     SELECT id FROM matches AS ${VISIBLE_MESSAGES}
     WHERE $(afterId) IS NULL OR (sent_at, seq, id) < ($(afterTime), $(afterSeq), $(afterId))
     ORDER BY sent_at DESC, seq DESC, id DESC LIMIT $(limit)`,
    { ...filter, userId, afterTime, afterSeq, afterId },
    (row: { id: string }) => row.id
  );
}
