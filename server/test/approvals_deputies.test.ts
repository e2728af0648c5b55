import assert from "node:assert/strict";
import { test } from "node:test";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createApprovalOffice,
  decideRequest,
  EXAMPLE_TRIP,
  getRequest,
  listInboxIds,
  setDeputy,
  submitRequest
} from "@chancery/test/support/test_approvals";
import { uploadTestFile } from "@chancery/test/support/test_files";

const server = await startSuiteServer();

async function createOffice() {
  const office = await createApprovalOffice(server);
  return {
    ...office,
    deputy: await office.createApprover(),
    request: await submitRequest(office.applicant)
  };
}

test("a deputy gets waiting and new steps", async () => {
  const { applicant, first, deputy, request } = await createOffice();
  await setDeputy(first, deputy);
  server.clock.advanceTime(1000);
  const laterRequest = await submitRequest(applicant);
  assert.deepEqual(await listInboxIds(deputy, "pending"), [
    request.id,
    laterRequest.id
  ]);
});

test("a deputy's decision is recorded as made for the approver", async () => {
  const { first, deputy, request } = await createOffice();
  await setDeputy(first, deputy);
  const { steps } = await decideRequest(deputy, request);
  assert.deepEqual(
    [steps[0].approverId, steps[0].deputy.id],
    [first.id, deputy.id]
  );
});

testInServerTimeZones(
  "a delegation covers whole days of the office's zone",
  async () => {
    const { first, deputy } = await createOffice();
    await setDeputy(first, deputy, "2027-02-03", "2027-02-04");
    for (const [time, expectedCount] of [
      ["2027-02-02T23:59:59+08:00", 0],
      ["2027-02-03T00:00:00+08:00", 1],
      ["2027-02-04T23:59:59+08:00", 1],
      ["2027-02-05T00:00:00+08:00", 0]
    ]) {
      server.clock.setTime(time);
      const { count } = await deputy.call("countPendingApprovals");
      assert.equal(count, expectedCount, time);
    }
  }
);

test("an expired delegation gives no access to a request's files", async () => {
  const { applicant, first, deputy } = await createOffice();
  const { url } = await uploadTestFile(applicant);
  await submitRequest(applicant, "trip", EXAMPLE_TRIP, { attachments: [url] });
  await setDeputy(first, deputy);
  assert.equal((await deputy.sendRequest("GET", url)).status, 200);
  server.clock.setTime("2027-02-06T00:00:00+08:00");
  assert.equal((await deputy.sendRequest("GET", url)).status, 404);
});

test("a deputy does not see what the approver decided earlier", async () => {
  const { first, deputy, request } = await createOffice();
  await decideRequest(first, request);
  server.clock.advanceTime(1000);
  await setDeputy(first, deputy);
  await assert.rejects(getRequest(deputy, request), { status: 404 });
});

test("a removed deputy can no longer decide", async () => {
  const { first, deputy, request } = await createOffice();
  await setDeputy(first, deputy);
  await first.call("removeDelegation");
  await assert.rejects(decideRequest(deputy, request), { status: 404 });
});

test("a deputy cannot pass steps on to their own deputy", async () => {
  const { first, deputy, request, createApprover } = await createOffice();
  const secondDeputy = await createApprover();
  await setDeputy(first, deputy);
  await setDeputy(deputy, secondDeputy);
  assert.deepEqual(await listInboxIds(secondDeputy, "pending"), []);
  await assert.rejects(decideRequest(secondDeputy, request), { status: 404 });
});

test("a deputy cannot decide their own request", async () => {
  const { first, deputy, request } = await createOffice();
  await setDeputy(first, deputy);
  const ownRequest = await submitRequest(deputy);
  assert.deepEqual(await listInboxIds(deputy, "pending"), [request.id]);
  await assert.rejects(decideRequest(deputy, ownRequest), { status: 403 });
});

test("a deputy who is the next approver decides their own step by its stepId", async () => {
  const { first, second, request } = await createOffice();
  await setDeputy(first, second);
  await decideRequest(second, request);
  await assert.rejects(decideRequest(second, request), { status: 409 });
  const { status } = await decideRequest(second, request, {
    stepId: request.steps[1].id
  });
  assert.equal(status, "approved");
  assert.deepEqual(await listInboxIds(second, "processed"), [request.id]);
});

test("staff cannot be a deputy", async () => {
  const { first, applicant } = await createOffice();
  await assert.rejects(setDeputy(first, applicant), {
    code: "approver_role_required"
  });
});

test("nobody is their own deputy", async () => {
  const { first } = await createOffice();
  await assert.rejects(setDeputy(first, first), { code: "deputy_is_self" });
});

test("a delegation that has already ended is refused", async () => {
  const { first, deputy } = await createOffice();
  await assert.rejects(setDeputy(first, deputy, "2027-01-25", "2027-01-31"), {
    code: "delegation_in_past"
  });
});
