import { SaxesParser, type SaxesTagPlain } from "saxes";

// Elements are matched by local name, which OOXML and OpenDocument mostly share.
const TEXT_ELEMENTS = new Set(["t", "v", "text:p", "text:h"]);
// Duplicates of a text box, phonetic guides, tab stop definitions and tracked deletions.
const SKIPPED_ELEMENTS = new Set([
  "Fallback",
  "rPh",
  "tabs",
  "tabLst",
  "moveFrom",
  "tracked-changes"
]);
const CELL_ELEMENTS = new Set(["tc", "c", "table-cell"]);
const LINE_ELEMENTS = new Set([
  "p",
  "h",
  "br",
  "line-break",
  "tr",
  "row",
  "table-row",
  "ser"
]);
const SPACE_ELEMENTS = new Set(["tab", "s", "pt", "note-citation"]);
const CELL_SEPARATOR = "\t";
/** XML cannot contain this character. */
const SHARED_STRING_SEPARATOR = "\0";
// Excel shows 15 digits and stores 17, so 1234.56 is stored as 1234.5599999999999.
const SIGNIFICANT_DIGIT_COUNT = 15;
// An ods file repeats an empty cell up to its last column, and an empty row up to its last row.
const MAX_BLANK_REPEAT_COUNT = 256;

function getLocalName({ name }: SaxesTagPlain): string {
  return name.slice(name.indexOf(":") + 1);
}

function getSeparator(localName: string, isInsideCell: boolean): string {
  if (localName === "si") return SHARED_STRING_SEPARATOR;
  if (CELL_ELEMENTS.has(localName)) return CELL_SEPARATOR;
  if (LINE_ELEMENTS.has(localName)) return isInsideCell ? " " : "\n";
  return SPACE_ELEMENTS.has(localName) ? " " : "";
}

/** `cellType` is the `t` attribute of the enclosing xlsx cell, or null outside one. */
function formatCellValue(
  text: string,
  cellType: string | null,
  sharedStrings: string[]
): string {
  if (cellType === "s") return sharedStrings[Number(text)] ?? "";
  if (cellType !== "n" || Number.isNaN(Number(text))) return text;
  return String(Number(Number(text).toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

/** OpenDocument stores a run of equal cells or rows once, with its length. */
function getRepeatCount({ attributes }: SaxesTagPlain): number {
  return Number(
    attributes["table:number-columns-repeated"] ??
      attributes["table:number-rows-repeated"] ??
      1
  );
}

function repeatText(text: string, count: number): string {
  const isBlank = text.trim() === "";
  return text.repeat(isBlank ? Math.min(count, MAX_BLANK_REPEAT_COUNT) : count);
}

/** 1 for a cell reference such as "A7", and 27 for "AA7". */
export function parseColumnNumber(cellReference = ""): number {
  const letters = /^[A-Z]{0,3}/.exec(cellReference)?.[0] ?? "";
  return [...letters].reduce(
    (number, letter) => number * 26 + parseInt(letter, 36) - 9,
    0
  );
}

/** The text of one XML part, with a line for each paragraph or table row. Throws for malformed XML. */
export function extractPartText(
  xml: string,
  sharedStrings: string[] = []
): string {
  const fragments: string[] = [];
  const depths = { text: 0, skipped: 0, cell: 0 };
  /** For each open element, the index of its first fragment. */
  const startIndexes: number[] = [];
  let cellType: string | null = null;
  let previousColumnNumber = 0;

  function updateDepths(tag: SaxesTagPlain, change: 1 | -1): void {
    const localName = getLocalName(tag);
    if (TEXT_ELEMENTS.has(localName) || TEXT_ELEMENTS.has(tag.name)) {
      depths.text += change;
    }
    if (SKIPPED_ELEMENTS.has(localName)) depths.skipped += change;
    if (CELL_ELEMENTS.has(localName)) depths.cell += change;
  }

  function appendText(text: string): void {
    if (depths.text === 0 || depths.skipped > 0) return;
    fragments.push(formatCellValue(text, cellType, sharedStrings));
  }

  /** An xlsx row omits its empty cells, which would shift values under the wrong heading. */
  function appendOmittedCells(cell: SaxesTagPlain): void {
    const columnNumber = parseColumnNumber(cell.attributes.r);
    const omittedCount = Math.max(0, columnNumber - previousColumnNumber - 1);
    if (omittedCount > 0) fragments.push(CELL_SEPARATOR.repeat(omittedCount));
    previousColumnNumber = columnNumber;
  }

  const parser = new SaxesParser();
  parser.on("opentag", tag => {
    const localName = getLocalName(tag);
    updateDepths(tag, 1);
    startIndexes.push(fragments.length);
    if (localName === "row") previousColumnNumber = 0;
    if (localName === "c") {
      appendOmittedCells(tag);
      cellType = tag.attributes.t ?? "n";
    }
    // A text box starts in the middle of the paragraph that anchors it.
    if (["txbxContent", "text-box"].includes(localName)) fragments.push("\n");
  });
  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("closetag", tag => {
    const localName = getLocalName(tag);
    updateDepths(tag, -1);
    if (localName === "c") cellType = null;
    const separator = getSeparator(localName, depths.cell > 0);
    if (separator && depths.skipped === 0) fragments.push(separator);

    const startIndex = startIndexes.pop() ?? 0;
    const repeatCount = getRepeatCount(tag);
    if (repeatCount > 1) {
      const elementText = fragments.splice(startIndex).join("");
      fragments.push(repeatText(elementText, repeatCount));
    }
  });
  parser.write(xml).close();
  return fragments.join("");
}

/** The strings that an xlsx file's cells refer to by index. */
export function extractSharedStrings(xml: string): string[] {
  return extractPartText(xml).split(SHARED_STRING_SEPARATOR);
}
