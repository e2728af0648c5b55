import { mergeRanges, type Snippet } from "@chancery/shared";
import {
  tokenizeText,
  type QueryTerm,
  type Token,
  type TokenizerMode
} from "./tokenizer";

const MAX_SNIPPET_LENGTH = 140;
// Short enough that a match in Chinese text still starts on a phone's first line.
const LEADING_CONTEXT_LENGTH = 16;
const ELLIPSIS = "…";

type Range = Snippet["ranges"][number];

interface Match {
  term: QueryTerm;
  start: number;
  end: number;
}

function matchesAtIndex(
  { lexemes, isPrefix }: QueryTerm,
  tokens: Token[],
  index: number
): boolean {
  return lexemes.every((lexeme, offset) => {
    const candidate = tokens[index + offset]?.lexeme ?? "";
    return isPrefix ? candidate.startsWith(lexeme) : candidate === lexeme;
  });
}

/** In text order. A prefix term marks only the prefix. */
function findMatches(tokens: Token[], terms: QueryTerm[]): Match[] {
  return tokens.flatMap(({ start, end }, index) =>
    terms
      .filter(term => matchesAtIndex(term, tokens, index))
      .map(term => ({
        term,
        start,
        end: term.isPrefix
          ? Math.min(end, start + term.lexemes.join("").length)
          : (tokens[index + term.lexemes.length - 1]?.end ?? end)
      }))
  );
}

interface Passage {
  offset: number;
  termCount: number;
  length: number;
}

/** The shortest passage from `offset` that has each term which a snippet there would show. */
function measurePassage(matches: Match[], offset: number): Passage {
  const windowEnd = offset + MAX_SNIPPET_LENGTH - LEADING_CONTEXT_LENGTH;
  const terms = new Set<QueryTerm>();
  let length = 0;
  for (const { term, start, end } of matches) {
    if (start >= windowEnd) break;
    if (!terms.has(term)) length = end - offset;
    terms.add(term);
  }
  return { offset, termCount: terms.size, length };
}

/** Where the most distinct terms are closest together. */
function findBestOffset(matches: Match[]): number {
  const passages = matches.map(({ start }, index) =>
    measurePassage(matches.slice(index, index + MAX_SNIPPET_LENGTH), start)
  );
  passages.sort(
    (first, second) =>
      second.termCount - first.termCount || first.length - second.length
  );
  return passages[0]?.offset ?? 0;
}

/** An excerpt around `offset` that splits no word or surrogate pair. */
function selectExcerpt(text: string, tokens: Token[], offset: number): Range {
  const minStart = offset - LEADING_CONTEXT_LENGTH;
  const start =
    minStart <= 0
      ? 0
      : (tokens.find(token => token.start >= minStart)?.start ?? offset);
  const maxEnd = start + MAX_SNIPPET_LENGTH;
  if (maxEnd >= text.length) return [start, text.length];

  const splitToken = tokens.find(
    token => token.start > offset && token.start < maxEnd && token.end > maxEnd
  );
  const splitsSurrogatePair = (text.codePointAt(maxEnd - 1) ?? 0) > 0xffff;
  return [
    start,
    splitToken?.start ?? (splitsSurrogatePair ? maxEnd - 1 : maxEnd)
  ];
}

/** A single-line excerpt of `sourceText` around the best match of `terms`, or its start if none matches. */
export function buildSnippet(
  sourceText: string,
  terms: QueryTerm[],
  mode: TokenizerMode = "prose"
): Snippet {
  const text = sourceText.replace(/\s+/g, " ").trim();
  const tokens = tokenizeText(text, mode);
  const matches = findMatches(tokens, terms);
  const offset = findBestOffset(matches);
  const [start, end] = selectExcerpt(text, tokens, offset);

  const excerpt = text.slice(start, end).trimEnd();
  const prefix = start > 0 ? ELLIPSIS : "";
  const convertOffset = (textOffset: number): number =>
    prefix.length + Math.min(textOffset - start, excerpt.length);
  return {
    text: prefix + excerpt + (end < text.length ? ELLIPSIS : ""),
    ranges: mergeRanges(
      matches
        .filter(match => match.start >= start && match.start < end)
        .map(match => [convertOffset(match.start), convertOffset(match.end)])
    )
  };
}
