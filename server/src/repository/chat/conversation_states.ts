import {
  GROUP_PREVIEW_MEMBER_COUNT,
  type ConversationSettingsInput,
  type ConversationState,
  type ConversationSummary
} from "@chancery/shared";
import type { Queryable } from "../../db/database";
import {
  ID_ARRAY_PARAMETER,
  prepareStatement
} from "../../db/prepared_statements";

/** Rewrites a multirange's text, `{[1,5),[7,9)}`, as the JSON `[[1,5],[7,9]]`. */
function buildSeqRangesSql(multirangeSql: string): string {
  return `translate((${multirangeSql})::text, '{})', '[]]')::json`;
}

const STATE_COLUMNS = `id, joined_seq, last_seq, revision, receipt_revision,
  ${buildSeqRangesSql("seen_seqs * int8multirange(int8range(badge_cleared_seq + 1, NULL))")} AS seen_ranges,
  settings_revision, badge_cleared_seq, is_pinned, is_muted`;
const SUMMARY_COLUMNS = `${STATE_COLUMNS}, type, name, owner_id, last_message_at, cardinality(member_ids) AS member_count,
  CASE WHEN cardinality(member_ids) = 1 THEN member_ids
    ELSE (array_remove(member_ids, user_id))[:${GROUP_PREVIEW_MEMBER_COUNT}] END AS preview_member_ids,
  ${buildSeqRangesSql("mention_seqs - seen_seqs")} AS mention_ranges`;
const MEMBERS_WITH_CONVERSATIONS =
  "current_members JOIN conversations ON id = conversation_id";

const bindConversationStates = prepareStatement<{ userId: string }>(
  "select_conversation_states",
  `SELECT ${STATE_COLUMNS} FROM ${MEMBERS_WITH_CONVERSATIONS}
   WHERE user_id = $(userId) ORDER BY last_message_at DESC`
);

export function selectConversationStates(
  database: Queryable,
  userId: string
): Promise<ConversationState[]> {
  return database.any(bindConversationStates({ userId }));
}

export type ConversationSummaryRow = Omit<ConversationSummary, "lastMessage">;

const bindSummariesByIds = prepareStatement<{ userId: string; ids: string[] }>(
  "select_conversation_summaries_by_ids",
  `SELECT ${SUMMARY_COLUMNS} FROM ${MEMBERS_WITH_CONVERSATIONS}
   WHERE user_id = $(userId) AND conversation_id = ANY(${ID_ARRAY_PARAMETER})`
);

export function selectSummariesByIds(
  database: Queryable,
  userId: string,
  ids: string[]
): Promise<ConversationSummaryRow[]> {
  return database.any(bindSummariesByIds({ userId, ids }));
}

interface SummaryFilter {
  ids?: string[];
  /** The sort key of the previous page's last row. */
  after?: [lastMessageAt: string, id: string] | null;
  limit?: number;
}

export function selectConversationSummaries(
  database: Queryable,
  userId: string,
  { ids, after, limit }: SummaryFilter
): Promise<ConversationSummaryRow[]> {
  return database.any(
    `SELECT ${SUMMARY_COLUMNS} FROM ${MEMBERS_WITH_CONVERSATIONS}
     WHERE user_id = $(userId)
       AND ($(ids)::uuid[] IS NULL OR conversation_id = ANY($(ids)::uuid[]))
       AND ($(afterId) IS NULL OR (last_message_at, id) < ($(afterTime), $(afterId)))
     ORDER BY last_message_at DESC, id DESC
     LIMIT $(limit)`,
    { userId, ids, afterTime: after?.[0], afterId: after?.[1], limit }
  );
}

/** Returns null unless `userId` is a member. */
export function updateMemberSettings(
  database: Queryable,
  conversationId: string,
  userId: string,
  { isPinned, isMuted, badgeClearedSeq = 0 }: ConversationSettingsInput
): Promise<ConversationState | null> {
  return database.oneOrNone(
    `UPDATE current_members
     SET is_pinned = coalesce($(isPinned), is_pinned), is_muted = coalesce($(isMuted), is_muted),
       badge_cleared_seq = greatest(badge_cleared_seq, least($(badgeClearedSeq), last_seq)),
       settings_revision = settings_revision + 1
     FROM conversations WHERE id = conversation_id AND id = $(conversationId) AND user_id = $(userId)
     RETURNING ${STATE_COLUMNS}`,
    { conversationId, userId, isPinned, isMuted, badgeClearedSeq }
  );
}
