import { z } from "zod";
import {
  createLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema
} from "../core";
import { userSchema, userSummarySchema } from "../directory";
import { attachmentSchema, attachmentUrlSchema } from "../files";

export const MAX_ANNOUNCEMENT_ATTACHMENTS = 20;
export const MAX_ANNOUNCEMENT_UNITS = 200;

export const announcementInputSchema = z.object({
  id: idSchema,
  title: createLineSchema(200).min(1),
  body: createTextSchema(50_000).trim().min(1),
  /** Each unit includes its descendants. */
  targetUnitIds: z.array(idSchema).min(1).max(MAX_ANNOUNCEMENT_UNITS),
  attachments: z
    .array(attachmentUrlSchema)
    .max(MAX_ANNOUNCEMENT_ATTACHMENTS)
    .default([])
});
export type AnnouncementInput = z.infer<typeof announcementInputSchema>;

export const announcementSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  title: z.string(),
  body: z.string(),
  targetUnitIds: z.array(idSchema),
  /** As they were at publication. */
  targetUnitNames: z.array(z.string()),
  attachments: z.array(attachmentUrlSchema),
  files: z.array(attachmentSchema),
  publishedAt: instantSchema,
  remindedAt: instantSchema.nullable(),
  withdrawnAt: instantSchema.nullable(),
  withdrawnBy: userSummarySchema.nullable(),
  /** At most the caller's own id. The author pages through the others with `listAnnouncementRecipients`. */
  readBy: z.array(idSchema),
  /** Always false for a caller who was not a recipient at publication. */
  isUnread: z.boolean(),
  canWithdraw: z.boolean()
});
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementPreviewSchema = announcementSchema
  .pick({
    id: true,
    author: true,
    title: true,
    publishedAt: true,
    remindedAt: true,
    withdrawnAt: true,
    isUnread: true
  })
  .extend({ excerpt: z.string(), hasAttachments: z.boolean() });
export type AnnouncementPreview = z.infer<typeof announcementPreviewSchema>;

export const announcementListQuerySchema = pageQuerySchema.extend({
  scope: z.enum(["all", "unread", "own"]).default("all")
});
export type AnnouncementListQuery = z.infer<typeof announcementListQuerySchema>;

export const announcementReceiptsSchema = z.object({
  readCount: z.int(),
  /** Excludes disabled accounts. */
  unreadCount: z.int(),
  /** Null if the rate limit allows a reminder now. */
  nextReminderAt: instantSchema.nullable(),
  /** Disregards the rate limit. */
  canRemind: z.boolean()
});
export type AnnouncementReceipts = z.infer<typeof announcementReceiptsSchema>;

export const announcementRecipientSchema = userSchema
  .pick({ id: true, name: true, avatarUrl: true, title: true, unitName: true })
  .extend({ readAt: instantSchema.nullable() });
export type AnnouncementRecipient = z.infer<typeof announcementRecipientSchema>;

export const announcementRecipientQuerySchema = pageQuerySchema.extend({
  status: z.enum(["read", "unread"])
});
export type AnnouncementRecipientQuery = z.infer<
  typeof announcementRecipientQuerySchema
>;
