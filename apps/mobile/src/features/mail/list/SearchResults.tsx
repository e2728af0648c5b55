import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../../components/ui";
import { useApiPages, useDebouncedValue } from "../../../hooks";
import { MailSearchHitRow } from "./MailSearchHitRow";

interface SearchResultsProps {
  text: string;
  onClear: () => void;
}

export function SearchResults({
  text,
  onClear
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const q = useDebouncedValue(text);
  const query = useApiPages(
    "searchMail",
    { query: { q } },
    { keepsPreviousData: true }
  );
  return (
    <PagedList
      query={query}
      renderItem={hit => <MailSearchHitRow hit={hit} />}
      empty={{
        icon: SearchX,
        message: t("common.noMatches", { text: q }),
        action: { label: t("common.clearSearch"), onPress: onClear }
      }}
    />
  );
}
