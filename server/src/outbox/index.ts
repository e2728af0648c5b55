import { accountsJobs } from "./accounts_jobs";
import { documentsJobs } from "./documents_jobs";
import { driveJobs } from "./drive_jobs";
import { filesJobs } from "./files_jobs";
import { mailJobs } from "./mail_jobs";
import type { JobHandler } from "./job_definitions";

export const allJobHandlers: JobHandler[] = [
  ...accountsJobs,
  ...documentsJobs,
  ...driveJobs,
  ...filesJobs,
  ...mailJobs
];
