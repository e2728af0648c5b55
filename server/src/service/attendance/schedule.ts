import {
  groupBy,
  isWorkingDay,
  type DayPlan,
  type ShiftBounds,
  type WorkCalendar
} from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { selectMembershipVersions } from "../../repository/attendance/memberships";
import { selectSettingVersions } from "../../repository/attendance/unit_settings";
import { getShiftInstants } from "./shift_instants";
import {
  buildTimeline,
  findPeriod,
  type Period,
  type Timeline
} from "./timeline";

const MAX_ZONE_OFFSET_MS = 24 * 60 * 60_000;

export interface ScheduledDay extends DayPlan {
  period: Period;
  /** The units whose reports include this day. */
  unitPathIds: string[];
  /** In milliseconds since the epoch. */
  shift: ShiftBounds;
}

function isDueInPeriod(period: Period, date: string): boolean {
  return (
    period.isActive &&
    period.rule !== null &&
    isWorkingDay(period.calendar, date) &&
    getShiftInstants(period, date).start < period.toMs
  );
}

/** The periods that can affect `date` or a later one. */
function listPeriodsFrom(timeline: Timeline, date: string): Timeline {
  const earliestMs = Date.parse(date) - MAX_ZONE_OFFSET_MS;
  return timeline.filter(({ toMs }) => toMs > earliestMs);
}

/** A date is governed by the period in which its shift ended, so no later change can affect it. */
function planDay(timeline: Timeline, date: string): ScheduledDay {
  const periods = listPeriodsFrom(timeline, date);
  const period = findPeriod(
    periods,
    candidate => getShiftInstants(candidate, date).end
  );
  const shift = getShiftInstants(period, date);
  const periodsDuringShift = periods.filter(
    ({ fromMs, toMs }) => fromMs < shift.end && toMs > shift.start
  );
  const firstPeriodInUnit = periods.find(
    ({ toMs, unitPathIds }) => toMs >= period.toMs && unitPathIds.length > 0
  );
  return {
    date,
    period,
    unitPathIds: firstPeriodInUnit?.unitPathIds ?? [],
    shift,
    closeMs: shift.close,
    isActive: period.isActive,
    isWorkingDay: isWorkingDay(period.calendar, date),
    isRequired: [period, ...periodsDuringShift].every(candidate =>
      isDueInPeriod(candidate, date)
    )
  };
}

/** What was, is and will be expected of a person on each date. */
export class Schedule {
  private readonly timeline: Timeline;

  constructor(timeline: Timeline) {
    this.timeline = timeline;
  }

  getPeriod(timeMs: number): Period {
    return findPeriod(this.timeline, () => timeMs);
  }

  getDay(date: string): ScheduledDay {
    return planDay(this.timeline, date);
  }

  /** Schedules with the same key plan `date` and every later one alike. */
  getCacheKey(date: string): string {
    return JSON.stringify(
      listPeriodsFrom(this.timeline, date).map(
        ({ fromMs: _fromMs, ...period }) => period
      )
    );
  }
}

/** Returns a lookup by user id. */
export async function loadSchedules(
  database: Queryable,
  userIds: string[]
): Promise<(userId: string) => Schedule> {
  const memberships = await selectMembershipVersions(database, userIds);
  const unitIds = new Set(
    memberships.flatMap(membership => membership.unitPathIds)
  );
  const versions = await selectSettingVersions(database, [...unitIds]);
  const membershipsByUserId = groupBy(
    memberships,
    membership => membership.userId
  );
  return userId =>
    new Schedule(
      buildTimeline(membershipsByUserId.get(userId) ?? [], versions)
    );
}

export async function loadSchedule(
  database: Queryable,
  userId: string
): Promise<Schedule> {
  const getSchedule = await loadSchedules(database, [userId]);
  return getSchedule(userId);
}

/**
 * Returns a lookup of the user's work calendar by local date: the one that governed a past date,
 * and the current one for later dates or without a date.
 */
export async function loadWorkCalendars(
  database: Queryable,
  userId: string
): Promise<(date?: string) => WorkCalendar> {
  const schedule = await loadSchedule(database, userId);
  return date =>
    (date ? schedule.getDay(date).period : schedule.getPeriod(Number.MAX_VALUE))
      .calendar;
}
