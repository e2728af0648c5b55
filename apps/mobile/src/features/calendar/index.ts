export * from "./calendar-actions";
export * from "./reminders/EventReminders";
