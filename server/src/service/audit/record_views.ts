import {
  splitIntoBatches,
  type AuditDetails,
  type Page,
  type PageQuery,
  type RecordView
} from "@chancery/shared";
import { subMinutes } from "date-fns/subMinutes";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import {
  insertAuditEvents,
  type AuditEventInput
} from "../../repository/audit/events";
import {
  selectRecentlyViewedUserIds,
  selectRecordViews
} from "../../repository/audit/record_views";
import { loadAuditPage } from "./audit_pages";

/** An open screen refetches its data; within this interval that counts as one view. */
const REPEATED_VIEW_INTERVAL_MINUTES = 10;
/** Small enough that formatting one statement does not delay other requests. */
const BATCH_SIZE = 2000;

interface ViewedRecords {
  action: RecordView["action"];
  userIds: readonly string[];
  /** `yyyy-MM` or `yyyy-MM-dd` */
  period?: string;
  /** Set for a unit's report, which the audit log lists as one event. */
  unitId?: string;
}

/** Call it before responding, so that no records are shown without an entry. The caller's own records are skipped. */
export async function recordRecordViews(
  { database, clock }: ServerContext,
  actor: Actor,
  { action, userIds, period, unitId }: ViewedRecords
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
  if (subjectIds.size === 0) return;

  const details: AuditDetails = period ? { period } : {};
  const event = { action, actorId: actor.id, details };
  const events: AuditEventInput[] = [...subjectIds].map(subjectUserId => ({
    ...event,
    subjectUserId,
    isSummarized: unitId !== undefined
  }));
  if (unitId) {
    events.push({
      ...event,
      unitId,
      details: { ...details, memberCount: userIds.length }
    });
  }
  await runInTransaction(database, async transaction => {
    for (const batch of splitIntoBatches(events, BATCH_SIZE)) {
      await insertAuditEvents(transaction, now, batch);
    }
  });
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
