import type { Translation } from "../locales";
import type { AuditDetails } from "./schemas";

type DetailValue = AuditDetails[string];

interface AuditDetailLine {
  label: string;
  text: string;
}

/** `role` yields `previousRole`. */
export function getPreviousValueKey(key: string): string {
  return `previous${key.charAt(0).toUpperCase()}${key.slice(1)}`;
}

/** The translated values of the details that hold an enum or a list of them, by detail key. */
function getValueLabels({
  admin,
  approvals,
  drive
}: Translation): Record<string, Record<string, string>> {
  const flagNames = Object.fromEntries(
    Object.entries(drive.flags).map(([flag, { name }]) => [flag, name])
  );
  return {
    role: admin.roles,
    status: admin.states,
    type: approvals.types,
    kind: approvals.leave.kinds,
    rights: { ...flagNames, none: drive.sharing.noAccess }
  };
}

function formatValue(
  key: string,
  value: DetailValue,
  translation: Translation
): string {
  const { none, yes, no } = translation.audit;
  if (value === null || value === "") return none;
  if (typeof value === "boolean") return value ? yes : no;
  const labels = getValueLabels(translation)[key];
  return String(value)
    .split(", ")
    .map(part => labels?.[part] ?? part)
    .join(", ");
}

/** One line for each detail; a change reads `old → new`. The app and the export share it. */
export function formatAuditDetails(
  details: AuditDetails,
  translation: Translation
): AuditDetailLine[] {
  const labels: Record<string, string> = {
    ...translation.admin.fields,
    ...translation.audit.details
  };
  const previousValueKeys = Object.keys(details).map(getPreviousValueKey);
  return Object.entries(details)
    .filter(([key]) => !previousValueKeys.includes(key))
    .map(([key, value]) => {
      const previousValue = details[getPreviousValueKey(key)];
      const values =
        previousValue === undefined ? [value] : [previousValue, value];
      return {
        label: labels[key] ?? key,
        text: values
          .map(item => formatValue(key, item, translation))
          .join(" → ")
      };
    });
}
