import {
  createNotFoundError,
  idSchema,
  instantSchema,
  type Page,
  type WorkLog,
  type WorkLogListQuery,
  type WorkLogOverview,
  type WorkLogPreview
} from "@chancery/shared";
import { z } from "zod";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import { createPage, decodeCursor } from "../../db/pagination";
import { updateReadStates } from "../../repository/work_logs/recipients";
import {
  selectWorkLog,
  selectWorkLogOverview,
  selectWorkLogPreviews
} from "../../repository/work_logs/work_logs";

const cursorSchema = z.tuple([instantSchema, idSchema]);

/** Returns 404 to everyone but the author and the recipients, whatever their role. */
export async function requireWorkLog(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<WorkLog> {
  const workLog = await selectWorkLog(database, actor.id, id);
  if (!workLog) throw createNotFoundError("Work log", id);
  return workLog;
}

export async function listWorkLogs(
  { database }: ServerContext,
  actor: Actor,
  { scope, cursor, limit }: WorkLogListQuery
): Promise<Page<WorkLogPreview>> {
  const rows = await selectWorkLogPreviews(database, {
    userId: actor.id,
    scope,
    before: decodeCursor(cursor, cursorSchema),
    limit: limit + 1
  });
  const { items, nextCursor } = createPage(rows, limit, row => [
    row.listedAt,
    row.id
  ]);
  return {
    items: items.map(({ listedAt: _listedAt, ...preview }) => preview),
    nextCursor
  };
}

export function getWorkLogOverview(
  { database }: ServerContext,
  actor: Actor
): Promise<WorkLogOverview> {
  return selectWorkLogOverview(database, actor.id);
}

/** A null `id` marks every received log. An `id` that `actor` has not received is ignored. */
export async function markWorkLogsRead(
  { database, hub }: ServerContext,
  actor: Actor,
  id: string | null
): Promise<void> {
  const workLogs = await updateReadStates(database, actor.id, id);
  if (workLogs.length === 0) return;
  const authorIds = new Set(workLogs.map(workLog => workLog.authorId));
  hub.publishChange([actor.id, ...authorIds], "workLogs");
  for (const workLog of workLogs) {
    hub.dismissNotification([actor.id], {
      category: "workLog",
      recordId: workLog.id
    });
  }
}
