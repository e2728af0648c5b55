import { MAX_MAIL_SUBJECT_LENGTH } from "./limits";
import type { Mail } from "./schemas";

type Recipients = Pick<Mail, "toIds" | "ccIds">;

const SUBJECT_PREFIX_PATTERNS = {
  Re: /^(re|回复|答复)\s*[:：]/i,
  Fwd: /^(fwd?|转发)\s*[:：]/i
};
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

export function listMailRecipientIds({ toIds, ccIds }: Recipients): string[] {
  return [...new Set([...toIds, ...ccIds])];
}

/** A reply to the user's own mail goes to that mail's recipients. */
export function getReplyRecipients(
  mail: Recipients & Pick<Mail, "fromId">,
  userId: string,
  scope: "author" | "all"
): Recipients {
  const includesTo = scope === "all" || mail.fromId === userId;
  const otherIds = [
    ...new Set([mail.fromId, ...(includesTo ? mail.toIds : [])])
  ].filter(id => id !== userId);
  const ccIds = scope === "all" ? mail.ccIds : [];
  return {
    toIds: otherIds.length > 0 ? otherIds : [userId],
    ccIds: ccIds.filter(id => id !== userId && !otherIds.includes(id))
  };
}

/** Adds `prefix` unless the subject starts with it, and truncates to the length limit. */
export function addSubjectPrefix(
  prefix: keyof typeof SUBJECT_PREFIX_PATTERNS,
  subject: string
): string {
  if (SUBJECT_PREFIX_PATTERNS[prefix].test(subject)) return subject;
  return `${prefix}: ${subject}`
    .slice(0, MAX_MAIL_SUBJECT_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, "");
}
