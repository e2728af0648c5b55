import { BINARY, defineRoutes, idParamsSchema } from "../core";
import {
  documentPageParamsSchema,
  documentPageQuerySchema,
  documentPreviewSchema,
  thumbnailQuerySchema
} from "./previews";
import { attachmentSchema, uploadAttachmentQuerySchema } from "./schemas";

export const filesRoutes = defineRoutes("files", {
  uploadAttachment: {
    summary: "Upload a file, which stays private until it is attached",
    method: "POST",
    path: "/attachments",
    access: "staff",
    query: uploadAttachmentQuerySchema,
    body: BINARY,
    response: attachmentSchema
  },
  getAttachmentContent: {
    summary: "Download an attachment, or a byte range of it",
    method: "GET",
    path: "/attachments/{id}",
    access: "staff",
    params: idParamsSchema,
    response: BINARY
  },
  getAttachment: {
    summary: "Get an attachment's name, size and type",
    method: "GET",
    path: "/attachments/{id}/metadata",
    access: "staff",
    params: idParamsSchema,
    response: attachmentSchema
  },
  getAttachmentThumbnail: {
    summary: "Get a picture's thumbnail as WebP",
    method: "GET",
    path: "/attachments/{id}/thumbnail",
    access: "staff",
    params: idParamsSchema,
    query: thumbnailQuerySchema,
    response: BINARY
  },
  getAttachmentPreview: {
    summary: "List an attachment's pages, converting it if necessary",
    method: "GET",
    path: "/attachments/{id}/preview",
    access: "staff",
    params: idParamsSchema,
    response: documentPreviewSchema
  },
  getAttachmentPage: {
    summary: "Get one page of an attachment as JPEG",
    method: "GET",
    path: "/attachments/{id}/pages/{pageNumber}",
    access: "staff",
    params: documentPageParamsSchema,
    query: documentPageQuerySchema,
    response: BINARY
  }
});
