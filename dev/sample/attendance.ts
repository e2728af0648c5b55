import { randomUUID } from "node:crypto";
import { convertToInstant, convertToLocal } from "@chancery/server/time_zones";
import {
  addLocalDays,
  addLocalMonths,
  DEFAULT_WORK_CALENDAR,
  getLocalMonth,
  getLocalWeekday,
  listDatesOfMonth,
  type PunchInput,
  type WorkCalendar
} from "@chancery/shared";
import type { SignedInUser } from "../server/route_caller";
import { insertGeneratedPunches, SAMPLE_RULE } from "./generated_punches";
import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS } from "./staff";

export const SAMPLE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions()
  .timeZone;
const MONDAY = 1;
const SATURDAY = 6;
const { staff, colleague, approver } = FEATURED_WORK_IDS;

type IrregularPunch = [
  workId: string,
  attendedDaysAgo: number,
  type: PunchInput["type"],
  /** Null is a forgotten punch. */
  time: string | null,
  outOfRangeReason?: string
];

const IRREGULAR_PUNCHES: IrregularPunch[] = [
  [staff, 2, "out", "18:12", "Site visit at the North Bridge works ran late."],
  [staff, 3, "in", "09:17"],
  [staff, 4, "out", null],
  [staff, 16, "in", null],
  [staff, 16, "out", null],
  [colleague, 3, "in", "08:41", "直接到市财政局参加预算评审会。"],
  [colleague, 5, "out", "17:20"],
  [approver, 6, "in", "09:08"]
];

function getToday({ now }: SampleOffice): string {
  return convertToLocal(now, SAMPLE_TIME_ZONE).date;
}

function getMonth(office: SampleOffice, monthOffset: number): string {
  return addLocalMonths(getLocalMonth(getToday(office)), monthOffset);
}

function getFirstDate(office: SampleOffice): string {
  return `${getMonth(office, -2)}-01`;
}

function buildCalendar(office: SampleOffice): WorkCalendar {
  const listFirstWeekday = (monthOffset: number, weekday: number): string[] =>
    listDatesOfMonth(getMonth(office, monthOffset))
      .slice(0, 7)
      .filter(date => getLocalWeekday(date) === weekday);
  return {
    ...DEFAULT_WORK_CALENDAR,
    timeZone: SAMPLE_TIME_ZONE,
    holidays: [-1, 2].flatMap(monthOffset =>
      listFirstWeekday(monthOffset, MONDAY)
    ),
    extraWorkdays: listFirstWeekday(-1, SATURDAY)
  };
}

/** Past dates on which `user` was due all day, latest first. */
export async function listAttendedDates(
  office: SampleOffice,
  user: SignedInUser
): Promise<string[]> {
  const months = await Promise.all(
    [-2, -1, 0].map(monthOffset =>
      user.call("getAttendanceMonth", {
        params: { month: getMonth(office, monthOffset) }
      })
    )
  );
  return months
    .flatMap(month => month.days)
    .filter(
      ({ date, shift, figures }) =>
        date < getToday(office) && shift && figures.leave + figures.trip === 0
    )
    .map(day => day.date)
    .reverse();
}

/** Precedes the sample requests, which count days by this calendar. */
export async function loadSampleWorkCalendar(
  office: SampleOffice
): Promise<void> {
  const admin = office.getUser(FEATURED_WORK_IDS.admin);
  const params = { id: admin.unitId };
  office.clock.setTime(
    convertToInstant(
      addLocalDays(getFirstDate(office), -1),
      "20:00",
      SAMPLE_TIME_ZONE
    )
  );
  await admin.call("setWorkCalendar", { params, body: buildCalendar(office) });
  await admin.call("setAttendanceRule", { params, body: SAMPLE_RULE });
}

async function replacePunch(
  office: SampleOffice,
  [workId, attendedDaysAgo, type, time, reason]: IrregularPunch
): Promise<void> {
  const user = office.getUser(workId);
  const date = (await listAttendedDates(office, user))[attendedDaysAgo - 1];
  if (!date) return;
  await office.database.none(
    "DELETE FROM attendance_punches WHERE (user_id, date, type) = ($(userId), $(date), $(type)) AND request_id IS NULL",
    { userId: user.id, date, type }
  );
  if (!time) return;
  office.clock.setTime(convertToInstant(date, time, SAMPLE_TIME_ZONE));
  const lat = SAMPLE_RULE.lat + (reason ? 0.021 : 0.0003);
  await user.call("createPunch", {
    body: { id: randomUUID(), type, lat, lng: SAMPLE_RULE.lng, reason }
  });
}

/** Follows the sample requests, so that nobody clocks in during approved leave. */
export async function loadSampleAttendance(
  office: SampleOffice
): Promise<void> {
  await insertGeneratedPunches(
    office.database,
    buildCalendar(office),
    getFirstDate(office),
    office.now
  );
  for (const punch of IRREGULAR_PUNCHES) await replacePunch(office, punch);
}
