export type { DateInput } from "./date-formatters";
export * from "./error-messages";
export * from "./formatters";
export * from "./I18nProvider";
export * from "./local-dates";
export * from "./text";
