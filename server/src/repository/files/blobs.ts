import type { Queryable, Transaction } from "../../db/database";

export interface StoredBlob {
  sha256: string;
  size: number;
}

export interface BlobDigests extends StoredBlob {
  proof: string;
}

/** Serialises every write and deletion of the bytes of `sha256`, across servers, until the transaction ends. */
export async function lockBlobBytes(
  transaction: Transaction,
  sha256: string
): Promise<void> {
  await transaction.one(
    "SELECT pg_advisory_xact_lock(hashtextextended($(sha256), 0))",
    { sha256 }
  );
}

/** Inside a transaction, the returned blob cannot be deleted until the transaction ends. */
export function selectBlobForReference(
  database: Queryable,
  sha256: string
): Promise<BlobDigests | null> {
  return database.oneOrNone(
    "SELECT sha256, size, proof FROM blobs WHERE sha256 = $(sha256) FOR KEY SHARE",
    { sha256 }
  );
}

export async function insertBlob(
  database: Queryable,
  blob: BlobDigests
): Promise<void> {
  await database.none(
    "INSERT INTO blobs (sha256, size, proof) VALUES ($(sha256), $(size), $(proof)) ON CONFLICT DO NOTHING",
    blob
  );
}

/** Throws a foreign key violation if any row refers to the blob. */
export async function deleteBlob(
  database: Queryable,
  sha256: string
): Promise<void> {
  await database.none("DELETE FROM blobs WHERE sha256 = $(sha256)", { sha256 });
}

export interface UncommittedUpload {
  id: string;
  sha256: string;
}

export async function insertUncommittedUpload(
  database: Queryable,
  upload: UncommittedUpload & { createdAt: Date }
): Promise<void> {
  await database.none(
    "INSERT INTO uncommitted_uploads (id, sha256, created_at) VALUES ($(id), $(sha256), $(createdAt))",
    upload
  );
}

export function selectUncommittedUploadsBefore(
  database: Queryable,
  cutoff: Date
): Promise<UncommittedUpload[]> {
  return database.any(
    "SELECT id, sha256 FROM uncommitted_uploads WHERE created_at < $(cutoff)",
    { cutoff }
  );
}

export async function deleteUncommittedUpload(
  database: Queryable,
  id: string
): Promise<void> {
  await database.none("DELETE FROM uncommitted_uploads WHERE id = $(id)", {
    id
  });
}
