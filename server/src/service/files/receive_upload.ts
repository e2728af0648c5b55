import { createHash, createHmac } from "node:crypto";
import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import {
  ApiError,
  BYTES_PER_MEGABYTE,
  UPLOAD_PROOF_KEY
} from "@chancery/shared";
import type { BinaryRequest } from "../../binary_body";
import { hasErrorCode } from "../../error_code";
import type { BlobDigests } from "../../repository/files/blobs";

export function assertFileSize(size: number, maxBytes: number): void {
  if (size <= maxBytes) return;
  throw new ApiError(
    413,
    "file_too_large",
    `The file exceeds the limit of ${maxBytes} bytes`,
    { params: { megabytes: Math.floor(maxBytes / BYTES_PER_MEGABYTE) } }
  );
}

/** Maps the failures that an upload can expect to refusals, and returns any other error unchanged. */
export function convertUploadError(error: unknown): unknown {
  if (hasErrorCode(error, "ENOSPC", "EDQUOT")) {
    return new ApiError(507, "storage_full", "The file store has no space");
  }
  if (hasErrorCode(error, "ECONNRESET", "ERR_STREAM_PREMATURE_CLOSE")) {
    return new ApiError(
      408,
      "upload_incomplete",
      "The connection closed before the upload was complete"
    );
  }
  return error;
}

/** Streams `body` to `path`, and computes its hash and proof in the same pass. */
export async function receiveUpload(
  { stream, declaredSize }: BinaryRequest,
  path: string,
  maxBytes: number
): Promise<BlobDigests> {
  const hash = createHash("sha256");
  const hmac = createHmac("sha256", UPLOAD_PROOF_KEY);
  let size = 0;

  async function* readChunks(): AsyncGenerator<Buffer> {
    // Destroying the request would reset the connection before the client has read the refusal.
    const chunks = stream.iterator({ destroyOnReturn: false });
    try {
      for await (const chunk of chunks as AsyncIterable<Buffer>) {
        size += chunk.length;
        assertFileSize(size, maxBytes);
        hash.update(chunk);
        hmac.update(chunk);
        yield chunk;
      }
    } finally {
      // Phones read the response only after sending the whole body, so the rest is discarded.
      stream.resume();
    }
  }

  assertFileSize(declaredSize ?? 0, maxBytes);
  // Flushing here keeps the slow fsync of a large file outside the caller's transaction.
  await pipeline(readChunks(), createWriteStream(path, { flush: true }));
  return { sha256: hash.digest("hex"), proof: hmac.digest("hex"), size };
}
