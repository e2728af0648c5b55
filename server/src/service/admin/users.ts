import { randomUUID } from "node:crypto";
import {
  ApiError,
  type Account,
  type AuditAction,
  type CreateUserInput,
  type UpdateUserInput,
  type User
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  hasActiveRootAdmin,
  lockCredentials,
  selectAccount
} from "../../repository/accounts/accounts";
import { deleteCodes } from "../../repository/accounts/codes";
import { insertAuditEvent } from "../../repository/audit/events";
import { lockOrganization } from "../../repository/directory/units";
import { insertUsers, updateUsers } from "../../repository/directory/users";
import { enqueueAccountCodes } from "../accounts/codes";
import { requestEmailChange } from "../accounts/email_change";
import { rethrowLoginConflict } from "../accounts/login_conflicts";
import { endSessions } from "../accounts/sessions";
import { transferOwnedGroups } from "../chat/group_ownership";
import { buildUserIndexFields } from "../directory/user_index";
import { requireAdministeredUnit, requireAdministeredUser } from "./scope";

export function createUser(
  context: ServerContext,
  actor: Actor,
  input: CreateUserInput
): Promise<Account> {
  const id = randomUUID();
  const now = context.clock.now();
  return runInTransaction(context.database, async transaction => {
    await lockOrganization(transaction);
    await requireAdministeredUnit(transaction, actor, input.unitId);
    await insertUsers(
      transaction,
      [{ id, status: "active", ...input, ...buildUserIndexFields(input) }],
      now
    ).catch(rethrowLoginConflict);
    await enqueueAccountCodes(context, transaction, [id], "activation");
    await insertAuditEvent(transaction, now, {
      action: "user_created",
      actorId: actor.id,
      subjectUserId: id,
      details: { role: input.role }
    });
    return selectAccount(transaction, id);
  });
}

function getAuditAction(previous: User, next: User): AuditAction {
  if (previous.status === next.status) return "user_updated";
  return next.status === "disabled" ? "user_disabled" : "user_enabled";
}

async function revokeAccess(
  context: ServerContext,
  transaction: Transaction,
  userId: string
): Promise<void> {
  await endSessions(context, transaction, { userId });
  await deleteCodes(transaction, userId);
  await transferOwnedGroups(context, transaction, userId);
}

export function updateUser(
  context: ServerContext,
  actor: Actor,
  userId: string,
  { email, ...changes }: UpdateUserInput
): Promise<Account> {
  return runInTransaction(context.database, async transaction => {
    await lockOrganization(transaction);
    await requireAdministeredUser(transaction, actor, userId);
    if (changes.unitId)
      await requireAdministeredUnit(transaction, actor, changes.unitId);

    await lockCredentials(transaction, userId);
    const previous = await selectAccount(transaction, userId);
    const next = { ...previous, ...changes };
    await updateUsers(transaction, [
      { ...next, ...buildUserIndexFields(next) }
    ]).catch(rethrowLoginConflict);
    if (!(await hasActiveRootAdmin(transaction))) {
      throw new ApiError(
        409,
        "last_root_admin",
        `User ${userId} is the last active admin of the root unit`
      );
    }

    const action = getAuditAction(previous, next);
    if (action === "user_disabled")
      await revokeAccess(context, transaction, userId);
    if (email && email !== previous.email)
      await requestEmailChange(context, transaction, {
        userId,
        email,
        actorId: actor.id
      });
    await insertAuditEvent(transaction, context.clock.now(), {
      action,
      actorId: actor.id,
      subjectUserId: userId,
      details: changes
    });
    transaction.afterCommit(() =>
      context.hub.publishChange([userId], "accounts")
    );
    return selectAccount(transaction, userId);
  });
}
