import {
  BINARY,
  createListSchema,
  createPageSchema,
  defineRoutes,
  idParamsSchema,
  pageQuerySchema
} from "../core";
import {
  attachmentSchema,
  documentPageParamsSchema,
  documentPageQuerySchema,
  documentPreviewSchema
} from "../files";
import {
  drivePreviewQuerySchema,
  driveVersionParamsSchema,
  driveVersionSchema,
  fileEventSchema
} from "./history-schemas";
import {
  createDriveFolderInputSchema,
  driveCategoriesInputSchema,
  driveItemDetailsSchema,
  driveItemSchema,
  driveListQuerySchema,
  driveSpaceSchema,
  trashedDriveItemSchema,
  updateDriveItemInputSchema
} from "./item-schemas";
import {
  drivePermissionListSchema,
  replaceDrivePermissionsInputSchema,
  updateDrivePermissionsInputSchema
} from "./permissions";
import {
  driveFilterOptionsSchema,
  driveSearchHitSchema,
  driveSearchQuerySchema
} from "./search-schemas";
import {
  driveUploadQuerySchema,
  driveUploadResultSchema,
  initDriveUploadInputSchema,
  initDriveUploadResultSchema,
  saveAttachmentToDriveInputSchema
} from "./upload-schemas";

export const driveRoutes = defineRoutes("drive", {
  listDriveSpaces: {
    summary:
      "List the caller's personal space and the department spaces that they can view",
    method: "GET",
    path: "/drive/spaces",
    access: "staff",
    response: createListSchema(driveSpaceSchema)
  },
  getUnitDriveRoot: {
    summary:
      "Get the root folder of a unit's space, whose grants are its roles",
    method: "GET",
    path: "/admin/units/{id}/drive",
    access: "admin",
    params: idParamsSchema,
    response: driveItemSchema
  },
  replaceDriveCategories: {
    summary: "Replace a space's attribute categories",
    method: "PUT",
    path: "/drive/spaces/{id}/categories",
    access: "staff",
    params: idParamsSchema,
    body: driveCategoriesInputSchema
  },
  listDriveChildren: {
    summary: "List a folder",
    method: "GET",
    path: "/drive/items/{id}/children",
    access: "staff",
    params: idParamsSchema,
    query: driveListQuerySchema,
    response: createPageSchema(driveItemSchema)
  },
  listSharedDriveItems: {
    summary: "List the items shared with the caller",
    method: "GET",
    path: "/drive/shared",
    access: "staff",
    query: driveListQuerySchema,
    response: createPageSchema(driveItemSchema)
  },
  createDriveFolder: {
    summary: "Create a folder",
    method: "POST",
    path: "/drive/folders",
    access: "staff",
    body: createDriveFolderInputSchema,
    response: driveItemSchema
  },
  getDriveItem: {
    summary: "Get a file or folder",
    method: "GET",
    path: "/drive/items/{id}",
    access: "staff",
    params: idParamsSchema,
    response: driveItemDetailsSchema
  },
  updateDriveItem: {
    summary: "Rename, move or label an item",
    method: "PATCH",
    path: "/drive/items/{id}",
    access: "staff",
    params: idParamsSchema,
    body: updateDriveItemInputSchema,
    response: driveItemSchema
  },
  trashDriveItem: {
    summary: "Move an item to the trash",
    method: "DELETE",
    path: "/drive/items/{id}",
    access: "staff",
    params: idParamsSchema
  },
  listDriveTrash: {
    summary: "List the trashed items that the caller may restore, newest first",
    method: "GET",
    path: "/drive/trash",
    access: "staff",
    query: pageQuerySchema,
    response: createPageSchema(trashedDriveItemSchema)
  },
  restoreDriveItem: {
    summary: "Restore an item from the trash",
    method: "POST",
    path: "/drive/trash/{id}/restore",
    access: "staff",
    params: idParamsSchema,
    response: driveItemSchema
  },
  purgeDriveItem: {
    summary: "Delete a trashed item permanently",
    method: "DELETE",
    path: "/drive/trash/{id}",
    access: "staff",
    params: idParamsSchema
  },
  initDriveUpload: {
    summary:
      "Start an upload, which finishes at once if the content is already stored",
    method: "POST",
    path: "/drive/upload-init",
    access: "staff",
    body: initDriveUploadInputSchema,
    response: initDriveUploadResultSchema
  },
  uploadDriveFile: {
    summary: "Send an upload's bytes to its uploadUrl",
    method: "PUT",
    path: "/drive/uploads/{id}",
    access: "staff",
    params: idParamsSchema,
    query: driveUploadQuerySchema,
    body: BINARY,
    response: driveUploadResultSchema
  },
  saveAttachmentToDrive: {
    summary: "Create a file from an attachment, without an upload",
    method: "POST",
    path: "/drive/files",
    access: "staff",
    body: saveAttachmentToDriveInputSchema,
    response: driveItemSchema
  },
  createAttachmentFromDrive: {
    summary: "Create an unattached attachment from a file's current version",
    method: "POST",
    path: "/drive/items/{id}/attachments",
    access: "staff",
    params: idParamsSchema,
    response: attachmentSchema
  },
  getDriveContent: {
    summary: "Download a file, or a byte range of it",
    method: "GET",
    path: "/drive/items/{id}/content",
    access: "staff",
    params: idParamsSchema,
    response: BINARY
  },
  getDrivePreview: {
    summary: "List a file's pages, converting it if necessary",
    method: "GET",
    path: "/drive/items/{id}/preview",
    access: "staff",
    params: idParamsSchema,
    query: drivePreviewQuerySchema,
    response: documentPreviewSchema
  },
  getDrivePage: {
    summary: "Get one page as JPEG, watermarked unless the caller may download",
    method: "GET",
    path: "/drive/items/{id}/pages/{pageNumber}",
    access: "staff",
    params: documentPageParamsSchema,
    query: documentPageQuerySchema,
    response: BINARY
  },
  listDriveVersions: {
    summary: "List a file's versions, newest first",
    method: "GET",
    path: "/drive/items/{id}/versions",
    access: "staff",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(driveVersionSchema)
  },
  getDriveVersionContent: {
    summary: "Download one version of a file",
    method: "GET",
    path: "/drive/items/{id}/versions/{versionId}/content",
    access: "staff",
    params: driveVersionParamsSchema,
    response: BINARY
  },
  restoreDriveVersion: {
    summary: "Add a version with the content of an earlier one",
    method: "POST",
    path: "/drive/items/{id}/versions/{versionId}/restore",
    access: "staff",
    params: driveVersionParamsSchema,
    response: driveItemSchema
  },
  listFileEvents: {
    summary: "List an item's history, newest first",
    method: "GET",
    path: "/drive/items/{id}/events",
    access: "staff",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(fileEventSchema)
  },
  listDrivePermissions: {
    summary: "List the grant in force for each grantee of an item",
    method: "GET",
    path: "/drive/items/{id}/permissions",
    access: "staff",
    params: idParamsSchema,
    response: drivePermissionListSchema
  },
  replaceDrivePermissions: {
    summary: "Replace all of an item's own grants",
    method: "PUT",
    path: "/drive/items/{id}/permissions",
    access: "staff",
    params: idParamsSchema,
    body: replaceDrivePermissionsInputSchema
  },
  updateDrivePermissions: {
    summary: "Set or remove some of an item's own grants",
    method: "PATCH",
    path: "/drive/items/{id}/permissions",
    access: "staff",
    params: idParamsSchema,
    body: updateDrivePermissionsInputSchema
  },
  searchDrive: {
    summary: "Search the items that the caller can view",
    method: "GET",
    path: "/drive/search",
    access: "staff",
    query: driveSearchQuerySchema,
    response: createPageSchema(driveSearchHitSchema)
  },
  getDriveFilterOptions: {
    summary: "List the tags and attributes that a search can filter by",
    method: "GET",
    path: "/drive/filter-options",
    access: "staff",
    response: driveFilterOptionsSchema
  }
});
