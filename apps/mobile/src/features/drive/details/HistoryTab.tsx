import type { DriveItem } from "@chancery/shared";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../../components/ui";
import { useApiPages } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import { PersonRow } from "../../directory";

export function HistoryTab({ item }: { item: DriveItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = useApiPages("listFileEvents", {
    params: { id: item.id },
    query: {}
  });
  return (
    <PagedList
      query={query}
      empty={{
        icon: Clock,
        message: t("drive.history.empty"),
        action: {
          label: t("common.checkAgain"),
          onPress: () => query.refetch()
        }
      }}
      renderItem={({ actor, operation, itemName, at }) => (
        <PersonRow
          person={actor}
          subtitle={t(`drive.history.${operation}`, { name: itemName })}
          value={formatDateTime(at)}
        />
      )}
    />
  );
}
