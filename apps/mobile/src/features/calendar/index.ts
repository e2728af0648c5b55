export * from "./calendar-actions";
export * from "./reminders/EventReminders";
export * from "./use-next-event-summary";
export * from "./views/use-current-minute";
