import { join } from "node:path";
import type { ServerContext } from "../../context";
import { DocumentError } from "../../converter/document_error";
import { MAX_DOCUMENT_BYTES } from "../../converter/limits";
import type { BlobKey } from "../../storage/blob_store";
import { runInTemporaryDirectory } from "../../storage/temporary_files";

export function assertProcessableSize(size: number): void {
  if (size === 0) throw new DocumentError("empty");
  if (size > MAX_DOCUMENT_BYTES) throw new DocumentError("too_large");
}

/** Workers have no access to the store, so they read a temporary copy at `path` inside `directory`. */
export function runWithLocalCopy<Result>(
  { settings, blobStore }: ServerContext,
  key: BlobKey,
  action: (path: string, directory: string) => Promise<Result>
): Promise<Result> {
  return runInTemporaryDirectory(settings.DATA_DIR, async directory => {
    const path = join(directory, "source");
    await blobStore.copyToFile(key, path);
    return action(path, directory);
  });
}
