import type { Role } from "@chancery/shared";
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
export const workbenchTiles: WorkbenchTile[] = [];

/** Rendered below the built-in sections, for tiles that come from the server. */
export const dynamicSections: ComponentType[] = [];
