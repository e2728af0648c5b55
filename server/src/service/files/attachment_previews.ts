import type { DocumentPreview, ThumbnailSize } from "@chancery/shared";
import type { BinaryResponse } from "../../binary_body";
import type { Actor, ServerContext } from "../../context";
import {
  getDocumentPreview,
  renderDocumentPage,
  type PageRequest
} from "../documents/previews";
import { getThumbnail } from "../documents/thumbnails";
import { requireReadableAttachment } from "./attachment_access";

export async function getAttachmentThumbnail(
  context: ServerContext,
  actor: Actor,
  id: string,
  size: ThumbnailSize
): Promise<BinaryResponse> {
  const file = await requireReadableAttachment(context.database, actor, id);
  return getThumbnail(context, file, size);
}

export async function getAttachmentPreview(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<DocumentPreview> {
  const file = await requireReadableAttachment(context.database, actor, id);
  return getDocumentPreview(context, file, { canDownload: true });
}

export async function getAttachmentPage(
  context: ServerContext,
  actor: Actor,
  id: string,
  page: PageRequest
): Promise<BinaryResponse> {
  const file = await requireReadableAttachment(context.database, actor, id);
  return renderDocumentPage(context, file, page, null);
}
