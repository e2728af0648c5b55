import assert from "node:assert/strict";
import { test } from "node:test";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import {
  createDepartment,
  findUnit,
  inviteMember,
  updateMember
} from "@chancery/test/support/test_admin";

const server = await startSuiteServer();
const finance = await server.createUnit("Finance");
const budget = await server.createUnit("Budget", finance.id);
const zhang = await server.createUser({
  name: "张小伟",
  workId: "FIN0000000000042",
  title: "预算分析师",
  unitId: budget.id
});
const chloe = await server.createUser({
  name: "Chloé O'Brien",
  title: "Head of IT",
  unitId: finance.id
});
const zeng = await server.createUser({ name: "曾吕", unitId: budget.id });

for (const [query, expectedUser] of [
  ["小伟", zhang],
  ["伟", zhang],
  ["zhangxiao", zhang],
  ["Zhang Xiaowei", zhang],
  ["zxw", zhang],
  ["fin000", zhang],
  ["0000000000042", zhang],
  ["预算", zhang],
  ["chloe", chloe],
  ["obrien", chloe],
  ["O'Brien", chloe],
  ["IT", chloe],
  ["zenglv", zeng]
]) {
  test(`searching for "${query}" finds ${expectedUser.name}`, async () => {
    const { items } = await zhang.call("listUsers", { query: { q: query } });
    assert.deepEqual(
      items.map(user => user.id),
      [expectedUser.id]
    );
  });
}

test("query syntax in a search is plain text", async () => {
  const { items } = await zhang.call("listUsers", {
    query: { q: "%_' | !:* \\ $(limit)" }
  });
  assert.deepEqual(items, []);
});

test("pages list each member of a subtree once, in pinyin order", async () => {
  const query = { withinUnitId: finance.id, limit: 2 };
  const firstPage = await zhang.call("listUsers", { query });
  const lastPage = await zhang.call("listUsers", {
    query: { ...query, cursor: firstPage.nextCursor }
  });
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(user => user.id),
    [chloe.id, zeng.id, zhang.id]
  );
  assert.equal(lastPage.nextCursor, null);
});

test("a unit's member count includes its descendants", async () => {
  const { items } = await zhang.call("listUnits");
  assert.equal(items.find(unit => unit.id === finance.id).memberCount, 3);
});

test("pages of a search list the names that start with its text, then the other matches", async () => {
  const expectedNames = ["屈原", "Quentin Roe", "Ann Quill", "Rita Quist"];
  for (const name of expectedNames) await inviteMember(server.admin, { name });
  const names = [];
  let cursor;
  do {
    const page = await zhang.call("listUsers", {
      query: { q: "qu", limit: 1, cursor }
    });
    names.push(...page.items.map(user => user.name));
    cursor = page.nextCursor;
  } while (cursor);
  assert.deepEqual(names, expectedNames);
});

for (const [description, applyChange, expectedCount] of [
  ["added", ({ admin, team }) => inviteMember(admin, { unitId: team.id }), 2],
  [
    "disabled",
    ({ admin, member }) => updateMember(admin, member, { status: "disabled" }),
    0
  ],
  [
    "transferred",
    ({ admin, member, unit }) =>
      updateMember(admin, member, { unitId: unit.id }),
    0
  ]
]) {
  test(`a unit's cached member count changes when a member is ${description}`, async () => {
    const department = await createDepartment(server);
    await findUnit(zhang, department.team);
    await applyChange(department);
    assert.equal(
      (await findUnit(zhang, department.team)).memberCount,
      expectedCount
    );
  });
}

test("contacts are private to their owner", async () => {
  await zhang.call("addContact", { params: { id: chloe.id } });
  assert.deepEqual(
    (await zhang.call("listContacts")).items.map(user => user.id),
    [chloe.id]
  );
  assert.deepEqual((await chloe.call("listContacts")).items, []);
});
