import assert from "node:assert/strict";
import { test } from "node:test";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createApprovalOffice,
  decideRequest,
  submitLeave,
  submitRequest
} from "@chancery/test/support/test_approvals";

const server = await startSuiteServer();

async function approveBothSteps({ first, second }, request) {
  await decideRequest(first, request);
  await decideRequest(second, request);
}

function getFinishedMonth(user, month) {
  server.clock.setTime("2027-05-03T00:00:00+08:00");
  return user.call("getAttendanceMonth", { params: { month } });
}

testInServerTimeZones(
  "31 March 13:00 to 2 April 18:00 is 0.5 in March and 2 in April",
  async () => {
    const office = await createApprovalOffice(server, "leave");
    const { applicant } = office;
    await approveBothSteps(
      office,
      await submitLeave(applicant, "2027-03-31T13:00", "2027-04-02T18:00")
    );
    assert.equal(
      (await getFinishedMonth(applicant, "2027-03")).totals.leave,
      0.5
    );
    assert.equal(
      (await getFinishedMonth(applicant, "2027-04")).totals.leave,
      2
    );
  }
);

testInServerTimeZones(
  "an approved trip counts its 3 days in attendance",
  async () => {
    const office = await createApprovalOffice(server);
    await approveBothSteps(office, await submitRequest(office.applicant));
    assert.equal(
      (await getFinishedMonth(office.applicant, "2027-03")).totals.trip,
      3
    );
  }
);

test("a trip with a step still pending does not count", async () => {
  const { applicant, first } = await createApprovalOffice(server);
  await decideRequest(first, await submitRequest(applicant));
  assert.equal((await getFinishedMonth(applicant, "2027-03")).totals.trip, 0);
});

test("an approved correction resolves a missing day", async () => {
  const office = await createApprovalOffice(server, "correction");
  const { applicant } = office;
  server.clock.setTime("2027-03-02T10:00:00+08:00");
  const correction = {
    date: "2027-03-01",
    type: "in",
    time: "08:55",
    reason: "Flat battery"
  };
  await approveBothSteps(
    office,
    await submitRequest(applicant, "correction", correction)
  );
  assert.equal(
    (await getFinishedMonth(applicant, "2027-03")).totals.missing,
    21
  );
});
