import { ApiError, createFieldError, createForbiddenError } from "../core";
import type {
  Conversation,
  ConversationState,
  ConversationSummary,
  CreateConversationInput
} from "./conversation-schemas";
import { MAX_GROUP_MEMBERS, MIN_GROUP_MEMBERS } from "./limits";
import { subtractSeqRanges, type SeqRanges } from "./seq-ranges";

export function assertGroupSizeAllowed(memberCount: number): void {
  if (memberCount > MAX_GROUP_MEMBERS) {
    throw createFieldError("memberIds", "group_too_large");
  }
}

/** The members of a new conversation, creator first. Throws if their number does not fit its type. */
export function resolveInitialMemberIds(
  creatorId: string,
  { type, memberIds }: CreateConversationInput
): string[] {
  const uniqueIds = [...new Set([creatorId, ...memberIds])];
  if (type === "direct" && uniqueIds.length !== 2) {
    throw createFieldError("memberIds", "direct_chat_member_count");
  }
  if (type === "group" && uniqueIds.length < MIN_GROUP_MEMBERS) {
    throw createFieldError("memberIds", "group_too_small");
  }
  assertGroupSizeAllowed(uniqueIds.length);
  return uniqueIds;
}

export function assertIsGroup({ id, type }: Conversation): void {
  if (type !== "group") {
    throw new ApiError(400, "not_a_group", `Conversation ${id} is not a group`);
  }
}

export function assertIsGroupOwner(
  { id, ownerId }: Conversation,
  userId: string
): void {
  if (ownerId !== userId) {
    throw createForbiddenError(`The caller does not own group ${id}`);
  }
}

/** The messages that count towards the badge. */
export function getUnreadRanges({
  badgeClearedSeq,
  lastSeq,
  seenRanges
}: ConversationState): SeqRanges {
  return subtractSeqRanges([[badgeClearedSeq + 1, lastSeq + 1]], seenRanges);
}

/** The group's name, or else the names of the first few other members. */
export function getConversationTitle(
  {
    name,
    previewMemberIds
  }: Pick<ConversationSummary, "name" | "previewMemberIds">,
  peopleById: Record<string, { name: string } | undefined>
): string {
  return (
    name ??
    previewMemberIds.flatMap(id => peopleById[id]?.name ?? []).join(", ")
  );
}
