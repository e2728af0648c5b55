import { randomUUID } from "node:crypto";
import {
  DEFAULT_WORK_CALENDAR,
  type AttendanceRule,
  type AttendanceRuleInput,
  type AuditAction,
  type UnitAttendanceSettings,
  type WorkCalendar
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import {
  insertSettingVersion,
  selectSettingVersions,
  type SettingKind,
  type SettingVersion
} from "../../repository/attendance/unit_settings";
import { insertAuditEvent } from "../../repository/audit/events";
import { lockOrganization, selectUnit } from "../../repository/directory/units";
import { selectUserIdsWithinUnits } from "../../repository/directory/users";
import { assertTimeZone, convertToLocal } from "../../time_zones";
import { requireAdministeredUnit } from "../admin/scope";
import { findSettingInForce } from "./timeline";

const AUDIT_ACTIONS_BY_KIND: Record<SettingKind, AuditAction> = {
  calendar: "work_calendar_changed",
  rule: "attendance_rule_changed"
};

export async function getUnitAttendanceSettings(
  { database, clock }: ServerContext,
  actor: Actor,
  unitId: string
): Promise<UnitAttendanceSettings> {
  const { pathIds } = await requireAdministeredUnit(database, actor, unitId);
  const versions = await selectSettingVersions(database, pathIds);
  const nowMs = clock.now().getTime();
  const calendarVersion = findSettingInForce(
    versions,
    "calendar",
    pathIds,
    nowMs
  );
  const ruleVersion = findSettingInForce(versions, "rule", pathIds, nowMs);
  const calendar = calendarVersion?.value ?? DEFAULT_WORK_CALENDAR;
  return {
    today: convertToLocal(nowMs, calendar.timeZone).date,
    calendar,
    calendarUnit: calendarVersion
      ? await selectUnit(database, calendarVersion.unitId)
      : null,
    rule: ruleVersion?.value ?? null,
    ruleUnit: ruleVersion
      ? await selectUnit(database, ruleVersion.unitId)
      : null
  };
}

/** The change is in force at once. A null `value` makes the unit inherit again. */
export function changeUnitSetting(
  context: ServerContext,
  actor: Actor,
  change: Omit<SettingVersion, "effectiveMs">
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    await lockOrganization(transaction);
    const unit = await requireAdministeredUnit(
      transaction,
      actor,
      change.unitId
    );
    const now = context.clock.now();
    await insertSettingVersion(transaction, {
      ...change,
      effectiveMs: now.getTime()
    });
    await insertAuditEvent(transaction, now, {
      action: AUDIT_ACTIONS_BY_KIND[change.kind],
      actorId: actor.id,
      unitId: unit.id,
      details: { unit: unit.path, inherited: change.value === null }
    });
    const memberIds = await selectUserIdsWithinUnits(transaction, [unit.id]);
    transaction.afterCommit(() =>
      context.hub.publishChange(memberIds, "attendance")
    );
  });
}

export async function setWorkCalendar(
  context: ServerContext,
  actor: Actor,
  unitId: string,
  calendar: WorkCalendar
): Promise<WorkCalendar> {
  assertTimeZone(calendar.timeZone);
  await changeUnitSetting(context, actor, {
    unitId,
    kind: "calendar",
    value: calendar
  });
  return calendar;
}

export async function setAttendanceRule(
  context: ServerContext,
  actor: Actor,
  unitId: string,
  input: AttendanceRuleInput
): Promise<AttendanceRule> {
  const rule = { id: randomUUID(), unitId, ...input };
  await changeUnitSetting(context, actor, {
    unitId,
    kind: "rule",
    value: rule
  });
  return rule;
}
