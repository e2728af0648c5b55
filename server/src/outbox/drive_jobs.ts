import { purgeExpiredTrash } from "../service/drive/trash";
import { defineScheduledJob, type JobHandler } from "./job_definitions";

export const driveJobs: JobHandler[] = [
  defineScheduledJob("purge-expired-trash", "17 * * * *", purgeExpiredTrash)
];
