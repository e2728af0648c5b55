import {
  ATTENDANCE_FIGURES,
  type AbsenceKind,
  type AttendanceTotals,
  type DayAbsence
} from "./day-schemas";
import type { PunchResult, PunchType } from "./schemas";
import { isHalfDayBetween, type DayHalf, type HalfDay } from "./work-calendar";

const LATE_GRACE_SECONDS = 60;

/** Approved leave or a trip. Both ends are inclusive. */
export interface Absence {
  kind: AbsenceKind;
  first: HalfDay;
  last: HalfDay;
}

export interface DayPlan {
  date: string;
  isWorkingDay: boolean;
  /** Whether the account was active when the shift ended. */
  isActive: boolean;
  /** A working day on which the account was active and had a rule throughout the shift. */
  isRequired: boolean;
  closeMs: number;
}

/** A punch, with the shift that was in force when it was made. */
export interface PunchRecord {
  type: PunchType;
  atMs: number;
  shiftStartMs: number;
  shiftMiddayMs: number;
  shiftEndMs: number;
  inRange: boolean;
  isMocked: boolean;
}

/** Only an active account's working day has absences. Leave taken during a trip counts as leave. */
export function getDayAbsence(
  { date, isWorkingDay, isActive }: DayPlan,
  absences: Absence[]
): DayAbsence {
  function getKind(half: DayHalf): AbsenceKind | null {
    const kinds = absences
      .filter(({ first, last }) =>
        isHalfDayBetween({ date, half }, first, last)
      )
      .map(absence => absence.kind);
    return kinds.includes("leave") ? "leave" : (kinds[0] ?? null);
  }
  if (!isWorkingDay || !isActive) return { morning: null, afternoon: null };
  return { morning: getKind("morning"), afternoon: getKind("afternoon") };
}

/** Lateness is measured in whole seconds, as the punch's time is displayed. */
export function getPunchResult(
  punch: PunchRecord,
  plan: DayPlan,
  { morning, afternoon }: DayAbsence
): PunchResult {
  if (!plan.isWorkingDay || (morning && afternoon)) return "normal";
  if (punch.type === "out") {
    const dueMs = afternoon ? punch.shiftMiddayMs : punch.shiftEndMs;
    return punch.atMs < dueMs ? "early" : "normal";
  }
  const dueMs = morning ? punch.shiftMiddayMs : punch.shiftStartMs;
  return Math.floor((punch.atMs - dueMs) / 1000) > LATE_GRACE_SECONDS
    ? "late"
    : "normal";
}

/** `punches` is oldest first. A clock-out that precedes every clock-in does not end the day's work. */
export function findCountedPunches<Punch extends { type: PunchType }>(
  punches: Punch[]
): Record<PunchType, Punch | undefined> {
  const types = punches.map(punch => punch.type);
  const inIndex = types.indexOf("in");
  const outIndex = types.lastIndexOf("out");
  return {
    in: punches[inIndex],
    out: outIndex > inIndex ? punches[outIndex] : undefined
  };
}

function countAbsenceDays(
  { morning, afternoon }: DayAbsence,
  kind: AbsenceKind
): number {
  return (morning === kind ? 0.5 : 0) + (afternoon === kind ? 0.5 : 0);
}

export function computeDayFigures(
  plan: DayPlan,
  absence: DayAbsence,
  punches: PunchRecord[],
  nowMs: number
): AttendanceTotals {
  const counted = findCountedPunches(
    [...punches].sort(
      (first, second) =>
        first.atMs - second.atMs || first.type.localeCompare(second.type)
    )
  );
  const hasResult = (
    punch: PunchRecord | undefined,
    result: PunchResult
  ): boolean =>
    punch !== undefined && getPunchResult(punch, plan, absence) === result;
  const isFinished = nowMs >= plan.closeMs;
  const leave = countAbsenceDays(absence, "leave");
  const trip = countAbsenceDays(absence, "trip");
  const dueDays = plan.isWorkingDay ? 1 - leave - trip : 0;
  const present = counted.in ? dueDays : 0;
  return {
    workingDays: plan.isRequired ? 1 : present + leave + trip,
    present,
    leave,
    trip,
    missing: plan.isRequired && isFinished ? dueDays - present : 0,
    late: Number(hasResult(counted.in, "late")),
    early: Number(hasResult(counted.out, "early")),
    noClockOut: Number(isFinished && present > 0 && !counted.out),
    outOfRange: Number(punches.some(punch => !punch.inRange)),
    mocked: Number(punches.some(punch => punch.isMocked)),
    restDaysWorked: Number(!plan.isWorkingDay && counted.in !== undefined)
  };
}

export function sumAttendanceTotals(
  parts: AttendanceTotals[]
): AttendanceTotals {
  const entries = ATTENDANCE_FIGURES.map(figure => [
    figure,
    parts.reduce((sum, part) => sum + part[figure], 0)
  ]);
  return Object.fromEntries(entries) as AttendanceTotals;
}
