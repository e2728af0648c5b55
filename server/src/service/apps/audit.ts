import {
  getPreviousValueKey,
  type AuditAction,
  type AuditDetails,
  type ThirdPartyApp
} from "@chancery/shared";
import type { Queryable } from "../../db/database";
import { selectAllowedUnitPaths } from "../../repository/apps/apps";
import { insertAuditEvent } from "../../repository/audit/events";
import type { OrganizationChange } from "../admin/organization_change";

export async function describeApp(
  database: Queryable,
  { id, name, entryUrl, enabled }: ThirdPartyApp
): Promise<AuditDetails> {
  const unitPaths = await selectAllowedUnitPaths(database, id);
  return { app: name, entryUrl, allowedUnits: unitPaths.join(", "), enabled };
}

/** Adds the previous value of each detail that differs. */
export function addPreviousValues(
  details: AuditDetails,
  previousDetails: AuditDetails
): AuditDetails {
  const previousEntries = Object.entries(previousDetails)
    .filter(([key, value]) => details[key] !== value)
    .map(([key, value]) => [getPreviousValueKey(key), value] as const);
  return { ...details, ...Object.fromEntries(previousEntries) };
}

/** Writes the audit event, and makes every open Workbench refetch its apps after the commit. */
export async function recordAppChange(
  { context, transaction, admin, now }: OrganizationChange,
  action: AuditAction,
  details: AuditDetails
): Promise<void> {
  await insertAuditEvent(transaction, now, {
    action,
    actorId: admin.id,
    unitId: admin.unitId,
    details
  });
  transaction.afterCommit(() => context.hub.broadcastChange("apps"));
}
