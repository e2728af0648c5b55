import type { AuditCategory, AuditFilter } from "@chancery/shared";
import { getDaySpan } from "../../i18n";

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
  const span = period && getDaySpan(period.firstDate, period.lastDate);
  return {
    category,
    userId: person?.id,
    unitId: unit?.id,
    from: span?.start,
    to: span?.end
  };
}
