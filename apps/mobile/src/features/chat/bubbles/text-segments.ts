export type TextSegment =
  | { type: "plain" | "mention"; text: string }
  | { type: "link"; text: string; url: string };

/** ASCII only, because Chinese text follows a URL without a space. */
const URL_PATTERN =
  /\b(?:https?:\/\/|www\.)[a-z0-9][\w\-.~:/?#[\]@!$&'()*+,;=%]*/gi;
const TRAILING_PUNCTUATION = ".,;:!?']";

interface SegmentMatch {
  index: number;
  segment: TextSegment;
}

/** Drops the sentence's punctuation, and a closing parenthesis unless the URL opened one. */
function trimUrl(url: string): string {
  const punctuation = url.includes("(")
    ? TRAILING_PUNCTUATION
    : `${TRAILING_PUNCTUATION})`;
  let length = url.length;
  while (punctuation.includes(url.charAt(length - 1))) length -= 1;
  return url.slice(0, length);
}

function findLinks(body: string): SegmentMatch[] {
  return [...body.matchAll(URL_PATTERN)].map(match => {
    const text = trimUrl(match[0]);
    const url = /^www/i.test(text) ? `https://${text}` : text;
    return { index: match.index, segment: { type: "link", text, url } };
  });
}

function findMentions(body: string, name: string): SegmentMatch[] {
  const text = `@${name}`;
  const matches: SegmentMatch[] = [];
  for (
    let index = body.indexOf(text);
    index !== -1;
    index = body.indexOf(text, index + text.length)
  ) {
    matches.push({ index, segment: { type: "mention", text } });
  }
  return matches;
}

/** The segments' texts concatenate to `body`. Of overlapping matches, the first and then the longest wins. */
export function splitIntoSegments(
  body: string,
  mentionedNames: string[]
): TextSegment[] {
  const matches = [
    ...findLinks(body),
    ...mentionedNames.flatMap(name => findMentions(body, name))
  ].sort(
    (first, second) =>
      first.index - second.index ||
      second.segment.text.length - first.segment.text.length
  );
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { index, segment } of matches) {
    if (index < offset) continue;
    segments.push({ type: "plain", text: body.slice(offset, index) }, segment);
    offset = index + segment.text.length;
  }
  segments.push({ type: "plain", text: body.slice(offset) });
  return segments.filter(({ text }) => text !== "");
}
