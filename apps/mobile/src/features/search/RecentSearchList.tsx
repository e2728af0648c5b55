import Clock from "lucide-react-native/icons/clock";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { EmptyState, Icon, Row, SectionHeader } from "../../components/ui";
import { useRecentSearches } from "./use-recent-searches";

interface RecentSearchListProps {
  onSelect: (text: string) => void;
}

export function RecentSearchList({
  onSelect
}: RecentSearchListProps): ReactNode {
  const { t } = useTranslation();
  const { recentSearches, clearRecentSearches } = useRecentSearches();
  if (recentSearches.length === 0) {
    return <EmptyState icon={Search} message={t("search.hint")} />;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <SectionHeader
        title={t("search.recent")}
        action={{ label: t("common.clear"), onPress: clearRecentSearches }}
      />
      {recentSearches.map(text => (
        <Row
          key={text}
          title={text}
          leading={<Icon icon={Clock} color="textSecondary" />}
          hasChevron={false}
          onPress={() => onSelect(text)}
        />
      ))}
    </ScrollView>
  );
}
