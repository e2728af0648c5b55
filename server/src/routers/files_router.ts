import type { filesRoutes } from "@chancery/shared";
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
    getAttachment(context, actor, params.id)
};
