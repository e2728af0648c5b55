import {
  createFieldError,
  createNotFoundError,
  type Mail,
  type MailBatchChange,
  type MailChange,
  type MailFolder
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { runInTransaction } from "../../db/database";
import {
  lockTrashedMails,
  selectCopy,
  updateCopies,
  type MailCopy
} from "../../repository/mail/copies";
import { requireMail } from "./access";
import { deleteOwnCopies } from "./content";

function listAllowedFolders(copy: MailCopy): MailFolder[] {
  if (copy.originalFolder === "drafts") return ["drafts"];
  return ["trash", copy.originalFolder, copy.isAuthor ? "sent" : "inbox"];
}

/** Ignores ids of which `actor` has no copy: another device may have deleted them. */
export async function updateMails(
  { database, hub }: ServerContext,
  actor: Actor,
  change: MailBatchChange
): Promise<void> {
  const previouslyUnreadIds = await updateCopies(database, actor.id, change);
  hub.publishChange([actor.id], "mail");
  if (!change.read && !change.isTrashed) return;
  for (const recordId of previouslyUnreadIds) {
    hub.dismissNotification([actor.id], { category: "mail", recordId });
  }
}

export async function updateMail(
  context: ServerContext,
  actor: Actor,
  id: string,
  { folder, read }: MailChange
): Promise<Mail> {
  const copy = await selectCopy(context.database, actor.id, id);
  if (!copy) throw createNotFoundError("Mail", id);
  if (folder && !listAllowedFolders(copy).includes(folder)) {
    throw createFieldError("folder", "mail_wrong_folder");
  }

  const isTrashed = folder ? folder === "trash" : undefined;
  await updateMails(context, actor, { ids: [id], isTrashed, read });
  return requireMail(context.database, actor, id);
}

/** A null `ids` empties the Trash. A mail outside the Trash is never deleted. */
export function deleteTrashedMails(
  context: ServerContext,
  actor: Actor,
  ids: string[] | null
): Promise<void> {
  return runInTransaction(context.database, async transaction => {
    const trashedIds = await lockTrashedMails(transaction, actor.id, ids);
    await deleteOwnCopies(context, transaction, actor, trashedIds);
  });
}
