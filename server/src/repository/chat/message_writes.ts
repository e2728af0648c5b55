import type {
  Message,
  MessageAck,
  MessageChange,
  MessageReaction
} from "@chancery/shared";
import type { Queryable } from "../../db/database";

/** The `details` column. */
export type MessageDetails = Pick<
  Message,
  | "attachmentUrl"
  | "media"
  | "cardUserId"
  | "system"
  | "mentionIds"
  | "isForwarded"
  | "reactions"
>;

export interface NewMessage extends Pick<
  Message,
  "id" | "conversationId" | "senderId" | "kind" | "body"
> {
  details?: MessageDetails;
  replyToId?: string;
  searchVector: string;
}

interface InsertedRow {
  /** The message's index in the batch. */
  index: number;
  seq: number;
  /** Only on the first row of each conversation. */
  members: string[] | null;
}

interface InsertedMessage {
  message: Message;
  /** The conversation's members at the commit. */
  memberIds: string[];
}

// The sorted input and the lateral subquery lock conversations in id order, so batches cannot deadlock.
// With joins instead of subqueries, a plan cached while the tables were small could scan them for every batch.
const INSERT_MESSAGES_SQL = `
  WITH input AS MATERIALIZED (
    SELECT * FROM ROWS FROM (json_to_recordset($1) AS (id uuid, "conversationId" uuid, "senderId" uuid,
      kind text, body text, details jsonb, "replyToId" uuid, "searchVector" tsvector))
    WITH ORDINALITY AS input (id, conversation_id, sender_id, kind, body, details, reply_to_id, search_vector, ordinal)
    WHERE (SELECT true FROM messages WHERE messages.id = input.id) IS NULL
    ORDER BY conversation_id
  ), accepted AS MATERIALIZED (
    SELECT input.*, locked.*, last_seq + row_number() OVER (PARTITION BY conversation_id ORDER BY ordinal) AS seq
    FROM input, LATERAL (
      SELECT last_seq, member_ids FROM conversations
      WHERE conversations.id = conversation_id AND sender_id = ANY(member_ids) FOR NO KEY UPDATE
    ) locked
  ), inserted_messages AS (
    INSERT INTO messages (id, conversation_id, seq, sender_id, sent_at, recipient_count, reply_to_id, kind, body, details, search_vector)
    SELECT id, conversation_id, seq, sender_id, $2::timestamptz, cardinality(member_ids) - 1, reply_to_id, kind, body, details, search_vector
    FROM accepted
  ), updated_conversations AS (
    UPDATE conversations SET last_seq = batch.last_seq, last_message_at = $2::timestamptz
    FROM (SELECT conversation_id, max(seq) AS last_seq FROM accepted GROUP BY conversation_id) batch
    WHERE id = batch.conversation_id
  ), updated_senders AS (
    UPDATE conversation_members member SET seen_seqs = seen_seqs + batch.seqs
    FROM (
      SELECT conversation_id, sender_id, range_agg(int8range(seq, seq + 1)) AS seqs
      FROM accepted GROUP BY conversation_id, sender_id
    ) batch
    WHERE member.conversation_id = batch.conversation_id AND user_id = batch.sender_id AND left_seq IS NULL
  )
  SELECT ordinal - 1 AS index, seq, CASE WHEN seq = last_seq + 1 THEN to_json(member_ids) END AS members
  FROM accepted ORDER BY ordinal`;

/**
 * Inserts a batch with distinct ids in one statement, and returns the inserted messages in order.
 * It skips a message whose id is known or whose sender is not a member.
 */
export async function insertMessages(
  database: Queryable,
  newMessages: NewMessage[],
  now: Date
): Promise<InsertedMessage[]> {
  const sentAt = now.toISOString();
  const rows = await database.any<InsertedRow>({
    name: "insert_messages",
    text: INSERT_MESSAGES_SQL,
    values: [JSON.stringify(newMessages), sentAt]
  });

  const memberIdsByConversationId = new Map<string, string[]>();
  return rows.map(({ index, seq, members }) => {
    const { id, conversationId, senderId, kind, body, details } = newMessages[
      index
    ] as NewMessage;
    if (members) memberIdsByConversationId.set(conversationId, members);
    const memberIds = memberIdsByConversationId.get(conversationId) ?? [];
    const message: Message = {
      id,
      conversationId,
      senderId,
      seq,
      kind,
      body,
      sentAt,
      state: "sent",
      recipientCount: memberIds.length - 1,
      revision: 0,
      ...details
    };
    return { message, memberIds };
  });
}

export type KnownMessage = MessageAck & Pick<Message, "senderId">;

export function selectKnownMessages(
  database: Queryable,
  ids: string[]
): Promise<KnownMessage[]> {
  return database.any(
    "SELECT id, conversation_id, sender_id, seq, sent_at, recipient_count FROM messages WHERE id = ANY($(ids)::uuid[])",
    { ids }
  );
}

export async function eraseMessage(
  transaction: Queryable,
  change: MessageChange
): Promise<void> {
  await transaction.none(
    `UPDATE messages
     SET kind = 'system', body = '', details = NULL, reply_to_id = NULL, search_vector = '', revision = $(revision),
       recalled_at_seq = (SELECT last_seq FROM conversations WHERE conversations.id = conversation_id)
     WHERE id = $(id)`,
    change
  );
}

export async function updateReactions(
  transaction: Queryable,
  { id, revision }: MessageChange,
  reactions: MessageReaction[]
): Promise<void> {
  await transaction.none(
    `UPDATE messages SET details = coalesce(details, '{}') || $(details:json)::jsonb, revision = $(revision)
     WHERE id = $(id)`,
    { id, revision, details: { reactions } }
  );
}
