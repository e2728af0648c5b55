import type { AttendanceFigure } from "@chancery/shared";
import type { ScreenMap } from "../../navigation";
import { restrictToAdmins } from "../admin";
import type { ReportMember } from "./month/use-attendance-month";
import { AttendanceDaysScreen } from "./screens/AttendanceDaysScreen";
import { AttendanceMemberScreen } from "./screens/AttendanceMemberScreen";
import { AttendanceReportScreen } from "./screens/AttendanceReportScreen";
import { AttendanceRuleScreen } from "./screens/AttendanceRuleScreen";
import { AttendanceScreen } from "./screens/AttendanceScreen";
import { WorkCalendarScreen } from "./screens/WorkCalendarScreen";

export type AttendanceParamList = {
  Attendance: undefined;
  /** Without `member`, the user's own days. */
  AttendanceDays: {
    month: string;
    figure: AttendanceFigure;
    member?: ReportMember;
  };
  AttendanceMember: { month: string; member: ReportMember };
  AttendanceReport: { unitId: string; initialMonth?: string };
  AttendanceRule: { unitId: string };
  WorkCalendar: { unitId: string };
};

export const attendanceScreens: ScreenMap<AttendanceParamList> = {
  Attendance: AttendanceScreen,
  AttendanceDays: AttendanceDaysScreen,
  AttendanceMember: AttendanceMemberScreen,
  AttendanceReport: AttendanceReportScreen,
  AttendanceRule: restrictToAdmins(AttendanceRuleScreen),
  WorkCalendar: restrictToAdmins(WorkCalendarScreen)
};
