import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup, Screen, SearchField } from "../../../components/ui";
import { useAndroidBack, useDebouncedValue } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { RecentSearchList } from "../RecentSearchList";
import { GroupedResults } from "../results/GroupedResults";
import { resultListsByKind } from "../results/ResultLists";
import { SEARCH_SCOPES, type SearchScope } from "../search-scopes";
import { useRecentSearches } from "../use-recent-searches";

export function SearchScreen({
  navigation,
  route
}: StackScreenProps<"Search">): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(route.params?.initialText ?? "");
  const [scope, setScope] = useState<SearchScope>("all");
  const q = useDebouncedValue(text.trim());
  const { addRecentSearch } = useRecentSearches();
  const showAllKinds = (): void => setScope("all");
  // The full row overflows a phone, which could hide the selected chip.
  const offeredScopes: readonly SearchScope[] =
    scope === "all" ? SEARCH_SCOPES : ["all", scope];

  useAndroidBack(scope !== "all", showAllKinds);
  // The screen loses focus when a result is opened.
  useEffect(
    () => navigation.addListener("blur", () => addRecentSearch(q)),
    [navigation, addRecentSearch, q]
  );

  function renderContent(): ReactNode {
    if (q === "") return <RecentSearchList onSelect={setText} />;
    if (scope === "all") {
      return (
        <GroupedResults q={q} onSeeAll={setScope} onClear={() => setText("")} />
      );
    }
    const ResultList = resultListsByKind[scope];
    return <ResultList q={q} onSearchEverywhere={showAllKinds} />;
  }

  return (
    <Screen
      title={t("common.search")}
      onBack={scope === "all" ? undefined : showAllKinds}
      toolbar={
        <>
          <SearchField
            autoFocus
            label={t("search.placeholder")}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => addRecentSearch(text.trim())}
          />
          <ChipGroup key={scope} isScrollable>
            {offeredScopes.map(option => (
              <Chip
                key={option}
                label={t(`search.scopes.${option}`)}
                isSelected={option === scope}
                onPress={() => setScope(option)}
              />
            ))}
          </ChipGroup>
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}
