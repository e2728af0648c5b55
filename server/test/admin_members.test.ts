import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_LOGIN_FAILURES } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  getMember,
  inviteMember,
  listMembers,
  updateMember,
  updateUnit
} from "@chancery/test/support/test_admin";
import { submitRequest } from "@chancery/test/support/test_approvals";
import { createTestEvent } from "@chancery/test/support/test_calendar";
import { createFolder, setGrant } from "@chancery/test/support/test_drive";
import { generateRandomHex } from "@chancery/test/support/test_environment";
import { sendTestMail } from "@chancery/test/support/test_mail";
import { generateIdentity } from "@chancery/test/support/test_server";
import { saveWorkLog } from "@chancery/test/support/test_work_logs";
import { overrideEmail } from "../src/service/admin/operator_commands";

const server = await startSuiteServer();
const otherUnit = await server.createUnit();

function signIn({ workId, password }) {
  return server.anonymous.call("signIn", { body: { login: workId, password } });
}

async function lockAccount({ workId }) {
  for (let attempt = 0; attempt < MAX_LOGIN_FAILURES; attempt++) {
    await assert.rejects(signIn({ workId, password: "wrong" }));
  }
}

function activateAccount({ workId }, code) {
  return server.anonymous.call("setPassword", {
    body: { login: workId, code, password: generateRandomHex(12) }
  });
}

for (const [description, body] of Object.entries({
  disabled: { status: "disabled" },
  demoted: { role: "approver" },
  transferred: { unitId: otherUnit.id }
})) {
  test(`the last admin of the root cannot be ${description}`, () =>
    assert.rejects(updateMember(server.admin, server.admin, body), {
      status: 409,
      code: "last_root_admin"
    }));
}

test("an admin who has not activated their account does not replace the last root admin", async () => {
  await inviteMember(server.admin, { role: "admin" });
  await assert.rejects(
    updateMember(server.admin, server.admin, { role: "staff" }),
    { code: "last_root_admin" }
  );
});

test("a root admin can be demoted while another remains", async () => {
  const admin = await server.createUser({ role: "admin" });
  assert.equal(
    (await updateMember(admin, admin, { role: "staff" })).role,
    "staff"
  );
});

test("a demoted admin loses the console at once", async () => {
  const { admin } = await createDepartment(server);
  await updateMember(server.admin, admin, { role: "approver" });
  await assert.rejects(listMembers(admin), { status: 403 });
});

test("an edit leaves the fields that it omits unchanged", async () => {
  const invited = await inviteMember(server.admin, {
    title: "Clerk",
    role: "approver"
  });
  assert.deepEqual(
    await updateMember(server.admin, invited, { phone: "555" }),
    { ...invited, phone: "555" }
  );
});

test("a renamed member is found by their new name", async () => {
  const { admin, member } = await createDepartment(server);
  await updateMember(admin, member, { name: "欧阳娜" });
  assert.deepEqual(
    (await listMembers(admin, { q: "ouyang" })).map(({ id }) => id),
    [member.id]
  );
});

test("a transfer makes the member's app refetch everything", async () => {
  const { unit, admin, member } = await createDepartment(server);
  const socket = await member.openSocket();
  await updateMember(admin, member, { unitId: unit.id });
  assert.deepEqual(await socket.takeFrame("session.resync"), {});
});

test("an unlocked member signs in at once", async () => {
  const { admin, member } = await createDepartment(server);
  await lockAccount(member);
  await admin.call("unlockMember", { params: { id: member.id } });
  assert.equal((await signIn(member)).user.id, member.id);
});

test("a member is shown as locked only until the lock ends", async () => {
  const { admin, member } = await createDepartment(server);
  server.clock.setTime(new Date("2027-03-01T10:00:00Z"));
  await lockAccount(member);
  assert.equal(
    (await getMember(admin, member)).lockedUntil,
    "2027-03-01T10:15:00.000Z"
  );
  server.clock.setTime(new Date("2027-03-01T10:15:00Z"));
  assert.equal((await getMember(admin, member)).state, "active");
});

test("members are counted by account state", async () => {
  const { admin, member } = await createDepartment(server);
  await lockAccount(member);
  await inviteMember(admin);
  await updateMember(admin, await inviteMember(admin), { status: "disabled" });
  assert.deepEqual(await admin.call("getMemberCounts"), {
    active: 1,
    invited: 1,
    locked: 1,
    disabled: 1
  });
});

