import writeExcelFile, { type Cell } from "write-excel-file/node";

const TEXT_FORMAT = "@";
const DEFAULT_COLUMN_WIDTH = 14;
const MAX_CELL_LENGTH = 32_767;

export type SpreadsheetValue = string | number | null;

export interface SpreadsheetSheet {
  /** At most 31 characters, and none of `[]/\:*?`, so never users' text. */
  name: string;
  /** `width` is in characters. */
  columns: { header: string; width?: number }[];
  rows: SpreadsheetValue[][];
}

/** The text format keeps `=1+1` and `007` as typed, also after the cell is edited. */
function createCell(value: SpreadsheetValue): Cell {
  if (typeof value !== "string") return value;
  return {
    type: String,
    format: TEXT_FORMAT,
    value: value.slice(0, MAX_CELL_LENGTH)
  };
}

export function writeXlsx(sheets: SpreadsheetSheet[]): Promise<Buffer> {
  return writeExcelFile(
    sheets.map(({ name, columns, rows }) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({ width })),
      data: [
        columns.map(({ header }): Cell => ({
          value: header,
          fontWeight: "bold"
        })),
        ...rows.map(row => row.map(createCell))
      ]
    }))
  ).toBuffer();
}
