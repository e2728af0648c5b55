import {
  isWorkingDay,
  type CalendarEntry,
  type TimeSpan,
  type WorkCalendar
} from "@chancery/shared";
import { useApiQuery, type ApiQuery } from "../../../hooks";
import { getDaySpan } from "../../../i18n";
import { listEntriesOfDay } from "../day-layout";
import { getMonthSpan } from "./periods";

export interface CalendarDay {
  date: string;
  span: TimeSpan;
  entries: CalendarEntry[];
  kind: "holiday" | "extraWorkday" | null;
  isDayOff: boolean;
}

interface CalendarDays {
  query: ApiQuery<"listEvents">;
  /** Accepts any date of a week that touches the month. */
  getDay: (date: string) => CalendarDay;
}

function getDayKind(
  calendar: WorkCalendar | undefined,
  date: string
): CalendarDay["kind"] {
  if (calendar?.holidays.includes(date)) return "holiday";
  return calendar?.extraWorkdays.includes(date) ? "extraWorkday" : null;
}

export function useCalendarDays(userId: string, month: string): CalendarDays {
  const { start: from, end: to } = getMonthSpan(month);
  const query = useApiQuery("listEvents", { query: { from, to, userId } });
  const { data: calendar } = useApiQuery("getUserWorkCalendar", {
    params: { id: userId }
  });

  function getDay(date: string): CalendarDay {
    const span = getDaySpan(date);
    return {
      date,
      span,
      entries: listEntriesOfDay(query.data?.items ?? [], span),
      kind: getDayKind(calendar, date),
      isDayOff: calendar !== undefined && !isWorkingDay(calendar, date)
    };
  }
  return { query, getDay };
}
