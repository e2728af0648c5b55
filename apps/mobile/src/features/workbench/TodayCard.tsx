import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ClockCheck from "lucide-react-native/icons/clock-check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  BrandMark,
  Icon,
  Text,
  Touchable,
  type IconComponent
} from "../../components/ui";
import { useFormatters } from "../../i18n";
import { brandColors, radius, sizes, spacing } from "../../styles";
import { useAttendanceSummary } from "../attendance";
import { useCurrentMinute, useNextEventSummary } from "../calendar";
import { useUnitTree } from "../directory";
import type { TodaySummary } from "./today-summary";

const WATERMARK_SIZE = 132;

/** Both rows are always shown, so the tiles below do not move when data arrives. */
export function TodayCard(): ReactNode {
  const { formatDateWithWeekday } = useFormatters();
  const now = useCurrentMinute();
  const rootUnit = useUnitTree().data?.listChildren(null)[0];
  const attendance = useAttendanceSummary(now);
  const nextEvent = useNextEventSummary(now);
  return (
    <View style={styles.card}>
      <View style={styles.watermark}>
        <BrandMark size={WATERMARK_SIZE} />
      </View>
      <View style={styles.heading}>
        <Text variant="captionStrong" color="onAccent" numberOfLines={1}>
          {rootUnit?.name ?? " "}
        </Text>
        <Text role="heading" variant="headline" color="onAccent">
          {formatDateWithWeekday(now)}
        </Text>
      </View>
      <SummaryRow icon={ClockCheck} {...attendance} />
      <SummaryRow icon={CalendarDays} {...nextEvent} />
    </View>
  );
}

function SummaryRow({
  icon,
  title,
  subtitle,
  onPress
}: TodaySummary & { icon: IconComponent }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon icon={icon} size={sizes.iconLarge} color="onAccent" />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onAccent" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="footnote" color="onAccent" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={sizes.iconSmall} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.xl,
    overflow: "hidden",
    backgroundColor: brandColors.deep
  },
  watermark: {
    position: "absolute",
    top: -spacing.xl,
    right: -spacing.lg,
    opacity: 0.16
  },
  heading: { padding: spacing.sm, paddingBottom: spacing.xs },
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.xl - spacing.sm,
    backgroundColor: brandColors.primary
  },
  texts: { flex: 1 }
});
