import {
  getLocalMonth,
  getWorkLogDateRange,
  type WorkLogPeriod
} from "@chancery/shared";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Sun from "lucide-react-native/icons/sun";
import type { IconComponent } from "../../components/ui";
import { useFormatters } from "../../i18n";
import type { TileColor } from "../../styles";

export const PERIOD_TILES: Record<
  WorkLogPeriod["period"],
  { icon: IconComponent; color: TileColor }
> = {
  day: { icon: Sun, color: "amber" },
  week: { icon: CalendarRange, color: "blue" },
  month: { icon: CalendarDays, color: "violet" }
};

export function useFormatPeriod(): (value: WorkLogPeriod) => string {
  const { formatDateRange, formatDateWithWeekday, formatMonth } =
    useFormatters();
  return ({ period, date }) => {
    if (period === "day") return formatDateWithWeekday(date);
    if (period === "month") return formatMonth(getLocalMonth(date));
    const { firstDate, lastDate } = getWorkLogDateRange({ period, date });
    return formatDateRange(firstDate, lastDate);
  };
}
