import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createExampleOffice,
  EXAMPLE_RULE
} from "@chancery/test/support/example_office";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { importStaff } from "@chancery/test/support/test_admin";
import { createAttendanceDriver } from "@chancery/test/support/test_attendance";
import { loadWorkCalendars } from "../src/service/attendance/schedule";

const server = await startSuiteServer();
const { setTime, sendPunch, getFigures, setRule, setCalendar, updateUser } =
  createAttendanceDriver(server);
const NIGHT_SHIFT = { shiftStart: "22:00", shiftEnd: "06:00" };

async function getFirstWeek(user) {
  const { days } = await user.call("getAttendanceMonth", {
    params: { month: "2027-03" }
  });
  return days.slice(0, 7);
}

async function listMissingDaysOfFirstWeek(user) {
  setTime("2027-03-08T12:00");
  const days = await getFirstWeek(await server.signInUser(user.id));
  return days.flatMap((day, index) => (day.figures.missing ? [index + 1] : []));
}

async function createNightUnit() {
  const unit = await server.createUnit();
  await setCalendar(unit.id, {
    timeZone: "America/New_York",
    weekdays: [6, 7]
  });
  await setRule(unit.id, NIGHT_SHIFT);
  return unit;
}

for (const [name, applyChange] of Object.entries({
  "changing the rule": ({ unit }) => setRule(unit.id, NIGHT_SHIFT),
  "removing the rule": ({ unit }) =>
    server.admin.call("removeAttendanceRule", { params: { id: unit.id } }),
  "changing the calendar": ({ unit }) =>
    setCalendar(unit.id, {
      timeZone: "Europe/Paris",
      weekdays: [6],
      holidays: ["2027-03-02"]
    }),
  "a transfer": async ({ user }) =>
    updateUser(user, { unitId: (await createNightUnit()).id }),
  "a transfer by import": async ({ user: { workId, name, email } }) =>
    importStaff(server.admin, [
      { workId, name, email, unit: (await createNightUnit()).name }
    ]),
  "moving the unit": async ({ user }) =>
    server.admin.call("updateUnit", {
      params: { id: user.unitId },
      body: { parentId: (await createNightUnit()).id }
    })
})) {
  test(`${name} changes later days and no past day`, async () => {
    const { unit } = await createExampleOffice(server);
    const team = await server.createUnit("Team", unit.id);
    const user = await server.createUser({ unitId: team.id });
    await sendPunch(user, "in", "2027-03-01T09:30");
    setTime("2027-03-10T12:00");
    const expectedDays = await getFirstWeek(user);
    await applyChange({ unit, user });
    assert.deepEqual(await getFirstWeek(user), expectedDays);
    setTime("2027-03-15T20:00");
    assert.notEqual(
      (await user.call("getAttendanceToday")).day.shift?.shiftStart,
      "09:00"
    );
  });
}

test("with no rule, nobody is missing", async () => {
  const { user } = await createExampleOffice(server, { rule: null });
  assert.deepEqual(await listMissingDaysOfFirstWeek(user), []);
});

test("nobody is missing for a shift that started before the rule existed", async () => {
  const { user, unit } = await createExampleOffice(server, { rule: null });
  setTime("2027-03-03T15:00");
  await setRule(unit.id, {});
  assert.deepEqual(await listMissingDaysOfFirstWeek(user), [4, 5]);
});

test("nobody is missing for a shift that started before their account existed", async () => {
  const { unit } = await createExampleOffice(server);
  setTime("2027-03-03T15:00");
  const user = await server.createUser({ unitId: unit.id });
  assert.deepEqual(await listMissingDaysOfFirstWeek(user), [4, 5]);
});

test("nobody is missing while disabled", async () => {
  const { user } = await createExampleOffice(server);
  setTime("2027-03-02T10:00");
  await updateUser(user, { status: "disabled" });
  setTime("2027-03-04T10:00");
  await updateUser(user, { status: "active" });
  assert.deepEqual(await listMissingDaysOfFirstWeek(user), [1, 5]);
});

test("nobody is missing for a shift that was moved to hours already past", async () => {
  const { user, unit } = await createExampleOffice(server, {
    rule: NIGHT_SHIFT
  });
  setTime("2027-03-03T15:00");
  await setRule(unit.id, {});
  assert.deepEqual(await listMissingDaysOfFirstWeek(user), [1, 2, 4, 5]);
});

test("a new rule judges the next punch and no earlier one", async () => {
  const { user, unit } = await createExampleOffice(server);
  await sendPunch(user, "in", "2027-03-01T08:55");
  setTime("2027-03-01T12:00");
  await setRule(unit.id, { shiftStart: "08:00", shiftEnd: "17:00" });
  await sendPunch(user, "out", "2027-03-01T17:00");
  assert.deepEqual(await getFigures(user, "2027-03-01"), {
    workingDays: 1,
    present: 1
  });
});

test("a rule set after the shift does not make its clock-out early", async () => {
  const { user, unit } = await createExampleOffice(server);
  await sendPunch(user, "in", "2027-03-01T08:55");
  setTime("2027-03-01T18:10");
  await setRule(unit.id, NIGHT_SHIFT);
  assert.equal(
    (await sendPunch(user, "out", "2027-03-01T18:30")).result,
    "normal"
  );
});

test("a night shift in progress can be completed after a change to day shifts", async () => {
  const { user, unit } = await createExampleOffice(server, {
    rule: NIGHT_SHIFT
  });
  await sendPunch(user, "in", "2027-03-01T21:55");
  setTime("2027-03-02T02:00");
  await setRule(unit.id, {});
  await sendPunch(user, "out", "2027-03-02T06:05");
  assert.deepEqual(await getFigures(user, "2027-03-01"), {
    workingDays: 1,
    present: 1
  });
});

test("a unit takes its nearest ancestor's rule again once its own is removed", async () => {
  const { unit } = await createExampleOffice(server);
  const params = { id: (await server.createUnit("Team", unit.id)).id };
  await setRule(params.id, NIGHT_SHIFT);
  await server.admin.call("removeAttendanceRule", { params });
  const { rule, ruleUnit } = await server.admin.call(
    "getUnitAttendanceSettings",
    { params }
  );
  assert.deepEqual([rule.shiftStart, ruleUnit.id], ["09:00", unit.id]);
});

test("the first calendar also describes the dates before it", async () => {
  const { user } = await createExampleOffice(server);
  const getCalendar = await loadWorkCalendars(server.context.database, user.id);
  assert.equal(getCalendar("2026-06-01").timeZone, "Asia/Shanghai");
});

for (const [fields, expectedErrors] of [
  [{ timeZone: "Asia/Atlantis" }, { timeZone: "unknown_time_zone" }],
  [{ midday: "19:00" }, { midday: "midday_outside_hours" }],
  [
    { extraWorkdays: ["2027-03-08"] },
    { extraWorkdays: "holiday_is_extra_workday" }
  ],
  [{ weekdays: [] }, { weekdays: "too_few:1" }]
]) {
  test(`a calendar with ${JSON.stringify(fields)} is refused`, async () => {
    await assert.rejects(setCalendar(server.admin.unitId, fields), {
      status: 400,
      details: { fields: expectedErrors }
    });
  });
}

test("an admin cannot set a rule above their own unit", async () => {
  const { unit } = await createExampleOffice(server);
  const admin = await server.createUser({ unitId: unit.id, role: "admin" });
  await assert.rejects(
    admin.call("setAttendanceRule", {
      params: { id: unit.parentId },
      body: EXAMPLE_RULE
    }),
    { status: 403 }
  );
});
