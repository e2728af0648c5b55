import type { FileEvent, Page, PageQuery } from "@chancery/shared";
import { z } from "zod";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import { createPage, decodeCursor } from "../../db/pagination";
import {
  insertFileEvents,
  selectFileEvents
} from "../../repository/drive/events";
import { requireItem } from "./access";

const cursorSchema = z.tuple([z.int()]);

export function recordAccess(
  { clock }: ServerContext,
  database: Queryable,
  actor: Actor,
  itemId: string,
  operation: "viewed" | "downloaded" | "attached"
): Promise<void> {
  return insertFileEvents(database, {
    itemIds: [itemId],
    actorId: actor.id,
    operation,
    at: clock.now()
  });
}

/** Only the item's owner and those who may share it see other people's views and downloads. */
export async function listFileEvents(
  { database }: ServerContext,
  actor: Actor,
  itemId: string,
  { cursor, limit }: PageQuery
): Promise<Page<FileEvent>> {
  const { ownerId, flags } = await requireItem(database, actor, itemId, "view");
  const canSeeReaders = ownerId === actor.id || flags.includes("share");
  const events = await selectFileEvents(database, {
    itemId,
    onlyReaderId: canSeeReaders ? null : actor.id,
    beforeSeq: decodeCursor(cursor, cursorSchema)?.[0] ?? null,
    limit: limit + 1
  });
  const { items, nextCursor } = createPage(events, limit, ({ seq }) => [seq]);
  return { items: items.map(({ seq, ...event }) => event), nextCursor };
}
