export type { Preferences } from "./preferences-store";
export * from "./PreferencesProvider";
