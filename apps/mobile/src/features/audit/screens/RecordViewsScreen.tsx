import { localMonthSchema, type RecordView } from "@chancery/shared";
import EyeOff from "lucide-react-native/icons/eye-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, PagedList, Screen } from "../../../components/ui";
import { useApiPages } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import { useAppNavigation } from "../../../navigation";
import { PersonRow } from "../../directory";
import { DatedRow } from "../DatedRow";

export function RecordViewsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiPages("listRecordViews", { query: {} });
  return (
    <Screen title={t("audit.recordViews.title")}>
      <PagedList
        query={query}
        keyExtractor={view => String(view.id)}
        header={
          <Banner
            isInset
            tone="neutral"
            icon={ShieldCheck}
            message={t("audit.recordViews.explanation")}
          />
        }
        renderItem={(view, index) => (
          <DatedRow at={view.at} previousAt={query.data?.items[index - 1]?.at}>
            <RecordViewRow view={view} />
          </DatedRow>
        )}
        empty={{
          icon: EyeOff,
          message: t("audit.recordViews.empty"),
          action: {
            label: t("common.checkAgain"),
            onPress: () => query.refetch()
          }
        }}
      />
    </Screen>
  );
}

function RecordViewRow({
  view: { viewer, action, period, at }
}: {
  view: RecordView;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatTime, formatMonth, formatFullDate } = useFormatters();
  const formatPeriod = localMonthSchema.safeParse(period).success
    ? formatMonth
    : formatFullDate;
  const records = t(`audit.recordViews.${action}`);
  return (
    <PersonRow
      person={viewer}
      subtitle={period ? `${records} · ${formatPeriod(period)}` : records}
      value={formatTime(at)}
      onPress={() => navigation.navigate("Person", { userId: viewer.id })}
    />
  );
}
