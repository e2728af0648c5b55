import { z } from "zod";
import {
  idParamsSchema,
  idSchema,
  instantSchema,
  queryBooleanSchema
} from "../core";
import { userSummarySchema } from "../directory";

export const driveVersionSchema = z.object({
  id: idSchema,
  /** From 1. The highest is the current version. */
  number: z.int(),
  size: z.int(),
  creator: userSummarySchema,
  createdAt: instantSchema
});
export type DriveVersion = z.infer<typeof driveVersionSchema>;

export const driveVersionParamsSchema = idParamsSchema.extend({
  versionId: idSchema
});

const fileActionSchema = z.enum([
  "create",
  "view",
  "download",
  "edit",
  "move",
  "share",
  "delete"
]);

const fileOperationSchema = z.enum([
  "created",
  "uploaded",
  "viewed",
  "downloaded",
  "attached",
  "renamed",
  "labelled",
  "replaced",
  "version_restored",
  "moved",
  "permissions_changed",
  "trashed",
  "restored",
  "purged"
]);
export type FileOperation = z.infer<typeof fileOperationSchema>;

export const fileEventSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  /** The item's name after the event. */
  itemName: z.string(),
  actorId: idSchema,
  actor: userSummarySchema,
  action: fileActionSchema,
  /** A subdivision of `action`. */
  operation: fileOperationSchema,
  at: instantSchema
});
export type FileEvent = z.infer<typeof fileEventSchema>;

export const drivePreviewQuerySchema = z.object({
  /** Marks a repeated request for a preview that is already open, which is not another view. */
  isRefresh: queryBooleanSchema.default(false)
});
export type DrivePreviewQuery = z.infer<typeof drivePreviewQuerySchema>;
