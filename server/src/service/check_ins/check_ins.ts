import {
  createIdConflictError,
  idSchema,
  instantSchema,
  type CheckIn,
  type CheckInInput,
  type CheckInListQuery,
  type Page
} from "@chancery/shared";
import { min } from "date-fns/min";
import { z } from "zod";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import { createPage, decodeCursor } from "../../db/pagination";
import {
  insertCheckIn,
  selectCheckIn,
  selectCheckIns,
  type CheckInRow
} from "../../repository/check_ins/check_ins";
import { recordRecordViews } from "../audit/record_views";
import { attachFiles } from "../files/attachment_owners";

const cursorSchema = z.tuple([instantSchema, idSchema]);

function convertToCheckIn(row: CheckInRow): CheckIn {
  return { ...row, photoUrls: row.photos.map(photo => photo.url) };
}

export function createCheckIn(
  { database, clock, hub }: ServerContext,
  actor: Actor,
  { photoUrls, at, ...input }: CheckInInput
): Promise<CheckIn> {
  const now = clock.now();
  return runInTransaction(database, async transaction => {
    const isNew = await insertCheckIn(transaction, {
      ...input,
      userId: actor.id,
      at: min([at ?? now, now]).toISOString(),
      receivedAt: now.toISOString()
    });
    if (isNew) {
      await attachFiles(
        transaction,
        actor,
        { type: "check_in", id: input.id },
        photoUrls,
        {
          field: "photoUrls",
          kinds: ["image"]
        }
      );
      transaction.afterCommit(() => hub.publishChange([actor.id], "checkIns"));
    }
    const row = await selectCheckIn(transaction, input.id);
    if (row?.userId !== actor.id) throw createIdConflictError(input.id);
    return convertToCheckIn(row);
  });
}

export async function listCheckIns(
  context: ServerContext,
  actor: Actor,
  { scope, cursor, limit }: CheckInListQuery
): Promise<Page<CheckIn>> {
  const rows = await selectCheckIns(context.database, {
    actor,
    scope,
    before: decodeCursor(cursor, cursorSchema),
    limit: limit + 1
  });
  const page = createPage(rows.map(convertToCheckIn), limit, ({ at, id }) => [
    at,
    id
  ]);
  if (scope === "team") {
    await recordRecordViews(context, actor, {
      action: "locations_viewed",
      userIds: [...new Set(page.items.map(checkIn => checkIn.userId))]
    });
  }
  return page;
}
