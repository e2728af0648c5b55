import type { ThirdPartyApp } from "@chancery/shared";
import type { ScreenMap } from "../../navigation";
import { restrictToAdmins } from "../admin";
import { AdminAppsScreen } from "./screens/AdminAppsScreen";
import { AdminEditAppScreen } from "./screens/AdminEditAppScreen";
import { AdminRegisterAppScreen } from "./screens/AdminRegisterAppScreen";
import { ThirdPartyAppScreen } from "./screens/ThirdPartyAppScreen";

export type AppsParamList = {
  ThirdPartyApp: { app: ThirdPartyApp };
  AdminApps: undefined;
  AdminRegisterApp: undefined;
  AdminEditApp: { app: ThirdPartyApp };
};

export const appsScreens: ScreenMap<AppsParamList> = {
  ThirdPartyApp: ThirdPartyAppScreen,
  AdminApps: restrictToAdmins(AdminAppsScreen),
  AdminRegisterApp: restrictToAdmins(AdminRegisterAppScreen),
  AdminEditApp: restrictToAdmins(AdminEditAppScreen)
};
