import { parseISO } from "date-fns/parseISO";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Touchable } from "../../../components/ui";
import { toLocalDate, useFormatters } from "../../../i18n";
import { createStyles, radius } from "../../../styles";
import { coversWholeDay, getWallClockMinute, layOutDay } from "../day-layout";
import { EventBlock } from "./EventBlock";
import { formatHour, HOUR_HEIGHT, HOURS, MINUTE_HEIGHT } from "./grid-metrics";
import type { CalendarDay } from "./use-calendar-days";

export interface DayColumnProps {
  day: CalendarDay;
  width: number;
  now: Date;
  /** Must be stable: a week has 168 slots. */
  onSelectSlot: (start: Date) => void;
}

const HourSlots = memo(function HourSlots({
  date,
  onSelectSlot
}: Pick<DayColumnProps, "onSelectSlot"> & { date: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dateText = useFormatters().formatDateWithWeekday(date);
  return HOURS.map(formatHour).map(time => (
    <Touchable
      key={time}
      aria-label={t("calendar.newEventAt", { time: `${dateText} ${time}` })}
      onPress={() => onSelectSlot(parseISO(`${date}T${time}`))}
      style={styles.slot}
    />
  ));
});

export function DayColumn({
  day,
  width,
  now,
  onSelectSlot
}: DayColumnProps): ReactNode {
  const styles = useStyles();
  const timedEntries = day.entries.filter(
    entry => !coversWholeDay(entry, day.span)
  );
  return (
    <View style={[styles.column, { width }]}>
      {day.isDayOff && (
        <View style={[StyleSheet.absoluteFill, styles.dayOff]} />
      )}
      <HourSlots date={day.date} onSelectSlot={onSelectSlot} />
      {layOutDay(timedEntries, day.span).map((block, index) => (
        <EventBlock key={index} block={block} dayWidth={width} />
      ))}
      {day.date === toLocalDate(now) && (
        <View
          style={[
            styles.nowLine,
            { top: getWallClockMinute(now) * MINUTE_HEIGHT }
          ]}
        >
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.outline
  },
  dayOff: { backgroundColor: colors.fill, opacity: 0.4 },
  slot: {
    height: HOUR_HEIGHT,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline
  },
  nowLine: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 2,
    marginTop: -1,
    backgroundColor: colors.danger,
    pointerEvents: "none"
  },
  nowDot: {
    width: 10,
    height: 10,
    marginTop: -4,
    marginLeft: -5,
    borderRadius: radius.full,
    backgroundColor: colors.danger
  }
}));
