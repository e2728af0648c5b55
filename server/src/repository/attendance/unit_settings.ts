import type { AttendanceRule, WorkCalendar } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { buildEpochMsSql } from "./epoch";

export interface UnitSettings {
  calendar: WorkCalendar;
  rule: AttendanceRule;
}
export type SettingKind = keyof UnitSettings;

export interface SettingVersion<Kind extends SettingKind = SettingKind> {
  unitId: string;
  kind: Kind;
  effectiveMs: number;
  /** Null makes the unit inherit again. */
  value: UnitSettings[Kind] | null;
}

/** Oldest first. */
export function selectSettingVersions(
  database: Queryable,
  unitIds: string[]
): Promise<SettingVersion[]> {
  return database.any(
    `SELECT unit_id, kind, ${buildEpochMsSql("effective_at")} AS effective_ms, value
     FROM unit_setting_versions WHERE unit_id = ANY($(unitIds)::uuid[]) ORDER BY id`,
    { unitIds }
  );
}

export async function insertSettingVersion(
  transaction: Queryable,
  version: SettingVersion
): Promise<void> {
  await transaction.none(
    `INSERT INTO unit_setting_versions (unit_id, kind, effective_at, value)
     VALUES ($(unitId), $(kind), $(effectiveAt), $(value))`,
    { ...version, effectiveAt: new Date(version.effectiveMs) }
  );
}
