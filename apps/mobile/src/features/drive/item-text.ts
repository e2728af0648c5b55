import {
  DRIVE_FLAGS,
  listEnabledDriveFlags,
  type DriveFlags,
  type DriveItem
} from "@chancery/shared";
import type { TFunction } from "i18next";

export type NamedDriveItem = Pick<
  DriveItem,
  "id" | "name" | "parentId" | "spaceType"
>;

export function isMyFiles({ parentId, spaceType }: NamedDriveItem): boolean {
  return parentId === null && spaceType === "personal";
}

export function getItemName(t: TFunction, item: NamedDriveItem): string {
  return isMyFiles(item) ? t("drive.tabs.personal") : item.name;
}

export function describeFlags(t: TFunction, flags: DriveFlags): string {
  const enabledFlags = listEnabledDriveFlags(flags);
  if (!flags.view) return t("drive.sharing.noAccess");
  if (enabledFlags.length === DRIVE_FLAGS.length) {
    return t("drive.sharing.fullAccess");
  }
  return enabledFlags
    .map(flag => t(`drive.flags.${flag}.name`))
    .join(t("drive.listSeparator"));
}
