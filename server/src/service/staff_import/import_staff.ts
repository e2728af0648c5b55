import { join } from "node:path";
import {
  MAX_STAFF_FILE_BYTES,
  type StaffImportQuery,
  type StaffImportResult
} from "@chancery/shared";
import type { BinaryRequest } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";
import { DocumentError } from "../../converter/document_error";
import { insertAuditEvent } from "../../repository/audit/events";
import type { StaffFile } from "../../spreadsheets/read_staff_file";
import { createStaffFileError } from "../../spreadsheets/staff_file_error";
import { runInTemporaryDirectory } from "../../storage/temporary_files";
import { applyMemberEdits } from "../admin/member_writes";
import {
  runOrganizationChange,
  type OrganizationChange
} from "../admin/organization_change";
import { addUnits } from "../admin/units";
import { convertUploadError, receiveUpload } from "../files/receive_upload";
import { buildImportPlan, type ImportPlan } from "./import_plan";
import { buildImportResult } from "./import_result";

const NO_CHANGES = {
  created: 0,
  updated: 0,
  additions: [],
  updates: [],
  newUnitPaths: []
};

function rethrowReadError(error: unknown): never {
  // The worker reports a `DocumentError` only when it exceeds its time or memory limit.
  if (error instanceof DocumentError) {
    throw createStaffFileError("staff_file_too_large");
  }
  throw convertUploadError(error);
}

async function receiveStaffFile(
  { settings, converter }: ServerContext,
  body: BinaryRequest,
  encoding?: string
): Promise<StaffFile> {
  const outcome = await runInTemporaryDirectory(
    settings.DATA_DIR,
    async directory => {
      const path = join(directory, "staff");
      await receiveUpload(body, path, MAX_STAFF_FILE_BYTES);
      return converter.spreadsheetPool.runWithWorker(worker =>
        worker.runTask("readStaffFile", { path, encoding })
      );
    }
  ).catch(rethrowReadError);
  if (outcome.type === "refusal") {
    throw createStaffFileError(outcome.code, outcome.params);
  }
  return outcome.file;
}

async function applyImportPlan(
  change: OrganizationChange,
  plan: ImportPlan
): Promise<void> {
  const { transaction, admin, now } = change;
  const details = {
    created: plan.additions.length,
    updated: plan.updates.length
  };
  if (details.created + details.updated === 0) return;

  await addUnits(change, plan.units.plannedUnits);
  await applyMemberEdits(change, plan);
  await insertAuditEvent(transaction, now, {
    action: "staff_imported",
    actorId: admin.id,
    unitId: admin.unitId,
    details
  });
}

export async function importStaff(
  context: ServerContext,
  actor: Actor,
  { dryRun, encoding }: StaffImportQuery,
  body: BinaryRequest
): Promise<StaffImportResult> {
  const file = await receiveStaffFile(context, body, encoding);
  if (dryRun) {
    const plan = await buildImportPlan(
      context.database,
      actor,
      file,
      context.clock.now()
    );
    return buildImportResult(file, plan);
  }
  return runOrganizationChange(context, actor, async change => {
    const plan = await buildImportPlan(
      change.transaction,
      actor,
      file,
      change.now
    );
    const result = buildImportResult(file, plan);
    if (plan.errors.length > 0) return { ...result, ...NO_CHANGES };
    await applyImportPlan(change, plan);
    return { ...result, isApplied: true };
  });
}
