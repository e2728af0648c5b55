import type { Page, PageQuery, RecordView } from "@chancery/shared";
import { subMinutes } from "date-fns/subMinutes";
import type { Actor, ServerContext } from "../../context";
import { insertAuditEvents } from "../../repository/audit/events";
import {
  selectRecentlyViewedUserIds,
  selectRecordViews
} from "../../repository/audit/record_views";
import { loadAuditPage } from "./audit_pages";

/** An open screen refetches its data; within this interval that counts as one view. */
const REPEATED_VIEW_INTERVAL_MINUTES = 10;

interface ViewedRecords {
  action: RecordView["action"];
  userIds: readonly string[];
  /** `yyyy-MM` or `yyyy-MM-dd` */
  period?: string;
}

/** Call it before answering, so that no records are shown without an entry. The caller's own records are skipped. */
export async function recordRecordViews(
  { database, clock }: ServerContext,
  actor: Actor,
  { action, userIds, period }: ViewedRecords
): Promise<void> {
  const subjectIds = new Set(userIds);
  subjectIds.delete(actor.id);
  if (subjectIds.size === 0) return;

  const now = clock.now();
  const recentIds = await selectRecentlyViewedUserIds(database, {
    viewerId: actor.id,
    action,
    period: period ?? null,
    since: subMinutes(now, REPEATED_VIEW_INTERVAL_MINUTES)
  });
  for (const recentId of recentIds) subjectIds.delete(recentId);
  await insertAuditEvents(
    database,
    now,
    [...subjectIds].map(subjectUserId => ({
      action,
      actorId: actor.id,
      subjectUserId,
      ...(period && { details: { period } })
    }))
  );
}

export function listRecordViews(
  { database }: ServerContext,
  actor: Actor,
  query: PageQuery
): Promise<Page<RecordView>> {
  return loadAuditPage(query, page =>
    selectRecordViews(database, actor.id, page)
  );
}
