import {
  addLocalDays,
  getLocalMonth,
  getLocalWeekday,
  getMonthDay,
  getMonthlyDate,
  getNextRuleDate,
  type Recurrence,
  type RepeatRule
} from "@chancery/shared";

const DAYS_PER_WEEK = 7;

type Pattern = Omit<Recurrence, "repeatUntil">;

/** The occurrence on `anchorDate` moves to `newDate`, and the series repeats by `rrule`. */
interface Move {
  anchorDate: string;
  newDate: string;
  rrule: RepeatRule;
}

/** From -6 to 6 days, in the direction of the move. It is 0 for a repeated request. */
function getWeekdayShift(
  { firstDate }: Pattern,
  { anchorDate, newDate }: Move
): number {
  const forwardDays =
    (getLocalWeekday(newDate) - getLocalWeekday(firstDate) + DAYS_PER_WEEK) %
    DAYS_PER_WEEK;
  return forwardDays > 0 && newDate < anchorDate
    ? forwardDays - DAYS_PER_WEEK
    : forwardDays;
}

/** A series that is edited from a later occurrence still starts on the same day, or in the same week or month. */
function getFirstDate(pattern: Pattern, move: Move, monthDay: number): string {
  const { rrule, anchorDate, newDate } = move;
  if (
    rrule === "none" ||
    anchorDate === pattern.firstDate ||
    newDate < pattern.firstDate
  ) {
    return newDate;
  }
  if (rrule === "daily") return pattern.firstDate;
  if (rrule === "weekly") {
    return addLocalDays(pattern.firstDate, getWeekdayShift(pattern, move));
  }
  const firstDate = getMonthlyDate(getLocalMonth(pattern.firstDate), monthDay);
  return pattern.rrule === "monthly"
    ? firstDate
    : getNextRuleDate({ rrule, firstDate, monthDay }, pattern.firstDate);
}

/** While the rule stays the same, a skipped week or month stays skipped. */
function moveException(
  date: string,
  pattern: Pattern,
  move: Move,
  monthDay: number
): string {
  if (move.rrule !== pattern.rrule) return date;
  if (move.rrule === "weekly") {
    return addLocalDays(date, getWeekdayShift(pattern, move));
  }
  return move.rrule === "monthly"
    ? getMonthlyDate(getLocalMonth(date), monthDay)
    : date;
}

/** Idempotent: applying the same `move` to the result changes nothing. */
export function reschedulePattern(pattern: Pattern, move: Move): Pattern {
  const { rrule, anchorDate, newDate } = move;
  const { firstDate, exceptions } = pattern;
  // This also keeps day 31 when a monthly series is edited from its occurrence on 28 February.
  if (rrule === pattern.rrule && newDate === anchorDate) {
    return { rrule, firstDate, monthDay: pattern.monthDay, exceptions };
  }

  const monthDay = getMonthDay(newDate);
  return {
    rrule,
    firstDate: getFirstDate(pattern, move, monthDay),
    monthDay,
    exceptions: exceptions.map(date =>
      moveException(date, pattern, move, monthDay)
    )
  };
}
