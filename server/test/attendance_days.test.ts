import assert from "node:assert/strict";
import { test } from "node:test";
import { isWorkingDay, listDatesOfMonth } from "@chancery/shared";
import {
  createExampleOffice,
  EXAMPLE_CALENDAR
} from "@chancery/test/support/example_office";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createAttendanceDriver,
  omitZeroFigures
} from "@chancery/test/support/test_attendance";
import { assertCorrectionAcceptable } from "../src/service/attendance/approved_requests";

const server = await startSuiteServer();
const {
  setTime,
  sendPunch,
  getDay,
  getFigures,
  getTotals,
  recordLeave,
  recordTrip,
  recordCorrection,
  setCalendar
} = createAttendanceDriver(server);
const PRESENT = { workingDays: 1, present: 1 };
const LEAVE_ACROSS_HOLIDAYS = [
  { date: "2027-03-05", half: "afternoon" },
  { date: "2027-03-10", half: "afternoon" }
];

testInServerTimeZones(
  "March has 22 working days, and 16.5 present after leave, a trip and a missed day",
  async () => {
    const { user } = await createExampleOffice(server);
    await recordLeave(user, ...LEAVE_ACROSS_HOLIDAYS);
    await recordTrip(user, "2027-03-16", "2027-03-18");
    const attendedDates = listDatesOfMonth("2027-03").filter(
      date =>
        isWorkingDay(EXAMPLE_CALENDAR, date) && !/-(10|16|17|18|22)$/.test(date)
    );
    for (const date of attendedDates) {
      await sendPunch(user, "in", `${date}T08:55`);
      await sendPunch(
        user,
        "out",
        `${date}T${date === "2027-03-05" ? "13:00" : "18:00"}`
      );
    }
    setTime("2027-04-01T12:00");
    assert.deepEqual(omitZeroFigures(await getTotals(user)), {
      workingDays: 22,
      present: 16.5,
      leave: 1.5,
      trip: 3,
      missing: 1
    });
  }
);

testInServerTimeZones(
  "a finished day with an in and no out is no clock-out",
  async () => {
    const { user } = await createExampleOffice(server);
    await sendPunch(user, "in", "2027-03-01T08:55");
    assert.deepEqual(await getFigures(user, "2027-03-01"), PRESENT);
    setTime("2027-03-02T08:00");
    assert.deepEqual(await getFigures(user, "2027-03-01"), {
      ...PRESENT,
      noClockOut: 1
    });
  }
);

for (const [time, expectedResult] of [
  ["13:01:00", "normal"],
  ["13:01:01", "late"]
]) {
  testInServerTimeZones(
    `after morning leave, ${time} is ${expectedResult}`,
    async () => {
      const { user } = await createExampleOffice(server);
      await recordLeave(user, { date: "2027-03-01", half: "morning" });
      const record = await sendPunch(user, "in", `2027-03-01T${time}`);
      assert.equal(record.result, expectedResult);
    }
  );
}

test("leave approved afterwards clears the lateness", async () => {
  const { user } = await createExampleOffice(server);
  await sendPunch(user, "in", "2027-03-01T12:55");
  await recordLeave(user, { date: "2027-03-01", half: "morning" });
  assert.deepEqual(await getFigures(user, "2027-03-01"), {
    workingDays: 1,
    present: 0.5,
    leave: 0.5
  });
});

test("half a day of leave without a punch leaves half a day missing", async () => {
  const { user } = await createExampleOffice(server);
  await recordLeave(user, { date: "2027-03-01", half: "morning" });
  setTime("2027-03-02T08:00");
  assert.deepEqual(await getFigures(user, "2027-03-01"), {
    workingDays: 1,
    leave: 0.5,
    missing: 0.5
  });
});

test("morning leave covers the first half of an overnight shift", async () => {
  const { user } = await createExampleOffice(server, {
    rule: { shiftStart: "22:00", shiftEnd: "06:00" }
  });
  await recordLeave(user, { date: "2027-03-01", half: "morning" });
  assert.deepEqual((await getDay(user, "2027-03-01")).shift, {
    shiftStart: "02:00",
    shiftEnd: "06:00"
  });
});

