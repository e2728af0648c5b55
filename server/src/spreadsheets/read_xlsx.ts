import { ApiError } from "@chancery/shared";
import { parseColumnNumber } from "../converter/office_xml";
import {
  normalizeCellText,
  MAX_SHEET_ROWS,
  type Sheet,
  type SheetRow
} from "./sheet_rows";
import { createStaffFileError } from "./staff_file_error";
import { formatCellNumber } from "./xlsx_numbers";
import {
  openXlsxPackage,
  type VisitPart,
  type XmlElement
} from "./xlsx_package";
import { isStringText, readWorkbook, type Workbook } from "./xlsx_workbook";

const MAX_COLUMN_COUNT = 256;
const ESCAPED_CHARACTER = /_x([0-9A-Fa-f]{4})_/g;

type CellsByRowNumber = Map<number, string[]>;

function resolveCellText(
  { attributes }: XmlElement,
  content: string,
  workbook: Workbook
): string {
  const { t: type = "n", s: styleIndex = "0" } = attributes;
  if (type === "n") {
    return formatCellNumber(
      Number(content),
      workbook.formatCodes[Number(styleIndex)]
    );
  }
  const text =
    type === "s" ? (workbook.sharedStrings[Number(content)] ?? "") : content;
  return text.replace(ESCAPED_CHARACTER, (_match, hex: string) =>
    String.fromCharCode(parseInt(hex, 16))
  );
}

/** A cell merged over several rows, such as a unit beside its members, belongs to each of them. */
function fillMergedRange(cellsByRowNumber: CellsByRowNumber, range = ""): void {
  const [firstRowNumber = 0, lastRowNumber = 0] =
    range.match(/\d+/g)?.map(Number) ?? [];
  const columnIndex = parseColumnNumber(range) - 1;
  const text = cellsByRowNumber.get(firstRowNumber)?.[columnIndex];
  for (
    let rowNumber = firstRowNumber + 1;
    rowNumber <= lastRowNumber;
    rowNumber++
  ) {
    const cells = cellsByRowNumber.get(rowNumber);
    if (!text || !cells) return;
    cells[columnIndex] = text;
  }
}

async function readSheetRows(
  visitPart: VisitPart,
  partName: string,
  workbook: Workbook
): Promise<SheetRow[]> {
  const cellsByRowNumber: CellsByRowNumber = new Map();
  let rowNumber = 0;
  let columnNumber = 0;
  let cells: string[] = [];
  let content = "";

  function finishCell(cell: XmlElement): void {
    columnNumber = parseColumnNumber(cell.attributes.r) || columnNumber + 1;
    if (content && columnNumber <= MAX_COLUMN_COUNT) {
      cells[columnNumber - 1] = normalizeCellText(
        resolveCellText(cell, content, workbook)
      );
    }
    content = "";
  }

  function finishRow(row: XmlElement): void {
    rowNumber = Number(row.attributes.r) || rowNumber + 1;
    if (cells.some(Boolean)) cellsByRowNumber.set(rowNumber, cells);
    if (cellsByRowNumber.size > MAX_SHEET_ROWS) {
      throw createStaffFileError("staff_file_too_large");
    }
    cells = [];
    columnNumber = 0;
  }

  await visitPart(partName, element => {
    if (element.name === "v" || isStringText(element)) {
      content += element.text;
    } else if (element.name === "c") {
      finishCell(element);
    } else if (element.name === "row") {
      finishRow(element);
    } else if (element.name === "mergeCell") {
      fillMergedRange(cellsByRowNumber, element.attributes.ref);
    }
  });
  return [...cellsByRowNumber].map(([number, sparseCells]) => ({
    number,
    cells: Array.from(sparseCells, cell => cell ?? "")
  }));
}

/** The visible sheets, with each cell as the text that the sheet shows. */
export async function readXlsxSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const visitPart = await openXlsxPackage(bytes);
    const workbook = await readWorkbook(visitPart);
    if (workbook.sheets.length === 0) {
      throw createStaffFileError("staff_file_unsupported");
    }

    const sheets: Sheet[] = [];
    for (const { name, partName } of workbook.sheets) {
      sheets.push({
        name,
        rows: await readSheetRows(visitPart, partName, workbook)
      });
    }
    return sheets;
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : createStaffFileError("staff_file_damaged");
  }
}
