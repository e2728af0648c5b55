import { getLocalMonth, hasEventDetails } from "@chancery/shared";
import { isSameDay } from "date-fns/isSameDay";
import { useTranslation } from "react-i18next";
import { useSession } from "../../hooks";
import { joinParts, toLocalDate, useFormatters } from "../../i18n";
import { useAppNavigation } from "../../navigation";
import type { TodaySummary } from "../workbench";
import { useEventText } from "./event-text";
import { useCalendarDays } from "./views/use-calendar-days";

/** Today's first event that has not ended. An event of several days is shown only when no other is left. */
export function useNextEventSummary(now: Date): TodaySummary {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { describeSpan } = useEventText();
  const navigation = useAppNavigation();
  const today = toLocalDate(now);
  const { query, getDay } = useCalendarDays(
    useSession().userId,
    getLocalMonth(today)
  );
  const remainingEvents = getDay(today)
    .entries.filter(hasEventDetails)
    .filter(({ end }) => end > now.toISOString());
  const singleDayEvent = remainingEvents.find(({ start, end }) =>
    isSameDay(start, end)
  );
  const event = singleDayEvent ?? remainingEvents[0];

  if (!event) {
    return {
      title: t(
        query.data ? "calendar.summary.noneLeft" : "calendar.summary.title"
      ),
      subtitle: t(
        query.data ? "calendar.summary.seeOtherDays" : "workbench.tapToCheck"
      ),
      onPress: () => navigation.navigate("Calendar")
    };
  }

  const time = singleDayEvent
    ? `${formatTime(event.start)}–${formatTime(event.end)}`
    : describeSpan(event);
  return {
    title: event.title,
    subtitle: joinParts(time, event.location),
    onPress: () =>
      navigation.navigate("EventDetail", {
        eventId: event.id,
        date: event.date
      })
  };
}
