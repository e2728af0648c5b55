import { BYTES_PER_MEGABYTE } from "../files";

export const MAX_AVATAR_BYTES = 10 * BYTES_PER_MEGABYTE;
