import { MAX_STAFF_FILE_ROWS } from "@chancery/shared";

/** The header is among this many non-empty rows at the top of a sheet. */
export const MAX_HEADER_SEARCH_ROWS = 50;
export const MAX_SHEET_ROWS = MAX_STAFF_FILE_ROWS + MAX_HEADER_SEARCH_ROWS;

export interface SheetRow {
  /** From 1, as a spreadsheet shows it. */
  number: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Without empty rows. */
  rows: SheetRow[];
}

// ASCII control characters, zero-width spaces and direction marks, which come along with pasted text.
const INVISIBLE_CHARACTERS =
  /[^\s -~\u0080-\uFFFF]|[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
// Rosters pad a two-character Chinese name to the width of three.
const PADDED_HAN_PAIR = /^(\p{Script=Han}) (\p{Script=Han})$/u;

/** The text as a person reads it: on one line, with single spaces. */
export function normalizeCellText(text: string): string {
  return text
    .normalize("NFC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\s+/g, " ")
    .trim()
    .replace(PADDED_HAN_PAIR, "$1$2");
}
