import { z } from "zod";
import { createPageSchema, defineRoutes, idParamsSchema } from "../core";
import {
  announcementInputSchema,
  announcementListQuerySchema,
  announcementPreviewSchema,
  announcementReceiptsSchema,
  announcementRecipientQuerySchema,
  announcementRecipientSchema,
  announcementSchema
} from "./schemas";

export const announcementsRoutes = defineRoutes("announcements", {
  publishAnnouncement: {
    summary: "Publish an announcement to units within the caller's scope",
    method: "POST",
    path: "/announcements",
    access: "admin",
    body: announcementInputSchema,
    response: announcementSchema
  },
  listAnnouncements: {
    summary: "List the announcements that the caller may read, newest first",
    method: "GET",
    path: "/announcements",
    access: "staff",
    query: announcementListQuerySchema,
    response: createPageSchema(announcementPreviewSchema)
  },
  countUnreadAnnouncements: {
    summary: "Count the caller's unread announcements",
    method: "GET",
    path: "/announcements/unread-count",
    access: "staff",
    response: z.object({ count: z.int() })
  },
  getAnnouncement: {
    summary: "Get an announcement without marking it as read",
    method: "GET",
    path: "/announcements/{id}",
    access: "staff",
    params: idParamsSchema,
    response: announcementSchema
  },
  markAnnouncementRead: {
    summary: "Mark an announcement as read",
    method: "POST",
    path: "/announcements/{id}/read",
    access: "staff",
    params: idParamsSchema
  },
  withdrawAnnouncement: {
    summary: "Hide an announcement from everyone but its author",
    method: "POST",
    path: "/announcements/{id}/withdraw",
    access: "staff",
    params: idParamsSchema
  },
  getAnnouncementReceipts: {
    summary: "Count who has and has not read the caller's announcement",
    method: "GET",
    path: "/announcements/{id}/receipts",
    access: "staff",
    params: idParamsSchema,
    response: announcementReceiptsSchema
  },
  listAnnouncementRecipients: {
    summary: "List who has or has not read the caller's announcement, by name",
    method: "GET",
    path: "/announcements/{id}/recipients",
    access: "staff",
    params: idParamsSchema,
    query: announcementRecipientQuerySchema,
    response: createPageSchema(announcementRecipientSchema)
  },
  sendAnnouncementReminder: {
    summary: "Notify those who have not read the caller's announcement",
    method: "POST",
    path: "/announcements/{id}/remind",
    access: "admin",
    params: idParamsSchema,
    response: z.object({ remindedCount: z.int() })
  }
});
