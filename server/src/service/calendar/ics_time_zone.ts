import {
  getLastDateOfMonth,
  getLocalMonth,
  getLocalWeekday,
  getMonthDay,
  groupBy
} from "@chancery/shared";
import { millisecondsInWeek } from "date-fns/constants";
import { getOffsetMs } from "../../time_zones";

// Derives a VTIMEZONE from the zone data that also expands events, so the two cannot disagree.

const WEEKDAY_CODES = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"];

export interface ClockChange {
  timeMs: number;
  offsetBeforeMs: number;
  offsetAfterMs: number;
}

export interface ZoneHistory {
  timeZone: string;
  firstYear: number;
  lastYear: number;
  changes: ClockChange[];
}

/** Bisects a range whose two ends have different offsets. */
function findClockChange(
  timeZone: string,
  fromMs: number,
  toMs: number
): ClockChange {
  const offsetBeforeMs = getOffsetMs(timeZone, fromMs);
  let [lowMs, highMs] = [fromMs, toMs];
  while (highMs - lowMs > 1) {
    const middleMs = Math.floor((lowMs + highMs) / 2);
    if (getOffsetMs(timeZone, middleMs) === offsetBeforeMs) lowMs = middleMs;
    else highMs = middleMs;
  }
  return {
    timeMs: highMs,
    offsetBeforeMs,
    offsetAfterMs: getOffsetMs(timeZone, highMs)
  };
}

/** `tzScan` of @date-fns/tz is exact only to the hour, and zones such as Adelaide change on the half hour. */
export function scanZoneHistory(
  timeZone: string,
  firstYear: number,
  lastYear: number
): ZoneHistory {
  const changes: ClockChange[] = [];
  for (
    let fromMs = Date.UTC(firstYear);
    fromMs < Date.UTC(lastYear + 1);
    fromMs += millisecondsInWeek
  ) {
    const toMs = fromMs + millisecondsInWeek;
    if (getOffsetMs(timeZone, fromMs) !== getOffsetMs(timeZone, toMs)) {
      changes.push(findClockChange(timeZone, fromMs, toMs));
    }
  }
  return { timeZone, firstYear, lastYear, changes };
}

/** Formats the UTC fields of `timeMs` as `yyyyMMddTHHmmss`. */
export function formatIcsTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 19).replace(/[-:]/g, "");
}

function formatOffset(offsetMs: number): string {
  return (
    (offsetMs < 0 ? "-" : "+") + formatIcsTime(Math.abs(offsetMs)).slice(9, 13)
  );
}

function formatObservance(
  { timeMs, offsetBeforeMs, offsetAfterMs }: ClockChange,
  rule?: string
): string[] {
  const type = offsetAfterMs > offsetBeforeMs ? "DAYLIGHT" : "STANDARD";
  return [
    `BEGIN:${type}`,
    `DTSTART:${formatIcsTime(timeMs + offsetBeforeMs)}`,
    `TZOFFSETFROM:${formatOffset(offsetBeforeMs)}`,
    `TZOFFSETTO:${formatOffset(offsetAfterMs)}`,
    ...(rule ? [rule] : []),
    `END:${type}`
  ];
}

/** The yearly rules that yield the date of a change, such as the last and the fourth Sunday of March. */
function listYearlyRules({ timeMs, offsetBeforeMs }: ClockChange): string[] {
  const wallClock = new Date(timeMs + offsetBeforeMs);
  const date = wallClock.toISOString().slice(0, 10);
  const weekNumber = Math.ceil(getMonthDay(date) / 7);
  const isLastWeek =
    getMonthDay(date) + 7 >
    getMonthDay(getLastDateOfMonth(getLocalMonth(date)));
  const weekday = WEEKDAY_CODES[getLocalWeekday(date) - 1];
  return (isLastWeek ? [-1, weekNumber] : [weekNumber]).map(
    position =>
      `RRULE:FREQ=YEARLY;BYMONTH=${wallClock.getUTCMonth() + 1};BYDAY=${position}${weekday}`
  );
}

/** `changes` share their offsets and time of day. They become one rule if it holds in every year. */
function formatSimilarChanges(
  changes: ClockChange[],
  yearCount: number
): string[] {
  const [firstChange] = changes;
  if (firstChange && changes.length === yearCount) {
    const rule = listYearlyRules(firstChange).find(candidate =>
      changes.every(change => listYearlyRules(change).includes(candidate))
    );
    if (rule) return formatObservance(firstChange, rule);
  }
  return changes.flatMap(change => formatObservance(change));
}

/** Defines every offset from the end of `firstYear` to the end of `lastYear`. */
export function formatVTimeZone({
  timeZone,
  firstYear,
  lastYear,
  changes
}: ZoneHistory): string {
  const startMs = Date.UTC(firstYear);
  const offsetMs = getOffsetMs(timeZone, startMs);
  const hasChangeInFirstYear = changes.some(
    ({ timeMs }) => timeMs < Date.UTC(firstYear + 1)
  );
  const groups = groupBy(changes, ({ timeMs, offsetBeforeMs, offsetAfterMs }) =>
    [offsetBeforeMs, offsetAfterMs, formatIcsTime(timeMs).slice(9)].join()
  );
  return [
    "BEGIN:VTIMEZONE",
    `TZID:${timeZone}`,
    ...(hasChangeInFirstYear
      ? []
      : formatObservance({
          timeMs: startMs,
          offsetBeforeMs: offsetMs,
          offsetAfterMs: offsetMs
        })),
    ...[...groups.values()].flatMap(group =>
      formatSimilarChanges(group, lastYear - firstYear + 1)
    ),
    "END:VTIMEZONE"
  ].join("\n");
}
