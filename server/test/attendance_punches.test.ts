import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  createExampleOffice,
  EXAMPLE_RULE
} from "@chancery/test/support/example_office";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { createAttendanceDriver } from "@chancery/test/support/test_attendance";

const server = await startSuiteServer();
const { setTime, sendPunch, getDay, getFigures, setRule } =
  createAttendanceDriver(server);
const NIGHT_SHIFT = { shiftStart: "22:00", shiftEnd: "06:00" };
const OUT_OF_RANGE = { lat: EXAMPLE_RULE.lat + 0.01 };

for (const [degreesNorth, distance, inRange] of [
  [0.0017, "189.03", true],
  [0.0018, "200.15", false]
]) {
  testInServerTimeZones(
    `${degreesNorth}° north is ${distance} m, inRange ${inRange}`,
    async () => {
      const { user } = await createExampleOffice(server);
      const record = await sendPunch(user, "in", "2027-03-01T09:00", {
        lat: EXAMPLE_RULE.lat + degreesNorth,
        reason: "Site visit"
      });
      assert.deepEqual(
        [record.distanceM.toFixed(2), record.inRange, record.result],
        [distance, inRange, "normal"]
      );
    }
  );
}

for (const [type, time, expectedResult] of [
  ["in", "09:01:00", "normal"],
  ["in", "09:01:00.999", "normal"],
  ["in", "09:01:01", "late"],
  ["out", "17:59:59", "early"],
  ["out", "18:00:00", "normal"]
]) {
  testInServerTimeZones(
    `clocking ${type} at ${time} is ${expectedResult}`,
    async () => {
      const { user } = await createExampleOffice(server);
      const record = await sendPunch(user, type, `2027-03-01T${time}`);
      assert.equal(record.result, expectedResult);
    }
  );
}

testInServerTimeZones(
  "23:50 UTC on 28 February belongs to 1 March",
  async () => {
    const { user } = await createExampleOffice(server);
    const record = await sendPunch(user, "in", "2027-02-28T23:50Z");
    assert.deepEqual(
      [record.date, record.localTime],
      ["2027-03-01", "07:50:00"]
    );
  }
);

for (const [type, time, expectedResult] of [
  ["in", "2027-03-01T21:55", "normal"],
  ["in", "2027-03-02T00:30", "late"],
  ["out", "2027-03-02T06:05", "normal"],
  ["out", "2027-03-01T23:30", "early"]
]) {
  testInServerTimeZones(
    `overnight, clocking ${type} at ${time} is 1 March, ${expectedResult}`,
    async () => {
      const { user } = await createExampleOffice(server, { rule: NIGHT_SHIFT });
      const record = await sendPunch(user, type, time);
      assert.deepEqual(
        [record.date, record.result],
        ["2027-03-01", expectedResult]
      );
    }
  );
}

for (const [date, time, expectedResult] of [
  ["2027-03-27", "2027-03-28T03:59:59Z", "early"],
  ["2027-03-27", "2027-03-28T04:00:00Z", "normal"],
  ["2027-10-30", "2027-10-31T04:59:59Z", "early"],
  ["2027-10-30", "2027-10-31T05:00:00Z", "normal"]
]) {
  testInServerTimeZones(
    `across a Paris clock change, clocking out at ${time} is ${expectedResult}`,
    async () => {
      const { user } = await createExampleOffice(server, {
        rule: NIGHT_SHIFT,
        calendar: { timeZone: "Europe/Paris", weekdays: [6] }
      });
      const record = await sendPunch(user, "out", time);
      assert.deepEqual([record.date, record.result], [date, expectedResult]);
    }
  );
}

test("a clock-in just before a midnight shift belongs to the next date", async () => {
  const { user } = await createExampleOffice(server, {
    rule: { shiftStart: "00:00", shiftEnd: "08:00" }
  });
  const record = await sendPunch(user, "in", "2027-03-01T23:55");
  assert.deepEqual([record.date, record.result], ["2027-03-02", "normal"]);
});

test("a clock-out after midnight ends the previous day's overtime", async () => {
  const { user } = await createExampleOffice(server);
  await sendPunch(user, "in", "2027-03-01T08:55");
  const record = await sendPunch(user, "out", "2027-03-02T00:40");
  assert.deepEqual([record.date, record.result], ["2027-03-01", "normal"]);
});

test("a clock-out the next morning does not complete the previous day", async () => {
  const { user } = await createExampleOffice(server);
  await sendPunch(user, "in", "2027-03-01T08:55");
  await sendPunch(user, "out", "2027-03-02T08:50");
  assert.equal((await getFigures(user, "2027-03-01")).noClockOut, 1);
});

test("today is the shift in progress, also after midnight", async () => {
  const { user } = await createExampleOffice(server, { rule: NIGHT_SHIFT });
  setTime("2027-03-02T05:00");
  const { day } = await user.call("getAttendanceToday");
  assert.deepEqual([day.date, day.shift], ["2027-03-01", NIGHT_SHIFT]);
});

test("out of range, a blank reason is refused and nothing is saved", async () => {
  const { user } = await createExampleOffice(server);
  await assert.rejects(
    sendPunch(user, "in", "2027-03-01T09:00", {
      ...OUT_OF_RANGE,
      reason: " \n"
    }),
    { status: 400, code: "punch_reason_required" }
  );
  assert.deepEqual((await getDay(user, "2027-03-01")).punches, []);
});

test("a mocked fix is recorded as such", async () => {
  const { user } = await createExampleOffice(server);
  await sendPunch(user, "in", "2027-03-01T09:00", { isMocked: true });
  assert.equal((await getFigures(user, "2027-03-01")).mocked, 1);
});

test("a punch without a rule is refused", async () => {
  const { user } = await createExampleOffice(server, { rule: null });
  await assert.rejects(sendPunch(user, "in", "2027-03-01T09:00"), {
    status: 409,
    code: "no_attendance_rule"
  });
});

test("concurrent punches with one id save one record", async () => {
  const { user } = await createExampleOffice(server);
  const id = randomUUID();
  const records = await Promise.all(
    Array.from({ length: 5 }, () =>
      sendPunch(user, "in", "2027-03-01T08:59:59.123", { id })
    )
  );
  const { punches } = await getDay(user, "2027-03-01");
  for (const record of records) assert.deepEqual([record], punches);
});

test("a repeated id gets the first response, even after the office has moved", async () => {
  const { user, unit } = await createExampleOffice(server);
  const record = await sendPunch(user, "in", "2027-03-01T09:00");
  await setRule(unit.id, OUT_OF_RANGE);
  assert.deepEqual(
    await sendPunch(user, "in", "2027-03-04T10:00", { id: record.id }),
    record
  );
});

test("another user's id returns 409", async () => {
  const { user, unit } = await createExampleOffice(server);
  const colleague = await server.createUser({ unitId: unit.id });
  const { id } = await sendPunch(user, "in", "2027-03-01T09:00");
  await assert.rejects(sendPunch(colleague, "in", "2027-03-01T09:00", { id }), {
    status: 409,
    code: "id_conflict"
  });
});
