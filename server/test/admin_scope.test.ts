import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  getMember,
  inviteMember,
  listAuditEvents,
  listMembers,
  updateMember,
  updateUnit
} from "@chancery/test/support/test_admin";

const server = await startSuiteServer();
const { admin, unit, team, member, createApprover } =
  await createDepartment(server);
const approver = await createApprover();
const other = await createDepartment(server);
const rootId = server.admin.unitId;

function callWithId(route, { id }, body) {
  return admin.call(route, { params: { id }, body });
}

const forbiddenCalls = {
  "create a unit elsewhere": () =>
    admin.call("createUnit", { body: { name: "A", parentId: rootId } }),
  "rename another department's unit": () =>
    updateUnit(admin, other.team, { name: "A" }),
  "delete another department's unit": () =>
    callWithId("deleteUnit", other.team),
  "reorder their own unit among its siblings": () =>
    callWithId(
      "reorderUnits",
      { id: rootId },
      { unitIds: [other.unit.id, unit.id] }
    ),
  "move another department's unit in": () =>
    updateUnit(admin, other.team, { parentId: team.id }),
  "move a unit out": () => updateUnit(admin, team, { parentId: rootId }),
  "move their own unit": () =>
    updateUnit(admin, unit, { parentId: other.unit.id }),
  "head another department's unit": () =>
    updateUnit(admin, other.team, { headId: admin.id }),
  "name an outsider as head": () =>
    updateUnit(admin, team, { headId: other.admin.id }),
  "name an outsider as successor": () =>
    updateMember(admin, approver, {
      status: "disabled",
      successorId: other.admin.id
    }),
  "add an admin to the root": () =>
    inviteMember(admin, { unitId: rootId, role: "admin" }),
  "transfer themselves to the root": () =>
    updateMember(admin, admin, { unitId: rootId }),
  "transfer a member out": () =>
    updateMember(admin, member, { unitId: other.team.id }),
  "transfer an outsider in": () =>
    updateMember(admin, other.member, { unitId: team.id }),
  "change the root admin's e-mail address": () =>
    updateMember(admin, server.admin, { email: "a@example.org" }),
  "read an outsider's account": () => getMember(admin, other.member),
  "list another department's members": () =>
    listMembers(admin, { unitId: other.team.id }),
  "search the whole organization's accounts": () =>
    listMembers(admin, { withinUnitId: rootId }),
  "preview an outsider's handover": () =>
    callWithId("previewMemberHandover", other.member),
  "unlock an outsider": () => callWithId("unlockMember", other.member),
  "invite an outsider again": () => callWithId("reinviteMember", other.member),
  "read the root's audit log": () => listAuditEvents(admin, { unitId: rootId })
};

for (const [description, call] of Object.entries(forbiddenCalls)) {
  test(`a department admin cannot ${description}`, () =>
    assert.rejects(call, { status: 403 }));
}

test("a department admin cannot take an outsider's work ID", () =>
  assert.rejects(
    updateMember(admin, admin, { workId: server.admin.workId.toLowerCase() }),
    { code: "work_id_taken" }
  ));

test("a department admin cannot imitate a work ID with an invisible character", () =>
  assert.rejects(
    updateMember(admin, admin, { workId: `${server.admin.workId}\u200B` }),
    { status: 400 }
  ));

test("a department admin cannot take an outsider's e-mail address", () =>
  assert.rejects(
    updateMember(admin, admin, { email: server.admin.email.toUpperCase() }),
    { code: "email_taken" }
  ));

test("the member list holds only the admin's units", async () => {
  const members = await listMembers(admin);
  assert.deepEqual(
    new Set(members.map(({ id }) => id)),
    new Set([admin.id, member.id, approver.id])
  );
});

test("of two admins who demote each other at once, one remains", async () => {
  const { unit, admin: first } = await createDepartment(server);
  const second = await server.createUser({ unitId: unit.id, role: "admin" });
  const results = await Promise.allSettled([
    updateMember(first, second, { role: "staff" }),
    updateMember(second, first, { role: "staff" })
  ]);
  assert.deepEqual(results.map(result => result.reason?.status).sort(), [
    403,
    undefined
  ]);
});
