import type { DriveFilterOptions, DriveSearchQuery } from "@chancery/shared";
import type { Actor } from "../../context";
import { pgp, type Queryable } from "../../db/database";
import {
  buildCandidateDocumentsSql,
  buildPhraseCheckSql,
  selectFrequentTerms,
  type DocumentQuery
} from "../documents/search";
import { buildCanViewSql, REACHABLE_SPACE_IDS } from "./access_sql";

// For a term in more documents than this, one scan of the items is faster than an index lookup for each.
const MAX_INDEX_LOOKUP_COUNT = 5000;
// Past this many candidates, reading their chunks can take longer than looking a frequent term up in the index.
export const MAX_DEFERRED_CHECK_COUNT = 1000;
const MAX_FILTER_OPTION_COUNT = 200;

export interface SearchTerm {
  /** A tsquery literal for the item's name, tags and attribute values. */
  labelQuery: string;
  contentQuery: DocumentQuery;
}

interface SearchMatch {
  id: string;
  /** The number of terms found in the item's name, tags and attribute values. */
  rank: number;
  updatedAt: string;
}

export type SearchFilters = Omit<DriveSearchQuery, "q" | "cursor" | "limit">;

interface SearchPage {
  afterKey: [rank: number, updatedAt: string, id: string] | null;
  limit: number;
}

const RESULT_ORDER = "ORDER BY rank DESC, updated_at DESC, id DESC";
const SEARCHED_COLUMNS =
  "id, scope_id, sha256, updated_at, path_ids, kind, tags, attributes, search_vector";
const SEARCHABLE_ITEMS = `SELECT ${SEARCHED_COLUMNS} FROM drive_items item
  WHERE trash_root_id IS NULL AND parent_id IS NOT NULL`;
const REACHABLE_ITEMS = `${SEARCHABLE_ITEMS} AND space_id = ANY(ARRAY(SELECT DISTINCT id FROM (${REACHABLE_SPACE_IDS}) space))`;

/**
 * The rows of the CTE `matches` that the actor can view. Access is evaluated once for each scope.
 * IS TRUE keeps the subquery a hashed filter, which the planner cannot turn into a join.
 */
const VIEWABLE_MATCHES = `SELECT * FROM matches WHERE (scope_id IN (
  SELECT scope_id FROM (SELECT DISTINCT scope_id FROM matches OFFSET 0) scope
  WHERE ${buildCanViewSql("scope.scope_id")}
)) IS TRUE`;

function joinConditions(conditions: (string | undefined)[]): string {
  return conditions.filter(Boolean).join(" AND ") || "true";
}

function buildFilterSql(filters: SearchFilters): string {
  return joinConditions([
    filters.folderId &&
      "item.path_ids @> ARRAY[$(folderId)::uuid] AND item.id <> $(folderId)",
    filters.tags && "item.tags @> $(tags)::text[]",
    filters.kind && "item.kind = $(kind)",
    filters.attributeName &&
      (filters.attributeValue
        ? "item.attributes ->> $(attributeName) = $(attributeValue)"
        : "item.attributes ? $(attributeName)"),
    filters.updatedFrom && "item.updated_at >= $(updatedFrom)",
    filters.updatedTo && "item.updated_at < $(updatedTo)"
  ]);
}

function buildLabelMatchSql({ labelQuery }: SearchTerm): string {
  return `(item.search_vector @@ ${pgp.as.text(labelQuery)}::tsquery)`;
}

/** The items to test against every term: all reachable ones if the first term is common, or else its own matches. */
function buildCandidateItemsSql([firstTerm]: SearchTerm[]): string {
  if (!firstTerm) return REACHABLE_ITEMS;
  const isCommonSql = `EXISTS (TABLE documents_0 OFFSET ${MAX_INDEX_LOOKUP_COUNT})`;
  const rareTermItemsSql = `${SEARCHABLE_ITEMS} AND NOT ${isCommonSql}
    AND (space_id IN (${REACHABLE_SPACE_IDS})) IS TRUE`;
  return `${REACHABLE_ITEMS} AND ${isCommonSql}
    UNION ALL
    ${rareTermItemsSql} AND sha256 = ANY(ARRAY(TABLE documents_0))
    UNION ALL
    ${rareTermItemsSql} AND ${buildLabelMatchSql(firstTerm)} AND (sha256 IN (TABLE documents_0)) IS NOT TRUE`;
}

