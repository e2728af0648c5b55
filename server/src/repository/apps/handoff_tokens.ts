import type { Queryable } from "../../db/database";

interface NewHandoffToken {
  tokenHash: string;
  appId: string;
  sessionId: string;
  expiresAt: Date;
}

/** Inserts nothing if a concurrent request has ended the session, or disabled or removed the app. */
export async function insertHandoffToken(
  database: Queryable,
  token: NewHandoffToken
): Promise<void> {
  await database.none(
    `INSERT INTO handoff_tokens (token_hash, app_id, session_id, expires_at)
     SELECT $(tokenHash), apps.id, sessions.id, $(expiresAt) FROM apps, sessions
     WHERE apps.id = $(appId) AND enabled AND sessions.id = $(sessionId) FOR SHARE`,
    token
  );
}

/** Deletes and returns the token, so that only one of several concurrent calls receives it. */
export function consumeHandoffToken(
  database: Queryable,
  appId: string,
  tokenHash: string,
  now: Date
): Promise<{ sessionId: string } | null> {
  return database.oneOrNone(
    `DELETE FROM handoff_tokens WHERE token_hash = $(tokenHash) AND app_id = $(appId) AND expires_at > $(now)
     RETURNING session_id`,
    { appId, tokenHash, now }
  );
}

export async function deleteExpiredHandoffTokens(
  database: Queryable,
  sessionId: string,
  now: Date
): Promise<void> {
  await database.none(
    "DELETE FROM handoff_tokens WHERE session_id = $(sessionId) AND expires_at <= $(now)",
    { sessionId, now }
  );
}

export async function deleteHandoffTokensOfApp(
  database: Queryable,
  appId: string
): Promise<void> {
  await database.none("DELETE FROM handoff_tokens WHERE app_id = $(appId)", {
    appId
  });
}
