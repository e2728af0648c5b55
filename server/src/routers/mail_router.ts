import type { mailRoutes } from "@chancery/shared";
import { requireMail } from "../service/mail/access";
import {
  deleteTrashedMails,
  updateMail,
  updateMails
} from "../service/mail/copy_changes";
import { discardMailDraft, saveMailDraft } from "../service/mail/drafts";
import {
  countUnreadMail,
  getMailThread,
  listMail,
  listMailThreads
} from "../service/mail/listings";
import { searchMail } from "../service/mail/mail_search";
import { sendMail } from "../service/mail/sending";
import type { RouteHandlers } from "./http/route_handlers";

export const mailRouter: RouteHandlers<typeof mailRoutes> = {
  sendMail: ({ context, actor, body }) => sendMail(context, actor, body),
  saveMailDraft: ({ context, actor, params, body }) =>
    saveMailDraft(context, actor, params.id, body),
  discardMailDraft: ({ context, actor, params }) =>
    discardMailDraft(context, actor, params.id),
  listMail: ({ context, actor, query }) => listMail(context, actor, query),
  listMailThreads: ({ context, actor, query }) =>
    listMailThreads(context, actor, query),
  countUnreadMail: ({ context, actor }) => countUnreadMail(context, actor),
  searchMail: ({ context, actor, query }) => searchMail(context, actor, query),
  getMail: ({ context, actor, params }) =>
    requireMail(context.database, actor, params.id),
  getMailThread: ({ context, actor, params, query }) =>
    getMailThread(context, actor, params.id, query),
  updateMail: ({ context, actor, params, body }) =>
    updateMail(context, actor, params.id, body),
  updateMails: ({ context, actor, body }) => updateMails(context, actor, body),
  deleteTrashedMails: ({ context, actor, body }) =>
    deleteTrashedMails(context, actor, body.ids),
  emptyMailTrash: ({ context, actor }) =>
    deleteTrashedMails(context, actor, null)
};
