import { posix } from "node:path";
import type { VisitPart, XmlElement } from "./xlsx_package";

export interface Workbook {
  /** Visible sheets only. */
  sheets: { name: string; partName: string }[];
  sharedStrings: string[];
  /** By style index. Undefined for a built-in format, none of which pads or masks digits. */
  formatCodes: (string | undefined)[];
}

/** Text of a string, as opposed to its phonetic guide. */
export function isStringText({ name, parent }: XmlElement): boolean {
  return name === "t" && parent?.name !== "rPh";
}

async function readSheetList(
  visitPart: VisitPart
): Promise<Workbook["sheets"]> {
  const partNamesById = new Map<string | undefined, string>();
  await visitPart("xl/_rels/workbook.xml.rels", ({ attributes }) => {
    if (attributes.Target) {
      partNamesById.set(
        attributes.Id,
        posix.resolve("/xl", attributes.Target).slice(1)
      );
    }
  });
  const sheets: Workbook["sheets"] = [];
  await visitPart("xl/workbook.xml", ({ name, attributes }) => {
    const partName = partNamesById.get(attributes["r:id"]);
    const isVisible = (attributes.state ?? "visible") === "visible";
    if (name === "sheet" && partName && isVisible) {
      sheets.push({ name: attributes.name ?? "", partName });
    }
  });
  return sheets;
}

async function readSharedStrings(visitPart: VisitPart): Promise<string[]> {
  const strings: string[] = [];
  let text = "";
  await visitPart("xl/sharedStrings.xml", element => {
    if (isStringText(element)) text += element.text;
    if (element.name !== "si") return;
    strings.push(text);
    text = "";
  });
  return strings;
}

async function readFormatCodes(
  visitPart: VisitPart
): Promise<Workbook["formatCodes"]> {
  const codesById = new Map<string | undefined, string | undefined>();
  const formatCodes: Workbook["formatCodes"] = [];
  await visitPart("xl/styles.xml", ({ attributes, parent }) => {
    if (parent?.name === "numFmts") {
      codesById.set(attributes.numFmtId, attributes.formatCode);
    }
    if (parent?.name === "cellXfs") {
      formatCodes.push(codesById.get(attributes.numFmtId));
    }
  });
  return formatCodes;
}

export async function readWorkbook(visitPart: VisitPart): Promise<Workbook> {
  return {
    sheets: await readSheetList(visitPart),
    sharedStrings: await readSharedStrings(visitPart),
    formatCodes: await readFormatCodes(visitPart)
  };
}
