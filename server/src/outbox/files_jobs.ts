import {
  deleteExpiredUploads,
  removeBlobIfUnreferenced,
  removeBlobJob
} from "../service/files/blob_removal";
import {
  defineJobHandler,
  defineScheduledJob,
  type JobHandler
} from "./job_definitions";

export const filesJobs: JobHandler[] = [
  defineJobHandler(removeBlobJob, removeBlobIfUnreferenced, {
    concurrency: 3,
    timeoutSeconds: 60
  }),
  defineScheduledJob(
    "delete-expired-uploads",
    "41 * * * *",
    deleteExpiredUploads
  )
];
