import { stem } from "porter2";

const CJK = "\\p{scx=Han}\\p{scx=Hiragana}\\p{scx=Katakana}\\p{scx=Hangul}";
const CJK_CHARACTER = `[[\\p{L}\\p{Nl}]&&[${CJK}]]`;
const WORD_CHARACTER = `[[\\p{L}\\p{N}]--${CJK_CHARACTER}]`;
// A run of CJK characters, or a word with any accents and soft hyphens.
const SEGMENT_PATTERN = new RegExp(
  `${CJK_CHARACTER}+|${WORD_CHARACTER}[${WORD_CHARACTER}\\p{M}\\u00AD]*`,
  "gv"
);
const CJK_RUN_PATTERN = new RegExp(`^${CJK_CHARACTER}`, "v");
const ASCII_PATTERN = /^[\x20-\x7E]*$/;
// Folding changes none of these characters, and it costs more than the rest of tokenizing.
const COMMON_HAN_PATTERN = /^[\u4E00-\u9FFF]*$/;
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

type TokenVisitor = (lexeme: string, start: number, end: number) => void;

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
  if (foldedWord.length > MAX_LEXEME_LENGTH) {
    return [...foldedWord].slice(0, MAX_LEXEME_LENGTH).join("");
  }
  return mode === "prose" ? stem(foldedWord) : foldedWord;
}

/** Overlapping character pairs, then the last character, so that every character starts one token. */
function visitCjkTokens(
  run: string,
  runStart: number,
  visitToken: TokenVisitor
): void {
  const characters = [...run];
  const isFolded = COMMON_HAN_PATTERN.test(run);
  let start = runStart;
  characters.forEach((character, index) => {
    const pair = character + (characters[index + 1] ?? "");
    const lexeme = isFolded ? pair : foldText(pair);
    if (lexeme !== "") visitToken(lexeme, start, start + pair.length);
    start += character.length;
  });
}

function listSegments(text: string): string[] {
  return text.match(SEGMENT_PATTERN) ?? [];
}

/** This runs for every chat message, so it allocates no match or token objects. */
function visitTokens(
  text: string,
  mode: TokenizerMode,
  visitToken: TokenVisitor
): void {
  let end = 0;
  for (const segment of listSegments(text)) {
    const start = text.indexOf(segment, end);
    end = start + segment.length;
    if (CJK_RUN_PATTERN.test(segment)) {
      visitCjkTokens(segment, start, visitToken);
    } else {
      const lexeme = createWordLexeme(segment, mode);
      if (lexeme !== "") visitToken(lexeme, start, end);
    }
  }
}

export function tokenizeText(
  text: string,
  mode: TokenizerMode = "prose"
): Token[] {
  const tokens: Token[] = [];
  visitTokens(text, mode, (lexeme, start, end) =>
    tokens.push({ lexeme, start, end })
  );
  return tokens;
}

export function parseQueryTerms(
  query: string,
  mode: TokenizerMode = "prose"
): QueryTerm[] {
  const terms = listSegments(query).map(segment => {
    const lexemes = tokenizeText(segment, mode).map(token => token.lexeme);
    const isCjkRun = CJK_RUN_PATTERN.test(segment);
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
  // Almost no lexeme needs an escape, and the test is much cheaper than the replacement.
  return `'${/['\\]/.test(lexeme) ? lexeme.replace(/['\\]/g, "$&$&") : lexeme}'`;
}

/** A literal for `$(value)::tsvector`. Split long text into chunks first: phrases need exact positions. */
export function buildSearchVector(
  text: string,
  mode: TokenizerMode = "prose"
): string {
  const entries: string[] = [];
  visitTokens(text, mode, lexeme => {
    const position = Math.min(entries.length + 1, MAX_POSITION);
    entries.push(`${quoteLexeme(lexeme)}:${position}`);
  });
  return entries.join(" ");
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
