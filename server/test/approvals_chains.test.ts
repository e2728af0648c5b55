import assert from "node:assert/strict";
import { test } from "node:test";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { updateUnit } from "@chancery/test/support/test_admin";
import {
  buildExpenseForm,
  createApprovalOffice,
  listApproverIds,
  listInboxIds,
  setDeputy,
  submitRequest
} from "@chancery/test/support/test_approvals";

const server = await startSuiteServer();

async function getTripRoute(user) {
  return listApproverIds(await submitRequest(user));
}

/** `first` heads the office, and `teamHead` a team below it. There is no chain. */
async function createHeadedOffice() {
  const office = await createApprovalOffice(server);
  await office.setChain([]);
  const team = await server.createUnit("Team", office.unit.id);
  const teamHead = await server.createUser({
    unitId: team.id,
    role: "approver"
  });
  await updateUnit(server.admin, office.unit, { headId: office.first.id });
  await updateUnit(server.admin, team, { headId: teamHead.id });
  return {
    ...office,
    team,
    teamHead,
    member: await server.createUser({ unitId: team.id })
  };
}

for (const [amount, expectedStepCount] of [
  [5000, 1],
  [5000.01, 2]
]) {
  testInServerTimeZones(
    `with a director above 5,000, ${amount} takes ${expectedStepCount} steps`,
    async () => {
      const { applicant, first, second, setChain } = await createApprovalOffice(
        server,
        "expense"
      );
      await setChain([
        { approverId: first.id },
        { approverId: second.id, aboveAmount: 5000 }
      ]);
      const request = await submitRequest(
        applicant,
        "expense",
        await buildExpenseForm(applicant, [amount])
      );
      assert.equal(request.steps.length, expectedStepCount);
    }
  );
}

test("a step applies only above its number of days", async () => {
  const { applicant, first, second, setChain } =
    await createApprovalOffice(server);
  await setChain([
    { approverId: first.id, aboveDays: 3 },
    { approverId: second.id, aboveDays: 2.5 }
  ]);
  assert.deepEqual(await getTripRoute(applicant), [second.id]);
});

testInServerTimeZones(
  "on the chain P, Q, a request by P goes to Q alone",
  async () => {
    const { first, second } = await createApprovalOffice(server);
    assert.deepEqual(await getTripRoute(first), [second.id]);
  }
);

test("a person who occurs twice in a route gets one step", async () => {
  const { member, first, second, unit, setChain } = await createHeadedOffice();
  await setChain([
    { approverId: first.id },
    { approverId: second.id },
    { headOfUnitId: unit.id }
  ]);
  assert.deepEqual(await getTripRoute(member), [first.id, second.id]);
});

test("a unit inherits the chain of its nearest ancestor that has one", async () => {
  const { member, first, second, team, setChain } = await createHeadedOffice();
  await setChain([{ approverId: second.id }]);
  assert.deepEqual(await getTripRoute(member), [second.id]);
  await setChain([{ approverId: first.id }], team.id);
  assert.deepEqual(await getTripRoute(member), [first.id]);
});

test("with no chain, the nearest head decides", async () => {
  const { member, teamHead } = await createHeadedOffice();
  assert.deepEqual(await getTripRoute(member), [teamHead.id]);
});

test("a head's own request goes to the next head up", async () => {
  const { teamHead, first, setChain } = await createHeadedOffice();
  await setChain([{ approverId: teamHead.id }]);
  assert.deepEqual(await getTripRoute(teamHead), [first.id]);
});

test("head levels count upwards from the applicant", async () => {
  const { member, teamHead, first, setChain } = await createHeadedOffice();
  await setChain([{ headLevel: 1 }, { headLevel: 2 }, { headLevel: 3 }]);
  assert.deepEqual(await getTripRoute(member), [teamHead.id, first.id]);
});

test("a request that nobody could decide is refused and not stored", async () => {
  const { first } = await createHeadedOffice();
  await assert.rejects(submitRequest(first), { code: "no_approver" });
  assert.deepEqual(await listInboxIds(first, "submitted"), []);
});

test("a step whose head is missing refuses the request instead of being skipped", async () => {
  const { applicant, first, unit, setChain } =
    await createApprovalOffice(server);
  await setChain([{ approverId: first.id }, { headOfUnitId: unit.id }]);
  await assert.rejects(submitRequest(applicant), {
    code: "chain_head_missing"
  });
});

test("the chain is fixed at submission", async () => {
  const { applicant, first, second, setChain } =
    await createApprovalOffice(server);
  const { id } = await submitRequest(applicant);
  await setChain([{ approverId: second.id }]);
  assert.deepEqual(await listInboxIds(first, "pending"), [id]);
});

test("staff cannot be a step", async () => {
  const { applicant, setChain } = await createApprovalOffice(server);
  await assert.rejects(setChain([{ approverId: applicant.id }]), {
    status: 400,
    details: { fields: { "steps.0.approverId": "approver_role_required" } }
  });
});

test("a threshold on a measure that the type lacks is refused", async () => {
  const { first, setChain } = await createApprovalOffice(server, "leave");
  await assert.rejects(setChain([{ approverId: first.id, aboveAmount: 100 }]), {
    code: "threshold_not_applicable"
  });
});

test("an admin cannot set the chain of a unit above their own", async () => {
  const { team, unit } = await createHeadedOffice();
  const teamAdmin = await server.createUser({ unitId: team.id, role: "admin" });
  await assert.rejects(
    teamAdmin.call("setApprovalChain", {
      params: { id: unit.id, type: "trip" },
      body: { steps: [{ approverId: teamAdmin.id }] }
    }),
    { status: 403 }
  );
});

test("chain, allowance and deputy changes are audited", async () => {
  const { unit, first, second } = await createApprovalOffice(server);
  await server.admin.call("setLeaveAllowance", {
    params: { id: first.id },
    body: { kind: "annual", fromYear: 2027, days: 5 }
  });
  await setDeputy(first, second);
  const events = await server.context.database.any(
    "SELECT action FROM audit_events WHERE $1 = ANY(unit_path_ids) ORDER BY id",
    unit.id
  );
  assert.deepEqual(
    events.slice(-3).map(event => event.action),
    ["approval_chain_changed", "leave_allowance_changed", "deputy_changed"]
  );
});
