import {
  addLocalDays,
  type AuditCategory,
  type AuditFilter
} from "@chancery/shared";
import { parseISO } from "date-fns/parseISO";

interface NamedRecord {
  id: string;
  name: string;
}

/** Both are `yyyy-MM-dd` in the phone's time zone, and inclusive. */
export interface AuditPeriod {
  firstDate: string;
  lastDate: string;
}

export interface AuditFilters {
  category?: AuditCategory;
  person?: NamedRecord;
  unit?: NamedRecord;
  period?: AuditPeriod;
}

export function buildAuditQuery({
  category,
  person,
  unit,
  period
}: AuditFilters): AuditFilter {
  return {
    category,
    userId: person?.id,
    unitId: unit?.id,
    from: period && parseISO(period.firstDate).toISOString(),
    to: period && parseISO(addLocalDays(period.lastDate, 1)).toISOString()
  };
}
