import {
  staffFieldSchema,
  translations,
  type Language,
  type StaffField
} from "@chancery/shared";
import type { BinaryResponse } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";
import { selectMembers } from "../../repository/admin/members";
import { insertAuditEvent } from "../../repository/audit/events";
import type { SpreadsheetSheet } from "../../spreadsheets/write_xlsx";
import { createSpreadsheetResponse } from "../spreadsheets/spreadsheet_response";
import { loadUnitPathIndex } from "./unit_paths";

/** Empty text cells, in which a typed work ID keeps its leading zeros. */
const TEMPLATE_ROW_COUNT = 2000;
const COLUMN_WIDTHS: Record<StaffField, number> = {
  workId: 14,
  name: 22,
  email: 32,
  unit: 36,
  title: 26,
  phone: 18,
  role: 12,
  status: 16
};

function buildStaffSheet(
  language: Language,
  records: Partial<Record<StaffField, string>>[]
): SpreadsheetSheet {
  const { staffImport: text, admin } = translations[language];
  const fields = staffFieldSchema.options;
  return {
    name: text.sheetName,
    columns: fields.map(field => ({
      header: admin.fields[field],
      width: COLUMN_WIDTHS[field]
    })),
    rows: records.map(record => fields.map(field => record[field] ?? ""))
  };
}

export function getStaffTemplate(
  context: ServerContext,
  language: Language
): Promise<BinaryResponse> {
  const { staffImport: text, admin } = translations[language];
  const emptyRecords = Array.from({ length: TEMPLATE_ROW_COUNT }, () => ({}));
  return createSpreadsheetResponse(context, text.templateName, [
    buildStaffSheet(language, emptyRecords),
    {
      name: text.instructionsSheetName,
      columns: [
        { header: text.columnHeader, width: 16 },
        { header: text.instructionHeader, width: 120 }
      ],
      rows: staffFieldSchema.options.map(field => [
        admin.fields[field],
        text.instructions[field]
      ])
    }
  ]);
}

export async function exportStaff(
  context: ServerContext,
  actor: Actor,
  language: Language
): Promise<BinaryResponse> {
  const { database, clock } = context;
  const labels = translations[language].admin;
  const members = await selectMembers(
    database,
    { withinUnitId: actor.unitId },
    clock.now()
  );
  const units = await loadUnitPathIndex(database, actor);
  const sheet = buildStaffSheet(
    language,
    members.map(
      ({ workId, name, email, unitId, title, phone, role, status }) => ({
        workId,
        name,
        email,
        title,
        phone,
        unit: units.pathsById.get(unitId),
        role: labels.roles[role],
        status: labels.states[status]
      })
    )
  );
  const response = await createSpreadsheetResponse(context, sheet.name, [
    sheet
  ]);
  await insertAuditEvent(database, clock.now(), {
    action: "staff_exported",
    actorId: actor.id,
    unitId: actor.unitId,
    details: { rowCount: members.length }
  });
  return response;
}
