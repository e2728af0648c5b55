import type { AccessRules } from "./access_rule";
import { accountsRules } from "./accounts_rules";
import { adminRules } from "./admin_rules";
import { announcementsRules } from "./announcements_rules";
import { approvalsRules } from "./approvals_rules";
import { appsRules } from "./apps_rules";
import { attendanceRules } from "./attendance_rules";
import { calendarRules } from "./calendar_rules";
import { chatRules } from "./chat_rules";
import { directoryRules } from "./directory_rules";
import { driveRules } from "./drive_rules";
import { filesRules } from "./files_rules";
import { mailRules } from "./mail_rules";
import { searchRules } from "./search_rules";
import { workLogsRules } from "./work_logs_rules";

/** Who may call each route. The access test and the bad input test both walk this table. */
export const routeRules: AccessRules = {
  ...accountsRules,
  ...adminRules,
  ...announcementsRules,
  ...approvalsRules,
  ...appsRules,
  ...attendanceRules,
  ...calendarRules,
  ...chatRules,
  ...directoryRules,
  ...driveRules,
  ...filesRules,
  ...mailRules,
  ...searchRules,
  ...workLogsRules
};
