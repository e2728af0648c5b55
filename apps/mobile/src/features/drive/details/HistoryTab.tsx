import type { DriveItem } from "@chancery/shared";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, PagedList, Row } from "../../../components/ui";
import { useApiPages } from "../../../hooks";
import { useFormatters } from "../../../i18n";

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
      empty={{ icon: Clock, message: t("drive.history.empty") }}
      renderItem={({ actor, operation, itemName, at }) => (
        <Row
          title={actor.name}
          subtitle={t(`drive.history.${operation}`, { name: itemName })}
          value={formatDateTime(at)}
          leading={<Avatar name={actor.name} url={actor.avatarUrl} />}
        />
      )}
    />
  );
}
