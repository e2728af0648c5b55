import type { announcementsRoutes } from "@chancery/shared";
import { requireAnnouncement } from "../service/announcements/access";
import {
  publishAnnouncement,
  withdrawAnnouncement
} from "../service/announcements/publishing";
import {
  countUnreadAnnouncements,
  listAnnouncements,
  markAnnouncementRead
} from "../service/announcements/reading";
import {
  getAnnouncementReceipts,
  listAnnouncementRecipients,
  sendAnnouncementReminder
} from "../service/announcements/receipts";
import type { RouteHandlers } from "./http/route_handlers";

export const announcementsRouter: RouteHandlers<typeof announcementsRoutes> = {
  publishAnnouncement: ({ context, actor, body }) =>
    publishAnnouncement(context, actor, body),
  listAnnouncements: ({ context, actor, query }) =>
    listAnnouncements(context, actor, query),
  countUnreadAnnouncements: ({ context, actor }) =>
    countUnreadAnnouncements(context, actor),
  getAnnouncement: ({ context, actor, params }) =>
    requireAnnouncement(context.database, actor, params.id),
  markAnnouncementRead: ({ context, actor, params }) =>
    markAnnouncementRead(context, actor, params.id),
  withdrawAnnouncement: ({ context, actor, params }) =>
    withdrawAnnouncement(context, actor, params.id),
  getAnnouncementReceipts: ({ context, actor, params }) =>
    getAnnouncementReceipts(context, actor, params.id),
  listAnnouncementRecipients: ({ context, actor, params, query }) =>
    listAnnouncementRecipients(context, actor, params.id, query),
  sendAnnouncementReminder: ({ context, actor, params }) =>
    sendAnnouncementReminder(context, actor, params.id)
};
