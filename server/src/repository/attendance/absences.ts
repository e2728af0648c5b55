import type { Absence } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import type { DateRangeFilter } from "./punches";

type UserAbsence = Absence & { userId: string };

export async function insertAbsence(
  transaction: Queryable,
  absence: UserAbsence & { requestId: string }
): Promise<void> {
  await transaction.none(
    `INSERT INTO attendance_absences (request_id, user_id, kind, start_date, start_half, end_date, end_half)
     VALUES ($(requestId), $(userId), $(kind), $(first.date), $(first.half), $(last.date), $(last.half))
     ON CONFLICT DO NOTHING`,
    absence
  );
}

export async function deleteAbsence(
  transaction: Queryable,
  requestId: string
): Promise<void> {
  await transaction.none(
    "DELETE FROM attendance_absences WHERE request_id = $(requestId)",
    { requestId }
  );
}

export function selectAbsences(
  database: Queryable,
  filter: DateRangeFilter
): Promise<UserAbsence[]> {
  return database.any(
    `SELECT user_id, kind, json_build_object('date', start_date, 'half', start_half) AS first,
       json_build_object('date', end_date, 'half', end_half) AS last
     FROM attendance_absences
     WHERE user_id = ANY($(userIds)::uuid[]) AND end_date >= $(from) AND start_date <= $(to)`,
    filter
  );
}
