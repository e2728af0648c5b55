import type { Page, PageQuery } from "@chancery/shared";
import { z } from "zod";
import { createPage, decodeCursor } from "../../db/pagination";
import type { AuditPageRequest } from "../../repository/audit/events";

const cursorSchema = z.tuple([z.int()]);

export async function loadAuditPage<Item extends { id: number }>(
  { cursor, limit }: PageQuery,
  selectItems: (page: AuditPageRequest) => Promise<Item[]>
): Promise<Page<Item>> {
  const items = await selectItems({
    beforeId: decodeCursor(cursor, cursorSchema)?.[0] ?? null,
    limit: limit + 1
  });
  return createPage(items, limit, item => [item.id]);
}
