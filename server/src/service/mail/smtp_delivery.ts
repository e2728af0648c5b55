import { BYTES_PER_MEGABYTE, splitIntoBatches } from "@chancery/shared";
import type { SendMailOptions } from "nodemailer";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/database";
import type { SmtpError } from "../../mailer";
import type { JobType } from "../../outbox/job_definitions";
import { selectAttachmentsByOwners } from "../../repository/files/attachments";
import { selectSentMail, type SentMail } from "../../repository/mail/mails";
import {
  deletePendingRecipients,
  insertPendingRecipients,
  selectPendingRecipients,
  type SmtpBatch
} from "../../repository/mail/smtp_recipients";
import {
  buildContentWithFileNames,
  buildContentWithFiles,
  buildSmtpHeaders,
  getSenderAddress
} from "./smtp_message";

// RFC 5321 requires a server to accept 100 recipients for one message.
const RECIPIENTS_PER_BATCH = 50;
const MAX_TOTAL_ATTACHMENT_BYTES = 10 * BYTES_PER_MEGABYTE;
// As replies to RCPT TO, these mean "authentication required" and "too many recipients".
const RETRYABLE_RECIPIENT_CODES = [530, 552];

export const sendSmtpCopyJob: JobType<SmtpBatch> = { name: "send-smtp-copy" };

export async function queueSmtpCopies(
  { jobs }: ServerContext,
  transaction: Transaction,
  { mailId, recipientIds }: SmtpBatch
): Promise<void> {
  const batches = splitIntoBatches(recipientIds, RECIPIENTS_PER_BATCH).map(
    batchIds => ({ mailId, recipientIds: batchIds })
  );
  await insertPendingRecipients(transaction, { mailId, recipientIds });
  await jobs.enqueueJobs(transaction, sendSmtpCopyJob, batches);
}

function isContentRefusal({ command, responseCode = 0 }: SmtpError): boolean {
  return command === "DATA" && responseCode >= 500;
}

function isPermanentRefusal(refusal: SmtpError): boolean {
  const { responseCode = 0 } = refusal;
  return (
    isContentRefusal(refusal) ||
    (responseCode >= 500 && !RETRYABLE_RECIPIENT_CODES.includes(responseCode))
  );
}

/** Returns one error for each refused address. It throws if the SMTP server is unavailable. */
async function submitMessage(
  context: ServerContext,
  addresses: string[],
  message: SendMailOptions
): Promise<SmtpError[]> {
  const envelope = { from: getSenderAddress(context), to: addresses };
  try {
    return await context.mailer.send({ ...message, envelope });
  } catch (error) {
    const { rejectedErrors, command, responseCode } = error as SmtpError;
    if (rejectedErrors) return rejectedErrors;
    if (!isContentRefusal({ command, responseCode })) throw error;
    return addresses.map(recipient => ({ recipient, command, responseCode }));
  }
}

/** Lists the attachments by name if they exceed the limit, or if the SMTP server refuses them. */
async function submitMail(
  context: ServerContext,
  mail: SentMail,
  addresses: string[]
): Promise<SmtpError[]> {
  if (addresses.length === 0) return [];
  const { database } = context;
  const headers = await buildSmtpHeaders(context, mail);
  const submitContent = (content: SendMailOptions): Promise<SmtpError[]> =>
    submitMessage(context, addresses, { ...headers, ...content });

  const files = await selectAttachmentsByOwners(database, "mail", [mail.id]);
  const totalBytes = files.reduce((sum, { size }) => sum + size, 0);
  if (files.length > 0 && totalBytes <= MAX_TOTAL_ATTACHMENT_BYTES) {
    const content = await buildContentWithFiles(context, mail.body, files);
    const refusals = await submitContent(content);
    if (!refusals.some(isContentRefusal)) return refusals;
  }
  return submitContent(buildContentWithFileNames(mail.body, files));
}

/** Throws while any recipient of `batch` is deferred, so that the job is retried for those only. */
export async function sendSmtpCopy(
  context: ServerContext,
  batch: SmtpBatch
): Promise<void> {
  const { database, logger } = context;
  const { mailId } = batch;
  const mail = await selectSentMail(database, mailId);
  const recipients = await selectPendingRecipients(database, batch);
  const addresses = recipients
    .filter(({ status }) => status === "active")
    .map(({ email }) => email);
  const refusals = await submitMail(context, mail, addresses);

  const settledIds: string[] = [];
  for (const { id, email } of recipients) {
    const refusal = refusals.find(
      ({ recipient }) => recipient?.toLowerCase() === email.toLowerCase()
    );
    if (refusal && !isPermanentRefusal(refusal)) continue;
    if (refusal) {
      logger.warn(
        { mailId, userId: id, responseCode: refusal.responseCode },
        "The SMTP server permanently refused a mail"
      );
    }
    settledIds.push(id);
  }
  await deletePendingRecipients(database, { mailId, recipientIds: settledIds });
  if (settledIds.length < recipients.length) {
    throw new Error(`The SMTP server deferred recipients of mail ${mailId}`);
  }
}
