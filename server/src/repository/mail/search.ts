import { pgp, type Queryable } from "../../db/database";
import {
  buildPageSourceSql,
  MAIL_COLUMNS,
  NEWEST_FIRST,
  type CopyRange,
  type MailRow
} from "./listings";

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
    `INSERT INTO mail_search_chunks (mail_id, text, search_vector, chunk_index)
     SELECT $(mailId), * FROM unnest($(texts)::text[], $(searchVectors)::tsvector[]) WITH ORDINALITY`,
    {
      mailId,
      texts: chunks.map(chunk => chunk.text),
      searchVectors: chunks.map(chunk => chunk.searchVector)
    }
  );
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
  const hasEveryTermSql = matches.map(match => `bool_or${match}`).join(" AND ");
  const isMatchSql =
    "(SELECT $(hasEveryTermSql:raw) FROM mail_search_chunks WHERE mail_id = candidate.mail_id)";
  return database.any(
    `SELECT ${MAIL_COLUMNS},
       (SELECT text FROM mail_search_chunks
        WHERE mail_id = mails.id AND text IS NOT NULL AND $(matchCountSql:raw) > 0
        ORDER BY $(matchCountSql:raw) DESC, chunk_index LIMIT 1) AS matching_text
     FROM ${buildPageSourceSql(range, "true", isMatchSql)}
     ${NEWEST_FIRST}`,
    { ...range, matchCountSql, hasEveryTermSql }
  );
}
