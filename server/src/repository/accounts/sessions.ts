import type { DeviceSession } from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";

interface SessionRow {
  id: string;
  userId: string;
  tokenHash: string;
  refreshedAt: string;
}

interface NewSession {
  id: string;
  userId: string;
  deviceName: string;
  tokenHash: string;
  createdAt: Date;
}

export async function insertSession(
  database: Queryable,
  session: NewSession
): Promise<void> {
  await database.none(
    `INSERT INTO sessions (id, user_id, device_name, token_hash, created_at, refreshed_at)
     VALUES ($(id), $(userId), $(deviceName), $(tokenHash), $(createdAt), $(createdAt))`,
    session
  );
}

/** Runs for every request, so it is a prepared statement. */
export async function selectActor(
  database: Queryable,
  sessionId: string,
  authenticatedAt: Date
): Promise<Actor | null> {
  const row = await database.oneOrNone<Omit<Actor, "authenticatedAt">>({
    name: "select_actor",
    text: `SELECT users.id, sessions.id AS session_id, work_id, users.name, role, unit_id, path_ids AS unit_path_ids
           FROM sessions JOIN users ON users.id = user_id JOIN units ON units.id = unit_id
           WHERE sessions.id = $1 AND status = 'active'`,
    values: [sessionId]
  });
  return row && { ...row, authenticatedAt };
}

export function selectExistingSessionIds(
  database: Queryable,
  ids: string[]
): Promise<string[]> {
  return database.map(
    "SELECT id FROM sessions WHERE id = ANY($(ids)::uuid[])",
    { ids },
    (row: { id: string }) => row.id
  );
}

/** Matches the current or the previous refresh token. */
export function lockSessionByTokenHash(
  transaction: Queryable,
  tokenHash: string
): Promise<SessionRow | null> {
  return transaction.oneOrNone(
    `SELECT id, user_id, token_hash, refreshed_at FROM sessions
     WHERE token_hash = $(tokenHash) OR previous_token_hash = $(tokenHash) FOR UPDATE`,
    { tokenHash }
  );
}

export async function rotateTokenHash(
  database: Queryable,
  id: string,
  tokenHash: string,
  refreshedAt: Date
): Promise<void> {
  await database.none(
    `UPDATE sessions SET previous_token_hash = token_hash, token_hash = $(tokenHash), refreshed_at = $(refreshedAt)
     WHERE id = $(id)`,
    { id, tokenHash, refreshedAt }
  );
}

export function selectDeviceSessions(
  database: Queryable,
  userId: string,
  currentId: string
): Promise<DeviceSession[]> {
  return database.any(
    `SELECT id, device_name, created_at, refreshed_at, id = $(currentId) AS is_current FROM sessions
     WHERE user_id = $(userId) ORDER BY is_current DESC, refreshed_at DESC`,
    { userId, currentId }
  );
}

/** Without `onlyId` or `exceptId`, it selects all of the user's sessions. */
export interface SessionFilter {
  userId: string;
  onlyId?: string;
  exceptId?: string;
}

/** Returns the ids of the deleted sessions. */
export function deleteSessions(
  database: Queryable,
  { userId, onlyId, exceptId }: SessionFilter
): Promise<string[]> {
  return database.map(
    `DELETE FROM sessions
     WHERE user_id = $(userId) AND ($(onlyId) IS NULL OR id = $(onlyId)) AND id IS DISTINCT FROM $(exceptId)
     RETURNING id`,
    { userId, onlyId, exceptId },
    (row: { id: string }) => row.id
  );
}

export async function deleteSessionsRefreshedBefore(
  database: Queryable,
  cutoff: Date
): Promise<void> {
  await database.none("DELETE FROM sessions WHERE refreshed_at < $(cutoff)", {
    cutoff
  });
}
