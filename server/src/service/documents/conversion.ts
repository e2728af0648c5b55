import { isOfficeDocument, isPreviewable } from "@chancery/shared";
import type { ServerContext } from "../../context";
import { readChunkFile } from "../../converter/chunk_files";
import { DocumentError } from "../../converter/document_error";
import type { DocumentLayout } from "../../converter/tasks";
import { runInTransaction, type Transaction } from "../../db/database";
import type { JobType } from "../../outbox/job_definitions";
import {
  deleteDocumentAwaitingLibreOffice,
  insertDocument,
  insertDocumentChunks,
  selectDocument,
  selectDocumentsAwaitingLibreOffice,
  type DocumentRecord,
  type DocumentResult
} from "../../repository/documents/documents";
import { selectBlobForReference } from "../../repository/files/blobs";
import type { BlobKey } from "../../storage/blob_store";
import { storeDerivedFile, type StoredFile } from "../files/blobs";
import { assertProcessableSize, runWithLocalCopy } from "./worker_files";

// Two queues, so that a PDF never waits behind slow LibreOffice runs.
export const convertDocumentJob: JobType<{ sha256: string }> = {
  name: "convert-document"
};
export const convertOfficeDocumentJob: JobType<{ sha256: string }> = {
  name: "convert-office-document"
};

/** The stored file that each layout's pages are drawn from. */
export const PAGE_VARIANTS: Record<DocumentLayout, BlobKey["variant"]> = {
  pdf: "original",
  image: "original",
  office: "pdf",
  text: "plain-pages",
  office_text: "plain-pages"
};

/** Indexes `file` in the background, if its name is of a type that has text or pages. */
export async function queueDocumentConversion(
  { jobs }: ServerContext,
  transaction: Transaction,
  { sha256, name }: StoredFile
): Promise<void> {
  if (!isPreviewable(name)) return;
  const jobType = isOfficeDocument(name)
    ? convertOfficeDocumentJob
    : convertDocumentJob;
  await jobs.enqueueJob(transaction, jobType, { sha256 });
}

function saveResult(
  { database, converter }: ServerContext,
  sha256: string,
  result: DocumentResult,
  chunkPaths: string[] = []
): Promise<void> {
  const awaitsLibreoffice =
    converter.libreOfficePath === null &&
    (result.layout === "office_text" ||
      result.textStatus === "needs_libreoffice");
  return runInTransaction(database, async transaction => {
    if (!(await selectBlobForReference(transaction, sha256))) return;
    await deleteDocumentAwaitingLibreOffice(transaction, sha256);
    const record = { ...result, awaitsLibreoffice };
    if (!(await insertDocument(transaction, sha256, record))) return;
    for (const path of chunkPaths) {
      await insertDocumentChunks(
        transaction,
        sha256,
        await readChunkFile(path)
      );
    }
  });
}

function runConversion(context: ServerContext, sha256: string): Promise<void> {
  const { conversionPool, libreOfficePath } = context.converter;
  const original: BlobKey = { sha256, variant: "original" };
  return conversionPool.runWithWorker(worker =>
    runWithLocalCopy(context, original, async (sourcePath, outputDirectory) => {
      const conversion = await worker.runTask("convertDocument", {
        sourcePath,
        outputDirectory,
        libreOfficePath
      });
      const derivedKey = { sha256, variant: PAGE_VARIANTS[conversion.layout] };
      if (conversion.derivedPath) {
        await storeDerivedFile(context, derivedKey, conversion.derivedPath);
      }
      await saveResult(context, sha256, conversion, conversion.chunkPaths);
    })
  );
}

/** A fault of the document is saved as its result. Any other error propagates, so that the job is retried. */
async function convertAndSaveDocument(
  context: ServerContext,
  sha256: string
): Promise<void> {
  const blob = await selectBlobForReference(context.database, sha256);
  if (!blob) return;
  try {
    assertProcessableSize(blob.size);
    await runConversion(context, sha256);
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    await saveResult(context, sha256, {
      layout: null,
      pages: [],
      textStatus: error.reason
    });
  }
}

/** Returns the stored result, after starting or joining a conversion if there is none. Null if the blob is gone. */
export async function ensureConversion(
  context: ServerContext,
  sha256: string
): Promise<DocumentRecord | null> {
  const { activeConversions, libreOfficePath } = context.converter;
  const document = await selectDocument(context.database, sha256);
  const isOutdated = document?.awaitsLibreoffice && libreOfficePath !== null;
  if (document && !isOutdated) return document;

  if (!activeConversions.has(sha256)) {
    const conversion = convertAndSaveDocument(context, sha256).finally(() =>
      activeConversions.delete(sha256)
    );
    activeConversions.set(sha256, conversion);
  }
  await activeConversions.get(sha256);
  return selectDocument(context.database, sha256);
}

/** Converts again what was stored before LibreOffice was installed. */
export async function queueOutdatedDocuments({
  database,
  jobs,
  converter
}: ServerContext): Promise<void> {
  if (converter.libreOfficePath === null) return;
  await runInTransaction(database, async transaction => {
    const payloads = await selectDocumentsAwaitingLibreOffice(transaction);
    await jobs.enqueueJobs(transaction, convertOfficeDocumentJob, payloads);
  });
}
