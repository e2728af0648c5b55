import { addDays } from "date-fns/addDays";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { toLocalDate, useFormatters, WEEK_STARTS_ON } from "../../i18n";
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  sizes,
  spacing,
  type ColorName
} from "../../styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Every date is `yyyy-MM-dd`. */
interface MonthGridProps {
  /** `yyyy-MM` */
  month: string;
  selectedDate: string | null;
  /** Defaults to the phone's date. */
  today?: string;
  onSelectDate: (date: string) => void;
  /** The content under a day's number. */
  renderDay: (date: string) => ReactNode;
  /** What `renderDay` shows, in words, for screen readers. */
  describeDay: (date: string) => string | undefined;
}

type DayProps = Omit<MonthGridProps, "month">;

function listWeeks(month: string): string[][] {
  const start = parseISO(month);
  return eachWeekOfInterval(
    { start, end: endOfMonth(start) },
    { weekStartsOn: WEEK_STARTS_ON }
  ).map(weekStart =>
    Array.from({ length: 7 }, (_, index) =>
      toLocalDate(addDays(weekStart, index))
    )
  );
}

export function MonthGrid({ month, ...dayProps }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const weeks = listWeeks(month);
  return (
    <View>
      <WeekdayNames dates={weeks[0] ?? []} />
      {weeks.map(dates => (
        <View key={dates[0]} style={[styles.week, styles.dividedWeek]}>
          {dates.map(date =>
            date.startsWith(month) ? (
              <DayCell key={date} date={date} {...dayProps} />
            ) : (
              <View key={date} style={styles.day} />
            )
          )}
        </View>
      ))}
    </View>
  );
}

/** One row of a `MonthGrid`, which may span two months. */
export function WeekStrip({
  dates,
  ...dayProps
}: DayProps & { dates: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <WeekdayNames dates={dates} />
      <View style={styles.week}>
        {dates.map(date => (
          <DayCell key={date} date={date} {...dayProps} />
        ))}
      </View>
    </View>
  );
}

function WeekdayNames({ dates }: { dates: string[] }): ReactNode {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  return (
    <View aria-hidden style={styles.week}>
      {dates.map(date => (
        <Text
          key={date}
          variant="label"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.weekday}
        >
          {formatWeekday(date)}
        </Text>
      ))}
    </View>
  );
}

function DayCell({
  date,
  selectedDate,
  today = toLocalDate(new Date()),
  onSelectDate,
  renderDay,
  describeDay
}: DayProps & { date: string }): ReactNode {
  const styles = useStyles();
  const { formatDateWithWeekday } = useFormatters();
  const isSelected = date === selectedDate;
  const isToday = date === today;
  const unselectedColor: ColorName = isToday ? "accent" : "text";
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatDateWithWeekday(date), describeDay(date)]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onSelectDate(date)}
      style={styles.day}
    >
      <View
        aria-hidden
        style={[
          styles.dayNumber,
          isToday && styles.today,
          isSelected && styles.selected
        ]}
      >
        <Text
          variant="bodyStrong"
          color={isSelected ? "onAccent" : unselectedColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {parseISO(date).getDate()}
        </Text>
      </View>
      <View aria-hidden style={styles.dayContent}>
        {renderDay(date)}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  week: { flexDirection: "row" },
  // Without the line, a mark is as close to the date below it as to its own.
  dividedWeek: {
    paddingVertical: spacing.xxs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline
  },
  weekday: { flex: 1, paddingVertical: spacing.sm },
  day: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: "center",
    gap: 1,
    paddingBottom: spacing.xs,
    borderRadius: radius.sm
  },
  dayNumber: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    overflow: "hidden"
  },
  dayContent: { alignSelf: "stretch", alignItems: "center" },
  today: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accentFill }
}));
