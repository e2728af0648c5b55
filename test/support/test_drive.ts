import { randomBytes } from "node:crypto";
import { createGrant, uploadToDrive } from "@chancery/dev/server/drive_caller";
import {
  ApiError,
  listEnabledDriveFlags,
  type DriveFlag
} from "@chancery/shared";
import { generateRandomHex } from "./test_environment";
import type { TestUser } from "./test_server";
import { waitUntil } from "./wait_until";

type Identified = { id: string };

export function createFolder(
  user: TestUser,
  parent?: Identified,
  name = `Folder ${generateRandomHex()}`
) {
  return user.call("createDriveFolder", {
    body: { name, parentId: parent?.id }
  });
}

/** By default the content is unique and of a type that is not converted. */
export function uploadFile(
  user: TestUser,
  parent?: Identified,
  name = "file.bin",
  bytes: Buffer = randomBytes(32)
) {
  return uploadToDrive(user, { name, parentId: parent?.id }, bytes);
}

export function getItem(user: TestUser, { id }: Identified) {
  return user.call("getDriveItem", { params: { id } });
}

export async function waitUntilIndexed(user: TestUser, item: Identified) {
  await waitUntil(
    async () => (await getItem(user, item)).textStatus !== "pending"
  );
}

export function updateItem(user: TestUser, { id }: Identified, body: object) {
  return user.call("updateDriveItem", { params: { id }, body });
}

export function moveItem(user: TestUser, item: Identified, folder: Identified) {
  return updateItem(user, item, { parentId: folder.id });
}

export function trashItem(user: TestUser, { id }: Identified) {
  return user.call("trashDriveItem", { params: { id } });
}

/** `grantee` is a user or a unit. */
export function setGrant(
  user: TestUser,
  { id }: Identified,
  grantee: Identified,
  flags: readonly DriveFlag[]
) {
  const granteeType = "workId" in grantee ? "user" : "unit";
  return user.call("updateDrivePermissions", {
    params: { id },
    body: { grants: [createGrant(granteeType, grantee.id, flags)] }
  });
}

export function setInherits(
  user: TestUser,
  { id }: Identified,
  inherits: boolean
) {
  return user.call("updateDrivePermissions", {
    params: { id },
    body: { inherits }
  });
}

/** Empty if the item is hidden from `user`. */
export async function getFlags(user: TestUser, item: Identified) {
  try {
    return listEnabledDriveFlags((await getItem(user, item)).permissions);
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return [];
    throw error;
  }
}

export async function listChildNames(
  user: TestUser,
  { id }: Identified,
  query = {}
) {
  const { items } = await user.call("listDriveChildren", {
    params: { id },
    query
  });
  return items.map(item => item.name);
}

export async function searchNames(user: TestUser, query: object) {
  const { items } = await user.call("searchDrive", { query });
  return items.map(hit => hit.item.name);
}

export function getUnitRoot(admin: TestUser, { id }: Identified) {
  return admin.call("getUnitDriveRoot", { params: { id } });
}
