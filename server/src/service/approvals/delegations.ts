import {
  addLocalDays,
  createFieldError,
  type DelegationInput,
  type Delegations
} from "@chancery/shared";
import { max } from "date-fns/max";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  deleteGrantedDelegation,
  insertDelegation,
  selectDelegations,
  type DelegationParties
} from "../../repository/approvals/delegations";
import {
  insertAuditEvent,
  type AuditEventInput
} from "../../repository/audit/events";
import { lockOrganization } from "../../repository/directory/units";
import { convertToInstant } from "../../time_zones";
import { loadWorkCalendars } from "../attendance/schedule";
import { requireApprovers } from "./approvers";

function publishDelegationChange(
  { hub }: ServerContext,
  transaction: Transaction,
  { approverId, deputyId }: DelegationParties
): void {
  transaction.afterCommit(() =>
    hub.publishChange([approverId, deputyId], "approvals")
  );
}

/** Writes the audit event and refreshes both parties' inboxes. */
export async function recordDelegationChange(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  parties: DelegationParties,
  details: AuditEventInput["details"]
): Promise<void> {
  await insertAuditEvent(transaction, context.clock.now(), {
    action: "deputy_changed",
    actorId: actor.id,
    subjectUserId: parties.approverId,
    details
  });
  publishDelegationChange(context, transaction, parties);
}

export async function getDelegations(
  { database, clock }: ServerContext,
  actor: Actor
): Promise<Delegations> {
  const delegations = await selectDelegations(database, actor.id, clock.now());
  return {
    granted:
      delegations.find(({ approver }) => approver.id === actor.id) ?? null,
    received: delegations.filter(({ deputy }) => deputy.id === actor.id)
  };
}

/** Replaces the caller's previous delegation. */
export function setDelegation(
  context: ServerContext,
  actor: Actor,
  input: DelegationInput
): Promise<void> {
  const { deputyId, startDate, endDate } = input;
  return runInTransaction(context.database, async transaction => {
    if (deputyId === actor.id) {
      throw createFieldError("deputyId", "deputy_is_self");
    }
    await lockOrganization(transaction);
    const [deputy] = await requireApprovers(
      transaction,
      [deputyId],
      "deputyId"
    );
    const getCalendar = await loadWorkCalendars(transaction, actor.id);
    const { timeZone } = getCalendar();
    const startsAt = max([
      context.clock.now(),
      convertToInstant(startDate, "00:00", timeZone)
    ]);
    const endsAt = convertToInstant(
      addLocalDays(endDate, 1),
      "00:00",
      timeZone
    );
    if (endsAt <= startsAt) {
      throw createFieldError("endDate", "delegation_in_past");
    }

    const previous = await deleteGrantedDelegation(transaction, actor.id);
    if (previous) publishDelegationChange(context, transaction, previous);
    const delegation = { ...input, approverId: actor.id, startsAt, endsAt };
    await insertDelegation(transaction, delegation);
    await recordDelegationChange(context, transaction, actor, delegation, {
      deputy: deputy?.name ?? null,
      startDate,
      endDate
    });
  });
}

export function removeDelegation(
  context: ServerContext,
  actor: Actor
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const parties = await deleteGrantedDelegation(transaction, actor.id);
    if (parties) {
      await recordDelegationChange(context, transaction, actor, parties, {
        deputy: null
      });
    }
  });
}
