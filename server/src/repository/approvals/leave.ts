import type { LeaveKind, LeaveSpan } from "@chancery/shared";
import type { Queryable, Transaction } from "../../db/database";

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

export async function updateLeaveReservationEnd(
  transaction: Transaction,
  requestId: string,
  { endDate, endHalf }: LeaveSpan
): Promise<void> {
  await transaction.none(
    "UPDATE leave_reservations SET end_date = $(endDate), end_half = $(endHalf) WHERE request_id = $(requestId)",
    { requestId, endDate, endHalf }
  );
}
