import type { ScreenMap } from "../../navigation";
import { PersonScreen } from "./screens/PersonScreen";
import { UnitScreen } from "./screens/UnitScreen";

export type DirectoryParamList = {
  Person: { userId: string };
  Unit: { unitId: string };
};

export const directoryScreens: ScreenMap<DirectoryParamList> = {
  Person: PersonScreen,
  Unit: UnitScreen
};
