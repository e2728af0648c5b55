import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_UNIT_DEPTH } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  findUnit,
  getMember,
  importStaff,
  inviteMember,
  listAuditEvents,
  listMembers,
  updateMember
} from "@chancery/test/support/test_admin";
import { sendTestMail } from "@chancery/test/support/test_mail";
import { generateIdentity } from "@chancery/test/support/test_server";

const server = await startSuiteServer();

function createRecord(fields = {}) {
  return { ...generateIdentity(), unit: "Team", ...fields };
}

function getCounts({ created, updated, unchanged }) {
  return { created, updated, unchanged };
}

function listErrors({ errors }) {
  return errors.map(({ row, field, code }) => [row, field, code]);
}

async function findUnitPath(admin, { workId }) {
  const [member] = await listMembers(admin, { q: workId });
  return (await findUnit(admin, { id: member.unitId })).path;
}

test("an import creates people in missing units", async () => {
  const { admin, unit } = await createDepartment(server);
  const record = createRecord({ unit: "Finance/Budget" });
  assert.deepEqual((await importStaff(admin, [record])).newUnitPaths, [
    "Finance",
    "Finance/Budget"
  ]);
  assert.equal(
    await findUnitPath(admin, record),
    `${unit.path}/Finance/Budget`
  );
});

test("each imported person is mailed an activation code", async () => {
  const records = [createRecord(), createRecord()];
  await importStaff(server.admin, records);
  for (const { email } of records) {
    assert.ok(await server.mailer.takeCode(email));
  }
});

test("a dry run reports what the import then does, and writes nothing", async () => {
  const { admin, member } = await createDepartment(server);
  const records = [
    createRecord({ unit: "Works" }),
    createRecord({ workId: member.workId })
  ];
  const preview = await importStaff(admin, records, { dryRun: true });
  assert.deepEqual(getCounts(preview), {
    created: 1,
    updated: 1,
    unchanged: 0
  });
  assert.deepEqual(await importStaff(admin, records), {
    ...preview,
    isApplied: true
  });
});

test("a repeated import changes nothing", async () => {
  const { admin, member } = await createDepartment(server);
  const records = [
    createRecord({ unit: "Works" }),
    createRecord({ workId: member.workId })
  ];
  await importStaff(admin, records);
  const events = await listAuditEvents(admin);
  assert.deepEqual(getCounts(await importStaff(admin, records)), {
    created: 0,
    updated: 0,
    unchanged: 2
  });
  assert.deepEqual(await listAuditEvents(admin), events);
});

test("two racing imports of one file create each person once", async () => {
  const { admin } = await createDepartment(server);
  const records = [createRecord({ unit: "Works" })];
  const results = await Promise.all([
    importStaff(admin, records),
    importStaff(admin, records)
  ]);
  assert.deepEqual(results.map(result => result.created).sort(), [0, 1]);
});

test("one bad row keeps the whole file from being applied", async () => {
  const { admin } = await createDepartment(server);
  const units = await admin.call("listUnits");
  const result = await importStaff(admin, [
    createRecord({ unit: "Works" }),
    createRecord({ email: "none" })
  ]);
  assert.deepEqual([result.isApplied, result.created], [false, 0]);
  assert.deepEqual(await admin.call("listUnits"), units);
});

test("each bad row is reported with its number and cause", async () => {
  const { admin, member } = await createDepartment(server);
  const first = createRecord({ role: "" });
  const result = await importStaff(admin, [
    first,
    createRecord({ name: "" }),
    createRecord({ email: "none" }),
    createRecord({ role: "boss" }),
    createRecord({ workId: first.workId.toLowerCase() }),
    createRecord({ email: first.email.toUpperCase() }),
    createRecord({ email: member.email }),
    createRecord({ workId: "1.10101E+17" }),
    createRecord({ unit: "#N/A" }),
    createRecord({ unit: "" }),
    createRecord({ unit: "A/".repeat(MAX_UNIT_DEPTH) }),
    createRecord({ name: "Novak, Anna", role: "staff" })
  ]);
  assert.deepEqual(listErrors(result), [
    [3, "name", "required"],
    [4, "email", "invalid_email"],
    [5, "role", "staff_row_unknown_role"],
    [6, "workId", "staff_row_duplicate:2"],
    [7, "email", "staff_row_duplicate:2"],
    [8, "email", "email_taken"],
    [9, "workId", "staff_row_rounded_number"],
    [10, "unit", "staff_row_formula_error"],
    [11, "unit", "required"],
    [12, "unit", "unit_too_deep"],
    [13, null, "staff_row_extra_cells"]
  ]);
});

