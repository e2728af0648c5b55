import type { AttendanceRuleInput, WorkCalendar } from "@chancery/shared";
import type { TestServer } from "./test_server";

/** March 2027 has 22 working days. */
export const EXAMPLE_CALENDAR: WorkCalendar = {
  timeZone: "Asia/Shanghai",
  weekdays: [1, 2, 3, 4, 5],
  dayStart: "09:00",
  midday: "13:00",
  dayEnd: "18:00",
  holidays: ["2027-03-08", "2027-03-09"],
  extraWorkdays: ["2027-03-13"]
};

export const EXAMPLE_RULE: AttendanceRuleInput = {
  lat: 31.23,
  lng: 121.47,
  radiusM: 200,
  shiftStart: "09:00",
  shiftEnd: "18:00"
};

interface ExampleOverrides {
  calendar?: Partial<WorkCalendar>;
  /** Null creates no rule. */
  rule?: Partial<AttendanceRuleInput> | null;
}

/** Sets the clock to 1 February 2027, then creates a unit with the example calendar and rule, and one member. */
export async function createExampleOffice(
  server: TestServer,
  { calendar, rule }: ExampleOverrides = {}
) {
  server.clock.setTime("2027-02-01T00:00:00+08:00");
  const unit = await server.createUnit();
  const params = { id: unit.id };
  await server.admin.call("setWorkCalendar", {
    params,
    body: { ...EXAMPLE_CALENDAR, ...calendar }
  });
  if (rule !== null) {
    await server.admin.call("setAttendanceRule", {
      params,
      body: { ...EXAMPLE_RULE, ...rule }
    });
  }
  return { unit, user: await server.createUser({ unitId: unit.id }) };
}
