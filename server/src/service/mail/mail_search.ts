import type {
  Mail,
  MailSearchHit,
  MailSearchQuery,
  Page
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { TextChunk } from "../../converter/tasks";
import { buildTextIndex } from "../../converter/text_chunks";
import type { Transaction } from "../../db/database";
import {
  insertSearchChunks,
  selectMatchingMails
} from "../../repository/mail/search";
import { buildSnippet } from "../search/snippets";
import {
  buildSearchQuery,
  buildSearchVector,
  parseQueryTerms
} from "../search/tokenizer";
import { convertToMail, createCopyPage, getCopyRange } from "./mail_pages";

interface IndexedMail extends Pick<Mail, "id" | "subject" | "body"> {
  /** Of the attachments and the participants. */
  names: string[];
}

function splitIntoChunks(text: string): TextChunk[] {
  return buildTextIndex([{ pageNumber: null, text }]).chunks;
}

export function indexMail(
  transaction: Transaction,
  { id, subject, body, names }: IndexedMail
): Promise<void> {
  return insertSearchChunks(transaction, id, [
    { text: null, searchVector: buildSearchVector(subject) },
    ...splitIntoChunks(body),
    ...splitIntoChunks([...new Set(names)].join(", "))
  ]);
}

/** Searches the actor's own copies, including those in Trash. Drafts are not indexed. */
export async function searchMail(
  { database }: ServerContext,
  actor: Actor,
  query: MailSearchQuery
): Promise<Page<MailSearchHit>> {
  const terms = parseQueryTerms(query.q);
  if (terms.length === 0) return { items: [], nextCursor: null };

  const rows = await selectMatchingMails(
    database,
    getCopyRange(actor, query),
    terms.map(term => buildSearchQuery([term]))
  );
  return createCopyPage(rows, query, ({ matchingText, ...row }) => ({
    ...convertToMail(row),
    subjectSnippet: buildSnippet(row.subject, terms),
    snippet: buildSnippet(matchingText ?? row.preview, terms)
  }));
}
