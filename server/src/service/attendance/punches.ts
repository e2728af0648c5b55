import {
  ApiError,
  checkGeofence,
  createFieldError,
  createIdConflictError,
  getDayAbsence,
  type AttendanceRecord,
  type PunchInput,
  type PunchType
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import { selectAbsences } from "../../repository/attendance/absences";
import {
  insertPunch,
  selectPunch,
  type PunchRow
} from "../../repository/attendance/punches";
import {
  findCarriedOverClockIn,
  loadCurrentShift,
  type CurrentShift
} from "./current_shift";
import { convertToRecord } from "./days";
import type { Schedule } from "./schedule";
import { getShiftInstants } from "./shift_instants";

type PunchShift = Pick<
  PunchRow,
  "date" | "shiftStartMs" | "shiftMiddayMs" | "shiftEndMs" | "timeZone"
>;

function getPunchShift(
  currentShift: CurrentShift,
  type: PunchType
): PunchShift {
  const clockIn = findCarriedOverClockIn(currentShift);
  if (type === "out" && clockIn) {
    const { date, shiftStartMs, shiftMiddayMs, shiftEndMs, timeZone } = clockIn;
    return { date, shiftStartMs, shiftMiddayMs, shiftEndMs, timeZone };
  }
  const { period, date } = currentShift;
  const { start, midday, end } = getShiftInstants(period, date);
  return {
    date,
    shiftStartMs: start,
    shiftMiddayMs: midday,
    shiftEndMs: end,
    timeZone: period.calendar.timeZone
  };
}

/** Returns the refusal instead of throwing it, because a repeated id succeeds even if the rule has since changed. */
function buildPunch(
  currentShift: CurrentShift,
  userId: string,
  input: PunchInput
): PunchRow | ApiError {
  const { rule } = currentShift.period;
  if (!rule) {
    return new ApiError(
      409,
      "no_attendance_rule",
      `No attendance rule applies to user ${userId}`
    );
  }
  const geofence = checkGeofence(rule, input);
  if (!geofence.inRange && !input.reason) {
    return createFieldError("reason", "punch_reason_required");
  }
  return {
    ...input,
    ...geofence,
    ...getPunchShift(currentShift, input.type),
    userId,
    atMs: currentShift.nowMs,
    reason: input.reason || null,
    requestId: null
  };
}

async function findOwnRecord(
  database: Queryable,
  actor: Actor,
  schedule: Schedule,
  punchId: string
): Promise<AttendanceRecord | null> {
  const punch = await selectPunch(database, punchId);
  if (punch?.userId !== actor.id) return null;
  const day = schedule.getDay(punch.date);
  const absences = await selectAbsences(database, {
    userIds: [actor.id],
    from: day.date,
    to: day.date
  });
  return convertToRecord(punch, day, getDayAbsence(day, absences));
}

export async function createPunch(
  context: ServerContext,
  actor: Actor,
  input: PunchInput
): Promise<AttendanceRecord> {
  const currentShift = await loadCurrentShift(context, actor.id);
  const { schedule, absences } = currentShift;
  const punch = buildPunch(currentShift, actor.id, input);
  const isRefused = punch instanceof ApiError;

  if (!isRefused && (await insertPunch(context.database, punch))) {
    context.hub.publishChange([actor.id], "attendance");
    const day = schedule.getDay(punch.date);
    return convertToRecord(punch, day, getDayAbsence(day, absences));
  }
  const existingRecord = await findOwnRecord(
    context.database,
    actor,
    schedule,
    input.id
  );
  if (existingRecord) return existingRecord;
  throw isRefused ? punch : createIdConflictError(input.id);
}
