import {
  AUDIT_ACTIONS_BY_CATEGORY,
  type AuditEvent,
  type AuditFilter,
  type AuditListQuery,
  type Page
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import {
  selectAuditEvents,
  type AuditEventFilter
} from "../../repository/audit/events";
import { requireAdministeredUnit } from "../admin/scope";
import { loadAuditPage } from "./audit_pages";

/** The admin's own unit is always a condition, so a unit that was moved into their scope brings no earlier events. */
export async function buildScopedFilter(
  database: Queryable,
  actor: Actor,
  { category, userId, unitId = actor.unitId, from, to }: AuditFilter
): Promise<AuditEventFilter> {
  await requireAdministeredUnit(database, actor, unitId);
  return {
    withinUnitIds: [actor.unitId, unitId],
    actions: category ? AUDIT_ACTIONS_BY_CATEGORY[category] : null,
    userId: userId ?? null,
    from: from ? new Date(from) : null,
    to: to ? new Date(to) : null
  };
}

export async function listAuditEvents(
  { database }: ServerContext,
  actor: Actor,
  query: AuditListQuery
): Promise<Page<AuditEvent>> {
  const filter = await buildScopedFilter(database, actor, query);
  return loadAuditPage(query, page =>
    selectAuditEvents(database, filter, page)
  );
}
