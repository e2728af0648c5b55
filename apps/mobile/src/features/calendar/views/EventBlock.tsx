import type { CalendarEntry } from "@chancery/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../../../components/ui";
import { joinParts, useFormatters } from "../../../i18n";
import { COMPACT_FONT_SCALE, spacing, typography } from "../../../styles";
import type { Block } from "../day-layout";
import { useEventText } from "../event-text";
import { EntryCard, getEntryLocation } from "./EntryCard";
import { MINUTE_HEIGHT } from "./grid-metrics";
import { NarrowTitle } from "./NarrowTitle";

const GAP = spacing.xxs;
const MIN_WIDTH_FOR_DETAILS = 80;
const MIN_WIDTH_FOR_WRAPPING = 32;

interface EventBlockProps {
  block: Block<CalendarEntry>;
  dayWidth: number;
}

export function EventBlock({ block, dayWidth }: EventBlockProps): ReactNode {
  const { entry, startMinute, endMinute } = block;
  const { getTitle } = useEventText();
  const { formatDateWithWeekday, formatTime } = useFormatters();
  const columnWidth = (dayWidth - GAP) / block.columnCount;
  const frame = {
    top: startMinute * MINUTE_HEIGHT + GAP / 2,
    height: (endMinute - startMinute) * MINUTE_HEIGHT - GAP,
    left: block.columnIndex * columnWidth + GAP / 2,
    width: Math.max(block.columnSpan * columnWidth - GAP / 2, GAP)
  };
  const isNarrow = frame.width < MIN_WIDTH_FOR_DETAILS;
  const variant = isNarrow ? "micro" : "captionStrong";
  const lineCount =
    frame.width < MIN_WIDTH_FOR_WRAPPING
      ? 1
      : Math.floor(
          (frame.height - spacing.sm) / typography[variant].lineHeight
        );
  const hasDetails = !isNarrow && lineCount > 1;
  const details = joinParts(
    `${formatTime(entry.start)} – ${formatTime(entry.end)}`,
    getEntryLocation(entry)
  );

  return (
    <EntryCard
      entry={entry}
      description={
        hasDetails
          ? `${details}, ${formatDateWithWeekday(entry.start)}`
          : undefined
      }
      style={[styles.block, frame]}
      contentStyle={isNarrow ? styles.narrowContent : styles.content}
    >
      {isNarrow ? (
        <NarrowTitle title={getTitle(entry)} lineCount={lineCount} />
      ) : (
        <Text
          variant={variant}
          numberOfLines={hasDetails ? lineCount - 1 : lineCount}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {getTitle(entry)}
        </Text>
      )}
      {hasDetails && (
        <Text
          variant="footnote"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {details}
        </Text>
      )}
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  block: { position: "absolute" },
  content: { paddingHorizontal: spacing.sm, paddingVertical: 5 },
  narrowContent: {
    borderLeftWidth: 2,
    paddingLeft: spacing.xxs,
    paddingVertical: spacing.xxs
  }
});
