import { getFileKind, MAX_FILE_NAME_LENGTH } from "@chancery/shared";
import { pinyin } from "pinyin-pro";
import type { Queryable } from "../../db/database";
import type {
  IndexedLabels,
  ItemLabels
} from "../../repository/drive/item_writes";
import { selectFirstAvailableName } from "../../repository/drive/items";
import { buildSearchVector, foldText } from "../search/tokenizer";

// Keeps a sort key within the limits of a B-tree entry and of a page cursor.
const MAX_SORT_NAME_LENGTH = 200;
const SORTED_NUMBER_WIDTH = 14;
const CANDIDATE_NAMES_PER_QUERY = 100;
const EXTENSION_PATTERN = /(?<=.)(\.tar)?\.[^.\s]{1,16}$/u;

interface NamedItem {
  /** Absent for an item that does not exist yet. */
  id?: string;
  name: string;
  isFolder: boolean;
}

/** At most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/\p{Surrogate}$/u, "");
}

/** Orders folders first, Chinese by pinyin, and numbers by value. */
function buildSortName({ name, isFolder }: NamedItem): string {
  const latinName = name.replace(/\p{Script=Han}+/gu, hanRun =>
    pinyin(hanRun, { toneType: "none" })
  );
  const sortName = foldText(latinName).replace(/\d+/g, digits =>
    digits.padStart(SORTED_NUMBER_WIDTH, "0")
  );
  return (isFolder ? "0" : "1") + truncateText(sortName, MAX_SORT_NAME_LENGTH);
}

export function indexLabels({
  name,
  tags,
  attributes,
  isFolder
}: ItemLabels & NamedItem): IndexedLabels {
  const searchTexts = [name, ...tags, ...Object.values(attributes)];
  return {
    name,
    tags,
    attributes,
    kind: isFolder ? "folder" : getFileKind(name),
    sortName: buildSortName({ name, isFolder }),
    searchVector: buildSearchVector(searchTexts.join(" "), "names")
  };
}

/** `scan.pdf` with number 1 is `scan (1).pdf`. Number 0 is the name itself. */
function buildNumberedName(
  { name, isFolder }: NamedItem,
  number: number
): string {
  if (number === 0) return name;
  const extension = isFolder ? "" : (EXTENSION_PATTERN.exec(name)?.[0] ?? "");
  const baseName = name.slice(0, name.length - extension.length);
  const suffix = ` (${number})${extension}`;
  return truncateText(baseName, MAX_FILE_NAME_LENGTH - suffix.length) + suffix;
}

/** The item's name, numbered if another child of `parentId` has it. */
export async function findAvailableName(
  database: Queryable,
  parentId: string,
  item: NamedItem
): Promise<string> {
  for (let firstNumber = 0; ; firstNumber += CANDIDATE_NAMES_PER_QUERY) {
    const candidates = Array.from(
      { length: CANDIDATE_NAMES_PER_QUERY },
      (_value, index) => buildNumberedName(item, firstNumber + index)
    );
    const name = await selectFirstAvailableName(
      database,
      parentId,
      candidates,
      item.id
    );
    if (name !== undefined) return name;
  }
}
