import type { Queryable } from "../../db/database";

const CODE_PURPOSES = ["activation", "reset", "email_change"] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

export interface CodeRequest {
  purpose: CodePurpose;
  name: string;
  workId: string;
  email: string;
  pendingEmail: string | null;
}

/** Invalidates each user's earlier code for `purpose`. Returns the ids of the new requests. */
export function upsertCodeRequests(
  database: Queryable,
  userIds: string[],
  purpose: CodePurpose,
  requestedAt: Date
): Promise<string[]> {
  return database.map(
    `INSERT INTO account_codes (id, user_id, purpose, requested_at)
     SELECT gen_random_uuid(), unnest($(userIds)::uuid[]), $(purpose), $(requestedAt)::timestamptz
     ON CONFLICT (user_id, purpose) DO UPDATE
       SET id = excluded.id, requested_at = excluded.requested_at, code_hash = NULL, expires_at = NULL
     RETURNING id`,
    { userIds, purpose, requestedAt },
    (row: { id: string }) => row.id
  );
}

export async function hasCodeRequestSince(
  database: Queryable,
  userId: string,
  purpose: CodePurpose,
  since: Date
): Promise<boolean> {
  const { exists } = await database.one<{ exists: boolean }>(
    `SELECT EXISTS (SELECT FROM account_codes
       WHERE user_id = $(userId) AND purpose = $(purpose) AND requested_at > $(since))`,
    { userId, purpose, since }
  );
  return exists;
}

export function selectCodeRequest(
  database: Queryable,
  id: string
): Promise<CodeRequest | null> {
  return database.oneOrNone(
    `SELECT purpose, name, work_id, email, pending_email
     FROM account_codes JOIN users ON users.id = user_id WHERE account_codes.id = $(id)`,
    { id }
  );
}

export async function updateCodeHash(
  database: Queryable,
  id: string,
  codeHash: string,
  expiresAt: Date
): Promise<void> {
  await database.none(
    "UPDATE account_codes SET code_hash = $(codeHash), expires_at = $(expiresAt) WHERE id = $(id)",
    { id, codeHash, expiresAt }
  );
}

interface CodeMatch {
  userId: string;
  purposes: readonly CodePurpose[];
  codeHash: string;
  now: Date;
}

/** Returns whether an unexpired code matched. */
export async function deleteMatchingCode(
  database: Queryable,
  match: CodeMatch
): Promise<boolean> {
  const { rowCount } = await database.result(
    `DELETE FROM account_codes
     WHERE user_id = $(userId) AND purpose = ANY($(purposes)) AND code_hash = $(codeHash) AND expires_at > $(now)`,
    match
  );
  return rowCount > 0;
}

export async function deleteCodes(
  database: Queryable,
  userIds: string[],
  purposes: readonly CodePurpose[] = CODE_PURPOSES
): Promise<void> {
  await database.none(
    "DELETE FROM account_codes WHERE user_id = ANY($(userIds)::uuid[]) AND purpose = ANY($(purposes))",
    { userIds, purposes }
  );
}
