import { useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, PagedList, Screen } from "../../../components/ui";
import { useApiPages, useShareExport } from "../../../hooks";
import { useLanguage } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { usePlatform } from "../../../platform";
import { buildAuditQuery } from "../audit-filters";
import { AuditEventRow } from "../AuditEventRow";
import { AuditFilterBar } from "../AuditFilterBar";
import { DatedRow } from "../DatedRow";

export function AuditLogScreen({
  route
}: StackScreenProps<"AuditLog">): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { device } = usePlatform();
  const shareExport = useShareExport();
  const [filters, setFilters] = useState(route.params ?? {});
  const filterQuery = buildAuditQuery(filters);
  const query = useApiPages("listAuditEvents", { query: filterQuery });
  const { mutateAsync: exportEvents, isPending: isExporting } = useMutation({
    mutationFn: () =>
      shareExport(
        "exportAuditEvents",
        {
          query: { ...filterQuery, language, timeZone: device.getTimeZoneId() }
        },
        `${t("audit.title")}.xlsx`
      )
  });
  return (
    <Screen
      title={t("audit.title")}
      actions={[
        {
          icon: Download,
          label: t("audit.export"),
          isDisabled: isExporting || !query.data?.items.length,
          onPress: () => exportEvents()
        }
      ]}
      toolbar={
        <AuditFilterBar
          filters={filters}
          onChange={changes =>
            setFilters(current => ({ ...current, ...changes }))
          }
        />
      }
    >
      {isExporting && <Banner isInset message={t("audit.exporting")} />}
      <PagedList
        key={JSON.stringify(filterQuery)}
        query={query}
        keyExtractor={event => String(event.id)}
        renderItem={(event, index) => (
          <DatedRow at={event.at} previousAt={query.data?.items[index - 1]?.at}>
            <AuditEventRow event={event} />
          </DatedRow>
        )}
        empty={{
          icon: ScrollText,
          message: t("audit.empty"),
          action: {
            label: t("admin.clearFilters"),
            onPress: () => setFilters({})
          }
        }}
      />
    </Screen>
  );
}
