import { subHours } from "date-fns/subHours";
import type { ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import { isForeignKeyViolation } from "../../db/errors";
import type { JobType } from "../../outbox/job_definitions";
import { deleteAttachmentsExpiredAt } from "../../repository/files/attachments";
import {
  deleteBlob,
  deleteUncommittedUpload,
  lockBlobBytes,
  selectBlobForReference,
  selectUncommittedUploadsBefore,
  type UncommittedUpload
} from "../../repository/files/blobs";
import { deleteStaleTemporaryFiles } from "../../storage/temporary_files";

export const removeBlobJob: JobType<{ sha256: string }> = {
  name: "remove-unreferenced-blob"
};

/** Call this after deleting rows that refer to `hashes`. A blob that is still referenced stays. */
export function releaseBlobs(
  { jobs }: ServerContext,
  transaction: Transaction,
  hashes: string[]
): Promise<void> {
  return jobs.enqueueJobs(
    transaction,
    removeBlobJob,
    [...new Set(hashes)].map(sha256 => ({ sha256 }))
  );
}

/** Commits the row's deletion before deleting bytes, so that a crash never leaves a row without them. */
export async function removeBlobIfUnreferenced(
  { database, blobStore }: ServerContext,
  { sha256 }: { sha256: string }
): Promise<void> {
  try {
    await runInTransaction(database, async transaction => {
      await lockBlobBytes(transaction, sha256);
      await deleteBlob(transaction, sha256);
    });
  } catch (error) {
    if (isForeignKeyViolation(error)) return;
    throw error;
  }
  await runInTransaction(database, async transaction => {
    await lockBlobBytes(transaction, sha256);
    const reuploadedBlob = await selectBlobForReference(transaction, sha256);
    if (!reuploadedBlob) await blobStore.deleteVariants(sha256);
  });
}

export async function discardUncommittedUpload(
  context: ServerContext,
  upload: UncommittedUpload
): Promise<void> {
  await removeBlobIfUnreferenced(context, upload);
  await deleteUncommittedUpload(context.database, upload.id);
}

/** Deletes uploads that were never attached, and whatever a crash left behind. */
export async function deleteExpiredUploads(
  context: ServerContext
): Promise<void> {
  const { database, clock, settings } = context;
  await runInTransaction(database, async transaction => {
    const hashes = await deleteAttachmentsExpiredAt(transaction, clock.now());
    await releaseBlobs(context, transaction, hashes);
  });
  const cutoff = subHours(clock.now(), 1);
  for (const upload of await selectUncommittedUploadsBefore(database, cutoff)) {
    await discardUncommittedUpload(context, upload);
  }
  await deleteStaleTemporaryFiles(settings.DATA_DIR);
}
