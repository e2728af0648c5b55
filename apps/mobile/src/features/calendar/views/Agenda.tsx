import type { CalendarEntry, TimeSpan } from "@chancery/shared";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState, StatusPill, Text } from "../../../components/ui";
import { joinParts, useFormatters } from "../../../i18n";
import { COMPACT_FONT_SCALE, radius, sizes, spacing } from "../../../styles";
import { coversWholeDay } from "../day-layout";
import { useEventText } from "../event-text";
import { EntryCard, getEntryLocation } from "./EntryCard";
import type { CalendarDay } from "./use-calendar-days";

interface AgendaProps {
  day: CalendarDay;
  onCreateEvent: () => void;
}

export function Agenda({ day, onCreateEvent }: AgendaProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  return (
    <View style={styles.agenda}>
      <View style={styles.row}>
        <Text role="heading" variant="sectionTitle">
          {formatRelativeDay(day.date)}
        </Text>
        {day.kind && (
          <StatusPill
            tone={day.kind === "holiday" ? "danger" : "neutral"}
            label={t(`calendar.dayKinds.${day.kind}`)}
          />
        )}
      </View>
      {day.entries.map((entry, index) => (
        <AgendaRow key={index} entry={entry} daySpan={day.span} />
      ))}
      {day.entries.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          message={t("calendar.emptyDay")}
          action={{ label: t("calendar.newEvent"), onPress: onCreateEvent }}
        />
      )}
    </View>
  );
}

function AgendaRow({
  entry,
  daySpan
}: {
  entry: CalendarEntry;
  daySpan: TimeSpan;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { getTitle, describeSpan } = useEventText();
  const startsEarlier = entry.start < daySpan.start;
  const endsLater = entry.end > daySpan.end;
  const isAllDay = coversWholeDay(entry, daySpan);
  const location = getEntryLocation(entry);
  const description = joinParts(location, describeSpan(entry));
  const details = startsEarlier || endsLater ? description : location;
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.times}>
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {isAllDay
            ? t("calendar.allDay")
            : formatTime(startsEarlier ? daySpan.start : entry.start)}
        </Text>
        {!isAllDay && (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {endsLater ? "24:00" : formatTime(entry.end)}
          </Text>
        )}
      </View>
      <EntryCard
        description={description}
        entry={entry}
        style={styles.card}
        contentStyle={styles.cardContent}
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {getTitle(entry)}
        </Text>
        {details ? (
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
      </EntryCard>
    </View>
  );
}

const styles = StyleSheet.create({
  agenda: { gap: spacing.sm, padding: spacing.gutter },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  times: { width: 50 },
  card: { flex: 1, borderRadius: radius.xs },
  cardContent: {
    minHeight: sizes.control,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm
  }
});
