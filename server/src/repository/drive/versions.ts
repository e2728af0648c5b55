import type { DriveVersion } from "@chancery/shared";
import type { Queryable, Transaction } from "../../db/database";
import { buildUserSummarySql } from "../directory/users";
import type { StoredBlob } from "../files/blobs";

export interface VersionRecord extends StoredBlob {
  id: string;
  itemId: string;
  creatorId: string;
}

export function selectVersion(
  database: Queryable,
  id: string
): Promise<VersionRecord | null> {
  return database.oneOrNone(
    "SELECT id, item_id, sha256, size, creator_id FROM drive_versions WHERE id = $(id)",
    { id }
  );
}

export function selectVersions(
  database: Queryable,
  filter: { itemId: string; beforeNumber: number | null; limit: number }
): Promise<DriveVersion[]> {
  return database.any(
    `SELECT id, number, size, created_at, ${buildUserSummarySql("creator_id")} AS creator
     FROM drive_versions
     WHERE item_id = $(itemId) AND ($(beforeNumber) IS NULL OR number < $(beforeNumber))
     ORDER BY number DESC LIMIT $(limit)`,
    filter
  );
}

/** Appends a version and makes it the item's content. */
export async function insertCurrentVersion(
  transaction: Transaction,
  version: VersionRecord & { createdAt: Date }
): Promise<void> {
  await transaction.none(
    `INSERT INTO drive_versions (id, item_id, number, sha256, size, creator_id, created_at)
     SELECT $(id), $(itemId), coalesce(max(number), 0) + 1, $(sha256), $(size), $(creatorId), $(createdAt)
     FROM drive_versions WHERE item_id = $(itemId);
     UPDATE drive_items SET sha256 = $(sha256), size = $(size), updated_at = $(createdAt)
     WHERE id = $(itemId) AND sha256 <> $(sha256)`,
    version
  );
}

export async function selectCurrentVersionNumber(
  database: Queryable,
  itemId: string
): Promise<number> {
  const { number } = await database.one<{ number: number }>(
    "SELECT max(number) AS number FROM drive_versions WHERE item_id = $(itemId)",
    { itemId }
  );
  return number;
}
