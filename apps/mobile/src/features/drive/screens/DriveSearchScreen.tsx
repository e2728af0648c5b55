import Info from "lucide-react-native/icons/info";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField
} from "../../../components/ui";
import { useApiPages, useDebouncedValue } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { DriveSearchHitRow } from "../search/DriveSearchHitRow";
import { FilterBar } from "../search/FilterBar";
import {
  mergeFilterQueries,
  type SearchFilters
} from "../search/search-filters";

export function DriveSearchScreen({
  navigation,
  route
}: StackScreenProps<"DriveSearch">): ReactNode {
  const { t } = useTranslation();
  const { initialText = "", folder } = route.params;
  const [text, setText] = useState(initialText);
  const [filters, setFilters] = useState<SearchFilters>({
    folder: folder && { label: folder.name, query: { folderId: folder.id } }
  });
  const q = useDebouncedValue(text.trim());
  const hasCriteria = Boolean(
    q || filters.kind || filters.date || filters.tag || filters.attribute
  );
  const query = useApiPages(
    "searchDrive",
    hasCriteria ? { query: { q, ...mergeFilterQueries(filters) } } : null,
    {
      keepsPreviousData: true,
      isPersisted: false
    }
  );
  const clearAction = Object.values(filters).some(Boolean)
    ? { label: t("drive.search.clearFilters"), onPress: () => setFilters({}) }
    : { label: t("common.clearSearch"), onPress: () => setText("") };

  return (
    <Screen
      title={t("drive.search.title")}
      toolbar={
        <>
          <SearchField
            autoFocus={initialText === ""}
            label={t("drive.search.placeholder")}
            value={text}
            onChangeText={setText}
          />
          <FilterBar
            filters={filters}
            onChange={(name, filter) =>
              setFilters(current => ({ ...current, [name]: filter }))
            }
          />
        </>
      }
    >
      {hasCriteria ? (
        <PagedList
          query={query}
          keyExtractor={hit => hit.item.id}
          empty={{
            icon: SearchX,
            message: t("drive.search.noResults"),
            action: clearAction
          }}
          renderItem={hit => (
            <DriveSearchHitRow
              hit={hit}
              accessory={
                <IconButton
                  icon={Info}
                  color="textSecondary"
                  label={t("drive.search.detailsOf", { name: hit.item.name })}
                  onPress={() =>
                    navigation.push("DriveItem", { itemId: hit.item.id })
                  }
                />
              }
            />
          )}
        />
      ) : (
        <EmptyState icon={Search} message={t("drive.search.hint")} />
      )}
    </Screen>
  );
}
