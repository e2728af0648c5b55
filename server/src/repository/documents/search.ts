import { pgp, type Queryable } from "../../db/database";

const SAMPLE_DOCUMENT_COUNT = 100;
const MIN_FREQUENT_TERM_SHARE = 0.2;

/** tsquery literals; see `buildDocumentQuery`. They hold only letters, digits and operators. */
export interface DocumentQuery {
  /** One for each term. */
  terms: string[];
  /** The terms that are phrases. */
  phrases: string[];
  /** One for each term, which requires a phrase's lexemes in any order. The index alone evaluates these. */
  unorderedTerms: string[];
}

interface MatchingChunk {
  sha256: string;
  pageNumber: number | null;
  text: string;
}

/**
 * A query for the distinct `sha256` of documents that have every term, on any page.
 * Apply `buildPhraseCheckSql` to the rows that are kept.
 */
export function buildCandidateDocumentsSql({
  unorderedTerms
}: DocumentQuery): string {
  const termsSql = pgp.as.array(unorderedTerms);
  return `SELECT sha256 COLLATE "C" FROM find_candidate_documents(${termsSql}::tsquery[])`;
}

/** The chunks of one document that match. IS TRUE stops the planner from scanning the GIN index for each document. */
function buildChunkScanSql(sha256Sql: string, query: string): string {
  return `SELECT chunk.* FROM document_chunks chunk
    WHERE chunk.sha256 = ${sha256Sql} AND (chunk.search_vector @@ ${pgp.as.text(query)}::tsquery) IS TRUE
    ORDER BY chunk.chunk_index LIMIT 1`;
}

/**
 * A condition that the candidate in column `sha256Sql` has each phrase in order. It reads the
 * document's chunks, so evaluate it lazily: outside the subquery that sorts, under a LIMIT.
 */
export function buildPhraseCheckSql(
  { phrases }: DocumentQuery,
  sha256Sql: string
): string {
  // A scalar subquery, unlike EXISTS, is never turned into a join over every chunk.
  const conditions = phrases.map(
    phrase =>
      `(SELECT count(*) > 0 FROM (${buildChunkScanSql(sha256Sql, phrase)}) matching_chunk)`
  );
  return `(${conditions.join(" AND ") || "true"})`;
}

/** Those of the tsquery literals `terms` that many documents contain. An estimate, for choosing a query plan. */
export function selectFrequentTerms(
  database: Queryable,
  terms: string[]
): Promise<string[]> {
  // Hashes are uniform, so the lowest ones are a random sample.
  return database.map(
    `WITH sample AS MATERIALIZED (
       SELECT search_vector FROM documents, LATERAL (
         SELECT search_vector FROM document_chunks WHERE sha256 = documents.sha256 ORDER BY chunk_index LIMIT 1
       ) first_chunk
       ORDER BY sha256 LIMIT ${SAMPLE_DOCUMENT_COUNT}
     )
     SELECT term FROM unnest($(terms)::text[]) term, sample
     GROUP BY term HAVING avg((search_vector @@ term::tsquery)::integer) >= ${MIN_FREQUENT_TERM_SHARE}`,
    { terms },
    (row: { term: string }) => row.term
  );
}

/** For each document, its first chunk with every term, or else its first chunk with any. */
export function selectBestChunks(
  database: Queryable,
  hashes: string[],
  { terms }: DocumentQuery
): Promise<MatchingChunk[]> {
  return database.any(
    `SELECT best.sha256, best.page_number, best.text
     FROM unnest($(hashes)::text[]) AS requested (sha256), LATERAL (
       (${buildChunkScanSql("requested.sha256", terms.join(" & "))})
       UNION ALL (${buildChunkScanSql("requested.sha256", terms.join(" | "))})
       LIMIT 1
     ) best`,
    { hashes }
  );
}
