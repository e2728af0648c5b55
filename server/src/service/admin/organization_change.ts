import { createForbiddenError } from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import { lockOrganization } from "../../repository/directory/units";
import { selectUser } from "../../repository/directory/users";

/** A transaction that holds the organization lock on behalf of `admin`. */
export interface OrganizationChange {
  context: ServerContext;
  transaction: Transaction;
  admin: Actor;
  now: Date;
}

/** Runs `action` alone among changes to units and members, then makes open apps refetch the directory. */
export function runOrganizationChange<Result>(
  context: ServerContext,
  admin: Actor,
  action: (change: OrganizationChange) => Promise<Result>
): Promise<Result> {
  return runInTransaction(context.database, async transaction => {
    await lockOrganization(transaction);
    const current = await selectUser(transaction, admin.id);
    if (
      current?.role !== "admin" ||
      current.status !== "active" ||
      current.unitId !== admin.unitId
    ) {
      throw createForbiddenError(
        "The caller's admin scope changed while the request waited for the organization lock"
      );
    }
    transaction.afterCommit(() => {
      context.hub.broadcastChange("directory");
      context.hub.broadcastChange("admin");
    });
    return action({ context, transaction, admin, now: context.clock.now() });
  });
}

/** A user's unit and role decide what every feature shows them, so their apps refetch everything. */
export function publishAccessChange(
  { context, transaction }: OrganizationChange,
  userIds: string[]
): void {
  transaction.afterCommit(() => {
    context.hub.publishChange(userIds, "accounts");
    context.hub.sendToUsers(userIds, { type: "session.resync", data: {} });
  });
}
