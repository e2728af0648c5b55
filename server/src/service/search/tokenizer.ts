import { stem } from "porter2";

const CJK = "\\p{scx=Han}\\p{scx=Hiragana}\\p{scx=Katakana}\\p{scx=Hangul}";
const CJK_CHARACTER = `(?=[\\p{L}\\p{Nl}])[${CJK}]`;
const WORD_CHARACTER = `(?!${CJK_CHARACTER})[\\p{L}\\p{N}]`;
// Group 1 is a run of CJK characters. The alternative is a word, with any accents and soft hyphens.
const SEGMENT_PATTERN = new RegExp(
  `((?:${CJK_CHARACTER})+)|${WORD_CHARACTER}(?:${WORD_CHARACTER}|\\p{M}|\\u00AD)*`,
  "gu"
);
const ASCII_PATTERN = /^[\x20-\x7E]*$/;
// PostgreSQL limits a lexeme to 2 KB and a position to 16,383.
const MAX_LEXEME_LENGTH = 100;
const MAX_POSITION = 16_383;
const MAX_QUERY_TERMS = 20;

export interface Token {
  lexeme: string;
  /** `[start, end)` in UTF-16 offsets of the source text. */
  start: number;
  end: number;
}

/** One word, or one run of CJK characters, of a search query. */
export interface QueryTerm {
  /** Lexemes that must be adjacent and in this order. */
  lexemes: string[];
  isPrefix: boolean;
}

/** `prose` stems English words. `names` keeps them whole, and a query matches their prefixes. */
export type TokenizerMode = "prose" | "names";

/** Removes case, accents, soft hyphens and compatibility forms such as ligatures. */
export function foldText(text: string): string {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .replace(/\p{M}|\u00AD/gu, "")
    .toLowerCase();
}

function createWordLexeme(word: string, mode: TokenizerMode): string {
  const foldedWord = foldText(word);
  if (foldedWord.length > MAX_LEXEME_LENGTH)
    return [...foldedWord].slice(0, MAX_LEXEME_LENGTH).join("");
  return mode === "prose" ? stem(foldedWord) : foldedWord;
}

/** Overlapping character pairs, then the last character, so that every character starts one token. */
function tokenizeCjkRun(run: string, runStart: number): Token[] {
  const characters = [...run];
  let start = runStart;
  return characters.map((character, index) => {
    const pair = character + (characters[index + 1] ?? "");
    const token = { lexeme: foldText(pair), start, end: start + pair.length };
    start += character.length;
    return token;
  });
}

function tokenizeSegment(
  { 0: text, 1: cjkRun, index }: RegExpExecArray,
  mode: TokenizerMode
): Token[] {
  const tokens = cjkRun
    ? tokenizeCjkRun(cjkRun, index)
    : [
        {
          lexeme: createWordLexeme(text, mode),
          start: index,
          end: index + text.length
        }
      ];
  return tokens.filter(token => token.lexeme !== "");
}

export function tokenizeText(
  text: string,
  mode: TokenizerMode = "prose"
): Token[] {
  // This runs for every chat message, and flatMap is markedly slower than a loop.
  const tokens: Token[] = [];
  for (const segment of text.matchAll(SEGMENT_PATTERN)) {
    for (const token of tokenizeSegment(segment, mode)) tokens.push(token);
  }
  return tokens;
}

export function parseQueryTerms(
  query: string,
  mode: TokenizerMode = "prose"
): QueryTerm[] {
  const terms = [...query.matchAll(SEGMENT_PATTERN)].map(segment => {
    const lexemes = tokenizeSegment(segment, mode).map(token => token.lexeme);
    const isCjkRun = segment[1] !== undefined;
    if (!isCjkRun) return { lexemes, isPrefix: mode === "names" };
    // In the indexed text the run may continue, so its last character is not a token of its own.
    return lexemes.length === 1
      ? { lexemes, isPrefix: true }
      : { lexemes: lexemes.slice(0, -1), isPrefix: false };
  });
  return terms
    .filter(term => term.lexemes.length > 0)
    .slice(0, MAX_QUERY_TERMS);
}

function quoteLexeme(lexeme: string): string {
  // A replacer function is faster than the pattern "$&$&".
  return `'${lexeme.replace(/['\\]/g, character => character + character)}'`;
}

/** A literal for `$(value)::tsvector`. Split long text into chunks first: phrases need exact positions. */
export function buildSearchVector(
  text: string,
  mode: TokenizerMode = "prose"
): string {
  return tokenizeText(text, mode)
    .map(
      ({ lexeme }, index) =>
        `${quoteLexeme(lexeme)}:${Math.min(index + 1, MAX_POSITION)}`
    )
    .join(" ");
}

/** A literal for `$(value)::tsquery` that requires every term. Without terms it matches nothing. */
export function buildSearchQuery(terms: QueryTerm[]): string {
  return terms
    .map(
      ({ lexemes, isPrefix }) =>
        `(${lexemes.map(quoteLexeme).join(" <-> ")}${isPrefix ? ":*" : ""})`
    )
    .join(" & ");
}
