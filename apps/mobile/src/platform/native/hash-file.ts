import type { FileDigests, HashOptions, LocalFile } from "@chancery/client";
import BlobUtil from "react-native-blob-util";
import { toByteArray } from "react-native-quick-base64";
import { createHash, createHmac } from "react-native-quick-crypto";
import { DeviceError } from "../device-error";
import { getFilePath, runWithTemporaryPath } from "./file-system";

export const HASH_CHUNK_BYTES = 2 * 1024 * 1024;

/** The library's read stream can be neither paused nor cancelled, so each range goes through a temporary file. */
function readRange(
  path: string,
  start: number,
  end: number
): Promise<Uint8Array> {
  return runWithTemporaryPath(async chunkPath => {
    await BlobUtil.fs.slice(path, chunkPath, start, end);
    const bytes = toByteArray(
      String(await BlobUtil.fs.readFile(chunkPath, "base64"))
    );
    if (bytes.length !== end - start) {
      throw new Error(`Read ${bytes.length} of ${end - start} bytes`);
    }
    return bytes;
  });
}

export async function hashFile(
  file: LocalFile,
  { hmacKey, onProgress, signal }: HashOptions
): Promise<FileDigests> {
  const path = getFilePath(file);
  const { size } = await BlobUtil.fs.stat(path);
  const hash = createHash("sha256");
  const hmac = createHmac("sha256", hmacKey);
  for (let start = 0; start < size; start += HASH_CHUNK_BYTES) {
    if (signal?.aborted) throw new DeviceError("files", "cancelled");
    const end = Math.min(start + HASH_CHUNK_BYTES, size);
    const bytes = await readRange(path, start, end);
    hash.update(bytes);
    hmac.update(bytes);
    onProgress?.(end / size);
  }
  return { sha256: hash.digest("hex"), hmacSha256: hmac.digest("hex") };
}
