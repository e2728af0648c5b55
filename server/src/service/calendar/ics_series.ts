import {
  getLocalYear,
  getMonthDay,
  listOccurrenceDates,
  type OccurrenceTimes
} from "@chancery/shared";
import { millisecondsInMinute } from "date-fns/constants";
import type { EventRow } from "../../repository/calendar/events";
import { convertMinutesToInstant } from "../../time_zones";
import {
  formatIcsTime,
  scanZoneHistory,
  type ClockChange,
  type ZoneHistory
} from "./ics_time_zone";
import { createSpan, getOccurrenceTimes, listOccurrences } from "./occurrences";

/** How far ahead a file lists what no rule can express. */
const MAX_EXPANSION_YEARS = 10;
const LONGEST_MONTH_DAYS = 31;

interface IcsSeries {
  zoneHistory: ZoneHistory;
  /** The first occurrence of `recurrenceLines`, unless none is left for them. */
  firstOccurrence: OccurrenceTimes | undefined;
  /** The RRULE and EXDATE properties. */
  recurrenceLines: string;
  /** Occurrences on which calendar programs would disagree. Each becomes an event of its own, in UTC. */
  separateOccurrences: OccurrenceTimes[];
}

/** Programs differ on a skipped or repeated time, and on the end of an event that spans the change. */
function listDatesAtClockChange(
  series: EventRow,
  { timeMs, offsetBeforeMs, offsetAfterMs }: ClockChange
): string[] {
  const marginMs = Math.abs(offsetAfterMs - offsetBeforeMs) + 1;
  return listOccurrences(
    series,
    createSpan(timeMs - marginMs, 2 * marginMs)
  ).map(({ date }) => date);
}

/** BYMONTHDAY=29 or 30 skips a shorter February, and not every program supports the BYSETPOS alternative. */
function isSkippedByRule({ rrule, monthDay }: EventRow, date: string): boolean {
  return (
    rrule === "monthly" &&
    monthDay < LONGEST_MONTH_DAYS &&
    getMonthDay(date) !== monthDay
  );
}

function formatRule({
  rrule,
  monthDay,
  repeatUntil,
  startMinute,
  timeZone
}: EventRow): string {
  const parts = [`FREQ=${rrule.toUpperCase()}`];
  if (rrule === "monthly") {
    parts.push(`BYMONTHDAY=${monthDay === LONGEST_MONTH_DAYS ? -1 : monthDay}`);
  }
  if (repeatUntil) {
    const lastStart = convertMinutesToInstant(
      repeatUntil,
      startMinute,
      timeZone
    );
    parts.push(`UNTIL=${formatIcsTime(lastStart.getTime())}Z`);
  }
  return `RRULE:${parts.join(";")}`;
}

export function convertToIcsSeries(series: EventRow, now: Date): IcsSeries {
  const { firstDate, repeatUntil, startMinute } = series;
  // ical-generator writes neither a TZID nor a VTIMEZONE for the name "UTC".
  const timeZone = series.timeZone === "UTC" ? "Etc/UTC" : series.timeZone;
  const lastExpandedYear =
    Math.max(getLocalYear(firstDate), now.getUTCFullYear()) +
    MAX_EXPANSION_YEARS;
  const lastYear = Math.min(
    lastExpandedYear,
    repeatUntil ? getLocalYear(repeatUntil) : Infinity
  );
  const zoneHistory = scanZoneHistory(
    timeZone,
    getLocalYear(firstDate) - 1,
    lastYear + 1
  );

  const clockChangeDates = new Set(
    zoneHistory.changes.flatMap(change =>
      listDatesAtClockChange(series, change)
    )
  );
  const isSeparate = (date: string): boolean =>
    clockChangeDates.has(date) || isSkippedByRule(series, date);
  const dates = listOccurrenceDates(series, firstDate, `${lastYear}-12-31`);
  const separateDates = dates.filter(isSeparate);
  const startDate = dates.find(date => !isSeparate(date));
  const exclusionLines = [...series.exceptions, ...separateDates]
    .filter(
      date => startDate && date > startDate && !isSkippedByRule(series, date)
    )
    .map(
      date =>
        `EXDATE;TZID=${timeZone}:${formatIcsTime(Date.parse(date) + startMinute * millisecondsInMinute)}`
    );
  return {
    zoneHistory,
    firstOccurrence: startDate
      ? getOccurrenceTimes(series, startDate)
      : undefined,
    recurrenceLines: [formatRule(series), ...exclusionLines].join("\n"),
    separateOccurrences: separateDates.map(date =>
      getOccurrenceTimes(series, date)
    )
  };
}
