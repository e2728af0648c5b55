import {
  ApiError,
  formatAuditDetails,
  MAX_EXPORTED_AUDIT_EVENTS,
  translations,
  type AuditEvent,
  type AuditExportQuery
} from "@chancery/shared";
import type { BinaryResponse } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import {
  insertAuditEvent,
  selectAuditEvents
} from "../../repository/audit/events";
import type {
  SpreadsheetSheet,
  SpreadsheetValue
} from "../../spreadsheets/write_xlsx";
import { assertTimeZone, convertToLocal } from "../../time_zones";
import { createSpreadsheetResponse } from "../spreadsheets/spreadsheet_response";
import { buildScopedFilter } from "./audit_log";

/** Small enough that formatting one batch does not delay other requests. */
const BATCH_SIZE = 1000;

function buildColumns({
  language,
  timeZone
}: AuditExportQuery): SpreadsheetSheet["columns"] {
  const headers = translations[language].audit.columns;
  return [
    { header: `${headers.time} (${timeZone})`, width: 24 },
    { header: headers.action, width: 26 },
    { header: headers.actor, width: 20 },
    { header: headers.actorWorkId },
    { header: headers.subject, width: 20 },
    { header: headers.subjectWorkId, width: 18 },
    { header: headers.unit, width: 40 },
    { header: headers.details, width: 60 }
  ];
}

function buildRow(
  { at, action, actor, subject, unitPath, details }: AuditEvent,
  { language, timeZone }: AuditExportQuery
): SpreadsheetValue[] {
  const text = translations[language].audit;
  const { date, timeWithSeconds } = convertToLocal(at, timeZone);
  return [
    `${date} ${timeWithSeconds}`,
    text.actions[action],
    actor?.name ?? null,
    actor?.workId ?? null,
    subject?.name ?? null,
    subject?.workId ?? null,
    unitPath,
    formatAuditDetails(details, translations[language])
      .map(line => `${line.label}: ${line.text}`)
      .join("; ")
  ];
}

async function loadRows(
  database: Queryable,
  actor: Actor,
  query: AuditExportQuery
): Promise<SpreadsheetValue[][]> {
  const filter = await buildScopedFilter(database, actor, query);
  const rows: SpreadsheetValue[][] = [];
  let batch: AuditEvent[] = [];
  do {
    batch = await selectAuditEvents(database, filter, {
      beforeId: batch.at(-1)?.id ?? null,
      limit: BATCH_SIZE
    });
    rows.push(...batch.map(event => buildRow(event, query)));
    if (rows.length > MAX_EXPORTED_AUDIT_EVENTS) {
      throw new ApiError(
        413,
        "audit_export_too_large",
        `More than ${MAX_EXPORTED_AUDIT_EVENTS} events match; narrow from and to`,
        { params: { limit: MAX_EXPORTED_AUDIT_EVENTS } }
      );
    }
  } while (batch.length === BATCH_SIZE);
  return rows;
}

export async function exportAuditEvents(
  context: ServerContext,
  actor: Actor,
  query: AuditExportQuery
): Promise<BinaryResponse> {
  assertTimeZone(query.timeZone);
  const rows = await loadRows(context.database, actor, query);
  const { title } = translations[query.language].audit;
  const response = await createSpreadsheetResponse(context, title, [
    { name: title, columns: buildColumns(query), rows }
  ]);
  await insertAuditEvent(context.database, context.clock.now(), {
    action: "audit_log_exported",
    actorId: actor.id,
    unitId: query.unitId ?? actor.unitId,
    details: { rowCount: rows.length }
  });
  return response;
}
