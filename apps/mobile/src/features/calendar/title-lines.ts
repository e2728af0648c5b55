/** Chinese, Japanese and Korean text may wrap between any two characters. */
const CJK_CHARACTER = /[\u2E80-\u9FFF\uAC00-\uD7AF]/;

/** One word for each line, with the rest on the last. Null for a title that can wrap anywhere. */
export function splitTitleLines(
  title: string,
  lineCount: number
): string[] | null {
  if (CJK_CHARACTER.test(title)) return null;
  const words = title.split(/\s+/);
  const lastIndex = Math.min(lineCount, words.length) - 1;
  return [...words.slice(0, lastIndex), words.slice(lastIndex).join(" ")];
}
