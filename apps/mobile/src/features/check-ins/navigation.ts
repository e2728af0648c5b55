import type { ScreenMap } from "../../navigation";
import { CheckInFormScreen } from "./screens/CheckInFormScreen";
import { CheckInsScreen } from "./screens/CheckInsScreen";

export type CheckInsParamList = {
  CheckIns: undefined;
  CheckInForm: undefined;
};

export const checkInsScreens: ScreenMap<CheckInsParamList> = {
  CheckIns: CheckInsScreen,
  CheckInForm: CheckInFormScreen
};
