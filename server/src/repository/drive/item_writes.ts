import type { DriveItem, DriveItemKind } from "@chancery/shared";
import type { Transaction } from "../../db/database";

export type ItemLabels = Pick<DriveItem, "name" | "tags" | "attributes">;

/** The labels with the columns that are derived from them. */
export interface IndexedLabels extends ItemLabels {
  kind: DriveItemKind;
  sortName: string;
  searchVector: string;
}

interface NewItem
  extends IndexedLabels, Pick<DriveItem, "id" | "ownerId" | "sha256" | "size"> {
  parentId: string;
  updatedAt: Date;
}

export async function insertItem(
  transaction: Transaction,
  item: NewItem
): Promise<void> {
  await transaction.none(
    `INSERT INTO drive_items (id, space_id, space_type, parent_id, path_ids, owner_id, sha256, size,
       name, tags, attributes, kind, sort_name, search_vector, updated_at)
     SELECT $(id), space_id, space_type, id, path_ids || $(id)::uuid, $(ownerId), $(sha256), $(size),
       $(name), $(tags)::text[], $(attributes:json), $(kind), $(sortName), $(searchVector)::tsvector, $(updatedAt)
     FROM drive_items WHERE id = $(parentId)`,
    item
  );
}

export async function updateItemLabels(
  transaction: Transaction,
  id: string,
  labels: IndexedLabels,
  updatedAt: Date
): Promise<void> {
  await transaction.none(
    `UPDATE drive_items SET name = $(name), tags = $(tags)::text[], attributes = $(attributes:json),
       kind = $(kind), sort_name = $(sortName), search_vector = $(searchVector)::tsvector, updated_at = $(updatedAt)
     WHERE id = $(id)`,
    { ...labels, id, updatedAt }
  );
}

/** Sets `name` in the same statement, because it may be taken in the old folder and the old name in the new one. */
export async function updateItemParent(
  transaction: Transaction,
  move: { id: string; parentId: string; name: string }
): Promise<void> {
  await transaction.none(
    `UPDATE drive_items SET parent_id = $(parentId), name = $(name) WHERE id = $(id);
     UPDATE drive_items item SET space_id = parent.space_id, space_type = parent.space_type,
       path_ids = parent.path_ids || item.path_ids[array_position(item.path_ids, $(id)::uuid):]
     FROM drive_items parent
     WHERE parent.id = $(parentId) AND item.path_ids @> ARRAY[$(id)::uuid]`,
    move
  );
}
