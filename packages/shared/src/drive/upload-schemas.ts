import { z } from "zod";
import { idSchema } from "../core";
import { attachmentUrlSchema, fileNameSchema } from "../files";
import { driveItemSchema, driveParentIdSchema } from "./item-schemas";

const digestSchema = z.hash("sha256").toLowerCase();

export const driveUploadQuerySchema = z.object({
  name: fileNameSchema,
  parentId: driveParentIdSchema,
  /** Makes the upload a new version of this file. `parentId` is then ignored. */
  replacedItemId: idSchema.optional(),
  sha256: digestSchema
});
export type DriveUploadQuery = z.infer<typeof driveUploadQuerySchema>;

export const initDriveUploadInputSchema = driveUploadQuerySchema.extend({
  /** An idempotency key: repeating a finished upload returns its item. */
  id: idSchema.optional(),
  size: z.int().min(0),
  proof: digestSchema
});
export type InitDriveUploadInput = z.infer<typeof initDriveUploadInputSchema>;

export const driveUploadResultSchema = z.object({ item: driveItemSchema });
export type DriveUploadResult = z.infer<typeof driveUploadResultSchema>;

export const initDriveUploadResultSchema = z.union([
  driveUploadResultSchema.extend({
    /** False if an earlier attempt finished the upload, because that one may have sent the bytes. */
    isInstant: z.boolean()
  }),
  z.object({ uploadUrl: z.string() })
]);
export type InitDriveUploadResult = z.infer<typeof initDriveUploadResultSchema>;

export const saveAttachmentToDriveInputSchema = z.object({
  /** An idempotency key, as for an upload. */
  id: idSchema.optional(),
  attachmentUrl: attachmentUrlSchema,
  parentId: driveParentIdSchema
});
export type SaveAttachmentToDriveInput = z.infer<
  typeof saveAttachmentToDriveInputSchema
>;
