import { z } from "zod";
import {
  createPageSchema,
  defineRoutes,
  idParamsSchema,
  pageQuerySchema
} from "../core";
import {
  mailBatchChangeSchema,
  mailChangeSchema,
  mailDraftInputSchema,
  mailIdsSchema,
  mailListQuerySchema,
  mailSchema,
  mailSearchHitSchema,
  mailSearchQuerySchema,
  mailThreadListQuerySchema,
  mailThreadSchema,
  mailThreadSummarySchema,
  sendMailInputSchema
} from "./schemas";

export const mailRoutes = defineRoutes("mail", {
  sendMail: {
    summary: "Send a new mail or a draft",
    method: "POST",
    path: "/mail",
    access: "staff",
    body: sendMailInputSchema,
    response: mailSchema
  },
  saveMailDraft: {
    summary: "Create or replace a draft",
    method: "PUT",
    path: "/mail/drafts/{id}",
    access: "staff",
    params: idParamsSchema,
    body: mailDraftInputSchema
  },
  discardMailDraft: {
    summary: "Delete a draft, unless it has been sent",
    method: "DELETE",
    path: "/mail/drafts/{id}",
    access: "staff",
    params: idParamsSchema
  },
  listMail: {
    summary: "List the mails of a folder, newest first",
    method: "GET",
    path: "/mail",
    access: "staff",
    query: mailListQuerySchema,
    response: createPageSchema(mailSchema)
  },
  listMailThreads: {
    summary: "List the threads of a folder, newest first",
    method: "GET",
    path: "/mail/threads",
    access: "staff",
    query: mailThreadListQuerySchema,
    response: createPageSchema(mailThreadSummarySchema)
  },
  countUnreadMail: {
    summary: "Count the unread mails in the inbox",
    method: "GET",
    path: "/mail/unread-count",
    access: "staff",
    response: z.object({ count: z.int() })
  },
  searchMail: {
    summary: "Search the caller's sent and received mail, newest first",
    method: "GET",
    path: "/mail/search",
    access: "staff",
    query: mailSearchQuerySchema,
    response: createPageSchema(mailSearchHitSchema)
  },
  getMail: {
    summary: "Get the caller's copy of a mail",
    method: "GET",
    path: "/mail/{id}",
    access: "staff",
    params: idParamsSchema,
    response: mailSchema
  },
  getMailThread: {
    summary: "Get a mail with the caller's other mails of its thread",
    method: "GET",
    path: "/mail/{id}/thread",
    access: "staff",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: mailThreadSchema
  },
  updateMail: {
    summary: "Move the caller's copy of a mail, or change its read state",
    method: "PATCH",
    path: "/mail/{id}",
    access: "staff",
    params: idParamsSchema,
    body: mailChangeSchema,
    response: mailSchema
  },
  updateMails: {
    summary: "Trash, restore or mark the caller's copies of several mails",
    method: "PATCH",
    path: "/mail",
    access: "staff",
    body: mailBatchChangeSchema
  },
  deleteTrashedMails: {
    summary: "Permanently delete mails from the caller's Trash",
    method: "POST",
    path: "/mail/trash/deletions",
    access: "staff",
    body: mailIdsSchema
  },
  emptyMailTrash: {
    summary: "Permanently delete every mail in the caller's Trash",
    method: "DELETE",
    path: "/mail/trash",
    access: "staff"
  }
});
