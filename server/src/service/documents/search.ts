import { isPreviewable, type Snippet, type TextStatus } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import type { StoredTextStatus } from "../../repository/documents/documents";
import {
  selectBestChunks,
  type DocumentQuery
} from "../../repository/documents/search";
import { buildSnippet } from "../search/snippets";
import { buildSearchQuery, type QueryTerm } from "../search/tokenizer";

export interface DocumentExcerpt {
  snippet: Snippet;
  /** Null if no page shows the matching text. */
  pageNumber: number | null;
}

export function resolveTextStatus(
  fileName: string,
  storedStatus: StoredTextStatus
): TextStatus {
  return isPreviewable(fileName) ? (storedStatus ?? "pending") : "unsupported";
}

export function buildDocumentQuery(terms: QueryTerm[]): DocumentQuery {
  const buildTermQuery = (term: QueryTerm): string => buildSearchQuery([term]);
  return {
    terms: terms.map(buildTermQuery),
    phrases: terms.filter(term => term.lexemes.length > 1).map(buildTermQuery),
    unorderedTerms: terms.map(({ lexemes, isPrefix }) =>
      buildSearchQuery(lexemes.map(lexeme => ({ lexemes: [lexeme], isPrefix })))
    )
  };
}

/** Maps each of `hashes` whose text has a term to its best passage. The caller has checked access. */
export async function findDocumentExcerpts(
  database: Queryable,
  hashes: string[],
  terms: QueryTerm[]
): Promise<Map<string, DocumentExcerpt>> {
  if (hashes.length === 0 || terms.length === 0) return new Map();
  const chunks = await selectBestChunks(
    database,
    hashes,
    buildDocumentQuery(terms)
  );
  return new Map(
    chunks.map(({ sha256, text, pageNumber }) => [
      sha256,
      { snippet: buildSnippet(text, terms), pageNumber }
    ])
  );
}
