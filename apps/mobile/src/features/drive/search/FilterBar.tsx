import { DRIVE_ITEM_KINDS } from "@chancery/shared";
import Calendar from "lucide-react-native/icons/calendar";
import File from "lucide-react-native/icons/file";
import Folder from "lucide-react-native/icons/folder";
import ListTree from "lucide-react-native/icons/list-tree";
import Tag from "lucide-react-native/icons/tag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Chip,
  ChipGroup,
  useActionSheet,
  useOverlay
} from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import { DateRangeSheet } from "./DateRangeSheet";
import {
  buildRecentDaysQuery,
  type FilterName,
  type SearchFilter,
  type SearchFilters
} from "./search-filters";

const CHIP_ICONS = {
  kind: File,
  date: Calendar,
  tag: Tag,
  attribute: ListTree
};
type ChipName = keyof typeof CHIP_ICONS;
const CHIP_NAMES = Object.keys(CHIP_ICONS) as ChipName[];
const RECENT_DAY_COUNTS = [7, 30, 365];

function useFilterChoices(): Record<ChipName, SearchFilter[]> {
  const { t } = useTranslation();
  const { tags = [], attributes = [] } =
    useApiQuery("getDriveFilterOptions").data ?? {};
  return {
    kind: DRIVE_ITEM_KINDS.map(kind => ({
      label: t(`drive.kinds.${kind}`),
      query: { kind }
    })),
    date: [
      { label: t("common.today"), query: buildRecentDaysQuery(1) },
      ...RECENT_DAY_COUNTS.map(days => ({
        label: t("drive.search.recentDays", { days }),
        query: buildRecentDaysQuery(days)
      }))
    ],
    tag: tags.map(tag => ({ label: tag, query: { tags: [tag] } })),
    attribute: attributes.map(({ name, value }) => ({
      label: t("drive.search.attributeValue", { name, value }),
      query: { attributeName: name, attributeValue: value }
    }))
  };
}

interface FilterBarProps {
  filters: SearchFilters;
  onChange: (name: FilterName, filter: SearchFilter | undefined) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const showActionSheet = useActionSheet();
  const openOverlay = useOverlay();
  const choices = useFilterChoices();

  async function chooseDateRange(): Promise<void> {
    const filter = await openOverlay<SearchFilter>(close => (
      <DateRangeSheet onSelect={close} />
    ));
    if (filter) onChange("date", filter);
  }

  function showChoices(name: ChipName): void {
    showActionSheet({
      title: t(`drive.search.filters.${name}`),
      actions: [
        ...[undefined, ...choices[name]].map(choice => ({
          label: choice?.label ?? t("drive.search.any"),
          isSelected: choice?.label === filters[name]?.label,
          onPress: () => onChange(name, choice)
        })),
        name === "date" && {
          label: t("drive.search.chooseDates"),
          onPress: chooseDateRange
        }
      ]
    });
  }

  return (
    <ChipGroup isScrollable>
      {filters.folder && (
        <Chip
          icon={Folder}
          label={filters.folder.label}
          onRemove={() => onChange("folder", undefined)}
        />
      )}
      {CHIP_NAMES.filter(name => filters[name] || choices[name].length > 0).map(
        name => (
          <Chip
            key={name}
            icon={CHIP_ICONS[name]}
            label={filters[name]?.label ?? t(`drive.search.filters.${name}`)}
            isSelected={filters[name] !== undefined}
            onPress={() => showChoices(name)}
          />
        )
      )}
    </ChipGroup>
  );
}
