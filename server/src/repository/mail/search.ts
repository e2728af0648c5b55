import { pgp, type Queryable } from "../../db/database";
import {
  buildPageSourceSql,
  MAIL_COLUMNS,
  NEWEST_FIRST,
  type CopyRange,
  type MailRow
} from "./listings";

// A common word fills a page from this many mails sooner than the index lists all its matches.
export const SCANNED_MAIL_COUNT = 400;

interface SearchChunk {
  text: string | null;
  searchVector: string;
}

export async function insertSearchChunks(
  database: Queryable,
  mailId: string,
  chunks: SearchChunk[]
): Promise<void> {
  await database.none(
    `INSERT INTO mail_search_chunks (mail_id, participant_ids, text, search_vector, chunk_index)
     SELECT id, recipient_ids || from_id, chunk.*
     FROM mails, unnest($(texts)::text[], $(searchVectors)::tsvector[]) WITH ORDINALITY chunk
     WHERE id = $(mailId)`,
    {
      mailId,
      texts: chunks.map(chunk => chunk.text),
      searchVectors: chunks.map(chunk => chunk.searchVector)
    }
  );
}

/**
 * A condition that each of `matches` holds for some chunk of `candidate`. It reads the chunks of the
 * newest mails, and consults the index only if those do not fill the page.
 */
function buildHasEveryTermSql(userId: string, matches: string[]): string {
  const scanConditions = matches.map(match => `bool_or${match}`);
  const indexConditions = matches.map(
    match => `candidate.mail_id IN (
      SELECT mail_id FROM mail_search_chunks WHERE participant_ids @> ARRAY[${pgp.as.text(userId)}::uuid] AND ${match})`
  );
  return `CASE WHEN candidate.row_number <= ${SCANNED_MAIL_COUNT}
    THEN (SELECT ${scanConditions.join(" AND ")} FROM mail_search_chunks WHERE mail_id = candidate.mail_id)
    ELSE ${indexConditions.join(" AND ")} END`;
}

/** The user's mails in which each of `termQueries` matches some chunk, with the chunk that matches most. */
export function selectMatchingMails(
  database: Queryable,
  range: CopyRange,
  termQueries: string[]
): Promise<(MailRow & { matchingText: string | null })[]> {
  const matches = termQueries.map(
    query => `(search_vector @@ ${pgp.as.text(query)}::tsquery)`
  );
  const matchCountSql = matches.map(match => `${match}::integer`).join(" + ");
  const hasEveryTermSql = buildHasEveryTermSql(range.userId, matches);
  return database.any(
    `SELECT ${MAIL_COLUMNS},
       (SELECT text FROM mail_search_chunks
        WHERE mail_id = mails.id AND text IS NOT NULL AND $(matchCountSql:raw) > 0
        ORDER BY $(matchCountSql:raw) DESC, chunk_index LIMIT 1) AS matching_text
     FROM ${buildPageSourceSql(range, "copy.original_folder <> 'drafts'", "$(hasEveryTermSql:raw)")}
     ${NEWEST_FIRST}`,
    { ...range, matchCountSql, hasEveryTermSql }
  );
}
