import type { Translation } from "../locales";
import type { AuditDetails } from "./schemas";

type AuditText = Translation["audit"];
type DetailValue = AuditDetails[string];

export interface AuditDetailLine {
  label: string;
  text: string;
}

/** `role` yields `previousRole`. */
export function getPreviousValueKey(key: string): string {
  return `previous${key.charAt(0).toUpperCase()}${key.slice(1)}`;
}

function formatValue(key: string, value: DetailValue, text: AuditText): string {
  if (value === null || value === "") return text.none;
  if (typeof value === "boolean") return value ? text.yes : text.no;
  const labelsByKey: Record<string, Record<string, string>> = text.values;
  return labelsByKey[key]?.[value] ?? String(value);
}

/** One line for each detail; a change reads `old → new`. The app and the export share it. */
export function formatAuditDetails(
  details: AuditDetails,
  text: AuditText
): AuditDetailLine[] {
  const labels: Record<string, string> = text.details;
  const previousValueKeys = Object.keys(details).map(getPreviousValueKey);
  return Object.entries(details)
    .filter(([key]) => !previousValueKeys.includes(key))
    .map(([key, value]) => {
      const previousValue = details[getPreviousValueKey(key)];
      const values =
        previousValue === undefined ? [value] : [previousValue, value];
      return {
        label: labels[key] ?? key,
        text: values.map(item => formatValue(key, item, text)).join(" → ")
      };
    });
}
