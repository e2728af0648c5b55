import type { ScreenMap } from "../../navigation";
import { restrictToAdmins } from "../admin";
import { StaffImportScreen } from "./screens/StaffImportScreen";

export type StaffImportParamList = {
  StaffImport: undefined;
};

export const staffImportScreens: ScreenMap<StaffImportParamList> = {
  StaffImport: restrictToAdmins(StaffImportScreen)
};
