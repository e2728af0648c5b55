import {
  ATTENDANCE_FIGURES,
  translations,
  type AttendanceReportParams,
  type Language
} from "@chancery/shared";
import type { BinaryResponse } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";
import type { SpreadsheetSheet } from "../../spreadsheets/write_xlsx";
import { createSpreadsheetResponse } from "../spreadsheets/spreadsheet_response";
import type { DetailedReportRow } from "./report_rows";
import { getAttendanceReport } from "./reports";

const EXCEPTION_FIGURES = ATTENDANCE_FIGURES.filter(
  figure => figure !== "workingDays" && figure !== "present"
);

function listExceptionRows(
  { user, days }: DetailedReportRow,
  language: Language
): SpreadsheetSheet["rows"] {
  const labels = translations[language].attendance.figures;
  return days.flatMap(({ date, figures }) =>
    EXCEPTION_FIGURES.filter(figure => figures[figure] > 0).map(figure => [
      user.workId,
      user.name,
      date,
      labels[figure],
      figures[figure]
    ])
  );
}

/** One sheet of totals per person, and one with the dates behind every figure other than plain presence. */
export async function exportAttendanceReport(
  context: ServerContext,
  actor: Actor,
  params: AttendanceReportParams,
  language: Language
): Promise<BinaryResponse> {
  const totalRows: SpreadsheetSheet["rows"] = [];
  const exceptionRows: SpreadsheetSheet["rows"] = [];
  const report = await getAttendanceReport(context, actor, params, row => {
    const { user, totals } = row;
    totalRows.push([
      user.workId,
      user.name,
      user.unitName,
      ...ATTENDANCE_FIGURES.map(figure => totals[figure])
    ]);
    exceptionRows.push(...listExceptionRows(row, language));
  });
  const { title, figures, spreadsheet } = translations[language].attendance;
  const personColumns = [
    { header: spreadsheet.workId, width: 14 },
    { header: spreadsheet.name, width: 28 }
  ];
  return createSpreadsheetResponse(context, `${title} ${report.month}`, [
    {
      name: report.month,
      columns: [
        ...personColumns,
        { header: spreadsheet.unit, width: 28 },
        ...ATTENDANCE_FIGURES.map(figure => ({
          header: figures[figure],
          width: 16
        }))
      ],
      rows: totalRows
    },
    {
      name: spreadsheet.details,
      columns: [
        ...personColumns,
        { header: spreadsheet.date, width: 12 },
        { header: spreadsheet.status, width: 20 },
        { header: spreadsheet.days, width: 8 }
      ],
      rows: exceptionRows
    }
  ]);
}
