import { z } from "zod";
import {
  exportQuerySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  timeZoneSchema
} from "../core";
import { userSchema } from "../directory";
import {
  AUDIT_ACTIONS,
  AUDIT_ACTIONS_BY_CATEGORY,
  AUDIT_CATEGORIES
} from "./actions";

export const MAX_EXPORTED_AUDIT_EVENTS = 50_000;

const auditPersonSchema = userSchema.pick({
  id: true,
  workId: true,
  name: true,
  title: true,
  avatarUrl: true
});

export const auditDetailsSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.null()])
);
/** Flat, readable values. A change is a pair of keys, such as `role` and `previousRole`. */
export type AuditDetails = z.infer<typeof auditDetailsSchema>;

export const auditEventSchema = z.object({
  id: z.int(),
  at: instantSchema,
  action: z.enum(AUDIT_ACTIONS),
  /** Null for an operator command or an unauthenticated request. */
  actor: auditPersonSchema.nullable(),
  subject: auditPersonSchema.nullable(),
  /** The path of the affected unit at that time. */
  unitPath: z.string(),
  details: auditDetailsSchema
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

const auditFilterSchema = z.object({
  category: z.enum(AUDIT_CATEGORIES).optional(),
  /** The actor or the subject. */
  userId: idSchema.optional(),
  /** This unit and its descendants. */
  unitId: idSchema.optional(),
  from: instantSchema.optional(),
  /** Exclusive. */
  to: instantSchema.optional()
});
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const auditListQuerySchema = auditFilterSchema.extend(
  pageQuerySchema.shape
);
export type AuditListQuery = z.infer<typeof auditListQuerySchema>;

export const auditExportQuerySchema = auditFilterSchema.extend({
  ...exportQuerySchema.shape,
  timeZone: timeZoneSchema.default("UTC")
});
export type AuditExportQuery = z.infer<typeof auditExportQuerySchema>;

export const recordViewSchema = z.object({
  id: z.int(),
  at: instantSchema,
  action: z.enum(AUDIT_ACTIONS_BY_CATEGORY.recordViews),
  viewer: auditPersonSchema,
  /** The month (`yyyy-MM`) or day (`yyyy-MM-dd`) that was viewed, if the view had one. */
  period: z.string().nullable()
});
export type RecordView = z.infer<typeof recordViewSchema>;
