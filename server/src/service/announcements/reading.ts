import {
  idSchema,
  instantSchema,
  type AnnouncementListQuery,
  type AnnouncementPreview,
  type Page
} from "@chancery/shared";
import { z } from "zod";
import type { Actor, ServerContext } from "../../context";
import { createPage, decodeCursor } from "../../db/pagination";
import {
  selectAnnouncementPreviews,
  selectUnreadCount
} from "../../repository/announcements/announcements";
import { updateReadTime } from "../../repository/announcements/recipients";
import { requireAnnouncement } from "./access";

const cursorSchema = z.tuple([instantSchema, idSchema]);

export async function listAnnouncements(
  { database }: ServerContext,
  actor: Actor,
  { scope, cursor, limit }: AnnouncementListQuery
): Promise<Page<AnnouncementPreview>> {
  const rows = await selectAnnouncementPreviews(database, {
    actor,
    scope,
    before: decodeCursor(cursor, cursorSchema),
    limit: limit + 1
  });
  return createPage(rows, limit, row => [row.publishedAt, row.id]);
}

export function countUnreadAnnouncements(
  { database }: ServerContext,
  actor: Actor
): Promise<{ count: number }> {
  return selectUnreadCount(database, actor);
}

/** Sends no frame to the author, whose app polls instead of refetching once for each of thousands of readers. */
export async function markAnnouncementRead(
  { database, clock, hub }: ServerContext,
  actor: Actor,
  id: string
): Promise<void> {
  await requireAnnouncement(database, actor, id);
  const wasUnread = await updateReadTime(database, id, actor.id, clock.now());
  if (!wasUnread) return;
  hub.publishChange([actor.id], "announcements");
  hub.dismissNotification([actor.id], {
    category: "announcement",
    recordId: id
  });
}
