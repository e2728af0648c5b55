import { useRef, useState, type ComponentRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Divider, Text } from "../../../components/ui";
import { toLocalDate } from "../../../i18n";
import {
  COMPACT_FONT_SCALE,
  sizes,
  spacing,
  typography
} from "../../../styles";
import { coversWholeDay } from "../day-layout";
import { useEventText } from "../event-text";
import { DayColumn, type DayColumnProps } from "./DayColumn";
import { EntryCard } from "./EntryCard";
import {
  formatHour,
  HOUR_HEIGHT,
  HOURS,
  TIME_AXIS_WIDTH
} from "./grid-metrics";
import { NarrowTitle } from "./NarrowTitle";
import type { CalendarDay } from "./use-calendar-days";

const DEFAULT_FIRST_HOUR = 8;

interface TimeGridProps extends Pick<DayColumnProps, "now" | "onSelectSlot"> {
  days: CalendarDay[];
}

/** The start of the working day, moved just enough to bring the current time into view. */
function getInitialOffset(
  { days, now }: Pick<TimeGridProps, "days" | "now">,
  viewportHeight: number
): number {
  const defaultOffset = DEFAULT_FIRST_HOUR * HOUR_HEIGHT;
  if (!days.some(({ date }) => date === toLocalDate(now))) return defaultOffset;
  const nowOffset = now.getHours() * HOUR_HEIGHT;
  return Math.min(
    nowOffset,
    Math.max(defaultOffset, nowOffset + 2 * HOUR_HEIGHT - viewportHeight)
  );
}

export function TimeGrid({ days, ...columnProps }: TimeGridProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolledRef = useRef(false);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const dayWidth = (viewport.width - TIME_AXIS_WIDTH) / days.length;

  function scrollToInitialOffset(): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const y = getInitialOffset({ days, now: columnProps.now }, viewport.height);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <>
      <AllDayRow days={days} />
      <Divider />
      <ScrollView
        ref={scrollViewRef}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that another covers can measure as empty.
          if (layout.width > 0) setViewport(layout);
        }}
      >
        {dayWidth > 0 && (
          <View style={styles.grid} onLayout={scrollToInitialOffset}>
            <View aria-hidden style={styles.axis}>
              {HOURS.map(hour => (
                <View key={hour} style={styles.hour}>
                  <AxisLabel text={formatHour(hour)} />
                </View>
              ))}
            </View>
            {days.map((day, index) => (
              <DayColumn
                key={index}
                day={day}
                width={dayWidth}
                {...columnProps}
              />
            ))}
          </View>
        )}
      </ScrollView>
    </>
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="micro"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.axisLabel}
    >
      {text}
    </Text>
  );
}

function AllDayRow({ days }: Pick<TimeGridProps, "days">): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useEventText();
  const entriesByDay = days.map(({ entries, span }) =>
    entries.filter(entry => coversWholeDay(entry, span))
  );
  if (entriesByDay.flat().length === 0) return null;
  const isSingleDay = days.length === 1;
  return (
    <ScrollView
      style={styles.allDay}
      contentContainerStyle={styles.allDayContent}
    >
      <AxisLabel text={t("calendar.allDay")} />
      {entriesByDay.map((entries, dayIndex) => (
        <View key={dayIndex} style={styles.allDayColumn}>
          {entries.map((entry, index) => (
            <EntryCard
              key={index}
              entry={entry}
              contentStyle={[
                styles.allDayEntry,
                isSingleDay && styles.wideEntry
              ]}
            >
              {isSingleDay ? (
                <Text
                  variant="captionStrong"
                  numberOfLines={2}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {getTitle(entry)}
                </Text>
              ) : (
                <NarrowTitle title={getTitle(entry)} lineCount={2} />
              )}
            </EntryCard>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", paddingTop: spacing.md },
  // Centres each label on its hour's line.
  axis: { marginTop: -typography.micro.lineHeight / 2 },
  axisLabel: { width: TIME_AXIS_WIDTH },
  hour: { height: HOUR_HEIGHT },
  allDay: { flexGrow: 0, flexShrink: 0, maxHeight: 2.5 * sizes.touchTarget },
  allDayContent: {
    flexDirection: "row",
    alignItems: "center",
    paddingBottom: spacing.xs
  },
  allDayColumn: {
    flex: 1,
    alignSelf: "flex-start",
    gap: spacing.xxs,
    paddingRight: spacing.xxs
  },
  allDayEntry: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingLeft: spacing.xxs
  },
  wideEntry: { paddingLeft: spacing.sm }
});
