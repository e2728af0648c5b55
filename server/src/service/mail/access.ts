import {
  createIdConflictError,
  createNotFoundError,
  type Mail
} from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable, Transaction } from "../../db/database";
import { selectCopy } from "../../repository/mail/copies";
import { selectMail } from "../../repository/mail/listings";
import { insertOrLockMail, type LockedMail } from "../../repository/mail/mails";
import { convertToMail } from "./mail_pages";

export async function canReadMail(
  database: Queryable,
  actor: Actor,
  mailId: string
): Promise<boolean> {
  return (await selectCopy(database, actor.id, mailId)) !== null;
}

export async function requireMail(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<Mail> {
  const row = await selectMail(database, actor.id, id);
  if (!row) throw createNotFoundError("Mail", id);
  return convertToMail(row);
}

/** Serializes the saves, sends and discards of one client-generated `id`. */
export async function lockAuthoredMail(
  transaction: Transaction,
  actor: Actor,
  id: string
): Promise<LockedMail> {
  const mail = await insertOrLockMail(transaction, id, actor.id);
  if (mail.fromId !== actor.id) throw createIdConflictError(id);
  return mail;
}
