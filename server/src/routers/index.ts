import type { Routes } from "@chancery/shared";
import { accountsRouter } from "./accounts_router";
import { adminRouter } from "./admin_router";
import { announcementsRouter } from "./announcements_router";
import { approvalsRouter } from "./approvals_router";
import { appsRouter } from "./apps_router";
import { attendanceRouter } from "./attendance_router";
import { auditRouter } from "./audit_router";
import { calendarRouter } from "./calendar_router";
import { chatRouter } from "./chat_router";
import { checkInsRouter } from "./check_ins_router";
import { directoryRouter } from "./directory_router";
import { driveRouter } from "./drive_router";
import { filesRouter } from "./files_router";
import { mailRouter } from "./mail_router";
import { profileRouter } from "./profile_router";
import { searchRouter } from "./search_router";
import { staffImportRouter } from "./staff_import_router";
import { workLogsRouter } from "./work_logs_router";
import type { RouteHandlers } from "./http/route_handlers";

export const routeHandlers: RouteHandlers<Routes> = {
  ...accountsRouter,
  ...adminRouter,
  ...announcementsRouter,
  ...approvalsRouter,
  ...appsRouter,
  ...attendanceRouter,
  ...auditRouter,
  ...calendarRouter,
  ...chatRouter,
  ...checkInsRouter,
  ...directoryRouter,
  ...driveRouter,
  ...filesRouter,
  ...mailRouter,
  ...profileRouter,
  ...searchRouter,
  ...staffImportRouter,
  ...workLogsRouter
};
