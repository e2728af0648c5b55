import type { AuditAction } from "@chancery/shared";
import type { Queryable } from "../../db/database";

export type AuditEventInput = {
  action: AuditAction;
  /** Null for an operator command or an unauthenticated request. */
  actorId: string | null;
  /** What changed. Never chat, mail or file content, and never a secret. */
  details?: Record<string, string | number | boolean | null>;
} & ({ subjectUserId: string } | { unitId: string });

/** Call in the transaction of the audited change. An event belongs to `unitId`, or to its subject's unit. */
export async function insertAuditEvents(
  transaction: Queryable,
  at: Date,
  events: AuditEventInput[]
): Promise<void> {
  await transaction.none(
    `INSERT INTO audit_events (at, action, actor_id, subject_user_id, unit_path_ids, details)
     SELECT $(at), action, "actorId", "subjectUserId", units.path_ids, coalesce(details, '{}')
     FROM jsonb_to_recordset($(events:json))
       AS event (action text, "actorId" uuid, "subjectUserId" uuid, "unitId" uuid, details jsonb)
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
