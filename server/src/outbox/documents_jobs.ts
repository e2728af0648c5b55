import type { JobHandler } from "./job_definitions";

export const documentsJobs: JobHandler[] = [];
