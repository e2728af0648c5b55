import { randomUUID } from "node:crypto";
import { getLocalMonth } from "@chancery/shared";
import { EXAMPLE_CALENDAR, EXAMPLE_RULE } from "../support/example_office";
import {
  buildTeamRequest,
  PRIVATE_MARKER,
  uploadPrivatePicture,
  type AccessFixture
} from "./access_fixture";
import {
  allowAllStaff,
  allowDepartment,
  allowOwnData,
  allowParticipants,
  type AccessRules
} from "./access_rule";

const { lat, lng } = EXAMPLE_RULE;

/** The rule is the root unit's, so that outsiders can clock in too. */
async function createPunchRequest({ server: { admin } }: AccessFixture) {
  await admin.call("setAttendanceRule", {
    params: { id: admin.unitId },
    body: EXAMPLE_RULE
  });
  return {
    body: { id: randomUUID(), type: "in" as const, lat, lng }
  };
}

async function createPunchedMonthRequest(fixture: AccessFixture) {
  const { owner, team } = fixture;
  const { body } = await createPunchRequest(fixture);
  const { date } = await owner.call("createPunch", {
    body: { ...body, reason: PRIVATE_MARKER }
  });
  return {
    params: { unitId: team.id, month: getLocalMonth(date), userId: owner.id }
  };
}

async function createReportRequest(fixture: AccessFixture) {
  const request = await createPunchedMonthRequest(fixture);
  return { ...request, caller: fixture.head };
}

async function createCheckInRequest({ owner }: AccessFixture) {
  const photoUrls = [(await uploadPrivatePicture(owner)).url];
  return {
    body: { id: randomUUID(), lat, lng, address: PRIVATE_MARKER, photoUrls }
  };
}

export const attendanceRules: AccessRules = {
  getAttendanceToday: allowOwnData(createPunchedMonthRequest),
  createPunch: allowOwnData(createPunchRequest),
  getAttendanceMonth: allowOwnData(createPunchedMonthRequest),
  getAttendanceReport: allowDepartment(createReportRequest),
  listAttendanceReportRows: allowDepartment(createReportRequest),
  getAttendanceReportMember: allowDepartment(createReportRequest),
  exportAttendanceReport: allowDepartment(createReportRequest),
  getUnitAttendanceSettings: allowDepartment(buildTeamRequest),
  listTimeZones: allowAllStaff(),
  setWorkCalendar: allowDepartment(fixture => ({
    ...buildTeamRequest(fixture),
    body: EXAMPLE_CALENDAR
  })),
  removeWorkCalendar: allowDepartment(buildTeamRequest),
  setAttendanceRule: allowDepartment(fixture => ({
    ...buildTeamRequest(fixture),
    body: EXAMPLE_RULE
  })),
  removeAttendanceRule: allowDepartment(buildTeamRequest),

  createCheckIn: allowParticipants(createCheckInRequest),
  listCheckIns: allowOwnData(async fixture => {
    const { owner, head } = fixture;
    await owner.call("createCheckIn", await createCheckInRequest(fixture));
    return { caller: head, query: { scope: "team" } };
  })
};
