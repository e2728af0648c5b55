import type { Readable } from "node:stream";
import type { ByteRange } from "../binary_body";

/** The uploaded bytes with hash `sha256`, or a file derived from them. */
export interface BlobKey {
  sha256: string;
  variant: "original" | "pdf" | "plain-pages" | `thumbnail-${string}`;
}

/** Content-addressed storage. It checks no access and counts no references. */
export interface BlobStore {
  /** Atomic, and durable when it resolves. It may move the temporary file at `sourcePath`. */
  putFile(key: BlobKey, sourcePath: string): Promise<void>;
  /** Null if `key` is not stored. */
  getSize(key: BlobKey): Promise<number | null>;
  openStream(key: BlobKey, range?: ByteRange): Promise<Readable>;
  copyToFile(key: BlobKey, destinationPath: string): Promise<void>;
  /** Deletes the original and every derived file. Succeeds if there are none. */
  deleteVariants(sha256: string): Promise<void>;
}
