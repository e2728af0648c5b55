import type { Snippet } from "@chancery/shared";

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
}

/** Marks each word of `searchText` in `text`, ignoring letter case. For names, which have no snippet from the server. */
export function highlightWords(text: string, searchText: string): Snippet {
  const words = searchText.match(/\S+/g);
  if (!words) return { text, ranges: [] };
  const pattern = new RegExp(words.map(escapeRegExp).join("|"), "gi");
  return {
    text,
    ranges: [...text.matchAll(pattern)].map(match => [
      match.index,
      match.index + match[0].length
    ])
  };
}
