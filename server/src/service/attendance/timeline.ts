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

  const periods = startTimes.map((fromMs, index) => {
    const { unitPathIds = [], isActive = false } =
      memberships.findLast(membership => membership.effectiveMs <= fromMs) ??
      {};
    return {
      fromMs,
      toMs: startTimes[index + 1] ?? Infinity,
      unitPathIds,
      isActive,
      rule:
        findSettingInForce(versions, "rule", unitPathIds, fromMs)?.value ??
        null,
      calendar: findSettingInForce(versions, "calendar", unitPathIds, fromMs)
        ?.value
    };
  });

  // No day was judged before the first setting, so a first calendar extends backwards, as backdated leave needs.
  const firstConfigured = periods.find(
    period => period.calendar ?? period.rule
  );
  return periods.map(period => {
    const source =
      firstConfigured && period.fromMs < firstConfigured.fromMs
        ? firstConfigured
        : period;
    return { ...period, calendar: source.calendar ?? DEFAULT_WORK_CALENDAR };
  });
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
