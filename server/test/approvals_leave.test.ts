import assert from "node:assert/strict";
import { test } from "node:test";
import { computeLeaveBalance } from "@chancery/shared";
import { EXAMPLE_CALENDAR } from "@chancery/test/support/example_office";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createApprovalOffice,
  decideRequest,
  submitLeave,
  submitRequest,
  withdrawRequest
} from "@chancery/test/support/test_approvals";

const server = await startSuiteServer();
const createOffice = () => createApprovalOffice(server, "leave");

function setAllowance(user, days, fromYear = 2027) {
  return server.admin.call("setLeaveAllowance", {
    params: { id: user.id },
    body: { kind: "annual", fromYear, days }
  });
}

function setUnitAllowance(unit, days, fromYear = 2027) {
  return server.admin.call("setUnitLeaveAllowance", {
    params: { id: unit.id },
    body: { kind: "annual", fromYear, days }
  });
}

async function getRemainingDays(user, year = 2027) {
  const ledger = await user.call("getLeaveLedger", { params: { id: user.id } });
  return computeLeaveBalance(ledger, "annual", year).remainingDays;
}

for (const [start, end, expectedDays] of [
  ["2027-03-05T13:00", "2027-03-10T18:00", 1.5],
  ["2027-03-12T09:00", "2027-03-15T13:00", 2.5],
  ["2027-03-05T13:00", "2027-03-08T13:00", 0.5],
  ["2027-03-31T13:00", "2027-04-02T18:00", 2.5],
  ["2027-03-01T12:59", "2027-03-01T13:01", 1],
  ["2027-03-01T18:00", "2027-03-03T09:00", 1],
  ["2027-03-01T00:00", "2027-03-02T00:00", 1]
]) {
  testInServerTimeZones(
    `leave from ${start} to ${end} is ${expectedDays} days`,
    async () => {
      const { applicant } = await createOffice();
      const request = await submitLeave(applicant, start, end);
      assert.equal(request.formData.days, expectedDays);
    }
  );
}

for (const [start, end, expectedError] of [
  ["2027-03-06T09:00", "2027-03-07T18:00", "leave_without_working_day"],
  ["2027-03-01T18:00", "2027-03-02T09:00", "leave_without_working_day"],
  ["2027-03-01T09:00", "2027-03-01T09:00", "end_before_start"],
  ["2027-03-01T09:00", "2127-03-01T09:00", "request_span_too_long"]
]) {
  testInServerTimeZones(
    `leave from ${start} to ${end} is refused with ${expectedError}`,
    async () => {
      const { applicant } = await createOffice();
      await assert.rejects(submitLeave(applicant, start, end), {
        status: 400,
        details: { fields: { "formData.end": expectedError } }
      });
    }
  );
}

test("the server counts instants of any offset, and ignores the days sent", async () => {
  const { applicant } = await createOffice();
  const { formData } = await submitRequest(applicant, "leave", {
    kind: "sick",
    start: "2027-03-04T21:00:00-08:00",
    end: "2027-03-10T10:00:00Z",
    days: 99
  });
  assert.equal(formData.days, 1.5);
});

testInServerTimeZones(
  "local half-days become the office's instants",
  async () => {
    const { applicant } = await createOffice();
    const { formData } = await submitRequest(applicant, "leave", {
      kind: "annual",
      startDate: "2027-03-05",
      startHalf: "afternoon",
      endDate: "2027-03-10",
      endHalf: "afternoon"
    });
    assert.deepEqual(
      [formData.start, formData.end, formData.days],
      ["2027-03-05T05:00:00.000Z", "2027-03-10T10:00:00.000Z", 1.5]
    );
  }
);

test("leave without a start is refused", async () => {
  const { applicant } = await createOffice();
  await assert.rejects(submitRequest(applicant, "leave", { kind: "sick" }), {
    details: { fields: { "formData.start": "required" } }
  });
});

testInServerTimeZones(
  "leave that overlaps leave of any kind is refused",
  async () => {
    const { applicant } = await createOffice();
    await submitLeave(applicant, "2027-03-01T09:00", "2027-03-03T13:00");
    await assert.rejects(
      submitLeave(applicant, "2027-03-03T09:00", "2027-03-04T18:00", "sick"),
      { status: 409, code: "leave_overlap" }
    );
  }
);

test("a morning and an afternoon of one day do not overlap", async () => {
  const { applicant } = await createOffice();
  await submitLeave(applicant, "2027-03-03T09:00", "2027-03-03T13:00");
  const request = await submitLeave(
    applicant,
    "2027-03-03T13:00",
    "2027-03-03T18:00"
  );
  assert.equal(request.status, "pending");
});

test("a withdrawal frees the dates", async () => {
  const { applicant } = await createOffice();
  const submitMonday = () =>
    submitLeave(applicant, "2027-03-01T09:00", "2027-03-01T18:00");
  await withdrawRequest(applicant, await submitMonday());
  assert.equal((await submitMonday()).status, "pending");
});

testInServerTimeZones(
  "12 allowed, 4 taken and 1.5 pending leave 6.5, and 8 after a rejection",
  async () => {
    const { applicant, first, second } = await createOffice();
    await setAllowance(applicant, 12);
    const taken = await submitLeave(
      applicant,
      "2027-03-01T09:00",
      "2027-03-04T18:00"
    );
    await decideRequest(first, taken);
    await decideRequest(second, taken);
    const pending = await submitLeave(
      applicant,
      "2027-03-05T13:00",
      "2027-03-10T18:00"
    );
    assert.equal(await getRemainingDays(applicant), 6.5);
    await decideRequest(first, pending, { decision: "rejected" });
    assert.equal(await getRemainingDays(applicant), 8);
  }
);

