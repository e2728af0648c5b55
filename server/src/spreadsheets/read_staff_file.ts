import { readFile } from "node:fs/promises";
import {
  ApiError,
  MAX_STAFF_FILE_ROWS,
  type ErrorCode,
  type ErrorDetails
} from "@chancery/shared";
import chardet from "chardet";
import iconv from "iconv-lite";
import { detectFormat } from "../converter/detect_format";
import { readCsvRows } from "./read_csv";
import { readXlsxSheets } from "./read_xlsx";
import type { SheetRow } from "./sheet_rows";
import { findHeaderRow, mapColumnIndexes } from "./staff_columns";
import { createStaffFileError } from "./staff_file_error";
import {
  parseStaffRows,
  type StaffRow,
  type StaffRowError
} from "./staff_rows";

export interface StaffFileInput {
  path: string;
  encoding?: string;
}

export interface StaffFile {
  /** Null for xlsx. */
  encoding: string | null;
  ignoredColumns: string[];
  rows: StaffRow[];
  errors: StaffRowError[];
}

/** A refusal is plain data, because an `ApiError` loses its fields between processes. */
export type StaffFileOutcome =
  | { type: "file"; file: StaffFile }
  | { type: "refusal"; code: ErrorCode; params: ErrorDetails["params"] };

interface StaffSheet extends Pick<StaffFile, "encoding"> {
  rows: SheetRow[];
}

function hasHeaderRow(rows: SheetRow[]): boolean {
  return findHeaderRow(rows) !== undefined;
}

async function readXlsxStaffSheet(bytes: Buffer): Promise<StaffSheet> {
  const sheets = (await readXlsxSheets(bytes)).filter(sheet =>
    hasHeaderRow(sheet.rows)
  );
  if (sheets.length > 1) {
    throw createStaffFileError("staff_file_several_sheets", {
      sheets: sheets.map(sheet => sheet.name).join(", ")
    });
  }
  return { encoding: null, rows: sheets[0]?.rows ?? [] };
}

function readCsvStaffSheet(
  bytes: Buffer,
  encoding: string = chardet.detect(bytes) ?? ""
): StaffSheet {
  if (!iconv.encodingExists(encoding)) {
    throw createStaffFileError("unknown_encoding", { encoding });
  }
  return {
    encoding,
    rows: readCsvRows(iconv.decode(bytes, encoding), hasHeaderRow)
  };
}

async function readStaffSheet({
  path,
  encoding
}: StaffFileInput): Promise<StaffSheet> {
  const bytes = await readFile(path);
  const format = detectFormat(bytes);
  if (format === "zip") return readXlsxStaffSheet(bytes);
  if (format === "text") return readCsvStaffSheet(bytes, encoding);
  throw createStaffFileError("staff_file_unsupported");
}

function parseStaffSheet({ encoding, rows }: StaffSheet): StaffFile {
  const header = findHeaderRow(rows);
  if (!header) {
    throw createStaffFileError(
      "staff_file_header_missing",
      encoding ? { encoding } : {}
    );
  }

  const indexesByField = mapColumnIndexes(header.cells);
  const usedIndexes = [...indexesByField.values()];
  // Skips a header repeated on each printed page, and a row with nothing but its serial number.
  const dataRows = rows.filter(
    ({ number, cells }) =>
      number > header.number &&
      usedIndexes.some(
        index => cells[index] && cells[index] !== header.cells[index]
      )
  );
  if (dataRows.length > MAX_STAFF_FILE_ROWS) {
    throw createStaffFileError("staff_file_too_large");
  }

  return {
    encoding,
    ignoredColumns: header.cells.filter(
      (cell, index) => cell && !usedIndexes.includes(index)
    ),
    ...parseStaffRows(dataRows, {
      indexesByField,
      columnCount: header.cells.length,
      isCsv: encoding !== null
    })
  };
}

/** Reads and validates a staff file without the database. It runs in a worker process. */
export async function readStaffFile(
  input: StaffFileInput
): Promise<StaffFileOutcome> {
  try {
    return { type: "file", file: parseStaffSheet(await readStaffSheet(input)) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { type: "refusal", code: error.code, params: error.details.params };
  }
}
