import type { Member, MemberState } from "@chancery/shared";
import type { ScreenMap } from "../../navigation";
import { restrictToAdmins } from "./restrict-to-admins";
import { AdminAddMemberScreen } from "./screens/AdminAddMemberScreen";
import { AdminConsoleScreen } from "./screens/AdminConsoleScreen";
import { AdminDisableMemberScreen } from "./screens/AdminDisableMemberScreen";
import { AdminEditMemberScreen } from "./screens/AdminEditMemberScreen";
import { AdminMemberScreen } from "./screens/AdminMemberScreen";
import { AdminUnitOrderScreen } from "./screens/AdminUnitOrderScreen";
import { AdminUnitScreen } from "./screens/AdminUnitScreen";
import { AdminUnitSettingsScreen } from "./screens/AdminUnitSettingsScreen";

export type AdminParamList = {
  AdminConsole: undefined;
  AdminUnit: { unitId: string; state?: MemberState };
  AdminUnitSettings: { unitId: string };
  AdminUnitOrder: { unitId: string };
  AdminMember: { userId: string };
  AdminAddMember: { unitId: string };
  AdminEditMember: { member: Member };
  AdminDisableMember: { member: Member };
};

export const adminScreens: ScreenMap<AdminParamList> = {
  AdminConsole: restrictToAdmins(AdminConsoleScreen),
  AdminUnit: restrictToAdmins(AdminUnitScreen),
  AdminUnitSettings: restrictToAdmins(AdminUnitSettingsScreen),
  AdminUnitOrder: restrictToAdmins(AdminUnitOrderScreen),
  AdminMember: restrictToAdmins(AdminMemberScreen),
  AdminAddMember: restrictToAdmins(AdminAddMemberScreen),
  AdminEditMember: restrictToAdmins(AdminEditMemberScreen),
  AdminDisableMember: restrictToAdmins(AdminDisableMemberScreen)
};
