import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/ui";
import { useSession } from "../../../hooks";
import {
  COMPACT_FONT_SCALE,
  radius,
  spacing,
  tones,
  typography,
  useTheme
} from "../../../styles";
import { getEntryTone } from "./EntryCard";
import type { CalendarDay } from "./use-calendar-days";

const MAX_DOT_COUNT = 4;

/** What `DayMarks` shows, for screen readers. */
export function describeDay(
  t: TFunction,
  { kind, entries }: CalendarDay
): string {
  return [
    kind && t(`calendar.dayKinds.${kind}`),
    entries.length > 0 && t("calendar.eventCount", { count: entries.length })
  ]
    .filter(Boolean)
    .join(", ");
}

/** Under a day's number: a word for a holiday or an extra working day, and a dot for each event. */
export function DayMarks({
  day: { kind, entries }
}: {
  day: CalendarDay;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { userId } = useSession();
  return (
    <View style={styles.marks}>
      {kind && (
        <Text
          variant="micro"
          color={kind === "holiday" ? "danger" : "textSecondary"}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t(`calendar.dayMarks.${kind}`)}
        </Text>
      )}
      {entries.slice(0, kind ? 1 : MAX_DOT_COUNT).map((entry, index) => {
        const { foreground } = tones[getEntryTone(entry, userId)];
        return (
          <View
            key={index}
            style={[styles.dot, { backgroundColor: colors[foreground] }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    minHeight: typography.micro.lineHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs
  },
  dot: { width: 5, height: 5, borderRadius: radius.full }
});
