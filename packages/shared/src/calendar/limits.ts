export const MAX_EVENT_TITLE_LENGTH = 200;
export const MAX_EVENT_LOCATION_LENGTH = 500;
export const MAX_EVENT_ATTENDEES = 500;
export const MAX_EVENT_EXCEPTIONS = 5000;
export const MAX_REMINDER_MINUTES = 4 * 7 * 24 * 60;
export const DEFAULT_REMINDER_MINUTES = 15;

/** By repeat rule. An occurrence may not outlast the interval to the next one. */
export const MAX_EVENT_DAYS = { none: 366, daily: 1, weekly: 7, monthly: 28 };

/** The limits of one request for events. */
export const MAX_EVENT_RANGE_DAYS = 5 * 366;
export const MAX_LISTED_OCCURRENCES = 20_000;
