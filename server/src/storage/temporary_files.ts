import { mkdir, mkdtemp, readdir, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { PRIVATE_DIRECTORY_MODE, statFileIfExists } from "./file_system";

// Longer than any upload, because another server may be using the same directory.
const STALE_AGE_MS = 24 * 60 * 60 * 1000;

/** Inside `dataDirectory`, so that moving a file into the disk store is an atomic rename. */
async function createTemporaryRoot(dataDirectory: string): Promise<string> {
  const root = resolve(dataDirectory, "tmp");
  await mkdir(root, { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
  return root;
}

/** Runs `action` with a new private directory, and deletes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  dataDirectory: string,
  action: (directory: string) => Promise<Result>
): Promise<Result> {
  const root = await createTemporaryRoot(dataDirectory);
  const directory = await mkdtemp(join(root, "task-"));
  try {
    return await action(directory);
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Deletes what a crashed server left behind. */
export async function deleteStaleTemporaryFiles(
  dataDirectory: string
): Promise<void> {
  const root = await createTemporaryRoot(dataDirectory);
  for (const name of await readdir(root)) {
    const path = join(root, name);
    const stats = await statFileIfExists(path);
    // File times come from the system clock, so the context's clock does not apply.
    if (stats && Date.now() - stats.mtimeMs > STALE_AGE_MS) {
      await rm(path, { recursive: true, force: true });
    }
  }
}
