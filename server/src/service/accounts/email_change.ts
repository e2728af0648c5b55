import {
  ApiError,
  createFieldError,
  type AccountCodeInput,
  type EmailChangeDecision
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  lockCredentials,
  selectAccount,
  selectCredentialsByLogin,
  updateEmail,
  updatePendingEmail
} from "../../repository/accounts/accounts";
import { deleteCodes } from "../../repository/accounts/codes";
import { insertAuditEvent } from "../../repository/audit/events";
import { consumeAccountCode, enqueueAccountCodes } from "./codes";
import { rethrowLoginConflict } from "./login_conflicts";

interface EmailChange {
  userId: string;
  email: string;
  actorId: string | null;
}

/** Also invalidates the codes that were mailed to the old address. */
export async function applyEmailChange(
  transaction: Transaction,
  at: Date,
  { userId, email, actorId }: EmailChange
): Promise<void> {
  await updateEmail(transaction, userId, email).catch(rethrowLoginConflict);
  await deleteCodes(transaction, userId);
  await insertAuditEvent(transaction, at, {
    action: "email_changed",
    actorId,
    subjectUserId: userId,
    details: { email }
  });
}

/**
 * Reset codes go to the account's address, so an activated account keeps its address until
 * the owner confirms. Otherwise an admin could redirect the codes and take over the account.
 */
export async function requestEmailChange(
  context: ServerContext,
  transaction: Transaction,
  change: EmailChange
): Promise<void> {
  const { userId, email, actorId } = change;
  const { passwordHash, status } = await lockCredentials(transaction, userId);
  const isActivated = passwordHash !== null;
  if (isActivated) {
    const addressOwner = await selectCredentialsByLogin(transaction, email);
    if (addressOwner && addressOwner.userId !== userId)
      throw createFieldError("email", "email_taken", 409);
    await updatePendingEmail(transaction, userId, email);
    await deleteCodes(transaction, userId, ["email_change"]);
    await insertAuditEvent(transaction, context.clock.now(), {
      action: "email_change_requested",
      actorId,
      subjectUserId: userId,
      details: { email }
    });
    transaction.afterCommit(() =>
      context.hub.publishChange([userId], "accounts")
    );
  } else {
    await applyEmailChange(transaction, context.clock.now(), change);
  }
  if (status === "active")
    await enqueueAccountCodes(
      context,
      transaction,
      [userId],
      isActivated ? "email_change" : "activation"
    );
}

export function confirmEmailChange(
  context: ServerContext,
  input: AccountCodeInput
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const userId = await consumeAccountCode(context, transaction, input, [
      "email_change"
    ]);
    const { pendingEmail } = await selectAccount(transaction, userId);
    if (!pendingEmail) throw createFieldError("code", "invalid_code");
    await applyEmailChange(transaction, context.clock.now(), {
      userId,
      email: pendingEmail,
      actorId: userId
    });
    transaction.afterCommit(() =>
      context.hub.publishChange([userId], "accounts")
    );
  });
}

export function decideEmailChange(
  context: ServerContext,
  actor: Actor,
  { email, accepted }: EmailChangeDecision
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    await lockCredentials(transaction, actor.id);
    const { pendingEmail } = await selectAccount(transaction, actor.id);
    if (pendingEmail !== email)
      throw new ApiError(
        409,
        "concurrent_update",
        "email is not the account's pending address"
      );
    if (accepted) {
      await applyEmailChange(transaction, context.clock.now(), {
        userId: actor.id,
        email,
        actorId: actor.id
      });
    } else {
      await updatePendingEmail(transaction, actor.id, null);
      await deleteCodes(transaction, actor.id, ["email_change"]);
    }
  });
}
