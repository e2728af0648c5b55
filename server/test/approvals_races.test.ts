import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createApprovalOffice,
  decideRequest,
  EXAMPLE_TRIP,
  getRequest,
  setDeputy,
  submitLeave,
  submitRequest,
  withdrawRequest
} from "@chancery/test/support/test_approvals";

const ROUND_COUNT = 10;
const server = await startSuiteServer();

/** Returns the result of the one call that succeeded. Every other call must have returned 409. */
async function getOnlySuccess(calls) {
  const results = await Promise.allSettled(calls);
  assert.deepEqual(results.map(result => result.reason?.status ?? 200).sort(), [
    200,
    ...Array(calls.length - 1).fill(409)
  ]);
  return results.find(result => result.status === "fulfilled").value;
}

testInServerTimeZones(
  "of two racing decisions, the first commit wins",
  async () => {
    const { applicant, first, createApprover } =
      await createApprovalOffice(server);
    const deputy = await createApprover();
    await setDeputy(first, deputy);
    for (let round = 0; round < ROUND_COUNT; round++) {
      const request = await submitRequest(applicant);
      const successfulResult = await getOnlySuccess([
        decideRequest(first, request),
        decideRequest(deputy, request, { decision: "rejected" })
      ]);
      assert.deepEqual(await getRequest(applicant, request), successfulResult);
    }
  }
);

testInServerTimeZones(
  "of a decision and a withdrawal, the first commit wins",
  async () => {
    const { applicant, first } = await createApprovalOffice(server);
    const actions = [
      request => decideRequest(first, request),
      request => withdrawRequest(applicant, request)
    ];
    for (let round = 0; round < ROUND_COUNT; round++) {
      const request = await submitRequest(applicant);
      const successfulResult = await getOnlySuccess(
        actions.reverse().map(action => action(request))
      );
      assert.deepEqual(await getRequest(applicant, request), successfulResult);
    }
  }
);

test("repeated submissions create one request with one set of steps", async () => {
  const { applicant } = await createApprovalOffice(server);
  const id = randomUUID();
  const responses = await Promise.all(
    Array.from({ length: ROUND_COUNT }, () =>
      submitRequest(applicant, "trip", EXAMPLE_TRIP, { id })
    )
  );
  assert.equal(responses[0].steps.length, 2);
  for (const response of responses) assert.deepEqual(response, responses[0]);
});

test("a repeated leave submission does not overlap itself", async () => {
  const { applicant } = await createApprovalOffice(server, "leave");
  const id = randomUUID();
  const formData = {
    kind: "sick",
    startDate: "2027-03-01",
    endDate: "2027-03-02"
  };
  const [response, repeatedResponse] = await Promise.all([
    submitRequest(applicant, "leave", formData, { id }),
    submitRequest(applicant, "leave", formData, { id })
  ]);
  assert.deepEqual(repeatedResponse, response);
});

test("of overlapping leaves, one is accepted", async () => {
  const { applicant } = await createApprovalOffice(server, "leave");
  await getOnlySuccess(
    ["01", "02", "03", "04"].map(day =>
      submitLeave(applicant, `2027-03-${day}T09:00`, "2027-03-05T18:00")
    )
  );
});

test("of leaves that each use the whole balance, one is accepted", async () => {
  const { applicant } = await createApprovalOffice(server, "leave");
  await server.admin.call("setLeaveAllowance", {
    params: { id: applicant.id },
    body: { kind: "annual", fromYear: 2027, days: 1 }
  });
  await getOnlySuccess(
    ["01", "02", "03", "04"].map(day =>
      submitLeave(applicant, `2027-03-${day}T09:00`, `2027-03-${day}T18:00`)
    )
  );
});

test("one decision of a deputy for both approvers settles one step, however often it is sent", async () => {
  const { applicant, first, second, createApprover } =
    await createApprovalOffice(server);
  const deputy = await createApprover();
  await setDeputy(first, deputy);
  await setDeputy(second, deputy);
  const request = await submitRequest(applicant);
  await getOnlySuccess(
    Array.from({ length: ROUND_COUNT }, () => decideRequest(deputy, request))
  );
  const { steps } = await getRequest(applicant, request);
  assert.deepEqual(
    steps.map(step => step.decision),
    ["approved", "pending"]
  );
});
