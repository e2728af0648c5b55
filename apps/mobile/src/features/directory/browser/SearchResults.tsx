import type { DirectoryUnit } from "@chancery/shared";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDebouncedValue } from "../../../hooks";
import { describePosition } from "../DirectoryRows";
import type { BrowserListProps } from "./browser-options";
import { EntryList } from "./EntryList";
import { usePeopleSearch } from "./use-people-search";

/** Keeps the people on screen when a short text matches many units. */
const MAX_UNITS_ABOVE_PEOPLE = 3;

interface SearchResultsProps extends BrowserListProps {
  text: string;
  onClear: () => void;
}

export function SearchResults({
  text,
  onClear,
  ...listProps
}: SearchResultsProps): ReactNode {
  const { options, tree, rootUnit } = listProps;
  const { renderPerson } = options;
  const { t } = useTranslation();
  const q = useDebouncedValue(text);
  const peopleQuery = usePeopleSearch(q, listProps);
  const units = tree.units.filter(
    ({ id, name }) =>
      name.toLowerCase().includes(q.toLowerCase()) &&
      tree.isWithin(id, rootUnit.id)
  );

  function describeParents({ parentId }: DirectoryUnit): string {
    return tree
      .getPath(parentId)
      .map(({ name }) => name)
      .join(" / ");
  }

  return (
    <EntryList
      {...listProps}
      units={renderPerson ? units.slice(0, MAX_UNITS_ABOVE_PEOPLE) : units}
      describeUnit={describeParents}
      describePerson={describePosition}
      peopleQuery={peopleQuery}
      empty={{
        icon: SearchX,
        message: t("common.noMatches", { text: q }),
        action: { label: t("common.clearSearch"), onPress: onClear }
      }}
    />
  );
}
