export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_ATTACHMENT_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_VOICE_CLIP_DURATION_MS = 60_000;
export const UNATTACHED_UPLOAD_RETENTION_DAYS = 7;
/** The HMAC-SHA-256 key of the proof that a client holds a file's bytes. It is public. */
export const UPLOAD_PROOF_KEY = "chancery-upload";
