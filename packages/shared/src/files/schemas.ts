import { z } from "zod";
import { createLineSchema, idSchema } from "../core";
import { MAX_FILE_NAME_LENGTH } from "./limits";

/** Relative to the server's address. The uploader chooses `id`, so the URL is known before the upload. */
export function getAttachmentUrl(id: string): string {
  return `/attachments/${id}`;
}

export function getAttachmentId(url: string): string {
  return url.slice(url.lastIndexOf("/") + 1);
}

export const attachmentUrlSchema = z
  .string()
  .regex(/^\/attachments\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const attachmentSchema = z.object({
  id: idSchema,
  url: attachmentUrlSchema,
  name: z.string(),
  size: z.int(),
  mime: z.string()
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** Normalised to NFC. A name is never a path, so it has no separators. */
export const fileNameSchema = createLineSchema(MAX_FILE_NAME_LENGTH)
  .min(1)
  .normalize("NFC")
  .refine(name => !/[/\\]|^\.{1,2}$/.test(name), "invalid_file_name");

export const uploadAttachmentQuerySchema = z.object({
  name: fileNameSchema,
  id: idSchema.optional()
});
export type UploadAttachmentQuery = z.infer<typeof uploadAttachmentQuerySchema>;
