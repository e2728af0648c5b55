import type { DocumentPreview, DrivePreviewQuery } from "@chancery/shared";
import { subMinutes } from "date-fns/subMinutes";
import type { BinaryResponse } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import { hasViewEventSince } from "../../repository/drive/events";
import { loadWorkCalendars } from "../attendance/schedule";
import {
  getDocumentPreview,
  renderDocumentPage,
  type PageRequest,
  type Watermark
} from "../documents/previews";
import { createFileResponse } from "../files/blobs";
import { requireFile } from "./access";
import { recordAccess } from "./history";

// Pages that one person loads within this time of a recorded view belong to that view.
const VIEW_DURATION_MINUTES = 10;

export async function getDriveContent(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<BinaryResponse> {
  const file = await requireFile(context.database, actor, id, "download");
  await recordAccess(context, context.database, actor, id, "downloaded");
  return createFileResponse(context, file);
}

export async function getDrivePreview(
  context: ServerContext,
  actor: Actor,
  id: string,
  { isRefresh }: DrivePreviewQuery
): Promise<DocumentPreview> {
  const file = await requireFile(context.database, actor, id, "view");
  const preview = await getDocumentPreview(context, file, {
    canDownload: file.flags.includes("download")
  });
  // A caller cannot hide a view this way, because `getDrivePage` records one that is missing.
  if (!isRefresh) {
    await recordAccess(context, context.database, actor, id, "viewed");
  }
  return preview;
}

async function createWatermark(
  database: Queryable,
  viewer: Actor
): Promise<Watermark> {
  const getCalendar = await loadWorkCalendars(database, viewer.id);
  return { viewer, timeZone: getCalendar().timeZone };
}

export async function getDrivePage(
  context: ServerContext,
  actor: Actor,
  itemId: string,
  page: PageRequest
): Promise<BinaryResponse> {
  const { database, clock } = context;
  const file = await requireFile(database, actor, itemId, "view");
  const watermark = file.flags.includes("download")
    ? null
    : await createWatermark(database, actor);
  const image = await renderDocumentPage(context, file, page, watermark);

  const since = subMinutes(clock.now(), VIEW_DURATION_MINUTES);
  const isRecorded = await hasViewEventSince(database, {
    itemId,
    actorId: actor.id,
    since
  });
  if (!isRecorded) {
    await recordAccess(context, database, actor, itemId, "viewed");
  }
  return image;
}
