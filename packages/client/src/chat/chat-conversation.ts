import {
  addSeqs,
  countSeqs,
  getUnreadRanges,
  mergeSeqRanges,
  subtractSeqRanges,
  type ConversationState,
  type ConversationSummary,
  type Message,
  type SeqWindow
} from "@chancery/shared";
import { mergeMessageCopies } from "./message-patches";

/** The cached messages, which have no gaps, and the counters up to which they are current. */
export interface CacheCursor extends SeqWindow {
  revision: number;
  receiptRevision: number;
}

/** The summary's counters are the highest that this phone has observed; `cursor` may trail them. */
export interface CachedConversation extends ConversationSummary {
  cursor: CacheCursor;
}

export interface ChatConversation extends CachedConversation {
  unreadCount: number;
  firstUnreadSeq: number | null;
  /** The oldest unread message that mentions the user. */
  firstMentionSeq: number | null;
}

export function computeBadge(
  conversation: CachedConversation
): ChatConversation {
  const { mentionRanges, seenRanges, badgeClearedSeq } = conversation;
  const unreadRanges = getUnreadRanges(conversation);
  const unreadMentions = subtractSeqRanges(
    mentionRanges,
    mergeSeqRanges(seenRanges, [[0, badgeClearedSeq + 1]])
  );
  return {
    ...conversation,
    unreadCount: countSeqs(unreadRanges),
    firstUnreadSeq: unreadRanges[0]?.[0] ?? null,
    firstMentionSeq: unreadMentions[0]?.[0] ?? null
  };
}

type Counters = Omit<CacheCursor, "firstSeq">;

export function isBehind(counters: Counters, target: Counters): boolean {
  return (
    counters.lastSeq < target.lastSeq ||
    counters.revision < target.revision ||
    counters.receiptRevision < target.receiptRevision
  );
}

/** The result does not depend on which of the two is newer. A state of another period of membership is ignored. */
export function mergeState(
  conversation: CachedConversation,
  state: ConversationState
): CachedConversation {
  if (state.joinedSeq !== conversation.joinedSeq) return conversation;
  const { settingsRevision, badgeClearedSeq, isPinned, isMuted } =
    state.settingsRevision > conversation.settingsRevision
      ? state
      : conversation;
  return {
    ...conversation,
    lastSeq: Math.max(conversation.lastSeq, state.lastSeq),
    revision: Math.max(conversation.revision, state.revision),
    receiptRevision: Math.max(
      conversation.receiptRevision,
      state.receiptRevision
    ),
    seenRanges: mergeSeqRanges(conversation.seenRanges, state.seenRanges),
    settingsRevision,
    badgeClearedSeq,
    isPinned,
    isMuted
  };
}

function selectLastMessage(
  current: Message | null,
  fetched: Message | null
): Message | null {
  if (!current || !fetched) return current ?? fetched;
  if (current.seq === fetched.seq) return mergeMessageCopies(fetched, current);
  return current.seq > fetched.seq ? current : fetched;
}

/** Keeps what live events have added since `summary` was read. */
export function mergeSummary(
  conversation: CachedConversation,
  summary: ConversationSummary
): CachedConversation {
  return {
    ...mergeState({ ...conversation, ...summary }, conversation),
    lastMessageAt:
      conversation.lastSeq > summary.lastSeq
        ? conversation.lastMessageAt
        : summary.lastMessageAt,
    mentionRanges: mergeSeqRanges(
      conversation.mentionRanges,
      summary.mentionRanges
    ),
    lastMessage: selectLastMessage(
      conversation.lastMessage,
      summary.lastMessage
    )
  };
}

export function markSeqsSeen(
  conversation: CachedConversation,
  seqs: number[]
): CachedConversation {
  return {
    ...conversation,
    lastSeq: Math.max(conversation.lastSeq, ...seqs),
    seenRanges: addSeqs(conversation.seenRanges, seqs)
  };
}

export function setLastMessage(
  conversation: CachedConversation,
  message: Message,
  userId: string
): CachedConversation {
  const isSeen = message.senderId === userId || message.kind === "system";
  const isMention = message.mentionIds?.includes(userId);
  return {
    ...markSeqsSeen(conversation, isSeen ? [message.seq] : []),
    lastSeq: message.seq,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    mentionRanges: addSeqs(
      conversation.mentionRanges,
      isMention ? [message.seq] : []
    )
  };
}

export interface CounterChange {
  counter: "revision" | "receiptRevision";
  value: number;
  /** The affected messages; each increased the counter by one. */
  seqs: number[];
}

/** The cursor advances only if no earlier change was missed. */
export function recordCounterChange(
  conversation: CachedConversation,
  { counter, value, seqs }: CounterChange
): CachedConversation {
  const { cursor } = conversation;
  const isNextChange = cursor[counter] + seqs.length === value;
  return {
    ...conversation,
    lastSeq: Math.max(conversation.lastSeq, ...seqs),
    [counter]: Math.max(conversation[counter], value),
    cursor: isNextChange ? { ...cursor, [counter]: value } : cursor
  };
}
