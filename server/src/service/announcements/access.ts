import {
  createForbiddenError,
  createNotFoundError,
  type Announcement
} from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import { selectAnnouncement } from "../../repository/announcements/announcements";

export async function canReadAnnouncement(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<boolean> {
  return (await selectAnnouncement(database, actor, id)) !== null;
}

export async function requireAnnouncement(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<Announcement> {
  const row = await selectAnnouncement(database, actor, id);
  if (!row) throw createNotFoundError("Announcement", id);
  return { ...row, attachments: row.files.map(file => file.url) };
}

export async function requireAuthoredAnnouncement(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<Announcement> {
  const announcement = await requireAnnouncement(database, actor, id);
  if (announcement.authorId !== actor.id) {
    throw createForbiddenError(
      `The caller is not the author of announcement ${id}`
    );
  }
  return announcement;
}
