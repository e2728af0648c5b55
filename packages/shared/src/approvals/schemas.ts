import { z } from "zod";
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  pageQuerySchema
} from "../core";
import { userSummarySchema } from "../directory";
import {
  attachmentSchema,
  attachmentUrlSchema,
  MAX_VOICE_CLIP_DURATION_MS
} from "../files";
import { requestFormDataSchema } from "./form-data";
import { leaveHalfSchema } from "./leave-days";
import {
  MAX_OPINION_VOICE_LEVELS,
  MAX_REQUEST_ATTACHMENTS,
  MAX_REQUEST_TEXT_LENGTH
} from "./limits";
import { requestTypeSchema } from "./request-types";

const requestStatusSchema = z.enum([
  "draft",
  "pending",
  "approved",
  "rejected",
  "withdrawn"
]);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

const decisionSchema = z.enum(["approved", "rejected"]);
export type ApprovalDecision = z.infer<typeof decisionSchema>;

export const saveRequestInputSchema = z.object({
  id: idSchema,
  type: requestTypeSchema,
  /** `pending` submits the request; `formData` must then satisfy the schema of `type`. */
  status: requestStatusSchema.extract(["draft", "pending"]),
  formData: requestFormDataSchema,
  attachments: z
    .array(attachmentUrlSchema)
    .max(MAX_REQUEST_ATTACHMENTS)
    .default([]),
  /** False makes a request that is already submitted return 409, so that edits are not dropped unnoticed. */
  mayBeRetry: z.boolean().default(true)
});
export type SaveRequestInput = z.infer<typeof saveRequestInputSchema>;

export const decisionInputSchema = z.object({
  decision: decisionSchema,
  /** The step that the caller saw. Required from a caller who decided an earlier step. */
  stepId: idSchema.nullish(),
  comment: createTextSchema(MAX_REQUEST_TEXT_LENGTH).trim().nullish(),
  voiceUrl: attachmentUrlSchema.nullish(),
  voiceDurationMs: z.int().min(0).max(MAX_VOICE_CLIP_DURATION_MS).nullish(),
  voiceLevels: z
    .array(z.number().min(0).max(1))
    .max(MAX_OPINION_VOICE_LEVELS)
    .nullish()
});
export type DecisionInput = z.infer<typeof decisionInputSchema>;

/** The first half-day that the applicant works again. A trip has whole days, so its `half` must be the morning. */
export const earlyReturnInputSchema = z.object({
  date: localDateSchema,
  half: leaveHalfSchema.default("morning")
});

const earlyReturnSchema = earlyReturnInputSchema.extend({
  recordedAt: instantSchema,
  /** The request's `formData` when it was approved. */
  approvedFormData: requestFormDataSchema
});
export type EarlyReturn = z.infer<typeof earlyReturnSchema>;

const approvalStepSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  /** Counts from 1. */
  order: z.int(),
  approverId: idSchema,
  approver: userSummarySchema,
  /** Who decided for the approver, or may do so now. */
  deputy: userSummarySchema.nullable(),
  decision: z.enum(["pending", ...decisionSchema.options]),
  comment: z.string().nullable(),
  voiceUrl: z.string().nullable(),
  voiceDurationMs: z.int().nullable(),
  voiceLevels: z.array(z.number()).nullable(),
  reachedAt: instantSchema.nullable(),
  decidedAt: instantSchema.nullable()
});
export type ApprovalStep = z.infer<typeof approvalStepSchema>;

const requestFieldsSchema = z.object({
  id: idSchema,
  type: requestTypeSchema,
  applicantId: idSchema,
  applicant: userSummarySchema,
  formData: requestFormDataSchema,
  attachments: z.array(z.string()),
  status: requestStatusSchema,
  /** The `order` of the last step reached; 0 for a draft. */
  currentStep: z.int(),
  createdAt: instantSchema
});

export const approvalRequestSchema = requestFieldsSchema.extend({
  applicantUnitName: z.string(),
  submittedAt: instantSchema.nullable(),
  closedAt: instantSchema.nullable(),
  /** The start of an approved leave or trip. */
  cancellableUntil: instantSchema.nullable(),
  /** Set if the leave or trip was ended early. `formData` then has the shortened period. */
  earlyReturn: earlyReturnSchema.nullable(),
  steps: z.array(approvalStepSchema),
  /** Describes every URL in `formData`, `attachments` and `steps`. */
  files: z.array(attachmentSchema)
});
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

export const inboxEntrySchema = requestFieldsSchema.extend({
  /** When the request entered the listed tab. */
  listedAt: instantSchema,
  waitingFor: userSummarySchema.nullable(),
  /** Filled only for a draft, so that it opens from a cached list. */
  files: z.array(attachmentSchema)
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

export const inboxTabSchema = z.enum(["pending", "processed", "submitted"]);
export type InboxTab = z.infer<typeof inboxTabSchema>;

export const requestListQuerySchema = pageQuerySchema.extend({
  type: requestTypeSchema.optional()
});
export type RequestListQuery = z.infer<typeof requestListQuerySchema>;

export const inboxQuerySchema = requestListQuerySchema.extend({
  tab: inboxTabSchema.default("submitted")
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;
