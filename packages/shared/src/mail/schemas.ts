import { z } from "zod";
import {
  createLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchQuerySchema,
  snippetSchema
} from "../core";
import { userSummarySchema } from "../directory";
import { attachmentSchema } from "../files";
import {
  MAX_MAIL_ATTACHMENTS,
  MAX_MAIL_BODY_LENGTH,
  MAX_MAIL_RECIPIENTS,
  MAX_MAIL_SUBJECT_LENGTH,
  MAX_MAILS_PER_CHANGE
} from "./limits";

export const mailFolderSchema = z.enum(["inbox", "sent", "drafts", "trash"]);
export type MailFolder = z.infer<typeof mailFolderSchema>;

/** What a list row shows. `folder` and `read` belong to the caller's own copy. */
const mailSummarySchema = z.object({
  id: idSchema,
  threadId: idSchema,
  fromId: idSchema,
  from: userSummarySchema,
  /** The first three of To and Cc. */
  firstRecipients: z.array(userSummarySchema),
  recipientCount: z.int(),
  subject: z.string(),
  preview: z.string(),
  folder: mailFolderSchema,
  read: z.boolean(),
  sentAt: instantSchema.nullable(),
  /** `sentAt`, or the time of a draft's last save. */
  listedAt: instantSchema
});
export type MailSummary = z.infer<typeof mailSummarySchema>;

export const mailSchema = mailSummarySchema.extend({
  toIds: z.array(idSchema),
  ccIds: z.array(idSchema),
  body: z.string(),
  attachments: z.array(attachmentSchema.extend({ fileId: idSchema })),
  /** Null for everyone but the author: a recipient may have no part in that mail. */
  replyToId: idSchema.nullable(),
  /** A draft's revision; 0 for a sent mail. */
  revision: z.int()
});
export type Mail = z.infer<typeof mailSchema>;

/** A thread's newest mail in one folder. The added fields cover the mails that `getMailThread` shows. */
export const mailThreadSummarySchema = mailSummarySchema.extend({
  mailIds: z.array(idSchema),
  unreadIds: z.array(idSchema),
  hasAttachments: z.boolean()
});
export type MailThreadSummary = z.infer<typeof mailThreadSummarySchema>;

/** The caller's mails of one thread: those in Trash if `mail` is, and otherwise the rest. */
export const mailThreadSchema = z.object({
  /** The requested mail, which may be older than the first page. */
  mail: mailSchema,
  /** Covers every page. */
  mailIds: z.array(idSchema),
  /** Newest first. */
  items: z.array(mailSchema),
  nextCursor: z.string().nullable()
});
export type MailThread = z.infer<typeof mailThreadSchema>;

export const mailSearchHitSchema = mailSchema.extend({
  subjectSnippet: snippetSchema,
  snippet: snippetSchema
});
export type MailSearchHit = z.infer<typeof mailSearchHitSchema>;

/** Orders the writes to one draft, and detects concurrent edits on two devices. */
const draftVersionSchema = z.object({
  /** Generated when a device starts to edit the draft. */
  writerId: idSchema,
  /** The revision from which the writer started; 0 for a new draft. */
  baseRevision: z.int32().min(0),
  /** Counts up from `baseRevision` with each write. */
  revision: z.int32().min(1)
});
export type MailDraftVersion = z.infer<typeof draftVersionSchema>;

const recipientIdsSchema = z.array(idSchema).max(MAX_MAIL_RECIPIENTS);
const subjectSchema = createLineSchema(MAX_MAIL_SUBJECT_LENGTH);
const bodySchema = createTextSchema(MAX_MAIL_BODY_LENGTH);

/** The rules for sending, which the editor and the server share. */
export const mailFieldsSchema = z.object({
  toIds: recipientIdsSchema.min(1, "mail_recipient_required"),
  ccIds: recipientIdsSchema,
  subject: subjectSchema.min(1),
  body: bodySchema
});

export const mailDraftInputSchema = z.object({
  toIds: recipientIdsSchema.default([]),
  ccIds: recipientIdsSchema.default([]),
  subject: subjectSchema.default(""),
  body: bodySchema.default(""),
  attachments: z
    .array(z.object({ fileId: idSchema }))
    .max(MAX_MAIL_ATTACHMENTS)
    .default([]),
  /** The mail that this one answers. */
  replyToId: idSchema.nullable().default(null),
  /** Without `replyToId`, this mail answers the caller's newest mail of the thread. */
  threadId: idSchema.nullable().default(null),
  version: draftVersionSchema
});
export type MailDraftInput = z.infer<typeof mailDraftInputSchema>;

export const sendMailInputSchema = mailDraftInputSchema.extend({
  id: idSchema,
  toIds: mailFieldsSchema.shape.toIds,
  subject: mailFieldsSchema.shape.subject,
  version: draftVersionSchema.optional(),
  /** A request that names another folder, such as "drafts", is refused instead of sent. */
  folder: z.literal("sent").optional()
});
export type SendMailInput = z.infer<typeof sendMailInputSchema>;

export const mailChangeSchema = z.object({
  /** "trash", or the folder that the mail came from. */
  folder: mailFolderSchema.optional(),
  read: z.boolean().optional()
});
export type MailChange = z.infer<typeof mailChangeSchema>;

export const mailIdsSchema = z.object({
  ids: z.array(idSchema).min(1).max(MAX_MAILS_PER_CHANGE)
});

export const mailBatchChangeSchema = mailIdsSchema.extend({
  /** False returns each mail to the folder that it came from. */
  isTrashed: z.boolean().optional(),
  read: z.boolean().optional()
});
export type MailBatchChange = z.infer<typeof mailBatchChangeSchema>;

export const mailListQuerySchema = pageQuerySchema.extend({
  folder: mailFolderSchema.default("inbox")
});
export type MailListQuery = z.infer<typeof mailListQuerySchema>;

export const mailThreadListQuerySchema = pageQuerySchema.extend({
  folder: mailFolderSchema.exclude(["drafts"]).default("inbox")
});

export const mailSearchQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema
});
export type MailSearchQuery = z.infer<typeof mailSearchQuerySchema>;
