import { useTranslation } from "react-i18next";
import { ActionSheetRow, SheetPanel, useOverlay } from "../../components/ui";
import CalendarIcon from "lucide-react-native/icons/calendar";
import Repeat from "lucide-react-native/icons/repeat";

export type ChangeScope = "occurrence" | "series";

const SCOPE_ICONS = { occurrence: CalendarIcon, series: Repeat };

type PromptScope = (
  action: "save" | "delete",
  scopes?: ChangeScope[]
) => Promise<ChangeScope | null>;

/** Returns a function that asks "This event only" or "Whole series", and resolves with null if dismissed. */
export function useScopePrompt(): PromptScope {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  return (action, scopes = ["occurrence", "series"]) =>
    openOverlay<ChangeScope>(close => (
      <SheetPanel title={t(`calendar.scope.${action}`)}>
        {scopes.map(scope => (
          <ActionSheetRow
            key={scope}
            icon={SCOPE_ICONS[scope]}
            label={t(`calendar.scope.${scope}`)}
            isDestructive={action === "delete"}
            onPress={() => close(scope)}
          />
        ))}
      </SheetPanel>
    ));
}
