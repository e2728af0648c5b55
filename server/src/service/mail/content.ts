import { randomUUID } from "node:crypto";
import {
  ApiError,
  buildMailPreview,
  createFieldError,
  getAttachmentUrl,
  listMailRecipientIds,
  MAX_MAIL_ATTACHMENT_BYTES,
  type Attachment,
  type Mail,
  type SendMailInput
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Transaction } from "../../db/database";
import { deleteCopies } from "../../repository/mail/copies";
import {
  eraseMailsWithoutCopies,
  selectParentMail,
  updateMailContent
} from "../../repository/mail/mails";
import {
  deleteAttachments,
  replaceAttachments
} from "../files/attachment_owners";

export function createAlreadySentError(id: string): ApiError {
  return new ApiError(409, "mail_already_sent", `Mail ${id} was already sent`);
}

/** A thread in which `actor` has no part is refused exactly as an unknown one is. */
async function resolveThread(
  transaction: Transaction,
  actor: Actor,
  input: SendMailInput
): Promise<Pick<Mail, "threadId" | "replyToId">> {
  if (!input.replyToId && !input.threadId) {
    return { threadId: randomUUID(), replyToId: null };
  }
  const parent = await selectParentMail(transaction, actor.id, input);
  const field = input.replyToId ? "replyToId" : "threadId";
  if (!parent) throw createFieldError(field, "not_found", 404);
  return { threadId: parent.threadId, replyToId: parent.id };
}

/** Replaces the content of an unsent mail, which the caller has locked. */
export async function writeMailContent(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  input: SendMailInput
): Promise<Attachment[]> {
  const { id, subject, body, version } = input;
  await updateMailContent(transaction, {
    ...(await resolveThread(transaction, actor, input)),
    id,
    toIds: [...new Set(input.toIds)],
    ccIds: [...new Set(input.ccIds)],
    recipientIds: listMailRecipientIds(input),
    subject,
    preview: buildMailPreview(body),
    body,
    writerId: version?.writerId ?? null,
    revision: version?.revision ?? 0
  });
  return replaceAttachments(
    context,
    transaction,
    actor,
    { type: "mail", id },
    input.attachments.map(({ fileId }) => getAttachmentUrl(fileId)),
    { field: "attachments", maxBytes: MAX_MAIL_ATTACHMENT_BYTES }
  );
}

/** Deletes the actor's copies of locked mails, and the content of each mail that has no other copy. */
export async function deleteOwnCopies(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  mailIds: string[]
): Promise<void> {
  await deleteCopies(transaction, actor.id, mailIds);
  const erasedIds = await eraseMailsWithoutCopies(transaction, mailIds);
  await deleteAttachments(context, transaction, "mail", erasedIds);
  transaction.afterCommit(() => context.hub.publishChange([actor.id], "mail"));
}
