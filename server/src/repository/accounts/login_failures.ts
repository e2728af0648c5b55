import type { Queryable } from "../../db/database";

interface LoginFailures {
  failureCount: number;
  lockedUntil: string | null;
}

/** Creates the row if necessary and locks it, so that parallel attempts are counted one by one. */
export function lockLoginFailures(
  transaction: Queryable,
  loginKey: string,
  now: Date
): Promise<LoginFailures> {
  return transaction.one(
    `INSERT INTO login_failures (login_key, failure_count, updated_at) VALUES ($(loginKey), 0, $(now))
     ON CONFLICT (login_key) DO UPDATE SET updated_at = $(now)
     RETURNING failure_count, locked_until`,
    { loginKey, now }
  );
}

export async function updateLoginFailures(
  database: Queryable,
  loginKey: string,
  failures: LoginFailures
): Promise<void> {
  await database.none(
    "UPDATE login_failures SET failure_count = $(failureCount), locked_until = $(lockedUntil) WHERE login_key = $(loginKey)",
    { loginKey, ...failures }
  );
}

export async function deleteLoginFailures(
  database: Queryable,
  loginKey: string
): Promise<void> {
  await database.none(
    "DELETE FROM login_failures WHERE login_key = $(loginKey)",
    { loginKey }
  );
}

export async function deleteLoginFailuresBefore(
  database: Queryable,
  cutoff: Date
): Promise<void> {
  await database.none(
    "DELETE FROM login_failures WHERE updated_at < $(cutoff)",
    { cutoff }
  );
}
