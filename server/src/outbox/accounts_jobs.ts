import {
  sendAccountCode,
  sendAccountCodeJob,
  sendBulkAccountCodeJob
} from "../service/accounts/codes";
import { deleteExpiredAccountData } from "../service/accounts/retention";
import {
  defineJobHandler,
  defineScheduledJob,
  type JobHandler
} from "./job_definitions";

export const accountsJobs: JobHandler[] = [
  defineJobHandler(sendAccountCodeJob, sendAccountCode, {
    concurrency: 50,
    timeoutSeconds: 120
  }),
  defineJobHandler(sendBulkAccountCodeJob, sendAccountCode, {
    concurrency: 20,
    timeoutSeconds: 120
  }),
  defineScheduledJob(
    "delete-expired-account-data",
    "17 3 * * *",
    deleteExpiredAccountData
  )
];
