import type { Role } from "@chancery/shared";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ComponentType } from "react";
import type { IconComponent } from "../../components/ui";
import type { TranslationKey } from "../../i18n";
import type { AppNavigation } from "../../navigation";
import type { TileColor } from "../../styles";

export const WORKBENCH_SECTIONS = [
  "workday",
  "requests",
  "office",
  "management"
] as const;

export interface WorkbenchTile {
  section: (typeof WORKBENCH_SECTIONS)[number];
  labelKey: TranslationKey;
  icon: IconComponent;
  color: TileColor;
  minimumRole?: Role;
  useBadgeCount?: () => number;
  onPress: (navigation: AppNavigation) => void;
}

/** In display order within each section. */
export const workbenchTiles: WorkbenchTile[] = [
  {
    section: "management",
    labelKey: "admin.title",
    icon: ShieldCheck,
    color: "violet",
    minimumRole: "admin",
    onPress: navigation => navigation.navigate("AdminConsole")
  }
];

/** Rendered below the built-in sections, for tiles that come from the server. */
export const dynamicSections: ComponentType[] = [];
