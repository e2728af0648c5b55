import type { filesRoutes } from "@chancery/shared";
import {
  getAttachmentPage,
  getAttachmentPreview,
  getAttachmentThumbnail
} from "../service/files/attachment_previews";
import {
  getAttachment,
  getAttachmentContent,
  uploadAttachment
} from "../service/files/attachments";
import type { RouteHandlers } from "./http/route_handlers";

export const filesRouter: RouteHandlers<typeof filesRoutes> = {
  uploadAttachment: ({ context, actor, query, body }) =>
    uploadAttachment(context, actor, query, body),
  getAttachmentContent: ({ context, actor, params }) =>
    getAttachmentContent(context, actor, params.id),
  getAttachment: ({ context, actor, params }) =>
    getAttachment(context, actor, params.id),
  getAttachmentThumbnail: ({ context, actor, params, query }) =>
    getAttachmentThumbnail(context, actor, params.id, query.size),
  getAttachmentPreview: ({ context, actor, params }) =>
    getAttachmentPreview(context, actor, params.id),
  getAttachmentPage: ({ context, actor, params, query }) =>
    getAttachmentPage(context, actor, params.id, {
      pageNumber: params.pageNumber,
      width: query.width
    })
};
