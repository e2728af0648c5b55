import { randomUUID } from "node:crypto";
import {
  splitIntoBatches,
  UNIT_PATH_SEPARATOR,
  type ErrorCode,
  type Member,
  type StaffField
} from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import { selectMembersByLogins } from "../../repository/admin/members";
import type { StaffFile } from "../../spreadsheets/read_staff_file";
import { normalizeCellText } from "../../spreadsheets/sheet_rows";
import type { StaffRow, StaffRowError } from "../../spreadsheets/staff_rows";
import { findMemberConflicts } from "../admin/member_conflicts";
import {
  listChangedFields,
  type MemberFields,
  type MemberUpdate
} from "../admin/member_edits";
import { assertUnitCapacity } from "../admin/units";
import { loadUnitPathIndex, type UnitPathIndex } from "./unit_paths";

/** Small enough that planning one batch does not delay other requests. */
const BATCH_SIZE = 1000;
const NEW_MEMBER_FIELDS = ["name", "email", "unit"] as const;

export interface ImportPlan {
  additions: (MemberFields & { source: StaffRow })[];
  updates: (MemberUpdate & { source: StaffRow })[];
  unchangedCount: number;
  errors: StaffRowError[];
  units: UnitPathIndex;
}

function createRowError(
  source: StaffRow,
  field: StaffField,
  code: ErrorCode
): StaffRowError {
  const value =
    field === "unit" ? source.unit?.join(UNIT_PATH_SEPARATOR) : source[field];
  return { row: source.row, field, code, value: value ?? "" };
}

/** Keeps the stored text if the cell differs from it only by what reading a cell normalizes. */
function mergeText(storedText: string, cellText = storedText): string {
  return cellText === storedText || cellText === normalizeCellText(storedText)
    ? storedText
    : cellText;
}

/** An address in another letter case, or one that already awaits confirmation, is not a change. */
function mergeEmail({ email, pendingEmail }: Member, cellText = email): string {
  const isKnown = [email, pendingEmail].some(
    address => address?.toLowerCase() === cellText.toLowerCase()
  );
  return isKnown ? email : cellText;
}

function planUpdate(
  plan: ImportPlan,
  source: StaffRow,
  previous: Member,
  unitId = previous.unitId
): void {
  const next = {
    id: previous.id,
    workId: previous.workId,
    name: mergeText(previous.name, source.name),
    email: mergeEmail(previous, source.email),
    unitId,
    title: mergeText(previous.title, source.title),
    phone: mergeText(previous.phone, source.phone),
    role: source.role ?? previous.role,
    status: source.status ?? previous.status
  };
  if (listChangedFields({ previous, next }).length === 0) plan.unchangedCount++;
  else plan.updates.push({ previous, next, source });
}

function planAddition(
  plan: ImportPlan,
  source: StaffRow,
  unitId?: string
): void {
  const {
    workId,
    name,
    email,
    title = "",
    phone = "",
    role = "staff",
    status = "active"
  } = source;
  if (name && email && unitId) {
    plan.additions.push({
      id: randomUUID(),
      workId,
      name,
      email,
      unitId,
      title,
      phone,
      role,
      status,
      source
    });
    return;
  }
  for (const field of NEW_MEMBER_FIELDS) {
    if (!source[field]) {
      plan.errors.push(
        createRowError(source, field, "staff_row_column_missing")
      );
    }
  }
}

function planRow(plan: ImportPlan, source: StaffRow, previous?: Member): void {
  if (previous && !plan.units.pathsById.has(previous.unitId)) {
    plan.errors.push(
      createRowError(source, "workId", "staff_row_member_outside_scope")
    );
    return;
  }
  const unit =
    source.unit && plan.units.resolvePath(source.unit, previous?.unitId);
  if (unit && "errorCode" in unit) {
    plan.errors.push(createRowError(source, "unit", unit.errorCode));
  } else if (previous) {
    planUpdate(plan, source, previous, unit?.unitId);
  } else {
    planAddition(plan, source, unit?.unitId);
  }
}

async function findConflictErrors(
  database: Queryable,
  admin: Actor,
  plan: ImportPlan,
  now: Date
): Promise<StaffRowError[]> {
  const sourcesByUserId = new Map([
    ...plan.additions.map(({ id, source }) => [id, source] as const),
    ...plan.updates.map(({ next, source }) => [next.id, source] as const)
  ]);
  const conflicts = await findMemberConflicts(database, admin, plan, now);
  return conflicts.flatMap(({ userId, field, code }) => {
    const source = sourcesByUserId.get(userId);
    return source
      ? createRowError(source, field === "unitId" ? "unit" : field, code)
      : [];
  });
}

/** Compares the file with the database, and writes nothing. */
export async function buildImportPlan(
  database: Queryable,
  admin: Actor,
  file: StaffFile,
  now: Date
): Promise<ImportPlan> {
  const plan: ImportPlan = {
    additions: [],
    updates: [],
    unchangedCount: 0,
    errors: [],
    units: await loadUnitPathIndex(database, admin)
  };
  for (const rows of splitIntoBatches(file.rows, BATCH_SIZE)) {
    const workIds = rows.map(row => row.workId);
    const members = await selectMembersByLogins(
      database,
      "work_id",
      workIds,
      now
    );
    const membersByWorkId = new Map(
      members.map(member => [member.workId.toLowerCase(), member])
    );
    for (const row of rows) {
      planRow(plan, row, membersByWorkId.get(row.workId.toLowerCase()));
    }
    await assertUnitCapacity(database, plan.units.plannedUnits.length);
  }
  const errors = file.errors.concat(
    plan.errors,
    await findConflictErrors(database, admin, plan, now)
  );
  return {
    ...plan,
    errors: errors.sort((first, second) => first.row - second.row)
  };
}
