import {
  idSchema,
  instantSchema,
  isStorableText,
  type DriveItem,
  type DriveListQuery,
  type DriveSortOrder,
  type Page
} from "@chancery/shared";
import { z } from "zod";
import type { Actor, ServerContext } from "../../context";
import { createPage, decodeCursor } from "../../db/pagination";
import type { ItemRecord } from "../../repository/drive/items";
import {
  selectChildren,
  selectSharedItems,
  type ListingPage,
  type SortKey
} from "../../repository/drive/listings";
import { requireItem } from "./access";
import { convertToDriveItem } from "./convert_item";

interface SortKeyCodec {
  schema: z.ZodType<SortKey>;
  getSortKey: (item: ItemRecord) => SortKey;
}

const SORT_KEY_CODECS: Record<DriveSortOrder, SortKeyCodec> = {
  name: {
    schema: z.tuple([z.string().refine(isStorableText), idSchema]),
    getSortKey: item => [item.sortName, item.id]
  },
  newest: {
    schema: z.tuple([z.boolean(), instantSchema, idSchema]),
    getSortKey: item => [item.isFolder, item.updatedAt, item.id]
  },
  largest: {
    schema: z.tuple([z.boolean(), z.int(), instantSchema, idSchema]),
    getSortKey: item => [item.isFolder, item.size, item.updatedAt, item.id]
  }
};

async function loadItemPage(
  { sort, cursor, limit }: DriveListQuery,
  selectRecords: (page: ListingPage) => Promise<ItemRecord[]>
): Promise<Page<DriveItem>> {
  const { schema, getSortKey } = SORT_KEY_CODECS[sort];
  const afterKey = decodeCursor(cursor, schema);
  const records = await selectRecords({ sort, afterKey, limit: limit + 1 });
  const { items, nextCursor } = createPage(records, limit, getSortKey);
  return { items: items.map(convertToDriveItem), nextCursor };
}

export async function listDriveChildren(
  { database }: ServerContext,
  actor: Actor,
  folderId: string,
  query: DriveListQuery
): Promise<Page<DriveItem>> {
  await requireItem(database, actor, folderId, "view");
  return loadItemPage(query, page =>
    selectChildren(database, actor, folderId, page)
  );
}

export function listSharedDriveItems(
  { database }: ServerContext,
  actor: Actor,
  query: DriveListQuery
): Promise<Page<DriveItem>> {
  return loadItemPage(query, page => selectSharedItems(database, actor, page));
}
