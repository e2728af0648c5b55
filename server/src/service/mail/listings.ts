import type {
  Mail,
  MailListQuery,
  MailThread,
  MailThreadSummary,
  Page,
  PageQuery
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { countUnreadCopies } from "../../repository/mail/copies";
import {
  selectFolderMails,
  selectFolderThreads,
  selectThreadMailIds,
  selectThreadMails
} from "../../repository/mail/listings";
import { requireMail } from "./access";
import { convertToMail, createCopyPage, getCopyRange } from "./mail_pages";

/** A mail to oneself is in both Inbox and Sent, so each item reports the folder that was listed. */
export async function listMail(
  { database }: ServerContext,
  actor: Actor,
  { folder, ...query }: MailListQuery
): Promise<Page<Mail>> {
  const range = getCopyRange(actor, query);
  const rows = await selectFolderMails(database, range, folder);
  return createCopyPage(rows, query, row => convertToMail({ ...row, folder }));
}

export async function listMailThreads(
  { database }: ServerContext,
  actor: Actor,
  { folder, ...query }: MailListQuery
): Promise<Page<MailThreadSummary>> {
  const range = getCopyRange(actor, query);
  const rows = await selectFolderThreads(database, range, folder);
  return createCopyPage(rows, query, ({ seq: _seq, ...thread }) => ({
    ...thread,
    folder
  }));
}

export async function getMailThread(
  { database }: ServerContext,
  actor: Actor,
  mailId: string,
  query: PageQuery
): Promise<MailThread> {
  const range = getCopyRange(actor, query);
  const mail = await requireMail(database, actor, mailId);
  // Read before the page, so that an action on `mailIds` never covers a mail newer than those shown.
  const mailIds = await selectThreadMailIds(database, actor.id, mail);
  const rows = await selectThreadMails(database, range, mail);
  return { mail, mailIds, ...createCopyPage(rows, query, convertToMail) };
}

export function countUnreadMail(
  { database }: ServerContext,
  actor: Actor
): Promise<{ count: number }> {
  return countUnreadCopies(database, actor.id);
}
