import type {
  AnnouncementReceipts,
  AnnouncementRecipient,
  AnnouncementRecipientQuery
} from "@chancery/shared";
import type { Queryable } from "../../db/database";

/** A disabled account cannot read, so it does not count as unread. */
const CONDITIONS_BY_STATUS: Record<
  AnnouncementRecipientQuery["status"],
  string
> = {
  read: "read_at IS NOT NULL",
  unread:
    "read_at IS NULL AND user_id NOT IN (SELECT id FROM users WHERE status = 'disabled')"
};

/** Returns the ids of the recipients. */
export function insertRecipients(
  transaction: Queryable,
  announcementId: string
): Promise<string[]> {
  return transaction.map(
    `INSERT INTO announcement_recipients (announcement_id, user_id, sort_name)
     SELECT announcements.id, users.id, users.sort_name
     FROM announcements JOIN units ON units.path_ids && target_unit_ids JOIN users ON users.unit_id = units.id
     WHERE announcements.id = $(announcementId) AND users.status = 'active' AND users.id <> author_id
     RETURNING user_id`,
    { announcementId },
    (row: { userId: string }) => row.userId
  );
}

/** Returns false if `userId` is not a recipient or has read it before. */
export async function updateReadTime(
  database: Queryable,
  announcementId: string,
  userId: string,
  now: Date
): Promise<boolean> {
  const { rowCount } = await database.result(
    `UPDATE announcement_recipients SET read_at = $(now)
     WHERE announcement_id = $(announcementId) AND user_id = $(userId) AND read_at IS NULL`,
    { announcementId, userId, now }
  );
  return rowCount > 0;
}

export function selectUnreadUserIds(
  database: Queryable,
  announcementId: string
): Promise<string[]> {
  return database.map(
    `SELECT user_id AS id FROM announcement_recipients WHERE announcement_id = $(announcementId) AND ${CONDITIONS_BY_STATUS.unread}`,
    { announcementId },
    (row: { id: string }) => row.id
  );
}

export function selectRecipientCounts(
  database: Queryable,
  announcementId: string
): Promise<Pick<AnnouncementReceipts, "readCount" | "unreadCount">> {
  return database.one(
    `SELECT count(*) FILTER (WHERE ${CONDITIONS_BY_STATUS.read}) AS read_count,
       count(*) FILTER (WHERE ${CONDITIONS_BY_STATUS.unread}) AS unread_count
     FROM announcement_recipients WHERE announcement_id = $(announcementId)`,
    { announcementId }
  );
}

interface RecipientFilter extends Pick<
  AnnouncementRecipientQuery,
  "status" | "limit"
> {
  announcementId: string;
  afterUserId: string | null;
}

/**
 * A new announcement is absent from the statistics, so with a literal limit the planner expects less than a page
 * and sorts every recipient. A limit that it cannot read makes it follow the index.
 */
export function selectRecipients(
  database: Queryable,
  filter: RecipientFilter
): Promise<AnnouncementRecipient[]> {
  return database.any(
    `SELECT users.id, users.name, users.avatar_url, users.title, read_at,
       (SELECT name FROM units WHERE units.id = users.unit_id) AS unit_name
     FROM (
       SELECT user_id, sort_name, read_at FROM announcement_recipients
       WHERE announcement_id = $(announcementId) AND ${CONDITIONS_BY_STATUS[filter.status]}
         AND ($(afterUserId) IS NULL OR (sort_name, user_id) > (
           SELECT sort_name, user_id FROM announcement_recipients
           WHERE announcement_id = $(announcementId) AND user_id = $(afterUserId)))
       ORDER BY sort_name, user_id LIMIT (SELECT $(limit))
     ) page JOIN users ON users.id = page.user_id
     ORDER BY page.sort_name, page.user_id`,
    filter
  );
}
