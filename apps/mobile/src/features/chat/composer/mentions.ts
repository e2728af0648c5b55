import type { ChatDraft } from "@chancery/client";
import type { ChatPerson } from "@chancery/shared";

/** An "@" after a Latin letter or a digit belongs to an e-mail address. Chinese keyboards type "＠". */
const MENTION_QUERY_PATTERN = /(?:^|\W)[@＠]([^@＠\s]{0,30})$/;

/** The partial name between an "@" and the caret, or undefined if no mention is being typed. */
export function findMentionQuery(
  text: string,
  caretIndex: number
): string | undefined {
  return MENTION_QUERY_PATTERN.exec(text.slice(0, caretIndex))?.[1];
}

/** Replaces the mention that is being typed before `caretIndex`. */
export function completeMention(
  draft: ChatDraft,
  caretIndex: number,
  { id, name }: ChatPerson
): ChatDraft {
  const { text, mentionIds = [] } = draft;
  const query = findMentionQuery(text, caretIndex);
  if (query === undefined) return draft;
  const atSignIndex = caretIndex - query.length - 1;
  return {
    ...draft,
    text: `${text.slice(0, atSignIndex)}@${name} ${text.slice(caretIndex)}`,
    mentionIds: [...new Set([...mentionIds, id])]
  };
}

/** Omits the people whose name was deleted from the text, and those who have left. */
export function listMentionedIds(
  { text, mentionIds }: ChatDraft,
  members: ChatPerson[] | undefined
): string[] | undefined {
  if (!members) return mentionIds;
  return mentionIds?.filter(id =>
    members.some(member => member.id === id && text.includes(`@${member.name}`))
  );
}
