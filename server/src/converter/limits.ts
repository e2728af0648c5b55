// Importing this from @chancery/shared would make each worker build every API schema when it starts.
const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_DOCUMENT_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_TEXT_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 500 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_PIXELS = 250_000_000;
export const MAX_PAGE_COUNT = 20_000;
export const MAX_INDEXED_CHARACTERS = 5_000_000;
export const MAX_RENDERED_PIXELS = 12_000_000;
export const MAX_RENDERED_HEIGHT_PIXELS = 16_000;

export const WORKER_HEAP_MEGABYTES = 1024;
export const WORKER_WASM_MEGABYTES = 1024;
export const LIBREOFFICE_MEMORY_MEGABYTES = 2048;

export const LIBREOFFICE_CPU_SECONDS = 90;
/** Allows for two LibreOffice runs. */
export const CONVERSION_TIMEOUT_MS = 240_000;
export const RENDER_TIMEOUT_MS = 30_000;
