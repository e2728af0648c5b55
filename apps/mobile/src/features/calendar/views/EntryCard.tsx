import {
  hasEventDetails,
  type CalendarEntry,
  type EventOccurrence
} from "@chancery/shared";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Touchable } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { createStyles, tones, useTheme, type Tone } from "../../../styles";
import { useEventText } from "../event-text";

interface EntryCardProps {
  entry: CalendarEntry;
  /** Follows the title in the accessible name, and starts with any text shown under it. Defaults to the time. */
  description?: string;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function getEntryTone(entry: CalendarEntry, userId: string): Tone {
  if (!hasEventDetails(entry)) return "neutral";
  if (entry.visibility === "private") return "warning";
  return entry.ownerId === userId ? "success" : "info";
}

export function getEntryLocation(entry: CalendarEntry): string {
  return hasEventDetails(entry) ? entry.location : "";
}

/** The tinted frame of an entry in every view. It opens the event unless the entry is only "Busy". */
export function EntryCard({
  entry,
  description,
  style,
  contentStyle,
  children
}: EntryCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { getTitle, describeSpan } = useEventText();
  const { foreground, background } =
    tones[getEntryTone(entry, useSession().userId)];
  const tint = {
    backgroundColor: colors[background],
    borderLeftColor: colors[foreground]
  };
  const frameProps = {
    "aria-label": `${getTitle(entry)}, ${description ?? describeSpan(entry)}`,
    style: [styles.frame, style],
    children: (
      <View style={[styles.content, tint, contentStyle]}>{children}</View>
    )
  };

  function openEvent({ date, ...event }: EventOccurrence): void {
    const occurrence = { date, start: event.start, end: event.end };
    navigation.navigate("EventDetail", {
      eventId: event.id,
      date,
      listedEvent: { ...event, occurrence }
    });
  }

  if (!hasEventDetails(entry)) {
    return <View accessible role="group" {...frameProps} />;
  }
  return <Touchable onPress={() => openEvent(entry)} {...frameProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  // Opaque, so that grid lines do not show through the tint.
  frame: { borderRadius: 6, overflow: "hidden", backgroundColor: colors.page },
  content: { flexGrow: 1, borderLeftWidth: 3 }
}));
