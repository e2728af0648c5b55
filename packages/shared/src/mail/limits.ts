import { BYTES_PER_MEGABYTE } from "../files";

/** For each of To and Cc. */
export const MAX_MAIL_RECIPIENTS = 1000;
export const MAX_MAIL_SUBJECT_LENGTH = 500;
export const MAX_MAIL_BODY_LENGTH = 100_000;
export const MAX_MAIL_ATTACHMENTS = 30;
/** For each file. */
export const MAX_MAIL_ATTACHMENT_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_MAILS_PER_CHANGE = 20_000;
