import assert from "node:assert/strict";
import { test } from "node:test";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  buildExpenseForm,
  createApprovalOffice,
  decideRequest,
  submitLeave,
  submitRequest,
  withdrawRequest
} from "@chancery/test/support/test_approvals";

const server = await startSuiteServer();
const NOT_CANCELLABLE = { status: 409, code: "request_not_cancellable" };

const submittersByType = {
  leave: user => submitLeave(user, "2027-03-15T13:00", "2027-03-16T18:00"),
  trip: user => submitRequest(user),
  expense: async user =>
    submitRequest(user, "expense", await buildExpenseForm(user, [10]))
};

async function createApprovedRequest(type) {
  const office = await createApprovalOffice(server, type);
  const request = await submittersByType[type](office.applicant);
  await decideRequest(office.first, request);
  await decideRequest(office.second, request);
  return { ...office, request };
}

function cancelRequest(user, { id }) {
  return user.call("cancelApprovalRequest", { params: { id } });
}

async function getMarchTotals(user) {
  server.clock.setTime("2027-04-02T00:00:00+08:00");
  const { totals } = await user.call("getAttendanceMonth", {
    params: { month: "2027-03" }
  });
  return totals;
}

for (const [type, start] of [
  ["leave", "2027-03-15T13:00:00+08:00"],
  ["trip", "2027-03-16T09:00:00+08:00"]
]) {
  testInServerTimeZones(
    `a ${type} cancelled a second before its start is absent from attendance`,
    async () => {
      const { applicant, request } = await createApprovedRequest(type);
      server.clock.setTime(new Date(Date.parse(start) - 1000).toISOString());
      await cancelRequest(applicant, request);
      assert.equal((await getMarchTotals(applicant))[type], 0);
    }
  );

  test(`a ${type} cannot be cancelled once it starts`, async () => {
    const { applicant, request } = await createApprovedRequest(type);
    server.clock.setTime(start);
    await assert.rejects(cancelRequest(applicant, request), NOT_CANCELLABLE);
  });
}

test("cancelled leave returns to the balance", async () => {
  const { applicant, request } = await createApprovedRequest("leave");
  await cancelRequest(applicant, request);
  const { usage } = await applicant.call("getLeaveLedger", {
    params: { id: applicant.id }
  });
  assert.deepEqual(usage, []);
});

test("a cancellation notifies each approver", async () => {
  const { applicant, request, first, second } =
    await createApprovedRequest("trip");
  const sockets = [await first.openSocket(), await second.openSocket()];
  await cancelRequest(applicant, request);
  for (const socket of sockets) {
    const { template } = await socket.takeFrame("notification.show");
    assert.equal(template, "request_cancelled");
  }
});

test("a repeated cancellation changes nothing", async () => {
  const { applicant, request } = await createApprovedRequest("trip");
  const expected = await cancelRequest(applicant, request);
  server.clock.advanceTime(1000);
  assert.deepEqual(await cancelRequest(applicant, request), expected);
});

test("an approver cannot cancel a request", async () => {
  const { first, request } = await createApprovedRequest("trip");
  await assert.rejects(cancelRequest(first, request), { status: 403 });
});

test("an approved expense claim cannot be cancelled", async () => {
  const { applicant, request } = await createApprovedRequest("expense");
  await assert.rejects(cancelRequest(applicant, request), NOT_CANCELLABLE);
});

test("a request at its second step cannot be cancelled", async () => {
  const { applicant, first } = await createApprovalOffice(server);
  const request = await decideRequest(first, await submitRequest(applicant));
  await assert.rejects(cancelRequest(applicant, request), NOT_CANCELLABLE);
});

test("an approved trip cannot be withdrawn", async () => {
  const { applicant, request } = await createApprovedRequest("trip");
  await assert.rejects(withdrawRequest(applicant, request), {
    code: "request_not_withdrawable"
  });
});

function shortenRequest(user, { id }, date, half = "morning") {
  return user.call("shortenApprovalRequest", {
    params: { id },
    body: { date, half }
  });
}

