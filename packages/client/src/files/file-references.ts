import {
  attachmentSchema,
  getAttachmentId,
  getAttachmentUrl,
  getMimeType
} from "@chancery/shared";
import type { LocalFile } from "../adapters";

/** A file that `GET url` downloads, such as an attachment. The content under one `id` never changes. */
export interface RemoteFile extends LocalFile {
  url: string;
}

/** A file on this phone or on the server. It is JSON, so it fits drafts and the send queue. */
export type FormFile = LocalFile & Partial<RemoteFile>;

export const formFileSchema = attachmentSchema.partial({ url: true });

/** For a local file, the URL that it has once it is uploaded. */
export function getFileUrl(file: FormFile): string {
  return file.url ?? getAttachmentUrl(file.id);
}

export function listLocalFiles(files: FormFile[]): LocalFile[] {
  return files.filter(file => file.url === undefined);
}

/** A file, or only its attachment URL. */
export type FileSource = FormFile | string;

/** `fallbackName` gives a bare URL the extension by which the phone detects its format. */
export function resolveFileSource(
  source: FileSource,
  fallbackName: string
): FormFile {
  if (typeof source !== "string") return source;
  return {
    id: getAttachmentId(source),
    url: source,
    name: fallbackName,
    mime: getMimeType(fallbackName),
    size: 0
  };
}
