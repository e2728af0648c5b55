import { BYTES_PER_MEGABYTE } from "../files";

export const MAX_DRIVE_FILE_BYTES = 2048 * BYTES_PER_MEGABYTE;
/** Counts the space's root folder and the item itself. */
export const MAX_DRIVE_PATH_LENGTH = 64;
export const MAX_DRIVE_GRANTS_PER_ITEM = 500;
export const MAX_DRIVE_TAG_COUNT = 10;
/** In Unicode code points. */
export const MAX_DRIVE_TAG_LENGTH = 20;
export const MAX_DRIVE_CATEGORY_COUNT = 20;
export const MAX_DRIVE_CATEGORY_VALUE_COUNT = 100;
export const MAX_DRIVE_ATTRIBUTE_LENGTH = 60;
export const DRIVE_TRASH_RETENTION_DAYS = 30;