/** Seven working days from Thursday 11 March, of which the first morning has begun. */
async function createStartedLeave() {
  const office = await createApprovalOffice(server, "leave");
  const request = await submitLeave(
    office.applicant,
    "2027-03-11T09:00",
    "2027-03-18T18:00"
  );
  await decideRequest(office.first, request);
  await decideRequest(office.second, request);
  server.clock.setTime("2027-03-11T10:00:00+08:00");
  return { ...office, request };
}

testInServerTimeZones(
  "after an early return, the request, the balance and attendance agree",
  async () => {
    const { applicant, request } = await createStartedLeave();
    server.clock.setTime("2027-03-15T12:59:59+08:00");
    const { formData } = await shortenRequest(
      applicant,
      request,
      "2027-03-15",
      "afternoon"
    );
    const { usage } = await applicant.call("getLeaveLedger", {
      params: { id: applicant.id }
    });
    const totals = await getMarchTotals(applicant);
    assert.deepEqual(
      [formData.days, usage[0].takenDays, totals.leave],
      [3.5, 3.5, 3.5]
    );
  }
);

test("a trip that ends a day early counts 2 days", async () => {
  const { applicant, request } = await createApprovedRequest("trip");
  server.clock.setTime("2027-03-18T08:59:59+08:00");
  const { formData } = await shortenRequest(applicant, request, "2027-03-18");
  const totals = await getMarchTotals(applicant);
  assert.deepEqual([formData.days, totals.trip], [2, 2]);
});

test("a trip cannot end at midday", async () => {
  const { applicant, request } = await createApprovedRequest("trip");
  await assert.rejects(
    shortenRequest(applicant, request, "2027-03-17", "afternoon"),
    { details: { fields: { half: "trip_whole_days" } } }
  );
});

for (const [date, half, expectedError] of [
  ["2027-03-12", "morning", "return_in_past"],
  ["2027-03-15", "afternoon", "return_in_past"],
  ["2027-03-11", "morning", "return_outside_absence"],
  ["2027-03-19", "morning", "return_outside_absence"]
]) {
  test(`at midday on 15 March, a return on the ${half} of ${date} is refused with ${expectedError}`, async () => {
    const { applicant, request } = await createStartedLeave();
    server.clock.setTime("2027-03-15T13:00:00+08:00");
    await assert.rejects(shortenRequest(applicant, request, date, half), {
      details: { fields: { date: expectedError } }
    });
  });
}

test("shortened leave cannot be lengthened again", async () => {
  const { applicant, request } = await createStartedLeave();
  await shortenRequest(applicant, request, "2027-03-15");
  await assert.rejects(shortenRequest(applicant, request, "2027-03-17"), {
    details: { fields: { date: "return_outside_absence" } }
  });
});

test("leave that is shortened twice keeps the form that was approved", async () => {
  const { applicant, request } = await createStartedLeave();
  await shortenRequest(applicant, request, "2027-03-17");
  const { earlyReturn } = await shortenRequest(
    applicant,
    request,
    "2027-03-15"
  );
  assert.deepEqual(earlyReturn.approvedFormData, request.formData);
});

test("an early return that is repeated after its date changes nothing", async () => {
  const { applicant, request } = await createStartedLeave();
  const expected = await shortenRequest(applicant, request, "2027-03-15");
  server.clock.setTime("2027-03-16T10:00:00+08:00");
  assert.deepEqual(
    await shortenRequest(applicant, request, "2027-03-15"),
    expected
  );
});

test("an early return notifies the approvers", async () => {
  const { applicant, request, first } = await createStartedLeave();
  const socket = await first.openSocket();
  await shortenRequest(applicant, request, "2027-03-15");
  const { template } = await socket.takeFrame("notification.show");
  assert.equal(template, "request_shortened");
});

test("an approver cannot shorten a request", async () => {
  const { first, request } = await createStartedLeave();
  await assert.rejects(shortenRequest(first, request, "2027-03-15"), {
    status: 403
  });
});

test("a pending trip cannot be shortened", async () => {
  const { applicant } = await createApprovalOffice(server);
  await assert.rejects(
    shortenRequest(applicant, await submitRequest(applicant), "2027-03-18"),
    { status: 409, code: "request_not_shortenable" }
  );
});
