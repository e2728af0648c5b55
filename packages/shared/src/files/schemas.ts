import { z } from "zod";
import { idSchema } from "../core";

/** Relative to the server's address. The uploader chooses `id`, so the URL is known before the upload. */
export function getAttachmentUrl(id: string): string {
  return `/attachments/${id}`;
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
