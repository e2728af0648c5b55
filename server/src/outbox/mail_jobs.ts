import type { JobHandler } from "./job_definitions";

export const mailJobs: JobHandler[] = [];
