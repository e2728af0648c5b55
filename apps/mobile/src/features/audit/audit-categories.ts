import {
  AUDIT_ACTIONS_BY_CATEGORY,
  AUDIT_CATEGORIES,
  type AuditAction,
  type AuditCategory
} from "@chancery/shared";
import Eye from "lucide-react-native/icons/eye";
import FileDown from "lucide-react-native/icons/file-down";
import FolderKey from "lucide-react-native/icons/folder-key";
import KeyRound from "lucide-react-native/icons/key-round";
import LogIn from "lucide-react-native/icons/log-in";
import Network from "lucide-react-native/icons/network";
import Settings from "lucide-react-native/icons/settings";
import UserCog from "lucide-react-native/icons/user-cog";
import type { IconComponent } from "../../components/ui";
import type { TileColor } from "../../styles";

export const CATEGORY_ICONS: Record<
  AuditCategory,
  { icon: IconComponent; iconColor: TileColor }
> = {
  signIns: { icon: LogIn, iconColor: "sky" },
  security: { icon: KeyRound, iconColor: "coral" },
  members: { icon: UserCog, iconColor: "green" },
  units: { icon: Network, iconColor: "blue" },
  settings: { icon: Settings, iconColor: "violet" },
  permissions: { icon: FolderKey, iconColor: "amber" },
  recordViews: { icon: Eye, iconColor: "amber" },
  exports: { icon: FileDown, iconColor: "sky" }
};

export function getAuditCategory(action: AuditAction): AuditCategory {
  const actionsByCategory: Record<AuditCategory, readonly AuditAction[]> =
    AUDIT_ACTIONS_BY_CATEGORY;
  // A newer server may send an action that this version of the app does not know.
  return (
    AUDIT_CATEGORIES.find(category =>
      actionsByCategory[category].includes(action)
    ) ?? "settings"
  );
}
