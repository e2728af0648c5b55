import { randomUUID, timingSafeEqual } from "node:crypto";
import { join } from "node:path";
import { getMimeType } from "@chancery/shared";
import type { BinaryRequest, BinaryResponse } from "../../binary_body";
import type { ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  deleteUncommittedUpload,
  insertBlob,
  insertUncommittedUpload,
  lockBlobBytes,
  selectBlobForReference,
  type BlobDigests,
  type StoredBlob
} from "../../repository/files/blobs";
import type { BlobKey } from "../../storage/blob_store";
import { runInTemporaryDirectory } from "../../storage/temporary_files";
import { discardUncommittedUpload } from "./blob_removal";
import { convertUploadError, receiveUpload } from "./receive_upload";

/** Inserts the row that refers to `blob`. If it throws, the upload is discarded. */
type ReferenceCreator<Result> = (
  transaction: Transaction,
  blob: StoredBlob
) => Promise<Result>;

/** Content together with the name under which one record holds it. */
export interface StoredFile extends StoredBlob {
  name: string;
}

async function commitUpload<Result>(
  context: ServerContext,
  path: string,
  digests: BlobDigests,
  createReference: ReferenceCreator<Result>
): Promise<Result> {
  const { database, blobStore, clock } = context;
  const { sha256, size } = digests;
  const upload = { id: randomUUID(), sha256, createdAt: clock.now() };
  await insertUncommittedUpload(database, upload);
  try {
    return await runInTransaction(database, async transaction => {
      await lockBlobBytes(transaction, sha256);
      if (!(await selectBlobForReference(transaction, sha256))) {
        await blobStore.putFile({ sha256, variant: "original" }, path);
        await insertBlob(transaction, digests);
      }
      await deleteUncommittedUpload(transaction, upload.id);
      return createReference(transaction, { sha256, size });
    });
  } catch (error) {
    await discardUncommittedUpload(context, upload);
    throw error;
  }
}

/** Stores `body` durably, and commits the blob together with its first reference. */
export async function storeBlob<Result>(
  context: ServerContext,
  body: BinaryRequest,
  maxBytes: number,
  createReference: ReferenceCreator<Result>
): Promise<Result> {
  try {
    return await runInTemporaryDirectory(
      context.settings.DATA_DIR,
      async directory => {
        const path = join(directory, "upload");
        const digests = await receiveUpload(body, path, maxBytes);
        return commitUpload(context, path, digests, createReference);
      }
    );
  } catch (error) {
    throw convertUploadError(error);
  }
}

/**
 * Finds the blob for an instant upload, and keeps it until the transaction ends.
 * A wrong proof or size gives null, exactly as an unknown hash does.
 */
export async function findProvenBlob(
  transaction: Transaction,
  { sha256, size, proof }: BlobDigests
): Promise<StoredBlob | null> {
  const blob = await selectBlobForReference(transaction, sha256);
  if (blob?.size !== size) return null;
  const [expected, actual] = [Buffer.from(blob.proof), Buffer.from(proof)];
  return expected.length === actual.length && timingSafeEqual(expected, actual)
    ? { sha256, size }
    : null;
}

/** Stores nothing if the blob was removed meanwhile, because nothing would ever delete the derived file. */
export function storeDerivedFile(
  { database, blobStore }: ServerContext,
  key: BlobKey,
  path: string
): Promise<void> {
  return runInTransaction(database, async transaction => {
    if (await selectBlobForReference(transaction, key.sha256)) {
      await blobStore.putFile(key, path);
    }
  });
}

/** The download of `file`. The caller has checked access. */
export function createFileResponse(
  { blobStore }: ServerContext,
  { sha256, size, name }: StoredFile
): BinaryResponse {
  return {
    contentType: getMimeType(name),
    fileName: name,
    size,
    openStream: range =>
      blobStore.openStream({ sha256, variant: "original" }, range)
  };
}