function buildAfterKeySql({ afterKey }: SearchPage, rankSql: string): string {
  return afterKey
    ? `(${rankSql}, updated_at, id) < ($(afterKey:list))`
    : "true";
}

/**
 * The candidates if every term is frequent: items with a term in their labels, and the newest of the
 * other files. The spaces are literals, by whose sizes the planner chooses between two indexes.
 */
async function buildLeadingItemsSql(
  database: Queryable,
  actor: Actor,
  terms: SearchTerm[],
  filters: SearchFilters,
  page: SearchPage
): Promise<string> {
  const { spaceIds } = await database.one<{ spaceIds: string }>(
    `SELECT ARRAY(SELECT DISTINCT id FROM (${REACHABLE_SPACE_IDS}) space)::text AS space_ids`,
    { actor }
  );
  const itemsSql = `${SEARCHABLE_ITEMS} AND space_id = ANY(${pgp.as.text(spaceIds)}::uuid[])`;
  const hasLabelMatchSql = terms.map(buildLabelMatchSql).join(" OR ");
  return `${itemsSql} AND (${hasLabelMatchSql})
    UNION ALL (
      ${itemsSql} AND sha256 IS NOT NULL AND NOT (${hasLabelMatchSql})
        AND ${buildFilterSql(filters)} AND ${buildAfterKeySql(page, "0")}
      ORDER BY updated_at DESC, id DESC LIMIT ${MAX_DEFERRED_CHECK_COUNT + 1}
    )`;
}

/** The CTE `matches`: those of `itemsSql` that pass the filters, and that the index matches to each of `indexedTerms`. */
function buildMatchesCte(
  itemsSql: string,
  terms: SearchTerm[],
  indexedTerms: SearchTerm[],
  filters: SearchFilters
): string {
  const documentCtes = indexedTerms.map(
    ({ contentQuery }, index) =>
      `documents_${index} AS MATERIALIZED (${buildCandidateDocumentsSql(contentQuery)}),`
  );
  const termConditions = terms.map(term => {
    const contentSql = indexedTerms.includes(term)
      ? `item.sha256 IN (TABLE documents_${indexedTerms.indexOf(term)})`
      : "item.sha256 IS NOT NULL";
    return `(${contentSql} OR ${buildLabelMatchSql(term)})`;
  });
  return `WITH ${documentCtes.join(" ")} matches AS MATERIALIZED (
      SELECT id, scope_id, sha256, updated_at,
        ARRAY[${terms.map(buildLabelMatchSql).join(", ")}]::boolean[] AS label_matches
      FROM (${itemsSql}) item
      WHERE ${joinConditions([buildFilterSql(filters), ...termConditions])}
    )`;
}

/** The rows of `matchesSql` after `page.afterKey`, in result order. */
function buildSortedSql(matchesSql: string, page: SearchPage): string {
  return `SELECT * FROM (${matchesSql}) unsorted,
      LATERAL (SELECT cardinality(array_remove(label_matches, false)) AS rank) ranking
    WHERE ${buildAfterKeySql(page, "rank")}
    ${RESULT_ORDER}`;
}

/** What the index left open for a row of `sorted`: the order of each phrase, and all of `deferredTerms`. */
function buildChunkChecksSql(
  terms: SearchTerm[],
  deferredTerms: SearchTerm[]
): string {
  return joinConditions(
    terms.map((term, index) => {
      const { contentQuery } = term;
      const phrases = deferredTerms.includes(term)
        ? contentQuery.terms
        : contentQuery.phrases;
      return `(label_matches[${index + 1}] OR ${buildPhraseCheckSql({ ...contentQuery, phrases }, "sorted.sha256")})`;
    })
  );
}

