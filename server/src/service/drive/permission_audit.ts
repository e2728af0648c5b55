import type { Actor, ServerContext } from "../../context";
import type { Transaction } from "../../db/database";
import {
  insertAuditEvents,
  type AuditEventInput
} from "../../repository/audit/events";
import type { GrantRecord } from "../../repository/drive/grants";
import type { ItemRecord } from "../../repository/drive/items";
import { selectSpace } from "../../repository/drive/spaces";

/** An item's own grants and its inheritance setting. */
export interface PermissionState {
  grants: GrantRecord[];
  inherits: boolean;
}

type PermissionChange = NonNullable<AuditEventInput["details"]>;

/** Null if the grantee has no grant. */
function formatFlags(
  { grants }: PermissionState,
  granteeId: string
): string | null {
  const grant = grants.find(candidate => candidate.granteeId === granteeId);
  return grant ? grant.flags.join(", ") || "none" : null;
}

export function listPermissionChanges(
  previous: PermissionState,
  current: PermissionState
): PermissionChange[] {
  const namesByGranteeId = new Map(
    [...previous.grants, ...current.grants].map(grant => [
      grant.granteeId,
      grant.granteeName
    ])
  );
  const grantChanges = [...namesByGranteeId]
    .map(([granteeId, grantee]) => ({
      grantee,
      rights: formatFlags(current, granteeId),
      previousRights: formatFlags(previous, granteeId)
    }))
    .filter(change => change.rights !== change.previousRights);
  return previous.inherits === current.inherits
    ? grantChanges
    : [...grantChanges, { inherits: current.inherits }];
}

/** Admins read the audit log, so an event about a personal space does not name the item. */
export async function auditPermissionChanges(
  { clock }: ServerContext,
  transaction: Transaction,
  actor: Actor,
  item: ItemRecord,
  changes: PermissionChange[]
): Promise<void> {
  const space = await selectSpace(transaction, item.spaceId);
  const events = changes.map((details): AuditEventInput => ({
    action:
      item.parentId === null
        ? "drive_role_changed"
        : "drive_permissions_changed",
    actorId: actor.id,
    ...(space.unitId === null
      ? { subjectUserId: space.userId, details }
      : { unitId: space.unitId, details: { ...details, item: item.name } })
  }));
  await insertAuditEvents(transaction, clock.now(), events);
}
