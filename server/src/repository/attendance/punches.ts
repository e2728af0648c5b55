import type { AttendanceRecord, PunchRecord } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { buildEpochMsSql } from "./epoch";

/** Both dates are inclusive. */
export interface DateRangeFilter {
  userIds: string[];
  from: string;
  to: string;
}

type PunchRecordRow = PunchRecord & Pick<AttendanceRecord, "userId" | "date">;

export type PunchRow = PunchRecordRow &
  Pick<
    AttendanceRecord,
    "id" | "lat" | "lng" | "distanceM" | "reason" | "requestId"
  > & { timeZone: string };

const SHIFT_COLUMNS = `${buildEpochMsSql("shift_start_at")} AS shift_start_ms,
  ${buildEpochMsSql("shift_midday_at")} AS shift_midday_ms, ${buildEpochMsSql("shift_end_at")} AS shift_end_ms`;
const PUNCH_COLUMNS = `id, user_id, date, type, in_range, is_mocked, ${buildEpochMsSql("at")} AS at_ms,
  ${SHIFT_COLUMNS}, time_zone, lat, lng, distance_m, reason, request_id`;
const DATE_RANGE_CONDITION =
  "user_id = ANY($(userIds)::uuid[]) AND date BETWEEN $(from) AND $(to)";

/** Returns false if the punch's `id` or `requestId` already exists. */
export async function insertPunch(
  database: Queryable,
  punch: PunchRow
): Promise<boolean> {
  const { rowCount } = await database.result(
    `INSERT INTO attendance_punches (id, user_id, date, type, at, shift_start_at, shift_midday_at, shift_end_at,
       time_zone, lat, lng, distance_m, in_range, is_mocked, reason, request_id)
     VALUES ($(id), $(userId), $(date), $(type), $(instants:list),
       $(timeZone), $(lat), $(lng), $(distanceM), $(inRange), $(isMocked), $(reason), $(requestId))
     ON CONFLICT DO NOTHING`,
    {
      ...punch,
      instants: [
        punch.atMs,
        punch.shiftStartMs,
        punch.shiftMiddayMs,
        punch.shiftEndMs
      ].map(timeMs => new Date(timeMs))
    }
  );
  return rowCount > 0;
}

export function selectPunch(
  database: Queryable,
  id: string
): Promise<PunchRow | null> {
  return database.oneOrNone(
    `SELECT ${PUNCH_COLUMNS} FROM attendance_punches WHERE id = $(id)`,
    { id }
  );
}

/** Oldest first. */
export function selectPunches(
  database: Queryable,
  filter: DateRangeFilter
): Promise<PunchRow[]> {
  return database.any(
    `SELECT ${PUNCH_COLUMNS} FROM attendance_punches WHERE ${DATE_RANGE_CONDITION} ORDER BY at, type, id`,
    filter
  );
}

interface PunchGroup extends Omit<PunchRecordRow, "userId" | "atMs"> {
  punches: [userId: string, atMs: number][];
}

/**
 * Only what totals need: a report reads no locations. Punches that differ only in person and time share a row,
 * because decoding a row for each took longer than computing the report.
 */
export async function selectPunchRecords(
  database: Queryable,
  filter: DateRangeFilter
): Promise<PunchRecordRow[]> {
  const groups = await database.any<PunchGroup>(
    `SELECT date, type, in_range, is_mocked, ${SHIFT_COLUMNS},
       json_agg(json_build_array(user_id, ${buildEpochMsSql("at")})) AS punches
     FROM attendance_punches WHERE ${DATE_RANGE_CONDITION}
     GROUP BY date, type, in_range, is_mocked, shift_start_at, shift_midday_at, shift_end_at`,
    filter
  );
  return groups.flatMap(group =>
    group.punches.map(([userId, atMs]) => ({
      userId,
      atMs,
      date: group.date,
      type: group.type,
      inRange: group.inRange,
      isMocked: group.isMocked,
      shiftStartMs: group.shiftStartMs,
      shiftMiddayMs: group.shiftMiddayMs,
      shiftEndMs: group.shiftEndMs
    }))
  );
}
