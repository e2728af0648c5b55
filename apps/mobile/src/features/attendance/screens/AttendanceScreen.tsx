import { getLocalMonth } from "@chancery/shared";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  QueryView,
  Screen,
  SegmentedTabs,
  useActionSheet
} from "../../../components/ui";
import { useApiQuery, useInvalidateTopic } from "../../../hooks";
import { toLocalDate } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { MonthView } from "../month/MonthView";
import { TodayView } from "../today/TodayView";
import { useSupervisedUnits } from "../use-supervised-units";

// Lets an open screen move on to the next shift.
const REFETCH_INTERVAL_MS = 60_000;

export function AttendanceScreen({
  navigation
}: StackScreenProps<"Attendance">): ReactNode {
  const { t } = useTranslation();
  const showActionSheet = useActionSheet();
  const invalidateTopic = useInvalidateTopic();
  const [tab, setTab] = useState<"today" | "month">("today");
  const query = useApiQuery(
    "getAttendanceToday",
    {},
    { refetchInterval: REFETCH_INTERVAL_MS }
  );
  const currentDate = query.data?.day.date ?? toLocalDate(new Date());
  const reportActions = useSupervisedUnits().map(unit => ({
    label: unit.name,
    onPress: () =>
      navigation.navigate("AttendanceReport", {
        unitId: unit.id,
        initialMonth: getLocalMonth(currentDate)
      })
  }));
  // `dataUpdatedAt` is 0 for a persisted response, whose `now` is old.
  const clockSkewMs =
    query.data && query.dataUpdatedAt > 0
      ? Date.parse(query.data.now) - query.dataUpdatedAt
      : 0;

  function openReport(): void {
    if (reportActions.length === 1) {
      reportActions[0]?.onPress();
    } else {
      showActionSheet({
        title: t("attendance.report.chooseUnit"),
        actions: reportActions
      });
    }
  }

  return (
    <Screen
      isScrollable
      title={t("attendance.title")}
      actions={[
        reportActions.length > 0 && {
          icon: ChartColumn,
          label: t("attendance.report.title"),
          onPress: openReport
        }
      ]}
      toolbar={
        <SegmentedTabs
          tabs={[
            { value: "today", label: t("common.today") },
            { value: "month", label: t("attendance.monthTab") }
          ]}
          value={tab}
          onChange={setTab}
        />
      }
      onRefresh={() => invalidateTopic("attendance")}
    >
      {tab === "today" ? (
        <QueryView query={query}>
          {today => <TodayView today={today} clockSkewMs={clockSkewMs} />}
        </QueryView>
      ) : (
        <MonthView today={currentDate} />
      )}
    </Screen>
  );
}
