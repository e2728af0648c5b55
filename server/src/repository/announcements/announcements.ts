import type {
  Announcement,
  AnnouncementListQuery,
  AnnouncementPreview
} from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";
import { buildUserSummarySql } from "../directory/users";
import { buildAttachmentListSql } from "../files/attachments";

const EXCERPT_LENGTH = 200;

/** `recipient` is the caller's row, or NULL. */
const ANNOUNCEMENTS_WITH_RECIPIENT = `announcements LEFT JOIN announcement_recipients recipient
  ON recipient.announcement_id = announcements.id AND recipient.user_id = $(actor.id)`;

const IS_AUTHOR = "author_id = $(actor.id)";
const ADMINISTERS_ALL_TARGETS = `($(actor.role) = 'admin'
  AND target_unit_ids <@ ARRAY(SELECT id FROM units WHERE path_ids @> ARRAY[$(actor.unitId)]::uuid[]))`;
const IS_IN_AUDIENCE =
  "(recipient.user_id IS NOT NULL OR target_unit_ids && $(actor.unitPathIds)::uuid[])";
const IS_READABLE = `(${IS_AUTHOR} OR (withdrawn_at IS NULL AND (${IS_IN_AUDIENCE} OR ${ADMINISTERS_ALL_TARGETS})))`;
const IS_UNREAD =
  "(withdrawn_at IS NULL AND recipient.user_id IS NOT NULL AND recipient.read_at IS NULL)";

const CONDITIONS_BY_SCOPE: Record<AnnouncementListQuery["scope"], string> = {
  all: IS_READABLE,
  unread: IS_UNREAD,
  own: IS_AUTHOR
};

const COMMON_COLUMNS = `id, title, published_at, reminded_at, withdrawn_at,
  ${buildUserSummarySql("author_id")} AS author, ${IS_UNREAD} AS is_unread`;
const FILES = buildAttachmentListSql("announcement", "announcements.id");

interface Publication {
  authorId: string;
  inputHash: string;
}

type NewAnnouncement = Publication &
  Pick<
    Announcement,
    | "id"
    | "title"
    | "body"
    | "targetUnitIds"
    | "targetUnitNames"
    | "publishedAt"
  >;

/** Serializes the publications and reminders of one id, whether or not its row exists. */
export async function lockAnnouncement(
  transaction: Queryable,
  id: string
): Promise<void> {
  await transaction.one(
    "SELECT pg_advisory_xact_lock(hashtext('announcement'), hashtext($(id)))",
    { id }
  );
}

export function selectPublication(
  transaction: Queryable,
  id: string
): Promise<Publication | null> {
  return transaction.oneOrNone(
    "SELECT author_id, input_hash FROM announcements WHERE id = $(id)",
    { id }
  );
}

export async function insertAnnouncement(
  transaction: Queryable,
  announcement: NewAnnouncement
): Promise<void> {
  await transaction.none(
    `INSERT INTO announcements (id, author_id, title, body, target_unit_ids, target_unit_names, input_hash, published_at)
     VALUES ($(id), $(authorId), $(title), $(body), $(targetUnitIds)::uuid[], $(targetUnitNames), $(inputHash), $(publishedAt))`,
    announcement
  );
}

/** Keeps the time and user of an earlier withdrawal. */
export async function updateWithdrawal(
  database: Queryable,
  id: string,
  userId: string,
  now: Date
): Promise<void> {
  await database.none(
    "UPDATE announcements SET withdrawn_at = $(now), withdrawn_by_id = $(userId) WHERE id = $(id) AND withdrawn_at IS NULL",
    { id, userId, now }
  );
}

export async function updateReminderTime(
  transaction: Queryable,
  id: string,
  now: Date
): Promise<void> {
  await transaction.none(
    "UPDATE announcements SET reminded_at = $(now) WHERE id = $(id)",
    { id, now }
  );
}

/** Returns null unless `actor` may read it. */
export function selectAnnouncement(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<Omit<Announcement, "attachments"> | null> {
  return database.oneOrNone(
    `SELECT ${COMMON_COLUMNS}, author_id, body, target_unit_ids, target_unit_names, ${FILES} AS files,
       ${buildUserSummarySql("withdrawn_by_id")} AS withdrawn_by,
       ARRAY(SELECT recipient.user_id WHERE recipient.read_at IS NOT NULL) AS read_by,
       withdrawn_at IS NULL AND (${IS_AUTHOR} OR ${ADMINISTERS_ALL_TARGETS}) AS can_withdraw
     FROM ${ANNOUNCEMENTS_WITH_RECIPIENT} WHERE id = $(id) AND ${IS_READABLE}`,
    { actor, id }
  );
}

interface AnnouncementFilter extends Pick<
  AnnouncementListQuery,
  "scope" | "limit"
> {
  actor: Actor;
  before: [publishedAt: string, id: string] | null;
}

export function selectAnnouncementPreviews(
  database: Queryable,
  filter: AnnouncementFilter
): Promise<AnnouncementPreview[]> {
  return database.any(
    `SELECT ${COMMON_COLUMNS}, left(body, ${EXCERPT_LENGTH}) AS excerpt, json_array_length(${FILES}) > 0 AS has_attachments
     FROM ${ANNOUNCEMENTS_WITH_RECIPIENT}
     WHERE ${CONDITIONS_BY_SCOPE[filter.scope]} ${filter.before ? "AND (published_at, id) < ($(before:list))" : ""}
     ORDER BY published_at DESC, id DESC LIMIT $(limit)`,
    filter
  );
}

export function selectUnreadCount(
  database: Queryable,
  actor: Actor
): Promise<{ count: number }> {
  return database.one(
    `SELECT count(*) FROM ${ANNOUNCEMENTS_WITH_RECIPIENT} WHERE ${IS_UNREAD}`,
    { actor }
  );
}
