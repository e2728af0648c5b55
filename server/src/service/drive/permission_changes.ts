import {
  ApiError,
  createFieldError,
  DRIVE_FLAGS,
  MAX_DRIVE_GRANTS_PER_ITEM,
  type DriveGrant,
  type ReplaceDrivePermissionsInput,
  type UpdateDrivePermissionsInput
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  selectGrantedFlags,
  selectGranteeIdsOfItems,
  selectGrantees,
  selectGrantsInForce,
  updateGrants
} from "../../repository/drive/grants";
import {
  selectSubtreeAccess,
  type ItemRecord
} from "../../repository/drive/items";
import { assertNotRoot, requireItemForUpdate } from "./access";
import { recordItemChange } from "./changes";
import {
  auditPermissionChanges,
  listPermissionChanges,
  type PermissionState
} from "./permission_audit";

async function assertGranteesExist(
  transaction: Transaction,
  grants: DriveGrant[]
): Promise<void> {
  const granteeIds = grants.map(grant => grant.granteeId);
  const grantees = await selectGrantees(transaction, granteeIds);
  for (const { granteeId, granteeType } of grants) {
    const grantee = grantees.find(found => found.granteeId === granteeId);
    if (grantee?.granteeType !== granteeType) {
      throw createFieldError("grants", `unknown_${granteeType}`);
    }
  }
}

/**
 * Applies `update`, and refuses it if any grantee gains or loses a flag on the item or on a
 * descendant where `actor` lacks that flag. Comparing outcomes also covers indirect changes,
 * such as removing a denial or outranking a unit's restriction with a personal grant.
 */
async function updateGrantsWithinHeldFlags(
  transaction: Transaction,
  actor: Actor,
  { id, pathIds }: ItemRecord,
  update: UpdateDrivePermissionsInput
): Promise<void> {
  const subtreeAccess = await selectSubtreeAccess(transaction, actor, id, {
    includeTrashed: true
  });
  const missingFlagsByItemId = new Map(
    subtreeAccess
      .map(
        item =>
          [
            item.id,
            DRIVE_FLAGS.filter(flag => !item.flags.includes(flag))
          ] as const
      )
      .filter(([, missingFlags]) => missingFlags.length > 0)
  );
  const itemIds = [...missingFlagsByItemId.keys()];
  const granteeIds = [
    ...(await selectGranteeIdsOfItems(transaction, pathIds)),
    ...update.grants.map(grant => grant.granteeId)
  ];

  const previous = await selectGrantedFlags(transaction, itemIds, granteeIds);
  await updateGrants(transaction, id, update);
  const current = await selectGrantedFlags(transaction, itemIds, granteeIds);

  const exceedsHeldFlags = current.some(({ itemId, flags }, index) =>
    missingFlagsByItemId
      .get(itemId)
      ?.some(
        flag => flags.includes(flag) !== previous[index]?.flags.includes(flag)
      )
  );
  if (exceedsHeldFlags) {
    throw new ApiError(
      403,
      "drive_flag_not_held",
      `The change grants or revokes a flag that the caller lacks on drive item ${id} or on a descendant`
    );
  }
}

async function loadPermissionState(
  transaction: Transaction,
  itemId: string,
  inherits: boolean
): Promise<PermissionState> {
  const grants = await selectGrantsInForce(transaction, itemId);
  return { grants: grants.filter(grant => grant.itemId === itemId), inherits };
}

async function changePermissions(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  item: ItemRecord,
  update: UpdateDrivePermissionsInput
): Promise<void> {
  if (item.spaceType === "personal") assertNotRoot(item);
  await assertGranteesExist(transaction, update.grants);

  const previous = await loadPermissionState(
    transaction,
    item.id,
    item.inherits
  );
  if (item.isSpaceManager) await updateGrants(transaction, item.id, update);
  else await updateGrantsWithinHeldFlags(transaction, actor, item, update);
  const current = await loadPermissionState(
    transaction,
    item.id,
    update.inherits ?? item.inherits
  );
  if (current.grants.length > MAX_DRIVE_GRANTS_PER_ITEM) {
    throw createFieldError("grants", "drive_too_many_grants");
  }

  const changes = listPermissionChanges(previous, current);
  if (changes.length === 0) return;
  await auditPermissionChanges(context, transaction, actor, item, changes);
  await recordItemChange(context, transaction, actor, {
    item,
    operation: "permissions_changed"
  });
  transaction.afterCommit(() =>
    context.hub.publishChange(update.removedGranteeIds, "drive")
  );
}

/** Leaves other grantees alone, so that two people who share an item at once do not undo each other. */
export function updateDrivePermissions(
  context: ServerContext,
  actor: Actor,
  id: string,
  update: UpdateDrivePermissionsInput
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const item = await requireItemForUpdate(transaction, actor, id, "share");
    await changePermissions(context, transaction, actor, item, update);
  });
}

export function replaceDrivePermissions(
  context: ServerContext,
  actor: Actor,
  id: string,
  input: ReplaceDrivePermissionsInput
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const item = await requireItemForUpdate(transaction, actor, id, "share");
    await changePermissions(context, transaction, actor, item, {
      ...input,
      removedGranteeIds: await selectGranteeIdsOfItems(transaction, [id])
    });
  });
}
