import type { IconComponent } from "../../components/ui";
import type { TranslationKey } from "../../i18n";
import type { AppNavigation } from "../../navigation";
import type { TileColor } from "../../styles";

export interface ConsolePage {
  labelKey: TranslationKey;
  icon: IconComponent;
  color: TileColor;
  /** `id` is the unit's or the member's. */
  onPress: (navigation: AppNavigation, id: string) => void;
}

/** Other features' pages for one unit, in display order. */
export const unitPages: ConsolePage[] = [];

/** Other features' pages for one member, in display order. */
export const memberPages: ConsolePage[] = [];
