import {
  formatAuditDetails,
  translations,
  type Language,
  type StaffImportChange,
  type StaffImportError,
  type StaffImportResult
} from "@chancery/shared";
import type { TFunction } from "i18next";
import { translateFieldError } from "../../i18n";

const SAMPLE_NAME_COUNT = 3;
const NON_ASCII_CHARACTER = /[^ -~]/;

export type PreviewTab = "errors" | "additions" | "updates" | "units";

export interface PreviewRow {
  rowNumber?: number;
  title: string;
  lines: string[];
}

/** The tabs that have rows, with their complete counts. */
export function listPreviewTabs(
  result: StaffImportResult
): { value: PreviewTab; count: number }[] {
  const tabs = [
    { value: "errors", count: result.errorCount },
    { value: "additions", count: result.created },
    { value: "updates", count: result.updated },
    { value: "units", count: result.newUnitPaths.length }
  ] as const;
  return tabs.filter(tab => tab.count > 0);
}

/** Prefers names outside ASCII, since only those reveal a wrong encoding. */
export function listSampleNames({
  additions,
  updates
}: StaffImportResult): string[] {
  const names = [...additions, ...updates].map(change => change.name);
  const nonAsciiNames = names.filter(name => NON_ASCII_CHARACTER.test(name));
  return [...new Set([...nonAsciiNames, ...names])].slice(0, SAMPLE_NAME_COUNT);
}

function describeError(
  t: TFunction,
  { row, field, value, code }: StaffImportError
): PreviewRow {
  const label = field ? t(`admin.fields.${field}`) : t("staffImport.wholeRow");
  return {
    rowNumber: row,
    title: value ? t("audit.detailLine", { label, text: value }) : label,
    lines: [translateFieldError(t, code)]
  };
}

function describeChange(
  t: TFunction,
  language: Language,
  { row, name, workId, details }: StaffImportChange
): PreviewRow {
  return {
    rowNumber: row,
    title: `${name} · ${workId}`,
    lines: formatAuditDetails(details, translations[language]).map(line =>
      t("audit.detailLine", { ...line })
    )
  };
}

export function buildPreviewRows(
  t: TFunction,
  language: Language,
  result: StaffImportResult,
  tab: PreviewTab
): PreviewRow[] {
  if (tab === "errors") {
    return result.errors.map(error => describeError(t, error));
  }
  if (tab === "units") {
    return result.newUnitPaths.map(title => ({ title, lines: [] }));
  }
  return result[tab].map(change => describeChange(t, language, change));
}
