import { getLocalMonth, type AttendanceDay } from "@chancery/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Banner,
  Icon,
  MonthGrid,
  MonthSwitcher,
  QueryView,
  Text
} from "../../../components/ui";
import { useAppNavigation } from "../../../navigation";
import { COMPACT_FONT_SCALE, sizes, spacing, tones } from "../../../styles";
import { describeShift, listDayStatuses } from "../day-statuses";
import { DayCard } from "../DayCard";
import { FigureGrid } from "./FigureGrid";
import { useAttendanceMonth, type ReportMember } from "./use-attendance-month";

const MAX_ICONS_PER_DAY = 2;

function DayMarks({ day }: { day: AttendanceDay | undefined }): ReactNode {
  const { t } = useTranslation();
  const statuses = day ? listDayStatuses(t, day) : [];
  return (
    <View style={styles.marks}>
      {statuses.slice(0, MAX_ICONS_PER_DAY).map(({ label, icon, tone }) => (
        <Icon
          key={label}
          icon={icon}
          size={sizes.iconSmall}
          strokeWidth={2.5}
          color={tones[tone].foreground}
        />
      ))}
      {day && !day.isWorkingDay && statuses.length === 0 && (
        <Text
          variant="footnote"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t(
            `attendance.calendar.${day.isHoliday ? "holidayMark" : "restDayMark"}`
          )}
        </Text>
      )}
    </View>
  );
}

interface MonthViewProps {
  today: string;
  initialMonth?: string;
  /** Defaults to the user. */
  member?: ReportMember;
}

export function MonthView({
  today,
  initialMonth = getLocalMonth(today),
  member
}: MonthViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getDefaultDate = (month: string): string =>
    today.startsWith(month) ? today : `${month}-01`;
  const [selectedDate, setSelectedDate] = useState(
    getDefaultDate(initialMonth)
  );
  const month = getLocalMonth(selectedDate);
  const query = useAttendanceMonth(month, member);
  const findDay = (date: string): AttendanceDay | undefined =>
    query.data?.days.find(day => day.date === date);
  const selectedDay = findDay(selectedDate);

  function describeDay(date: string): string | undefined {
    const day = findDay(date);
    if (!day) return undefined;
    const labels = listDayStatuses(t, day).map(status => status.label);
    return labels.join(", ") || describeShift(t, day);
  }

  return (
    <>
      <View>
        <MonthSwitcher
          month={month}
          onChange={newMonth => setSelectedDate(getDefaultDate(newMonth))}
        />
        <MonthGrid
          month={month}
          today={today}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
          renderDay={date => <DayMarks day={findDay(date)} />}
          describeDay={describeDay}
        />
      </View>
      <QueryView query={query}>
        {({ totals }) => (
          <>
            {selectedDay ? (
              <DayCard day={selectedDay} isOwn={!member} />
            ) : (
              <Banner message={t("attendance.report.outsideUnit")} />
            )}
            <FigureGrid
              totals={totals}
              onPressFigure={figure =>
                navigation.navigate("AttendanceDays", { month, figure, member })
              }
            />
          </>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  marks: { minHeight: sizes.iconSmall, flexDirection: "row", gap: spacing.xxs }
});
