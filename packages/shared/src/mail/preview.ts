// With the u flag, the limit counts code points and so splits no surrogate pair.
const PREVIEW_PATTERN = /^.{0,140}/u;

export function buildMailPreview(body: string): string {
  return PREVIEW_PATTERN.exec(body.replace(/\s+/g, " ").trim())?.[0] ?? "";
}