test("an absent column leaves its field unchanged", async () => {
  const { admin, member } = await createDepartment(server);
  const previous = await updateMember(admin, member, {
    title: "Clerk",
    role: "approver"
  });
  await importStaff(admin, [
    { workId: member.workId.toLowerCase(), phone: "555" }
  ]);
  assert.deepEqual(await getMember(admin, member), {
    ...previous,
    phone: "555"
  });
});

test("an empty cell clears a title but keeps a role", async () => {
  const { admin, member } = await createDepartment(server);
  const previous = await updateMember(admin, member, {
    title: "Clerk",
    role: "approver"
  });
  await importStaff(admin, [{ workId: member.workId, title: "", role: "" }]);
  assert.deepEqual(await getMember(admin, member), { ...previous, title: "" });
});

test("a new person needs the name, e-mail and unit columns", async () => {
  const result = await importStaff(server.admin, [generateIdentity()]);
  assert.deepEqual(listErrors(result), [
    [2, "unit", "staff_row_column_missing"]
  ]);
});

test("a unit path may start at the admin's unit or above, in any case and spacing", async () => {
  const { admin, unit, team } = await createDepartment(server);
  const paths = [
    "team",
    "Ｔｅａｍ.",
    `${unit.name.toUpperCase()} / Team`,
    `/${team.path}/`
  ];
  const records = paths.map(path => createRecord({ unit: path }));
  await importStaff(admin, records);
  for (const record of records) {
    assert.equal(await findUnitPath(admin, record), team.path);
  }
});

test("a path into another department is refused", async () => {
  const { admin } = await createDepartment(server);
  const { unit } = await createDepartment(server);
  const result = await importStaff(admin, [
    createRecord({ unit: unit.path }),
    createRecord({ unit: `../${unit.name}` })
  ]);
  assert.deepEqual(listErrors(result), [
    [2, "unit", "staff_row_unit_outside_scope"],
    [3, "unit", "staff_row_unit_outside_scope"]
  ]);
});

test("a work ID from outside the admin's scope is refused", async () => {
  const { admin } = await createDepartment(server);
  const { workId } = await inviteMember(server.admin);
  const result = await importStaff(admin, [createRecord({ workId })]);
  assert.deepEqual(listErrors(result), [
    [2, "workId", "staff_row_member_outside_scope"]
  ]);
});

test("an imported address of an activated account awaits its owner's confirmation", async () => {
  const { admin, member } = await createDepartment(server);
  const { email } = generateIdentity();
  await importStaff(admin, [{ workId: member.workId, email }]);
  const account = await getMember(admin, member);
  assert.deepEqual(
    [account.email, account.pendingEmail],
    [member.email, email]
  );
});

test("an import cannot change the address of an invited member who has mail", async () => {
  const { admin, member } = await createDepartment(server);
  const invited = await inviteMember(admin);
  await sendTestMail(member, [invited]);
  const result = await importStaff(admin, [
    { workId: invited.workId, email: generateIdentity().email }
  ]);
  assert.deepEqual(listErrors(result), [
    [2, "email", "email_change_needs_operator"]
  ]);
});

test("an import that disables a member ends their sessions", async () => {
  const { admin, member } = await createDepartment(server);
  await importStaff(admin, [
    { workId: member.workId, "Account status": "停用" }
  ]);
  await assert.rejects(member.call("getAccount"), { status: 401 });
});

test("an import cannot remove the last admin of the root", async () => {
  const result = await importStaff(server.admin, [
    { workId: server.admin.workId, unit: "Team" }
  ]);
  assert.deepEqual(listErrors(result), [[2, "unit", "last_root_admin"]]);
});

test("an import may replace the last admin of the root with an activated member", async () => {
  const { workId } = await server.createUser();
  const records = [
    { workId: server.admin.workId, role: "staff" },
    { workId, role: "admin" }
  ];
  const result = await importStaff(server.admin, records, { dryRun: true });
  assert.deepEqual([result.updated, result.errors], [2, []]);
});
