import type { ServerContext } from "../context";
import {
  convertDocumentJob,
  convertOfficeDocumentJob,
  ensureConversion,
  queueOutdatedDocuments
} from "../service/documents/conversion";
import { publishTextStatus } from "../service/drive/changes";
import {
  defineJobHandler,
  defineScheduledJob,
  type JobHandler
} from "./job_definitions";

// The timeout is how long a job stays claimed after a crash. The retry of a
// conversion that is merely slow joins the one in progress.
const CONVERSION_OPTIONS = { concurrency: 1, timeoutSeconds: 45 };

async function runConversionJob(
  context: ServerContext,
  { sha256 }: { sha256: string }
): Promise<void> {
  await ensureConversion(context, sha256);
  await publishTextStatus(context, sha256);
}

export const documentsJobs: JobHandler[] = [
  defineJobHandler(convertDocumentJob, runConversionJob, CONVERSION_OPTIONS),
  defineJobHandler(
    convertOfficeDocumentJob,
    runConversionJob,
    CONVERSION_OPTIONS
  ),
  defineScheduledJob(
    "queue-outdated-documents",
    "23 18 * * *",
    queueOutdatedDocuments
  )
];
