import type { MailSummary, UserSummary } from "@chancery/shared";

/** A row names the author of a mail, or the recipients if the user is its author. */
export function getCorrespondents(
  { from, firstRecipients, recipientCount }: MailSummary,
  userId: string
): { people: UserSummary[]; recipientCount?: number } {
  return from.id === userId
    ? { people: firstRecipients, recipientCount }
    : { people: [from] };
}
