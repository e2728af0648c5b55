import type { Message } from "@chancery/shared";
import type { Queryable } from "../../db/database";

type MessagePosition = Pick<Message, "conversationId" | "seq">;

/** The new members see the conversation from its next message on. */
export async function insertMembers(
  transaction: Queryable,
  conversationId: string,
  userIds: string[]
): Promise<void> {
  await transaction.none(
    `INSERT INTO conversation_members (conversation_id, user_id, joined_seq, badge_cleared_seq)
     SELECT id, unnest($(userIds)::uuid[]), last_seq + 1, last_seq FROM conversations WHERE id = $(conversationId)`,
    { conversationId, userIds }
  );
}

export async function endMembership(
  transaction: Queryable,
  conversationId: string,
  userId: string
): Promise<void> {
  await transaction.none(
    `UPDATE current_members SET left_seq = last_seq FROM conversations
     WHERE id = conversation_id AND id = $(conversationId) AND user_id = $(userId)`,
    { conversationId, userId }
  );
}

/** Removes a system line or a recalled message from every member's badge. */
export async function markSeenByAllMembers(
  transaction: Queryable,
  position: MessagePosition
): Promise<void> {
  await transaction.none(
    `UPDATE current_members SET seen_seqs = seen_seqs + int8multirange(int8range($(seq), $(seq) + 1))
     WHERE conversation_id = $(conversationId) AND joined_seq <= $(seq)`,
    position
  );
}

/** Also drops the mentions that have been seen, which keeps the column small. */
export async function insertMentions(
  transaction: Queryable,
  { conversationId, seq }: MessagePosition,
  userIds: string[]
): Promise<void> {
  await transaction.none(
    `UPDATE current_members SET mention_seqs = mention_seqs - seen_seqs + int8multirange(int8range($(seq), $(seq) + 1))
     WHERE conversation_id = $(conversationId) AND user_id = ANY($(userIds)::uuid[])`,
    { conversationId, seq, userIds }
  );
}

/** The current members who joined early enough to see the message. */
export function selectViewerIds(
  database: Queryable,
  position: MessagePosition
): Promise<string[]> {
  return database.map(
    "SELECT user_id FROM current_members WHERE conversation_id = $(conversationId) AND joined_seq <= $(seq)",
    position,
    (row: { userId: string }) => row.userId
  );
}
