import { formatCsv, inviteMember } from "../support/test_admin";
import { generateRandomHex } from "../support/test_environment";
import { generateIdentity } from "../support/test_server";
import {
  buildAdminRequest,
  buildMemberRequest,
  type AccessFixture
} from "./access_fixture";
import { allowDepartment, allowOwnData, type AccessRules } from "./access_rule";

async function createUnitRequest({ server, admin, unit }: AccessFixture) {
  const { id } = await server.createUnit(generateRandomHex(), unit.id);
  return { caller: admin, params: { id } };
}

function buildTeamFilterRequest({ admin, team }: AccessFixture) {
  return { caller: admin, query: { unitId: team.id } };
}

function buildOwnerFilterRequest({ admin, owner }: AccessFixture) {
  return { caller: admin, query: { userId: owner.id } };
}

export const adminRules: AccessRules = {
  createUnit: allowDepartment(({ admin, unit }) => ({
    caller: admin,
    body: { name: generateRandomHex(), parentId: unit.id }
  })),
  updateUnit: allowDepartment(async fixture => ({
    ...(await createUnitRequest(fixture)),
    body: { parentId: fixture.team.id, headId: fixture.head.id }
  })),
  reorderUnits: allowDepartment(async fixture => {
    const request = await createUnitRequest(fixture);
    const child = await fixture.server.createUnit("Child", request.params.id);
    return { ...request, body: { unitIds: [child.id] } };
  }),
  deleteUnit: allowDepartment(createUnitRequest),
  listMembers: allowDepartment(buildTeamFilterRequest),
  getMemberCounts: allowOwnData(buildAdminRequest),
  getMember: allowDepartment(buildMemberRequest),
  createUser: allowDepartment(({ admin, team }) => ({
    caller: admin,
    body: { ...generateIdentity(), unitId: team.id }
  })),
  updateUser: allowDepartment(async ({ admin }) => ({
    caller: admin,
    params: { id: (await inviteMember(admin)).id },
    body: { title: "Clerk" }
  })),
  previewMemberHandover: allowDepartment(buildMemberRequest),
  unlockMember: allowDepartment(buildMemberRequest),
  reinviteMember: allowDepartment(async ({ admin }) => ({
    caller: admin,
    params: { id: (await inviteMember(admin)).id }
  })),

  // The file names an existing member, whose row is an error for an admin of another department.
  importStaff: allowOwnData(({ admin, owner }) => ({
    caller: admin,
    body: Buffer.from(
      formatCsv([{ ...generateIdentity(), workId: owner.workId, unit: "Team" }])
    ),
    loadRecords: () => owner.call("getAccount")
  })),
  exportStaff: allowOwnData(buildAdminRequest),
  getStaffTemplate: allowOwnData(buildAdminRequest),

  listAuditEvents: allowOwnData(buildOwnerFilterRequest),
  exportAuditEvents: allowDepartment(buildTeamFilterRequest),
  listRecordViews: allowOwnData(async ({ owner, head, team }) => {
    const { day } = await owner.call("getAttendanceToday");
    await head.call("getAttendanceReport", {
      params: { unitId: team.id, month: day.date.slice(0, 7) }
    });
    return {};
  })
};
