import {
  ApiError,
  LOGIN_LOCK_MINUTES,
  MAX_LOGIN_FAILURES
} from "@chancery/shared";
import { addMinutes } from "date-fns/addMinutes";
import type { ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  lockCredentials,
  selectCredentialsByLogin
} from "../../repository/accounts/accounts";
import {
  deleteLoginFailures,
  lockLoginFailures,
  updateLoginFailures
} from "../../repository/accounts/login_failures";
import { insertAuditEvent } from "../../repository/audit/events";
import { computeKeyedHash, verifyPassword } from "./secrets";

interface FailedAttempt {
  loginKey: string;
  userId: string | undefined;
  failureCount: number;
  at: Date;
}

function createLockedError(unlockAt: string): ApiError {
  return new ApiError(
    423,
    "account_locked",
    `The account is locked until ${unlockAt}`,
    { unlockAt }
  );
}

/** Returns the error for the caller. */
async function recordFailure(
  transaction: Transaction,
  { loginKey, userId, failureCount, at }: FailedAttempt
): Promise<ApiError> {
  const lockedUntil =
    failureCount >= MAX_LOGIN_FAILURES
      ? addMinutes(at, LOGIN_LOCK_MINUTES).toISOString()
      : null;
  await updateLoginFailures(transaction, loginKey, {
    failureCount: lockedUntil ? 0 : failureCount,
    lockedUntil
  });
  if (userId) {
    await insertAuditEvent(transaction, at, {
      action: lockedUntil ? "account_locked" : "sign_in_failed",
      actorId: null,
      subjectUserId: userId
    });
  }
  return lockedUntil
    ? createLockedError(lockedUntil)
    : new ApiError(
        401,
        "invalid_credentials",
        "login or password is incorrect"
      );
}

/**
 * Verifies a password under the lockout rule, then runs `action` in the same transaction.
 * An unknown login is counted and locked like a known one.
 */
export async function runWithVerifiedPassword<Result>(
  context: ServerContext,
  { login, password }: { login: string; password: string },
  action: (transaction: Transaction, userId: string) => Promise<Result>
): Promise<Result> {
  const candidate = await selectCredentialsByLogin(context.database, login);
  const loginKey =
    candidate?.userId ??
    computeKeyedHash(context.settings, "unknown-login", login.toLowerCase());
  // Hashing is slow, so it runs before the transaction takes a connection.
  const isMatch = await verifyPassword(
    candidate?.passwordHash ?? null,
    password
  );
  const now = context.clock.now();

  // Errors are returned, not thrown, because a rollback would discard the failure count.
  const outcome = await runInTransaction(
    context.database,
    async transaction => {
      const credentials =
        candidate && (await lockCredentials(transaction, candidate.userId));
      const { failureCount, lockedUntil } = await lockLoginFailures(
        transaction,
        loginKey,
        now
      );
      if (lockedUntil && Date.parse(lockedUntil) > now.getTime()) {
        return createLockedError(lockedUntil);
      }

      const isHashUnchanged =
        credentials?.passwordHash === candidate?.passwordHash;
      if (!credentials || !isMatch || !isHashUnchanged) {
        return recordFailure(transaction, {
          loginKey,
          userId: credentials?.userId,
          failureCount: failureCount + 1,
          at: now
        });
      }
      await deleteLoginFailures(transaction, loginKey);
      if (credentials.status === "disabled") {
        return new ApiError(403, "account_disabled", "The account is disabled");
      }
      return action(transaction, credentials.userId);
    }
  );
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
