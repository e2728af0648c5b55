import { BINARY, defineRoutes, idParamsSchema } from "../core";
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
  }
});