/**
 * The index lists a frequent term's documents slowly, but the first few candidates usually fill a page.
 * Returns null if no term is frequent, or if MAX_DEFERRED_CHECK_COUNT candidates do not decide the page.
 */
async function selectMatchesOfFrequentTerms(
  database: Queryable,
  actor: Actor,
  terms: SearchTerm[],
  filters: SearchFilters,
  page: SearchPage
): Promise<SearchMatch[] | null> {
  const frequentQueries = await selectFrequentTerms(
    database,
    terms.flatMap(term => term.contentQuery.terms)
  );
  if (frequentQueries.length === 0) return null;

  const deferredTerms = terms.filter(term =>
    term.contentQuery.terms.some(query => frequentQueries.includes(query))
  );
  const indexedTerms = terms.filter(term => !deferredTerms.includes(term));
  const itemsSql =
    indexedTerms.length > 0
      ? buildCandidateItemsSql(indexedTerms)
      : await buildLeadingItemsSql(database, actor, terms, filters, page);
  const rows = await database.any<SearchMatch & { isUnchecked: boolean }>(
    `${buildMatchesCte(itemsSql, terms, indexedTerms, filters)}
     SELECT id, rank, updated_at, is_unchecked FROM (
       SELECT *, row_number() OVER (${RESULT_ORDER}) > ${MAX_DEFERRED_CHECK_COUNT} AS is_unchecked
       FROM (${buildSortedSql("TABLE matches", page)} LIMIT ${MAX_DEFERRED_CHECK_COUNT + 1}) candidate
     ) sorted
     WHERE is_unchecked OR (${buildChunkChecksSql(terms, deferredTerms)} AND ${buildCanViewSql("sorted.scope_id")})
     ${RESULT_ORDER} LIMIT $(limit)`,
    { actor, ...filters, ...page }
  );
  return rows.some(row => row.isUnchecked) ? null : rows;
}

/** Viewable items in which each term matches the labels or the content: by rank, then newest first. */
export async function selectSearchMatches(
  database: Queryable,
  actor: Actor,
  terms: SearchTerm[],
  filters: SearchFilters,
  page: SearchPage
): Promise<SearchMatch[]> {
  const matches = await selectMatchesOfFrequentTerms(
    database,
    actor,
    terms,
    filters,
    page
  );
  if (matches) return matches;
  return database.any(
    `${buildMatchesCte(buildCandidateItemsSql(terms), terms, terms, filters)}
     SELECT id, rank, updated_at
     FROM (${buildSortedSql(VIEWABLE_MATCHES, page)} OFFSET 0) sorted
     WHERE ${buildChunkChecksSql(terms, [])}
     ${RESULT_ORDER} LIMIT $(limit)`,
    { actor, ...filters, ...page }
  );
}

export function selectFilterOptions(
  database: Queryable,
  actor: Actor
): Promise<DriveFilterOptions> {
  return database.one(
    `WITH matches AS MATERIALIZED (
       SELECT scope_id, tags, attributes FROM (${REACHABLE_ITEMS}) item
       WHERE tags <> '{}' OR attributes <> '{}'
     ), viewable AS (${VIEWABLE_MATCHES})
     SELECT
       ARRAY(
         SELECT tag FROM viewable, unnest(tags) tag
         GROUP BY tag ORDER BY count(*) DESC, tag LIMIT $(limit)
       ) AS tags,
       ARRAY(
         SELECT json_build_object('name', key, 'value', value) FROM viewable, jsonb_each_text(attributes)
         GROUP BY key, value ORDER BY key, value LIMIT $(limit)
       ) AS attributes`,
    { actor, limit: MAX_FILTER_OPTION_COUNT }
  );
}
