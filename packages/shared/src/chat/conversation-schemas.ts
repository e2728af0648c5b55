import { z } from "zod";
import {
  createLineSchema,
  createQueryArraySchema,
  idSchema,
  instantSchema,
  MAX_PAGE_SIZE,
  pageQuerySchema,
  searchQuerySchema,
  snippetSchema
} from "../core";
import {
  MAX_CACHED_MESSAGES,
  MAX_CONVERSATIONS_PER_CATCH_UP,
  MAX_GROUP_MEMBERS,
  MAX_GROUP_NAME_LENGTH
} from "./limits";
import { chatPersonSchema, messageSchema } from "./message-schemas";
import { seqRangesSchema } from "./seq-ranges";

const conversationTypeSchema = z.enum(["direct", "group"]);
const memberIdsInputSchema = z.array(idSchema).min(1).max(MAX_GROUP_MEMBERS);
const counterSchema = z.int().min(0);

export const conversationSchema = z.object({
  id: idSchema,
  type: conversationTypeSchema,
  /** Null for a direct chat and for an unnamed group. */
  name: z.string().nullable(),
  /** Longest-standing first. */
  memberIds: z.array(idSchema),
  ownerId: idSchema,
  lastMessageAt: instantSchema
});
export type Conversation = z.infer<typeof conversationSchema>;

/** One member's counters and settings: enough to tell whether a cached conversation is current. */
export const conversationStateSchema = z.object({
  id: idSchema,
  /** The first message that this member may see. */
  joinedSeq: z.int(),
  lastSeq: z.int(),
  /** Increases by one with each recall, reaction, rename and membership change. */
  revision: z.int(),
  /** Increases by one with each read of one of this member's messages. */
  receiptRevision: z.int(),
  /** Messages that this member has read or sent, system lines and recalled messages. May omit those up to `badgeClearedSeq`. */
  seenRanges: seqRangesSchema,
  /** Increases with each change of the three fields below. */
  settingsRevision: z.int(),
  /** Messages up to here do not count towards the badge. Their senders still see them as unread. */
  badgeClearedSeq: z.int(),
  isPinned: z.boolean(),
  isMuted: z.boolean()
});
export type ConversationState = z.infer<typeof conversationStateSchema>;

/** A row of the conversation list. */
const conversationSummarySchema = conversationSchema
  .omit({ memberIds: true })
  .extend({
    ...conversationStateSchema.shape,
    memberCount: z.int(),
    /** The first few other members, or this member if they are alone. In a direct chat, the other person. */
    previewMemberIds: z.array(idSchema),
    /** Unseen messages that mention this member. */
    mentionRanges: seqRangesSchema,
    lastMessage: messageSchema.nullable()
  });
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

export const conversationListQuerySchema = pageQuerySchema.extend({
  ids: createQueryArraySchema(idSchema, MAX_PAGE_SIZE).optional()
});
export type ConversationListQuery = z.infer<typeof conversationListQuerySchema>;

export const conversationPageSchema = z.object({
  items: z.array(conversationSummarySchema),
  nextCursor: z.string().nullable(),
  people: z.array(chatPersonSchema)
});
export type ConversationPage = z.infer<typeof conversationPageSchema>;

export const createConversationInputSchema = z.object({
  /** Makes a retry return the same group. */
  id: idSchema.optional(),
  type: conversationTypeSchema,
  /** The members other than the caller. */
  memberIds: memberIdsInputSchema,
  name: createLineSchema(MAX_GROUP_NAME_LENGTH).nullish()
});
export type CreateConversationInput = z.infer<
  typeof createConversationInputSchema
>;

export const renameGroupInputSchema = z.object({
  name: createLineSchema(MAX_GROUP_NAME_LENGTH).min(1)
});

export const addGroupMembersInputSchema = z.object({
  memberIds: memberIdsInputSchema
});

export const conversationSettingsInputSchema = z.object({
  isPinned: z.boolean().optional(),
  isMuted: z.boolean().optional(),
  badgeClearedSeq: counterSchema.optional()
});
export type ConversationSettingsInput = z.infer<
  typeof conversationSettingsInputSchema
>;

/** What the phone already holds of one conversation. */
const catchUpCursorSchema = z.object({
  id: idSchema,
  lastSeq: counterSchema,
  revision: counterSchema,
  /** The caller's cached messages that some recipient has not read. */
  readCounts: z
    .array(z.object({ seq: counterSchema, count: counterSchema }))
    .max(MAX_CACHED_MESSAGES)
});
export type CatchUpCursor = z.infer<typeof catchUpCursorSchema>;

export const catchUpInputSchema = z.object({
  cursors: z
    .array(catchUpCursorSchema)
    .min(1)
    .max(MAX_CONVERSATIONS_PER_CATCH_UP)
});
export type CatchUpInput = z.infer<typeof catchUpInputSchema>;

const conversationChangesSchema = z.object({
  conversation: conversationSummarySchema,
  /** One page of the messages after `lastSeq`. */
  newMessages: z.array(messageSchema),
  /** Messages up to `lastSeq` that were recalled, reacted to or read since. */
  changedMessages: z.array(messageSchema),
  /** The revision up to which `changedMessages` is complete. */
  revision: z.int()
});
export type ConversationChanges = z.infer<typeof conversationChangesSchema>;

export const catchUpResultSchema = z.object({
  /** Omits each conversation of which the caller is not a member. */
  items: z.array(conversationChangesSchema),
  people: z.array(chatPersonSchema)
});
export type CatchUpResult = z.infer<typeof catchUpResultSchema>;

export const messageSearchQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema,
  conversationId: idSchema.optional()
});
export type MessageSearchQuery = z.infer<typeof messageSearchQuerySchema>;

export const messageSearchResultSchema = messageSchema.extend({
  snippet: snippetSchema,
  sender: chatPersonSchema,
  conversationType: conversationTypeSchema,
  conversationTitle: z.string()
});
export type MessageSearchResult = z.infer<typeof messageSearchResultSchema>;
