import type { Queryable } from "@chancery/server/db/database";
import { convertToLocal } from "@chancery/server/time_zones";
import {
  isWorkingDay,
  listLocalDates,
  type AttendanceRuleInput,
  type WorkCalendar
} from "@chancery/shared";

export const SAMPLE_RULE: AttendanceRuleInput = {
  lat: 31.2304,
  lng: 121.4737,
  radiusM: 200,
  shiftStart: "09:00",
  shiftEnd: "18:00"
};

// `bucket` is a reproducible number from 0 to 999 for each person, date and type. Its lowest values are irregular punches.
const INSERT_PUNCHES = `
  INSERT INTO attendance_punches (id, user_id, date, type, at, shift_start_at, shift_midday_at, shift_end_at,
    time_zone, lat, lng, distance_m, in_range, is_mocked)
  WITH shifts AS MATERIALIZED (
    SELECT date, (date + $(rule.shiftStart)::time) AT TIME ZONE $(calendar.timeZone) AS start_at,
      (date + $(calendar.midday)::time) AT TIME ZONE $(calendar.timeZone) AS midday_at,
      (date + $(rule.shiftEnd)::time) AT TIME ZONE $(calendar.timeZone) AS end_at
    FROM unnest($(dates)::date[]) date
  )
  SELECT gen_random_uuid(), users.id, date, type, at, start_at, midday_at, end_at,
    $(calendar.timeZone), $(rule.lat) + (5 + bucket % 60) / 111195.0, $(rule.lng), 5 + bucket % 60, true, false
  FROM shifts, users, unnest(ARRAY['in', 'out']) AS types (type),
    LATERAL (SELECT abs(hashtext(work_id || date || type) % 1000) AS bucket) buckets,
    LATERAL (
      SELECT coalesce(bool_or(date > start_date OR start_half = 'morning'), false) AS is_morning_off,
        coalesce(bool_or(date < end_date OR end_half = 'afternoon'), false) AS is_afternoon_off
      FROM attendance_absences WHERE user_id = users.id AND date BETWEEN start_date AND end_date
    ) absence,
    LATERAL (
      SELECT CASE type
        WHEN 'in' THEN CASE WHEN is_morning_off THEN midday_at ELSE start_at END
          + make_interval(secs => CASE WHEN bucket < 30 THEN 180 + bucket * 47 ELSE -bucket * 1.7 END)
        ELSE CASE WHEN is_afternoon_off THEN midday_at ELSE end_at END
          + make_interval(secs => CASE WHEN bucket < 14 THEN -bucket * 131 ELSE bucket * 2.9 END)
      END AS at
    ) times
  WHERE at < $(until) AND NOT (is_morning_off AND is_afternoon_off) AND NOT (type = 'out' AND bucket < 5)
    AND NOT EXISTS (
      SELECT FROM attendance_punches existing
      WHERE (existing.user_id, existing.date, existing.type) = (users.id, shifts.date, types.type)
    )
  ORDER BY at`;

/** Fills in everyone's working days around their leave, trips and existing punches. It uses SQL for speed. */
export async function insertGeneratedPunches(
  database: Queryable,
  calendar: WorkCalendar,
  firstDate: string,
  until: Date
): Promise<void> {
  const dates = listLocalDates(
    firstDate,
    convertToLocal(until, calendar.timeZone).date
  ).filter(date => isWorkingDay(calendar, date));
  await database.none(INSERT_PUNCHES, {
    calendar,
    dates,
    until,
    rule: SAMPLE_RULE
  });
}
