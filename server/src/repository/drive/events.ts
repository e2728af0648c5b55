import type { FileEvent, FileOperation } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { buildUserSummarySql } from "../directory/users";
import { ITEM_NAME } from "./items";

const ACTIONS_BY_OPERATION: Record<FileOperation, FileEvent["action"]> = {
  created: "create",
  uploaded: "create",
  viewed: "view",
  downloaded: "download",
  attached: "download",
  renamed: "edit",
  labelled: "edit",
  replaced: "edit",
  version_restored: "edit",
  moved: "move",
  restored: "move",
  permissions_changed: "share",
  trashed: "delete",
  purged: "delete"
};

interface NewFileEvents {
  itemIds: string[];
  actorId: string;
  operation: FileOperation;
  at: Date;
}

export async function insertFileEvents(
  database: Queryable,
  events: NewFileEvents
): Promise<void> {
  await database.none(
    `INSERT INTO file_events (item_id, item_name, actor_id, action, operation, at)
     SELECT id, ${ITEM_NAME}, $(actorId), $(action), $(operation), $(at)
     FROM drive_items item WHERE id = ANY($(itemIds)::uuid[])`,
    { ...events, action: ACTIONS_BY_OPERATION[events.operation] }
  );
}

export async function hasViewEventSince(
  database: Queryable,
  filter: { itemId: string; actorId: string; since: Date }
): Promise<boolean> {
  const event = await database.oneOrNone<object>(
    `SELECT FROM file_events
     WHERE item_id = $(itemId) AND actor_id = $(actorId) AND action = 'view' AND at > $(since) LIMIT 1`,
    filter
  );
  return event !== null;
}

interface FileEventFilter {
  itemId: string;
  /** If set, views and downloads by anyone else are left out. */
  onlyReaderId: string | null;
  beforeSeq: number | null;
  limit: number;
}

export function selectFileEvents(
  database: Queryable,
  filter: FileEventFilter
): Promise<(FileEvent & { seq: number })[]> {
  return database.any(
    `SELECT id, seq, item_id, item_name, actor_id, ${buildUserSummarySql("actor_id")} AS actor, action, operation, at
     FROM file_events
     WHERE item_id = $(itemId) AND ($(beforeSeq) IS NULL OR seq < $(beforeSeq))
       AND ($(onlyReaderId) IS NULL OR actor_id = $(onlyReaderId) OR action NOT IN ('view', 'download'))
     ORDER BY seq DESC LIMIT $(limit)`,
    filter
  );
}
