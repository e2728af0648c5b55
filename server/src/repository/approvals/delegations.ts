import type { Delegation, DelegationInput } from "@chancery/shared";
import type { Queryable, Transaction } from "../../db/database";
import { buildUserSummarySql, USERS_WITH_UNITS } from "../directory/users";

export interface DelegationParties {
  approverId: string;
  deputyId: string;
}

/** Current and future delegations in which the user is either party. */
export function selectDelegations(
  database: Queryable,
  userId: string,
  now: Date
): Promise<Delegation[]> {
  return database.any(
    `SELECT ${buildUserSummarySql("approver_id")} AS approver, ${buildUserSummarySql("deputy_id")} AS deputy,
       start_date, end_date, period @> $(now)::timestamptz AS is_active
     FROM approval_delegations
     WHERE (approver_id = $(userId) OR deputy_id = $(userId)) AND upper(period) > $(now)
     ORDER BY start_date, approver_id`,
    { userId, now }
  );
}

export async function insertDelegation(
  transaction: Transaction,
  delegation: DelegationInput & {
    approverId: string;
    startsAt: Date;
    endsAt: Date;
  }
): Promise<void> {
  await transaction.none(
    `INSERT INTO approval_delegations (approver_id, deputy_id, start_date, end_date, period)
     VALUES ($(approverId), $(deputyId), $(startDate), $(endDate), tstzrange($(startsAt), $(endsAt)))`,
    delegation
  );
}

export function deleteGrantedDelegation(
  transaction: Transaction,
  approverId: string
): Promise<DelegationParties | null> {
  return transaction.oneOrNone(
    "DELETE FROM approval_delegations WHERE approver_id = $(approverId) RETURNING approver_id, deputy_id",
    { approverId }
  );
}

export function deleteReceivedDelegations(
  transaction: Transaction,
  deputyId: string
): Promise<DelegationParties[]> {
  return transaction.any(
    "DELETE FROM approval_delegations WHERE deputy_id = $(deputyId) RETURNING approver_id, deputy_id",
    { deputyId }
  );
}

/** Replaces the deputy in unexpired delegations of approvers in `withinUnitId` and its descendants. */
export function reassignReceivedDelegations(
  transaction: Transaction,
  change: { deputyId: string; successorId: string; withinUnitId: string },
  now: Date
): Promise<DelegationParties[]> {
  return transaction.any(
    `UPDATE approval_delegations SET deputy_id = $(successorId), period = period * tstzrange($(now), NULL)
     FROM ${USERS_WITH_UNITS}
     WHERE deputy_id = $(deputyId) AND upper(period) > $(now) AND approver_id <> $(successorId)
       AND users.id = approver_id AND units.path_ids @> ARRAY[$(withinUnitId)::uuid]
     RETURNING approver_id, deputy_id`,
    { ...change, now }
  );
}
