import { getLocalMonth } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  Divider,
  MonthGrid,
  QueryView,
  useRefreshControl,
  WeekStrip
} from "../../../components/ui";
import { toLocalDate } from "../../../i18n";
import { spacing } from "../../../styles";
import { Agenda } from "./Agenda";
import type { DayColumnProps } from "./DayColumn";
import { DayMarks, describeDay } from "./DayMarks";
import { TIME_AXIS_WIDTH } from "./grid-metrics";
import { listDatesOfWeek, type CalendarView } from "./periods";
import { TimeGrid } from "./TimeGrid";
import { useCalendarDays } from "./use-calendar-days";
import { useCurrentMinute } from "./use-current-minute";

interface CalendarBodyProps extends Pick<DayColumnProps, "onSelectSlot"> {
  userId: string;
  view: CalendarView;
  selectedDate: string;
  onSelectDate: (date: string) => void;
  onCreateEvent: () => void;
}

export function CalendarBody({
  userId,
  view,
  selectedDate,
  onSelectDate,
  onSelectSlot,
  onCreateEvent
}: CalendarBodyProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const month = getLocalMonth(selectedDate);
  const { query, getDay } = useCalendarDays(userId, month);
  const refreshControl = useRefreshControl(query.refetch);
  const dayProps = {
    selectedDate: view === "week" ? null : selectedDate,
    today: toLocalDate(now),
    onSelectDate,
    renderDay: (date: string) => <DayMarks day={getDay(date)} />,
    describeDay: (date: string) => describeDay(t, getDay(date))
  };

  if (view === "month") {
    return (
      <ScrollView refreshControl={refreshControl}>
        <View style={styles.days}>
          <MonthGrid month={month} {...dayProps} />
        </View>
        <Divider />
        <QueryView query={query}>
          {() => (
            <Agenda day={getDay(selectedDate)} onCreateEvent={onCreateEvent} />
          )}
        </QueryView>
      </ScrollView>
    );
  }

  const weekDates = listDatesOfWeek(selectedDate);
  const days = (view === "week" ? weekDates : [selectedDate]).map(getDay);
  return (
    <>
      <View style={view === "week" ? styles.columnHeadings : styles.days}>
        <WeekStrip dates={weekDates} {...dayProps} />
      </View>
      <QueryView query={query}>
        {() => <TimeGrid days={days} now={now} onSelectSlot={onSelectSlot} />}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  days: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  columnHeadings: { paddingLeft: TIME_AXIS_WIDTH, paddingBottom: spacing.xs }
});
