/** Joins the parts of one line with a middle dot, and omits the empty ones. */
export function joinParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}
