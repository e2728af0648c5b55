import {
  addSubjectPrefix,
  getReplyRecipients,
  type Mail
} from "@chancery/shared";
import type { MailContent } from "../drafts/local-draft";

export function buildReplyContent(
  mail: Mail,
  userId: string,
  scope: "author" | "all"
): MailContent {
  return {
    ...getReplyRecipients(mail, userId, scope),
    subject: addSubjectPrefix("Re", mail.subject),
    body: "",
    attachments: [],
    replyToId: mail.id
  };
}

/**
 * The mail that a quick reply answers: the newest by the other person nearest to `openedMail`.
 * A mail that arrives from someone else must not change the recipient just before a tap.
 */
export function findQuickReplyTarget(
  mails: Mail[],
  openedMail: Mail,
  userId: string
): Mail {
  const openedIndex = mails.findIndex(({ id }) => id === openedMail.id);
  const candidates = [
    ...mails.slice(0, openedIndex + 1).reverse(),
    ...mails.slice(openedIndex + 1)
  ];
  const authorId = candidates.find(({ fromId }) => fromId !== userId)?.fromId;
  return mails.filter(({ fromId }) => fromId === authorId).at(-1) ?? openedMail;
}
