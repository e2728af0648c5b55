import { buildSearchVector, tokenizeText } from "../service/search/tokenizer";
import { MAX_INDEXED_CHARACTERS } from "./limits";
import type { Conversion, TextChunk } from "./tasks";

const OVERLAP_LENGTH = 100;
// At most 2,000 code points. It ends at a word boundary unless the last 100 have none.
const SEGMENT_PATTERN = /.{1,2000}$|.{1900,1999}[^\p{L}\p{N}\p{M}]|.{2000}/gsu;
const CHINESE_LINE_BREAK = /(?<=\p{sc=Han}) ?\n ?(?=\p{sc=Han})/gu;

type PageText = Pick<TextChunk, "pageNumber" | "text">;

interface TextIndex extends Pick<Conversion, "textStatus"> {
  chunks: TextChunk[];
}

/**
 * Unifies line breaks, and removes what PostgreSQL or Pango rejects. That includes U+0002 and
 * U+FFFE, which PDFium writes for a hyphen at the end of a line.
 */
export function sanitizeText(text: string): string {
  return text
    .replace(/\r\n?|[\f\v]/g, "\n")
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}\u00AD\uFFFE\uFFFF]/gu, "");
}

/** A PDF breaks Chinese lines anywhere, even inside a word. */
export function joinChineseLines(text: string): string {
  return text.replace(CHINESE_LINE_BREAK, "");
}

/** The lines of `fullText` that have a word which no page shows, such as speaker notes. */
export function findUnshownText(fullText: string, pageTexts: string[]): string {
  const listLexemes = (text: string): string[] =>
    tokenizeText(text).map(token => token.lexeme);
  const shownLexemes = new Set<string>();
  for (const text of pageTexts) {
    listLexemes(text).forEach(lexeme => shownLexemes.add(lexeme));
  }
  return fullText
    .split("\n")
    .filter(line => listLexemes(line).some(lexeme => !shownLexemes.has(lexeme)))
    .join("\n");
}

/** The end of `text`, from the start of a token. */
function getOverlap(text: string): string {
  if (text.length <= OVERLAP_LENGTH) return text;
  const tail = text.slice(-OVERLAP_LENGTH);
  return tail.slice(tokenizeText(tail)[1]?.start ?? tail.length);
}

/** Each chunk starts with the end of the previous one, so that a phrase across a boundary matches. */
export function buildTextIndex(pages: PageText[]): TextIndex {
  const chunks: TextChunk[] = [];
  let characterCount = 0;
  let overlap = "";
  for (const { pageNumber, text: pageText } of pages) {
    if (!/[\p{L}\p{N}]/u.test(pageText)) continue;
    for (const { 0: segment, index } of pageText.matchAll(SEGMENT_PATTERN)) {
      if (characterCount >= MAX_INDEXED_CHARACTERS) {
        return { chunks, textStatus: "partly_indexed" };
      }
      const continuesChinese =
        /\p{sc=Han}$/u.test(overlap) && pageNumber !== null;
      const separator = index === 0 && !continuesChinese ? "\n" : "";
      const text = overlap + separator + segment;
      chunks.push({
        chunkIndex: chunks.length,
        pageNumber,
        text,
        searchVector: buildSearchVector(text)
      });
      characterCount += segment.length;
      overlap = getOverlap(segment);
    }
  }
  return { chunks, textStatus: chunks.length > 0 ? "indexed" : "no_text" };
}
