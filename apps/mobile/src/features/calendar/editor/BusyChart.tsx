import type { Availability, TimeSpan } from "@chancery/shared";
import { minutesInHour } from "date-fns/constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
import { Text } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import { createStyles, spacing } from "../../../styles";
import { useUsers } from "../../directory";
import { clipToDay, type MinuteRange } from "../day-layout";

const MAX_ROW_COUNT = 8;
const NAME_WIDTH = 84;
const TICK_WIDTH = 20;
const TICK_MINUTES = 2 * minutesInHour;
const DAYTIME: MinuteRange = {
  startMinute: 8 * minutesInHour,
  endMinute: 20 * minutesInHour
};

interface BusyChartProps extends Pick<Availability, "people"> {
  day: TimeSpan;
  proposal: TimeSpan;
}

/** The daytime, widened to whole ticks that include `range`. */
function getChartRange(range: MinuteRange): MinuteRange {
  return {
    startMinute: Math.min(
      DAYTIME.startMinute,
      Math.floor(range.startMinute / TICK_MINUTES) * TICK_MINUTES
    ),
    endMinute: Math.max(
      DAYTIME.endMinute,
      Math.ceil(range.endMinute / TICK_MINUTES) * TICK_MINUTES
    )
  };
}

function listTickHours({ startMinute, endMinute }: MinuteRange): number[] {
  return Array.from(
    { length: (endMinute - startMinute) / TICK_MINUTES + 1 },
    (_, index) => (startMinute + index * TICK_MINUTES) / minutesInHour
  );
}

function getBarStyle(range: MinuteRange, chartRange: MinuteRange): ViewStyle {
  const percentPerMinute =
    100 / (chartRange.endMinute - chartRange.startMinute);
  return {
    left: `${(range.startMinute - chartRange.startMinute) * percentPerMinute}%`,
    width: `${(range.endMinute - range.startMinute) * percentPerMinute}%`
  };
}

/** If not everyone fits, those with a conflict come first. */
function selectShownPeople(
  people: Availability["people"]
): Availability["people"] {
  if (people.length <= MAX_ROW_COUNT) return people;
  return [
    ...people.filter(person => person.hasConflict),
    ...people.filter(person => !person.hasConflict)
  ].slice(0, MAX_ROW_COUNT);
}

export function BusyChart({
  people,
  day,
  proposal
}: BusyChartProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const session = useSession();
  const shownPeople = selectShownPeople(people);
  const usersById = useUsers(shownPeople.map(person => person.userId));
  const chartRange = getChartRange(clipToDay(proposal, day));
  const getSpanStyle = (span: TimeSpan): ViewStyle =>
    getBarStyle(clipToDay(span, day), chartRange);

  function describeBusyTimes(busyTimes: TimeSpan[]): string {
    if (busyTimes.length === 0) return t("calendar.free");
    return [
      t("calendar.busy"),
      ...busyTimes.map(
        ({ start, end }) => `${formatTime(start)} – ${formatTime(end)}`
      )
    ].join(", ");
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.ticks}>
        {listTickHours(chartRange).map(hour => (
          <Text
            key={hour}
            variant="micro"
            color="textSecondary"
            align="center"
            allowFontScaling={false}
            style={styles.tick}
          >
            {hour}
          </Text>
        ))}
      </View>
      {shownPeople.map(({ userId, busyTimes, hasConflict }) => (
        <View key={userId} style={styles.row}>
          <Text
            variant="captionStrong"
            color={hasConflict ? "warning" : "text"}
            numberOfLines={1}
            style={styles.name}
          >
            {userId === session.userId
              ? t("calendar.availability.you")
              : usersById.get(userId)?.name}
          </Text>
          <View
            accessible
            role="img"
            aria-label={describeBusyTimes(busyTimes)}
            style={styles.track}
          >
            {busyTimes.map((span, index) => (
              <View key={index} style={[styles.busy, getSpanStyle(span)]} />
            ))}
            <View
              style={[
                styles.proposal,
                hasConflict && styles.conflict,
                getSpanStyle(proposal)
              ]}
            />
          </View>
        </View>
      ))}
      {people.length > shownPeople.length && (
        <Text variant="caption" color="textSecondary">
          {t("common.moreCount", { count: people.length - shownPeople.length })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: spacing.xs },
  ticks: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginLeft: NAME_WIDTH - TICK_WIDTH / 2,
    marginRight: -TICK_WIDTH / 2
  },
  tick: { flexBasis: TICK_WIDTH, flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  name: { width: NAME_WIDTH, paddingRight: spacing.sm },
  track: {
    flex: 1,
    height: 24,
    borderRadius: spacing.xs,
    overflow: "hidden",
    backgroundColor: colors.fill
  },
  busy: {
    position: "absolute",
    top: 5,
    bottom: 5,
    minWidth: 2,
    borderRadius: spacing.xxs,
    backgroundColor: colors.controlOff
  },
  proposal: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderWidth: 2,
    borderRadius: spacing.xs,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint
  },
  conflict: { borderColor: colors.warning, backgroundColor: colors.warningTint }
}));
