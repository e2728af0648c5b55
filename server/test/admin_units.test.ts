import assert from "node:assert/strict";
import { test } from "node:test";
import { uploadToDrive } from "@chancery/dev/server/drive_caller";
import { MAX_UNIT_DEPTH } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  findUnit,
  updateMember,
  updateUnit
} from "@chancery/test/support/test_admin";
import fc from "fast-check";

const server = await startSuiteServer();

function deleteUnit({ id }) {
  return server.admin.call("deleteUnit", { params: { id } });
}

function reorderUnits(parent, units) {
  return server.admin.call("reorderUnits", {
    params: { id: parent.id },
    body: { unitIds: units.map(unit => unit.id) }
  });
}

async function listChildNames(parent) {
  const { items } = await server.admin.call("listUnits");
  return items
    .filter(unit => unit.parentId === parent.id)
    .map(unit => unit.name);
}

test("renaming a unit rewrites the paths below it", async () => {
  const { unit, team, admin } = await createDepartment(server);
  await updateUnit(admin, unit, { name: "Treasury" });
  assert.equal((await findUnit(admin, team)).path, "Test Office/Treasury/Team");
});

test("a unit cannot take a sibling's name in another letter case", async () => {
  const { unit, admin } = await createDepartment(server);
  const sibling = await server.createUnit("Audit", unit.id);
  await assert.rejects(updateUnit(admin, sibling, { name: "TEAM" }), {
    status: 409,
    code: "unit_name_taken"
  });
});

test("a moved unit becomes the last child of its new parent", async () => {
  const moved = await server.createUnit("Audit");
  const { unit } = await createDepartment(server);
  await updateUnit(server.admin, moved, { parentId: unit.id });
  assert.deepEqual(await listChildNames(unit), ["Team", "Audit"]);
});

test("a move transfers the unit's members to the admins of its new parent at once", async () => {
  const { team, member, admin: formerAdmin } = await createDepartment(server);
  const { team: newParent, admin: newAdmin } = await createDepartment(server);
  await updateUnit(server.admin, team, { parentId: newParent.id });
  await updateMember(newAdmin, member, { title: "Clerk" });
  await assert.rejects(
    updateMember(formerAdmin, member, { title: "Analyst" }),
    { status: 403 }
  );
});

test("a unit cannot move into itself or its descendant", async () => {
  const { unit, team } = await createDepartment(server);
  for (const { id } of [unit, team]) {
    await assert.rejects(updateUnit(server.admin, unit, { parentId: id }), {
      status: 409,
      code: "unit_cycle"
    });
  }
});

test("of two racing moves that would form a cycle, one succeeds", async () => {
  const first = await server.createUnit();
  const second = await server.createUnit();
  const results = await Promise.allSettled([
    updateUnit(server.admin, first, { parentId: second.id }),
    updateUnit(server.admin, second, { parentId: first.id })
  ]);
  assert.deepEqual(results.map(result => result.reason?.code).sort(), [
    "unit_cycle",
    undefined
  ]);
});

test("a move cannot push a descendant beyond the maximum depth", async () => {
  let parent = await server.createUnit();
  for (let depth = 3; depth < MAX_UNIT_DEPTH; depth++) {
    parent = await server.createUnit("Level", parent.id);
  }
  const { unit, team } = await createDepartment(server);
  await assert.rejects(
    updateUnit(server.admin, unit, { parentId: parent.id }),
    { code: "unit_too_deep" }
  );
  await updateUnit(server.admin, team, { parentId: parent.id });
});

test("every path follows from the parents after concurrent moves and renames", async () => {
  const units = await Promise.all(
    Array.from({ length: 6 }, () => server.createUnit())
  );
  const unitArbitrary = fc.constantFrom(...units);
  const editArbitrary = fc.tuple(
    unitArbitrary,
    fc.oneof(
      unitArbitrary.map(({ id }) => ({ parentId: id })),
      fc.constant({ parentId: server.admin.unitId }),
      fc.record({ name: fc.constantFrom("A", "B", "预算_%") })
    )
  );
  const property = fc.asyncProperty(
    fc.array(editArbitrary, { minLength: 4 }),
    async edits => {
      await Promise.all(
        edits.map(([unit, body]) =>
          updateUnit(server.admin, unit, body).catch(error =>
            assert.equal(error.status, 409)
          )
        )
      );
      const rows = await server.context.database.any("SELECT * FROM units");
      for (const unit of rows.filter(row => row.parentId)) {
        const parent = rows.find(row => row.id === unit.parentId);
        assert.equal(unit.path, `${parent.path}/${unit.name}`);
        assert.deepEqual(unit.pathIds, [...parent.pathIds, unit.id]);
      }
    }
  );
  await fc.assert(property, { seed: 7, numRuns: 15 });
});

