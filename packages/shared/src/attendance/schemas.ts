import { z } from "zod";
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema
} from "../core";
import { orgUnitSchema } from "../directory";
import { workCalendarSchema } from "./work-calendar";

const MAX_PUNCH_REASON_LENGTH = 500;
const MAX_RADIUS_M = 100_000;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180)
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

const ruleFieldsSchema = coordinatesSchema.extend({
  radiusM: z.int().min(1).max(MAX_RADIUS_M),
  shiftStart: localTimeSchema,
  /** A shift that ends before it starts runs overnight. */
  shiftEnd: localTimeSchema
});

export const attendanceRuleInputSchema = ruleFieldsSchema.refine(
  rule => rule.shiftStart !== rule.shiftEnd,
  { path: ["shiftEnd"], error: "shift_has_no_length" }
);
export type AttendanceRuleInput = z.infer<typeof attendanceRuleInputSchema>;

export const attendanceRuleSchema = ruleFieldsSchema.extend({
  id: idSchema,
  unitId: idSchema
});
export type AttendanceRule = z.infer<typeof attendanceRuleSchema>;

const punchTypeSchema = z.enum(["in", "out"]);
export type PunchType = z.infer<typeof punchTypeSchema>;

export const punchReasonSchema = createTextSchema(
  MAX_PUNCH_REASON_LENGTH
).trim();

export const punchInputSchema = coordinatesSchema.extend({
  id: idSchema,
  type: punchTypeSchema,
  /** Required out of range. */
  reason: punchReasonSchema.nullish(),
  isMocked: z.boolean().default(false)
});
export type PunchInput = z.infer<typeof punchInputSchema>;

export const attendanceRecordSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** The date on which the punch's shift starts. */
  date: localDateSchema,
  type: punchTypeSchema,
  at: instantSchema,
  /** `at` in the work calendar's zone, as `yyyy-MM-dd` and `HH:mm:ss`. */
  localDate: localDateSchema,
  localTime: z.string(),
  /** The location is null in a correction, and for a caller who may not see it. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  distanceM: z.number().nullable(),
  inRange: z.boolean(),
  isMocked: z.boolean(),
  reason: z.string().nullable(),
  /** The approved correction request that added this record. */
  requestId: idSchema.nullable(),
  result: z.enum(["normal", "late", "early"])
});
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;
export type PunchResult = AttendanceRecord["result"];

/** The form data of a correction request. `date` is the shift's date, and `time` is in the work calendar's zone. */
export const punchCorrectionSchema = z.object({
  date: localDateSchema,
  type: punchTypeSchema,
  time: localTimeSchema,
  reason: punchReasonSchema.min(1)
});
export type PunchCorrection = z.infer<typeof punchCorrectionSchema>;

export const unitAttendanceSettingsSchema = z.object({
  today: localDateSchema,
  calendar: workCalendarSchema,
  /** The unit that defines `calendar`, or null for the default calendar. */
  calendarUnit: orgUnitSchema.nullable(),
  rule: attendanceRuleSchema.nullable(),
  ruleUnit: orgUnitSchema.nullable()
});
export type UnitAttendanceSettings = z.infer<
  typeof unitAttendanceSettingsSchema
>;
