import type { Queryable } from "../../db/database";

interface ReadMark {
  userId: string;
  conversationId: string;
  messageIds: string[];
}

/** One message of a read mark that its reader may see. */
export interface ReadResult {
  /** The read mark's index in the batch. */
  index: number;
  messageId: string;
  seq: number;
  senderId: string;
  /** False if the reader had already seen the message. */
  isNew: boolean;
  /** The sender's counter after this read. Null unless the read is new and the sender can still see the message. */
  receiptRevision: number | null;
}

// It locks conversations in id order, as the message batch does.
const INSERT_READ_MARKS_SQL = `
  WITH input AS MATERIALIZED (
    SELECT * FROM ROWS FROM (json_to_recordset($1) AS ("userId" uuid, "conversationId" uuid, "messageIds" uuid[]))
    WITH ORDINALITY AS input (reader_id, conversation_id, message_ids, ordinal)
    ORDER BY conversation_id
  ), permitted AS MATERIALIZED (
    SELECT input.* FROM input, LATERAL (
      SELECT FROM conversations WHERE id = conversation_id AND reader_id = ANY(member_ids) FOR NO KEY UPDATE
    ) locked
  ), reads AS MATERIALIZED (
    SELECT ordinal, reader_id, permitted.conversation_id, message.id AS message_id, seq, sender_id,
      NOT seen_seqs @> seq AND row_number() OVER (PARTITION BY reader_id, message.id ORDER BY ordinal) = 1 AS is_new,
      (SELECT sender.joined_seq <= seq FROM current_members sender
       WHERE sender.conversation_id = permitted.conversation_id AND sender.user_id = sender_id) AS is_visible_to_sender
    FROM permitted, LATERAL (
      SELECT joined_seq, seen_seqs FROM current_members
      WHERE conversation_id = permitted.conversation_id AND user_id = reader_id LIMIT 1
    ) reader, unnest(message_ids) AS requested_id, LATERAL (
      SELECT id, conversation_id, seq, sender_id FROM messages WHERE id = requested_id LIMIT 1
    ) message
    WHERE message.conversation_id = permitted.conversation_id AND seq >= joined_seq
  ), updated_members AS (
    -- One statement may update a row only once, and a member can be both a reader and a sender.
    UPDATE conversation_members member
    SET seen_seqs = seen_seqs + batch.seqs, receipt_revision = receipt_revision + batch.receipt_count
    FROM (
      SELECT conversation_id, user_id, range_agg(seqs) AS seqs, sum(receipt_count) AS receipt_count
      FROM (
        SELECT conversation_id, reader_id, int8range(seq, seq + 1), 0 FROM reads WHERE is_new
        UNION ALL
        SELECT conversation_id, sender_id, 'empty', 1 FROM reads WHERE is_new AND is_visible_to_sender
      ) changes (conversation_id, user_id, seqs, receipt_count)
      GROUP BY conversation_id, user_id
    ) batch
    WHERE member.conversation_id = batch.conversation_id AND member.user_id = batch.user_id AND left_seq IS NULL
    RETURNING member.conversation_id, member.user_id, receipt_revision - batch.receipt_count AS previous_revision
  )
  SELECT ordinal - 1 AS index, message_id, seq, sender_id, is_new,
    previous_revision + row_number() OVER (PARTITION BY sender.conversation_id, sender.user_id ORDER BY ordinal, seq)
      AS receipt_revision
  FROM reads LEFT JOIN updated_members sender
    ON is_new AND is_visible_to_sender AND sender.conversation_id = reads.conversation_id AND sender.user_id = sender_id
  ORDER BY ordinal, seq`;

/** Records a batch of read marks in one statement. */
export function insertReadMarks(
  database: Queryable,
  readMarks: ReadMark[]
): Promise<ReadResult[]> {
  return database.any({
    name: "insert_read_marks",
    text: INSERT_READ_MARKS_SQL,
    values: [JSON.stringify(readMarks)]
  });
}
