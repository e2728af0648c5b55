import type { Account, UserStatus } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { USER_COLUMNS, USERS_WITH_UNITS } from "../directory/users";

export interface Credentials {
  userId: string;
  status: UserStatus;
  /** Null until the account is activated. */
  passwordHash: string | null;
}

const SELECT_CREDENTIALS =
  "SELECT id AS user_id, status, password_hash FROM users";

export function selectCredentialsByLogin(
  database: Queryable,
  login: string
): Promise<Credentials | null> {
  return database.oneOrNone(
    `${SELECT_CREDENTIALS} WHERE lower(work_id) = lower($(login)) OR lower(email) = lower($(login))`,
    { login }
  );
}

/** Locks the user's row, which serializes sign-ins, password changes and status changes. */
export function lockCredentials(
  transaction: Queryable,
  userId: string
): Promise<Credentials> {
  return transaction.one(
    `${SELECT_CREDENTIALS} WHERE id = $(userId) FOR NO KEY UPDATE`,
    { userId }
  );
}

/** `userId` must exist. */
export function selectAccount(
  database: Queryable,
  userId: string
): Promise<Account> {
  return database.one(
    `SELECT ${USER_COLUMNS}, pending_email FROM ${USERS_WITH_UNITS} WHERE users.id = $(userId)`,
    { userId }
  );
}

export async function updatePasswordHash(
  database: Queryable,
  userId: string,
  passwordHash: string
): Promise<void> {
  await database.none(
    "UPDATE users SET password_hash = $(passwordHash) WHERE id = $(userId)",
    { userId, passwordHash }
  );
}

export async function clearPendingEmail(
  database: Queryable,
  userId: string
): Promise<void> {
  await database.none(
    "UPDATE users SET pending_email = NULL WHERE id = $(userId)",
    { userId }
  );
}

export interface RequestedEmail {
  userId: string;
  email: string;
}

/** Replaces the address of an unactivated account, and stores that of an activated one as pending. */
export function storeRequestedEmails(
  database: Queryable,
  requests: RequestedEmail[]
): Promise<(RequestedEmail & { status: UserStatus; isPending: boolean })[]> {
  // One statement decides under the row's lock, so a concurrent activation cannot come in between.
  return database.any(
    `UPDATE users SET
       email = CASE WHEN password_hash IS NULL THEN request.email ELSE users.email END,
       pending_email = CASE WHEN password_hash IS NOT NULL THEN request.email END
     FROM jsonb_to_recordset($(requests:json)) AS request ("userId" uuid, email text)
     WHERE users.id = request."userId"
     RETURNING users.id AS user_id, request.email, status, pending_email IS NOT NULL AS is_pending`,
    { requests }
  );
}

export async function updateEmail(
  database: Queryable,
  userId: string,
  email: string
): Promise<void> {
  await database.none(
    "UPDATE users SET email = $(email), pending_email = NULL WHERE id = $(userId)",
    { userId, email }
  );
}

/** Only an activated account counts: an unactivated admin may never be able to sign in. */
export function selectActiveRootAdmins(
  database: Queryable
): Promise<Pick<Account, "id" | "unitId">[]> {
  return database.any(
    `SELECT users.id, unit_id FROM ${USERS_WITH_UNITS}
     WHERE parent_id IS NULL AND role = 'admin' AND status = 'active' AND password_hash IS NOT NULL`
  );
}

export async function hasActiveRootAdmin(
  database: Queryable
): Promise<boolean> {
  return (await selectActiveRootAdmins(database)).length > 0;
}
