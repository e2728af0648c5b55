import {
  ApiError,
  createFieldError,
  type ChangePasswordInput,
  type SetPasswordInput
} from "@chancery/shared";
import { subSeconds } from "date-fns/subSeconds";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  lockCredentials,
  selectCredentialsByLogin,
  updatePasswordHash
} from "../../repository/accounts/accounts";
import {
  deleteCodes,
  hasCodeRequestSince
} from "../../repository/accounts/codes";
import { deleteLoginFailures } from "../../repository/accounts/login_failures";
import { insertAuditEvent } from "../../repository/audit/events";
import { consumeAccountCode, enqueueAccountCodes } from "./codes";
import { runWithVerifiedPassword } from "./password_attempts";
import { hashPassword } from "./secrets";
import { endSessions } from "./sessions";

const MIN_CODE_REQUEST_INTERVAL_SECONDS = 60;

/** Succeeds for any login, so that the response does not reveal which accounts exist. */
export function requestPasswordCode(
  context: ServerContext,
  login: string
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const candidate = await selectCredentialsByLogin(transaction, login);
    if (!candidate) return;
    const { userId, status, passwordHash } = await lockCredentials(
      transaction,
      candidate.userId
    );
    const purpose = passwordHash === null ? "activation" : "reset";
    const throttleStart = subSeconds(
      context.clock.now(),
      MIN_CODE_REQUEST_INTERVAL_SECONDS
    );
    if (
      status === "disabled" ||
      (await hasCodeRequestSince(transaction, userId, purpose, throttleStart))
    ) {
      return;
    }
    await enqueueAccountCodes(context, transaction, [userId], purpose);
  });
}

export async function setPassword(
  context: ServerContext,
  input: SetPasswordInput
): Promise<void> {
  const passwordHash = await hashPassword(input.password);
  await runInTransaction(context.database, async transaction => {
    const userId = await consumeAccountCode(context, transaction, input, [
      "activation",
      "reset"
    ]);
    await updatePasswordHash(transaction, userId, passwordHash);
    await deleteLoginFailures(transaction, userId);
    await endSessions(context, transaction, { userId });
    await insertAuditEvent(transaction, context.clock.now(), {
      action: "password_set",
      actorId: userId,
      subjectUserId: userId
    });
  });
}

async function runWithCurrentPassword(
  context: ServerContext,
  actor: Actor,
  password: string,
  action: (transaction: Transaction, userId: string) => Promise<void>
): Promise<void> {
  try {
    await runWithVerifiedPassword(
      context,
      { login: actor.workId, password },
      action
    );
  } catch (error) {
    // Status 401 would make the app treat its session as expired.
    if (error instanceof ApiError && error.code === "invalid_credentials") {
      throw createFieldError("currentPassword", "wrong_password");
    }
    throw error;
  }
}

export function checkPassword(
  context: ServerContext,
  actor: Actor,
  password: string
): Promise<void> {
  return runWithCurrentPassword(context, actor, password, () =>
    Promise.resolve()
  );
}

export async function changePassword(
  context: ServerContext,
  actor: Actor,
  input: ChangePasswordInput
): Promise<void> {
  const passwordHash = await hashPassword(input.password);
  await runWithCurrentPassword(
    context,
    actor,
    input.currentPassword,
    async (transaction, userId) => {
      await updatePasswordHash(transaction, userId, passwordHash);
      await deleteCodes(transaction, [userId], ["reset"]);
      await endSessions(context, transaction, {
        userId,
        exceptId: actor.sessionId
      });
      await insertAuditEvent(transaction, context.clock.now(), {
        action: "password_changed",
        actorId: userId,
        subjectUserId: userId
      });
    }
  );
}