test("members are filtered by account state", async () => {
  const { admin } = await createDepartment(server);
  const invited = await inviteMember(admin);
  assert.deepEqual(await listMembers(admin, { state: "invited" }), [invited]);
});

test("a new invitation replaces the earlier code", async () => {
  const invited = await inviteMember(server.admin);
  const firstCode = await server.mailer.takeCode(invited.email);
  await server.admin.call("reinviteMember", { params: { id: invited.id } });
  await assert.rejects(activateAccount(invited, firstCode), {
    code: "invalid_code"
  });
  await activateAccount(invited, await server.mailer.takeCode(invited.email));
});

test("an activated member cannot be invited again", async () => {
  const { id } = await server.createUser();
  await assert.rejects(
    server.admin.call("reinviteMember", { params: { id } }),
    { status: 409 }
  );
});

test("disabling an invited member invalidates their code", async () => {
  const invited = await inviteMember(server.admin);
  const code = await server.mailer.takeCode(invited.email);
  await updateMember(server.admin, invited, { status: "disabled" });
  await assert.rejects(activateAccount(invited, code), {
    code: "invalid_code"
  });
});

test("enabling a member who never activated their account invites them again", async () => {
  const invited = await inviteMember(server.admin);
  await server.mailer.takeCode(invited.email);
  await updateMember(server.admin, invited, { status: "disabled" });
  await updateMember(server.admin, invited, { status: "active" });
  await activateAccount(invited, await server.mailer.takeCode(invited.email));
  assert.equal((await getMember(server.admin, invited)).state, "active");
});

const grantsOfPrivateAccess = {
  "is in a chat": ({ member }, { id }) =>
    member.call("createConversation", {
      body: { type: "direct", memberIds: [id] }
    }),
  "has mail": ({ member }, invited) => sendTestMail(member, [invited]),
  "has a shared folder": async ({ member }, invited) =>
    setGrant(member, await createFolder(member), invited, ["view"]),
  "attends an event": ({ member }, { id }) =>
    createTestEvent(member, { attendeeIds: [id] }),
  "has received a work log": ({ member }, { id }) =>
    saveWorkLog(member, { recipientIds: [id] }),
  "has a request to decide": async ({ admin, team, member }, { id }) => {
    await updateUnit(admin, team, { headId: id });
    await submitRequest(member);
  },
  "is a deputy": async ({ createApprover }, { id }) =>
    (await createApprover()).call("setDelegation", {
      body: { deputyId: id, startDate: "2027-03-01", endDate: "2027-03-31" }
    }),
  "is in another department's chain": async (_department, { id }) =>
    server.admin.call("setApprovalChain", {
      params: { id: (await server.createUnit()).id, type: "trip" },
      body: { steps: [{ approverId: id }] }
    }),
  "heads another department": async (_department, { id }) =>
    updateUnit(server.admin, await server.createUnit(), { headId: id })
};

for (const [description, grantAccess] of Object.entries(
  grantsOfPrivateAccess
)) {
  test(`an admin cannot change the address of an invited member who ${description}`, async () => {
    server.clock.setTime(new Date("2027-03-01T10:00:00Z"));
    const department = await createDepartment(server);
    const invited = await inviteMember(department.admin, { role: "approver" });
    await grantAccess(department, invited);
    const { email } = generateIdentity();
    await assert.rejects(updateMember(department.admin, invited, { email }), {
      status: 409,
      code: "email_change_needs_operator"
    });
  });
}

test("an admin corrects the address of an invited head of their own unit", async () => {
  const { admin, team } = await createDepartment(server);
  const invited = await inviteMember(admin, { role: "approver" });
  await updateUnit(admin, team, { headId: invited.id });
  const { email } = generateIdentity();
  assert.equal((await updateMember(admin, invited, { email })).email, email);
});

test("an invited member with private items activates the account at the address that the operator sets", async () => {
  const { admin, member } = await createDepartment(server);
  const invited = await inviteMember(admin);
  await saveWorkLog(member, { recipientIds: [invited.id] });
  const { email } = generateIdentity();
  await overrideEmail(server.context, invited.workId, email);
  await admin.call("reinviteMember", { params: { id: invited.id } });
  await activateAccount(invited, await server.mailer.takeCode(email));
  assert.equal((await getMember(admin, invited)).state, "active");
});
