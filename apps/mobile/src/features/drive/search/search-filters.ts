import type { DriveSearchQuery } from "@chancery/shared";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { getDaySpan } from "../../../i18n";

type FilterQuery = Omit<DriveSearchQuery, "q" | "cursor" | "limit">;

export interface SearchFilter {
  /** The text of its chip. */
  label: string;
  query: FilterQuery;
}

export type FilterName = "folder" | "kind" | "date" | "tag" | "attribute";
export type SearchFilters = Partial<Record<FilterName, SearchFilter>>;

export function mergeFilterQueries(filters: SearchFilters): FilterQuery {
  return Object.values(filters).reduce<FilterQuery>(
    (query, filter) => ({ ...query, ...filter?.query }),
    {}
  );
}

/** Today and the days before it, in the phone's time zone. */
export function buildRecentDaysQuery(dayCount: number): FilterQuery {
  return {
    updatedFrom: startOfDay(subDays(new Date(), dayCount - 1)).toISOString()
  };
}

/** Both `yyyy-MM-dd` dates are inclusive, in the phone's time zone. */
export function buildDateRangeQuery(from: string, to: string): FilterQuery {
  const { start, end } = getDaySpan(from, to);
  return { updatedFrom: start, updatedTo: end };
}
