import type { JsonStore } from "@chancery/client";
import { BYTES_PER_MEGABYTE } from "@chancery/shared";
import type { PrivateFiles } from "../../platform";

export const MAX_CACHE_BYTES = 500 * BYTES_PER_MEGABYTE;
// A newer file may be on screen, or in an open form that has no draft.
const MIN_EVICTION_AGE_MS = 60 * 60 * 1000;
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Every id that a draft or a queued item mentions, whatever the shape of its value. */
function listUnsentIds(unsentStore: JsonStore): Set<string> {
  const values = unsentStore.listKeys().map(key => unsentStore.readValue(key));
  return new Set(JSON.stringify(values).match(UUID_PATTERN));
}

/** Deletes the oldest files until the rest fit in MAX_CACHE_BYTES. Unsent files are neither counted nor deleted. */
export async function pruneFiles(
  files: PrivateFiles,
  unsentStore: JsonStore
): Promise<void> {
  const storedFiles = await files.listFiles();
  // The store of an ended session reads as empty, which would expose its unsent files.
  if (unsentStore.isClosed) return;
  const unsentIds = listUnsentIds(unsentStore);
  const newestFirst = storedFiles
    .filter(file => !unsentIds.has(file.id))
    .sort((first, second) => second.modifiedAt - first.modifiedAt);

  let keptBytes = 0;
  for (const file of newestFirst) {
    if (keptBytes + file.size <= MAX_CACHE_BYTES) {
      keptBytes += file.size;
    } else if (Date.now() - file.modifiedAt > MIN_EVICTION_AGE_MS) {
      await files.deleteFile(file);
    }
  }
}
