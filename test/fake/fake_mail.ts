import {
  ApiError,
  buildMailPreview,
  createFieldError,
  createNotFoundError,
  listMailRecipientIds,
  type Mail,
  type MailDraftInput,
  type MailFolder,
  type SendMailInput,
  type User
} from "@chancery/shared";
import type { FakeContext, FakeModule } from "./fake_context";
import { createFakePage } from "./fake_pagination";

/** Attachments, search, Trash, thread listings and draft conflicts exist only on the real server. */
export function createFakeMail(context: FakeContext): FakeModule {
  const mailboxesByUserId = new Map<string, Map<string, Mail>>();

  function getMailbox(userId: string) {
    const mailbox = mailboxesByUserId.get(userId) ?? new Map<string, Mail>();
    mailboxesByUserId.set(userId, mailbox);
    return mailbox;
  }

  function listFolder(userId: string, folder: MailFolder) {
    return [...getMailbox(userId).values()]
      .filter(mail => mail.folder === folder)
      .reverse();
  }

  function storeCopy(userId: string, mail: Mail) {
    getMailbox(userId).set(mail.id, mail);
    context.publishChange([userId], "mail");
    return mail;
  }

  function buildDraft(from: User, input: SendMailInput): Mail {
    const { id, toIds, ccIds, subject, body, replyToId } = input;
    const recipients = listMailRecipientIds(input).map(recipientId => {
      const recipient = context.users.get(recipientId);
      if (recipient) return recipient;
      const field = toIds.includes(recipientId) ? "toIds" : "ccIds";
      throw createFieldError(field, "unknown_user");
    });
    return {
      id,
      threadId: getMailbox(from.id).get(replyToId ?? "")?.threadId ?? id,
      fromId: from.id,
      from,
      toIds,
      ccIds,
      firstRecipients: recipients.slice(0, 3),
      recipientCount: recipients.length,
      subject,
      body,
      preview: buildMailPreview(body),
      attachments: [],
      replyToId,
      folder: "drafts",
      read: true,
      revision: input.version?.revision ?? 0,
      sentAt: null,
      listedAt: context.getTime().toISOString()
    };
  }

  function saveDraft(from: User, id: string, input: MailDraftInput) {
    if (getMailbox(from.id).get(id)?.sentAt) {
      throw new ApiError(409, "mail_already_sent", `Mail ${id} was sent`);
    }
    storeCopy(from.id, buildDraft(from, { ...input, id }));
  }

  function sendMail(from: User, input: SendMailInput) {
    const storedMail = getMailbox(from.id).get(input.id);
    if (storedMail?.sentAt) return storedMail;
    const draft = buildDraft(from, input);
    const mail = { ...draft, revision: 0, sentAt: draft.listedAt };
    for (const recipientId of listMailRecipientIds(input)) {
      storeCopy(recipientId, {
        ...mail,
        folder: "inbox",
        read: false,
        replyToId: null
      });
    }
    return storeCopy(from.id, { ...mail, folder: "sent" });
  }

  return {
    routes: {
      sendMail: ({ actor, body }) => sendMail(actor, body),
      saveMailDraft: ({ actor, params, body }) =>
        saveDraft(actor, params.id, body),
      listMail: ({ actor, query }) =>
        createFakePage(listFolder(actor.id, query.folder), query),
      countUnreadMail: ({ actor }) => ({
        count: listFolder(actor.id, "inbox").filter(mail => !mail.read).length
      }),
      getMail({ actor, params }) {
        const mail = getMailbox(actor.id).get(params.id);
        if (!mail) throw createNotFoundError("Mail", params.id);
        return mail;
      }
    }
  };
}
