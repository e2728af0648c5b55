import {
  DEFAULT_WORK_CALENDAR,
  type AttendanceRule,
  type WorkCalendar
} from "@chancery/shared";
import type { MembershipVersion } from "../../repository/attendance/memberships";
import type {
  SettingKind,
  SettingVersion
} from "../../repository/attendance/unit_settings";

/** An interval `[fromMs, toMs)` in which a person's unit, status, calendar and rule are constant. */
export interface Period {
  fromMs: number;
  toMs: number;
  unitPathIds: string[];
  isActive: boolean;
  calendar: WorkCalendar;
  rule: AttendanceRule | null;
}

/** Consecutive periods that cover all time. The first is the time before the account existed. */
export type Timeline = Period[];

/** The version in force at `timeMs` in the last unit of `unitPathIds`, or else in its nearest ancestor. */
export function findSettingInForce<Kind extends SettingKind>(
  versions: SettingVersion[],
  kind: Kind,
  unitPathIds: string[],
  timeMs: number
): SettingVersion<Kind> | undefined {
  return unitPathIds
    .map(unitId =>
      versions.findLast(
        (version): version is SettingVersion<Kind> =>
          version.kind === kind &&
          version.unitId === unitId &&
          version.effectiveMs <= timeMs
      )
    )
    .findLast(version => version?.value);
}

export function buildTimeline(
  memberships: MembershipVersion[],
  allVersions: SettingVersion[]
): Timeline {
  const unitIds = new Set(
    memberships.flatMap(membership => membership.unitPathIds)
  );
  const versions = allVersions.filter(version => unitIds.has(version.unitId));
  const changeTimes = [...memberships, ...versions].map(
    change => change.effectiveMs
  );
  const startTimes = [
    -Infinity,
    ...new Set(changeTimes.sort((first, second) => first - second))
  ];

  const timeline: Timeline = [];
  for (const fromMs of startTimes.reverse()) {
    const nextPeriod = timeline[0];
    const { unitPathIds = [], isActive = false } =
      memberships.findLast(membership => membership.effectiveMs <= fromMs) ??
      {};
    const rule =
      findSettingInForce(versions, "rule", unitPathIds, fromMs)?.value ?? null;
    // Without a rule no day was judged, so the first calendar can extend backwards, which backdated leave needs.
    const fallbackCalendar =
      nextPeriod && !rule ? nextPeriod.calendar : DEFAULT_WORK_CALENDAR;
    timeline.unshift({
      fromMs,
      toMs: nextPeriod?.fromMs ?? Infinity,
      unitPathIds,
      isActive,
      rule,
      calendar:
        findSettingInForce(versions, "calendar", unitPathIds, fromMs)?.value ??
        fallbackCalendar
    });
  }
  return timeline;
}

/** The first period that lasts beyond the time that `getTimeMs` computes for it. */
export function findPeriod(
  timeline: Timeline,
  getTimeMs: (period: Period) => number
): Period {
  const period = timeline.find(
    candidate => candidate.toMs > getTimeMs(candidate)
  );
  if (!period) throw new Error("timeline has no open-ended period");
  return period;
}
