import {
  ApiError,
  idSchema,
  type Announcement,
  type AnnouncementReceipts,
  type AnnouncementRecipient,
  type AnnouncementRecipientQuery,
  type Page
} from "@chancery/shared";
import { addMinutes } from "date-fns/addMinutes";
import { z } from "zod";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import { createPage, decodeCursor } from "../../db/pagination";
import {
  lockAnnouncement,
  updateReminderTime
} from "../../repository/announcements/announcements";
import {
  selectRecipientCounts,
  selectRecipients,
  selectUnreadUserIds
} from "../../repository/announcements/recipients";
import { requireAuthoredAnnouncement } from "./access";

const REMINDER_INTERVAL_MINUTES = 60;
const cursorSchema = z.tuple([idSchema]);

/** Returns null if the rate limit allows a reminder at `now`. */
function getNextReminderTime(
  { remindedAt }: Announcement,
  now: Date
): string | null {
  if (!remindedAt) return null;
  const nextTime = addMinutes(remindedAt, REMINDER_INTERVAL_MINUTES);
  return nextTime > now ? nextTime.toISOString() : null;
}

export async function getAnnouncementReceipts(
  { database, clock }: ServerContext,
  actor: Actor,
  id: string
): Promise<AnnouncementReceipts> {
  const announcement = await requireAuthoredAnnouncement(database, actor, id);
  const counts = await selectRecipientCounts(database, id);
  return {
    ...counts,
    nextReminderAt: getNextReminderTime(announcement, clock.now()),
    canRemind:
      actor.role === "admin" &&
      !announcement.withdrawnAt &&
      counts.unreadCount > 0
  };
}

export async function listAnnouncementRecipients(
  { database }: ServerContext,
  actor: Actor,
  id: string,
  { status, cursor, limit }: AnnouncementRecipientQuery
): Promise<Page<AnnouncementRecipient>> {
  await requireAuthoredAnnouncement(database, actor, id);
  const rows = await selectRecipients(database, {
    announcementId: id,
    status,
    afterUserId: decodeCursor(cursor, cursorSchema)?.[0] ?? null,
    limit: limit + 1
  });
  return createPage(rows, limit, row => [row.id]);
}

export function sendAnnouncementReminder(
  { database, clock, hub }: ServerContext,
  actor: Actor,
  id: string
): Promise<{ remindedCount: number }> {
  return runInTransaction(database, async transaction => {
    await lockAnnouncement(transaction, id);
    const announcement = await requireAuthoredAnnouncement(
      transaction,
      actor,
      id
    );
    if (announcement.withdrawnAt) {
      throw new ApiError(
        409,
        "announcement_withdrawn",
        `Announcement ${id} was withdrawn`
      );
    }
    const nextReminderAt = getNextReminderTime(announcement, clock.now());
    if (nextReminderAt) {
      throw new ApiError(
        429,
        "announcement_reminded_recently",
        `Announcement ${id} allows no reminder before ${nextReminderAt}`
      );
    }

    await updateReminderTime(transaction, id, clock.now());
    const userIds = await selectUnreadUserIds(transaction, id);
    transaction.afterCommit(() => {
      hub.publishChange([actor.id, ...userIds], "announcements");
      hub.showNotification(userIds, {
        target: { category: "announcement", recordId: id },
        template: "announcement_reminder",
        params: { name: actor.name, title: announcement.title }
      });
    });
    return { remindedCount: userIds.length };
  });
}
