import { z } from "zod";
import {
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema
} from "../core";
import { userSchema } from "../directory";
import { attachmentUrlSchema } from "../files";
import {
  MAX_GROUP_MEMBERS,
  MAX_MESSAGE_IDS_PER_READ,
  MAX_MESSAGE_LENGTH,
  MAX_MESSAGE_VOICE_LEVELS,
  REACTION_EMOJIS
} from "./limits";

const MAX_MEDIA_EDGE_PIXELS = 100_000;
const MAX_MEDIA_DURATION_MS = 24 * 60 * 60 * 1000;

/** What chat shows of a sender, a member or the subject of a contact card. */
export const chatPersonSchema = userSchema.pick({
  id: true,
  name: true,
  avatarUrl: true,
  title: true,
  unitName: true,
  status: true
});
export type ChatPerson = z.infer<typeof chatPersonSchema>;

/** A video is a `file` whose media has dimensions. A recalled message becomes `system`. */
const messageKindSchema = z.enum([
  "text",
  "image",
  "file",
  "voice",
  "card",
  "system"
]);
export type MessageKind = z.infer<typeof messageKindSchema>;

const mediaInputSchema = z.object({
  width: z.int().min(0).max(MAX_MEDIA_EDGE_PIXELS).optional(),
  height: z.int().min(0).max(MAX_MEDIA_EDGE_PIXELS).optional(),
  durationMs: z.number().min(0).max(MAX_MEDIA_DURATION_MS).optional(),
  /** A voice clip's loudness, evenly spaced over its duration. */
  levels: z
    .array(z.number().min(0).max(1))
    .max(MAX_MESSAGE_VOICE_LEVELS)
    .optional(),
  /** A video's poster image. */
  thumbnailUrl: attachmentUrlSchema.optional()
});

/** The server takes `name`, `size` and `mime` from the uploaded file. */
const messageMediaSchema = mediaInputSchema.extend({
  name: z.string(),
  size: z.int(),
  mime: z.string()
});
export type MessageMedia = z.infer<typeof messageMediaSchema>;

/** What the message's sender did. For `owner_changed`, the sender is the new owner. */
const systemLineSchema = z.discriminatedUnion("type", [
  z.object({ type: z.enum(["group_created", "member_left", "owner_changed"]) }),
  z.object({ type: z.literal("group_renamed"), name: z.string() }),
  z.object({ type: z.literal("members_added"), userIds: z.array(idSchema) }),
  z.object({ type: z.literal("member_removed"), userId: idSchema })
]);
export type SystemLine = z.infer<typeof systemLineSchema>;

const messageQuoteSchema = z.discriminatedUnion("status", [
  z.object({
    status: z.literal("visible"),
    id: idSchema,
    seq: z.int(),
    senderId: idSchema,
    kind: messageKindSchema,
    /** The start of the body, or a file's name. */
    text: z.string()
  }),
  /** `hidden`: the source was sent before the viewer joined. */
  z.object({ status: z.enum(["recalled", "hidden"]) })
]);
export type MessageQuote = z.infer<typeof messageQuoteSchema>;

export const reactionInputSchema = z.object({
  emoji: z.enum(REACTION_EMOJIS),
  isActive: z.boolean()
});
export type ReactionInput = z.infer<typeof reactionInputSchema>;
export type ReactionEmoji = ReactionInput["emoji"];

const messageReactionSchema = z.object({
  emoji: z.enum(REACTION_EMOJIS),
  userIds: z.array(idSchema)
});
export type MessageReaction = z.infer<typeof messageReactionSchema>;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  senderId: idSchema,
  /** The position in the conversation: from 1, without gaps. */
  seq: z.int(),
  kind: messageKindSchema,
  body: z.string(),
  sentAt: instantSchema,
  /** `queued` and `failed` exist only on the sender's phone. */
  state: z.enum(["queued", "sent", "recalled", "failed"]),
  /** The number of other members when the message was sent. */
  recipientCount: z.int(),
  /** The conversation's revision at this message's latest recall or reaction, or 0. */
  revision: z.int(),
  /** Present only for the sender. */
  readBy: z.array(idSchema).optional(),
  attachmentUrl: attachmentUrlSchema.optional(),
  media: messageMediaSchema.optional(),
  cardUserId: idSchema.optional(),
  system: systemLineSchema.optional(),
  quote: messageQuoteSchema.optional(),
  mentionIds: z.array(idSchema).optional(),
  isForwarded: z.boolean().optional(),
  reactions: z.array(messageReactionSchema).optional()
});
export type Message = z.infer<typeof messageSchema>;

export const sendMessageInputSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    kind: messageKindSchema.exclude(["system"]),
    body: createTextSchema(MAX_MESSAGE_LENGTH).default(""),
    attachmentUrl: attachmentUrlSchema.nullish(),
    media: mediaInputSchema.optional(),
    cardUserId: idSchema.nullish(),
    replyToId: idSchema.optional(),
    mentionIds: z.array(idSchema).max(MAX_GROUP_MEMBERS).optional(),
    /** The server replaces the content with a copy of this message's. */
    forwardedFromId: idSchema.optional()
  })
  .superRefine(({ kind, body, attachmentUrl, cardUserId }, context) => {
    const checkField = (
      field: string,
      isPresent: boolean,
      isExpected: boolean
    ): void => {
      if (isPresent !== isExpected) {
        context.addIssue({
          code: "custom",
          path: [field],
          message: isExpected ? "required" : "invalid_value"
        });
      }
    };
    if (kind === "text") checkField("body", body.trim() !== "", true);
    checkField("cardUserId", Boolean(cardUserId), kind === "card");
    checkField(
      "attachmentUrl",
      Boolean(attachmentUrl),
      kind !== "text" && kind !== "card"
    );
  });
export type SendMessageInput = z.infer<typeof sendMessageInputSchema>;

export const readMessagesInputSchema = z.object({
  /** A request id. With it, the server confirms the commit by `read.ack`. */
  id: idSchema.optional(),
  conversationId: idSchema,
  messageIds: z.array(idSchema).min(1).max(MAX_MESSAGE_IDS_PER_READ)
});
export type ReadMessagesInput = z.infer<typeof readMessagesInputSchema>;

export const messageHistoryQuerySchema = z
  .object({
    before: idSchema.optional(),
    after: idSchema.optional(),
    around: idSchema.optional(),
    aroundSeq: z.coerce.number<number>().int().min(1).optional(),
    limit: pageQuerySchema.shape.limit
  })
  .refine(
    ({ before, after, around, aroundSeq }) =>
      [before, after, around, aroundSeq].filter(Boolean).length <= 1,
    "history_anchor_conflict"
  );
export type MessageHistoryQuery = z.infer<typeof messageHistoryQuerySchema>;

export const messageHistorySchema = z.object({
  items: z.array(messageSchema),
  /** Everyone whom `items` refer to. */
  people: z.array(chatPersonSchema)
});
export type MessageHistory = z.infer<typeof messageHistorySchema>;

export const messageRecipientSchema = chatPersonSchema.extend({
  hasRead: z.boolean(),
  hasLeft: z.boolean()
});
export type MessageRecipient = z.infer<typeof messageRecipientSchema>;
