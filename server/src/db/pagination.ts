import { createFieldError, type Page } from "@chancery/shared";
import type { z } from "zod";

type SortKey = readonly (string | number | boolean)[];

/** Builds a keyset page from a query that fetched `limit + 1` rows. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => SortKey
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString(
      "base64url"
    )
  };
}

/** Returns the sort key that `createPage` encoded, or null for the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>
): Key | null {
  if (!cursor) return null;
  try {
    return keySchema.parse(
      JSON.parse(Buffer.from(cursor, "base64url").toString())
    );
  } catch {
    throw createFieldError("cursor", "invalid_value");
  }
}
