import {
  listMailRecipientIds,
  type Mail,
  type SendMailInput
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction, type Transaction } from "../../db/database";
import {
  deleteCopies,
  insertParticipantCopies
} from "../../repository/mail/copies";
import { selectMailAsSent } from "../../repository/mail/listings";
import { updateMailState, type LockedMail } from "../../repository/mail/mails";
import { requireActiveUsers } from "../directory/users";
import { lockAuthoredMail } from "./access";
import { createAlreadySentError, writeMailContent } from "./content";
import { convertToMail } from "./mail_pages";
import { indexMail } from "./mail_search";
import { queueSmtpCopies } from "./smtp_delivery";

/** Another version of a sent draft must not be reported as sent. */
function isRetry(stored: LockedMail, { version }: SendMailInput): boolean {
  if (!version) return true;
  return (
    version.writerId === stored.writerId && version.revision === stored.revision
  );
}

function notifyParticipants(
  { hub }: ServerContext,
  actor: Actor,
  input: SendMailInput
): void {
  const otherIds = listMailRecipientIds(input).filter(id => id !== actor.id);
  hub.publishChange([actor.id, ...otherIds], "mail");
  hub.showNotification(otherIds, {
    target: { category: "mail", recordId: input.id },
    template: "mail_received",
    params: { name: actor.name, subject: input.subject }
  });
}

async function deliverMail(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  input: SendMailInput
): Promise<void> {
  const { id } = input;
  const to = await requireActiveUsers(transaction, input.toIds, "toIds");
  const cc = await requireActiveUsers(transaction, input.ccIds, "ccIds");
  const files = await writeMailContent(context, transaction, actor, input);
  await updateMailState(transaction, id, "sent", context.clock.now());
  await deleteCopies(transaction, actor.id, [id]);
  await insertParticipantCopies(transaction, id);

  const names = [...files, actor, ...to, ...cc].map(({ name }) => name);
  await indexMail(transaction, { ...input, names });
  await queueSmtpCopies(context, transaction, {
    mailId: id,
    recipientIds: listMailRecipientIds(input)
  });
  transaction.afterCommit(() => notifyParticipants(context, actor, input));
}

export function sendMail(
  context: ServerContext,
  actor: Actor,
  input: SendMailInput
): Promise<Mail> {
  return runInTransaction(context.database, async transaction => {
    const stored = await lockAuthoredMail(transaction, actor, input.id);
    if (stored.state !== "sent") {
      await deliverMail(context, transaction, actor, input);
    } else if (!isRetry(stored, input)) {
      throw createAlreadySentError(input.id);
    }
    return convertToMail(await selectMailAsSent(transaction, input.id));
  });
}
