import {
  addLocalDays,
  findCountedPunches,
  type Absence
} from "@chancery/shared";
import { millisecondsInDay } from "date-fns/constants";
import type { ServerContext } from "../../context";
import { selectAbsences } from "../../repository/attendance/absences";
import {
  selectPunches,
  type PunchRow
} from "../../repository/attendance/punches";
import { loadSchedule, type Schedule } from "./schedule";
import { getShiftDate } from "./shift_instants";
import type { Period } from "./timeline";

export interface CurrentShift {
  nowMs: number;
  schedule: Schedule;
  period: Period;
  /** The date to which a clock-in belongs now. */
  date: string;
  /** Of `date` and the date before. */
  punches: PunchRow[];
  absences: Absence[];
}

export async function loadCurrentShift(
  { database, clock }: ServerContext,
  userId: string
): Promise<CurrentShift> {
  const nowMs = clock.now().getTime();
  const schedule = await loadSchedule(database, userId);
  const period = schedule.getPeriod(nowMs);
  const date = getShiftDate(period, nowMs);
  const filter = { userIds: [userId], from: addLocalDays(date, -1), to: date };
  const [punches, absences] = await Promise.all([
    selectPunches(database, filter),
    selectAbsences(database, filter)
  ]);
  return { nowMs, schedule, period, date, punches, absences };
}

function findClockIn(punches: PunchRow[], date: string): PunchRow | undefined {
  return findCountedPunches(punches.filter(punch => punch.date === date)).in;
}

/**
 * The clock-in of an earlier shift that a clock-out now would end: a shift that was over before the rule
 * changed, or the previous date's until halfway to its next start.
 */
export function findCarriedOverClockIn({
  nowMs,
  period,
  date,
  punches
}: CurrentShift): PunchRow | undefined {
  const clockIn = findClockIn(punches, date);
  if (clockIn) {
    const hasEndedBeforeChange =
      clockIn.atMs < clockIn.shiftEndMs && clockIn.shiftEndMs <= period.fromMs;
    return hasEndedBeforeChange ? clockIn : undefined;
  }
  const previousClockIn = findClockIn(punches, addLocalDays(date, -1));
  if (!previousClockIn) return undefined;
  const nextStartMs = previousClockIn.shiftStartMs + millisecondsInDay;
  return nowMs < (previousClockIn.shiftEndMs + nextStartMs) / 2
    ? previousClockIn
    : undefined;
}
