import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  findUnit,
  importStaff,
  updateMember,
  updateUnit
} from "@chancery/test/support/test_admin";
import {
  getRequest,
  listApproverIds,
  submitRequest
} from "@chancery/test/support/test_approvals";

const server = await startSuiteServer();

/** A department and its team each have a head, and a request awaits the team's head. */
async function createHeadedDepartment() {
  const department = await createDepartment(server);
  const { unit, team, admin, member, createApprover } = department;
  const director = await createApprover(unit.id);
  const head = await createApprover();
  await updateUnit(admin, unit, { headId: director.id });
  await updateUnit(admin, team, { headId: head.id });
  const request = await submitRequest(member);
  return {
    ...department,
    director,
    head,
    getApproverIds: async () =>
      listApproverIds(await getRequest(member, request)),
    getTeamHeadId: async () => (await findUnit(admin, team)).headId
  };
}

function previewHandover(admin, { id }) {
  return admin.call("previewMemberHandover", { params: { id } });
}

test("the preview names the pending steps, the units and the next head up", async () => {
  const { admin, team, head, director } = await createHeadedDepartment();
  const { approvals, headedUnits } = await previewHandover(admin, head);
  assert.equal(approvals.pendingStepCount, 1);
  assert.equal(approvals.defaultSuccessor.id, director.id);
  assert.deepEqual(headedUnits, [
    { id: team.id, name: "Team", isInScope: true }
  ]);
});

test("the preview counts a member's groups without naming them", async () => {
  const { admin, head, director, member } = await createHeadedDepartment();
  await member.call("createConversation", {
    body: {
      type: "group",
      name: "Grievance",
      memberIds: [head.id, director.id]
    }
  });
  const handover = await previewHandover(admin, member);
  assert.equal(handover.ownedGroupCount, 1);
  assert.doesNotMatch(JSON.stringify(handover), /Grievance/);
});

test("a disabled head's steps go to the next head up by default", async () => {
  const { admin, head, director, getApproverIds } =
    await createHeadedDepartment();
  await updateMember(admin, head, { status: "disabled" });
  assert.deepEqual(await getApproverIds(), [director.id]);
});

test("the steps of a director who is a member of a team go above the director, as previewed", async () => {
  const { admin, team, head, director, member } =
    await createHeadedDepartment();
  await updateMember(admin, director, { unitId: team.id });
  await updateUnit(admin, team, { headId: null });
  const request = await submitRequest(member);
  await updateUnit(admin, team, { headId: head.id });
  const { approvals } = await previewHandover(admin, director);

  await updateMember(admin, director, { status: "disabled" });
  assert.equal(approvals.defaultSuccessor.id, admin.id);
  assert.deepEqual(listApproverIds(await getRequest(member, request)), [
    admin.id
  ]);
});

test("without a named successor, a disabled head's unit has no head", async () => {
  const { admin, head, getTeamHeadId } = await createHeadedDepartment();
  await updateMember(admin, head, { status: "disabled" });
  assert.equal(await getTeamHeadId(), null);
});

for (const [description, body] of Object.entries({
  "is disabled": { status: "disabled" },
  "becomes staff": { role: "staff" }
})) {
  test(`a named successor takes the steps and the unit of a head who ${description}`, async () => {
    const { admin, head, createApprover, getApproverIds, getTeamHeadId } =
      await createHeadedDepartment();
    const successor = await createApprover();
    await updateMember(admin, head, { ...body, successorId: successor.id });
    assert.deepEqual(await getApproverIds(), [successor.id]);
    assert.equal(await getTeamHeadId(), successor.id);
  });
}

test("a staff member cannot be the successor", async () => {
  const { admin, head, member } = await createHeadedDepartment();
  await assert.rejects(
    updateMember(admin, head, { status: "disabled", successorId: member.id }),
    {
      code: "approver_role_required"
    }
  );
});

test("a member cannot succeed themselves", async () => {
  const { admin, head } = await createHeadedDepartment();
  await assert.rejects(
    updateMember(admin, head, { status: "disabled", successorId: head.id }),
    {
      code: "successor_is_same_member"
    }
  );
});

test("a successor gains no unit or request outside the admin's scope", async () => {
  const { admin, head } = await createHeadedDepartment();
  const other = await createHeadedDepartment();
  await updateUnit(server.admin, other.team, { headId: head.id });
  const request = await submitRequest(other.member);

  await updateMember(admin, head, {
    status: "disabled",
    successorId: admin.id
  });
  assert.equal(await other.getTeamHeadId(), null);
  assert.deepEqual(listApproverIds(await getRequest(other.member, request)), [
    other.director.id
  ]);
});

test("a head who is transferred to another branch stops being head", async () => {
  const { admin, unit, head, getTeamHeadId } = await createHeadedDepartment();
  const sibling = await server.createUnit("Works", unit.id);
  await updateMember(admin, head, { unitId: sibling.id });
  assert.equal(await getTeamHeadId(), null);
});

test("a head who is transferred to the parent unit remains head", async () => {
  const { admin, unit, head, getTeamHeadId } = await createHeadedDepartment();
  await updateMember(admin, head, { unitId: unit.id });
  assert.equal(await getTeamHeadId(), head.id);
});

test("an import that demotes two heads transfers their steps to neither", async () => {
  const { admin, head, director, getApproverIds, getTeamHeadId } =
    await createHeadedDepartment();
  await importStaff(
    admin,
    [head, director].map(({ workId }) => ({ workId, role: "staff" }))
  );
  assert.deepEqual(await getApproverIds(), [admin.id]);
  assert.equal(await getTeamHeadId(), null);
});
