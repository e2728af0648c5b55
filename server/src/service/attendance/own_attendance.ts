import {
  listDatesOfMonth,
  type AttendanceMonth,
  type AttendanceToday
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { getOffsetMs } from "../../time_zones";
import { findCarriedOverClockIn, loadCurrentShift } from "./current_shift";
import { buildAttendanceDay, loadAttendanceMonth } from "./days";
import { loadSchedule } from "./schedule";

export async function getAttendanceToday(
  context: ServerContext,
  actor: Actor
): Promise<AttendanceToday> {
  const currentShift = await loadCurrentShift(context, actor.id);
  const { nowMs, schedule, period, punches, absences } = currentShift;
  const { date } = findCarriedOverClockIn(currentShift) ?? currentShift;
  const { timeZone } = period.calendar;
  return {
    now: new Date(nowMs).toISOString(),
    timeZone,
    utcOffsetMs: getOffsetMs(timeZone, nowMs),
    rule: period.rule,
    day: buildAttendanceDay(schedule.getDay(date), punches, absences, nowMs)
  };
}

export async function getAttendanceMonth(
  context: ServerContext,
  actor: Actor,
  month: string
): Promise<AttendanceMonth> {
  const schedule = await loadSchedule(context.database, actor.id);
  const days = listDatesOfMonth(month).map(date => schedule.getDay(date));
  return loadAttendanceMonth(context, actor.id, month, days);
}
