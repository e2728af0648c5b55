import type { driveRoutes } from "@chancery/shared";
import {
  createAttachmentFromDrive,
  saveAttachmentToDrive
} from "../service/drive/attachments";
import {
  getDriveContent,
  getDrivePage,
  getDrivePreview
} from "../service/drive/content";
import { listFileEvents } from "../service/drive/history";
import {
  createDriveFolder,
  getDriveItem,
  updateDriveItem
} from "../service/drive/items";
import {
  listDriveChildren,
  listSharedDriveItems
} from "../service/drive/listings";
import {
  replaceDrivePermissions,
  updateDrivePermissions
} from "../service/drive/permission_changes";
import { listDrivePermissions } from "../service/drive/permission_list";
import { getDriveFilterOptions, searchDrive } from "../service/drive/search";
import {
  getUnitDriveRoot,
  listDriveSpaces,
  replaceDriveCategories
} from "../service/drive/spaces";
import {
  listDriveTrash,
  purgeDriveItem,
  restoreDriveItem,
  trashDriveItem
} from "../service/drive/trash";
import { initDriveUpload, uploadDriveFile } from "../service/drive/uploads";
import {
  getDriveVersionContent,
  listDriveVersions,
  restoreDriveVersion
} from "../service/drive/versions";
import type { RouteHandlers } from "./http/route_handlers";

export const driveRouter: RouteHandlers<typeof driveRoutes> = {
  listDriveSpaces: ({ context, actor }) => listDriveSpaces(context, actor),
  getUnitDriveRoot: ({ context, actor, params }) =>
    getUnitDriveRoot(context, actor, params.id),
  replaceDriveCategories: ({ context, actor, params, body }) =>
    replaceDriveCategories(context, actor, params.id, body.categories),
  listDriveChildren: ({ context, actor, params, query }) =>
    listDriveChildren(context, actor, params.id, query),
  listSharedDriveItems: ({ context, actor, query }) =>
    listSharedDriveItems(context, actor, query),
  createDriveFolder: ({ context, actor, body }) =>
    createDriveFolder(context, actor, body),
  getDriveItem: ({ context, actor, params }) =>
    getDriveItem(context, actor, params.id),
  updateDriveItem: ({ context, actor, params, body }) =>
    updateDriveItem(context, actor, params.id, body),
  trashDriveItem: ({ context, actor, params }) =>
    trashDriveItem(context, actor, params.id),
  listDriveTrash: ({ context, actor, query }) =>
    listDriveTrash(context, actor, query),
  restoreDriveItem: ({ context, actor, params }) =>
    restoreDriveItem(context, actor, params.id),
  purgeDriveItem: ({ context, actor, params }) =>
    purgeDriveItem(context, actor, params.id),
  initDriveUpload: ({ context, actor, body }) =>
    initDriveUpload(context, actor, body),
  uploadDriveFile: ({ context, actor, params, query, body }) =>
    uploadDriveFile(context, actor, { ...query, ...params }, body),
  saveAttachmentToDrive: ({ context, actor, body }) =>
    saveAttachmentToDrive(context, actor, body),
  createAttachmentFromDrive: ({ context, actor, params }) =>
    createAttachmentFromDrive(context, actor, params.id),
  getDriveContent: ({ context, actor, params }) =>
    getDriveContent(context, actor, params.id),
  getDrivePreview: ({ context, actor, params, query }) =>
    getDrivePreview(context, actor, params.id, query),
  getDrivePage: ({ context, actor, params, query }) =>
    getDrivePage(context, actor, params.id, {
      pageNumber: params.pageNumber,
      width: query.width
    }),
  listDriveVersions: ({ context, actor, params, query }) =>
    listDriveVersions(context, actor, params.id, query),
  getDriveVersionContent: ({ context, actor, params }) =>
    getDriveVersionContent(context, actor, params),
  restoreDriveVersion: ({ context, actor, params }) =>
    restoreDriveVersion(context, actor, params),
  listFileEvents: ({ context, actor, params, query }) =>
    listFileEvents(context, actor, params.id, query),
  listDrivePermissions: ({ context, actor, params }) =>
    listDrivePermissions(context, actor, params.id),
  replaceDrivePermissions: ({ context, actor, params, body }) =>
    replaceDrivePermissions(context, actor, params.id, body),
  updateDrivePermissions: ({ context, actor, params, body }) =>
    updateDrivePermissions(context, actor, params.id, body),
  searchDrive: ({ context, actor, query }) =>
    searchDrive(context, actor, query),
  getDriveFilterOptions: ({ context, actor }) =>
    getDriveFilterOptions(context, actor)
};
