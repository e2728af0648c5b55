export const SEARCH_SCOPES = [
  "all",
  "chats",
  "people",
  "messages",
  "mail",
  "files"
] as const;

export type SearchScope = (typeof SEARCH_SCOPES)[number];
export type ResultKind = Exclude<SearchScope, "all">;
