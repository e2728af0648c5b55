import type { Language } from "@chancery/shared";
import { createDateFormatters, type DateFormatters } from "./date-formatters";
import { useLanguage } from "./I18nProvider";
import {
  createNumberFormatters,
  type NumberFormatters
} from "./number-formatters";

export type Formatters = DateFormatters & NumberFormatters;

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function useFormatters(): Formatters {
  const language = useLanguage();
  return (formattersByLanguage[language] ??= {
    ...createDateFormatters(language),
    ...createNumberFormatters(language)
  });
}
