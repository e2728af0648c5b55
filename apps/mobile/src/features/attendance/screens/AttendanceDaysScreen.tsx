import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryView, Screen } from "../../../components/ui";
import { joinParts, useFormatters } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { getFigureStatus } from "../day-statuses";
import { DayCard } from "../DayCard";
import { useAttendanceMonth } from "../month/use-attendance-month";

/** The days behind one figure of a person's month. */
export function AttendanceDaysScreen({
  route,
  navigation
}: StackScreenProps<"AttendanceDays">): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { month, figure, member } = route.params;
  const query = useAttendanceMonth(month, member);
  const { label, icon } = getFigureStatus(t, figure);
  return (
    <Screen
      isScrollable
      title={
        query.data
          ? t("attendance.figureValue", {
              label,
              value: query.data.totals[figure]
            })
          : label
      }
      subtitle={joinParts(member?.name, formatMonth(month))}
      onRefresh={() => query.refetch()}
    >
      <QueryView query={query}>
        {({ days, totals }) =>
          totals[figure] > 0 ? (
            days
              .filter(day => day.figures[figure] > 0)
              .map(day => <DayCard key={day.date} day={day} isOwn={!member} />)
          ) : (
            <EmptyState
              icon={icon}
              message={t("attendance.noDays")}
              action={{
                label: t("common.back"),
                onPress: () => navigation.goBack()
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
