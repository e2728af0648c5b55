import type { ScreenMap } from "../../navigation";
import { restrictToAdmins } from "./restrict-to-admins";
import { AdminConsoleScreen } from "./screens/AdminConsoleScreen";

export type AdminParamList = {
  AdminConsole: undefined;
};

export const adminScreens: ScreenMap<AdminParamList> = {
  AdminConsole: restrictToAdmins(AdminConsoleScreen)
};
