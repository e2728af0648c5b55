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

function getLocalName({ name }: SaxesTagPlain): string {
  return name.slice(name.indexOf(":") + 1);
}

function getSeparator(localName: string, isInsideCell: boolean): string {
  if (localName === "si") return SHARED_STRING_SEPARATOR;
  if (CELL_ELEMENTS.has(localName)) return CELL_SEPARATOR;
  if (LINE_ELEMENTS.has(localName)) return isInsideCell ? " " : "\n";
  return SPACE_ELEMENTS.has(localName) ? " " : "";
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
  const depths = { text: 0, skipped: 0, cell: 0, sharedString: 0 };
  let previousColumnNumber = 0;

  function updateDepths(tag: SaxesTagPlain, change: 1 | -1): void {
    const localName = getLocalName(tag);
    if (TEXT_ELEMENTS.has(localName) || TEXT_ELEMENTS.has(tag.name)) {
      depths.text += change;
    }
    if (SKIPPED_ELEMENTS.has(localName)) depths.skipped += change;
    if (CELL_ELEMENTS.has(localName)) depths.cell += change;
    if (localName === "c" && tag.attributes.t === "s") {
      depths.sharedString += change;
    }
  }

  function appendText(text: string): void {
    if (depths.text === 0 || depths.skipped > 0) return;
    fragments.push(
      depths.sharedString > 0 ? (sharedStrings[Number(text)] ?? "") : text
    );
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
    if (localName === "row") previousColumnNumber = 0;
    if (localName === "c") appendOmittedCells(tag);
    // A text box starts in the middle of the paragraph that anchors it.
    if (["txbxContent", "text-box"].includes(localName)) fragments.push("\n");
  });
  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("closetag", tag => {
    updateDepths(tag, -1);
    const separator = getSeparator(getLocalName(tag), depths.cell > 0);
    if (separator && depths.skipped === 0) fragments.push(separator);
  });
  parser.write(xml).close();
  return fragments.join("");
}

/** The strings that an xlsx file's cells refer to by index. */
export function extractSharedStrings(xml: string): string[] {
  return extractPartText(xml).split(SHARED_STRING_SEPARATOR);
}
