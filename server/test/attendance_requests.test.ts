import assert from "node:assert/strict";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createApprovalOffice,
  decideRequest,
  EXAMPLE_TRIP,
  submitRequest
} from "@chancery/test/support/test_approvals";
import { createAttendanceDriver } from "@chancery/test/support/test_attendance";

const server = await startSuiteServer();
const { setTime, getTotals } = createAttendanceDriver(server);

const LEAVE = {
  kind: "sick",
  start: "2027-03-05T13:00:00+08:00",
  end: "2027-03-10T18:00:00+08:00",
  reason: "Flu"
};
const CORRECTION = {
  date: "2027-03-01",
  type: "in",
  time: "09:00",
  reason: "Forgot"
};

for (const [type, formData, figure, expectedDays] of [
  ["leave", LEAVE, "leave", 1.5],
  ["trip", EXAMPLE_TRIP, "trip", 3],
  ["correction", CORRECTION, "present", 1]
]) {
  testInServerTimeZones(
    `a ${type} request counts only from its final approval`,
    async () => {
      const { applicant, first, second } = await createApprovalOffice(
        server,
        type
      );
      setTime("2027-03-02T10:00");
      const request = await submitRequest(applicant, type, formData);
      await decideRequest(first, request);
      assert.equal((await getTotals(applicant))[figure], 0);
      await decideRequest(second, request);
      assert.equal((await getTotals(applicant))[figure], expectedDays);
    }
  );
}
