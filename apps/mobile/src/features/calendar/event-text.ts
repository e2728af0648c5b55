import {
  hasEventDetails,
  MINUTES_PER_DAY,
  type CalendarEntry,
  type RepeatRule,
  type TimeSpan
} from "@chancery/shared";
import { minutesInHour } from "date-fns/constants";
import { isSameDay } from "date-fns/isSameDay";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n";

interface EventText {
  getTitle: (entry: CalendarEntry) => string;
  /** Fri 5 Mar 09:00 – 10:00 */
  describeSpan: (span: TimeSpan) => string;
  describeRule: (rule: RepeatRule, start: string) => string;
}

export function describeReminder(t: TFunction, minutes: number | null): string {
  if (minutes === null) return t("calendar.reminders.none");
  if (minutes === 0) return t("calendar.reminders.atStart");
  if (minutes % MINUTES_PER_DAY === 0) {
    return t("calendar.reminders.days", { count: minutes / MINUTES_PER_DAY });
  }
  if (minutes % minutesInHour === 0) {
    return t("calendar.reminders.hours", { count: minutes / minutesInHour });
  }
  return t("calendar.reminders.minutes", { count: minutes });
}

export function useEventText(): EventText {
  const { t } = useTranslation();
  const { formatDateWithWeekday, formatTime, formatWeekday } = useFormatters();
  const formatInstant = (instant: string): string =>
    `${formatDateWithWeekday(instant)} ${formatTime(instant)}`;
  return {
    getTitle: entry =>
      hasEventDetails(entry) ? entry.title : t("calendar.busy"),
    describeSpan: ({ start, end }) =>
      `${formatInstant(start)} – ${isSameDay(start, end) ? formatTime(end) : formatInstant(end)}`,
    describeRule: (rule, start) =>
      t(`calendar.rules.${rule}`, { weekday: formatWeekday(start) })
  };
}
