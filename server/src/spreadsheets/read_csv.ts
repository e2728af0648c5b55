import { CsvError, parse, type Options } from "csv-parse/sync";
import { normalizeCellText, MAX_SHEET_ROWS, type SheetRow } from "./sheet_rows";
import { createStaffFileError } from "./staff_file_error";

const DELIMITERS = [",", ";", "\t", "|", "，"];
const DELIMITER_SAMPLE_LENGTH = 20_000;
// Excel reads this line and hides it, so it has no row number.
const DELIMITER_DECLARATION = /^"?sep=(.)"?(?:\r\n|\r|\n)/i;
// The two ways in which programs keep a spreadsheet from reading 007 as a number or =A1 as a formula.
const TEXT_GUARD = /^="(.*)"$|^'([\d=+\-@].*)$/;

function parseRows(text: string, options: Options): SheetRow[] {
  const rows: SheetRow[] = [];
  parse(text, {
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ltrim: true,
    ...options,
    on_record: (record, { records, empty_lines }) => {
      const cells = record.map(cell =>
        normalizeCellText(cell).replace(TEXT_GUARD, "$1$2")
      );
      if (cells.some(Boolean)) {
        rows.push({ number: records + empty_lines, cells });
      }
      if (rows.length > MAX_SHEET_ROWS) {
        throw createStaffFileError("staff_file_too_large");
      }
      return null;
    }
  });
  return rows;
}

/** Without a `sep=` line, the delimiter is the one under which `hasHeader` accepts the first rows. */
export function readCsvRows(
  text: string,
  hasHeader: (rows: SheetRow[]) => boolean
): SheetRow[] {
  const declaration = DELIMITER_DECLARATION.exec(text);
  const content = text.slice(declaration?.[0].length);
  const sample = content.slice(0, DELIMITER_SAMPLE_LENGTH);
  const delimiter =
    declaration?.[1] ??
    DELIMITERS.find(delimiter =>
      hasHeader(parseRows(sample, { delimiter, skip_records_with_error: true }))
    );
  if (!delimiter) return [];

  try {
    return parseRows(content, { delimiter });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw createStaffFileError("staff_file_unclosed_quote", { row });
  }
}
