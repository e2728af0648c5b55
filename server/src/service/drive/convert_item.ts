import {
  createDriveFlags,
  getMimeType,
  type DriveItem
} from "@chancery/shared";
import type { ItemRecord } from "../../repository/drive/items";
import { resolveTextStatus } from "../documents/search";

const FOLDER_MIME_TYPE = "inode/directory";

export function convertToDriveItem(record: ItemRecord): DriveItem {
  const {
    flags,
    storedTextStatus,
    pathIds,
    inherits,
    sortName,
    trashRootId,
    ...item
  } = record;
  const textStatus = item.isFolder
    ? null
    : resolveTextStatus(item.name, storedTextStatus);
  return {
    ...item,
    mime: item.isFolder ? FOLDER_MIME_TYPE : getMimeType(item.name),
    textStatus,
    textIndexed: textStatus === "indexed" || textStatus === "partly_indexed",
    permissions: createDriveFlags(flags)
  };
}
