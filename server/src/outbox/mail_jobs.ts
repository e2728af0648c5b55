import { sendSmtpCopy, sendSmtpCopyJob } from "../service/mail/smtp_delivery";
import { defineJobHandler, type JobHandler } from "./job_definitions";

export const mailJobs: JobHandler[] = [
  defineJobHandler(sendSmtpCopyJob, sendSmtpCopy, {
    concurrency: 10,
    timeoutSeconds: 120
  })
];
