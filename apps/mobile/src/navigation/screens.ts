import {
  adminScreens,
  type AdminParamList
} from "../features/admin/navigation";
import {
  announcementsScreens,
  type AnnouncementsParamList
} from "../features/announcements/navigation";
import {
  approvalsScreens,
  type ApprovalsParamList
} from "../features/approvals/navigation";
import { appsScreens, type AppsParamList } from "../features/apps/navigation";
import {
  attendanceScreens,
  type AttendanceParamList
} from "../features/attendance/navigation";
import {
  auditScreens,
  type AuditParamList
} from "../features/audit/navigation";
import {
  calendarScreens,
  type CalendarParamList
} from "../features/calendar/navigation";
import { chatScreens, type ChatParamList } from "../features/chat/navigation";
import {
  checkInsScreens,
  type CheckInsParamList
} from "../features/check-ins/navigation";
import {
  directoryScreens,
  type DirectoryParamList
} from "../features/directory/navigation";
import {
  driveScreens,
  type DriveParamList
} from "../features/drive/navigation";
import {
  filesScreens,
  type FilesParamList
} from "../features/files/navigation";
import { mailScreens, type MailParamList } from "../features/mail/navigation";
import { meScreens, type MeParamList } from "../features/me/navigation";
import {
  screenshotScreens,
  type ScreenshotParamList
} from "../features/screenshot/navigation";
import {
  searchScreens,
  type SearchParamList
} from "../features/search/navigation";
import {
  staffImportScreens,
  type StaffImportParamList
} from "../features/staff-import/navigation";
import {
  workLogsScreens,
  type WorkLogsParamList
} from "../features/work-logs/navigation";
import type { ScreenMap } from "./types";

export type FeatureParamList = AdminParamList &
  AnnouncementsParamList &
  ApprovalsParamList &
  AppsParamList &
  AttendanceParamList &
  AuditParamList &
  CalendarParamList &
  ChatParamList &
  CheckInsParamList &
  DirectoryParamList &
  DriveParamList &
  FilesParamList &
  MailParamList &
  MeParamList &
  ScreenshotParamList &
  SearchParamList &
  StaffImportParamList &
  WorkLogsParamList;

export const featureScreens: ScreenMap<FeatureParamList> = {
  ...adminScreens,
  ...announcementsScreens,
  ...approvalsScreens,
  ...appsScreens,
  ...attendanceScreens,
  ...auditScreens,
  ...calendarScreens,
  ...chatScreens,
  ...checkInsScreens,
  ...directoryScreens,
  ...driveScreens,
  ...filesScreens,
  ...mailScreens,
  ...meScreens,
  ...screenshotScreens,
  ...searchScreens,
  ...staffImportScreens,
  ...workLogsScreens
};
