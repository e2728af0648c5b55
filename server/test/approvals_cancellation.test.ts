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
      server.clock.setTime("2027-04-02T00:00:00+08:00");
      const { totals } = await applicant.call("getAttendanceMonth", {
        params: { month: "2027-03" }
      });
      assert.equal(totals[type], 0);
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
