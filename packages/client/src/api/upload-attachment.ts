import type { Attachment } from "@chancery/shared";
import type { LocalFile, TransferOptions } from "../adapters";
import type { ApiClient } from "./api-client";

/** Idempotent: `file.id` is the attachment's id. */
export function uploadAttachment(
  api: ApiClient,
  file: LocalFile,
  transfer?: TransferOptions
): Promise<Attachment> {
  return api.uploadFile(
    "POST",
    `/attachments?id=${file.id}&name=${encodeURIComponent(file.name)}`,
    file,
    transfer
  );
}
