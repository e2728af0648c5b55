import { z } from "zod";
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  pageQuerySchema
} from "../core";
import { userSummarySchema } from "../directory";

export const WORK_LOG_PERIODS = ["day", "week", "month"] as const;
export const WORK_LOG_SECTIONS = ["done", "planned", "issues"] as const;
export const MAX_WORK_LOG_RECIPIENTS = 200;
const MAX_SECTION_LENGTH = 10_000;

const sectionSchema = createTextSchema(MAX_SECTION_LENGTH).trim();

export const workLogContentSchema = z.object({
  period: z.enum(WORK_LOG_PERIODS),
  /** Any date within the period. */
  date: localDateSchema,
  done: sectionSchema.min(1),
  planned: sectionSchema.default(""),
  issues: sectionSchema.default(""),
  recipientIds: z.array(idSchema).max(MAX_WORK_LOG_RECIPIENTS).default([])
});
export type WorkLogContent = z.infer<typeof workLogContentSchema>;

export const workLogInputSchema = workLogContentSchema.extend({
  /** The idempotency key of this save: a retry cannot overwrite a later edit. */
  revisionId: idSchema.optional()
});
export type WorkLogInput = z.infer<typeof workLogInputSchema>;

export const workLogSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  period: z.enum(WORK_LOG_PERIODS),
  date: localDateSchema,
  done: z.string(),
  planned: z.string(),
  issues: z.string(),
  recipientIds: z.array(idSchema),
  recipients: z.array(userSummarySchema),
  /** The author gets every reader. A recipient gets at most their own id. */
  readBy: z.array(idSchema),
  isUnread: z.boolean(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable()
});
export type WorkLog = z.infer<typeof workLogSchema>;

/** Its sections are truncated. */
export const workLogPreviewSchema = workLogSchema.omit({ recipients: true });
export type WorkLogPreview = z.infer<typeof workLogPreviewSchema>;

export const workLogListQuerySchema = pageQuerySchema.extend({
  scope: z.enum(["own", "received"]).default("own")
});
export type WorkLogListQuery = z.infer<typeof workLogListQuerySchema>;

export const workLogOverviewSchema = z.object({
  unreadCount: z.int(),
  /** The recipients of the caller's newest log, without disabled accounts. */
  defaultRecipientIds: z.array(idSchema)
});
export type WorkLogOverview = z.infer<typeof workLogOverviewSchema>;
