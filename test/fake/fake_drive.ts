import { createId } from "@chancery/client";
import {
  buildRouteUrl,
  createDriveFlags,
  DRIVE_FLAGS,
  getMimeType,
  routes,
  type DriveItem,
  type InitDriveUploadInput,
  type User
} from "@chancery/shared";
import type { FakeContext, FakeModule } from "./fake_context";

/** Decides between an instant upload and a transfer. Folders, permissions and bytes exist only on the real server. */
export function createFakeDrive(context: FakeContext): FakeModule {
  const itemsByUploadId = new Map<string, DriveItem>();

  function createItem(
    owner: User,
    { name, sha256, size }: InitDriveUploadInput
  ): DriveItem {
    return {
      id: createId(),
      spaceId: owner.id,
      spaceType: "personal",
      ownerId: owner.id,
      owner,
      parentId: owner.id,
      name,
      isFolder: false,
      sha256,
      size,
      mime: getMimeType(name),
      tags: [],
      attributes: {},
      textIndexed: false,
      textStatus: "pending",
      updatedAt: context.getTime().toISOString(),
      hasOwnPermissions: false,
      permissions: createDriveFlags(DRIVE_FLAGS),
      isSpaceManager: true
    };
  }

  return {
    routes: {
      initDriveUpload({ actor, body }) {
        const { id = createId(), name, sha256, proof } = body;
        if (context.uploadProofsBySha256.get(sha256) !== proof) {
          return {
            uploadUrl: buildRouteUrl(routes.uploadDriveFile, {
              params: { id },
              query: { name, sha256 }
            })
          };
        }
        const finishedItem = itemsByUploadId.get(id);
        const item = finishedItem ?? createItem(actor, body);
        itemsByUploadId.set(id, item);
        return { item, isInstant: !finishedItem };
      }
    }
  };
}
