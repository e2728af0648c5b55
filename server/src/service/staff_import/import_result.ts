import {
  formatFieldErrorInEnglish,
  MAX_LISTED_IMPORT_ROWS,
  type StaffImportChange,
  type StaffImportError,
  type StaffImportResult
} from "@chancery/shared";
import type { StaffFile } from "../../spreadsheets/read_staff_file";
import type { StaffRowError } from "../../spreadsheets/staff_rows";
import { describeMemberUpdate } from "../admin/member_edits";
import type { ImportPlan } from "./import_plan";

function addErrorMessage(error: StaffRowError): StaffImportError {
  const { field, value, code } = error;
  const cause = formatFieldErrorInEnglish(code);
  return { ...error, message: field ? `${field} "${value}": ${cause}` : cause };
}

function listAdditions({ additions, units }: ImportPlan): StaffImportChange[] {
  return additions
    .slice(0, MAX_LISTED_IMPORT_ROWS)
    .map(
      ({
        source,
        workId,
        name,
        unitId,
        email,
        title,
        phone,
        role,
        status
      }) => ({
        row: source.row,
        workId,
        name,
        details: {
          unit: units.pathsById.get(unitId) ?? null,
          email,
          ...(title && { title }),
          ...(phone && { phone }),
          ...(role !== "staff" && { role }),
          ...(status !== "active" && { status })
        }
      })
    );
}

function listUpdates({ updates, units }: ImportPlan): StaffImportChange[] {
  return updates.slice(0, MAX_LISTED_IMPORT_ROWS).map(update => {
    const { previous, next, source } = update;
    const needsConfirmation =
      previous.isActivated && next.email !== previous.email;
    return {
      row: source.row,
      workId: next.workId,
      name: next.name,
      details: {
        ...describeMemberUpdate(update, units.pathsById),
        ...(needsConfirmation && { needsConfirmation })
      }
    };
  });
}

/** What applying `plan` would do. */
export function buildImportResult(
  { encoding, ignoredColumns }: StaffFile,
  plan: ImportPlan
): StaffImportResult {
  return {
    isApplied: false,
    created: plan.additions.length,
    updated: plan.updates.length,
    unchanged: plan.unchangedCount,
    errorCount: plan.errors.length,
    errors: plan.errors.slice(0, MAX_LISTED_IMPORT_ROWS).map(addErrorMessage),
    additions: listAdditions(plan),
    updates: listUpdates(plan),
    newUnitPaths: plan.units.plannedUnits.map(unit => unit.path),
    encoding,
    ignoredColumns
  };
}
