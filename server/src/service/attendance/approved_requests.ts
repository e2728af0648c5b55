import { randomUUID } from "node:crypto";
import {
  addLocalDays,
  createFieldError,
  type HalfDay,
  type PunchCorrection
} from "@chancery/shared";
import type { ServerContext } from "../../context";
import type { Queryable, Transaction } from "../../db/database";
import {
  deleteAbsence,
  insertAbsence
} from "../../repository/attendance/absences";
import { insertPunch } from "../../repository/attendance/punches";
import { convertToInstant } from "../../time_zones";
import { loadSchedule, type ScheduledDay } from "./schedule";

// Each `record…` function runs in the transaction of the final approval, and is idempotent by `requestId`.

interface ApprovedRequest {
  requestId: string;
  userId: string;
}

function publishAfterCommit(
  context: ServerContext,
  transaction: Transaction,
  userId: string
): void {
  transaction.afterCommit(() =>
    context.hub.publishChange([userId], "attendance")
  );
}

/** `halfDays` is in order. The leave also covers any day between them that later becomes a working day. */
export async function recordApprovedLeave(
  context: ServerContext,
  transaction: Transaction,
  { requestId, userId, halfDays }: ApprovedRequest & { halfDays: HalfDay[] }
): Promise<void> {
  const first = halfDays[0];
  const last = halfDays.at(-1);
  if (!first || !last) return;
  await insertAbsence(transaction, {
    requestId,
    userId,
    kind: "leave",
    first,
    last
  });
  publishAfterCommit(context, transaction, userId);
}

/** `start` and `end` are inclusive local dates. */
export async function recordApprovedTrip(
  context: ServerContext,
  transaction: Transaction,
  {
    requestId,
    userId,
    start,
    end
  }: ApprovedRequest & { start: string; end: string }
): Promise<void> {
  await insertAbsence(transaction, {
    requestId,
    userId,
    kind: "trip",
    first: { date: start, half: "morning" },
    last: { date: end, half: "afternoon" }
  });
  publishAfterCommit(context, transaction, userId);
}

export async function removeApprovedAbsence(
  context: ServerContext,
  transaction: Transaction,
  { requestId, userId }: ApprovedRequest
): Promise<void> {
  await deleteAbsence(transaction, requestId);
  publishAfterCommit(context, transaction, userId);
}

/** A shift's day can span midnight, so `time` may fall on the calendar date before or after `date`. */
function getCorrectionTimeMs(
  { shift, period }: ScheduledDay,
  { date, type, time }: PunchCorrection
): number {
  const candidates = [-1, 0, 1].map(dayOffset =>
    convertToInstant(
      addLocalDays(date, dayOffset),
      time,
      period.calendar.timeZone
    ).getTime()
  );
  return type === "in"
    ? Math.min(...candidates.filter(timeMs => timeMs >= shift.open))
    : Math.max(...candidates.filter(timeMs => timeMs < shift.close));
}

/** Throws a 400 for `formData.date` or `formData.time`. */
export async function assertCorrectionAcceptable(
  context: ServerContext,
  database: Queryable,
  userId: string,
  correction: PunchCorrection
): Promise<void> {
  const day = (await loadSchedule(database, userId)).getDay(correction.date);
  if (!day.period.rule || !day.period.isActive) {
    throw createFieldError("formData.date", "correction_without_rule");
  }
  if (getCorrectionTimeMs(day, correction) > context.clock.now().getTime()) {
    throw createFieldError("formData.time", "correction_in_future");
  }
}

/** Adds a punch. The original records stay. */
export async function recordApprovedCorrection(
  context: ServerContext,
  transaction: Transaction,
  { requestId, userId, ...correction }: ApprovedRequest & PunchCorrection
): Promise<void> {
  const day = (await loadSchedule(transaction, userId)).getDay(correction.date);
  await insertPunch(transaction, {
    id: randomUUID(),
    userId,
    requestId,
    date: correction.date,
    type: correction.type,
    reason: correction.reason,
    atMs: getCorrectionTimeMs(day, correction),
    shiftStartMs: day.shift.start,
    shiftMiddayMs: day.shift.midday,
    shiftEndMs: day.shift.end,
    timeZone: day.period.calendar.timeZone,
    lat: null,
    lng: null,
    distanceM: null,
    inRange: true,
    isMocked: false
  });
  publishAfterCommit(context, transaction, userId);
}
