import { formatEventRecordId, type EventDetail } from "@chancery/shared";
import Bell from "lucide-react-native/icons/bell";
import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Banner,
  Icon,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Text,
  type IconComponent
} from "../../../components/ui";
import { useApiQuery, useSession } from "../../../hooks";
import { useFormatters } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { spacing } from "../../../styles";
import { useDismissNotification } from "../../notifications";
import { EventActions } from "../detail/EventActions";
import { ParticipantList } from "../detail/ParticipantList";
import { describeReminder, useEventText } from "../event-text";

export function EventDetailScreen({
  navigation,
  route
}: StackScreenProps<"EventDetail">): ReactNode {
  const { eventId, date, listedEvent } = route.params;
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useFormatters();
  const { userId } = useSession();
  const query = useApiQuery("getEvent", {
    params: { id: eventId },
    query: { date }
  });
  // A notification is about either the series or one occurrence.
  useDismissNotification({ category: "calendar", recordId: eventId }, query);
  useDismissNotification(
    { category: "calendar", recordId: formatEventRecordId({ eventId, date }) },
    query
  );
  const data =
    query.data ?? (query.error?.status === 404 ? undefined : listedEvent);
  return (
    <Screen
      isScrollable
      title={t("calendar.event")}
      onRefresh={query.refetch}
      actions={[
        data?.ownerId === userId && {
          icon: Pencil,
          label: t("calendar.editEvent"),
          onPress: () => navigation.navigate("EditEvent", { event: data })
        }
      ]}
    >
      <QueryView query={{ ...query, data }}>
        {event => (
          <>
            {date &&
            event.rrule !== "none" &&
            date !== event.occurrence.date ? (
              <Banner
                tone="warning"
                message={t("calendar.occurrenceMissing", {
                  date: formatDateWithWeekday(date)
                })}
              />
            ) : null}
            <EventHeading event={event} />
            <EventOptions event={event} />
            <ParticipantList event={event} />
            <EventActions event={event} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function EventHeading({ event }: { event: EventDetail }): ReactNode {
  const { describeSpan } = useEventText();
  return (
    <View style={styles.heading}>
      <Text selectable role="heading" variant="headline">
        {event.title}
      </Text>
      <HeadingLine icon={Clock} text={describeSpan(event.occurrence)} />
      {event.location ? (
        <HeadingLine icon={MapPin} text={event.location} />
      ) : null}
    </View>
  );
}

function HeadingLine({
  icon,
  text
}: {
  icon: IconComponent;
  text: string;
}): ReactNode {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color="accent" />
      <Text selectable variant="bodyStrong" style={styles.lineText}>
        {text}
      </Text>
    </View>
  );
}

function EventOptions({ event }: { event: EventDetail }): ReactNode {
  const { rrule, repeatUntil, reminderMin, visibility, occurrence } = event;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const rule = useEventText().describeRule(rrule, occurrence.start);
  return (
    <RowGroup>
      {rrule !== "none" && (
        <Row
          icon={Repeat}
          iconColor="blue"
          title={
            repeatUntil
              ? t("calendar.ruleUntil", { rule, date: formatDate(repeatUntil) })
              : rule
          }
        />
      )}
      <Row
        icon={Bell}
        iconColor="amber"
        title={describeReminder(t, reminderMin)}
      />
      <Row
        icon={Eye}
        iconColor="violet"
        title={t(`calendar.visibilities.${visibility}`)}
        subtitle={t(`calendar.visibilityHints.${visibility}`)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  line: { flexDirection: "row", gap: spacing.sm },
  lineText: { flex: 1 }
});
