import type { Language } from "@chancery/shared";

export interface NumberFormatters {
  /** 1,234.5 */
  formatNumber: (value: number) => string;
  /** 1,234.50, from an amount in major units. */
  formatMoney: (amount: number) => string;
  /** 1.5 MB, where 1 KB is 1,024 bytes. */
  formatFileSize: (byteCount: number) => string;
  /** 1:05 */
  formatDuration: (durationMs: number) => string;
}

const SIZE_UNITS = ["B", "KB", "MB", "GB", "TB"];
const SIZE_UNIT_FACTOR = 1024;

function formatFileSize(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (
    Math.round(value) >= SIZE_UNIT_FACTOR &&
    unitIndex < SIZE_UNITS.length - 1
  ) {
    value /= SIZE_UNIT_FACTOR;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${SIZE_UNITS[unitIndex]}`;
}

function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function createNumberFormatters(language: Language): NumberFormatters {
  const numberFormat = new Intl.NumberFormat(language);
  const moneyFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2
  });
  return {
    formatNumber: value => numberFormat.format(value),
    formatMoney: amount => moneyFormat.format(amount),
    formatFileSize,
    formatDuration
  };
}
