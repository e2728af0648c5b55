import type { PreviewFailure, TextStatus } from "@chancery/shared";
import type { Conversion, TextChunk } from "../../converter/tasks";
import type { Queryable } from "../../db/database";

export type ConvertedDocument = Pick<
  Conversion,
  "layout" | "pages" | "textStatus"
>;

interface FailedDocument {
  layout: null;
  pages: [];
  textStatus: PreviewFailure;
}

export type DocumentResult = ConvertedDocument | FailedDocument;
export type DocumentRecord = DocumentResult & { awaitsLibreoffice: boolean };
/** Null until the blob has been converted. */
export type StoredTextStatus = TextStatus | null;

/** A subquery for the `StoredTextStatus` of the blob in column `sha256Sql`; see `resolveTextStatus`. */
export function buildTextStatusSql(sha256Sql: string): string {
  return `(SELECT text_status FROM documents WHERE documents.sha256 = ${sha256Sql})`;
}

export function selectDocument(
  database: Queryable,
  sha256: string
): Promise<DocumentRecord | null> {
  return database.oneOrNone(
    "SELECT layout, pages, text_status, awaits_libreoffice FROM documents WHERE sha256 = $(sha256)",
    { sha256 }
  );
}

/** Returns false if another server has already stored a result. */
export async function insertDocument(
  database: Queryable,
  sha256: string,
  document: DocumentRecord
): Promise<boolean> {
  const { rowCount } = await database.result(
    `INSERT INTO documents (sha256, layout, pages, text_status, awaits_libreoffice)
     VALUES ($(sha256), $(layout), $(pages:json), $(textStatus), $(awaitsLibreoffice))
     ON CONFLICT DO NOTHING`,
    { sha256, ...document }
  );
  return rowCount > 0;
}

export async function insertDocumentChunks(
  database: Queryable,
  sha256: string,
  chunks: TextChunk[]
): Promise<void> {
  await database.none(
    `INSERT INTO document_chunks (sha256, chunk_index, page_number, text, search_vector)
     SELECT $(sha256), chunk.* FROM jsonb_to_recordset($(chunks:json))
       AS chunk ("chunkIndex" integer, "pageNumber" integer, text text, "searchVector" tsvector)`,
    { sha256, chunks }
  );
}

export function selectDocumentsAwaitingLibreOffice(
  database: Queryable
): Promise<{ sha256: string }[]> {
  return database.any("SELECT sha256 FROM documents WHERE awaits_libreoffice");
}

export async function deleteDocumentAwaitingLibreOffice(
  database: Queryable,
  sha256: string
): Promise<void> {
  await database.none(
    "DELETE FROM documents WHERE sha256 = $(sha256) AND awaits_libreoffice",
    { sha256 }
  );
}
