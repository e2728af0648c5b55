import type { ScreenMap } from "../../navigation";
import { ChangePasswordScreen } from "./screens/ChangePasswordScreen";
import { DevicesScreen } from "./screens/DevicesScreen";
import { NotificationSettingsScreen } from "./screens/NotificationSettingsScreen";
import { UnsentItemsScreen } from "./screens/UnsentItemsScreen";

export type MeParamList = {
  ChangePassword: undefined;
  Devices: undefined;
  NotificationSettings: undefined;
  UnsentItems: undefined;
};

export const meScreens: ScreenMap<MeParamList> = {
  ChangePassword: ChangePasswordScreen,
  Devices: DevicesScreen,
  NotificationSettings: NotificationSettingsScreen,
  UnsentItems: UnsentItemsScreen
};
