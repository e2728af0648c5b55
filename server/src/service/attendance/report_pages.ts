import {
  idSchema,
  type AttendanceFigure,
  type AttendanceReportParams,
  type AttendanceReportRow,
  type AttendanceReportRowQuery,
  type Page,
  type PageQuery
} from "@chancery/shared";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { createPage, decodeCursor } from "../../db/pagination";
import { selectHistoricalMembers } from "../../repository/attendance/supervision";
import { buildSearchQuery, parseQueryTerms } from "../search/tokenizer";
import { computeReportRows } from "./report_rows";

const nameCursorSchema = z.tuple([idSchema]);
const figureCursorSchema = z.tuple([z.number(), idSchema]);

interface ReportFilter extends AttendanceReportParams {
  searchQuery: string | null;
}

/** Computes only the people on the page. Former members yield no row, so filling it may take several rounds. */
async function loadPageByName(
  context: ServerContext,
  filter: ReportFilter,
  { cursor, limit }: PageQuery
): Promise<Page<AttendanceReportRow>> {
  const rows: AttendanceReportRow[] = [];
  let afterId = decodeCursor(cursor, nameCursorSchema)?.[0];
  do {
    const members = await selectHistoricalMembers(context.database, {
      ...filter,
      afterId,
      limit: limit + 1
    });
    rows.push(...(await computeReportRows(context, filter, members)));
    afterId = members[limit]?.id;
  } while (afterId && rows.length <= limit);
  return createPage(rows, limit, row => [row.user.id]);
}

/** A ranking needs everyone's figure. People with equal figures stay in the order of their names. */
async function loadPageByFigure(
  context: ServerContext,
  filter: ReportFilter,
  figure: AttendanceFigure,
  { cursor, limit }: PageQuery
): Promise<Page<AttendanceReportRow>> {
  const [afterValue, afterId] = decodeCursor(cursor, figureCursorSchema) ?? [
    Infinity,
    null
  ];
  const members = await selectHistoricalMembers(context.database, filter);
  const rowsByName = await computeReportRows(context, filter, members);
  const afterIndex = rowsByName.findIndex(row => row.user.id === afterId);
  const rows = rowsByName
    .filter(
      ({ totals }, index) =>
        totals[figure] < afterValue ||
        (totals[figure] === afterValue && index > afterIndex)
    )
    .filter(({ totals }) => totals[figure] > 0)
    .sort((first, second) => second.totals[figure] - first.totals[figure]);
  return createPage(rows, limit, row => [row.totals[figure], row.user.id]);
}

/** The caller has checked access. */
export function loadReportPage(
  context: ServerContext,
  params: AttendanceReportParams,
  { q, figure, ...pageQuery }: AttendanceReportRowQuery
): Promise<Page<AttendanceReportRow>> {
  const filter = {
    ...params,
    searchQuery: q ? buildSearchQuery(parseQueryTerms(q, "names")) : null
  };
  return figure
    ? loadPageByFigure(context, filter, figure, pageQuery)
    : loadPageByName(context, filter, pageQuery);
}
