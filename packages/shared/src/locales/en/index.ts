import { accounts } from "./accounts";
import { admin } from "./admin";
import { announcements } from "./announcements";
import { approvals } from "./approvals";
import { apps } from "./apps";
import { attendance } from "./attendance";
import { audit } from "./audit";
import { calendar } from "./calendar";
import { chat } from "./chat";
import { chatScreens } from "./chat-screens";
import { checkIns } from "./check-ins";
import { common } from "./common";
import { core } from "./core";
import { directory } from "./directory";
import { drive } from "./drive";
import { files } from "./files";
import { mail } from "./mail";
import { profile } from "./profile";
import { screenshot } from "./screenshot";
import { search } from "./search";
import { staffImport } from "./staff-import";
import { workLogs } from "./work-logs";
import { workbench } from "./workbench";

export const en = {
  accounts: accounts.text,
  admin: admin.text,
  announcements: announcements.text,
  approvals: approvals.text,
  apps: apps.text,
  attendance: attendance.text,
  audit: audit.text,
  calendar: calendar.text,
  chat: chat.text,
  chatScreens: chatScreens.text,
  checkIns: checkIns.text,
  common: common.text,
  directory: directory.text,
  drive: drive.text,
  files: files.text,
  mail: mail.text,
  profile: profile.text,
  screenshot: screenshot.text,
  search: search.text,
  staffImport: staffImport.text,
  workLogs: workLogs.text,
  workbench: workbench.text,
  errors: {
    ...accounts.errors,
    ...admin.errors,
    ...announcements.errors,
    ...approvals.errors,
    ...apps.errors,
    ...attendance.errors,
    ...audit.errors,
    ...calendar.errors,
    ...chat.errors,
    ...checkIns.errors,
    ...core.errors,
    ...directory.errors,
    ...drive.errors,
    ...files.errors,
    ...mail.errors,
    ...profile.errors,
    ...search.errors,
    ...staffImport.errors,
    ...workLogs.errors
  },
  notifications: {
    ...announcements.notifications,
    ...approvals.notifications,
    ...calendar.notifications,
    ...mail.notifications,
    ...workLogs.notifications
  }
};
