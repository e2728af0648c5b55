import type { Conversation } from "@chancery/shared";
import type { Queryable } from "../../db/database";

// Parsing 500 ids as JSON is several times faster than the driver's array parser.
const CONVERSATION_COLUMNS =
  "id, type, name, to_json(member_ids) AS member_ids, owner_id, last_message_at";

function getPairKey({ type, memberIds }: Conversation): string | null {
  return type === "direct" ? [...memberIds].sort().join() : null;
}

/** Returns false if the id, or the pair of a direct chat, already exists. */
export async function insertConversation(
  database: Queryable,
  conversation: Conversation
): Promise<boolean> {
  const { rowCount } = await database.result(
    `INSERT INTO conversations (id, type, name, owner_id, member_ids, pair_key, last_message_at)
     VALUES ($(id), $(type), $(name), $(ownerId), $(memberIds)::uuid[], $(pairKey), $(lastMessageAt))
     ON CONFLICT DO NOTHING`,
    { ...conversation, pairKey: getPairKey(conversation) }
  );
  return rowCount > 0;
}

/** The same pair's direct chat, or the group that the same member created with this id. */
export function selectEquivalentConversation(
  database: Queryable,
  conversation: Conversation
): Promise<Conversation | null> {
  return database.oneOrNone(
    `SELECT ${CONVERSATION_COLUMNS} FROM conversations
     WHERE type = $(type) AND $(ownerId) = ANY(member_ids)
       AND (pair_key = $(pairKey) OR (id = $(id) AND type = 'group'))`,
    { ...conversation, pairKey: getPairKey(conversation) }
  );
}

/** Returns null unless `userId` is a member. */
export function selectConversation(
  database: Queryable,
  id: string,
  userId: string
): Promise<Conversation | null> {
  return database.oneOrNone(
    `SELECT ${CONVERSATION_COLUMNS} FROM conversations WHERE id = $(id) AND $(userId) = ANY(member_ids)`,
    { id, userId }
  );
}

/** Returns null unless `userId` is a member. */
export function lockConversation(
  transaction: Queryable,
  id: string,
  userId: string
): Promise<Conversation | null> {
  return transaction.oneOrNone(
    `SELECT ${CONVERSATION_COLUMNS} FROM conversations
     WHERE id = $(id) AND $(userId) = ANY(member_ids) FOR NO KEY UPDATE`,
    { id, userId }
  );
}

const OWNED_GROUPS_QUERY = `SELECT ${CONVERSATION_COLUMNS} FROM conversations
  WHERE type = 'group' AND owner_id = $(ownerId) ORDER BY id`;

export function selectOwnedGroups(
  database: Queryable,
  ownerId: string
): Promise<Conversation[]> {
  return database.any(OWNED_GROUPS_QUERY, { ownerId });
}

export function lockOwnedGroups(
  transaction: Queryable,
  ownerId: string
): Promise<Conversation[]> {
  return transaction.any(`${OWNED_GROUPS_QUERY} FOR NO KEY UPDATE`, {
    ownerId
  });
}

export async function updateGroup(
  transaction: Queryable,
  group: Conversation
): Promise<void> {
  await transaction.none(
    `UPDATE conversations
     SET name = $(name), owner_id = $(ownerId), member_ids = $(memberIds)::uuid[], revision = revision + 1
     WHERE id = $(id)`,
    group
  );
}

/** Returns the new revision. */
export function incrementRevision(
  transaction: Queryable,
  id: string
): Promise<number> {
  return transaction.one(
    "UPDATE conversations SET revision = revision + 1 WHERE id = $(id) RETURNING revision",
    { id },
    (row: { revision: number }) => row.revision
  );
}
