import {
  addLocalDays,
  getFirstDateOfWeek,
  getLastDateOfMonth,
  getLocalMonth
} from "../core";
import type { WorkLogContent } from "./schemas";

export type WorkLogPeriod = Pick<WorkLogContent, "period" | "date">;

/** Both ends are inclusive. A week runs from Monday to Sunday. */
export function getWorkLogDateRange({ period, date }: WorkLogPeriod): {
  firstDate: string;
  lastDate: string;
} {
  switch (period) {
    case "day":
      return { firstDate: date, lastDate: date };
    case "week": {
      const firstDate = getFirstDateOfWeek(date);
      return { firstDate, lastDate: addLocalDays(firstDate, 6) };
    }
    case "month": {
      const month = getLocalMonth(date);
      return { firstDate: `${month}-01`, lastDate: getLastDateOfMonth(month) };
    }
  }
}