test("an unfinished day is not missing", async () => {
  const { user } = await createExampleOffice(server);
  setTime("2027-03-01T20:00");
  assert.deepEqual(await getFigures(user, "2027-03-01"), { workingDays: 1 });
});

test("every punch is kept, and the first in and the last out count", async () => {
  const { user } = await createExampleOffice(server);
  for (const [type, time] of [
    ["in", "08:50"],
    ["out", "12:00"],
    ["in", "13:30"],
    ["out", "18:10"]
  ]) {
    await sendPunch(user, type, `2027-03-01T${time}`);
  }
  const { punches, figures } = await getDay(user, "2027-03-01");
  assert.deepEqual([punches.length, omitZeroFigures(figures)], [4, PRESENT]);
});

test("a day can be both late and early", async () => {
  const { user } = await createExampleOffice(server);
  await sendPunch(user, "in", "2027-03-01T10:00");
  await sendPunch(user, "out", "2027-03-01T17:00");
  assert.deepEqual(await getFigures(user, "2027-03-01"), {
    ...PRESENT,
    late: 1,
    early: 1
  });
});

test("work on a holiday is neither late nor a working day", async () => {
  const { user } = await createExampleOffice(server);
  await sendPunch(user, "in", "2027-03-08T11:00");
  setTime("2027-03-10T08:00");
  assert.deepEqual(await getFigures(user, "2027-03-08"), { restDaysWorked: 1 });
});

test("a trip counts only its working days", async () => {
  const { user } = await createExampleOffice(server);
  await recordTrip(user, "2027-03-05", "2027-03-10");
  assert.equal((await getTotals(user)).trip, 2);
});

for (const [change, holidays, expectedLeave] of [
  ["added", ["2027-03-08", "2027-03-09", "2027-03-10"], 0.5],
  ["removed", ["2027-03-08"], 2.5]
]) {
  test(`a holiday ${change} after approval makes the leave ${expectedLeave} days`, async () => {
    const { user, unit } = await createExampleOffice(server);
    await recordLeave(user, ...LEAVE_ACROSS_HOLIDAYS);
    setTime("2027-03-02T10:00");
    await setCalendar(unit.id, { holidays });
    assert.equal((await getTotals(user)).leave, expectedLeave);
  });
}

test("a correction counts, and the original record stays", async () => {
  const { user } = await createExampleOffice(server);
  const original = await sendPunch(user, "in", "2027-03-01T09:40");
  await recordCorrection(user, {
    date: "2027-03-01",
    type: "in",
    time: "08:58"
  });
  const { punches, figures } = await getDay(user, "2027-03-01");
  assert.deepEqual([punches[1], omitZeroFigures(figures)], [original, PRESENT]);
});

test("a corrected overnight clock-out falls on the next calendar date", async () => {
  const { user } = await createExampleOffice(server, {
    rule: { shiftStart: "22:00", shiftEnd: "06:00" }
  });
  await recordCorrection(user, {
    date: "2027-03-01",
    type: "out",
    time: "06:00"
  });
  const [record] = (await getDay(user, "2027-03-01")).punches;
  assert.deepEqual([record.localDate, record.result], ["2027-03-02", "normal"]);
});

for (const [date, code] of [
  ["2027-03-01", "correction_in_future"],
  ["2027-01-20", "correction_without_rule"]
]) {
  test(`a correction for ${date} is refused with ${code}`, async () => {
    const { user } = await createExampleOffice(server);
    setTime("2027-03-01T17:00");
    const correction = { date, type: "out", time: "18:00", reason: "Forgot" };
    await assert.rejects(
      assertCorrectionAcceptable(
        server.context,
        server.context.database,
        user.id,
        correction
      ),
      { status: 400, code }
    );
  });
}
