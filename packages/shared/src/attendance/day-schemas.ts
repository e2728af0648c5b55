import { z } from "zod";
import {
  idSchema,
  instantSchema,
  localDateSchema,
  localMonthSchema,
  localTimeSchema,
  pageQuerySchema,
  searchQuerySchema
} from "../core";
import { userSchema } from "../directory";
import { attendanceRecordSchema, attendanceRuleSchema } from "./schemas";

/** Every figure counts days. Once a month is over, `workingDays = present + leave + trip + missing`. */
const attendanceFigureSchema = z.enum([
  "workingDays",
  "present",
  "leave",
  "trip",
  "missing",
  "late",
  "early",
  "noClockOut",
  "outOfRange",
  "mocked",
  "restDaysWorked"
]);
export type AttendanceFigure = z.infer<typeof attendanceFigureSchema>;
export const ATTENDANCE_FIGURES = attendanceFigureSchema.options;

const totalsSchema = z.record(attendanceFigureSchema, z.number());
export type AttendanceTotals = z.infer<typeof totalsSchema>;

const absenceKindSchema = z.enum(["leave", "trip"]);
export type AbsenceKind = z.infer<typeof absenceKindSchema>;

const attendanceDaySchema = z.object({
  date: localDateSchema,
  isWorkingDay: z.boolean(),
  isHoliday: z.boolean(),
  /** The hours to be worked after leave and trips, or null if there are none. */
  shift: z
    .object({ shiftStart: localTimeSchema, shiftEnd: localTimeSchema })
    .nullable(),
  absence: z.object({
    morning: absenceKindSchema.nullable(),
    afternoon: absenceKindSchema.nullable()
  }),
  /** What this day adds to each of the month's totals. */
  figures: totalsSchema,
  punches: z.array(attendanceRecordSchema)
});
export type AttendanceDay = z.infer<typeof attendanceDaySchema>;
export type DayAbsence = AttendanceDay["absence"];

export const attendanceTodaySchema = z.object({
  now: instantSchema,
  timeZone: z.string(),
  /** Lets the phone show the office's time without resolving `timeZone`. */
  utcOffsetMs: z.number(),
  rule: attendanceRuleSchema.nullable(),
  day: attendanceDaySchema
});
export type AttendanceToday = z.infer<typeof attendanceTodaySchema>;

export const attendanceMonthSchema = z.object({
  month: localMonthSchema,
  days: z.array(attendanceDaySchema),
  totals: totalsSchema
});
export type AttendanceMonth = z.infer<typeof attendanceMonthSchema>;

export const attendanceReportRowSchema = z.object({
  user: userSchema.pick({
    id: true,
    workId: true,
    name: true,
    unitName: true,
    avatarUrl: true
  }),
  totals: totalsSchema
});
export type AttendanceReportRow = z.infer<typeof attendanceReportRowSchema>;

export const attendanceReportRowQuerySchema = pageQuerySchema.extend({
  /** Matches people as the directory does. */
  q: searchQuerySchema.optional(),
  /** Lists only those for whom this figure is above 0, the highest first. */
  figure: attendanceFigureSchema.optional()
});
export type AttendanceReportRowQuery = z.infer<
  typeof attendanceReportRowQuerySchema
>;

export const attendanceReportSchema = z.object({
  unitId: idSchema,
  unitName: z.string(),
  month: localMonthSchema,
  totals: totalsSchema
});
export type AttendanceReport = z.infer<typeof attendanceReportSchema>;

export const attendanceReportParamsSchema = z.object({
  unitId: idSchema,
  month: localMonthSchema
});
export type AttendanceReportParams = z.infer<
  typeof attendanceReportParamsSchema
>;
