import type { Page, PageQuery } from "@chancery/shared";

/** The cursor is an offset into `items`. */
export function createFakePage<Item>(
  items: Item[],
  { cursor, limit }: PageQuery
): Page<Item> {
  const start = Number(cursor ?? 0);
  const end = start + limit;
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? String(end) : null
  };
}
