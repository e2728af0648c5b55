import {
  leaveKindSchema,
  type AllowanceCount,
  type LeaveAllowance,
  type LeaveKind,
  type LeaveSpan
} from "@chancery/shared";
import type { Queryable, Transaction } from "../../db/database";
import { USERS_WITH_UNITS } from "../directory/users";

export interface LeaveReservation extends LeaveSpan {
  kind: LeaveKind;
  isApproved: boolean;
}

/** Serializes one person's leave submissions until the transaction ends. */
export async function lockLeaveOfUser(
  transaction: Transaction,
  userId: string
): Promise<void> {
  await transaction.one(
    "SELECT pg_advisory_xact_lock(hashtext('leave'), hashtext($(userId)))",
    { userId }
  );
}

/** Leave that ends in `fromYear` or later. */
export function selectLeaveReservations(
  database: Queryable,
  userId: string,
  fromYear: number
): Promise<LeaveReservation[]> {
  return database.any(
    `SELECT kind, start_date, start_half, end_date, end_half, status = 'approved' AS is_approved
     FROM leave_reservations JOIN approval_requests ON approval_requests.id = request_id
     WHERE user_id = $(userId) AND end_date >= make_date($(fromYear), 1, 1)`,
    { userId, fromYear }
  );
}

export async function insertLeaveReservation(
  transaction: Transaction,
  reservation: LeaveSpan & {
    requestId: string;
    userId: string;
    kind: LeaveKind;
  }
): Promise<void> {
  await transaction.none(
    `INSERT INTO leave_reservations (request_id, user_id, kind, start_date, start_half, end_date, end_half)
     VALUES ($(requestId), $(userId), $(kind), $(startDate), $(startHalf), $(endDate), $(endHalf))`,
    reservation
  );
}

export async function deleteLeaveReservation(
  transaction: Transaction,
  requestId: string
): Promise<void> {
  await transaction.none(
    "DELETE FROM leave_reservations WHERE request_id = $(requestId)",
    { requestId }
  );
}

export function selectLeaveAllowances(
  database: Queryable,
  userId: string
): Promise<LeaveAllowance[]> {
  return database.any(
    "SELECT kind, from_year, days FROM leave_allowances WHERE user_id = $(userId) ORDER BY from_year, kind",
    { userId }
  );
}

export async function upsertLeaveAllowances(
  transaction: Transaction,
  userIds: string[],
  allowance: LeaveAllowance
): Promise<void> {
  await transaction.none(
    `INSERT INTO leave_allowances (user_id, kind, from_year, days)
     SELECT user_id, $(kind), $(fromYear), $(days)::real FROM unnest($(userIds)::uuid[]) user_id ORDER BY user_id
     ON CONFLICT (user_id, kind, from_year) DO UPDATE SET days = excluded.days`,
    { userIds, ...allowance }
  );
}

/** Counts the active users of a unit and its descendants, for every kind of leave. */
export function selectAllowanceCounts(
  database: Queryable,
  unitId: string,
  year: number
): Promise<AllowanceCount[]> {
  return database.any(
    `WITH members AS (
       SELECT users.id FROM ${USERS_WITH_UNITS}
       WHERE units.path_ids @> ARRAY[$(unitId)::uuid] AND users.status = 'active'
     ), limited AS (
       SELECT kind, days, count(*) AS member_count FROM (
         SELECT DISTINCT ON (user_id, kind) kind, days FROM leave_allowances JOIN members ON members.id = user_id
         WHERE from_year <= $(year) ORDER BY user_id DESC, kind DESC, from_year DESC
       ) effective WHERE days IS NOT NULL GROUP BY kind, days
     ), unlimited AS (
       SELECT kind, NULL::real, ((SELECT count(*) FROM members) - coalesce(sum(member_count), 0))::bigint AS member_count
       FROM unnest($(kinds)) kind LEFT JOIN limited USING (kind) GROUP BY kind
     )
     SELECT * FROM limited UNION ALL SELECT * FROM unlimited WHERE member_count > 0 ORDER BY kind, days`,
    { unitId, year, kinds: leaveKindSchema.options }
  );
}