test("the directory lists reordered units in their new order", async () => {
  const { unit, team } = await createDepartment(server);
  const works = await server.createUnit("Works", unit.id);
  await reorderUnits(unit, [works, team]);
  assert.deepEqual(await listChildNames(unit), ["Works", "Team"]);
});

test("an order must list exactly the unit's children", async () => {
  const { unit, team } = await createDepartment(server);
  await server.createUnit("Works", unit.id);
  for (const units of [[team], [team, team], [team, unit]]) {
    await assert.rejects(reorderUnits(unit, units), { status: 409 });
  }
});

test("an empty unit is deleted with its settings", async () => {
  const unit = await server.createUnit();
  await server.admin.call("setApprovalChain", {
    params: { id: unit.id, type: "trip" },
    body: { steps: [{ approverId: server.admin.id }] }
  });
  await deleteUnit(unit);
  assert.equal(await findUnit(server.admin, unit), undefined);
});

test("a unit with a disabled member cannot be deleted", async () => {
  const { team, admin, member } = await createDepartment(server);
  await updateMember(admin, member, { status: "disabled" });
  await assert.rejects(deleteUnit(team), {
    status: 409,
    code: "unit_has_members"
  });
});

test("a unit with a child unit cannot be deleted", async () => {
  const unit = await server.createUnit();
  await server.createUnit("Team", unit.id);
  await assert.rejects(deleteUnit(unit), {
    status: 409,
    code: "unit_has_children"
  });
});

test("a unit with files in its drive space cannot be deleted", async () => {
  const { unit, team, admin, member } = await createDepartment(server);
  const { id: parentId } = await admin.call("getUnitDriveRoot", {
    params: { id: team.id }
  });
  await uploadToDrive(
    member,
    { name: "plan.txt", parentId },
    Buffer.from("plan")
  );
  await updateMember(admin, member, { unitId: unit.id });
  await assert.rejects(deleteUnit(team), {
    status: 409,
    code: "drive_space_not_empty"
  });
});

test("a unit whose head is a step of another unit's chain cannot be deleted", async () => {
  const named = await server.createUnit();
  const { id } = await server.createUnit();
  await server.admin.call("setApprovalChain", {
    params: { id, type: "trip" },
    body: { steps: [{ headOfUnitId: named.id }] }
  });
  await assert.rejects(deleteUnit(named), {
    status: 409,
    code: "unit_named_in_chain"
  });
});

test("concurrent reads of the tree each include the unit created just before", async () => {
  const units = await Promise.all(
    Array.from({ length: 20 }, async () =>
      findUnit(server.admin, await server.createUnit())
    )
  );
  assert.equal(units.filter(Boolean).length, 20);
});

test("an admin assigns a unit's head", async () => {
  const { team, admin, createApprover } = await createDepartment(server);
  const { id } = await createApprover();
  assert.equal((await updateUnit(admin, team, { headId: id })).headId, id);
});

test("an admin removes a unit's head", async () => {
  const { team, admin, createApprover } = await createDepartment(server);
  const { id } = await createApprover();
  await updateUnit(admin, team, { headId: id });
  assert.equal((await updateUnit(admin, team, { headId: null })).headId, null);
});

test("a staff member cannot be a head", async () => {
  const { team, admin, member } = await createDepartment(server);
  await assert.rejects(updateUnit(admin, team, { headId: member.id }), {
    code: "approver_role_required"
  });
});

test("a disabled approver cannot be a head", async () => {
  const { team, admin, createApprover } = await createDepartment(server);
  const approver = await createApprover();
  await updateMember(admin, approver, { status: "disabled" });
  await assert.rejects(updateUnit(admin, team, { headId: approver.id }), {
    code: "user_disabled"
  });
});

test("a change makes the apps of other units refetch the directory", async () => {
  const { team, admin } = await createDepartment(server);
  const socket = await (await server.createUser()).openSocket();
  await updateUnit(admin, team, { name: "Budget" });
  assert.deepEqual(await socket.takeFrame("topic.change"), {
    topic: "directory"
  });
});