test("leave beyond the allowance is refused with the days left", async () => {
  const { applicant } = await createOffice();
  await setAllowance(applicant, 1);
  await assert.rejects(
    submitLeave(applicant, "2027-03-05T13:00", "2027-03-10T18:00"),
    ({ code, details }) =>
      code === "leave_balance_exceeded" && details.params.remainingDays === 1
  );
});

test("a kind without an allowance has no limit", async () => {
  const { applicant } = await createOffice();
  await setAllowance(applicant, 0);
  const request = await submitLeave(
    applicant,
    "2027-03-01T09:00",
    "2027-03-31T18:00",
    "sick"
  );
  assert.equal(request.formData.days, 22);
});

testInServerTimeZones(
  "leave across New Year draws on each year's allowance",
  async () => {
    const { applicant } = await createOffice();
    await setAllowance(applicant, 2);
    await setAllowance(applicant, 10, 2028);
    await submitLeave(applicant, "2027-12-30T09:00", "2028-01-05T18:00");
    assert.equal(await getRemainingDays(applicant, 2027), 0);
    assert.equal(await getRemainingDays(applicant, 2028), 7);
  }
);

test("next year's allowance does not cover this year's days", async () => {
  const { applicant } = await createOffice();
  await setAllowance(applicant, 1);
  await setAllowance(applicant, 10, 2028);
  await assert.rejects(
    submitLeave(applicant, "2027-12-30T09:00", "2028-01-05T18:00"),
    ({ details }) => details.params.year === 2027
  );
});

test("an allowance applies to later years until it is replaced", async () => {
  const { applicant } = await createOffice();
  await setAllowance(applicant, 12);
  await setAllowance(applicant, null, 2029);
  assert.equal(await getRemainingDays(applicant, 2028), 12);
  assert.equal(await getRemainingDays(applicant, 2029), null);
});

test("a holiday declared inside booked leave is not charged", async () => {
  const { applicant, unit } = await createOffice();
  await setAllowance(applicant, 12);
  await submitLeave(applicant, "2027-03-01T09:00", "2027-03-03T18:00");
  await server.admin.call("setWorkCalendar", {
    params: { id: unit.id },
    body: { ...EXAMPLE_CALENDAR, holidays: ["2027-03-02"] }
  });
  assert.equal(await getRemainingDays(applicant), 10);
});

test("a unit's allowance limits someone who joins a subunit later", async () => {
  const { unit } = await createOffice();
  await setUnitAllowance(unit, 1);
  const team = await server.createUnit("Team", unit.id);
  const newcomer = await server.createUser({ unitId: team.id });
  await assert.rejects(
    submitLeave(newcomer, "2027-03-05T13:00", "2027-03-10T18:00"),
    { code: "leave_balance_exceeded" }
  );
});

test("a person's allowance precedes their unit's, which precedes its parent's", async () => {
  const { unit } = await createOffice();
  const team = await server.createUnit("Team", unit.id);
  const member = await server.createUser({ unitId: team.id });
  await setUnitAllowance(unit, 10);
  await setUnitAllowance(team, 12);
  assert.equal(await getRemainingDays(member), 12);
  await setAllowance(member, 15);
  assert.equal(await getRemainingDays(member), 15);
});

test("a unit's allowance replaces those below it, but not in earlier years", async () => {
  const { unit } = await createOffice();
  const team = await server.createUnit("Team", unit.id);
  const member = await server.createUser({ unitId: team.id });
  await setUnitAllowance(team, 12);
  await setAllowance(member, 14, 2026);
  await setAllowance(member, 15);
  await setUnitAllowance(unit, 10);
  assert.equal(await getRemainingDays(member, 2026), 14);
  assert.equal(await getRemainingDays(member, 2027), 10);
});

test("a transferred person has the new unit's allowance", async () => {
  const { applicant, unit } = await createOffice();
  const newUnit = await server.createUnit();
  await setUnitAllowance(unit, 10);
  await setUnitAllowance(newUnit, 12);
  await server.admin.call("updateUser", {
    params: { id: applicant.id },
    body: { unitId: newUnit.id }
  });
  assert.equal(await getRemainingDays(applicant), 12);
});

test("a unit lists its allowance and counts the people who have another", async () => {
  const { applicant, first, second, unit } = await createOffice();
  const team = await server.createUnit("Team", unit.id);
  await server.createUser({ unitId: team.id });
  const teamMember = await server.createUser({ unitId: team.id });
  await setAllowance(first, 20, 2025);
  await setUnitAllowance(unit, 10, 2026);
  await setUnitAllowance(team, null);
  await setAllowance(second, 10);
  await setAllowance(applicant, 15);
  await setAllowance(teamMember, 15);
  const allowances = await server.admin.call("listUnitLeaveAllowances", {
    params: { id: unit.id },
    query: { year: 2027 }
  });
  assert.deepEqual(allowances, {
    items: [{ kind: "annual", fromYear: 2026, days: 10 }],
    exceptions: [
      { kind: "annual", days: 15, memberCount: 2 },
      { kind: "annual", days: null, memberCount: 1 }
    ]
  });
});

test("an admin of another unit can neither read nor set an allowance", async () => {
  const { applicant } = await createOffice();
  const otherUnit = await server.createUnit();
  const otherAdmin = await server.createUser({
    unitId: otherUnit.id,
    role: "admin"
  });
  const params = { id: applicant.id };
  await assert.rejects(otherAdmin.call("getLeaveLedger", { params }), {
    status: 403
  });
  await assert.rejects(
    otherAdmin.call("setLeaveAllowance", {
      params,
      body: { kind: "annual", fromYear: 2027, days: 1 }
    }),
    { status: 403 }
  );
});
