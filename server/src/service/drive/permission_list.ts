import { createDriveFlags, type DrivePermissionList } from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import {
  selectGrantsInForce,
  type GrantRecord
} from "../../repository/drive/grants";
import { selectItems } from "../../repository/drive/items";
import { requireItem } from "./access";

/** The more specific grantees that hold a flag which `unitGrant` withholds. */
function listExemptGranteeNames(
  unitGrant: GrantRecord,
  grants: GrantRecord[]
): string[] {
  return grants
    .filter(
      ({ granteePathIds, flags }) =>
        granteePathIds.includes(unitGrant.granteeId) &&
        flags.includes("view") &&
        flags.some(flag => !unitGrant.flags.includes(flag))
    )
    .map(grant => grant.granteeName);
}

export async function listDrivePermissions(
  { database }: ServerContext,
  actor: Actor,
  id: string
): Promise<DrivePermissionList> {
  const { pathIds, inherits } = await requireItem(database, actor, id, "share");
  const [grants, pathItems] = await Promise.all([
    selectGrantsInForce(database, id),
    selectItems(database, actor, pathIds)
  ]);
  const viewableItems = pathItems.filter(({ flags }) => flags.includes("view"));
  const items = grants.map(grant => {
    const { flags, granteePathIds, adminUnitId, ...permission } = grant;
    return {
      ...permission,
      ...createDriveFlags(flags),
      itemName:
        viewableItems.find(item => item.id === grant.itemId)?.name ?? null,
      exemptGranteeNames: listExemptGranteeNames(grant, grants)
    };
  });
  return { items, inherits };
}
