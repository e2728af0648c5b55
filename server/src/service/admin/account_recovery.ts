import { ApiError } from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import { lockCredentials } from "../../repository/accounts/accounts";
import { deleteLoginFailures } from "../../repository/accounts/login_failures";
import { insertAuditEvent } from "../../repository/audit/events";
import { enqueueAccountCodes } from "../accounts/codes";
import { requireAdministeredUser } from "./scope";

export function unlockMember(
  context: ServerContext,
  actor: Actor,
  userId: string
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    await requireAdministeredUser(transaction, actor, userId);
    await deleteLoginFailures(transaction, userId);
    await insertAuditEvent(transaction, context.clock.now(), {
      action: "account_unlocked",
      actorId: actor.id,
      subjectUserId: userId
    });
  });
}

export function reinviteMember(
  context: ServerContext,
  actor: Actor,
  userId: string
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    await requireAdministeredUser(transaction, actor, userId);
    const { status, passwordHash } = await lockCredentials(transaction, userId);
    if (status === "disabled" || passwordHash !== null) {
      throw new ApiError(
        409,
        "member_not_invitable",
        `User ${userId} is activated or disabled`
      );
    }

    await enqueueAccountCodes(context, transaction, [userId], "activation");
    await insertAuditEvent(transaction, context.clock.now(), {
      action: "user_reinvited",
      actorId: actor.id,
      subjectUserId: userId
    });
  });
}
