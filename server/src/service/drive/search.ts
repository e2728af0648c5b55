import {
  idSchema,
  instantSchema,
  type DriveFilterOptions,
  type DriveSearchHit,
  type DriveSearchQuery,
  type Page
} from "@chancery/shared";
import { z } from "zod";
import type { Actor, ServerContext } from "../../context";
import { createPage, decodeCursor } from "../../db/pagination";
import { selectItems, type ItemRecord } from "../../repository/drive/items";
import {
  selectFilterOptions,
  selectSearchMatches,
  type SearchTerm
} from "../../repository/drive/search";
import {
  buildDocumentQuery,
  findDocumentExcerpts,
  type DocumentExcerpt
} from "../documents/search";
import { buildSnippet } from "../search/snippets";
import { buildSearchQuery, parseQueryTerms } from "../search/tokenizer";
import { requireItem } from "./access";
import { convertToDriveItem } from "./convert_item";

const cursorSchema = z.tuple([z.int(), instantSchema, idSchema]);

/** Content matches a word by its stem, and labels match it as a prefix. */
function parseSearchTerms(text: string): SearchTerm[] {
  const contentTerms = parseQueryTerms(text, "prose");
  return parseQueryTerms(text, "names").map((labelTerm, index) => ({
    labelQuery: buildSearchQuery([labelTerm]),
    contentQuery: buildDocumentQuery(contentTerms.slice(index, index + 1))
  }));
}

function createSearchHit(
  record: ItemRecord,
  text: string,
  excerpt: DocumentExcerpt | undefined
): DriveSearchHit {
  const item = convertToDriveItem(record);
  if (excerpt) {
    const { snippet, pageNumber } = excerpt;
    return { item, snippet, snippetSource: "content", pageNumber };
  }
  const terms = parseQueryTerms(text, "names");
  const labels = [...item.tags, ...Object.values(item.attributes)];
  const snippet = buildSnippet(labels.join(" · "), terms, "names");
  if (snippet.ranges.length > 0) {
    return { item, snippet, snippetSource: "labels", pageNumber: null };
  }
  return {
    item,
    snippet: buildSnippet(item.name, terms, "names"),
    snippetSource: "name",
    pageNumber: null
  };
}

export async function searchDrive(
  { database }: ServerContext,
  actor: Actor,
  { q: text = "", cursor, limit, ...filters }: DriveSearchQuery
): Promise<Page<DriveSearchHit>> {
  const terms = parseSearchTerms(text);
  if (text !== "" && terms.length === 0) return { items: [], nextCursor: null };
  if (filters.folderId) {
    await requireItem(database, actor, filters.folderId, "view");
  }

  const matches = await selectSearchMatches(database, actor, terms, filters, {
    afterKey: decodeCursor(cursor, cursorSchema),
    limit: limit + 1
  });
  const page = createPage(matches, limit, match => [
    match.rank,
    match.updatedAt,
    match.id
  ]);
  const ids = page.items.map(match => match.id);
  // A grant may have been revoked between the two queries.
  const records = (await selectItems(database, actor, ids)).filter(record =>
    record.flags.includes("view")
  );
  const excerpts = await findDocumentExcerpts(
    database,
    [...new Set(records.flatMap(record => record.sha256 ?? []))],
    parseQueryTerms(text)
  );
  return {
    items: records.map(record =>
      createSearchHit(record, text, excerpts.get(record.sha256 ?? ""))
    ),
    nextCursor: page.nextCursor
  };
}

export function getDriveFilterOptions(
  { database }: ServerContext,
  actor: Actor
): Promise<DriveFilterOptions> {
  return selectFilterOptions(database, actor);
}
