import { randomUUID } from "node:crypto";
import {
  ApiError,
  createNotFoundError,
  REFRESH_REPLAY_WINDOW_SECONDS,
  SESSION_IDLE_TIMEOUT_DAYS,
  type DeviceSession,
  type List,
  type SessionTokens
} from "@chancery/shared";
import { millisecondsInDay, millisecondsInSecond } from "date-fns/constants";
import type { Actor, ServerContext } from "../../context";
import {
  runInTransaction,
  type Queryable,
  type Transaction
} from "../../db/database";
import { selectAccount } from "../../repository/accounts/accounts";
import {
  deleteSessions,
  insertSession,
  lockSessionByTokenHash,
  rotateTokenHash,
  selectActor,
  selectDeviceSessions,
  selectExistingSessionIds,
  type SessionFilter
} from "../../repository/accounts/sessions";
import { insertAuditEvent } from "../../repository/audit/events";
import {
  signAccessToken,
  verifyAccessToken,
  type TokenContext
} from "./access_tokens";
import { computeKeyedHash, generateSecretToken } from "./secrets";

function hashRefreshToken(
  { settings }: TokenContext,
  refreshToken: string
): string {
  return computeKeyedHash(settings, "refresh-token", refreshToken);
}

export async function startSession(
  context: TokenContext,
  transaction: Queryable,
  userId: string,
  deviceName: string
): Promise<SessionTokens> {
  const id = randomUUID();
  const refreshToken = generateSecretToken();
  await insertSession(transaction, {
    id,
    userId,
    deviceName,
    tokenHash: hashRefreshToken(context, refreshToken),
    createdAt: context.clock.now()
  });
  return {
    accessToken: signAccessToken(context, id),
    refreshToken,
    user: await selectAccount(transaction, userId)
  };
}

/** Reads the session on every call, so that a revoked session or a changed role applies at once. */
export async function authenticateToken(
  context: ServerContext,
  accessToken: string
): Promise<Actor> {
  const sessionId = verifyAccessToken(context, accessToken);
  const actor =
    sessionId &&
    (await selectActor(context.database, sessionId, context.clock.now()));
  if (!actor) {
    throw new ApiError(
      401,
      "unauthorized",
      "The access token is missing, expired or revoked"
    );
  }
  return actor;
}

export async function refreshSession(
  context: ServerContext,
  refreshToken: string
): Promise<SessionTokens> {
  const now = context.clock.now();
  const tokenHash = hashRefreshToken(context, refreshToken);
  // Derived from the old token, so that a repeated request returns the same successor.
  const nextToken = computeKeyedHash(
    context.settings,
    "next-refresh-token",
    refreshToken
  );

  const tokens = await runInTransaction(context.database, async transaction => {
    const session = await lockSessionByTokenHash(transaction, tokenHash);
    if (!session) return null;

    const isReplay = session.tokenHash !== tokenHash;
    const maxAgeMs = isReplay
      ? REFRESH_REPLAY_WINDOW_SECONDS * millisecondsInSecond
      : SESSION_IDLE_TIMEOUT_DAYS * millisecondsInDay;
    if (now.getTime() - Date.parse(session.refreshedAt) > maxAgeMs) {
      // A late replay means that two parties may hold this session's tokens.
      await endSessions(context, transaction, {
        userId: session.userId,
        onlyId: session.id
      });
      return null;
    }
    if (!isReplay) {
      await rotateTokenHash(
        transaction,
        session.id,
        hashRefreshToken(context, nextToken),
        now
      );
    }
    return {
      accessToken: signAccessToken(context, session.id),
      refreshToken: nextToken,
      user: await selectAccount(transaction, session.userId)
    };
  });
  if (!tokens) {
    throw new ApiError(
      401,
      "unauthorized",
      "refreshToken is unknown, expired or already used"
    );
  }
  return tokens;
}

/** Deletes the sessions and closes their sockets after the commit. Returns their count. */
export async function endSessions(
  { hub }: ServerContext,
  transaction: Transaction,
  filter: SessionFilter
): Promise<number> {
  const sessionIds = await deleteSessions(transaction, filter);
  transaction.afterCommit(() => hub.closeSessions(filter.userId, sessionIds));
  return sessionIds.length;
}

/** Closes the sockets of sessions that ended on another server whose event was lost. */
export async function closeRevokedSockets({
  database,
  hub
}: ServerContext): Promise<void> {
  const sessions = hub.listLocalSessions();
  const existingIds = new Set(
    await selectExistingSessionIds(
      database,
      sessions.map(session => session.sessionId)
    )
  );
  for (const { userId, sessionId } of sessions) {
    if (!existingIds.has(sessionId)) hub.closeSessions(userId, [sessionId]);
  }
}

export async function listSessions(
  { database }: ServerContext,
  actor: Actor
): Promise<List<DeviceSession>> {
  return {
    items: await selectDeviceSessions(database, actor.id, actor.sessionId)
  };
}

export function revokeSession(
  context: ServerContext,
  actor: Actor,
  sessionId: string
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const endedCount = await endSessions(context, transaction, {
      userId: actor.id,
      onlyId: sessionId
    });
    if (endedCount === 0) throw createNotFoundError("Session", sessionId);
    await insertAuditEvent(transaction, context.clock.now(), {
      action: "signed_out",
      actorId: actor.id,
      subjectUserId: actor.id
    });
  });
}

/** Lets a phone that signed out offline end its session later without keeping the refresh token. Idempotent. */
export async function signOutWithToken(
  context: ServerContext,
  accessToken: string
): Promise<void> {
  const sessionId = verifyAccessToken(context, accessToken, {
    ignoreExpiration: true
  });
  const actor =
    sessionId &&
    (await selectActor(context.database, sessionId, context.clock.now()));
  if (actor) await revokeSession(context, actor, actor.sessionId);
}
