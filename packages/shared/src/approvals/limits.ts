export const MAX_MONEY_AMOUNT = 1_000_000;
export const MAX_EXPENSE_ITEMS = 50;
export const MAX_REQUEST_ATTACHMENTS = 20;
export const MAX_REQUEST_LINE_LENGTH = 200;
export const MAX_REQUEST_TEXT_LENGTH = 2000;
/** Calendar days from the first day of a leave or trip through its last. */
export const MAX_REQUEST_SPAN_DAYS = 366;
export const MAX_APPROVAL_STEPS = 20;
export const MAX_OPINION_VOICE_LEVELS = 64;
