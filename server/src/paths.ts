import { extname } from "node:path";
import { fileURLToPath } from "node:url";

// This module is at the root of src/ and is bundled into the root of dist/,
// so relative paths resolve in both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL("./db/migrations", import.meta.url)
);

export const DOCUMENT_WORKER_PATH = fileURLToPath(
  new URL(`./document_worker${extname(import.meta.url)}`, import.meta.url)
);
