import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import {
  getFileKind,
  THUMBNAIL_EDGE_PIXELS,
  type ThumbnailSize
} from "@chancery/shared";
import { createBufferResponse, type BinaryResponse } from "../../binary_body";
import type { ServerContext } from "../../context";
import type { BlobKey } from "../../storage/blob_store";
import { storeDerivedFile, type StoredFile } from "../files/blobs";
import { createPreviewError, rethrowAsPreviewError } from "./preview_errors";
import { assertProcessableSize, runWithLocalCopy } from "./worker_files";

const CONTENT_TYPE = "image/webp";

async function createThumbnail(
  context: ServerContext,
  file: StoredFile,
  key: BlobKey,
  edgePixels: number
): Promise<Buffer> {
  assertProcessableSize(file.size);
  const original: BlobKey = { ...key, variant: "original" };
  return context.converter.renderPool.runWithWorker(worker =>
    runWithLocalCopy(context, original, async (sourcePath, directory) => {
      const thumbnail = await worker.runTask("renderThumbnail", {
        sourcePath,
        edgePixels
      });
      const thumbnailPath = join(directory, "thumbnail");
      await writeFile(thumbnailPath, thumbnail);
      await storeDerivedFile(context, key, thumbnailPath);
      return thumbnail;
    })
  );
}

/** A picture's thumbnail, made on first use. It has no watermark, so it needs the right to download. */
export async function getThumbnail(
  context: ServerContext,
  file: StoredFile,
  size: ThumbnailSize
): Promise<BinaryResponse> {
  if (getFileKind(file.name) !== "image") {
    throw createPreviewError("unsupported");
  }
  const key: BlobKey = { sha256: file.sha256, variant: `thumbnail-${size}` };
  const storedSize = await context.blobStore.getSize(key);
  if (storedSize !== null) {
    return {
      contentType: CONTENT_TYPE,
      size: storedSize,
      openStream: range => context.blobStore.openStream(key, range)
    };
  }
  const thumbnail = await createThumbnail(
    context,
    file,
    key,
    THUMBNAIL_EDGE_PIXELS[size]
  ).catch(rethrowAsPreviewError);
  return createBufferResponse(thumbnail, CONTENT_TYPE);
}
