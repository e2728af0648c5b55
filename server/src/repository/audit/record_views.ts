import { AUDIT_ACTIONS_BY_CATEGORY, type RecordView } from "@chancery/shared";
import type { Queryable } from "../../db/database";
import {
  BEFORE_CURSOR_CONDITION,
  buildAuditPersonSql,
  type AuditPageRequest
} from "./events";

interface RecentViewFilter extends Pick<RecordView, "action" | "period"> {
  viewerId: string;
  since: Date;
}

/** The users whose records the viewer has opened after `since`. */
export function selectRecentlyViewedUserIds(
  database: Queryable,
  filter: RecentViewFilter
): Promise<string[]> {
  return database.map(
    `SELECT subject_user_id FROM audit_events
     WHERE subject_user_id IS NOT NULL AND actor_id = $(viewerId) AND at > $(since) AND action = $(action)
       AND details ->> 'period' IS NOT DISTINCT FROM $(period)`,
    filter,
    (row: { subjectUserId: string }) => row.subjectUserId
  );
}

/** Newest first. */
export function selectRecordViews(
  database: Queryable,
  userId: string,
  page: AuditPageRequest
): Promise<RecordView[]> {
  return database.any(
    `SELECT id, at, action, details ->> 'period' AS period, ${buildAuditPersonSql("actor_id")} AS viewer
     FROM audit_events
     WHERE subject_user_id = $(userId) AND action = ANY($(actions)) AND ${BEFORE_CURSOR_CONDITION}
     ORDER BY at DESC, id DESC
     LIMIT $(limit)`,
    { userId, actions: AUDIT_ACTIONS_BY_CATEGORY.recordViews, ...page }
  );
}
