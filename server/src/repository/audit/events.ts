import type { AuditAction, AuditDetails, AuditEvent } from "@chancery/shared";
import type { Queryable } from "../../db/database";

export type AuditEventInput = {
  action: AuditAction;
  /** Null for an operator command or an unauthenticated request. */
  actorId: string | null;
  /** What changed. Never chat, mail or file content, and never a secret. */
  details?: AuditDetails;
} & ({ subjectUserId: string; isSummarized?: boolean } | { unitId: string });

/** Call in the transaction of the audited change. An event belongs to `unitId`, or to its subject's unit. */
export async function insertAuditEvents(
  transaction: Queryable,
  at: Date,
  events: AuditEventInput[]
): Promise<void> {
  await transaction.none(
    `INSERT INTO audit_events (at, action, actor_id, subject_user_id, unit_path_ids, unit_path, details, is_summarized)
     SELECT $(at), action, "actorId", "subjectUserId", units.path_ids, units.path, coalesce(details, '{}'),
       coalesce("isSummarized", false)
     FROM jsonb_to_recordset($(events:json))
       AS event (action text, "actorId" uuid, "subjectUserId" uuid, "unitId" uuid, details jsonb, "isSummarized" boolean)
     LEFT JOIN users ON users.id = event."subjectUserId"
     LEFT JOIN units ON units.id = coalesce(event."unitId", users.unit_id)`,
    { at, events }
  );
}

export function insertAuditEvent(
  transaction: Queryable,
  at: Date,
  event: AuditEventInput
): Promise<void> {
  return insertAuditEvents(transaction, at, [event]);
}

export function buildAuditPersonSql(userIdColumn: string): string {
  return `(SELECT json_build_object('id', id, 'workId', work_id, 'name', name, 'title', title, 'avatarUrl', avatar_url)
    FROM users WHERE users.id = ${userIdColumn})`;
}

export const BEFORE_CURSOR_CONDITION =
  "($(beforeId) IS NULL OR (at, id) < (SELECT at, id FROM audit_events WHERE id = $(beforeId)))";

export interface AuditEventFilter {
  /** An event matches if its unit was within every one of these units. */
  withinUnitIds: string[];
  actions: readonly AuditAction[] | null;
  userId: string | null;
  from: Date | null;
  to: Date | null;
}

export interface AuditPageRequest {
  beforeId: number | null;
  limit: number;
}

/** Newest first. */
export function selectAuditEvents(
  database: Queryable,
  filter: AuditEventFilter,
  page: AuditPageRequest
): Promise<AuditEvent[]> {
  return database.any(
    `SELECT id, at, action, unit_path, details,
       ${buildAuditPersonSql("actor_id")} AS actor, ${buildAuditPersonSql("subject_user_id")} AS subject
     FROM audit_events
     WHERE unit_path_ids @> $(withinUnitIds)::uuid[]
       AND ($(actions) IS NULL OR action = ANY($(actions)))
       AND (subject_user_id = $(userId) OR (NOT is_summarized AND ($(userId) IS NULL OR actor_id = $(userId))))
       AND ($(from) IS NULL OR at >= $(from))
       AND ($(to) IS NULL OR at < $(to))
       AND ${BEFORE_CURSOR_CONDITION}
     ORDER BY at DESC, id DESC
     LIMIT $(limit)`,
    { ...filter, ...page }
  );
}
