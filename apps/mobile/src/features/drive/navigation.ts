import type { ScreenMap } from "../../navigation";
import { restrictToAdmins } from "../admin";
import { DriveCategoriesScreen } from "./screens/DriveCategoriesScreen";
import { DriveFolderScreen } from "./screens/DriveFolderScreen";
import { DriveItemScreen } from "./screens/DriveItemScreen";
import { DriveLabelsScreen } from "./screens/DriveLabelsScreen";
import { DriveRolesScreen } from "./screens/DriveRolesScreen";
import { DriveScreen } from "./screens/DriveScreen";
import { DriveSearchScreen } from "./screens/DriveSearchScreen";
import { DriveSharingScreen } from "./screens/DriveSharingScreen";
import { DriveTrashScreen } from "./screens/DriveTrashScreen";
import { DriveUploadsScreen } from "./screens/DriveUploadsScreen";

export type DriveParamList = {
  Drive: undefined;
  DriveCategories: { spaceId: string };
  DriveFolder: { folderId: string };
  DriveItem: { itemId: string };
  DriveLabels: { itemId: string };
  DriveRoles: { unitId: string };
  DriveSearch: { initialText?: string; folder?: { id: string; name: string } };
  DriveSharing: { itemId: string };
  DriveTrash: undefined;
  DriveUploads: undefined;
};

export const driveScreens: ScreenMap<DriveParamList> = {
  Drive: DriveScreen,
  DriveCategories: DriveCategoriesScreen,
  DriveFolder: DriveFolderScreen,
  DriveItem: DriveItemScreen,
  DriveLabels: DriveLabelsScreen,
  DriveRoles: restrictToAdmins(DriveRolesScreen),
  DriveSearch: DriveSearchScreen,
  DriveSharing: DriveSharingScreen,
  DriveTrash: DriveTrashScreen,
  DriveUploads: DriveUploadsScreen
};
