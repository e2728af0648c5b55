// A plain model of the drive's access rule, which shares no code with the server.
import { DRIVE_FLAGS, type DriveFlag } from "@chancery/shared";

interface ModelUnit {
  id: string;
  parent?: ModelUnit;
}

interface ModelUser {
  id: string;
  role: string;
  unit: ModelUnit;
}

interface ModelItem {
  id: string;
  isFolder: boolean;
  parent?: ModelItem;
  /** The creator; for a root folder, the user or unit that owns the space. */
  owner: ModelUser | ModelUnit;
  inherits: boolean;
  flagsByGranteeId: Map<string, DriveFlag[]>;
}

/** From `node` itself up to the root. */
function listLineage<Node extends { parent?: Node }>(node: Node): Node[] {
  return node.parent ? [node, ...listLineage(node.parent)] : [node];
}

function findNearestGrant(item: ModelItem, granteeId: string) {
  for (const ancestor of listLineage(item)) {
    const flags = ancestor.flagsByGranteeId.get(granteeId);
    if (flags || !ancestor.inherits) return flags;
  }
}

function listGrantees(user: ModelUser) {
  return [user, ...listLineage(user.unit)];
}

function isDepartmentRoot(root: ModelItem) {
  return !("role" in root.owner);
}

function isManager(user: ModelUser, root: ModelItem) {
  if (!isDepartmentRoot(root)) return root.owner === user;
  if (
    user.role === "admin" &&
    listLineage<ModelUnit>(root.owner).includes(user.unit)
  ) {
    return true;
  }
  return listGrantees(user).some(
    ({ id }) => root.flagsByGranteeId.get(id)?.length === DRIVE_FLAGS.length
  );
}

export function computeModelFlags(user: ModelUser, item: ModelItem) {
  const root = listLineage(item).at(-1) ?? item;
  if (isManager(user, root)) return DRIVE_FLAGS;
  const granted = listGrantees(user)
    .map(({ id }) => findNearestGrant(item, id))
    .find(flags => flags !== undefined);
  if (!granted?.includes("view")) return [];

  const isOwnUpload =
    isDepartmentRoot(root) && item.owner === user && granted.includes("upload");
  const flags = isOwnUpload ? [...granted, "edit", "delete"] : granted;
  return DRIVE_FLAGS.filter(flag => flags.includes(flag));
}

export function isModelMoveAllowed(
  user: ModelUser,
  item: ModelItem,
  destination: ModelItem,
  allItems: ModelItem[]
) {
  const subtree = allItems.filter(other => listLineage(other).includes(item));
  if (subtree.includes(destination)) return false;
  if (!computeModelFlags(user, destination).includes("upload")) return false;

  const source = item.parent;
  const flagsBefore = subtree.map(other => computeModelFlags(user, other));
  item.parent = destination;
  const flagsAfter = subtree.map(other => computeModelFlags(user, other));
  item.parent = source;
  return flagsBefore.every(
    (flags, index) =>
      flags.includes("delete") &&
      flagsAfter[index].every(flag => flags.includes(flag))
  );
}
