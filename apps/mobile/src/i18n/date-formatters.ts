import { translations, type Language } from "@chancery/shared";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { enGB } from "date-fns/locale/en-GB";
import { zhCN } from "date-fns/locale/zh-CN";
import { parseISO } from "date-fns/parseISO";

/** An instant is shown in the phone's time zone. ISO text without an offset is shown as written. */
export type DateInput = Date | string;
type DateFormatter = (value: DateInput) => string;

/** Apart from `formatFullDate` and `formatMonth`, these omit the current year. */
export interface DateFormatters {
  /** 09:05 */
  formatTime: DateFormatter;
  /** 5 Mar */
  formatDate: DateFormatter;
  /** 5 Mar 2027 */
  formatFullDate: DateFormatter;
  /** Fri 5 Mar */
  formatDateWithWeekday: DateFormatter;
  /** 5 Mar 09:05 */
  formatDateTime: DateFormatter;
  /** 5 Mar – 7 Mar, or 5 Mar if both `yyyy-MM-dd` dates are equal */
  formatDateRange: (firstDate: string, lastDate: string) => string;
  /** March 2027 */
  formatMonth: DateFormatter;
  /** Fri */
  formatWeekday: DateFormatter;
  /** Today, Yesterday, Tomorrow, or Fri 5 Mar */
  formatRelativeDay: DateFormatter;
  /** For list rows: 09:05, Yesterday, Fri, or 5 Mar */
  formatListTime: DateFormatter;
}

const LOCALES = { en: enGB, "zh-CN": zhCN };

const PATTERNS = {
  en: {
    date: "d MMM",
    fullDate: "d MMM yyyy",
    dateWithWeekday: "EEE d MMM",
    fullDateWithWeekday: "EEE d MMM yyyy",
    month: "MMMM yyyy"
  },
  "zh-CN": {
    date: "M月d日",
    fullDate: "yyyy年M月d日",
    dateWithWeekday: "M月d日 EEE",
    fullDateWithWeekday: "yyyy年M月d日 EEE",
    month: "yyyy年M月"
  }
};

function parseDate(value: DateInput): Date {
  return typeof value === "string" ? parseISO(value) : value;
}

function countDaysAgo(value: DateInput): number {
  return differenceInCalendarDays(new Date(), parseDate(value));
}

export function createDateFormatters(language: Language): DateFormatters {
  const patterns = PATTERNS[language];
  const { today, yesterday, tomorrow } = translations[language].common;
  const dayNamesByDaysAgo = new Map([
    [-1, tomorrow],
    [0, today],
    [1, yesterday]
  ]);

  function createFormatter(
    pattern: string,
    otherYearPattern = pattern
  ): DateFormatter {
    return value => {
      const date = parseDate(value);
      return format(date, isThisYear(date) ? pattern : otherYearPattern, {
        locale: LOCALES[language]
      });
    };
  }

  const formatTime = createFormatter("HH:mm");
  const formatWeekday = createFormatter("EEE");
  const formatDate = createFormatter(patterns.date, patterns.fullDate);
  const formatDateWithWeekday = createFormatter(
    patterns.dateWithWeekday,
    patterns.fullDateWithWeekday
  );

  return {
    formatTime,
    formatWeekday,
    formatDate,
    formatDateWithWeekday,
    formatFullDate: createFormatter(patterns.fullDate),
    formatMonth: createFormatter(patterns.month),
    formatDateTime: value => `${formatDate(value)} ${formatTime(value)}`,
    formatDateRange: (firstDate, lastDate) =>
      firstDate === lastDate
        ? formatDate(firstDate)
        : `${formatDate(firstDate)} – ${formatDate(lastDate)}`,
    formatRelativeDay: value =>
      dayNamesByDaysAgo.get(countDaysAgo(value)) ??
      formatDateWithWeekday(value),
    formatListTime: value => {
      const daysAgo = countDaysAgo(value);
      if (daysAgo === 0) return formatTime(value);
      if (daysAgo === 1) return yesterday;
      return daysAgo > 1 && daysAgo < 7
        ? formatWeekday(value)
        : formatDate(value);
    }
  };
}
