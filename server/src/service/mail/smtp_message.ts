import { buffer } from "node:stream/consumers";
import { listMailRecipientIds } from "@chancery/shared";
import type { SendMailOptions } from "nodemailer";
import parseAddresses from "nodemailer/lib/addressparser";
import type { ServerContext } from "../../context";
import { selectUsersByIds } from "../../repository/directory/users";
import type { AttachmentRecord } from "../../repository/files/attachments";
import { selectAncestorIds, type SentMail } from "../../repository/mail/mails";

const MAX_REFERENCES = 20;
// The recipients' languages are unknown, so the heading has both.
const FILE_LIST_HEADING =
  "Open Chancery for these attachments / 请在 Chancery 中查看以下附件:";

interface Mailbox {
  name: string;
  address: string;
}

/** The bare address of MAIL_FROM, which may have the form `Name <address>`. */
export function getSenderAddress({ settings }: ServerContext): string {
  const [mailbox] = parseAddresses(settings.MAIL_FROM, { flatten: true });
  return mailbox?.address ?? settings.MAIL_FROM;
}

/** The headers are the same for every batch of recipients and every attempt. */
export async function buildSmtpHeaders(
  context: ServerContext,
  mail: SentMail
): Promise<SendMailOptions> {
  const { database } = context;
  const senderAddress = getSenderAddress(context);
  const domain = senderAddress.slice(senderAddress.lastIndexOf("@") + 1);
  const formatMessageId = (id: string): string => `<${id}@${domain}>`;
  const [ancestorIds, users] = await Promise.all([
    selectAncestorIds(database, mail.id, MAX_REFERENCES),
    selectUsersByIds(database, [mail.fromId, ...listMailRecipientIds(mail)])
  ]);
  const mailboxesById = new Map(
    users.map(({ id, name, email }) => [id, { name, address: email }])
  );
  const listMailboxes = (ids: string[]): Mailbox[] =>
    ids.flatMap(id => mailboxesById.get(id) ?? []);
  const author = mailboxesById.get(mail.fromId);
  const references = ancestorIds.map(formatMessageId);
  return {
    from: { name: author?.name ?? "", address: senderAddress },
    replyTo: author,
    to: listMailboxes(mail.toIds),
    cc: listMailboxes(mail.ccIds.filter(id => !mail.toIds.includes(id))),
    subject: mail.subject,
    date: new Date(mail.sentAt),
    messageId: formatMessageId(mail.id),
    inReplyTo: references.at(-1),
    references
  };
}

export async function buildContentWithFiles(
  { blobStore }: ServerContext,
  body: string,
  files: AttachmentRecord[]
): Promise<SendMailOptions> {
  const attachments = files.map(async ({ name, mime, sha256 }) => ({
    filename: name,
    contentType: mime,
    content: await buffer(
      await blobStore.openStream({ sha256, variant: "original" })
    )
  }));
  return { text: body, attachments: await Promise.all(attachments) };
}

export function buildContentWithFileNames(
  body: string,
  files: AttachmentRecord[]
): SendMailOptions {
  if (files.length === 0) return { text: body };
  const fileLines = files.map(({ name }) => `- ${name}`);
  return { text: [body, "", FILE_LIST_HEADING, ...fileLines].join("\n") };
}
