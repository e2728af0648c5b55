import {
  parseEventRecordId,
  type NotificationCategory
} from "@chancery/shared";
import type { RootParamList } from "../../navigation";

type AppRoute = {
  [Name in keyof RootParamList]: [name: Name, params: RootParamList[Name]];
}[keyof RootParamList];

/** The screen that a tap opens, from the notification's `recordId`. */
export const notificationRoutes: Record<
  NotificationCategory,
  (recordId: string) => AppRoute
> = {
  announcement: announcementId => ["Announcement", { announcementId }],
  approval: requestId => ["RequestDetail", { requestId }],
  calendar: recordId => ["EventDetail", parseEventRecordId(recordId)],
  chat: conversationId => ["Chat", { conversationId }],
  mail: mailId => ["MailThread", { mailId }],
  workLog: workLogId => ["WorkLog", { workLogId }]
};
