import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  importStaff,
  inviteMember,
  updateMember,
  updateUnit
} from "@chancery/test/support/test_admin";
import fc from "fast-check";
import { readSheet } from "read-excel-file/node";

const server = await startSuiteServer();

function exportStaff(admin, language = "en") {
  return admin.call("exportStaff", { query: { language } });
}

async function assertRoundTrip(admin, language, memberCount) {
  const { errors, created, updates, unchanged } = await importStaff(
    admin,
    await exportStaff(admin, language)
  );
  assert.deepEqual(
    { errors, created, updates, unchanged },
    { errors: [], created: 0, updates: [], unchanged: memberCount }
  );
}

test("an export holds only the admin's units", async () => {
  const { admin, member } = await createDepartment(server);
  const [, ...rows] = await readSheet(await exportStaff(admin));
  assert.deepEqual(
    new Set(rows.map(([workId]) => workId)),
    new Set([admin.workId, member.workId])
  );
});

test("a name that starts with = and a work ID with leading zeros stay text", async () => {
  const { admin, team } = await createDepartment(server);
  const { email } = await inviteMember(admin, {
    workId: "007",
    name: "=1+1",
    phone: "+86",
    unitId: team.id
  });
  const rows = await readSheet(await exportStaff(admin));
  assert.deepEqual(rows[1], [
    "007",
    "=1+1",
    email,
    "Team",
    null,
    "+86",
    "Staff",
    "Active"
  ]);
});

for (const language of ["en", "zh-CN"]) {
  test(`importing an export in ${language} changes nothing`, async () => {
    const { admin, unit, member, createApprover } =
      await createDepartment(server);
    const sameNamedUnit = await server.createUnit(unit.name, unit.id);
    await updateMember(admin, await createApprover(sameNamedUnit.id), {
      status: "disabled"
    });
    await updateMember(admin, member, { email: `new.${member.email}` });
    await assertRoundTrip(admin, language, 3);
  });

  test(`the ${language} template reads as an empty staff file`, async () => {
    const template = await server.admin.call("getStaffTemplate", {
      query: { language }
    });
    const { created, errors, ignoredColumns } = await importStaff(
      server.admin,
      template
    );
    assert.deepEqual([created, errors, ignoredColumns], [0, [], []]);
  });
}

test("importing an export changes nothing, whatever the texts", async () => {
  const { admin, team, member } = await createDepartment(server);
  const fragments = [
    "A",
    "张",
    "😀",
    "e\u0301",
    "_x0041_",
    "\u200B",
    "\u3000",
    "\u0007",
    ..." \t=+'\"<&,;0"
  ];
  const textArbitrary = fc
    .tuple(
      fc.string({ unit: fc.constantFrom(...fragments) }),
      fc.constantFrom("z", "伟")
    )
    .map(parts => parts.join(""));
  const property = fc.asyncProperty(
    fc.record({
      name: textArbitrary,
      title: textArbitrary,
      phone: textArbitrary
    }),
    textArbitrary,
    async (fields, unitName) => {
      await updateMember(admin, member, fields);
      await updateUnit(admin, team, { name: unitName });
      await assertRoundTrip(admin, "en", 2);
    }
  );
  await fc.assert(property, { seed: 7, numRuns: 25 });
});
