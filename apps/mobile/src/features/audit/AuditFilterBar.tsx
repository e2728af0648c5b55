import { AUDIT_CATEGORIES } from "@chancery/shared";
import Calendar from "lucide-react-native/icons/calendar";
import ListFilter from "lucide-react-native/icons/list-filter";
import Network from "lucide-react-native/icons/network";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup, useActionSheet } from "../../components/ui";
import { useCurrentUser } from "../../hooks";
import { useFormatters } from "../../i18n";
import { useDirectoryPicker } from "../directory";
import { CATEGORY_ICONS } from "./audit-categories";
import type { AuditFilters } from "./audit-filters";
import { usePeriodMenu } from "./use-period-menu";

const FILTER_ICONS = {
  category: ListFilter,
  person: UserRound,
  unit: Network,
  period: Calendar
};

interface AuditFilterBarProps {
  filters: AuditFilters;
  /** Receives only the filters that changed. */
  onChange: (changes: AuditFilters) => void;
}

export function AuditFilterBar({
  filters: { category, person, unit, period },
  onChange
}: AuditFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const withinUnitId = useCurrentUser().unitId;
  const showActionSheet = useActionSheet();
  const openPicker = useDirectoryPicker();
  const showPeriodMenu = usePeriodMenu(newPeriod =>
    onChange({ period: newPeriod })
  );

  function showCategoryMenu(): void {
    showActionSheet({
      title: t("audit.filters.category"),
      actions: AUDIT_CATEGORIES.map(option => ({
        label: t(`audit.categories.${option}`),
        icon: CATEGORY_ICONS[option].icon,
        onPress: () => onChange({ category: option })
      }))
    });
  }

  async function pickPerson(): Promise<void> {
    const selection = await openPicker({ title: t("audit.filters.person") });
    onChange({ person: selection?.people[0] });
  }

  async function pickUnit(): Promise<void> {
    const selection = await openPicker({
      title: t("admin.chooseUnit"),
      kind: "units",
      withinUnitId
    });
    onChange({ unit: selection?.units[0] });
  }

  function renderChip(
    name: keyof AuditFilters,
    valueText: string | undefined,
    onPick: () => unknown
  ): ReactNode {
    return valueText ? (
      <Chip
        isSelected
        label={valueText}
        onRemove={() => onChange({ [name]: undefined })}
      />
    ) : (
      <Chip
        icon={FILTER_ICONS[name]}
        label={t(`audit.filters.${name}`)}
        onPress={onPick}
      />
    );
  }

  const periodText =
    period && formatDateRange(period.firstDate, period.lastDate);
  return (
    <ChipGroup isScrollable>
      {renderChip(
        "category",
        category && t(`audit.categories.${category}`),
        showCategoryMenu
      )}
      {renderChip("person", person?.name, pickPerson)}
      {renderChip("unit", unit?.name, pickUnit)}
      {renderChip("period", periodText, showPeriodMenu)}
    </ChipGroup>
  );
}
