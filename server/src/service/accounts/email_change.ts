import {
  ApiError,
  createFieldError,
  groupBy,
  type AccountCodeInput,
  type EmailChangeDecision
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  clearPendingEmail,
  lockCredentials,
  selectAccount,
  storeRequestedEmails,
  updateEmail,
  type RequestedEmail
} from "../../repository/accounts/accounts";
import { deleteCodes } from "../../repository/accounts/codes";
import {
  insertAuditEvent,
  insertAuditEvents
} from "../../repository/audit/events";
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
  await deleteCodes(transaction, [userId]);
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
export async function requestEmailChanges(
  context: ServerContext,
  transaction: Transaction,
  actorId: string,
  requests: RequestedEmail[]
): Promise<void> {
  if (requests.length === 0) return;
  const changes = await storeRequestedEmails(transaction, requests).catch(
    rethrowLoginConflict
  );
  await insertAuditEvents(
    transaction,
    context.clock.now(),
    changes.map(({ userId, email, isPending }) => ({
      action: isPending ? "email_change_requested" : "email_changed",
      actorId,
      subjectUserId: userId,
      details: { email }
    }))
  );

  const userIds = changes.map(change => change.userId);
  await deleteCodes(transaction, userIds, ["activation", "email_change"]);
  const changesByPurpose = groupBy(
    changes.filter(change => change.status === "active"),
    change => (change.isPending ? "email_change" : "activation")
  );
  for (const [purpose, recipients] of changesByPurpose) {
    const recipientIds = recipients.map(recipient => recipient.userId);
    await enqueueAccountCodes(context, transaction, recipientIds, purpose);
  }
  transaction.afterCommit(() => context.hub.publishChange(userIds, "accounts"));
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
    if (pendingEmail !== email) {
      throw new ApiError(
        409,
        "concurrent_update",
        "email is not the account's pending address"
      );
    }
    if (accepted) {
      await applyEmailChange(transaction, context.clock.now(), {
        userId: actor.id,
        email,
        actorId: actor.id
      });
    } else {
      await clearPendingEmail(transaction, actor.id);
      await deleteCodes(transaction, [actor.id], ["email_change"]);
    }
    transaction.afterCommit(() =>
      context.hub.publishChange([actor.id], "accounts")
    );
  });
}
